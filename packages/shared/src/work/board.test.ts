import { expect, test } from "vitest";
import { boardOf } from "./board";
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
