import { answer, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { cameraPhoto, chooseFile, shownImage, startPlace } from "./support/personal";
import { cornerOf, drawPicture, vastPicture } from "./support/pictures";

test("add a place with a photo, get directions, edit it and delete it", async ({
  page,
  context,
  admin,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 21.0285, longitude: 105.8542 });
  await page.route("https://www.google.com/**", (route) => route.fulfill({ body: "" }));
  await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  await signIn(page, admin.login);
  await button(page, "Hospitality").click();
  await button(page, "Gifts").click();

  await startPlace(page, "Trà sen", "https://maps.app.goo.gl/AbC123");
  await button(page, "Save").click();
  await expect(page.getByText("This link holds no coordinates")).toBeVisible();
  await button(page, "Use my location").click();
  await expect(field(page, "Coordinates")).toHaveValue("21.028500, 105.854200");
  await chooseFile(page, "Add photos", {
    name: "a.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("text"),
  });
  await expect(page.getByText("could not be opened as a picture")).toBeVisible();
  await chooseFile(page, "Add photos", await cameraPhoto(page, 3000, 2000));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Save").click();

  await text(page, "Trà sen").click();
  await expect(button(page, "Directions")).toBeVisible();
  await page.reload();
  const photo = await shownImage(button(page, "Photo 1"));
  expect(photo.size).toEqual([800, 1200]);
  expect(atob(photo.src.split(",")[1])).not.toMatch(/SECRET|Exif/);
  await button(page, "Directions").click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toContain("destination=21.0285%2C105.8542");

  await button(page, "Edit").click();
  await field(page, "Address").fill("Phố Hàng Điếu");
  await button(page, "Remove photo 1").click();
  await button(page, "Save").click();
  await expect(text(page, "Phố Hàng Điếu")).toBeVisible();
  await expect(button(page, "Photo 1")).toBeHidden();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(button(page, "Directions")).toBeHidden();
  await page.goto("/places?page=gift");
  await expect(text(page, "No places here yet")).toBeVisible();
});

test("Save waits for photos, and the place is shown and found from any page", async ({
  page,
  admin,
}) => {
  await signIn(page, admin.login);
  await page.goto("/places");
  await startPlace(page, "Trà sen", "");
  await page.getByRole("checkbox", { name: "Gifts" }).click();
  const photo = await cameraPhoto(page, 3000, 2000);
  const png = (name, buffer) => ({ name, mimeType: "image/png", buffer });
  const logo = png("logo.png", await drawPicture(page, "image/png", 400, 200));
  const vast = png("vast.png", vastPicture());
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add photos").click();
  await button(page, "Save").click();
  await (await chooser).setFiles([logo, vast, ...Array.from({ length: 6 }, () => photo)]);
  await expect(
    text(page, /Only the first 6 were added.*vast.png: That picture is too large/s),
  ).toBeVisible();
  await text(page, "Trà sen").click();
  await expect(button(page, /^Photo \d$/)).toHaveCount(6);
  const { src } = await shownImage(button(page, "Photo 1"));
  const { colour } = await cornerOf(page, Buffer.from(src.split(",")[1], "base64"));
  expect(Math.min(...colour)).toBeGreaterThan(240);

  await page.goto("/places?page=lodging");
  await page.getByRole("textbox", { name: "Search" }).fill("tra");
  await expect(button(page, /^Trà sen/)).toContainText("Gifts");
});
