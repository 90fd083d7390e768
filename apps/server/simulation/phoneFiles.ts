import type { FileStore } from "@nhip/sync/files/fileStore";
import type { Carrier } from "./phone";

/** Files in a map that outlasts the app. A picked file's address is its content. */
export function memoryFiles(
  contents: Map<string, string>,
  userId: string,
  carry: Carrier,
  beforeWrite: (isAdding: boolean) => void,
): FileStore {
  const prefix = `${userId}/`;
  async function keep(key: string, content: string): Promise<void> {
    beforeWrite(true);
    contents.set(prefix + key, content);
  }
  return {
    keep,
    markSent: async () => {},
    uriOf: async (key) => contents.get(prefix + key),
    async upload(key, { url, headers }) {
      const { status, text } = await carry({
        method: "POST",
        url,
        headers,
        body: contents.get(prefix + key),
      });
      return { status, body: text };
    },
    async download(key, { url, headers }) {
      const { status, text } = await carry({ method: "GET", url, headers });
      if (status !== 200) return { status, body: text };
      await keep(key, text);
      return { status: 204, body: "" };
    },
    keys: async () =>
      [...contents.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    async remove(key) {
      beforeWrite(false);
      contents.delete(prefix + key);
    },
  };
}
