import { frameOf, type Picked, type Redrawn, type Reduction, requireOpenable } from "./frame";

/** Only the pixels are written out, upright and on white, so EXIF tags such as the position stay behind. */
export async function redraw({ uri }: Picked, reduction: Reduction): Promise<Redrawn> {
  const image = new Image();
  // Loading reads the header alone.
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  requireOpenable(image);
  const { crop, size } = frameOf(image, reduction);
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d")!;
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(
    image,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
    0,
    0,
    size.width,
    size.height,
  );
  const type = "image/jpeg";
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, type, reduction.quality),
  );
  return { uri: URL.createObjectURL(blob!), type };
}

export async function bytesAt(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function sizeAt(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}
