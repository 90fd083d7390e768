import { answer, button, field, fieldError, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { add, card, choice, openWork, sheet, tasksOf } from "./support/work";

const inOrder = (who) =>
  expect.poll(async () => (await tasksOf(who)).sort((a, b) => a.due.localeCompare(b.due)));

test("one day of a weekly meeting is moved offline, and the later ones renamed", async ({
  page,
  admin,
}) => {
  const { id } = await add(admin, "Giao ban", {
    calendarKind: "meeting",
    start: "2099-01-05T01:00:00.000Z",
    due: "2099-01-05T02:30:00.000Z",
    repeat: { every: "week" },
  });
  await signIn(page, admin.login);
  await page.goto(`/work/${id}?day=2099-01-12`);
  await button(page, "Edit").click();
  await expect(field(page, "Start")).toHaveValue("2099-01-12");
  await page.context().setOffline(true);
  await field(page, "Start").fill("2099-01-13");
  await field(page, "Time (Start)").fill("14:00");
  await expect(field(page, "Time (End)")).toHaveValue("15:30");
  await button(page, "Save").click();
  await answer(page, "Go back");
  await button(page, "Save").click();
  await answer(page, "Only this one");
  await expect(text(page, /13.*2099 14:00/)).toBeVisible();
  await expect(button(page, "Skip this one")).toHaveCount(0);
  await page.context().setOffline(false);
  await inOrder(admin).toMatchObject([
    { start: "2099-01-05T01:00:00.000Z", repeat: { skipped: ["2099-01-12"] } },
    { start: "2099-01-13T07:00:00.000Z", due: "2099-01-13T08:30:00.000Z", repeat: null },
  ]);

  await page.goto(`/work/${id}?day=2099-01-26`);
  await button(page, "Edit").click();
  await field(page, "Title").fill("Họp tuần");
  await field(page, "End").fill("2099-01-25");
  await button(page, "Save").click();
  await expect(fieldError(page, "End: The end cannot be before the start")).toBeVisible();
  await field(page, "End").fill("2099-01-26");
  await button(page, "Save").click();
  await answer(page, "This and following");
  await expect(page.getByRole("heading", { name: "Họp tuần" })).toBeVisible();
  await inOrder(admin).toMatchObject([
    { title: "Giao ban", repeat: { until: "2099-01-25" } },
    { title: "Giao ban" },
    { title: "Họp tuần", start: "2099-01-26T01:00:00.000Z", repeat: { until: null } },
  ]);
});

test("a quarterly task goes on when one is cancelled, and is found by its project", async ({
  page,
  admin,
}) => {
  const project = await admin.post("/projects", { companyId: admin.companyId, name: "Kế toán" });
  await add(admin, "Nộp thuế", { due: "2099-01-30", projectId: project.id });
  await openWork(page, admin);
  await page.getByRole("textbox").first().fill("ke toan");
  await card(page, "Nộp thuế").click();
  await button(page, "Edit").click();
  await page.getByRole("button", { name: /^More/ }).click();
  await choice(page, "Monthly").click();
  for (const _ of [2, 3]) await button(page, "Less often").click();
  await button(page, "Save").click();
  await expect(button(page, "Save")).toHaveCount(0);
  await expect(text(page, "Every 3 months")).toBeVisible();
  await button(page, "Delete").click();
  await expect(page.getByRole("alertdialog")).toContainText("This ends the series too");
  await answer(page, "Cancel");

  await button(page, "Status").click();
  await choice(sheet(page), "Cancelled").click();
  await answer(page, "Only this one");
  await inOrder(admin).toMatchObject([
    { status: "cancelled" },
    { status: "todo", due: "2099-04-30" },
  ]);
});
