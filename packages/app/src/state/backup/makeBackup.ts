import { type BackupContents, withoutPhotos } from "@nhip/shared/backup/contents";
import { BackupError } from "@nhip/shared/backup/errors";
import { encryptBackup, MAX_FILE_MB } from "@nhip/shared/backup/file";
import { BACKUP_KINDS } from "@nhip/shared/backup/kinds";
import { deviceDay } from "@nhip/shared/days";
import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import { backupCrypto } from "../../services/backupCrypto";
import { files } from "../../services/files";
import { t } from "../../strings/backup";
import { confirm } from "../confirm";
import { currentLocale } from "../preferences";
import type { Report } from "./progress";
import { currentSettings } from "./undo";

/** Encrypts the store and hands the file to the user. Resolves to its name once they saved it. */
export async function makeBackup(
  store: PersonalStore,
  password: string,
  report: Report,
): Promise<string> {
  const now = new Date();
  const encrypt = (contents: BackupContents): Promise<string> =>
    encryptBackup(contents, password, { crypto: backupCrypto, now, locale: currentLocale() });

  await report("reading", 0.1);
  const contents = { settings: currentSettings(), records: await store.readAll(BACKUP_KINDS) };
  await report("encrypting", 0.5);
  const content = await encrypt(contents).catch(async (error: unknown) => {
    const isTooLarge = error instanceof BackupError && error.code === "tooLarge";
    if (isTooLarge && (await mayLeavePhotosOut())) return encrypt(withoutPhotos(contents));
    throw error;
  });
  const name = `nhip-backup-${deviceDay(now)}.json`;
  await files.share({ name, mimeType: "application/json", content });
  if (!(await wasSaved(name))) throw new Error(t("notSaved"));
  return name;
}

/** Neither the share sheet nor a download tells a cancel from a save. */
function wasSaved(name: string): Promise<boolean> {
  return confirm({
    title: t("savedTitle"),
    message: t("savedMessage", { name }),
    confirmLabel: t("saved"),
    cancelLabel: t("notYet"),
  });
}

function mayLeavePhotosOut(): Promise<boolean> {
  return confirm({
    title: t("tooLargeTitle"),
    message: t("tooLargeMessage", { limit: MAX_FILE_MB }),
    confirmLabel: t("withoutPhotos"),
  });
}
