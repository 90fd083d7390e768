import { type ReactNode, useState } from "react";
import { ReviewBackup } from "../../components/backup/ReviewBackup";
import { UnlockBackup } from "../../components/backup/UnlockBackup";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { goBack } from "../../services/navigation";
import { messageOf } from "../../services/toast";
import { chooseBackup, type ChosenBackup, type OpenedBackup } from "../../state/backup/restore";
import { acceptErasure, useRisk } from "../../state/backup/safety";
import { useToday } from "../../state/clock";
import { t } from "../../strings/backup";
import { formatInstant } from "../../ui/format";

interface Steps {
  chosen?: ChosenBackup;
  opened?: OpenedBackup;
  failure?: string;
}

export function Restore(): ReactNode {
  const today = useToday();
  const wasErased = useRisk() === "erased";
  const [{ chosen, opened, failure }, setSteps] = useState<Steps>({});
  const choose = (): Promise<void> =>
    chooseBackup().then(
      (next) => next && setSteps({ chosen: next }),
      (error: unknown) => setSteps({ failure: messageOf(error) }),
    );

  return (
    <Screen title={t("restore")} guide="backup" compact>
      <Page>
        {chosen ? (
          <RowGroup>
            <ListRow
              icon="document-lock-outline"
              title={chosen.name}
              subtitle={t("madeAt", { when: formatInstant(chosen.file.createdAt, today) })}
            />
          </RowGroup>
        ) : (
          <AppText tone="muted">{t("restoreIntro")}</AppText>
        )}
        {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
        {chosen && !opened && (
          <UnlockBackup
            key={chosen.file.iv}
            file={chosen.file}
            // Another file may have been chosen while this one was being opened.
            onOpen={(next) =>
              setSteps((steps) => (steps.chosen === chosen ? { chosen, opened: next } : steps))
            }
          />
        )}
        {opened ? (
          <ReviewBackup {...opened} />
        ) : (
          <Button
            look={chosen ? "quiet" : "primary"}
            icon="folder-open-outline"
            label={t(chosen ? "chooseOther" : "chooseFile")}
            onPress={choose}
          />
        )}
        {wasErased && !chosen && (
          <Button look="quiet" label={t("noBackup")} onPress={() => acceptErasure().then(goBack)} />
        )}
      </Page>
    </Screen>
  );
}
