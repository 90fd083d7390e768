import type { BackupStatus } from "@nhip/shared/api/backups";
import { DAY_MS } from "@nhip/shared/days";
import type { ReactNode } from "react";
import { useServerData } from "../../hooks/useServerData";
import { useNow, useToday } from "../../state/clock";
import { t } from "../../strings/admin";
import { formatInstant } from "../../ui/format";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

/** A night has been missed, allowing for a long backup. */
const LATE_MS = 1.1 * DAY_MS;

export function ServerBackups(): ReactNode {
  const [today, now] = [useToday(), useNow()];
  const { data } = useServerData<BackupStatus>("/backups");
  if (!data) return null;
  const { nightly, lastAt, failed } = data;
  const isLate = failed || (nightly && lastAt !== null && now - Date.parse(lastAt) > LATE_MS);
  const last = lastAt ? t("lastBackup", { time: formatInstant(lastAt, today) }) : t("noBackup");
  return (
    <RowGroup
      title={t("server")}
      footer={nightly ? t(isLate ? "backupLate" : "backupHint") : undefined}
    >
      <ListRow
        icon={isLate ? "alert-circle-outline" : "server-outline"}
        tone={isLate ? "danger" : undefined}
        title={t("nightlyBackup")}
        subtitle={nightly ? last : t("backupsOff")}
      />
    </RowGroup>
  );
}
