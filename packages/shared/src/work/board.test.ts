import { expect, test } from "vitest";
import { boardOf, inShownOrder } from "./board";
import { momentIn } from "./placement";
import { ME, testTask, ZONE } from "./testTask";

test("a board groups, sorts and counts the tasks in scope", () => {
  const tasks = [
    { id: "tonight", due: "2027-01-06", important: true },
    { id: "afternoon", due: "2027-01-06T14:00:00+07:00" },
    { id: "late", due: "2027-01-05", assigneeId: "lan" },
    { id: "finished", due: "2027-01-05", status: "done", important: true },
    { id: "elsewhere", companyId: "other" },
  ].map(testTask);
  const scope = { companyId: [tasks[0].companyId] };
  const at = (time) => {
    const moment = momentIn(Date.parse(`2027-01-06T${time}+07:00`), ZONE);
    const { groups, counts } = boardOf(tasks, { scope, userId: ME, moment });
    const ids = Object.entries(groups).map(([group, own]) => [group, own.map(({ id }) => id)]);
    return { ...counts, ...Object.fromEntries(ids), late: counts.overdue };
  };
  expect(at("12:00")).toMatchObject({
    overdue: ["late"],
    today: ["afternoon", "tonight"],
    undated: [],
    done: ["finished"],
    mine: 2,
    important: 1,
    late: 1,
  });
  expect(at("15:00")).toMatchObject({ overdue: ["late", "afternoon"], late: 2 });
});

test("finished work is put in order only when it is shown, newest first", () => {
  const tasks = ["02", "04", "03"].map((day) =>
    testTask({ id: day, status: "done", completedAt: `2027-01-${day}T03:00:00.000Z` }),
  );
  const moment = momentIn(Date.parse("2027-01-06T12:00+07:00"), ZONE);
  const setting = { scope: { companyId: [tasks[0].companyId] }, userId: ME, moment };
  const shown = inShownOrder("done", boardOf(tasks, setting).groups.done, setting);
  expect(shown.map(({ id }) => id)).toEqual(["04", "03", "02"]);
});
