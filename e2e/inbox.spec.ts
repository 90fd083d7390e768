import { button, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Records notifications instead of showing them. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends EventTarget {
    static permission = "granted";
    constructor(title, { body }) {
      super();
      window.notifications.push(`${title}: ${body}`);
    }
  };
  Object.defineProperty(navigator, "userAgent", { value: "Desktop" });
}

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

test("new assignments and comments are told once, and so is losing the task", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const assign = (title) =>
    admin.post("/tasks", {
      companyId: admin.companyId,
      title,
      assigneeId: lan.userId,
      due: "2020-01-01",
    });
  const comment = (author, task, words) =>
    author.post("/comments", { companyId: admin.companyId, taskId: task.id, text: words });
  const old = await assign("Old task");
  await comment(admin, old, "Old comment");
  await page.addInitScript(recordNotifications);
  await signIn(page, lan.login);
  await expect(text(page, "Old task")).toBeVisible();
  await button(page, "Inbox: 2").click();
  await button(page, "Mark all as read").click();
  await button(page, "Back").click();

  await admin.patch(`/tasks/${old.id}`, { important: true });
  const fresh = await assign("Gửi báo giá");
  await comment(lan, old, "My own words");
  await comment(admin, old, "Xong chưa em?");
  await returnToApp(page);
  await button(page, "Inbox: 2").click();
  await expect
    .poll(() => page.evaluate(() => window.notifications))
    .toEqual([
      "Lê Quang Minh assigned you a task: Gửi báo giá",
      "Lê Quang Minh commented: Old task\nXong chưa em?",
    ]);

  await text(page, "Xong chưa em?").click();
  await expect(page).toHaveURL(new RegExp(old.id));
  await comment(admin, old, "Gấp nhé");
  await returnToApp(page);
  await expect(text(page, "Gấp nhé")).toBeVisible();
  await button(page, "Back").click();
  await expect(text(page, "Unread")).toHaveCount(1);
  await expect
    .poll(async () => (await lan.get("/notices")).items.filter(({ read }) => !read))
    .toMatchObject([{ taskId: fresh.id }]);

  await admin.patch(`/tasks/${fresh.id}`, { assigneeId: admin.userId });
  await returnToApp(page);
  await text(page, "Lê Quang Minh gave it to someone else").click();
  await expect(text(page, "Gửi báo giá")).toHaveCount(1);
  await expect(text(page, "Unread")).toHaveCount(0);
  await expect(text(page, "Xong chưa em?")).toBeVisible();

  const draft = (title) => ({ companyId: admin.companyId, title, assigneeId: lan.userId });
  await admin.post("/tasks/batch", { items: ["Một", "Hai", "Ba"].map(draft) });
  await returnToApp(page);
  await text(page, "Lê Quang Minh assigned you 3 tasks").click();
  await button(page.getByRole("dialog"), "Hai").click();
  await expect(page.getByRole("heading", { name: "Hai" })).toBeVisible();
});

test("a meeting is announced a quarter of an hour before it starts", async ({ page, admin }) => {
  const start = new Date(Date.now() + 20 * 60_000).toISOString();
  await admin.post("/tasks", {
    companyId: admin.companyId,
    title: "Giao ban",
    calendarKind: "meeting",
    start,
    location: "Phòng 2",
  });
  await page.addInitScript(recordNotifications);
  await page.clock.install();
  await signIn(page, admin.login);
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(await page.evaluate(() => window.notifications)).toEqual([
      expect.stringMatching(/^Giao ban: Starts at \d\d:\d\d · Phòng 2$/),
    ]);
  }).toPass({ intervals: [500], timeout: 30_000 });
});
