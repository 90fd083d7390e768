import { button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { decide, sendMessage, watchQuestions } from "./support/people";
import { add, day, openWork, tasksOf } from "./support/work";

test("a meeting's minutes become its tasks, with a doubt settled by one tap", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await admin.invite("Trần Văn Hùng", "hung@example.com", "staff");
  const manh = await admin.invite("Bùi Mạnh Hùng", "manh@example.com", "staff");
  await openWork(page, admin);
  await button(page, "Meetings").click();
  await button(page, "Quick mode").click();
  await field(page, "Meetings, one per line").fill("Giao ban 8h sáng mai");
  await button(page, "Save").click();
  await expect
    .poll(() => tasksOf(admin))
    .toMatchObject([{ calendarKind: "meeting", start: `${day(1)}T01:00:00.000Z` }]);
  const [meeting] = await tasksOf(admin);

  await page.goto(`/work/${meeting.id}`);
  await button(page, "Turn minutes into tasks").click();
  await field(page, "Minutes").fill(
    "KẾT LUẬN GIAO BAN\nCó mặt: Lan, Hùng\n1. Chị Lan gửi báo giá trong 3 ngày\n2. Anh Hùng dọn kho",
  );
  await expect(text(page, "1 to check")).toBeVisible();
  await button(page, "Bùi Mạnh Hùng").click();
  await button(page, "Save").click();
  await expect(text(page, "Tasks from this meeting")).toBeVisible();
  await expect
    .poll(async () =>
      (await tasksOf(admin))
        .filter(({ meetingId }) => meetingId === meeting.id)
        .sort((a, b) => a.id.localeCompare(b.id)),
    )
    .toMatchObject([
      { title: "Gửi báo giá", assigneeId: lan.userId, due: day(3) },
      { title: "Dọn kho", assigneeId: manh.userId },
    ]);
  await button(page, /^Dọn kho/).click();
  await expect(button(page, /From the meeting/)).toBeVisible();
});

test("a command fills in a form, and Private keeps notes without sending them", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await add(admin, "Nộp tờ khai", { assigneeId: lan.userId });
  const sent = watchQuestions(page);
  await signIn(page, admin.login);

  await page.goto("/assistant/private");
  await sendMessage(page, "Hộ chiếu để ở ngăn kéo");
  await expect(text(page, /^Noted/)).toBeVisible();
  await sendMessage(page, "ho chieu o dau");
  await expect(text(page, /^Hộ chiếu để ở ngăn kéo \(/)).toBeVisible();
  expect(sent).toEqual([]);

  await page.goto("/assistant/work");
  await sendMessage(page, "Giao cho Lan làm báo cáo thuế trước ngày mai");
  await decide(page, "Allow");
  await button(page, "Open the form").click();
  expect(await tasksOf(admin)).toHaveLength(1);
  await button(page, "Save").click();
  await expect
    .poll(() => tasksOf(admin))
    .toContainEqual(
      expect.objectContaining({ title: "Làm báo cáo thuế", assigneeId: lan.userId, due: day(1) }),
    );

  await page.goto("/assistant/personal");
  await sendMessage(page, "Ghi 500 nghìn tiền xăng");
  await decide(page, "Allow");
  await button(page, "Open the form").click();
  await expect(field(page, "Amount")).toHaveValue("500,000");
});
