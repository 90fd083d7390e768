import type { FileStore } from "@nhip/sync/files/fileStore";
import { Directory, File, Paths } from "expo-file-system";

/** The downloader shows no headers, so a portal's page is told from the file by its bytes. */
async function isAsExpected(file: File, size: number | undefined): Promise<boolean> {
  if (size !== undefined) return file.size === size;
  return String.fromCharCode(...(await file.bytes()).subarray(8, 12)) === "WEBP";
}

/** Unsent files are documents. Copies of what the server has are cache, which the system may empty. */
export function fileStoreOf(userId: string): FileStore {
  const unsent = new Directory(Paths.document, "files", userId);
  const copies = new Directory(Paths.cache, "files", userId);
  const find = (key: string): File | undefined =>
    [new File(unsent, key), new File(copies, key)].find((file) => file.exists);

  function placeIn(folder: Directory, key: string): File {
    folder.create({ intermediates: true, idempotent: true });
    return new File(folder, key);
  }

  return {
    keep: (key, pickedUri) => new File(pickedUri).copy(placeIn(unsent, key)),
    markSent: (key) => new File(unsent, key).move(placeIn(copies, key), { overwrite: true }),
    uriOf: async (key) => find(key)?.uri,
    async upload(key, { url, headers, signal, onProgress }) {
      const { status, body } = await find(key)!.upload(url, {
        headers,
        signal,
        // A background session waits for a connection by itself, and would outlive the sign-in.
        sessionType: "foreground",
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      });
      return { status, body };
    },
    async download(key, { url, headers, signal, onProgress }, size) {
      // Android leaves half a file behind when the connection drops.
      const partial = await File.downloadFileAsync(url, placeIn(copies, `${key}.partial`), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(Math.max(0, bytesWritten / totalBytes)),
      });
      if (!(await isAsExpected(partial, size))) {
        partial.delete();
        throw new Error("Not the server's reply");
      }
      await partial.move(new File(copies, key), { overwrite: true });
      return { status: 204, body: "" };
    },
    keys: async () =>
      [unsent, copies].flatMap((folder) =>
        folder.exists ? folder.list().map(({ name }) => name) : [],
      ),
    remove: async (key) => find(key)?.delete(),
  };
}
