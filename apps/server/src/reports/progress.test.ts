import { expect, test } from "bun:test";
import { countOf, figureQuery, MEASURE_NAMES } from "@nhip/shared/api/report";
import { queryString } from "@nhip/shared/api/taskQuery";
import { addDays } from "@nhip/shared/days";
import { briefOf, briefRanges } from "@nhip/shared/report/brief";
import { momentsIn } from "@nhip/shared/work/placement";
import fc from "fast-check";
import { outcome } from "../testing/client";
import { START, startWorld } from "../testing/world";

test("the percentage leaves out cancelled tasks, and is null with nothing to count", async () => {
  const { admin, companyId, addTask } = await startWorld();
  const path = `/reports/progress?companyId=${companyId}`;
  const percent = async () => (await admin.get(path)).total.percent;
  expect(await percent()).toBeNull();
  await addTask(admin, { status: "cancelled" });
  expect(await percent()).toBeNull();
  await addTask(admin, { status: "done" });
  await addTask(admin, { status: "done" });
  expect(await percent()).toBe(100);
  await addTask(admin);
  expect(await percent()).toBe(67);
  expect(await outcome(admin.send("GET", `${path}&from=2027-02-01&to=2027-01-01`))).toBe(
    "400 invalid to",
  );
});

// The expected figures use `Intl` and plain filters, and none of the rules under test.
function plainCounts(tasks, zones, query, now) {
  const dayOf = (value, task) =>
    value.length === 10
      ? value
      : new Date(value).toLocaleDateString("sv", { timeZone: zones[task.companyId] });
  const isLateAt = (task, time) =>
    task.due !== null &&
    ["task", "work"].includes(task.calendarKind) &&
    (task.due.length === 10 ? dayOf(time, task) > task.due : new Date(time) > new Date(task.due));
  const isHeld = (task) =>
    ["meeting", "trip"].includes(task.calendarKind) &&
    ["todo", "doing"].includes(task.status) &&
    dayOf(task.due ?? task.start ?? "9999-12-31", task) < dayOf(now, task);
  const counted = tasks.filter((task) => {
    const day = dayOf(task.due ?? task.start ?? task.createdAt, task);
    return (
      query.companyId.includes(task.companyId) &&
      (query.kinds ?? ["task", "work"]).includes(task.calendarKind) &&
      (!query.type || task.type === query.type) &&
      (!query.projectId || (task.projectId ?? "none") === query.projectId) &&
      day >= (query.from ?? "0") &&
      day <= (query.to ?? "9")
    );
  });
  const [todo, doing, done, cancelled] = ["todo", "doing", "done", "cancelled"].map((status) =>
    counted.filter((task) => (isHeld(task) ? "done" : task.status) === status),
  );
  const live = counted.length - cancelled.length;
  return {
    todo: todo.length,
    doing: doing.length,
    done: done.length,
    cancelled: cancelled.length,
    overdue: [...todo, ...doing].filter((task) => isLateAt(task, new Date(now).toISOString()))
      .length,
    doneLate: done.filter((task) => isLateAt(task, task.completedAt)).length,
    percent: live === 0 ? null : Math.round((done.length * 100) / live),
  };
}

const day = fc
  .oneof(fc.integer({ min: -6, max: 3 }), fc.constantFrom(-400, -120))
  .map((days) => addDays("2027-01-06", days));
const instant = (min, max) =>
  fc.integer({ min, max }).map((hours) => new Date(START + hours * 3_600_000).toISOString());
const when = fc.oneof(day, instant(-150, 70));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const kind = fc.constantFrom("task", "task", "work", "meeting", "trip");
const status = fc.constantFrom("todo", "doing", "done", "done", "cancelled");
const zone = fc.constantFrom(
  "Asia/Ho_Chi_Minh",
  "Pacific/Kiritimati",
  "America/St_Johns",
  "Pacific/Pago_Pago",
);

const round = fc.record({
  zone,
  hoursPass: fc.nat(3),
  added: fc.array(
    fc.record({
      company: fc.nat(1),
      hasProject: fc.boolean(),
      isOwn: fc.boolean(),
      dates: fc.oneof(
        fc.constant({}),
        fc.record({ due: when }),
        fc.record({ due: when }),
        fc.record({ start: when }),
      ),
      fields: fc.record({
        status,
        calendarKind: kind,
        type: fc.constantFrom(null, "none", "Kế toán & thuế"),
        blockedReason: fc.constantFrom(null, null, "Chờ hồ sơ"),
        completedAt: instant(-150, 0),
        updatedAt: instant(-150, 0),
      }),
    }),
    { minLength: 4, maxLength: 12 },
  ),
  edits: fc.array(
    fc.tuple(fc.nat(), fc.option(fc.record({ status, due: when, start: fc.constant(null) }))),
    { maxLength: 4 },
  ),
  companies: fc.subarray([0, 1], { minLength: 1 }),
  range: fc.tuple(day, day).chain((days) => {
    const [from, to] = days.sort();
    return fc.constantFrom({ from, to }, { from, to }, { from }, { to }, {});
  }),
  kinds: maybe(fc.uniqueArray(kind, { minLength: 1 })),
  type: fc.constantFrom(undefined, undefined, undefined, "Kế toán & thuế"),
  team: fc.constantFrom(undefined, undefined, undefined, "none", "first"),
  project: fc.constantFrom(undefined, undefined, undefined, "none", "first"),
});

test("the report equals a plain count, and each figure the length of the list it opens", async () => {
  const { admin, clock, companyId, addCompany, join } = await startWorld();
  const companies = [companyId, await addCompany("Child")];
  const manager = await join("manager");
  const projects = await Promise.all(
    companies.map((companyId) => admin.post("/projects", { companyId, name: "P" })),
  );
  const zones = { [companies[0]]: "Asia/Ho_Chi_Minh", [companies[1]]: "Asia/Ho_Chi_Minh" };
  const team = await admin.post("/teams", { companyId, name: "Kho" });
  const { items: members } = await admin.get(`/members?companyId=${companyId}`);
  const { id: memberId } = members.find(({ userId }) => userId === manager.id);
  await admin.patch(`/members/${memberId}`, { teamId: team.id });
  const teamOf = (task) =>
    task.companyId === companyId && task.assigneeId === manager.id ? team.id : null;
  const tasks = [];

  // The rounds share one server, so that each report also has to catch up with the edits before it.
  for (const [index, step] of fc.sample(round, { seed: 20_270_106, numRuns: 24 }).entries()) {
    clock.now += step.hoursPass * 3_600_000;
    if (index % 3 === 0) {
      const { id, timeZone } = await admin.patch(`/companies/${companies[index % 2]}`, {
        timeZone: step.zone,
      });
      zones[id] = timeZone;
    }
    const items = step.added.map(({ company, hasProject, isOwn, dates, fields }) => ({
      companyId: companies[company],
      title: "T",
      projectId: hasProject ? projects[company].id : null,
      assigneeId: isOwn ? admin.id : manager.id,
      ...dates,
      ...fields,
    }));
    tasks.push(...(await admin.post("/tasks/batch", { items })).items);
    for (const [pick, changes] of step.edits) {
      const [{ id }] = tasks.splice(pick % tasks.length, 1);
      if (changes) tasks.push(await admin.patch(`/tasks/${id}`, changes));
      else await admin.delete(`/tasks/${id}`);
    }

    const query = {
      companyId: step.companies.map((company) => companies[company]),
      projectId: step.project === "first" ? projects[0].id : step.project,
      teamId: step.team === "first" ? team.id : step.team,
      kinds: step.kinds,
      type: step.type,
      ...step.range,
    };
    const report = await manager.get(`/reports/progress?${queryString(query)}`);
    const isInTeam = (task) => !query.teamId || query.teamId === (teamOf(task) ?? "none");
    const count = (some, scope = query) =>
      plainCounts(some.filter(isInTeam), zones, scope, clock.now);
    expect(report.total).toEqual(count(tasks));

    const figures = [[{ measure: "overdueBefore" }, report.overdueBefore]];
    const addFigures = (counts, rest) =>
      figures.push(
        ...MEASURE_NAMES.map((measure) => [{ measure, ...rest }, countOf(counts, measure)]),
      );
    addFigures(report.total, {});
    const lists = {
      byCompany: ["companyId"],
      byProject: ["projectId"],
      byTeam: ["teamId"],
      byPerson: ["assigneeId"],
      byMember: ["companyId", "assigneeId"],
      byType: ["type"],
    };
    const tasksOf = (row, keys) =>
      tasks.filter((task) =>
        keys.every((key) => (key === "teamId" ? teamOf(task) : task[key]) === row[key]),
      );
    for (const [list, keys] of Object.entries(lists)) {
      expect(report[list].reduce((sum, row) => sum + countOf(row, "all"), 0)).toBe(
        countOf(report.total, "all"),
      );
      for (const row of report[list]) {
        expect(row).toEqual({
          ...count(tasksOf(row, keys)),
          ...Object.fromEntries(keys.map((key) => [key, row[key]])),
        });
        addFigures(row, { row });
      }
    }
    const allTime = { ...query, from: undefined, to: undefined };
    expect(report.behind.reduce((sum, row) => sum + row.overdue, 0)).toBe(
      count(tasks, allTime).overdue,
    );
    for (const row of report.behind) figures.push([{ measure: "overdueNow", row }, row.overdue]);
    if (report.previous) {
      const { total, ...range } = report.previous;
      expect(total).toEqual(count(tasks, { ...query, ...range }));
      addFigures(total, { period: "previous" });
    }
    for (const { day, done } of report.trend)
      figures.push([{ measure: "completed", from: day, to: day }, done]);
    figures.push([
      { measure: "completed", ...report.trendRange },
      report.trend.reduce((sum, { done }) => sum + done, 0),
    ]);

    for (const [figure, value] of figures) {
      const listed = await manager.all(`/tasks?${queryString(figureQuery(query, figure))}`);
      expect({ figure, value: listed.length }).toEqual({ figure, value });
    }

    // The phone names the work, and the server must list the same.
    const momentOf = momentsIn(
      clock.now,
      companies.map((id) => ({ id, timeZone: zones[id] })),
    );
    const ranges = briefRanges(report.previous ? step.range : null, momentOf({ companyId }).today);
    const brief = briefOf(tasks, { query, ranges, momentOf, teamOf, isManaged: () => true });
    const plain = { ...query, kinds: undefined, type: undefined };
    const list = (figure, scope = plain) =>
      manager.all(`/tasks?${queryString(figureQuery(scope, figure))}`);
    const open = await list({ measure: "open" }, { ...plain, from: undefined, to: undefined });
    const late = await list({ measure: "overdueNow" });
    const soon = await list({ measure: "open" }, { ...plain, ...ranges.next });
    const idsOf = (parts) => Object.values(parts).map((part) => part.map(({ id }) => id).sort());
    expect(idsOf(brief)).toEqual(
      idsOf({
        finished: await list({ measure: "completed", ...ranges.finished }),
        waiting: open.filter(({ review }) => review === "waiting"),
        late,
        blocked: open.filter(({ blockedReason }) => blockedReason),
        next: soon.filter(({ id, due }) => due && !late.some((task) => task.id === id)),
      }),
    );
  }
}, 120_000);

test("a range has no period before it if that would start before the year 0", async () => {
  const { admin, companyId } = await startWorld();
  const previousOf = async (range) =>
    (await admin.get(`/reports/progress?companyId=${companyId}&${range}`)).previous;
  expect(await previousOf("from=0020-02-28&to=2027-01-06")).toBeNull();
  expect(await previousOf("from=0020-01-01&to=2026-12-31")).toBeNull();
  expect(await previousOf("from=0020-01-01&to=0020-12-31")).toMatchObject({ from: "0019-01-01" });
});
