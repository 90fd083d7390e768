import { answer, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addProject, figure } from "./support/report";

const tasksOf = async (user) => (await user.get(`/tasks?companyId=${user.companyId}`)).items;

test("a list pasted from a chat keeps its people and times, and drops its headings", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await signIn(page, admin.login);
  await page.goto("/work/quick");
  await page
    .getByRole("textbox")
    .first()
    .fill("Việc nhé cả nhà:\n@Lan:\n- Gửi báo giá trước 17h 15/1/2099 nhé");
  await expect(text(page, "Nguyễn Thị Lan").last()).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(() => tasksOf(admin))
    .toMatchObject([
      { title: "Gửi báo giá", assigneeId: lan.userId, due: "2099-01-15T10:00:00.000Z" },
    ]);
});

test("postponing a repeating task leaves the next one on its usual day", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const { id } = await admin.post("/tasks", {
    companyId,
    title: "Báo cáo tuần",
    due: "2099-01-02",
    repeat: { every: "week" },
  });
  await signIn(page, admin.login);
  await page.goto(`/work/${id}`);
  await button(page, "Postpone").click();
  await page.getByRole("dialog").getByRole("button", { name: /2099/ }).first().click();
  await button(page, "Complete").click();
  await answer(page, "Complete");
  await expect
    .poll(async () => (await tasksOf(admin)).map(({ due }) => due).sort())
    .toEqual(["2099-01-03", "2099-01-09"]);
});

test("one day of a repeating meeting is skipped and brought back, and then all are called off", async ({
  page,
  admin,
}) => {
  const { id } = await admin.post("/tasks", {
    companyId: admin.companyId,
    title: "Giao ban",
    calendarKind: "meeting",
    start: "2099-01-05",
    repeat: { every: "week" },
  });
  const skipped = async () => (await admin.get(`/tasks/${id}`)).repeat.skipped;
  await signIn(page, admin.login);
  await page.goto(`/work/${id}?day=2099-01-12`);
  await button(page, "Skip this one").click();
  await answer(page, "Skip this one");
  await expect.poll(skipped).toEqual(["2099-01-12"]);

  await expect(button(page, "Skip this one")).toHaveCount(0);
  await page.getByRole("button", { name: /^Bring back/ }).click();
  await expect.poll(skipped).toEqual([]);

  await button(page, "Call off the series").click();
  await answer(page, "All, earlier ones too");
  await expect(button(page, "Reopen")).toBeVisible();
});

test("a need is found by its contact's company, and marked won", async ({ page, admin }) => {
  const { companyId } = admin;
  const prospect = await admin.post("/prospect-companies", { companyId, name: "Minh Phát" });
  const contact = await admin.post("/prospect-contacts", {
    companyId,
    name: "Anh Nam",
    prospectCompanyId: prospect.id,
  });
  const other = await admin.post("/prospect-companies", { companyId, name: "Đại Việt" });
  const need = await admin.post("/needs", {
    companyId,
    ownerType: "contact",
    ownerId: contact.id,
    description: "Thép",
  });
  await admin.post("/needs", {
    companyId,
    ownerType: "company",
    ownerId: other.id,
    description: "Xi măng",
  });
  await signIn(page, admin.login);
  await button(page, "Opportunities").click();
  await button(page, "Needs").click();
  await expect(text(page, "Xi măng")).toBeVisible();
  await page.getByRole("textbox", { name: "Search" }).fill("minh phat");
  await expect(text(page, "Xi măng")).toHaveCount(0);
  await text(page, "Thép").click();
  await button(page, "Won").click();
  await expect.poll(() => admin.get(`/needs/${need.id}`)).toMatchObject({ status: "won" });
});

test("the parent's admin invites straight into a member company", async ({ page, admin }) => {
  const member = await admin.post("/companies", {
    name: "Vận tải",
    parentGroupId: admin.companyId,
  });
  await signIn(page, admin.login);
  await page.goto("/admin/invite");
  await field(page, "Full name").fill("Đỗ Anh Tuấn");
  await field(page, "Email or phone").fill("0912 345 678");
  await page.getByRole("button", { name: /^Company:/ }).click();
  await text(page.getByRole("dialog"), "Vận tải").click();
  await page.getByRole("button", { name: /^Create/ }).click();
  await expect
    .poll(async () => (await admin.get(`/invitations?companyId=${member.id}`)).items)
    .toMatchObject([{ name: "Đỗ Anh Tuấn" }]);
});

test("the saved report is erased when its manager loses the role", async ({ page, admin }) => {
  const manager = await admin.invite("Lê Thu Hà", "ha@example.com", "manager");
  const { items } = await admin.get(`/members?companyId=${admin.companyId}`);
  const { id } = items.find(({ userId }) => userId === manager.userId);
  await addProject(admin, "Kho", [{}, {}]);
  await signIn(page, manager.login);
  await page.goto("/report");
  await expect(figure(page, /^Completion/)).toContainText("0 of 2 done");
  await page.route("**/api/reports/**", (route) => route.abort());
  await page.reload();
  await expect(figure(page, /This is the last report/)).toBeVisible();

  await admin.patch(`/members/${id}`, { role: "staff" });
  await page.reload();
  await expect(text(page, "Only for managers")).toBeVisible();
  // As a manager again she may read a saved report, so one that was only hidden would show.
  await admin.patch(`/members/${id}`, { role: "manager" });
  await page.reload();
  await expect(button(page, "Try again")).toBeVisible();
  await expect(figure(page, /^Completion/)).toHaveCount(0);
});
