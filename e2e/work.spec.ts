import { answer, button, field, fieldError, reconnect, signIn, swipe, text } from "./support/app";
import { PHONE } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { add, card, choice, day, openWork, saved, sheet, tasksOf } from "./support/work";

test("the form names each bad field and keeps what was typed", async ({ page, admin }) => {
  await add(admin, "Earlier");
  await openWork(page, admin);
  await button(page, "Add task").click();
  await button(page, "Save").click();
  await expect(fieldError(page, "Title: This is required")).toHaveText("This is required");

  await field(page, "Title").fill("x".repeat(201));
  await field(page, "Due").fill("0202-01-01");
  await expect(fieldError(page, "Title: At most 200 characters")).toBeVisible();
  await expect(fieldError(page, "Due: Enter a real date")).toBeVisible();
  await expect(field(page, "Title")).toHaveValue("x".repeat(201));

  await field(page, "Title").fill("Nộp tờ khai");
  await field(page, "Due").fill(day(1));
  await button(page, "More").click();
  await field(page, "Start").fill(day(2));
  await button(page, "Save").click();
  await expect(fieldError(page, "Due: The due date cannot be before the start")).toBeVisible();

  await button(page, "Cancel").click();
  await answer(page, "Keep editing");
  await button(page, "Remove Start").click();
  await choice(page, "Daily").click();
  await button(page, "Save").click();

  await choice(page, "Mark as done: Nộp tờ khai").click();
  await answer(page, "Complete");
  await expect
    .poll(async () => (await tasksOf(admin)).map(({ status, due }) => `${status} ${due}`).sort())
    .toEqual([`done ${day(1)}`, `todo ${day(2)}`, "todo null"]);
});

test("Home marks overdue work; the list postpones, filters and reassigns", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const late = await add(admin, "Late one", { due: day(-1) });
  const due = await add(admin, "Due one", { due: day(0), important: true });
  await add(admin, "Handed over", { due: day(0), assigneeId: lan.userId });
  await signIn(page, admin.login);
  await expect(card(page, "Late one")).toContainText("Overdue");
  await expect(card(page, "Due one")).not.toContainText("Overdue");
  await expect(card(page, "Handed over")).toBeHidden();

  await button(page, "Work").click();
  await choice(page, "I assigned 1").click();
  await expect(card(page, "Handed over")).toBeVisible();
  await expect(card(page, "Due one")).toBeHidden();
  await choice(page, "Mine 2").click();

  await swipe(page, card(page, "Late one"));
  await button(page, "Postpone").click();
  await button(sheet(page), "Tomorrow").click();
  await expect(choice(page, "Overdue 0")).toBeVisible();
  await saved(admin, late).toMatchObject({ due: day(1) });

  await card(page, "Late one").click({ delay: 700 });
  await choice(page, "Due one").click();
  await button(page, "Reassign").click();
  await choice(sheet(page), "Nguyễn Thị Lan").click();
  await expect(choice(page, "I assigned 3")).toBeVisible();
  await saved(admin, due).toMatchObject({ assigneeId: lan.userId });
});

test("search and the calendars reach what only the server keeps", async ({ page, admin }) => {
  const longAgo = day(-150);
  await add(admin, "Gặp anh Dương");
  await add(admin, "Sửa đường ống", { status: "done" });
  await add(admin, "Làm đường nội bộ", {
    due: longAgo,
    status: "done",
    completedAt: `${longAgo}T03:00:00Z`,
  });
  await openWork(page, admin);
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("đường");
  const top = async (title) => (await card(page, title).boundingBox()).y;
  await expect(card(page, "Làm đường nội bộ")).toBeVisible();
  expect(await top("Sửa đường ống")).toBeLessThan(await top("Gặp anh Dương"));
  await button(page, "Clear").click();

  await button(page, "Meetings").click();
  await button(page, "Add meeting").click();
  await field(page, "Title").fill("Giao ban");
  await field(page, "Time (Start)").fill("08:30");
  await button(page, "More").click();
  await choice(page, "Weekly").click();
  await button(page, "Save").click();
  await expect(card(page, "Giao ban.*Repeats 08:30")).toBeVisible();
  await button(page, "Next week").click();
  await expect(page.getByRole("radio", { checked: true })).toHaveAccessibleName(/: 1$/);

  await button(page, "Work calendar").click();
  await button(page, "Go to today").click();
  await page.getByRole("button", { name: /^\w+ \d{4}$/ }).click();
  const month = new Date(longAgo).toLocaleString("en", { month: "long", timeZone: "UTC" });
  while (!(await page.getByRole("button", { name: `${month} 2` }).isVisible()))
    await button(page, "Previous month").click();
  await page.getByRole("radio", { name: /: 1$/ }).click();
  await card(page, "Làm đường nội bộ").click();
  await expect(button(page, "Reopen")).toBeVisible();
});

test("two people tick different items offline, and both ticks stay", async ({
  page,
  browser,
  server,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await add(admin, "Hồ sơ thầu", { assigneeId: lan.userId });
  await openWork(page, admin);
  await card(page, "Hồ sơ thầu").click();
  for (const item of ["Báo giá", "Bảo lãnh"]) {
    await field(page, "New checklist item").fill(item);
    await field(page, "New checklist item").press("Enter");
    await expect(choice(page, item)).toBeVisible();
  }

  const phone = await browser.newContext({ ...PHONE, baseURL: server.url });
  const hers = await phone.newPage();
  await openWork(hers, lan);
  await card(hers, "Hồ sơ thầu").click();
  await expect(choice(hers, "Bảo lãnh")).toBeVisible();
  await expect(button(hers, "Delete")).toBeHidden();

  const phones = [page.context(), phone];
  await Promise.all(phones.map((one) => one.setOffline(true)));
  await choice(page, "Báo giá").click();
  await choice(hers, "Bảo lãnh").click();
  await button(hers, "Begin").click();
  await field(hers, "Write a comment").fill("Em đã xin bảo lãnh");
  await button(hers, "Send").click();
  await expect(hers.getByRole("img", { name: "Not sent yet" })).toHaveCount(3);

  await phone.setOffline(false);
  await expect(hers.getByRole("img", { name: "Not sent yet" })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(text(page, "Em đã xin bảo lãnh")).toBeVisible();
  await expect(text(page, "Checklist · 2/2")).toBeVisible();
  await expect
    .poll(async () => (await admin.get(`/checklist-items?companyId=${admin.companyId}`)).items)
    .toMatchObject([{ done: true }, { done: true }]);
  await expect(text(page, "Ticked “Bảo lãnh”")).toBeVisible();
  await expect(text(page, "Status: To do → In progress")).toBeVisible();
  await phone.close();
});

test("an edit sends only what changed, in the chosen company", async ({ page, admin }) => {
  const branch = await admin.post("/companies", {
    name: "An Bình",
    parentGroupId: admin.companyId,
  });
  await add(admin, "At the parent");
  const task = await add(admin, "Khảo sát", {
    companyId: branch.id,
    calendarKind: "trip",
    start: day(1),
    due: day(3),
  });
  await openWork(page, admin);
  await page.getByRole("button", { name: /^Work An Phát/ }).click();
  await choice(sheet(page), "An Bình").click();
  await expect(card(page, "At the parent")).toBeHidden();
  await card(page, "Khảo sát").click();

  await button(page, "Edit").click();
  await field(page, "Start").fill(day(8));
  await admin.patch(`/tasks/${task.id}`, { title: "Khảo sát kho" });
  await button(page, "Save").click();
  await saved(admin, task).toMatchObject({ title: "Khảo sát kho", start: day(8), due: day(10) });

  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(text(page, "No tasks yet")).toBeVisible();
});

test("tasks are moved together and reassigned, and a form notices a deleted project", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const addProject = (name) => admin.post("/projects", { companyId: admin.companyId, name });
  const [kept, dropped] = [await addProject("Cầu Đuống"), await addProject("Kho cũ")];
  const tasks = await Promise.all(["Báo giá", "Hợp đồng", "Thuế"].map((one) => add(admin, one)));
  await openWork(page, admin);
  await card(page, "Báo giá").click({ delay: 700 });
  await page.getByRole("checkbox", { name: /Hợp đồng/ }).click();
  await button(page, "Move").click();
  await choice(sheet(page), "Cầu Đuống").click();
  await expect(text(page, "2 tasks changed")).toBeVisible();
  for (const task of tasks.slice(0, 2))
    await saved(admin, task).toMatchObject({ projectId: kept.id });

  await card(page, "Thuế").click();
  await button(page, "Reassign").click();
  await choice(sheet(page), "Nguyễn Thị Lan").click();
  await saved(admin, tasks[2]).toMatchObject({ assigneeId: lan.userId, projectId: null });
  await expect(text(page, "Assigned by")).toBeVisible();

  await button(page, "Edit").click();
  await button(page, "Project: No project").click();
  await choice(sheet(page), "Kho cũ").click();
  await admin.delete(`/projects/${dropped.id}`);
  await reconnect(page);
  await expect(button(page, "Project: Kho cũ")).toBeHidden();
  await button(page, "Save").click();
  await expect(fieldError(page, "Project: This project no longer exists")).toBeVisible();
  await button(page, "Project: Choose").click();
  await choice(sheet(page), "Cầu Đuống").click();
  await button(page, "Save").click();
  await saved(admin, tasks[2]).toMatchObject({ projectId: kept.id });
});
