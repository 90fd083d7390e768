import type { KeyValues } from "@nhip/sync/storage/keyValues";
import { PagedStorage } from "@nhip/sync/storage/pagedStorage";
import type { Storage } from "@nhip/sync/storage/storage";
import { type IDBPDatabase, type IDBPObjectStore, openDB, unwrap } from "idb";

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

type Store = IDBPObjectStore<unknown, [typeof STORE], typeof STORE, "readwrite">;

function keyValuesOf(store: Store): KeyValues {
  return {
    multiGet: (keys) =>
      Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null] as const)),
    multiSet: async (entries) =>
      void (await Promise.all(entries.map(([key, value]) => store.put(value, key)))),
    multiRemove: async (keys) => void (await Promise.all(keys.map((key) => store.delete(key)))),
  };
}

/** Only a request tells whether a transaction still takes them. */
function isActive(store: Store): boolean {
  try {
    unwrap(store).getKey("");
    return true;
  } catch {
    return false;
  }
}

/** Reads that follow each other at once share a transaction, which saves each a wait. */
let reading: { store: Store; keyValues: KeyValues } | undefined;

export const storage: Storage = new PagedStorage({
  async transact(mode, job) {
    if (mode === "readonly" && reading && isActive(reading.store)) return job(reading.keyValues);
    const db = await database();
    const { store, done } = db.transaction(STORE, mode as "readwrite", { durability: "strict" });
    const keyValues = keyValuesOf(store);
    reading = mode === "readonly" ? { store, keyValues } : undefined;
    // A failed request has already failed the job.
    done.catch(() => {});
    const result = await job(keyValues);
    if (mode === "readwrite") await done;
    return result;
  },
});
