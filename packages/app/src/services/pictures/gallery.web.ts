import type { Picked } from "./frame";
import { fromDocuments } from "./pickers";

/** Not the image picker, which drops the whole choice if one file in it is no picture. */
export function fromGallery(limit: number, _isSquare?: boolean): Promise<Picked[]> {
  return fromDocuments({ type: "image/*", multiple: limit > 1 });
}
