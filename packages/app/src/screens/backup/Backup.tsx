import type { ReactNode } from "react";
import { BackupForm } from "../../components/backup/BackupForm";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { personalStore } from "../../state/records";
import { t } from "../../strings/backup";

export function Backup(): ReactNode {
  return (
    <Screen title={t("backUp")} guide="backup" compact>
      <Page>
        <BackupForm store={personalStore} />
      </Page>
    </Screen>
  );
}
