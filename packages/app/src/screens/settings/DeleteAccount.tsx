import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { messageOf } from "../../services/toast";
import { confirm } from "../../state/confirm";
import { deleteAccount } from "../../state/session";
import { useWaitingCount } from "../../state/sync";
import { common } from "../../strings/common";
import { t } from "../../strings/settings";

export function DeleteAccount(): ReactNode {
  const waiting = useWaitingCount();
  const [failure, setFailure] = useState<string>();

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t("deleteTitle"),
      message: t("deleteMessage"),
      confirmLabel: common("delete"),
      destructive: true,
    });
    if (agreed) await deleteAccount().catch((error: unknown) => setFailure(messageOf(error)));
  }

  return (
    <Screen title={t("deleteAccount")} guide="settings" compact>
      <Page>
        <AppText>{t("deleteIntro")}</AppText>
        <AppText tone="muted">{t("deleteAdvice")}</AppText>
        <Button
          icon="archive-outline"
          label={t("backUpFirst")}
          onPress={() => router.push("/settings/backup")}
        />
        {waiting > 0 && <Banner text={t("deleteUnsent", { count: waiting })} />}
        {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
        <Button
          look="danger"
          icon="trash-outline"
          label={t("deleteAccount")}
          onPress={askAndDelete}
        />
      </Page>
    </Screen>
  );
}
