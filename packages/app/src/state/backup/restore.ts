import { type BackupContents, checkContents } from "@nhip/shared/backup/contents";
import { BackupError } from "@nhip/shared/backup/errors";
import {
  type BackupFile,
  decryptBackup,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  readBackupFile,
} from "@nhip/shared/backup/file";
import { BACKUP_KINDS } from "@nhip/shared/backup/kinds";
import { backupCrypto } from "../../services/backupCrypto";
import { files } from "../../services/files";
import { currentLocale } from "../preferences";
import { personalStore } from "../records";
import type { Report } from "./progress";
import { noteRestore } from "./safety";
import { restoreSettings } from "./undo";

export interface ChosenBackup {
  name: string;
  file: BackupFile;
}

export interface OpenedBackup {
  contents: BackupContents;
  /** The kinds that the backup or the device has. */
  counts: { label: string; inBackup: number; onDevice?: number }[];
}

export async function chooseBackup(): Promise<ChosenBackup | undefined> {
  const picked = await files.pick();
  if (!picked) return undefined;
  const locale = currentLocale();
  if (picked.size > MAX_FILE_BYTES) throw new BackupError("tooLarge", locale, MAX_FILE_MB);
  return { name: picked.name, file: readBackupFile(await picked.text(), locale) };
}

/** Changes nothing. */
export async function openBackup(
  file: BackupFile,
  password: string,
  report: Report,
): Promise<OpenedBackup> {
  const locale = currentLocale();
  await report("decrypting", 0.1);
  const decrypted = await decryptBackup(file, password, { crypto: backupCrypto, locale });
  const contents = await checkContents(decrypted, locale, (done) =>
    report("checking", 0.4 + done / 2),
  );
  // Data that can no longer be read is the very reason for a restore, so it only goes uncounted.
  const present = await personalStore()
    .readAll(BACKUP_KINDS)
    .catch(() => undefined);
  const counts = BACKUP_KINDS.map(({ name, label }) => ({
    label: label[locale],
    inBackup: contents.records[name]?.length ?? 0,
    onDevice: present?.[name]?.length,
  }));
  return { contents, counts: counts.filter(({ inBackup, onDevice }) => inBackup || onDevice) };
}

export async function replaceWith(
  { records, settings }: BackupContents,
  report: Report,
): Promise<void> {
  await personalStore().replaceAll(BACKUP_KINDS, records, (done) => void report("restoring", done));
  await restoreSettings(settings);
  await noteRestore();
}
