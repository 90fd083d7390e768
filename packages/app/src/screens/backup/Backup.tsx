import type { ReactNode } from "react";
import { BackupForm } from "../../components/backup/BackupForm";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { noteBackup } from "../../state/backup/safety";
import { personalStore } from "../../state/records";
import { t } from "../../strings/backup";

export function Backup(): ReactNode {
  return (
    <Screen title={t("backUp")} guide="backup" compact>
      <Page>
        <BackupForm store={personalStore} onMade={noteBackup} />
      </Page>
    </Screen>
  );
}
