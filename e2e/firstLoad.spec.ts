import { button, DEMO, signIn } from "./support/app";
import { firstLoadBytes } from "./support/firstLoad";
import { expect, test } from "./support/fixtures";

test.use({ demo: true });

test("the first load, with its font, is 600 kB or less", async ({ page }) => {
  await page.goto("/");
  await expect(button(page, "Sign in")).toBeVisible();
  const bytes = await firstLoadBytes(page);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(600_000);
});

test("Home shows without any later chunk", async ({ page }) => {
  await page.goto("/");
  await expect(button(page, "Sign in")).toBeVisible();
  await page.route("**/__common-*", (route) => route.abort());
  await signIn(page, DEMO.manager);
  await expect(page.getByRole("checkbox", { name: /^Mark as done/ }).first()).toBeVisible();
});
