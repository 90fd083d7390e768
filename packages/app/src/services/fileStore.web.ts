import type { FileStore, Transfer } from "@nhip/sync/files/fileStore";
import { obtain } from "@nhip/sync/maps";
import { type IDBPDatabase, openDB } from "idb";

const STORE = "files";
/** A blob's address has the app's origin, so none may be of a type that a browser would run. */
const INERT_TYPE = "application/octet-stream";

const uris = new Map<string, string>();

async function withDatabase<T>(job: (db: IDBPDatabase) => Promise<T>): Promise<T> {
  const db = await openDB("nhip-files", 1, { upgrade: (db) => void db.createObjectStore(STORE) });
  return job(db).finally(() => db.close());
}

/** `fetch` cannot tell how much of a body has been sent. */
function exchange(
  { url, headers, signal, onProgress }: Transfer,
  body?: Blob,
): Promise<{ status: number; response: Blob }> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? "POST" : "GET", url);
    request.responseType = "blob";
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).addEventListener("progress", (event) => {
      const { loaded, total } = event as ProgressEvent;
      onProgress(total ? loaded / total : 0);
    });
    request.addEventListener("loadend", () =>
      request.status ? resolve(request) : reject(new Error("No answer")),
    );
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

export function fileStoreOf(userId: string): FileStore {
  const prefix = `${userId}/`;
  const read = (key: string): Promise<Blob | undefined> =>
    withDatabase((db) => db.get(STORE, prefix + key));
  const write = (key: string, blob: Blob, durability: IDBTransactionDurability): Promise<void> =>
    withDatabase(async (db) => {
      const { store, done } = db.transaction(STORE, "readwrite", { durability });
      await Promise.all([store.put(new Blob([blob], { type: INERT_TYPE }), prefix + key), done]);
    });

  return {
    // Its bytes, since a picked file is only a pointer to one that the user may move or delete.
    keep: async (key, pickedUri) =>
      write(key, new Blob([await (await fetch(pickedUri)).arrayBuffer()]), "strict"),
    markSent: async () => {},
    async uriOf(key) {
      const blob = await read(key);
      return blob && obtain(uris, prefix + key, () => URL.createObjectURL(blob));
    },
    async upload(key, transfer) {
      const { status, response } = await exchange(transfer, await read(key));
      return { status, body: await response.text() };
    },
    async download(key, transfer) {
      const { status, response } = await exchange(transfer);
      if (status !== 200) return { status, body: await response.text() };
      // A portal's page or a proxy's message is no file, and the server sends none as either.
      if (/^text\/|json/.test(response.type)) throw new Error("Not the server's reply");
      await write(key, response, "relaxed");
      return { status: 204, body: "" };
    },
    async keys() {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await withDatabase((db) => db.getAllKeys(STORE, range));
      return keys.map((key) => String(key).slice(prefix.length));
    },
    async remove(key) {
      await withDatabase((db) => db.delete(STORE, prefix + key));
      URL.revokeObjectURL(uris.get(prefix + key) ?? "");
      uris.delete(prefix + key);
    },
  };
}
