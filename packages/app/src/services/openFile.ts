import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Picked } from "./pictures/frame";

/** Hands a file to another app under its own name: the share sheet on a phone, a download in a browser. */
export async function openFile({ uri, name, type }: Picked): Promise<void> {
  // A name is someone else's text: it must stay inside the folder, and within a file system's limit.
  const named = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]|^\./g, "_").slice(-80));
  await new File(uri).copy(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: type, dialogTitle: name });
}
