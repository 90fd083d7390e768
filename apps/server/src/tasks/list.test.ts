import { expect, test } from "bun:test";
import { queryString } from "@nhip/shared/api/taskQuery";
import { addDays } from "@nhip/shared/days";
import { CALENDAR_KINDS, TASK_STATUSES } from "@nhip/shared/records/task";
import { countedStatus } from "@nhip/shared/work/held";
import { isOverdue, reportDay } from "@nhip/shared/work/rules";
import { dayIn, endOf } from "@nhip/shared/work/when";
import fc from "fast-check";
import { START, startWorld } from "../testing/world";

const day = fc.integer({ min: -4, max: 3 }).map((days) => addDays("2027-01-06", days));
const instant = fc
  .integer({ min: -100, max: 0 })
  .map((hours) => new Date(START + hours * 3_600_000).toISOString());
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "the pages of any list equal a plain filter and sort, in %s",
  async (timeZone) => {
    const { admin, companyId, join } = await startWorld();
    await admin.patch(`/companies/${companyId}`, { timeZone });
    const staff = await join("staff");
    const project = await admin.post("/projects", { companyId, name: "P" });
    // SQLite's indexes cannot tell these two apart.
    const alike = crypto.randomUUID().slice(0, 24) + project.id.slice(24);
    await admin.post("/projects", { companyId, id: alike, name: "Q" });
    const draft = fc.record({
      companyId: fc.constant(companyId),
      title: fc.constantFrom("thuong", "thuong", "thuong", "thuong hiem"),
      projectId: fc.constantFrom(null, project.id, alike),
      assigneeId: fc.constantFrom(admin.id, staff.id),
      status: fc.constantFrom(...TASK_STATUSES),
      calendarKind: fc.constantFrom(...CALENDAR_KINDS),
      due: fc.oneof(day, instant, fc.constant(null)),
      updatedAt: instant,
    });
    const drafts = fc.sample(draft, { seed: 1, numRuns: 400 });
    const { items: tasks } = await admin.post("/tasks/batch", { items: drafts });

    const dueOrder = (task) =>
      task.due ? endOf(task.due, timeZone) : 1e15 + Date.parse(reportDay(task, timeZone));
    const query = fc.record({
      projectId: maybe(fc.constant(project.id)),
      assigneeId: maybe(fc.constant(staff.id)),
      status: maybe(fc.subarray([...TASK_STATUSES], { minLength: 1 })),
      from: maybe(day),
      to: maybe(day),
      overdue: fc.constantFrom(undefined, undefined, true, false),
      q: fc.constantFrom(undefined, undefined, "thuong", "hiem"),
      sort: maybe(fc.constant("due")),
    });
    const cases = fc.tuple(fc.constantFrom(admin, admin, staff), query);
    for (const [who, asked] of fc.sample(cases, { seed: 2, numRuns: 150 })) {
      const wanted = tasks.filter(
        (task) =>
          (who === admin || task.assigneeId === staff.id) &&
          ["projectId", "assigneeId"].every((key) => !asked[key] || task[key] === asked[key]) &&
          (asked.status ?? TASK_STATUSES).includes(
            countedStatus(task, dayIn(START, timeZone), timeZone),
          ) &&
          reportDay(task, timeZone) >= (asked.from ?? "0") &&
          reportDay(task, timeZone) <= (asked.to ?? "9") &&
          asked.overdue !== !isOverdue(task, START, timeZone) &&
          task.title.includes(asked.q ?? ""),
      );
      if (asked.sort) wanted.sort((a, b) => dueOrder(a) - dueOrder(b));
      else wanted.reverse();
      const path = `/tasks?${queryString({ companyId: [companyId], limit: 13, ...asked })}`;
      expect({ asked, tasks: await who.all(path) }).toEqual({ asked, tasks: wanted });
    }
  },
  60_000,
);

test("a staff member's search follows a task from one assignee to the next", async () => {
  const { admin, companyId, join, addTask } = await startWorld();
  const people = [await join("staff"), await join("staff")];
  const { id } = await addTask(admin, { title: "Hợp đồng", assigneeId: people[0].id });
  const hits = (q) =>
    Promise.all(
      people.map(async (who) => (await who.all(`/tasks?companyId=${companyId}&q=${q}`)).length),
    );
  expect(await hits("hợp")).toEqual([1, 0]);
  await admin.patch(`/tasks/${id}`, { assigneeId: people[1].id });
  expect(await hits("hóp")).toEqual([0, 1]);
  expect(await hits(`§${people[1].id.slice(0, 8)}`)).toEqual([0, 0]);
});
