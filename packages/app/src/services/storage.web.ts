import type { KeyValues } from "@nhip/sync/storage/keyValues";
import { PagedStorage } from "@nhip/sync/storage/pagedStorage";
import type { Storage } from "@nhip/sync/storage/storage";
import { type IDBPDatabase, openDB } from "idb";

const STORE = "keys";

let opening: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const forget = (): void => (opening = undefined);
  if (opening) return opening;
  opening = openDB("nhip", 1, {
    upgrade: (db) => {
      db.createObjectStore(STORE);
      // Otherwise the browser may evict the only copy of someone's personal records.
      void navigator.storage?.persist();
    },
    terminated: forget,
  });
  opening.catch(forget);
  return opening;
}

export const storage: Storage = new PagedStorage({
  async transact(mode, job) {
    const db = await database();
    const transaction = db.transaction(STORE, mode as "readwrite", { durability: "strict" });
    const { store, done } = transaction;
    const keyValues: KeyValues = {
      multiGet: (keys) =>
        Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null] as const)),
      multiSet: async (entries) =>
        void (await Promise.all(entries.map(([key, value]) => store.put(value, key)))),
      multiRemove: async (keys) => void (await Promise.all(keys.map((key) => store.delete(key)))),
    };
    done.catch(() => {});
    const result = await job(keyValues);
    if (mode === "readwrite") await done;
    return result;
  },
});
