import { toByteArray } from "base64-js";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { files } from "./files";

/** The view needs `collapsable={false}` and a background of its own. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const base64 = await captureRef(view, { format: "png", result: "base64" });
  await files.share({
    name: `${name}.png`,
    mimeType: "image/png",
    content: new Uint8Array(toByteArray(base64)),
  });
}
