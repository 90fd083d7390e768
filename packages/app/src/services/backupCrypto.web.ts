import type { BackupCrypto } from "@nhip/shared/backup/file";
import { fromByteArray, toByteArray } from "base64-js";
import { t } from "../strings/backup";
import { subtleCrypto } from "./subtleCrypto";

export const backupCrypto: BackupCrypto = {
  subtle() {
    if (!isSecureContext) throw new Error(t("needsHttps"));
    return subtleCrypto();
  },
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  toBase64: fromByteArray,
  fromBase64: toByteArray,
};
