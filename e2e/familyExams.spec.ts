import { answer, button, field, text } from "./support/app";
import { addExam, addMember, chip, openExams, saveForm, startAdding } from "./support/family";
import { expect, test } from "./support/fixtures";

test("countdowns subtract dates, and turn over at midnight on the open screen", async ({
  page,
  admin,
}) => {
  await openExams(page, admin, "2027-08-25T22:24+07:00");
  await addExam(page, "An", "Maths", "2027-08-27");
  await expect(text(page, "2 days left")).toBeVisible();
  for (const [hours, countdown] of [
    [2, "1 day left"],
    [24, "Today"],
    [24, "Yesterday"],
  ]) {
    await page.clock.fastForward(hours * 3_600_000);
    await expect(
      page.getByRole("button", { name: new RegExp(`(?=.*Maths).*${countdown}`) }),
    ).toBeVisible();
  }
  await expect(text(page, "Past")).toBeVisible();
});

test("an exam added at 00:30 is today's, and keeps its date in another zone", async ({
  page,
  admin,
  context,
  browser,
}) => {
  await openExams(page, admin, "2027-03-10T00:30+07:00");
  await addExam(page, "An", "Maths");
  await expect(page.getByRole("button", { name: /Today Maths Test · Wed, 10 Mar/ })).toBeVisible();

  const storageState = await context.storageState({ indexedDB: true });
  const abroad = await browser.newPage({ storageState, timezoneId: "America/Los_Angeles" });
  await abroad.clock.install({ time: new Date("2027-03-10T00:30+07:00") });
  await abroad.goto(page.url());
  await expect(
    abroad.getByRole("button", { name: /1 day left Maths Test · Wed, 10 Mar/ }),
  ).toBeVisible();
  await abroad.close();
});

test.describe("in Berlin", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("the clocks changing does not change the count", async ({ page, admin }) => {
    await openExams(page, admin, "2020-10-21T12:00+02:00");
    await addExam(page, "An", "Maths", "2020-10-25");
    await expect(text(page, "4 days left")).toBeVisible();
  });
});

test("an exam week reaches the timetable and Home, and goes with its member", async ({
  page,
  admin,
}) => {
  await openExams(page, admin, "2027-01-06T09:00+07:00");
  await startAdding(page, "Add exam week");
  await button(page, "Save").click();
  await expect(page.getByText("Add at least one subject")).toBeVisible();
  await chip(page, "Maths").click();
  await field(page, "Date").fill("2027-01-09");
  await field(page, "Time").fill("07:30");
  await chip(page, "Literature").click();
  await field(page, "Date").first().fill("2027-01-19");
  await expect(field(page, "Date").last()).toHaveValue("2027-01-20");
  await field(page, "Date").last().fill("2027-01-11");
  await field(page, "Date").first().fill("2027-01-09");
  await saveForm(page);
  await expect(page.getByText("An · Term exam · Mon, 11 Jan · 07:30")).toBeVisible();

  await button(page, "Timetable").click();
  await expect(button(page, "An · Maths · Term exam · Sat, 9 Jan · 07:30")).toBeVisible();
  await page.goto("/");
  await expect(page.getByRole("button", { name: "An 3 days left Maths exam" })).toBeVisible();

  await page.goto("/family?page=members");
  await button(page, "An").click();
  await button(page, "Delete").click();
  await expect(page.getByRole("alertdialog")).toContainText("0 classes and 2 exams");
  await answer(page, "Delete");
  await expect(text(page, "Who is in your family?")).toBeVisible();
  await addMember(page, "An");
  await button(page, "Exams").click();
  await expect(text(page, "No exams yet")).toBeVisible();
});

test("reminders come 7, 3 and 1 days before an exam", async ({ page, admin }) => {
  await page.addInitScript(() => {
    window.notices = [];
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title, { body }) {
        super();
        window.notices.push(`${new Date().getDate()}: ${title}, ${body}`);
      }
    };
  });
  await openExams(page, admin, "2027-01-06T19:30+07:00");
  await addExam(page, "An", "Maths", "2027-01-16");
  for (let day = 0; day < 10; day++) {
    await page.clock.runFor("01:05");
    await page.clock.fastForward("24:00:00");
  }
  await expect
    .poll(() => page.evaluate(() => window.notices))
    .toEqual([
      "9: An's exam: 7 days left, Maths · Sat, 16 Jan",
      "13: An's exam: 3 days left, Maths · Sat, 16 Jan",
      "15: An's exam: 1 day left, Maths · Sat, 16 Jan",
    ]);
});
