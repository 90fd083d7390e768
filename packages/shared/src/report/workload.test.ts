import { expect, test } from "vitest";
import { workloads } from "./workload";

const now = Date.parse("2027-01-06T15:00:00+07:00");
const scope = { companies: [{ id: "c", timeZone: "Asia/Ho_Chi_Minh" }] };
const tasks = [
  { due: "2027-01-05", projectId: "p" },
  { due: "2027-01-06" },
  { due: "2027-01-05", status: "done" },
  { due: "2027-01-05", calendarKind: "meeting" },
  { due: "2027-01-05", companyId: "other" },
].map((task) => ({
  companyId: "c",
  projectId: null,
  assigneeId: "lan",
  status: "todo",
  calendarKind: "task",
  ...task,
}));

test.each([
  [null, { open: 2, overdue: 1 }],
  ["p", { open: 1, overdue: 1 }],
  ["none", { open: 1, overdue: 0 }],
])("counts the company's open work in project %s", (projectId, load) => {
  expect([...workloads(tasks, { ...scope, projectId }, now)]).toEqual([["lan", load]]);
});
