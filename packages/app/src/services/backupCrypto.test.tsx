import { checkContents } from "@nhip/shared/backup/contents";
import { decryptBackup, encryptBackup, readBackupFile } from "@nhip/shared/backup/file";
import contents from "../../../shared/src/backup/fixtures/version-1-contents.json";
import released from "../../../shared/src/backup/fixtures/version-1.json";
import { backupCrypto } from "./backupCrypto";

const PASSWORD = "mật khẩu của tôi";
const options = { crypto: backupCrypto, locale: "en", now: new Date() };

test("the phone's path opens a file made elsewhere, and its own", async () => {
  const own = readBackupFile(await encryptBackup(contents, PASSWORD, options), "en");
  for (const file of [released, own]) {
    const decrypted = await decryptBackup(file, PASSWORD, options);
    expect(await checkContents(decrypted, "en")).toMatchObject(contents);
  }
});
