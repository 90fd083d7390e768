import { backupStatus, type BackupStatus } from "@nhip/shared/api/backups";
import { viewerOf } from "@nhip/shared/records/viewer";
import { forbidden } from "../http/refusal";
import { route } from "../http/route";
import { nightlyBackups } from "./nightly";

export const backupStatusRoute = route({
  method: "GET",
  path: "/backups",
  summary: "When this server last made its nightly backup",
  reply: backupStatus,
  handle({ caller, services }): BackupStatus {
    if (!viewerOf(caller, null).isGroupAdmin) throw forbidden();
    const { backups } = services.options;
    const saved = backups ? nightlyBackups(backups.folder) : [];
    return {
      nightly: Boolean(backups?.keep),
      lastAt: saved[0] ? new Date(saved[0].at).toISOString() : null,
      failed: services.hasBackupFailed ?? false,
      count: saved.length,
    };
  },
});
