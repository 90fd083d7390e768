import { PagedStorage } from "@nhip/sync/storage/pagedStorage";
import type { Storage } from "@nhip/sync/storage/storage";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage: Storage = new PagedStorage(AsyncStorage);
