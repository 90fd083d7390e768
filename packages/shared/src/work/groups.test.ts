import { describe, expect, it } from "vitest";
import { boardOf } from "./board";
import { todaysTasks } from "./groups";
import { groupOf, inListOrder, momentIn } from "./placement";
import { ME, testTask, ZONE } from "./testTask";

/** A Wednesday. */
const at = (time) => momentIn(Date.parse(`2027-01-06T${time}+07:00`), ZONE);
const weekly = { every: "week", weekdays: [], until: null };
const titles = (tasks) => tasks.map(({ title }) => title);

describe("groupOf", () => {
  it.each([
    ["today", { due: "2027-01-06" }],
    ["today", { start: "2027-01-06", due: "2027-02-01" }],
    ["overdue", { due: "2027-01-05" }],
    ["overdue", { due: "2027-01-06T14:00:00+07:00" }],
    ["overdue", { due: "2026-12-30", repeat: weekly }],
    ["week", { due: "2027-01-10" }],
    ["week", { due: "2027-01-06T17:00:00Z" }],
    ["later", { due: "2027-01-11" }],
    ["undated", {}],
    ["undated", { start: "2027-01-01" }],
    ["done", { due: "2027-01-05", status: "cancelled" }],
    ["done", { calendarKind: "meeting", due: "2027-01-05" }],
    ["today", { calendarKind: "meeting", due: "2027-01-06T09:00:00+07:00" }],
    ["today", { calendarKind: "trip", start: "2027-01-04", due: "2027-01-09" }],
    ["today", { calendarKind: "meeting", start: "2026-01-07", repeat: weekly }],
    ["later", { calendarKind: "meeting", start: "2026-01-05", repeat: weekly }],
    ["today", { calendarKind: "trip", start: "2026-12-29", due: "2026-12-31", repeat: weekly }],
    [
      "done",
      { calendarKind: "meeting", start: "2026-01-07", repeat: { ...weekly, until: "2027-01-05" } },
    ],
  ])("at 15:00 is %s for %j", (group, fields) => {
    expect(groupOf(testTask(fields), at("15:00"))).toBe(group);
  });

  it("follows the clock for one and the same task", () => {
    const task = testTask({ due: "2027-01-06T14:00:00+07:00" });
    expect(groupOf(task, momentIn(Date.parse("2027-01-05T03:00Z"), ZONE))).toBe("week");
    expect(groupOf(task, at("13:59"))).toBe("today");
    expect(groupOf(task, at("14:01"))).toBe("overdue");
  });
});

it("orders by time, then importance", () => {
  const tasks = [
    testTask({ title: "plain", due: "2027-01-06" }),
    testTask({ title: "starred", due: "2027-01-06", important: true }),
    testTask({ title: "timed", due: "2027-01-06T16:00:00+07:00" }),
  ];
  expect(titles(inListOrder(tasks, () => at("15:00")))).toEqual(["timed", "starred", "plain"]);
});

it("counts unfinished work for each chip", () => {
  const tasks = [
    testTask({ due: "2027-01-05" }),
    testTask({ assigneeId: "lan", important: true }),
    testTask({ assigneeId: "lan", assignedById: "lan" }),
    testTask({ status: "done", important: true }),
  ];
  const scope = { companyId: [tasks[0].companyId] };
  const { counts } = boardOf(tasks, { scope, userId: ME, moment: at("15:00") });
  expect(counts).toEqual({ mine: 1, assigned: 1, overdue: 1, important: 1 });
});

it("finds today's work in each company by that company's clocks", () => {
  const companies = [
    { id: "hanoi", timeZone: ZONE },
    { id: "berlin", timeZone: "Europe/Berlin" },
  ];
  const others = { assigneeId: "lan", creatorId: "lan", due: "2027-01-06" };
  const tasks = [
    testTask({ title: "late in Hanoi", due: "2027-01-05" }),
    testTask({ title: "still due in Berlin", due: "2027-01-05", companyId: "berlin" }),
    testTask({ title: "invited", ...others, calendarKind: "meeting", participantIds: [ME] }),
    testTask({ title: "Lan's", ...others }),
    testTask({ title: "tomorrow", due: "2027-01-07" }),
    testTask({ title: "a company I left", due: "2027-01-06", companyId: "gone" }),
  ];
  const { overdue, today } = todaysTasks(tasks, ME, at("00:30").now, companies);
  expect(titles(overdue)).toEqual(["late in Hanoi"]);
  expect(titles(today).sort()).toEqual(["invited", "still due in Berlin"]);
});
