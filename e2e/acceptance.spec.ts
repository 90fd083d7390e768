import { answer, button, field, signIn, text, waitForOfflineCopy } from "./support/app";
import { SECRET, backUp, openBackup, restore } from "./support/backup";
import { addExam, addMember, chip, openExams } from "./support/family";
import { expect, test } from "./support/fixtures";
import { addPerson, decide, sendMessage, watchQuestions } from "./support/people";
import { BANNER, addEntry, chooseFile, startPlace, topDown } from "./support/personal";
import { addProject, figure, openPanel, times } from "./support/report";
import { add, card, choice, day, openWork, saved, sheet, tasksOf } from "./support/work";

test("check 1", async ({ page, admin }) => {
  await openWork(page, admin);
  await expect(text(page, "No tasks yet")).toBeVisible();
  await button(page, "Add task").click();
  await field(page, "Title").fill("Quote for client");
  await button(page, "Save").click();
  await expect(card(page, "Quote for client")).toBeVisible();
  await expect.poll(() => tasksOf(admin)).toMatchObject([{ title: "Quote for client" }]);
});

test("check 2", async ({ page, admin }) => {
  const task = await add(admin, "Quote for client");
  await openWork(page, admin);
  await card(page, "Quote for client").click();

  await button(page, "Complete").click();
  await answer(page, "Cancel");
  await expect(text(page, "To do")).toBeVisible();
  expect(await admin.get(`/tasks/${task.id}`)).toEqual(task);

  await button(page, "Complete").click();
  await answer(page, "Complete");
  await expect(text(page, "Done")).toBeVisible();
  await saved(admin, task).toMatchObject({ status: "done" });
});

test("check 3", async ({ page, admin }) => {
  const project = await admin.post("/projects", { companyId: admin.companyId, name: "Showroom" });
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await openWork(page, admin);
  await button(page, "Quick mode").click();
  await field(page, "Tasks, one per line").fill(
    "- Gửi báo giá @Lan ngày mai\n\n2. Gọi @Tuấn\n✅ Đọc báo Tuổi Trẻ hôm nay",
  );
  await expect(text(page, "3 tasks will be added")).toBeVisible();
  await expect(page.getByText("@Tuấn fits nobody")).toBeVisible();
  await button(page, "Keep in the title: Today").click();
  await button(page, "Project: No project").click();
  await choice(sheet(page), "Showroom").click();
  await button(page, "Save").click();

  await expect(card(page, ".*Showroom")).toHaveCount(3);
  const inProject = (title, assigneeId, due) =>
    expect.objectContaining({ title, assigneeId, due, projectId: project.id });
  await expect.poll(() => tasksOf(admin)).toHaveLength(3);
  expect(await tasksOf(admin)).toEqual(
    expect.arrayContaining([
      inProject("Gửi báo giá", lan.userId, day(1)),
      inProject("Gọi @Tuấn", admin.userId, null),
      inProject("Đọc báo Tuổi Trẻ hôm nay", admin.userId, null),
    ]),
  );
});

test("check 4", async ({ page, admin }) => {
  const staff = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await signIn(page, staff.login);
  await button(page, "Work").click();
  await expect(button(page, "Add task").first()).toBeVisible();
  await expect(button(page, "Management panel")).toHaveCount(0);
  await page.goto("/report");
  await expect(text(page, "Only for managers")).toBeVisible();
});

test("check 5", async ({ page, admin }) => {
  await addProject(admin, "Ven Sông", [...times(2, "done"), { status: "cancelled" }, {}]);
  await addProject(admin, "Other", [{}]);
  await signIn(page, admin.login);
  await button(page, "Work").click();
  const panel = await openPanel(page);
  await panel.getByRole("checkbox", { name: "Ven Sông" }).click();
  await button(panel, "Progress report").click();
  await expect(figure(page, /^Completion/)).toContainText("67%");
  await expect(figure(page, /^Completion/)).toContainText("2 of 3 done");
});

test("check 6", async ({ page, admin }) => {
  await openExams(page, admin, "2027-01-06T09:00+07:00");
  await addMember(page, "Huy");
  await addExam(page, "An", "Maths", "2027-01-16");
  await expect(text(page, "10 days left")).toBeVisible();
  await chip(page, "Huy").click();
  await expect(text(page, "No exams yet")).toBeVisible();
  await expect(text(page, "10 days left")).toBeHidden();
  await chip(page, "An").click();
  await expect(text(page, "10 days left")).toBeVisible();
});

test("check 7", async ({ page, admin }) => {
  await signIn(page, admin.login);
  await button(page, "Network").click();
  const eightDaysAgo = new Date(Date.now() - 8 * 86_400_000);
  await addPerson(page, {
    Name: "Trần Văn Hùng",
    "Remind me every (days)": "7",
    "Last contact": eightDaysAgo.toLocaleDateString("en-CA", { timeZone: "Asia/Ho_Chi_Minh" }),
  });
  await page.goto("/");
  await button(page, "Keep in touch: 1").click();
  await button(page, "Log contact").click();
  await expect(text(page, "You are in touch with everyone")).toBeVisible();
  await button(page, "Home").first().click();
  await expect(button(page, "Keep in touch")).toBeVisible();
});

test("check 8", async ({ page, context, admin }) => {
  await context.grantPermissions([]);
  await signIn(page, admin.login);
  await button(page, "Hospitality").click();
  const places = {
    "Đào Viên": "21.03, 105.85",
    "Ăn Ngon": "10.77, 106.70",
    "Dừa Xanh": "16.05, 108.20",
  };
  for (const [name, coordinates] of Object.entries(places)) {
    await startPlace(page, name, coordinates);
    await button(page, "Save").click();
    await expect(text(page, name)).toBeVisible();
  }
  const order = () => topDown(page, Object.keys(places));
  await expect(text(page, BANNER)).toBeVisible();
  await expect.poll(order).toEqual(["Ăn Ngon", "Dừa Xanh", "Đào Viên"]);

  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 21.0285, longitude: 105.8542 });
  await text(page, BANNER).click();
  await expect(text(page, "470 m")).toBeVisible();
  await expect(text(page, BANNER)).toBeHidden();
  await expect.poll(order).toEqual(["Đào Viên", "Dừa Xanh", "Ăn Ngon"]);
});

test("check 9", async ({ page, admin }) => {
  const sent = watchQuestions(page);
  await signIn(page, admin.login);
  await page.goto("/assistant/work");
  await button(page, "AI settings").click();
  await page.getByRole("switch", { name: "Ask before every send" }).click();
  await expect(page.getByRole("switch")).toBeChecked();
  await page.goBack();

  await sendMessage(page, "What is overdue?");
  await decide(page, "Allow");
  await expect(text(page, "There are no tasks overdue.")).toBeVisible();
  await sendMessage(page, "Second message");
  await decide(page, "Cancel");
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Second message");
  expect(sent).toHaveLength(1);
});

test("check 10", async ({ page, browser, admin }) => {
  await signIn(page, admin.login);
  await button(page, "Income/expense").click();
  await addEntry(page, "1500k", "Học phí");
  await page.goto("/settings/backup");
  const file = await backUp(page);

  const fresh = await browser.newPage();
  await signIn(fresh, admin.login);
  await openBackup(fresh, file, "another password");
  await expect(fresh.getByText("Cannot decrypt")).toBeVisible();
  await chooseFile(fresh, "Choose another file", { ...file, buffer: file.buffer.subarray(0, 300) });
  await expect(fresh.getByText("cut short or damaged")).toBeVisible();
  await fresh.goto("/money");
  await expect(text(fresh, "No entries yet")).toBeVisible();

  await restore(fresh, file, SECRET.normalize("NFD"));
  await fresh.goto("/money");
  await expect(text(fresh, "Học phí")).toBeVisible();
  await fresh.close();
});

test("check 11", async ({ page, admin }) => {
  const modules = async () => {
    await expect(button(page, "Maintenance")).toBeVisible();
    const tiles = button(page, "Maintenance").locator("../..").getByRole("button");
    return tiles.evaluateAll((all) => all.map((tile) => tile.ariaLabel));
  };
  async function inMenu(change) {
    await button(page, "Settings").last().click();
    await button(page, "Menu").click();
    await change();
    await button(page, "Back").click();
    await button(page, "Home").click();
  }
  await signIn(page, admin.login);
  const original = await modules();
  expect(original).toContain("Vehicles");

  await inMenu(async () => {
    await page.getByRole("switch", { name: "Vehicles" }).click();
    await expect(page.getByRole("switch", { name: "Settings" })).toHaveCount(0);
    await page.getByRole("checkbox", { name: "Move with arrows" }).click();
    await button(page, "Move Work down").click();
  });
  const [first, second, ...rest] = original.filter((name) => name !== "Vehicles");
  await expect.poll(modules).toEqual([second, first, ...rest]);
  await page.reload();
  await expect.poll(modules).toEqual([second, first, ...rest]);

  await inMenu(() => button(page, "Restore defaults").click());
  await expect.poll(modules).toEqual(original);
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("check 12", async ({ page, context, admin }) => {
    await admin.put("/guides/home", { bodyMarkdown: "Written by the admin" });
    await signIn(page, admin.login);
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await page.reload();
    await button(page, "Guide").click();
    await expect(text(page, "Your day at a glance.")).toBeVisible();
    await page.goto("/guide/unknown");
    await expect(text(page, "Guide not available")).toBeVisible();

    await context.setOffline(false);
    await page.goto("/guide/home");
    await expect(text(page, "Written by the admin")).toBeVisible();
  });
});
