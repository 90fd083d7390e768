import { button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openPanel } from "./support/report";
import { add, card, choice, day, openWork, sheet } from "./support/work";

const at = (offset, time) => `${day(offset)}T${time}:00+07:00`;

test("a director sees what needs them, and all work, across their companies", async ({
  page,
  admin,
}) => {
  const child = await admin.post("/companies", {
    name: "Xây dựng",
    parentGroupId: admin.companyId,
  });
  const hung = await admin.invite("Trần Văn Hùng", "hung@example.com", "staff", child.id);
  const his = { companyId: child.id, assigneeId: hung.userId };
  const drawing = await add(admin, "Bản vẽ", { ...his, needsReview: true });
  await hung.patch(`/tasks/${drawing.id}`, { status: "done" });
  await add(admin, "Giấy phép", { ...his, blockedReason: "Chờ sở trả lời" });
  for (let count = 1; count <= 7; count++) await add(admin, `Báo giá ${count}`, { due: day(-2) });
  await signIn(page, admin.login);

  await expect(button(page, "Overdue: 7")).toBeVisible();
  await expect(button(page, "Blocked: 1")).toBeVisible();
  await button(page, "To review: 1").click();
  await expect(card(page, "Bản vẽ")).toContainText("Trần Văn Hùng · Xây dựng");
  await page.getByRole("radio", { name: "Blocked" }).click();
  await expect(card(page, "Giấy phép")).toContainText("Chờ sở trả lời");
  await button(page, "Back").click();

  await button(page, "Work").click();
  await expect(card(page, "Báo giá 6")).toBeInViewport({ ratio: 1 });
  await expect(card(page, "Báo giá 6")).not.toContainText("Overdue");
  await expect(card(page, "Bản vẽ")).toHaveCount(0);
  await page.getByRole("heading", { name: "Work" }).click();
  await choice(sheet(page), "All companies").click();
  await (await openPanel(page)).getByRole("checkbox", { name: /Hùng 2 open/ }).click();
  await expect(card(page, "Bản vẽ")).toContainText("Xây dựng");

  await button(page, "Add task").click();
  await choice(sheet(page), "Xây dựng").click();
  await field(page, "Title").fill("Nghiệm thu");
  await button(page, "Save").click();
  await expect(card(page, "Nghiệm thu")).toContainText("Trần Văn Hùng · Xây dựng");
});

test("a head sees who is free, and is warned of a clash with what they may not read", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const { id: teamId } = await admin.post("/teams", { companyId, name: "Kho" });
  const head = await admin.invite("Lê Thu Hà", "ha@example.com", "manager");
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  for (const { id, userId } of (await admin.get(`/members?companyId=${companyId}`)).items) {
    if (userId !== admin.userId) await admin.patch(`/members/${id}`, { teamId, scope: "team" });
  }
  const times = { start: at(0, "09:00"), due: at(0, "10:00") };
  await add(admin, "Kỷ luật", { calendarKind: "meeting", participantIds: [lan.userId], ...times });
  await add(head, "Đi Hải Phòng", { calendarKind: "trip", start: day(0) });
  await add(lan, "Kiểm kho", { due: day(0) });
  await openWork(page, head);

  await button(await openPanel(page), "Who is free").click();
  await expect(button(page, /^Lê Thu Hà, .*: on a trip$/)).toHaveCount(1);
  await button(page, /^Nguyễn Thị Lan, .*: Busy, 1 task due$/).click();
  await expect(sheet(page)).toContainText("Today 09:00 – 10:00");
  await expect(sheet(page)).toContainText("Kiểm kho");

  await page.goto("/work?page=work");
  await expect(card(page, "Đi Hải Phòng")).toBeVisible();
  await expect(card(page, "Kiểm kho")).toBeVisible();

  await page.goto(`/work/new?kind=meeting&day=${day(0)}`);
  await button(page, /^Participants/).click();
  await choice(sheet(page), "Nguyễn Thị Lan").click();
  await button(sheet(page), "Done").click();
  await expect(text(page, /You are busy: Today · Đi Hải Phòng/)).toBeVisible();
  await expect(text(page, /Nguyễn Thị Lan is busy: Today 09:00 – 10:00$/)).toBeVisible();
  await expect(page.getByText("Kỷ luật")).toHaveCount(0);
});
