import { button, field, signIn, usePreferences } from "./support/app";
import { test } from "./support/fixtures";
import { add, day } from "./support/work";
for (const [n, prefs] of [
  ["l", { theme: "light", language: "vi", textSize: "normal" }],
  ["d", { theme: "dark", language: "vi", textSize: "largest" }],
])
  test("shots " + n, async ({ page, admin }) => {
    const shot = async (x) => {
      await page.waitForTimeout(500);
      await page.screenshot({ path: `/tmp/w/shots/readers/${n}-${x}.png` });
    };
    const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
    await admin.invite("Trần Văn Hùng", "hung@example.com", "staff");
    await admin.invite("Bùi Mạnh Hùng", "manh@example.com", "staff");
    await add(admin, "Nộp tờ khai thuế", { assigneeId: lan.userId, due: day(-2) });
    const m = await add(admin, "Giao ban tuần", { calendarKind: "meeting", start: day(0) });
    await usePreferences(page, prefs);
    await signIn(page, admin.login);
    await page.goto(`/work/${m.id}`);
    await button(page, "Giao việc từ biên bản").click();
    await field(page, "Biên bản, kết luận").fill(
      "KẾT LUẬN GIAO BAN\nChị Lan:\n- Gửi báo giá trước 17h thứ 6\n- Lên lịch trực tuần sau\nAnh Hùng dọn kho hàng tuần",
    );
    await shot(1);
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 480);
    await shot(2);
    await button(page, "Lưu").click();
    await shot(3);
    await page.goto("/assistant/work");
    const say = async (t) => {
      await page.getByRole("textbox").last().fill(t);
      await button(page, "Gửi").click();
    };
    await say("Tuần này ai đang trễ việc?");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /Cho phép/ })
      .click();
    await page.waitForTimeout(2000);
    await say("Giao cho Lan làm báo cáo thuế trước thứ 6");
    await page.waitForTimeout(800);
    await shot(4);
  });
