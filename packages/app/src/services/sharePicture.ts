import { toByteArray } from "base64-js";
import type { View } from "react-native";
import { files } from "./files";

/** The view needs `collapsable={false}` and a background of its own. */
export async function sharePicture(view: View, name: string): Promise<void> {
  // On the web this is 200 kB, which would otherwise be in every first load.
  const { captureRef } = await import("react-native-view-shot");
  // iOS's default way gives a blank picture of a very tall view.
  const options = { format: "png", result: "base64", useRenderInContext: true } as const;
  const base64 = await captureRef(view, options);
  await files.share({
    name: `${name}.png`,
    mimeType: "image/png",
    content: new Uint8Array(toByteArray(base64)),
  });
}
