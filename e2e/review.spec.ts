import { answer, button, field, fieldError, reconnect, signIn, text } from "./support/app";
import { PHONE } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { drawPicture } from "./support/pictures";
import { add, card, choice, day, openWork, saved, sheet, tasksOf } from "./support/work";

const LAN = "Nguyễn Thị Lan";

const kindsOf = (who) =>
  expect.poll(async () => (await who.get("/notices")).items.map(({ kind }) => kind).reverse());

async function write(page, label, words, confirm) {
  await field(sheet(page), label).fill(words);
  await button(sheet(page), confirm).click();
  await expect(sheet(page)).toHaveCount(0);
}

test("work is assigned, handed in offline with photos, returned and accepted, and each side is told once", async ({
  page,
  admin,
  browser,
  baseURL,
}) => {
  test.slow();
  const lan = await admin.invite(LAN, "lan@example.com", "staff");
  await openWork(page, admin);
  await button(page, "Add task").first().click();
  await field(page, "Title").fill("Đổ bê tông móng");
  await page.getByRole("button", { name: /^Assignee/ }).click();
  await choice(sheet(page), LAN).click();
  await page.getByRole("switch", { name: /^Needs review/ }).click();
  await button(page, "Save").click();
  await expect.poll(() => tasksOf(admin)).toMatchObject([{ needsReview: true }]);
  const [task] = await tasksOf(admin);
  await admin.patch(`/tasks/${task.id}`, { due: day(0) });

  const site = await (await browser.newContext({ ...PHONE, baseURL })).newPage();
  await signIn(site, lan.login);
  await choice(site, "Mark as done: Đổ bê tông móng").click();
  await expect(sheet(site)).toBeVisible();
  await site.context().setOffline(true);
  const buffer = await drawPicture(site, "image/jpeg", 800, 600);
  const chooser = site.waitForEvent("filechooser");
  await button(sheet(site), "Choose photos").click();
  await (
    await chooser
  ).setFiles(["a.jpg", "b.jpg"].map((name) => ({ name, mimeType: "image/jpeg", buffer })));
  await expect(button(site, "Leave out b.jpg")).toBeVisible();
  await write(site, "Note", "Đã đổ xong trục A", "Hand in");
  await expect(text(site, "Awaiting review")).toBeVisible();
  await site.context().setOffline(false);
  await expect
    .poll(async () => (await admin.get(`/attachments?companyId=${admin.companyId}`)).items)
    .toHaveLength(2);
  await kindsOf(admin).toEqual(["submitted"]);

  await reconnect(page);
  await expect(page.getByRole("button", { name: /^Awaiting review/ })).toBeVisible();
  await card(page, "Đổ bê tông móng").click();
  await expect(text(page, `${LAN} handed it in`)).toBeVisible();
  // Beside the answers, and on the timeline.
  await expect(button(page, "b.jpg")).toHaveCount(2);
  await button(page, "Redo").click();
  await button(sheet(page), "Send back").click();
  await expect(fieldError(page, "What needs to be redone: Give a reason")).toBeVisible();
  await write(page, "What needs to be redone", "Thiếu trục B", "Send back");
  await saved(admin, task).toMatchObject({ review: "returned" });

  await reconnect(site);
  await expect(text(site, "Thiếu trục B").first()).toBeVisible();
  await button(site, "Hand in").click();
  await write(site, "Note", "Đã bổ sung", "Hand in");
  await saved(admin, task).toMatchObject({ review: "waiting" });
  await reconnect(page);
  await button(page, "Accept").click();
  await answer(page, "Accept");

  await kindsOf(lan).toEqual(["assigned", "rescheduled", "returned", "accepted"]);
  await kindsOf(admin).toEqual(["submitted", "submitted"]);
  await expect(text(page, "Thiếu trục B")).toBeVisible();
  const { total } = await admin.get(`/reports/progress?companyId=${admin.companyId}`);
  expect(total).toMatchObject({ done: 1, doneLate: 0, percent: 100 });

  // The switch is remembered, and one paste is one notice.
  await page.goto("/work/quick");
  await expect(page.getByRole("switch", { name: /^Needs review/ })).toBeChecked();
  await page.getByRole("textbox").first().fill("Gửi báo giá @Lan\nNộp bản vẽ @Lan\nGọi ngân hàng");
  await button(page, "Save").click();
  await expect
    .poll(async () => (await tasksOf(admin)).map(({ needsReview }) => needsReview))
    .toEqual([false, true, true, true]);
  expect((await lan.get("/notices")).items.slice(0, 2)).toMatchObject([
    { count: 2 },
    { kind: "accepted" },
  ]);
  await site.context().close();
});

test("an assignee says why, asks for time and gets stuck; the assigner answers and chases", async ({
  page,
  admin,
  browser,
  baseURL,
}) => {
  test.slow();
  const lan = await admin.invite(LAN, "lan@example.com", "staff");
  const plain = await add(admin, "Đặt thép", { assigneeId: lan.userId, due: day(1) });
  const late = await add(admin, "Nộp hồ sơ", {
    assigneeId: lan.userId,
    due: day(-2),
    needsReview: true,
  });
  await signIn(page, lan.login);

  await page.goto(`/work/${plain.id}`);
  await button(page, "Postpone").click();
  const firstDay = sheet(page).getByRole("button", { name: /\d/ }).first();
  await firstDay.click();
  await field(sheet(page), "Reason").fill("Nhà máy nghỉ");
  await firstDay.click();
  await saved(admin, plain).toMatchObject({ due: day(2), changeNote: "Nhà máy nghỉ" });
  await button(page, "Status").click();
  await choice(sheet(page), "Cancelled").click();
  await write(page, "Reason", "Khách đổi ý", "Cancel the task");
  await saved(admin, plain).toMatchObject({ status: "cancelled", changeNote: "Khách đổi ý" });

  await page.goto(`/work/${late.id}`);
  await button(page, "I'm stuck").click();
  await write(page, "What is in the way", "Thiếu chữ ký", "Mark as blocked");
  await expect(button(page, "Status")).toHaveCount(0);
  await button(page, "Ask for more time").click();
  await write(page, "Reason", "Chờ sếp về", "Tomorrow");
  await kindsOf(admin).toEqual(["rescheduled", "cancelled", "blocked", "time_requested"]);

  const permissions = ["clipboard-read", "clipboard-write"];
  const office = await (await browser.newContext({ ...PHONE, baseURL, permissions })).newPage();
  await signIn(office, admin.login);
  await button(office, "Inbox: 4").click();
  await text(office, "Chờ sếp về").click();
  await button(office, "Message").click();
  await expect
    .poll(() => office.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`^Hi Lan, “Nộp hồ sơ” was due .*\\n${baseURL}/work/${late.id}$`));
  await button(office, "Remind").click();
  await expect(text(office, `${LAN} has been reminded`)).toBeVisible();
  await button(office, "Grant").click();
  await saved(admin, late).toMatchObject({
    due: day(1),
    requestedDue: null,
    blockedReason: "Thiếu chữ ký",
  });
  await kindsOf(lan).toEqual(["assigned", "assigned", "nudged", "rescheduled"]);
  await office.context().close();
});

test("a department head is made in Admin, and manages their team and no more", async ({
  page,
  admin,
  browser,
  baseURL,
}) => {
  const { companyId } = admin;
  const ha = await admin.invite("Lê Thu Hà", "ha@example.com", "staff");
  const lan = await admin.invite(LAN, "lan@example.com", "staff");
  const team = await admin.post("/teams", { companyId, name: "Phòng Dự án" });
  const [, head, member] = (await admin.get(`/members?companyId=${companyId}`)).items;
  for (const { id } of [head, member]) await admin.patch(`/members/${id}`, { teamId: team.id });
  await add(lan, "Việc của phòng");
  await add(admin, "Việc của sếp");

  await signIn(page, admin.login);
  await page.goto(`/admin/members/${head.id}`);
  await page.getByRole("checkbox", { name: /^Department head/ }).click();
  await expect(text(page, "Lê Thu Hà is now: Department head")).toBeVisible();
  await page.goto("/work");
  await button(page, "Management panel").click();
  await choice(sheet(page), "Phòng Dự án").click();
  await button(sheet(page), "Close").click();
  await expect(card(page, "Việc của phòng")).toBeVisible();
  await expect(card(page, "Việc của sếp")).toHaveCount(0);

  const hers = await (await browser.newContext({ ...PHONE, baseURL })).newPage();
  await openWork(hers, ha);
  await expect(card(hers, "Việc của sếp")).toHaveCount(0);
  await card(hers, "Việc của phòng").click();
  await button(hers, "Reassign").click();
  await expect(sheet(hers).getByRole("checkbox")).toHaveText([/^Lê Thu Hà/, /^Nguyễn Thị Lan/]);
  await hers.goto("/report");
  await expect(text(hers, "An Phát · Phòng Dự án")).toBeVisible();
  await button(hers, "Share report").click();
  await expect(text(hers, "An Phát · Phòng Dự án · All time")).toBeVisible();
  await hers.context().close();
});
