import { readFile } from "node:fs/promises";
import { read, utils } from "@e965/xlsx";
import { answer, button, field, fieldError, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addProject, figure, openPanel, times } from "./support/report";
import { card, choice, day } from "./support/work";

/** Opens a figure, checks the length of its list, and comes back. */
async function expectToOpen(page, target, count) {
  await target.click();
  const end = text(page, count === 0 ? "No tasks here" : count === 1 ? "1 task" : `${count} tasks`);
  await expect(page).toHaveURL(/report\/tasks/);
  await expect(end).toBeVisible();
  await button(page, "Back").click();
}

test("the panel adds, renames and archives a project, and filters by assignee", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await addProject(admin, "Kho", [
    { assigneeId: lan.userId, due: "2020-01-01" },
    { assigneeId: lan.userId },
    {},
  ]);
  await signIn(page, admin.login);
  await button(page, "Work").click();

  const panel = await openPanel(page);
  await panel.getByRole("checkbox", { name: "Nguyễn Thị Lan 2 open · 1 overdue" }).click();
  await expect(text(page, "Kho 2")).toBeVisible();
  await expect(text(page, "Kho 3")).toHaveCount(0);

  await button(await openPanel(page), "New project").click();
  await field(page, "Name").fill("kho");
  await button(page, "Save").click();
  await expect(fieldError(page, "Name: This name is already in use")).toBeVisible();
  await field(page, "Name").fill("Xưởng");
  await button(page, "Save").click();

  await button(await openPanel(page), "Rename or archive").click();
  await field(page, "Name").fill("Xưởng mới");
  await page.getByRole("switch", { name: "Archived" }).click();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await admin.get(`/projects?companyId=${admin.companyId}`)).items)
    .toContainEqual(expect.objectContaining({ name: "Xưởng mới", archived: true }));
  await expect((await openPanel(page)).getByRole("checkbox", { name: /Xưởng/ })).toHaveCount(0);
});

test("every figure opens the tasks that it counts, across the group", async ({ page, admin }) => {
  const member = await admin.post("/companies", {
    name: "An Phát Xây dựng",
    parentGroupId: admin.companyId,
  });
  const { userId: assigneeId } = await admin.invite(
    "Trần Văn Hùng",
    "hung@example.com",
    "staff",
    member.id,
  );
  await addProject(admin, "Finished", [...times(8, "done"), ...times(2, "cancelled")]);
  await addProject(admin, "Dropped", times(2, "cancelled"));
  await addProject(
    admin,
    "Site",
    [
      { assigneeId, due: "2020-03-02", type: "Quote" },
      { assigneeId, due: "2020-03-31" },
      { assigneeId, due: "2020-02-10" },
      { assigneeId, due: "2020-02-11", status: "done", completedAt: "2020-03-05T03:00:00Z" },
      { assigneeId, start: "2020-03-03", calendarKind: "meeting" },
    ],
    member.id,
  );
  const hung = "Trần Văn Hùng (An Phát Xây dựng)";
  await page.setViewportSize({ width: 390, height: 3000 });
  await signIn(page, admin.login);
  await page.goto("/report");

  await expect(button(page, /^Finished .*, Completion: 100%/)).toBeVisible();
  await expect(button(page, /^Dropped .*, Completion: No data/)).toBeVisible();
  // Nine of twelve, not the mean of 100% and 25%.
  await expect(figure(page, /^Completion/)).toContainText("75%");
  await expectToOpen(page, figure(page, /^Completion/), 12);
  await expectToOpen(page, button(page, `${hung}: 3 overdue`), 3);
  await expectToOpen(page, button(page, "An Phát Xây dựng, Done: 1"), 1);
  await expectToOpen(page, button(page, "Cancelled: 4"), 4);
  await expectToOpen(page, button(page, "Quote: 1"), 1);
  await page.getByRole("radio", { name: "By person" }).click();
  await expectToOpen(page, button(page, `${hung}, Done late: 1`), 1);
  await expectToOpen(page, button(page, `${hung}, Done on time: 0`), 0);

  await button(page, "Dates").click();
  await field(page, "From").fill("2020-03-01");
  await field(page, "To").fill("2020-02-01");
  await button(page, "Apply").click();
  await expect(fieldError(page, "To: The end cannot be before the start")).toBeVisible();
  await field(page, "To").fill("2020-03-31");
  await button(page, "Apply").click();
  await expectToOpen(page, figure(page, /^Overdue from before 1/i), 1);
  await expectToOpen(page, button(page, `${hung}: 3 overdue`), 3);
  await expectToOpen(page, figure(page, "Completion Period before: 50% −50 pts"), 2);
  await expectToOpen(page, button(page, "Completed, 2 Mar – 8 Mar 2020: 1"), 1);
  await page.getByRole("checkbox", { name: "Meetings and trips" }).click();
  // The meeting is over, so it is done.
  await expectToOpen(page, figure(page, /^Done 1/i), 1);
});

test("the report counts an edit that was waiting, and offline shows the last one", async ({
  page,
  admin,
}) => {
  await addProject(admin, "Kho", [{}, {}]);
  await signIn(page, admin.login);
  await button(page, "Work").click();
  await button(await openPanel(page), "Progress report").click();
  await expect(figure(page, /^Completion/)).toContainText("0 of 2 done");
  await button(page, "Back").click();

  await page.route("**/api/**", (route) => route.abort());
  await page.getByRole("checkbox", { name: /Kho 1/ }).click();
  await answer(page, "Complete");
  await page.goto("/report");
  const notice = figure(page, /No connection. This is the last report, from Today \d\d:\d\d/);
  await expect(notice).toBeVisible();
  await expect(figure(page, /^Completion/)).toContainText("0 of 2 done");

  await page.unroute("**/api/**");
  await expect(figure(page, /^Completion/)).toContainText("1 of 2 done", { timeout: 45_000 });
  await expect(notice).toHaveCount(0);
});

test("the report names the work, and is shared in every form", async ({ page, context, admin }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => delete Navigator.prototype.share);
  const child = await admin.post("/companies", { name: "Con", parentGroupId: admin.companyId });
  const blocked = { title: "<b>Xin phép</b>", due: "2020-01-01", blockedReason: "Chờ sở trả lời" };
  await addProject(admin, "=Dự án", [{ status: "done", due: day(0) }, blocked]);
  await addProject(admin, "=Dự án", [{ title: "=1+1", due: day(0) }], child.id);
  await signIn(page, admin.login);
  await button(page, "Progress report").click();
  await page.getByRole("radio", { name: "Week" }).click();
  await expect(figure(page, /^Overdue from before 1/i)).toBeVisible();

  await choice(page, "Overdue now 1").click();
  await button(page, "See all (1)").click();
  await page.getByRole("radio", { name: "Project", exact: true }).click();
  await expect(text(page, /^=Dự án \(.*\) · 1$/)).toBeVisible();
  await expect(card(page, "<b>Xin phép")).toContainText("Chờ sở trả lời");
  await button(page, "Back").click();

  await button(page, "Share report").click();
  async function download(name) {
    const started = page.waitForEvent("download");
    await button(page, name).click();
    return readFile(await (await started).path());
  }
  await button(page, "As text for a chat").click();
  const copied = expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  await copied.toMatch(/Who is behind\n- Lê Quang Minh \((?!Con).*\): 1 overdue/);
  await copied.toContain("=Dự án (Con)\n- =1+1 · Lê Quang Minh · due ");
  await copied.toContain("due 1 Jan 2020 · “Chờ sở trả lời”");

  const csv = (await download("As a spreadsheet (CSV)")).toString();
  expect(csv).toMatch(/^\uFEFFSection,Name,/);
  expect(csv).toContain("By project,'=Dự án,Con,1,1,0,0,0,0,0,0,0\r\n");
  expect(csv).toContain("By person,Lê Quang Minh,Con,1,");
  expect(csv).toMatch(/\nOverdue from before,.*,,1,,,\r\n[^]*\n"As of /);

  const { Sheets } = read(await download("As an Excel workbook"));
  const tasks = utils.sheet_to_json(Sheets.Tasks, { raw: false });
  expect(tasks.map(({ Task }) => Task)).toEqual(["<b>Xin phép</b>", "=Dự án 1", "=1+1"]);
  expect(tasks[0]).toMatchObject({
    Due: "01/01/2020",
    Status: "Blocked",
    "Reason or note": "Chờ sở trả lời",
  });

  expect((await download("As a picture")).subarray(1, 4).toString()).toBe("PNG");
  await button(page, "As a PDF to print").click();
  await expect(page.frameLocator("iframe").locator("body")).toContainText("<b>Xin phép</b>");
});

test("a task is completed from a figure's list while a long Work list waits behind", async ({
  page,
  admin,
}) => {
  await addProject(admin, "Kho", times(500, "todo"));
  await signIn(page, admin.login);
  await button(page, "Work").click();
  await expect(page.getByRole("checkbox", { name: /Kho \d/ }).first()).toBeVisible();
  await button(await openPanel(page), "Progress report").click();
  await figure(page, /^Open 500/i).click();
  await page
    .getByRole("checkbox", { name: /Kho \d/ })
    .first()
    .click();
  await answer(page, "Complete");
  await button(page, "Back").click();
  await expect(figure(page, /^Completion/)).toContainText("1 of 500 done");
  expect(await page.getByText(/^Kho \d/).count()).toBeLessThan(60);
});
