import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "./filesTypes";

export const files: Files = {
  async share({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async pick() {
    // Any type: phones label the same kind of file in many ways.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      bytes: () => file.bytes(),
      // iOS refuses a file that is not text. Its reader says better what is wrong with it.
      text: () => file.text().catch(async () => new TextDecoder().decode(await file.bytes())),
    };
  },
};
