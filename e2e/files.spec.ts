import { readFile } from "node:fs/promises";
import { answer, button, field, reconnect, signIn, text, waitForOfflineCopy } from "./support/app";
import { PHONE } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { chooseFile } from "./support/personal";
import { cornerOf, drawPicture, vastPicture, withPosition } from "./support/pictures";
import { add, choice } from "./support/work";

test.use({ serviceWorkers: "allow" });

const unsent = (page) => page.getByRole("img", { name: "Not sent yet" });
const filesOf = async (who) => (await who.get(`/attachments?companyId=${who.companyId}`)).items;
const file = (name, mimeType, content) => ({ name, mimeType, buffer: Buffer.from(content) });

async function open(page, who, task) {
  await signIn(page, who.login);
  await page.goto(`/work/${task.id}`);
  await expect(text(page, "Created it")).toBeVisible();
}

async function saved(page, control) {
  const download = page.waitForEvent("download");
  await control.click();
  return readFile(await (await download).path());
}

test("photos and a document added offline survive a restart, are sent once, and reach a colleague", async ({
  page,
  admin,
  browser,
  server,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const task = await add(admin, "Đổ sàn tầng 3", { assigneeId: lan.userId });
  await open(page, lan, task);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);

  await chooseFile(page, "Choose photos", [
    file("broken.jpg", "image/jpeg", "not a picture"),
    file("logo.png", "image/png", await drawPicture(page, "image/png", 300, 200)),
    file("vast.png", "image/png", vastPicture()),
  ]);
  await expect(page.getByRole("alert")).toContainText(/broken.jpg: .*\svast.png: .*20000 × 20000/);
  const photo = withPosition(await drawPicture(page, "image/jpeg", 4000, 3000));
  await chooseFile(page, "Attach a file", [
    file("site.JPEG", "image/jpeg", photo),
    file("Biên bản.html", "text/html", "<script>alert(1)</script>"),
  ]);
  await expect(button(page, "Leave out Biên bản.html")).toBeVisible();
  await field(page, "Write a comment").fill("Xong rồi, xem https://example.com/a. Nhờ @min");
  await button(page, "Lê Quang Minh").click();
  await button(page, "Send").dblclick();
  await expect(unsent(page)).toHaveCount(4);
  await page.reload();
  await expect(unsent(page)).toHaveCount(4);

  // The files hang on their way, and an edit made after them still arrives.
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const uploads = [];
  await page.context().route("**/api/attachments?*", async (route) => {
    uploads.push(route.request().url());
    await held;
    await route.continue();
  });
  await page.context().setOffline(false);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await button(page, "Begin").click();
  await expect.poll(() => admin.get(`/tasks/${task.id}`)).toMatchObject({ status: "doing" });
  release();
  await expect(unsent(page)).toHaveCount(0);
  expect(uploads).toHaveLength(3);
  expect((await filesOf(admin)).map(({ name }) => name)).toEqual([
    "logo.jpg",
    "site.jpg",
    "Biên bản.html",
  ]);
  expect((await admin.get(`/comments?companyId=${admin.companyId}`)).items).toMatchObject([
    { mentionIds: [admin.userId] },
  ]);

  const phone = await browser.newContext({ ...PHONE, baseURL: server.url });
  const his = await phone.newPage();
  await open(his, admin, task);
  await expect(his.getByRole("link", { name: "https://example.com/a", exact: true })).toBeVisible();
  expect(String(await saved(his, his.getByRole("button", { name: /^Biên bản.html/ })))).toContain(
    "<script>",
  );
  await button(his, "logo.jpg").click();
  expect(await cornerOf(his, await saved(his, button(his, "Save or share")))).toMatchObject({
    colour: [255, 255, 255],
  });
  await button(his, "Next photo").click();
  const reduced = await saved(his, button(his, "Save or share"));
  expect(reduced.includes("Exif")).toBe(false);
  expect(await cornerOf(his, reduced)).toMatchObject({ width: 2048, height: 1536 });
  await button(his, "Remove site.jpg").click();
  await answer(his, "Delete");
  await expect.poll(() => filesOf(admin)).toHaveLength(2);
  await phone.close();
});

test("a refused comment and file name their task, and the file can be saved or sent again", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const task = await add(admin, "Nghiệm thu móng", { assigneeId: lan.userId });
  await open(page, lan, task);
  await page.context().setOffline(true);
  await chooseFile(page, "Attach a file", file("Số liệu.csv", "text/csv", "a,b"));
  await field(page, "Write a comment").fill("Em gửi số liệu");
  await button(page, "Send").click();
  await expect(unsent(page)).toHaveCount(2);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: admin.userId });
  await page.context().setOffline(false);
  await expect(page.getByRole("alert").first()).toContainText("was not saved in “Nghiệm thu móng”");

  await page.goto("/sync");
  await expect(text(page, "In the task “Nghiệm thu móng”")).toHaveCount(2);
  expect(String(await saved(page, button(page, "Save the file")))).toBe("a,b");
  await admin.patch(`/tasks/${task.id}`, { assigneeId: lan.userId });
  await button(page, "Try again").click();
  await expect.poll(() => filesOf(admin)).toMatchObject([{ name: "Số liệu.csv", commentId: null }]);
});

test("a long timeline draws its latest entries, and its files are one tap away", async ({
  page,
  admin,
}) => {
  const task = await add(admin, "Nhật ký công trường");
  const part = { companyId: admin.companyId, taskId: task.id };
  await open(page, admin, task);
  await chooseFile(page, "Attach a file", file("Hợp đồng.pdf", "application/pdf", "%PDF"));
  await button(page, "Send").click();
  await expect.poll(() => filesOf(admin)).toHaveLength(1);
  for (let day = 1; day <= 30; day++)
    await admin.post("/comments", { ...part, text: `Ngày ${day}` });
  await page.reload();
  await expect(text(page, "Ngày 30")).toBeVisible();
  await expect(text(page, "Ngày 1")).toBeHidden();
  await choice(page, "Files 1").click();
  await expect(text(page, "Hợp đồng.pdf")).toBeVisible();
  await choice(page, "Files 1").click();
  await button(page, "Show earlier (17)").click();
  await expect(text(page, "Ngày 1")).toBeVisible();

  await field(page, "Write a comment").fill("Đang viết dở");
  await admin.delete(`/tasks/${task.id}`);
  await reconnect(page);
  await expect(page.getByText("Copy your text before you leave")).toBeVisible();
  await expect(field(page, "Write a comment")).toHaveValue("Đang viết dở");
});
