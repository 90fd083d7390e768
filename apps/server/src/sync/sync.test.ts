import { expect, test } from "bun:test";
import { execute } from "../db/migrations";
import { markPastTasks } from "../records/past";
import { startWorld } from "../testing/world";

/** A phone in brief: it pulls in small pages and keeps what it is given. */
function follow(who, companyId) {
  const phone = { held: new Map(), cursor: "", resets: 0, removals: [] };
  phone.page = async () => {
    const page = await who.get(`/sync?companyId=${companyId}&limit=2&cursor=${phone.cursor}`);
    if (page.reset) {
      phone.resets++;
      phone.held.clear();
    }
    for (const { type, id, record } of page.changes) {
      if (record) phone.held.set(id, { ...record, kind: type });
      else phone.removals.push(phone.held.delete(id) && id);
    }
    phone.cursor = page.cursor;
    return page.more;
  };
  phone.pull = async (...types) => {
    while (await phone.page());
    const records = [...phone.held.values()].filter(({ kind }) => types.includes(kind));
    return records.map((record) => record.title ?? record.text ?? record.name).sort();
  };
  return phone;
}

test("a task and its comments arrive with an assignment and leave with it", async () => {
  const { admin, companyId, join, addTask } = await startWorld();
  const staff = await join("staff");
  const phone = follow(staff, companyId);
  const task = await addTask(admin, { title: "Task" });
  const comment = (text) => admin.post("/comments", { companyId, taskId: task.id, text });
  const early = await comment("Early");
  expect(await phone.pull("tasks", "comments")).toEqual([]);

  await admin.patch(`/tasks/${task.id}`, { assigneeId: staff.id });
  expect(await phone.pull("tasks", "comments")).toEqual(["Early", "Task"]);
  expect(await follow(staff, companyId).pull("tasks", "comments")).toEqual(["Early", "Task"]);

  await admin.patch(`/tasks/${task.id}`, { assigneeId: admin.id });
  await comment("Not for them");
  expect(await phone.pull("tasks", "comments")).toEqual([]);
  expect(phone.removals).toEqual([task.id, early.id]);
});

test("changes made during a first pull still arrive", async () => {
  const { admin, companyId, addTask } = await startWorld();
  const [a, b, , d] = [
    await addTask(admin, { title: "a" }),
    await addTask(admin, { title: "b" }),
    await addTask(admin, { title: "c" }),
    await addTask(admin, { title: "d" }),
  ];
  const phone = follow(admin, companyId);
  await phone.page();
  await admin.delete(`/tasks/${a.id}`);
  await admin.delete(`/tasks/${b.id}`);
  await admin.patch(`/tasks/${d.id}`, { title: "d2" });
  await addTask(admin, { title: "e" });
  expect(await phone.pull("tasks")).toEqual(["c", "d2", "e"]);
});

test.each(["staff", "manager"])(
  "a %s's first pull leaves out what closed long ago",
  async (role) => {
    const { companyId, join, addTask } = await startWorld();
    const who = await join(role);
    const old = await addTask(who, {
      title: "Old",
      status: "done",
      completedAt: "2026-09-01T00:00:00Z",
    });
    await who.post("/comments", { companyId, taskId: old.id, text: "Old comment" });
    await addTask(who, { title: "Recent", status: "done", completedAt: "2026-12-01T00:00:00Z" });
    await addTask(who, { title: "Open", due: "2020-01-01" });
    await addTask(who, { title: "Past meeting", calendarKind: "meeting", start: "2026-01-05" });
    await addTask(who, {
      title: "Weekly",
      calendarKind: "meeting",
      start: "2026-01-05",
      repeat: { every: "week" },
    });

    const phone = follow(who, companyId);
    expect(await phone.pull("tasks", "comments")).toEqual(["Open", "Recent", "Weekly"]);
    await who.patch(`/tasks/${old.id}`, { status: "todo" });
    expect(await phone.pull("tasks", "comments")).toEqual([
      "Old",
      "Old comment",
      "Open",
      "Recent",
      "Weekly",
    ]);
  },
);

test("a change of role resets the cursor, and nothing else does", async () => {
  const { admin, companyId, join, memberId, addTask } = await startWorld();
  const manager = await join("manager");
  await addTask(admin);
  const phone = follow(manager, companyId);
  expect(await phone.pull("tasks")).toHaveLength(1);
  await join("staff");
  await manager.patch("/me", { name: "Renamed" });
  expect(await phone.pull("members")).toEqual(["Admin", "Renamed", "staff"]);
  expect(phone.resets).toBe(0);
  await admin.patch(`/members/${await memberId(manager)}`, { role: "staff" });
  expect(await phone.pull("tasks")).toEqual([]);
  expect(phone.resets).toBe(1);
});

test("a member company's pull has the group's directory, articles and leaders, and no more", async () => {
  const { admin, companyId, join, addCompany } = await startWorld();
  await join("sales");
  const child = await addCompany("Child");
  await join("manager");
  await admin.post("/directory-entries", { companyId, name: "Entry", position: "P" });
  const article = { section: "company", bodyMarkdown: "B" };
  await admin.post("/handbook-articles", { ...article, title: "Group's" });
  await admin.post("/handbook-articles", { ...article, title: "Parent's", companyId });
  const phone = follow(await join("staff", child), child);
  expect(await phone.pull("directory-entries", "handbook-articles")).toEqual(["Entry", "Group's"]);
  expect(await phone.pull("members")).toEqual(["Admin", "manager", "staff"]);
  expect(await admin.all(`/members?companyId=${child}`)).toHaveLength(1);
});

test("tasks marked as past stay out of a first pull, and return whole when reopened", async () => {
  const { admin, clock, companyId, join, addTask, server } = await startWorld();
  const staff = await join("staff");
  const closed = { assigneeId: staff.id, status: "done" };
  const imported = await addTask(admin, {
    ...closed,
    title: "imported",
    completedAt: "2020-01-01T00:00:00Z",
  });
  const aged = await addTask(admin, {
    ...closed,
    title: "aged",
    completedAt: "2026-11-01T00:00:00Z",
  });
  await addTask(admin, { ...closed, title: "recent" });
  await addTask(admin, { assigneeId: staff.id, title: "open" });
  for (const { id, title } of [imported, aged]) {
    await admin.post("/comments", { companyId, taskId: id, text: `on ${title}` });
  }
  const firstPulls = () =>
    Promise.all([admin, staff].map((who) => follow(who, companyId).pull("tasks", "comments")));

  clock.now += 60 * 86_400_000;
  await markPastTasks(server.services.db, clock.now);
  const marked = await execute(
    server.services.db,
    `select n from records where "isPast" = 1 and type != 'notices'`,
  );
  expect(marked).toHaveLength(4);
  expect(await firstPulls()).toEqual(Array(2).fill(["open", "recent"]));

  for (const { id } of [imported, aged]) {
    await admin.patch(`/tasks/${id}`, { important: true });
    await admin.patch(`/tasks/${id}`, { status: "todo" });
  }
  const everything = ["aged", "imported", "on aged", "on imported", "open", "recent"];
  expect(await firstPulls()).toEqual([everything, everything]);
});
