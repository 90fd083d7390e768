import { answer, button, field, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openWork } from "./support/work";

test("typed text is not lost without a question, by Cancel or by the browser's Back", async ({
  page,
  admin,
}) => {
  await openWork(page, admin);
  await button(page, "Add task").click();
  await field(page, "Title").fill("Half a thought");

  await button(page, "Cancel").click();
  await answer(page, "Keep editing");
  await page.evaluate(() => history.back());
  await answer(page, "Keep editing");
  await expect(field(page, "Title")).toHaveValue("Half a thought");
  await expect(page).toHaveURL(/\/work\/new/);

  await page.evaluate(() => history.back());
  await answer(page, "Discard");
  await expect(text(page, "No tasks yet")).toBeVisible();
  await expect(page).toHaveURL(/\/work$/);
});
