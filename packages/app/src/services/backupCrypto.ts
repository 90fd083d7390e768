import type { BackupCrypto } from "@nhip/shared/backup/file";
import { getRandomValues } from "expo-crypto";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { subtleCrypto } from "./subtleCrypto";

export const backupCrypto: BackupCrypto = {
  subtle: subtleCrypto,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  toBase64: fromByteArray,
  fromBase64: toByteArray,
};
