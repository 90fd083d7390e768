import type { Storage } from "@nhip/sync/storage/storage";
import { type DBSchema, type IDBPDatabase, openDB, unwrap } from "idb";

interface Schema extends DBSchema {
  rows: { key: string; value: { shelf: string; text: string }; indexes: { shelf: string } };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

function database(): Promise<IDBPDatabase<Schema>> {
  const forget = (): void => (opening = undefined);
  if (opening) return opening;
  opening = openDB<Schema>("nhip", 1, {
    upgrade: (db) => {
      db.createObjectStore("rows").createIndex("shelf", "shelf");
      // Otherwise the browser may evict the only copy of someone's personal records.
      void navigator.storage?.persist();
    },
    terminated: forget,
  });
  opening.catch(forget);
  return opening;
}

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const storage: Storage = {
  async get(table, ids) {
    const { store } = (await database()).transaction("rows");
    const rows = await Promise.all(ids.map((id) => store.get(`${table}|${id}`)));
    return rows.map((row) => row?.text);
  },

  async values(table, shelf) {
    const db = await database();
    const rows = await (shelf === undefined
      ? db.getAll("rows", startingWith(`${table}|`))
      : db.getAllFromIndex("rows", "shelf", `${table}|${shelf}`));
    return rows.map((row) => row.text);
  },

  async shelves(table) {
    const index = (await database()).transaction("rows").store.index("shelf");
    const shelves: string[] = [];
    let cursor = await index.openKeyCursor(startingWith(`${table}|`));
    while (cursor) {
      shelves.push(cursor.key.slice(table.length + 1));
      // Jumps to the next shelf, where "nextunique" would read every row on the way.
      cursor = await cursor.continue(`${cursor.key}\0`);
    }
    return shelves;
  },

  async write(writes) {
    const db = await database();
    const { store, done } = db.transaction("rows", "readwrite", { durability: "strict" });
    // Without a promise for each row: any that fails aborts the whole transaction.
    const rows = unwrap(store);
    for (const { table, id, shelf = "", value } of writes) {
      if (value === null) rows.delete(`${table}|${id}`);
      else rows.put({ shelf: `${table}|${shelf}`, text: value }, `${table}|${id}`);
    }
    await done;
  },

  async drop(prefix) {
    await (await database()).delete("rows", startingWith(prefix));
  },
};
