import { readFile } from "node:fs/promises";
import { join } from "node:path";
import format1 from "../packages/sync/src/storage/format1/unsentEdits.json";
import { signInByApi } from "./support/api";
import { answer, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { storedRows } from "./support/storage";
import { tasksOf } from "./support/work";

// The server that version 0.1.0's browser had synced with.
test.use({ database: join(__dirname, "fixtures/format1Server.sqlite.gz") });

/** A tab that holds version 0.1.0's database open, as that version did. */
async function openOldTab(context, url) {
  const tab = await context.newPage();
  await tab.goto("/manifest.json");
  const keys = JSON.parse(JSON.stringify(format1.keys).replaceAll(format1.origin, url));
  await tab.evaluate(async (entries) => {
    const request = indexedDB.open("nhip", 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore("keys");
      for (const [key, value] of entries) store.put(value, key);
    };
    await new Promise((resolve) => (request.onsuccess = resolve));
    window.database = request.result;
  }, Object.entries(keys));
  return tab;
}

test("version 0.1.0's data opens whole, and damage to it later blocks nothing", async ({
  page,
  context,
  server,
}) => {
  const oldTab = await openOldTab(context, server.url);
  await page.goto("/");
  await expect(page.getByText("An older version of Nhịp is open in another tab")).toBeVisible();
  await oldTab.close();

  const minh = await signInByApi(server.url, "minh@example.com");
  await signIn(page, minh.login);
  await button(page, "Work").click();
  await button(page, "Add task").first().click();
  await field(page, "Title").fill("Việc sau khi nâng cấp");
  await button(page, "Save").click();
  await page.getByRole("checkbox", { name: "Mark as done: Việc sau khi nâng cấp" }).click();
  await answer(page, "Complete");
  await expect
    .poll(async () => (await tasksOf(minh)).map((one) => `${one.title}: ${one.status}`).sort())
    .toEqual([
      "Gửi báo giá: todo",
      "Ký hợp đồng: todo",
      "Nộp thuế: done",
      "Việc sau khi nâng cấp: done",
      "Việc thêm khi mất mạng: todo",
      "Đặt phòng họp: todo",
    ]);

  await page.goto("/money");
  await expect(text(page, "Cà phê")).toBeVisible();
  const rows = Object.entries(await storedRows(page));
  expect(rows.filter(([key]) => key.includes("/persons:"))).toHaveLength(120);

  const keyOf = (table, words) =>
    rows.find(([key, value]) => key.includes(`/${table}:`) && value.includes(words))[0];
  await storedRows(page, {
    [keyOf("tasks", "Gửi báo giá")]: null,
    [keyOf("tasks", "Ký hợp đồng")]: "{",
    [keyOf("transactions", "Cà phê")]: '{"category":"Cà phê","amo',
  });
  await page.goto("/work");
  await expect(text(page, "Gửi báo giá")).toBeVisible();
  await expect(text(page, "Ký hợp đồng")).toBeVisible();
  await page.goto("/money");
  await expect(text(page, "Điện nước")).toBeVisible();
  await button(page, "Home").click();
  await button(page, "Some data on this device is damaged").click();
  const download = page.waitForEvent("download");
  await button(page, "Save what is left").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain("Cà phê");
  await button(page, "Dismiss").click();
  await answer(page, "Dismiss");
  await expect(text(page, "Some data on this device is damaged")).toBeHidden();
});
