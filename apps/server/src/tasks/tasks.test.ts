import { expect, test } from "bun:test";
import fc from "fast-check";
import { startWorld } from "../testing/world";

const titles = async ({ admin, companyId }, query) =>
  (await admin.all(`/tasks?companyId=${companyId}&limit=1&${query}`)).map(({ title }) => title);

test("search ignores case and accents, and puts the typed accents first", async () => {
  const world = await startWorld();
  for (const title of ["Sửa Đường ống", "Gặp anh Dương", "Gọi chị Đặng", "Điều hòa", "Hoa quả"]) {
    await world.addTask(world.admin, { title });
  }
  const search = (q, rest = "") => titles(world, `q=${encodeURIComponent(q)}${rest}`);
  expect(await search("dang")).toEqual(["Gọi chị Đặng"]);
  expect(await search("đường")).toEqual(["Sửa Đường ống", "Gặp anh Dương"]);
  expect(await search("hoà".normalize("NFD"))).toEqual(["Điều hòa", "Hoa quả"]);
  expect(await search("DUO su")).toEqual(["Sửa Đường ống"]);
  expect(await search("dương", "&sort=due")).toEqual(["Gặp anh Dương", "Sửa Đường ống"]);
  for (const text of [`"dang" OR * NOT`, "dang'); --", "dang:* | !hoa", "x".repeat(200)]) {
    expect((await search(text)).length).toBeLessThan(2);
  }
});

test("search follows edits and deletions", async () => {
  const world = await startWorld();
  const { id } = await world.addTask(world.admin, { title: "Alpha" });
  await world.admin.patch(`/tasks/${id}`, { title: "Beta", description: "HĐ-2027/15" });
  expect(await titles(world, "q=alpha")).toEqual([]);
  expect(await titles(world, "q=hd-2027/15")).toEqual(["Beta"]);
  await world.admin.delete(`/tasks/${id}`);
  expect(await titles(world, "q=beta")).toEqual([]);
  expect(await titles(world, "sort=due")).toEqual([]);
});

test("due dates sort with undated last, and fall overdue when their day ends", async () => {
  const world = await startWorld();
  const dues = {
    none: null,
    today: "2027-01-06",
    noon: "2027-01-06T12:00:00+07:00",
    old: "2027-01-05",
  };
  for (const [title, due] of Object.entries(dues)) await world.addTask(world.admin, { title, due });
  await world.addTask(world.admin, {
    title: "meeting",
    due: "2027-01-05",
    calendarKind: "meeting",
  });
  expect(await titles(world, "sort=due")).toEqual(["old", "meeting", "noon", "today", "none"]);
  world.clock.now = Date.parse("2027-01-06T23:59:59.999+07:00");
  expect(await titles(world, "sort=due&overdue=true")).toEqual(["old", "noon"]);
  world.clock.now += 1;
  expect(await titles(world, "sort=due&overdue=true")).toEqual(["old", "noon", "today"]);
});

test("a calendar month lists what spans it or repeats through it", async () => {
  const world = await startWorld();
  const add = (title, fields) => world.addTask(world.admin, { title, ...fields });
  await add("trip", { calendarKind: "trip", start: "2026-02-27", due: "2026-03-01" });
  await add("weekly", { calendarKind: "meeting", start: "2026-01-05", repeat: { every: "week" } });
  await add("ended", {
    calendarKind: "meeting",
    start: "2026-01-05",
    repeat: { every: "week", until: "2026-03-01" },
  });
  await add("later", { due: "2026-04-01" });
  await add("undated", {});
  expect(await titles(world, "occursFrom=2026-03-01&occursTo=2026-03-31")).toEqual([
    "weekly",
    "trip",
  ]);
});

test("a repeat makes exactly one next task, with its checklist unticked", async () => {
  const { admin, companyId, join, addTask } = await startWorld();
  const staff = await join("staff");
  const task = await addTask(admin, {
    assigneeId: staff.id,
    due: "2027-01-31",
    repeat: { every: "month" },
  });
  await staff.post("/checklist-items", { companyId, taskId: task.id, text: "Step", done: true });
  const setStatus = (who, { id }, status) => who.patch(`/tasks/${id}`, { status });
  const open = () => staff.all(`/tasks?companyId=${companyId}&status=todo`);

  await Promise.all([setStatus(staff, task, "done"), setStatus(admin, task, "done")]);
  await setStatus(staff, task, "todo");
  await setStatus(staff, task, "done");
  const [next, ...others] = await open();
  expect(others).toEqual([]);
  expect(next).toMatchObject({ due: "2027-02-28", creatorId: admin.id, completedAt: null });
  const items = await staff.all(`/checklist-items?companyId=${companyId}&taskId=${next.id}`);
  expect(items).toMatchObject([{ text: "Step", done: false }]);
  await setStatus(staff, next, "done");
  expect(await open()).toMatchObject([{ due: "2027-03-31" }]);
});

test("history says who changed what", async () => {
  const { admin, join, addTask } = await startWorld();
  const staff = await join("staff");
  const { id } = await addTask(staff, { title: "Old" });
  await admin.patch(`/tasks/${id}`, { title: "New", important: false });
  await admin.patch(`/tasks/${id}`, { title: "Overtaken", updatedAt: "2020-01-01T00:00:00Z" });
  expect((await staff.get(`/tasks/${id}/history`)).items).toMatchObject([
    { action: "created", userId: staff.id, userName: "staff" },
    { action: "changed", userName: "Admin", changes: [{ field: "title", from: "Old", to: "New" }] },
  ]);
});

test("any filters that each match a task find it together, whichever index they lead to", async () => {
  const { admin, companyId, join, addCompany, addTask } = await startWorld();
  const [staff, child] = [await join("staff"), await addCompany("Child")];
  await join("manager", child, staff.email);
  const project = await admin.post("/projects", { companyId, name: "P" });
  const common = { title: "Việc", projectId: project.id, assigneeId: staff.id, due: "2027-01-05" };
  await addTask(admin, common);
  await addTask(admin, { ...common, status: "done" });
  const filters = fc.subarray([
    `companyId=${child}`,
    `projectId=${project.id}`,
    `assigneeId=${staff.id}`,
    "from=2027-01-01",
    "to=2027-01-31",
    "occursFrom=2027-01-05",
    "q=việc",
    "sort=due",
  ]);
  const state = fc.constantFrom("overdue=true", "completedFrom=2027-01-06", "status=done");
  const cases = fc.tuple(fc.constantFrom(admin, staff), filters, state);
  for (const [who, some, one] of fc.sample(cases, { seed: 1, numRuns: 300 })) {
    expect(await who.all(`/tasks?companyId=${companyId}&${[...some, one].join("&")}`)).toHaveLength(
      1,
    );
  }
}, 60_000);
