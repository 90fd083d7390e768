import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ImagePickerOptions, launchImageLibraryAsync } from "expo-image-picker";
import { t } from "../strings/photos";

const SQUARE_SIDE = 256;
const LONGEST_SIDE = 1200;

/** A small JPEG as a data URI. A phone lets the user frame it; a browser takes the centre. */
export async function pickSquarePhoto(): Promise<string | undefined> {
  const [photo] = await pick({ allowsEditing: true, aspect: [1, 1] }, SQUARE_SIDE);
  return photo;
}

/** Downsized JPEGs as data URIs. */
export function pickPhotos(selectionLimit: number): Promise<string[]> {
  return pick({ allowsMultipleSelection: true, selectionLimit }, LONGEST_SIDE);
}

async function pick(options: ImagePickerOptions, longestSide: number): Promise<string[]> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", ...options });
    const photos: string[] = [];
    // One at a time, since each is tens of megabytes once decoded. Browsers ignore the limit.
    for (const { uri } of assets?.slice(0, options.selectionLimit) ?? []) {
      photos.push(await redraw(uri, longestSide, options.allowsEditing));
    }
    return photos;
  } catch (cause) {
    throw new Error(t("unreadable"), { cause });
  }
}

/** Only the pixels are written out, so EXIF tags such as the position stay behind. */
async function redraw(uri: string, longestSide: number, square = false): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the EXIF rotation.
  const upright = await context.renderAsync();
  const side = Math.min(upright.width, upright.height);
  const { width, height } = square ? { width: side, height: side } : upright;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const image = await context
    .crop({
      originX: Math.floor((upright.width - width) / 2),
      originY: Math.floor((upright.height - height) / 2),
      width,
      height,
    })
    .resize({ width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 })
    .renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.65,
    base64: true,
  });
  for (const held of [context, upright, image]) held.release();
  return `data:image/jpeg;base64,${base64}`;
}
