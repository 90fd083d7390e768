import { call, PASSWORD, signInByApi } from "./support/api";
import { answer, button, field, fieldError, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";

const row = (page, name) => page.getByRole("button", { name });

async function shownCode(page, server) {
  const url = new URL(await text(page, /\/accept\?code=/).textContent());
  expect(url.origin).toBe(server.url);
  return url.searchParams.get("code");
}

async function invite(page, name, login) {
  await field(page, "Full name").fill(name);
  await field(page, "Email or phone").fill(login);
  await button(page, "Create invitation link").click();
}

test("the first admin invites from Home, and withdraws an invitation", async ({
  page,
  server,
  admin,
}) => {
  await signIn(page, admin.login);
  await button(page, "Invite a colleague").click();
  await invite(page, "Nguyễn Thị Lan", "12");
  await expect(fieldError(page, /^Email or phone: Enter an address/)).toBeVisible();
  await page.getByRole("checkbox", { name: /^Manager/ }).click();
  await invite(page, "Nguyễn Thị Lan", "0912 345 678");
  await expect(page.getByRole("img", { name: "QR code of the link" })).toBeVisible();
  await call(server.url, "POST", "/auth/accept", {
    code: await shownCode(page, server),
    password: PASSWORD,
  });
  const lan = await signInByApi(server.url, "+84912345678");
  expect((await lan.get("/me")).memberships[0].role).toBe("manager");

  await button(page, "Invite another").click();
  await invite(page, "Trần Văn Hùng", "Hung@Example.com");
  const code = await shownCode(page, server);
  await page.goto("/admin/members");
  await expect(row(page, /Nguyễn Thị Lan Manager/)).toBeVisible();
  await row(page, /Trần Văn Hùng Not yet joined.*hung@example.com/).click();
  await page.getByRole("checkbox", { name: /^Admin/ }).click();
  await answer(page, "Cancel");
  await button(page, "Withdraw the invitation").click();
  await answer(page, "Withdraw");
  await expect(text(page, "Trần Văn Hùng")).toHaveCount(0);
  await expect(
    call(server.url, "POST", "/auth/accept", { code, password: PASSWORD }),
  ).rejects.toThrow("invalid_code");
});

test("a member gets a team, a role and a reset link, and leaves their tasks to another", async ({
  page,
  server,
  admin,
}) => {
  const { companyId } = admin;
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const task = await admin.post("/tasks", { companyId, title: "Quote", assigneeId: lan.userId });
  await signIn(page, admin.login);
  await button(page, "Admin").click();
  await button(page, "Departments").click();
  await button(page, "Add department").first().click();
  await field(page, "Name").fill("Kế toán");
  await button(page, "Save").click();
  await expect(button(page, "Kế toán")).toBeVisible();
  await button(page, "Back").click();

  await row(page, /^Members and roles/).click();
  await row(page, /Lê Quang Minh/).click();
  await page.getByRole("checkbox", { name: /^Staff/ }).click();
  await answer(page, "Give it up");
  await expect(page.getByRole("alert")).toContainText(/admin/);
  await button(page, "Back").click();

  await row(page, /Nguyễn Thị Lan/).click();
  await page.getByRole("checkbox", { name: /^Sales/ }).click();
  await row(page, /^Department/).click();
  await page.getByRole("checkbox", { name: "Kế toán" }).click();
  await expect(button(page, "Department Kế toán")).toBeVisible();
  expect((await lan.get("/me")).memberships).toEqual([
    { companyId, role: "sales", teamId: expect.any(String) },
  ]);

  await row(page, /^Password reset link/).click();
  const info = await call(server.url, "POST", "/auth/code", {
    code: await shownCode(page, server),
  });
  expect(info).toMatchObject({ kind: "reset", login: lan.login });
  await button(page, "Close").click();

  await button(page, "Remove from company").click();
  await page
    .getByRole("dialog", { name: "Who takes over 1 open task?" })
    .getByText("Lê Quang Minh")
    .click();
  await answer(page, "Remove");
  await expect(page).toHaveURL(/members$/);
  await expect(row(page, /Nguyễn Thị Lan/)).toHaveCount(0);
  expect((await admin.get(`/tasks/${task.id}`)).assigneeId).toBe(admin.userId);
});

test("an admin adds a member company, and rewrites and restores a guide", async ({
  page,
  admin,
}) => {
  await signIn(page, admin.login);
  await button(page, "Admin").click();
  await button(page, "Companies").click();
  await button(page, "Add member company").click();
  await field(page, "Name").fill("An Phát Lào");
  await button(page, "Time zone: Asia/Ho Chi Minh").click();
  await page.getByRole("textbox", { name: "Search" }).fill("Laos");
  await page.getByRole("checkbox", { name: /Vientiane/ }).click();
  await button(page, "Save").click();
  await button(page, "An Phát Lào Asia/Vientiane").click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(row(page, /^An Phát Lào/)).toHaveCount(0);
  await button(page, "Back").click();

  await button(page, "Guides").click();
  await button(page, "Inbox inbox").click();
  await expect(field(page, "Text")).toHaveValue(/^# Inbox/);
  await field(page, "Text").fill("# Our inbox");
  await button(page, "Save").click();
  await button(page, "Inbox inbox Edited").click();
  expect((await admin.get("/guides")).items).toMatchObject([
    { locale: "en", bodyMarkdown: "# Our inbox" },
  ]);
  await button(page, "Remove our text").click();
  await answer(page, "Delete");
  await expect(button(page, "Inbox inbox")).toBeVisible();
  expect((await admin.get("/guides")).items).toEqual([]);
});

test("a manager adds, renames and deletes a task type, but is no admin", async ({
  page,
  admin,
}) => {
  const manager = await admin.invite("Lê Thu Hà", "ha@example.com", "manager");
  await signIn(page, manager.login);
  await button(page, "Work").click();
  await button(page, "Management panel").click();
  await button(page, "Task types").click();
  await button(page, "Add task type").first().click();
  await field(page, "Name").fill("Báo gia");
  await button(page, "Save").click();
  await button(page, "Báo gia").click();
  await field(page, "Name").fill("Báo giá");
  await button(page, "Save").click();
  await button(page, "Báo giá").click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(text(page, "No task types yet")).toBeVisible();
  await page.goto("/admin");
  await expect(text(page, "Only for admins")).toBeVisible();
});

test("old work, namesakes and the parent's managers are taken into account", async ({
  page,
  admin,
}) => {
  const { companyId: parentGroupId } = admin;
  const { id: companyId } = await admin.post("/companies", { name: "Vận tải", parentGroupId });
  const ha = await admin.invite("Lê Thu Hà", "ha@example.com", "manager");
  const invite = (name, login) =>
    admin.post("/invitations", { companyId, name, role: "staff", ...login });
  await admin.invite("Lê Thu Hà", "ha@example.com", "staff", companyId);
  const lan = await invite("Vũ Thị Lan", { phone: "0905550101" });
  await invite("Vũ Thị Lan", { phone: "0905550102" });
  const add = (fields) => admin.post("/tasks", { companyId, title: "Kiểm kho", ...fields });
  const late = await add({ assigneeId: lan.userId, due: "2020-01-02" });
  await add({ assigneeId: ha.userId });
  const project = (name) => admin.post("/projects", { companyId: parentGroupId, name });
  const [old, empty] = [await project("Cũ"), await project("Trống")];
  await add({
    companyId: parentGroupId,
    projectId: old.id,
    status: "done",
    completedAt: "2020-01-02T03:00:00Z",
  });
  await signIn(page, admin.login);

  await page.goto(`/admin/projects/${empty.id}`);
  await expect(button(page, "Delete")).toBeVisible();
  const counted = page.waitForResponse(new RegExp(`projectId=${old.id}`));
  await page.goto(`/admin/projects/${old.id}`);
  await (await counted).finished();
  await expect(page.getByRole("switch")).toBeVisible();
  await expect(button(page, "Delete")).toHaveCount(0);

  await page.goto(`/work/${late.id}`);
  await field(page, "Write a comment").fill("@lan");
  await expect(button(page, "Vũ Thị Lan (…102)")).toBeVisible();
  await expect(button(page, "Call")).toBeVisible();
  // She has not joined, so no reminder would reach her.
  await expect(button(page, "Remind")).toHaveCount(0);
  await field(page, "Write a comment").fill("");

  const { items } = await admin.get(`/members?companyId=${companyId}`);
  await page.goto(`/admin/members/${items.find(({ userId }) => userId === ha.userId).id}`);
  await button(page, "Remove from company").click();
  await page.getByRole("checkbox", { name: /^Lê Quang Minh.*Parent company/ }).click();
  await expect(page.getByRole("alertdialog")).toContainText("They keep their access to Vận tải");
});
