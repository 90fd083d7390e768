import { fromByteArray } from "base64-js";
import { t } from "../strings/photos";
import { type Picked, PictureTooLarge, type Redrawn, type Reduction } from "./pictures/frame";
import { fromGallery } from "./pictures/gallery";
import { bytesAt, redraw } from "./pictures/redraw";
import { messageOf, showError } from "./toast";

/** A small picture as a data URI. A phone lets the user frame it; a browser takes the centre. */
export async function pickSquarePhoto(): Promise<string | undefined> {
  const [photo] = await pickDataUris(1, { longestSide: 256, quality: 0.65, isSquare: true });
  return photo;
}

/** Downsized pictures as data URIs. */
export function pickPhotos(limit: number): Promise<string[]> {
  return pickDataUris(limit, { longestSide: 1200, quality: 0.65 });
}

async function pickDataUris(limit: number, reduction: Reduction): Promise<string[]> {
  return readEach(await fromGallery(limit, reduction.isSquare), limit, async (picked) => {
    const { uri, type } = await reduced(picked, reduction);
    return `data:${type};base64,${fromByteArray(await bytesAt(uri))}`;
  });
}

export function reduced(picked: Picked, reduction: Reduction): Promise<Redrawn> {
  return redraw(picked, reduction).catch((cause: unknown) => {
    throw cause instanceof PictureTooLarge ? cause : new Error(t("unreadable"), { cause });
  });
}

/** Gives those that can be read, up to the limit, and tells the user which were left out and why. */
export async function readEach<T>(
  picked: readonly Picked[],
  limit: number,
  read: (file: Picked) => Promise<T>,
): Promise<T[]> {
  const results: T[] = [];
  const problems: string[] = [];
  // One at a time, since a photo is tens of megabytes once decoded.
  for (const file of picked) {
    if (results.length >= limit) {
      problems.unshift(t("tooMany", { count: limit }));
      break;
    }
    await read(file).then(
      (result) => results.push(result),
      (error: unknown) => problems.push(`${file.name}: ${messageOf(error)}`),
    );
  }
  if (problems.length > 0) {
    const more = problems.length > 2 ? [t("moreLeftOut", { count: problems.length - 2 })] : [];
    showError([...problems.slice(0, 2), ...more].join("\n"));
  }
  return results;
}
