import { answer, button, reconnect, signIn, text, waitForOfflineCopy } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseFile } from "./support/personal";
import { storedRows } from "./support/storage";
import { add } from "./support/work";

test.use({ serviceWorkers: "allow" });

const row = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });
const stored = async (page) => JSON.stringify(await storedRows(page));
const fileCount = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await result(indexedDB.open("nhip-files"));
    return result(db.transaction("files").objectStore("files").count()).finally(() => db.close());
  });
const today = () => new Date().toISOString().slice(0, 10);

test("a lost device is signed out by its user or by an admin, and drops the company's records", async ({
  page,
  browser,
  admin,
  server,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const task = await add(lan, "Hợp đồng mật", { due: today() });
  const lost = await (
    await browser.newContext({ baseURL: server.url, userAgent: "okhttp/4.12.0" })
  ).newPage();
  async function expectDropped() {
    await reconnect(lost);
    await expect(lost.getByText(/You were signed out/)).toBeVisible();
    expect(await stored(lost)).not.toContain("Hợp đồng mật");
    await expect.poll(() => fileCount(lost)).toBe(0);
  }
  await signIn(lost, lan.login);
  await lost.goto(`/work/${task.id}`);
  const scan = { name: "scan.txt", mimeType: "text/plain", buffer: Buffer.from("Mật") };
  await chooseFile(lost, "Attach a file", scan);
  await button(lost, "Send").click();
  await expect.poll(() => stored(lost)).toContain("/cache/records/attachments");
  expect(await fileCount(lost)).toBe(1);

  await signIn(page, lan.login);
  await button(page, "Settings").last().click();
  await button(page, "Signed-in devices").click();
  await expect(text(page, "This device")).toBeVisible();
  await button(page, "Sign out Android · Nhịp").click();
  await answer(page, "Sign out");
  await expect(text(page, "Android · Nhịp")).toBeHidden();
  await expectDropped();

  await signIn(lost, lan.login);
  await expect(text(lost, "Hợp đồng mật")).toBeVisible();
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await answer(page, "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();
  await signIn(page, admin.login);
  await expect
    .poll(async () => (await admin.get("/backups")).lastAt, { timeout: 30_000 })
    .not.toBeNull();
  await button(page, "Admin").click();
  await expect(page.getByText(/^Last made: /)).toBeVisible();
  const warning = page.getByText(/^Last night's backup was not made/);
  await expect(warning).toBeHidden();
  const status = await admin.get("/backups");
  for (const wrong of [{ failed: true }, { lastAt: "2020-01-01T00:00:00.000Z" }]) {
    await page
      .context()
      .route("**/api/backups", (route) => route.fulfill({ json: { ...status, ...wrong } }));
    await page.reload();
    await expect(warning).toBeVisible();
  }
  await row(page, "Members").click();
  await page.getByRole("button", { name: /Nguyễn Thị Lan/ }).click();
  await row(page, "Sign out everywhere").click();
  await answer(page, "Sign out");
  await expect(text(page, "Nguyễn Thị Lan is signed out everywhere")).toBeVisible();
  await expectDropped();
  await lost.context().close();
});

test("a shared computer is erased offline, and its sign-in ends on reconnecting", async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin.login);
  await waitForOfflineCopy(page);
  const count = async () => (await admin.get("/sign-ins")).items.length;
  await button(page, "Settings").last().click();
  await context.setOffline(true);
  await button(page, "Sign out").click();
  await answer(page, "Shared computer? Erase my data");
  await button(page, "Sign out and erase").click();
  await answer(page, "Erase");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(admin.userId);
  expect(await count()).toBe(2);

  await context.setOffline(false);
  await expect.poll(count).toBe(1);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("token");
  await signIn(page, admin.login);
});
