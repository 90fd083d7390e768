import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "./filesTypes";

export const files: Files = {
  async share({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return undefined;
    return {
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      text: () => file.text(),
    };
  },
};
