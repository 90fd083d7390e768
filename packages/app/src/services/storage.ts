import { KeyValueStorage } from "@nhip/sync/storage/keyValueStorage";
import type { Storage } from "@nhip/sync/storage/storage";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage: Storage = new KeyValueStorage(AsyncStorage);
