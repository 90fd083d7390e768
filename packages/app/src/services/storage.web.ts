import { LocalError } from "@nhip/sync/errors";
import type { Storage } from "@nhip/sync/storage/storage";
import { type IDBPDatabase, openDB, unwrap } from "idb";

const ROWS = "rows";
const FORMAT_1 = "keys";

let opening: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const forget = (): void => (opening = undefined);
  if (opening) return opening;
  opening = new Promise((resolve, reject) => {
    // The new version waits for the tabs of the old, which could otherwise write what is never read.
    openDB("nhip", 2, {
      upgrade(db, oldVersion) {
        if (oldVersion === 0) db.createObjectStore(FORMAT_1);
        db.createObjectStore(ROWS);
      },
      blocked: () => reject(new LocalError("olderTab", pageLocale())),
      blocking: (_current, _next, event) => {
        (event.target as IDBDatabase).close();
        forget();
      },
      terminated: forget,
    }).then(resolve, reject);
  });
  opening.catch(forget);
  return opening;
}

function pageLocale(): "en" | "vi" {
  return document.documentElement.lang === "en" ? "en" : "vi";
}

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

async function get(name: string, keys: string[]): Promise<(string | undefined)[]> {
  const transaction = (await database()).transaction(name);
  // A promise for each of thousands of requests would cost more than the requests.
  const store = unwrap(transaction).objectStore(name);
  const requests = keys.map((key) => store.get(key));
  await transaction.done;
  return requests.map(({ result }) => result);
}

export const storage: Storage = {
  get: (keys) => get(ROWS, keys),
  keys: async (prefix) => (await (await database()).getAllKeys(ROWS, startingWith(prefix))) as [],
  values: async (prefix) => (await database()).getAll(ROWS, startingWith(prefix)),
  async write(entries) {
    const transaction = (await database()).transaction(ROWS, "readwrite", { durability: "strict" });
    // Only the transaction's outcome counts, so its requests need no promise each.
    const store = unwrap(transaction).objectStore(ROWS);
    for (const [key, text] of entries) {
      if (text === null) store.delete(key);
      else store.put(text, key);
    }
    await transaction.done;
  },
  maxEntries: 30_000,
  format1: {
    get: (keys) => get(FORMAT_1, keys),
    clear: async () => (await database()).clear(FORMAT_1),
  },
};
