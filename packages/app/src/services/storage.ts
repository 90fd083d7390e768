import { PhoneStorage } from "@nhip/sync/storage/phoneStorage";
import type { Storage } from "@nhip/sync/storage/storage";
import formerStore, { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

/** A write names all its keys in one statement. SQLite takes 999 before Android 12, and then 32,766. */
const MAX_ENTRIES = Platform.OS === "android" && Platform.Version < 31 ? 900 : 30_000;

export const storage: Storage = new PhoneStorage(
  createAsyncStorage("nhip"),
  formerStore,
  MAX_ENTRIES,
);
