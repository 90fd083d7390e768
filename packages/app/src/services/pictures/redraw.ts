import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Image } from "react-native";
import { frameOf, type Picked, type Redrawn, type Reduction, requireOpenable } from "./frame";

/** Only the pixels are written out, so EXIF tags such as the position stay behind. */
export async function redraw({ uri, type }: Picked, reduction: Reduction): Promise<Redrawn> {
  requireOpenable(await Image.getSize(uri));
  const context = ImageManipulator.manipulate(uri);
  // The header's width and height may be those from before the EXIF rotation.
  const upright = await context.renderAsync();
  const { crop, size } = frameOf(upright, reduction);
  const image = await context.crop(crop).resize(size).renderAsync();
  // A phone cannot put white behind a picture, and as a JPEG its clear parts would turn black.
  const format = /png|webp|gif/.test(type) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: reduction.quality });
  for (const held of [context, upright, image]) held.release();
  return { uri: saved.uri, type: `image/${format}` };
}

export function bytesAt(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export async function sizeAt(uri: string): Promise<number> {
  return new File(uri).size;
}
