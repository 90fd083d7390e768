import { expect } from "@playwright/test";
import { button, field, text } from "./app";

export async function chooseFile(page, opener, files, scope = page) {
  const chooser = page.waitForEvent("filechooser");
  await button(scope, opener).click();
  await (await chooser).setFiles(files);
}

/** A JPEG whose EXIF says to turn it a quarter, followed by a tag that must not be kept. */
export async function cameraPhoto(page, width, height) {
  const uri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      Object.assign(canvas.getContext("2d"), { fillStyle: "#e8a33d" }).fillRect(0, 0, 9999, 9999);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(uri.split(",")[1], "base64");
  const exif = Buffer.concat([
    Buffer.from(
      "ffe10028457869660000" + "4d4d002a000000080001011200030000000100060000" + "00000000",
      "hex",
    ),
    Buffer.from("SECRET"),
  ]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export function shownImage(scope) {
  return scope.locator("img").evaluate(async (image) => {
    await image.decode();
    return { src: image.src, size: [image.naturalWidth, image.naturalHeight] };
  });
}

/** From Income/expense. */
export async function addEntry(page, amount, category, date) {
  await button(page.getByRole("navigation"), "Add entry").click();
  await field(page, "Amount").fill(amount);
  await page.getByRole("textbox", { name: "Category" }).fill(category);
  if (date) await field(page, "Date").fill(date);
  await button(page, "Save").click();
  await expect(text(page, "Income/expense")).toBeVisible();
}

export const BANNER = "Enable location for distance";

export async function startPlace(page, name, coordinates) {
  await button(page, "Add place").first().click();
  await field(page, "Name").fill(name);
  await field(page, "Coordinates").fill(coordinates);
}

/** A list lays its rows out by position, whatever their order in the page. */
export async function topDown(page, names) {
  const tops = await Promise.all(
    names.map(async (name) => (await text(page, name).boundingBox()).y),
  );
  return names.toSorted((a, b) => tops[names.indexOf(a)] - tops[names.indexOf(b)]);
}
