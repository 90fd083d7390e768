import { readFile } from "node:fs/promises";
import { answer, button, field } from "./app";
import { expect } from "./fixtures";
import { chooseFile } from "./personal";

export const SECRET = "mật khẩu của tôi";

export async function backUp(page, reply = "It is saved") {
  await field(page, "Backup password").fill(SECRET);
  await field(page, "Type it again").fill(SECRET);
  const download = page.waitForEvent("download");
  await button(page, "Create backup").click();
  const file = await download;
  await answer(page, reply);
  const buffer = await readFile(await file.path());
  return { name: file.suggestedFilename(), mimeType: "application/json", buffer };
}

export async function openBackup(page, file, password = SECRET) {
  await page.goto("/settings");
  await button(page, "Restore").click();
  await chooseFile(page, "Choose backup file", file);
  await field(page, "Backup password").fill(password);
  await button(page, "Open backup").click();
}

export async function restore(page, file, password) {
  await openBackup(page, file, password);
  await button(page, "Replace my data").click();
  await answer(page, "Restore");
  await expect(button(page, "Undo last restore")).toBeVisible();
}
