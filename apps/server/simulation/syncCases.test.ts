import { afterEach, beforeEach, expect, test } from "bun:test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { postponedTo } from "@nhip/shared/work/postpone";
import { backUp } from "../src/backup/backup";
import { restore } from "../src/backup/restore";
import { Office } from "./office";
import { Phone } from "./phone";

const HOUR = 3_600_000;
let office, companyId, lan, a, b;

async function phoneOf(name, person) {
  const phone = new Phone(name, office);
  await phone.launch();
  await phone.signIn(person.login);
  await phone.sync();
  return phone;
}

const tasksOf = (phone) => phone.store.records("tasks");
const onServer = (type = "tasks") => office.list(office.admin, type, companyId);
const connect = (phone) => (phone.carry = (call) => office.serve(call));
const disconnect = (phone) => (phone.carry = () => Promise.reject(new Error("offline")));

async function sharedTask() {
  const task = await tasksOf(a).create({ companyId, title: "Báo giá", assigneeId: lan.userId });
  await a.sync();
  await b.sync();
  return task.id;
}

beforeEach(async () => {
  office = await Office.open();
  [companyId] = office.companyIds;
  lan = await office.hire("lan@example.com", "staff");
  a = await phoneOf("a", office.admin);
  b = await phoneOf("b", lan);
});

afterEach(() => office.close());

test("a create whose reply is lost and that is retried makes one task", async () => {
  await tasksOf(a).create({ companyId, title: "Once" });
  a.carry = (call) => office.serve(call).then(() => Promise.reject(new Error("lost")));
  expect(await a.sync()).toBe(false);
  connect(a);
  expect(await a.sync()).toBe(true);
  expect(await onServer()).toHaveLength(1);
  expect(await tasksOf(a).load()).toEqual(await onServer());
});

test("one completes a task and another, offline, retitles it: done and retitled", async () => {
  const id = await sharedTask();
  await tasksOf(a).update(id, { status: "done" });
  await a.sync();
  office.now += HOUR;
  await tasksOf(b).update(id, { title: "Báo giá mới" });
  await b.sync();
  await a.sync();
  for (const phone of [a, b]) {
    expect(tasksOf(phone).get(id)).toMatchObject({ status: "done", title: "Báo giá mới" });
  }
});

test("a task added an hour ago offline and one added online both arrive, in order", async () => {
  disconnect(a);
  await tasksOf(a).create({ companyId, title: "A" });
  await a.sync();
  office.now += HOUR;
  connect(a);
  await tasksOf(a).create({ companyId, title: "B" });
  await a.sync();
  expect((await onServer()).map(({ title }) => title).sort()).toEqual(["A", "B"]);
});

test("edit, delete, go offline, restart: it stays gone, and beats a later edit", async () => {
  const id = await sharedTask();
  await tasksOf(a).update(id, { title: "Edited" });
  await tasksOf(a).remove(id);
  disconnect(a);
  await a.launch();
  expect(await tasksOf(a).load()).toEqual([]);

  office.now += HOUR;
  await tasksOf(b).update(id, { description: "Too late" });
  connect(a);
  await a.sync();
  await b.sync();
  expect([await onServer(), await tasksOf(b).load()]).toEqual([[], []]);
  expect(await b.store.refused.load()).toMatchObject([
    { label: "Báo giá", fields: { description: "Too late" } },
  ]);
});

test("the later edit wins by the server's clock, whatever the phones' clocks say", async () => {
  a.clockSkew = 5 * HOUR;
  b.clockSkew = -5 * HOUR;
  const id = await sharedTask();
  await Promise.all([a.launch(), b.launch()]);
  office.now += HOUR;
  await tasksOf(a).update(id, { title: "Earlier" });
  office.now += HOUR;
  await tasksOf(b).update(id, { title: "Later", status: "done" });
  const completedAt = new Date(office.now).toISOString();
  office.now += HOUR;
  await b.sync();
  await a.sync();
  expect(await onServer()).toMatchObject([{ title: "Later", completedAt }]);
});

test("a refused create is taken back with what depends on it, and blocks nothing else", async () => {
  const project = await b.store.records("projects").create({ companyId, name: "Not allowed" });
  const task = await tasksOf(b).create({ companyId, title: "In it", projectId: project.id });
  await b.store.records("comments").create({ companyId, taskId: task.id, text: "About it" });
  await tasksOf(b).create({ companyId, title: "Apart" });
  expect(await b.sync()).toBe(true);

  await b.launch();
  expect((await tasksOf(b).load()).map(({ title }) => title)).toEqual(["Apart"]);
  const refused = await b.store.refused.load();
  expect(refused.map(({ label }) => label).sort()).toEqual(["About it", "In it", "Not allowed"]);
  expect(new Set(refused.map(({ reason }) => reason)).size).toBe(1);
});

test.each([429, 503])("an edit that gets a %d waits and is sent later", async (status) => {
  await tasksOf(a).create({ companyId, title: "Patient" });
  const text = JSON.stringify({ error: { code: "unavailable", message: "Later" } });
  a.carry = async (call) => (call.method === "POST" ? { status, text } : office.serve(call));
  expect(await a.sync()).toBe(false);
  expect(a.session.reports.status$.problem.peek()).toBe("Later");
  connect(a);
  await a.sync();
  expect(await onServer()).toHaveLength(1);
});

test("a long-closed task is pruned with its comments, and can be fetched and edited", async () => {
  const id = await sharedTask();
  await tasksOf(b).update(id, { status: "done" });
  await b.store.records("comments").create({ companyId, taskId: id, text: "Sent" });
  for (const days of [0, 50, 50]) {
    office.now += days * 24 * HOUR;
    await b.sync();
  }
  expect([await tasksOf(b).load(), await b.store.records("comments").load()]).toEqual([[], []]);

  await b.session.current.syncer.adoptTask(id);
  expect(await b.store.records("comments").load()).toMatchObject([{ text: "Sent" }]);
  await tasksOf(b).update(id, { status: "todo" });
  await b.sync();
  expect(await tasksOf(b).load()).toMatchObject([{ id, completedAt: null }]);
});

test("a first pull that is cut off resumes where it stopped", async () => {
  const items = Array.from({ length: 5 }, (_, n) => ({ companyId, title: `Task ${n}` }));
  await office.ask(office.admin, "POST", "/tasks/batch", { items });
  const phone = new Phone("new", office);
  await phone.launch();
  await phone.signIn(office.admin.login);
  const received = [];
  phone.session.reports.pulls.add(({ changes }) => received.push(...changes.map(({ id }) => id)));
  let pages = 0;
  phone.carry = async (call) => {
    if (!call.url.includes("/sync")) return office.serve(call);
    if (++pages === 3) throw new Error("offline");
    return office.serve({ ...call, url: `${call.url}&limit=2` });
  };
  expect([await phone.sync(), await phone.sync()]).toEqual([false, true]);
  expect(await tasksOf(phone).load()).toHaveLength(5);
  expect(new Set(received).size).toBe(received.length);
});

test("after the server is restored, a phone reloads and keeps its unsent edits", async () => {
  const id = await sharedTask();
  const folder = await mkdtemp(join(tmpdir(), "nhip-"));
  await backUp(office.server.services.db, join(folder, "backup"));
  await tasksOf(b).create({ companyId, title: "Made after the backup" });
  await tasksOf(b).update(id, { title: "Retitled after the backup" });
  await b.sync();
  await tasksOf(b).update(id, { description: "Unsent" });

  await restore(office.server.services.db, join(folder, "backup"));
  await rm(folder, { recursive: true });
  await b.signIn(lan.login);
  expect(await b.sync()).toBe(true);
  expect(await tasksOf(b).load()).toMatchObject([{ title: "Báo giá", description: "Unsent" }]);
});

test("offline skips, a day brought back and a new last day of one series all survive", async () => {
  const repeat = { every: "week", weekdays: [], until: null, skipped: ["2027-01-11"] };
  const meeting = { companyId, title: "Giao ban", calendarKind: "meeting", start: "2027-01-04" };
  const { id } = await tasksOf(a).create({ ...meeting, assigneeId: lan.userId, repeat });
  await a.sync();
  await b.sync();
  const edit = (phone, changes) => {
    office.now += HOUR;
    return tasksOf(phone).update(id, changes);
  };
  const skip = (phone, change) => {
    const { repeat } = tasksOf(phone).get(id);
    return edit(phone, { repeat: { ...repeat, skipped: change(repeat.skipped) } });
  };
  await skip(a, (days) => [...days, "2027-01-18"]);
  await skip(b, (days) => [...days, "2027-01-25"]);
  await skip(a, (days) => days.slice(1));
  await edit(b, { repeat: { ...tasksOf(b).get(id).repeat, until: "2027-06-30" } });
  for (const phone of [b, a, b]) await phone.sync();
  for (const phone of [a, b]) {
    expect(tasksOf(phone).get(id).repeat).toMatchObject({
      until: "2027-06-30",
      skipped: ["2027-01-18", "2027-01-25"],
    });
  }
});

test("a clock set back while offline dates no edit before the last contact", async () => {
  const id = await sharedTask();
  office.now += 24 * HOUR;
  await b.sync();
  const lastContact = new Date(office.now).toISOString();
  office.now += HOUR;
  b.clockSkew = -1000 * HOUR;
  await tasksOf(b).update(id, { status: "done" });
  await b.launch();
  await tasksOf(b).create({ companyId, title: "New" });
  await b.sync();
  expect(await tasksOf(b).load()).toContainEqual(
    expect.objectContaining({ title: "New", createdAt: lastContact }),
  );
  expect(tasksOf(b).get(id).completedAt).toBe(lastContact);
});

test("deleting what someone else has deleted is no refusal", async () => {
  const { id } = await tasksOf(b).create({ companyId, title: "Twice" });
  await b.sync();
  await office.ask(office.admin, "DELETE", `/tasks/${id}`);
  await tasksOf(b).remove(id);
  expect(await b.sync()).toBe(true);
  expect([await tasksOf(b).load(), await b.store.refused.load()]).toEqual([[], []]);
});

test.each(["POST", "PATCH", "DELETE"])("a proxy's own 200 confirms no %s", async (method) => {
  const id = await sharedTask();
  if (method === "POST") await tasksOf(a).create({ companyId, title: "New" });
  else await (method === "PATCH" ? tasksOf(a).update(id, { title: "New" }) : tasksOf(a).remove(id));
  const shown = await tasksOf(a).load();
  a.carry = async () => ({ status: 200, text: '{"status":"maintenance"}' });
  expect(await a.sync()).toBe(false);
  expect([a.store.outbox.size, tasksOf(a).all()]).toEqual([1, shown]);
  connect(a);
  await a.sync();
  const titles = (tasks) => tasks.map(({ title }) => title).sort();
  expect(titles(await onServer())).toEqual(titles(shown));
});

test("a task whose key is lost is pulled again, and the unsent edit to it is kept", async () => {
  const id = await sharedTask();
  const other = await sharedTask();
  await tasksOf(b).update(id, { title: "Unsent" });
  for (const key of b.entries.keys()) if (key.includes("records/tasks:")) b.entries.delete(key);
  await b.launch();
  await b.sync();
  expect([await tasksOf(b).find(id), await tasksOf(b).find(other)]).toMatchObject([
    { title: "Unsent" },
    { title: "Báo giá" },
  ]);
});

test("a sound cache is not pulled again after a launch", async () => {
  await tasksOf(a).remove(await sharedTask());
  await a.sync();
  await a.launch();
  const pages = [];
  a.session.reports.pulls.add((page) => pages.push(page));
  expect([await a.sync(), pages]).toEqual([true, []]);
});

/** `a` edits, and an hour later `b` does, both offline. Either may reach the server first. */
async function mergedEachWay(fields, first, second) {
  const outcomes = [];
  for (const order of [
    [a, b],
    [b, a],
  ]) {
    const task = await tasksOf(a).create({
      companyId,
      title: "T",
      assigneeId: lan.userId,
      ...fields,
    });
    await a.sync();
    await b.sync();
    office.now += HOUR;
    await tasksOf(a).update(task.id, first(task));
    office.now += HOUR;
    await tasksOf(b).update(task.id, second(task));
    for (const phone of [...order, ...order]) await phone.sync();
    expect([await a.store.refused.load(), await b.store.refused.load()]).toEqual([[], []]);
    expect(await tasksOf(a).find(task.id)).toEqual(await tasksOf(b).find(task.id));
    outcomes.push(tasksOf(a).get(task.id));
  }
  return outcomes;
}

const DATED = { start: "2027-02-05", due: "2027-02-12" };

test("one changes Start and another Due: both count, and History credits each with their own", async () => {
  const [start, due] = [{ start: "2027-02-06" }, { due: "2027-02-15" }];
  for (const task of await mergedEachWay(
    DATED,
    () => start,
    () => due,
  )) {
    expect(task).toMatchObject({ ...start, ...due });
    const { items } = await office.ask(office.admin, "GET", `/tasks/${task.id}/history`);
    const credits = items.flatMap(({ userId, changes }) =>
      changes.map((one) => [one.field, userId]),
    );
    expect(credits.sort()).toEqual([
      ["due", lan.userId],
      ["start", office.admin.userId],
    ]);
  }
});

test("dates that would be out of order together: the later edit's pair stands", async () => {
  const [start, due] = [() => ({ start: "2027-02-10" }), () => ({ due: "2027-02-08" })];
  const [dueLater, startLater] = [
    { ...DATED, ...due() },
    { ...DATED, ...start() },
  ];
  expect(await mergedEachWay(DATED, start, due)).toMatchObject([dueLater, dueLater]);
  expect(await mergedEachWay(DATED, due, start)).toMatchObject([startLater, startLater]);
});

test("postponing and a colleague's change to Repeat both count", async () => {
  const weekly = { due: "2027-02-12", repeat: { every: "week" } };
  const postpone = (task) => postponedTo(task, "2027-02-13", "Asia/Ho_Chi_Minh");
  const monthly = () => ({ repeat: { every: "month" } });
  const both = {
    due: "2027-02-13",
    repeat: { every: "month", postponed: { from: "2027-02-12", to: "2027-02-13" } },
  };
  expect(await mergedEachWay(weekly, monthly, postpone)).toMatchObject([both, both]);
  expect(await mergedEachWay(weekly, postpone, monthly)).toMatchObject([both, both]);
});

async function sharedSeries(fields) {
  const task = await tasksOf(a).create({
    companyId,
    title: "Giao ban",
    assigneeId: lan.userId,
    ...fields,
  });
  await a.sync();
  await b.sync();
  disconnect(b);
  return task.id;
}

const shownOn = async (phone) =>
  [...(await tasksOf(phone).load())].sort((x, y) => x.due.localeCompare(y.due));

async function settled() {
  connect(b);
  for (const phone of [a, b, a]) await phone.sync();
  for (const phone of [a, b]) expect(await phone.store.refused.load()).toEqual([]);
  expect(await shownOn(a)).toEqual(await shownOn(b));
  return shownOn(a);
}

test("a repeating task completed offline shows its next at once, and two people make one", async () => {
  const id = await sharedSeries({ due: "2099-01-05", repeat: { every: "week" } });
  await tasksOf(b).update(id, { status: "done" });
  const [, next] = await shownOn(b);
  expect(next).toMatchObject({ due: "2099-01-12", status: "todo", creatorId: office.admin.userId });
  await tasksOf(b).update(next.id, { title: "Edited offline" });
  await tasksOf(a).update(id, { status: "done" });
  expect(await settled()).toMatchObject([
    { status: "done" },
    { id: next.id, title: "Edited offline" },
  ]);

  await tasksOf(a).update(id, { status: "todo" });
  await tasksOf(a).remove(next.id);
  await a.sync();
  await tasksOf(a).update(id, { status: "done" });
  expect(await settled()).toMatchObject([
    { status: "done" },
    { due: "2099-01-12", title: "Giao ban" },
  ]);
});

test("two people edit parts of one series at once, and neither edit is lost", async () => {
  const id = await sharedSeries({
    calendarKind: "meeting",
    due: "2099-01-05",
    repeat: { every: "week" },
  });
  const edit = (phone, day, scope, changes) =>
    tasksOf(phone).update(id, { split: { day, scope, changes } });
  await edit(b, "2099-01-12", "one", { location: "Tầng 2" });
  await edit(b, "2099-02-02", "one", { location: "Tầng 3" });
  expect(await shownOn(b)).toHaveLength(3);
  await edit(a, "2099-01-12", "one", { due: "2099-01-13" });
  await edit(a, "2099-01-26", "following", { title: "Họp tuần" });
  expect(await settled()).toMatchObject([
    { repeat: { skipped: ["2099-01-12"], until: "2099-01-25" } },
    { due: "2099-01-13", location: "Tầng 2" },
    { due: "2099-01-26", title: "Họp tuần", repeat: { skipped: ["2099-02-02"], until: null } },
    { due: "2099-02-02", title: "Họp tuần", location: "Tầng 3" },
  ]);
});
