import type { Picked } from "./pictures/frame";

export async function openFile({ uri, name }: Picked): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}
