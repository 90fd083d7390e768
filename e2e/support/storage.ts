import { PagedStorage } from "../../packages/sync/src/storage/pagedStorage";
import { MemoryKeyValues } from "../../packages/sync/src/testing/memoryKeyValues";

/** Runs a job on a copy of the page's storage, and stores what the job wrote. */
export async function withStorage(page, job) {
  const exchange = (written) =>
    page.evaluate(async (entries) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const db = await result(indexedDB.open("nhip"));
      const store = db.transaction("keys", "readwrite").objectStore("keys");
      for (const [key, value] of entries) if (value !== null) store.put(value, key);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
      db.close();
      return keys.map((key, index) => [key, values[index]]);
    }, written);

  const keyValues = new MemoryKeyValues(new Map(await exchange([])));
  const written = [];
  keyValues.beforeWrite = (...entry) => written.push(entry);
  const tables = [...keyValues.entries.values()].join().match(/(?<=")[\w-]+\/[\w/-]+(?=")/g) ?? [];
  const answer = await job(new PagedStorage(keyValues), tables);
  await exchange(written);
  return answer;
}
