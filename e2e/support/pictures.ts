import { crc32, deflateSync } from "node:zlib";

/** Dark lettering on a clear ground, as the bytes of a file. */
export async function drawPicture(page, type, width, height) {
  const uri = await page.evaluate(
    ([type, size]) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      Object.assign(canvas.getContext("2d"), { font: "60px sans-serif" }).fillText(
        "An Phát",
        40,
        120,
      );
      return canvas.toDataURL(type);
    },
    [type, { width, height }],
  );
  return Buffer.from(uri.split(",")[1], "base64");
}

/** Adds EXIF tags to a JPEG: a pointer to GPS tags, which say that it was taken north of the equator. */
export function withPosition(jpeg) {
  const tags =
    "4d4d002a00000008 0001 8825000400000001 0000001a 00000000 0001 0001000200000002 4e000000 00000000";
  const exif = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(tags.replaceAll(" ", ""), "hex"),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

/** A black PNG of 20,000² pixels, in 50 kB. */
export function vastPicture() {
  const word = (value) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
  const chunk = (name, data) => {
    const named = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([word(data.length), named, word(crc32(named))]);
  };
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", Buffer.concat([word(20_000), word(20_000), Buffer.from([1, 0, 0, 0, 0])])),
    chunk("IDAT", deflateSync(Buffer.alloc(2501 * 20_000))),
    chunk("IEND", Buffer.alloc(0)),
  ]);
}

/** A picture's size, and the colour of its top left pixel. */
export function cornerOf(page, bytes) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(image, 0, 0);
    const colour = [...context.getImageData(0, 0, 1, 1).data].slice(0, 3);
    return { width: image.width, height: image.height, colour };
  }, bytes.toString("base64"));
}
