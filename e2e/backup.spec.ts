import { join } from "node:path";
import { PASSWORD } from "./support/api";
import { answer, button, field, signIn, text } from "./support/app";
import { backUp, restore } from "./support/backup";
import { expect, test } from "./support/fixtures";
import { addEntry, shownImage } from "./support/personal";

const FIXTURE = join(__dirname, "../packages/shared/src/backup/fixtures/version-1.json");
const PERSON = "/people/00000000-0000-4000-8000-000000000002";

test("a restore replaces records and settings, and two in a row can be undone", async ({
  page,
  admin,
}) => {
  await signIn(page, admin.login);
  await button(page, "Income/expense").click();
  await addEntry(page, "50k", "Cà phê");
  await restore(page, FIXTURE);
  await restore(page, FIXTURE);
  await expect(button(page, "Dark mode On")).toBeVisible();
  await page.goto("/money");
  await expect(text(page, "Tiếp khách")).toBeVisible();
  await expect(text(page, "Cà phê")).toBeHidden();
  await page.goto("/places");
  await text(page, "Cơm niêu Sân Gạch").click();
  expect((await shownImage(button(page, "Photo 1"))).size).toEqual([16, 12]);

  await page.goto("/settings");
  await button(page, "Undo last restore").click();
  await answer(page, "Undo");
  await expect(page.getByRole("alert")).toBeVisible();
  await button(page, "Undo last restore").click();
  await answer(page, "Undo");
  await expect(button(page, "Dark mode Same as device")).toBeVisible();
  await expect(button(page, "Undo last restore")).toBeHidden();
  await button(page, "Home").click();
  await button(page, "Income/expense").click();
  await expect(text(page, "Cà phê")).toBeVisible();
});

test("a person deleted after a backup comes back, once", async ({ page, admin }) => {
  await signIn(page, admin.login);
  await restore(page, FIXTURE);
  await button(page, "Back up None made on this device yet").click();
  const file = await backUp(page);
  await page.goto(PERSON);
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(button(page, "Delete")).toBeHidden();
  await restore(page, file);
  await restore(page, file);
  await button(page, "Delete the data from before restoring").click();
  await answer(page, "Delete");
  await expect(button(page, "Undo last restore")).toBeHidden();
  await page.goto("/people");
  await expect(text(page, "Đỗ Thị Hoà")).toHaveCount(1);
});

test("with the server gone, Sign-in backs up data that restores under another account", async ({
  page,
  admin,
}) => {
  const staff = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await signIn(page, staff.login);
  await button(page, "Income/expense").click();
  await addEntry(page, "2tr", "Học phí");
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await answer(page, "Sign out");

  await page.route("**/api/**", (route) => route.abort());
  await button(page, "Back up my personal data").click();
  await page.getByRole("textbox", { name: /^Email/ }).fill(staff.login);
  await field(page, "Password").fill("not her password");
  await button(page, "Continue").click();
  await expect(page.getByText("last used on this device")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Continue").click();
  const file = await backUp(page);

  await page.unroute("**/api/**");
  await signIn(page, admin.login);
  await button(page, "Income/expense").click();
  await expect(text(page, "No entries yet")).toBeVisible();
  await restore(page, file);
  await page.goto("/money");
  await expect(text(page, "Học phí")).toBeVisible();
});

test("a restore on a new device schedules its reminders again", async ({ page, admin }) => {
  await page.addInitScript(() => {
    window.notices = [];
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title) {
        super();
        window.notices.push(title);
      }
    };
  });
  await page.clock.install({ time: new Date("2027-01-15T18:00:00+07:00") });
  await signIn(page, admin.login);
  await restore(page, FIXTURE);
  const noticesLater = async () => {
    await page.clock.fastForward("15:00");
    return page.evaluate(() => window.notices.join());
  };
  await expect.poll(noticesLater, { intervals: [1000] }).toContain("Bông's exam");
});
