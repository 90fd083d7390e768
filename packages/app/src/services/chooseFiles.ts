import { LIMITS, MB } from "@nhip/shared/api/limits";
import type { ChosenFile } from "@nhip/sync/files/taskFiles";
import { t } from "../strings/photos";
import { readEach, reduced } from "./photos";
import type { Picked } from "./pictures/frame";
import { fromGallery } from "./pictures/gallery";
import { fromCamera, fromDocuments } from "./pictures/pickers";
import { sizeAt } from "./pictures/redraw";

export type { ChosenFile };

const AT_ONCE = 50;
const NAME_LENGTH = 255;
/** Enough to read a photographed page. */
const PHOTO = { longestSide: 2048, quality: 0.75 };
/** What cameras write. Its name counts too, since a browser may know no type for a HEIC file. */
const PHOTO_KINDS = /[./](jpe?g|jfif|png|webp|hei[cf]|avif)$/i;
const EXTENSION = /\.\w{1,5}$/;

const SOURCES = {
  camera: fromCamera,
  gallery: () => fromGallery(AT_ONCE),
  document: fromDocuments,
};

export type FileSource = keyof typeof SOURCES;

/** Files ready to attach. A photo is reduced and loses its tags, whichever way it was chosen. */
export async function chooseFiles(
  source: FileSource,
  onPicked?: () => void,
): Promise<ChosenFile[]> {
  const picked = await SOURCES[source]();
  onPicked?.();
  return readEach(picked, AT_ONCE, async (file) => {
    const isPhoto =
      source !== "document" || PHOTO_KINDS.test(file.type) || PHOTO_KINDS.test(file.name);
    const { uri, name, type } = isPhoto ? await asPhoto(file) : file;
    const size = await sizeAt(uri);
    if (size === 0) throw new Error(t("empty"));
    if (size > LIMITS.fileBytes) throw new Error(t("tooLarge", { most: LIMITS.fileBytes / MB }));
    return { uri, name: name.normalize("NFC").slice(-NAME_LENGTH), type, size };
  });
}

async function asPhoto(file: Picked): Promise<Picked> {
  const photo = await reduced(file, PHOTO);
  return {
    ...photo,
    name: file.name.replace(EXTENSION, "") + (photo.type === "image/jpeg" ? ".jpg" : ".webp"),
  };
}
