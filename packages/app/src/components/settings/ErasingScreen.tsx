import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { messageOf } from "../../services/toast";
import { confirm, type Question } from "../../state/confirm";
import { useWaitingCount } from "../../state/sync";
import { t } from "../../strings/settings";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Page } from "../kit/Page";
import { Screen } from "../shell/Screen";

interface Props {
  title: string;
  intro: string;
  question: Omit<Question, "destructive">;
  erase(): Promise<void>;
}

/** Comes before anything that erases the user's data here: what would be lost, and a way to back up. */
export function ErasingScreen({ title, intro, question, erase }: Props): ReactNode {
  const waiting = useWaitingCount();
  const [failure, setFailure] = useState<string>();

  async function askAndErase(): Promise<void> {
    if (await confirm({ ...question, destructive: true }))
      await erase().catch((error: unknown) => setFailure(messageOf(error)));
  }

  return (
    <Screen title={title} guide="settings" compact>
      <Page>
        <AppText>{intro}</AppText>
        <AppText tone="muted">{t("deleteAdvice")}</AppText>
        <Button
          icon="archive-outline"
          label={t("backUpFirst")}
          onPress={() => router.push("/settings/backup")}
        />
        {waiting > 0 && <Banner text={t("deleteUnsent", { count: waiting })} />}
        {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
        <Button look="danger" icon="trash-outline" label={title} onPress={askAndErase} />
      </Page>
    </Screen>
  );
}
