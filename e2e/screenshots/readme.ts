import { join } from "node:path";
import { personalRecord } from "../support/addresses";
import { button, DEMO, signIn, usePreferences } from "../support/app";
import { expect, test } from "../support/fixtures";

test.use({ demo: true });

async function open(page, theme) {
  await usePreferences(page, { theme, language: "vi" });
  await signIn(page, DEMO.director);
  await personalRecord(page, "persons");
}

async function shoot(page, name, shows) {
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  // Lets the lists and the icon font settle.
  await page.waitForTimeout(2000);
  await page.screenshot({ path: join(__dirname, `../../docs/screenshots/${name}.png`) });
}

test("light", async ({ page }) => {
  await open(page, "light");
  await shoot(page, "home", "Quá hạn");
  await page.goto("/work");
  await shoot(page, "work", "Tôi giao");
  await page.goto("/family?page=timetable");
  await shoot(page, "timetable", "Toán");
});

test("dark", async ({ page }) => {
  await open(page, "dark");
  await page.goto("/report");
  await shoot(page, "report", "%");
  await page.goto("/find");
  await page.getByRole("textbox").last().fill("con tôi bị sốt, quen ai không");
  await button(page, "Gửi").click();
  await button(page.getByRole("dialog"), "Cho phép").click();
  await shoot(page, "find", /^Gọi$/);
});
