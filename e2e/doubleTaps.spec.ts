import { button, field, signIn, swipe, text } from "./support/app";
import { chip, saveForm, startAdding } from "./support/family";
import { expect, test } from "./support/fixtures";
import { addPerson, decide } from "./support/people";
import { add, card, day, saved, sheet } from "./support/work";

test.use({ hasTouch: true });

async function centreOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps that are stamped 200 ms apart, however slow the machine, with time to redraw between them. */
async function quickTaps(...controls) {
  const page = controls[0].page();
  const places = [];
  for (const control of controls) places.push(await centreOf(control));
  const browser = await page.context().newCDPSession(page);
  // Apart from whatever was tapped before.
  await page.waitForTimeout(450);
  let timestamp = Date.now() / 1000;
  for (const place of places) {
    const touch = (type, touchPoints) =>
      browser.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
    await touch("touchStart", [place]);
    await touch("touchEnd", []);
    await page.waitForTimeout(200);
    timestamp += 0.2;
  }
  await browser.detach();
}

const doubleTap = (control) => quickTaps(control, control);

async function undo(page, said) {
  await expect(page.getByRole("alert").filter({ hasText: said })).toBeVisible();
  await doubleTap(button(page, "Undo"));
  await expect(text(page, "Undone")).toBeVisible();
}

test("a double tap on any one-tap action acts once, says so, and can be undone", async ({
  page,
  admin,
}) => {
  test.slow();
  const { companyId } = admin;
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const make = async (type, fields) =>
    `/${type}/${(await admin.post(`/${type}`, { companyId, ...fields })).id}`;
  const given = async (changes, fields) => {
    const task = await add(admin, "Nộp hồ sơ", { assigneeId: lan.userId, due: day(1), ...fields });
    await lan.patch(`/tasks/${task.id}`, changes);
    return `/tasks/${task.id}`;
  };
  const owner = await admin.post("/prospect-companies", { companyId, name: "Thép Việt" });
  const need = await make("needs", {
    ownerType: "company",
    ownerId: owner.id,
    description: "Thép",
  });
  const car = await make("vehicles", {
    plate: "51A-123.45",
    model: "Vios",
    assignedTo: lan.userId,
  });
  const service = await make("maintenance-items", { title: "Thay dầu", dueDate: day(1) });
  const stuck = await given({ blockedReason: "Thiếu chữ ký" });
  const asked = await given({ requestedDue: day(3), reason: "Chờ sếp" }, { needsReview: true });
  const done = await given({ status: "done" });
  const stored = (path) => expect.poll(() => admin.get(path));
  const open = (path) =>
    page.goto(path.startsWith("/tasks") ? path.replace("tasks", "work") : `/records${path}`);
  await signIn(page, admin.login);

  for (const [path, action, said, changes] of [
    [need, "Won", "Marked as won", { status: "won" }],
    [need, "Lost", "Marked as lost", { status: "lost" }],
    [car, "Release", "51A-123.45 is free again", { assignedTo: null }],
    [service, "Postpone a week", "Postponed to", { dueDate: day(8) }],
    [stuck, "No longer blocked", "The task can go on", { blockedReason: null }],
    [stuck, "Begin", "Status: ", { status: "doing" }],
    [asked, "Grant", "Now due", { due: day(3), requestedDue: null, requestNote: null }],
    [asked, "Refuse", "The due date stays", { requestedDue: null }],
    [done, "Reopen", "Status: ", { status: "todo", completedAt: null }],
  ]) {
    await test.step(action, async () => {
      const before = await admin.get(path);
      await open(path);
      await doubleTap(button(page, action));
      await expect(page.getByRole("dialog")).toHaveCount(0);
      await undo(page, said);
      const fields = Object.keys(changes).map((name) => [name, before[name]]);
      await stored(path).toMatchObject({
        ...Object.fromEntries(fields),
        revision: before.revision + 2,
      });
      await button(page, action).dblclick({ delay: 100 });
      await stored(path).toMatchObject({ ...changes, revision: before.revision + 3 });
      await admin.patch(path, { ...Object.fromEntries(fields), reason: before.requestNote });
    });
  }

  await test.step("a swiped row", async () => {
    await page.goto("/maintenance");
    await swipe(page, card(page, "Thay dầu"));
    await doubleTap(button(page, "Postpone a week"));
    await stored(service).toMatchObject({ dueDate: day(8) });
    await expect(page).toHaveURL(/maintenance$/);
  });

  await test.step("Remind, and Accept, which asks", async () => {
    const late = await given({ status: "doing" }, { due: day(-2), needsReview: true });
    const nudges = [];
    page.on("request", (request) => request.url().endsWith("/nudge") && nudges.push(request));
    await open(late);
    await doubleTap(button(page, "Remind"));
    await expect(text(page, /has been reminded$/)).toBeVisible();
    expect(nudges).toHaveLength(1);
    const { revision } = await lan.patch(late, { status: "done" });
    await open(late);
    await doubleTap(button(page, "Accept"));
    await doubleTap(button(page.getByRole("alertdialog"), "Accept"));
    await stored(late).toMatchObject({ status: "done", revision: revision + 1 });
    await expect(sheet(page)).toHaveCount(0);
  });

  await test.step("Log contact leaves the next person due", async () => {
    await page.goto("/people");
    for (const Name of ["Anh Ba", "Chị Tư"])
      await addPerson(page, { Name, "Remind me every (days)": "7", "Last contact": day(-30) });
    await button(page, /^Reminders/).click();
    await doubleTap(button(page, "Log contact").first());
    await expect(button(page, "Log contact")).toHaveCount(1);
    await undo(page, "logged");
    await expect(button(page, "Log contact")).toHaveCount(2);
  });

  await test.step("handing over a pick-up", async () => {
    await page.goto("/family?page=members");
    await startAdding(page, "Add member");
    await field(page, "Name").fill("An");
    await saveForm(page);
    await startAdding(page, "Paste a timetable");
    const everyDay = ["Thứ 2", "Thứ 3", "Thứ 4", "Thứ 5", "Thứ 6", "Thứ 7", "Chủ nhật"];
    await page
      .getByRole("textbox")
      .first()
      .fill(everyDay.map((name) => `${name}: Toán, Văn, Anh, Sử, Địa`).join("\n"));
    await button(page, "Dad").click();
    await saveForm(page);
    await add(admin, "Họp", { calendarKind: "meeting", start: `${day(1)}T11:00:00+07:00` });
    await page.goto("/");
    await chip(page, "Dad").click();
    await doubleTap(button(page, "Mum collects"));
    await expect(button(page, "Mum collects")).toBeHidden();
    await undo(page, "Mum");
    await expect(button(page, "Mum collects")).toBeVisible();
  });

  await test.step("Send does not stop its own question", async () => {
    await page.goto("/assistant/work");
    const ask = () => page.getByRole("textbox", { name: "Message" }).fill("What is overdue?");
    await ask();
    await doubleTap(button(page, "Send"));
    await decide(page, "Allow");
    await expect(button(page, "Send")).toBeVisible();
    await page.route("**/api/ai/chat", () => {});
    await ask();
    await doubleTap(button(page, "Send"));
    await expect(button(page, /^Stop/)).toBeVisible();
  });
});

test("quick taps that are meant all count", async ({ page, admin }) => {
  const task = await add(admin, "Nghiệm thu");
  const steps = ["Đo", "Chụp", "Ký"];
  for (const step of steps)
    await admin.post("/checklist-items", {
      companyId: admin.companyId,
      taskId: task.id,
      text: step,
    });
  await signIn(page, admin.login);
  await page.goto(`/work/${task.id}`);
  await quickTaps(...steps.map((step) => chip(page, step)));
  await expect(text(page, /3\/3$/)).toBeVisible();
  await doubleTap(chip(page, "Ký"));
  await expect(text(page, /2\/3$/)).toBeVisible();

  await doubleTap(button(page, "Status"));
  await quickTaps(chip(sheet(page), "Done"));
  await quickTaps(button(page.getByRole("alertdialog"), "Complete"));
  await saved(admin, task).toMatchObject({ status: "done" });
  await button(page, "Status").click();
  await centreOf(button(sheet(page), "Close"));
  await page.touchscreen.tap(195, 250);
  await expect(sheet(page)).toHaveCount(0);

  await page.goto("/work?page=work");
  const [next, previous] = [
    button(page, /^Next (week|month)/),
    button(page, /^Previous (week|month)/),
  ];
  const days = page.getByRole("radio", { name: /\d/ });
  const first = await days.first().getAttribute("aria-label");
  await quickTaps(next, next, next);
  for (let step = 0; step < 3; step++) await previous.click();
  await expect(days.first()).toHaveAccessibleName(first);
  await quickTaps(days.nth(0), days.nth(1), days.nth(2));
  await expect(days.nth(2)).toBeChecked();

  await page.goto("/vehicles");
  await quickTaps(chip(page, "Mine"), chip(page, "In use"), chip(page, "Free"));
  await expect(chip(page, "Free")).toBeChecked();
});
