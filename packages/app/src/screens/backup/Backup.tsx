import type { ReactNode } from "react";
import { BackupForm } from "../../components/backup/BackupForm";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { lastBackup } from "../../state/backup/lastBackup";
import { useToday } from "../../state/clock";
import { personalStore } from "../../state/records";
import { t } from "../../strings/backup";

export function Backup(): ReactNode {
  const today = useToday();
  return (
    <Screen title={t("backUp")} guide="backup" compact>
      <Page>
        <BackupForm store={personalStore} onMade={() => lastBackup.set(today)} />
      </Page>
    </Screen>
  );
}
