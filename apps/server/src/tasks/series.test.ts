import { expect, test } from "bun:test";
import { startWorld } from "../testing/world";

const WEEKLY = {
  title: "Giao ban",
  calendarKind: "meeting",
  start: "2026-12-07T01:00:00.000Z",
  due: "2026-12-07T02:00:00.000Z",
  repeat: { every: "week" },
};

async function start() {
  const world = await startWorld();
  const { admin, companyId } = world;
  return {
    ...world,
    list: (query = "") => admin.all(`/tasks?companyId=${companyId}&sort=due&${query}`),
    set: ({ id }, changes, who = admin) => who.patch(`/tasks/${id}`, changes),
    news: async (who) => (await who.get("/notices")).items.map(({ kind }) => kind).reverse(),
  };
}

test("cancelling one task of a series keeps the next, unless its repeat goes too", async () => {
  const { admin, addTask, list, set } = await start();
  const task = await addTask(admin, { due: "2027-01-30", repeat: { every: "month", interval: 3 } });
  await set(task, { status: "cancelled", reason: "Tết" });
  const [april] = await list("status=todo");
  expect(april).toMatchObject({ due: "2027-04-30", changeNote: null });
  await set(april, { status: "done" });
  const [july] = await list("status=todo");
  expect(july.due).toBe("2027-07-30");
  await set(july, { status: "cancelled", repeat: null });
  expect(await list("status=todo")).toEqual([]);
});

test("completing again replaces a deleted next task, but never forks the series", async () => {
  const { admin, addTask, list, set } = await start();
  const first = await addTask(admin, { due: "2028-02-29", repeat: { every: "year" } });
  const redo = async (deleted) => {
    await set(first, { status: "todo" });
    await admin.delete(`/tasks/${deleted.id}`);
    await set(first, { status: "done" });
  };
  await set(first, { status: "done" });
  await redo((await list("status=todo"))[0]);
  const [second] = await list("status=todo");
  expect(second).toMatchObject({ due: "2029-02-28", repeat: { interval: 1, monthDay: 29 } });
  await set(second, { status: "done" });
  await redo(second);
  expect(await list("status=todo")).toMatchObject([{ due: "2030-02-28" }]);
});

test("the next task keeps its reviewer and those still here, and nobody's ticks", async () => {
  const { admin, companyId, join, memberId, addTask, list, set, news } = await start();
  const [doer, helper, leaver] = [await join("staff"), await join("staff"), await join("staff")];
  const task = await addTask(admin, {
    assigneeId: doer.id,
    participantIds: [helper.id, leaver.id],
    needsReview: true,
    due: "2027-01-06",
    repeat: { every: "week" },
  });
  await doer.post("/checklist-items", { companyId, taskId: task.id, text: "Step", done: true });
  await admin.delete(`/members/${await memberId(leaver)}`);
  await expect(set(task, { split: { scope: "one", changes: {} } }, doer)).rejects.toThrow();
  await set(task, { status: "done", reason: "Xong" }, doer);
  expect(await list()).toHaveLength(1);
  await set(task, { status: "done" });
  const [next] = await list("status=todo");
  expect(next).toMatchObject({
    needsReview: true,
    review: null,
    assignedById: admin.id,
    participantIds: [helper.id],
  });
  const items = await doer.all(`/checklist-items?companyId=${companyId}&taskId=${next.id}`);
  expect(items).toMatchObject([{ done: false, doneById: null }]);
  expect(await news(doer)).toEqual(["assigned", "accepted"]);
});

test("editing only this task hands its repeat to an unchanged next one", async () => {
  const { admin, join, addTask, list, set, news } = await start();
  const staff = await join("staff");
  const task = await addTask(admin, { due: "2027-01-06", repeat: { every: "month" } });
  await set(task, { split: { scope: "one", changes: { assigneeId: staff.id } } });
  expect(await list()).toMatchObject([
    { assigneeId: staff.id, repeat: null },
    { assigneeId: admin.id, due: "2027-02-06", repeat: { every: "month" } },
  ]);
  expect(await news(staff)).toEqual(["assigned"]);
});

test("one day of a meeting moves by itself, and is told once", async () => {
  const { admin, join, addTask, list, set, news } = await start();
  const [leader, guest] = [await join("staff"), await join("staff")];
  const series = await addTask(admin, {
    ...WEEKLY,
    assigneeId: leader.id,
    participantIds: [guest.id],
  });
  const changes = { start: "2027-01-12T01:00:00.000Z", due: "2027-01-12T02:00:00.000Z" };
  const split = { day: "2027-01-11", scope: "one", changes };
  await set(series, { split }, leader);
  await set(series, { split }, leader);
  expect(await list()).toMatchObject([
    { start: WEEKLY.start, repeat: { skipped: ["2027-01-11"] } },
    { ...changes, repeat: null, creatorId: admin.id, participantIds: [guest.id] },
  ]);
  expect(await news(guest)).toEqual(["added", "rescheduled"]);

  await expect(set(series, { split }, guest)).rejects.toThrow();
  await expect(set(series, { split: { ...split, day: "2027-01-13" } })).rejects.toThrow(
    /does not fall/,
  );
  const givenAway = { day: "2027-01-18", scope: "one", changes: { assigneeId: guest.id } };
  await expect(set(series, { split: givenAway }, leader)).rejects.toThrow();
  expect(await list()).toMatchObject([{ repeat: { skipped: ["2027-01-11"] } }, {}]);

  await set(series, { repeat: { every: "week", until: "2027-02-01" } });
  expect((await news(guest)).at(-1)).toBe("ended");
});

test("edits from someone who has not seen the series cut in two reach its rest, or are refused", async () => {
  const { admin, join, addTask, list, set, news } = await start();
  const guest = await join("staff");
  const series = await addTask(admin, { ...WEEKLY, participantIds: [guest.id] });
  await set(series, {
    split: { day: "2027-01-11", scope: "following", changes: { title: "Mới" } },
  });
  await set(series, { skips: { "2027-01-18": true } });
  await expect(set(series, { repeat: { every: "day" } })).rejects.toThrow(/edited apart/);
  expect(await list()).toMatchObject([
    { repeat: { every: "week", until: "2027-01-10" } },
    { title: "Mới", repeat: { skipped: ["2027-01-18"] } },
  ]);
  expect(await news(guest)).toEqual(["added", "skipped"]);
});

test("a meeting or trip that is over counts as done, and stays its leaver's", async () => {
  const { admin, companyId, clock, join, memberId, addTask, list, news } = await start();
  const [leaver, heir] = [await join("staff"), await join("staff")];
  const add = (title, fields) =>
    addTask(admin, { title, calendarKind: "meeting", assigneeId: leaver.id, ...fields });
  await add("held", { due: "2026-12-01" });
  await add("weekly", { ...WEEKLY, title: "weekly" });
  await add("called off", { due: "2026-12-08", status: "cancelled" });
  await add("late", { calendarKind: "task", due: "2026-12-09" });
  await add("trip", { calendarKind: "trip", start: "2027-01-04", due: "2027-01-06" });
  const titles = async (query) => (await list(query)).map(({ title }) => title);
  const total = async () =>
    (await admin.get(`/reports/progress?companyId=${companyId}&kinds=task,meeting,trip`)).total;
  expect(await titles("status=done")).toEqual(["held"]);
  expect(await titles("status=todo,doing")).toEqual(["weekly", "late", "trip"]);
  expect(await total()).toMatchObject({ todo: 3, done: 1, cancelled: 1, overdue: 1, doneLate: 0 });
  clock.now = Date.parse("2027-01-07T00:00:00+07:00");
  expect(await titles("status=done")).toEqual(["held", "trip"]);
  expect(await total()).toMatchObject({ todo: 2, done: 2 });

  await admin.delete(`/members/${await memberId(leaver)}?reassignTo=${heir.id}`);
  expect(await list(`assigneeId=${heir.id}`)).toMatchObject([
    { title: "late" },
    { title: "weekly", start: "2027-01-11T01:00:00.000Z" },
  ]);
  expect(await titles(`assigneeId=${leaver.id}&status=done`)).toEqual(["held", "weekly", "trip"]);
  expect(await news(heir)).toEqual(["assigned"]);
});

test("search reads the names on the card as they are now, and codes however typed", async () => {
  const { admin, companyId, join, addTask, list } = await start();
  const staff = await join("staff");
  const project = await admin.post("/projects", { companyId, name: "Cầu Giấy" });
  await addTask(admin, { title: "xe 30A-123.45", assigneeId: staff.id, projectId: project.id });
  await addTask(admin, { title: "PO20260915" });
  const found = async (q) => (await list(`q=${encodeURIComponent(q)}`)).map(({ title }) => title);
  for (const q of ["staff cau giay", "30A12345", "12345", "30a-123.45"]) {
    expect(await found(q)).toEqual(["xe 30A-123.45"]);
  }
  for (const q of ["20260915", "po-2026.09.15"]) expect(await found(q)).toEqual(["PO20260915"]);
  await admin.patch(`/projects/${project.id}`, { name: "Long Biên" });
  await staff.patch("/me", { name: "Đặng Lan" });
  expect(await found("dang long")).toEqual(["xe 30A-123.45"]);
  expect([...(await found("staff")), ...(await found("giay"))]).toEqual([]);
});
