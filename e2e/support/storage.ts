/** The page's stored texts by key, once these have been written. `null` removes a key. */
export function storedRows(page, written = {}) {
  return page.evaluate(async (entries) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await result(indexedDB.open("nhip"));
    const store = db.transaction("rows", "readwrite").objectStore("rows");
    for (const [key, value] of entries) {
      if (value === null) store.delete(key);
      else store.put(value, key);
    }
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    db.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, Object.entries(written));
}
