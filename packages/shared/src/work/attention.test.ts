import { expect, test } from "vitest";
import { needingAttention } from "./attention";
import { ME, testTask, ZONE } from "./testTask";

const now = Date.parse("2027-01-06T15:00:00+07:00");
const companies = [
  { id: "hanoi", parentGroupId: null, timeZone: ZONE },
  { id: "samoa", parentGroupId: "hanoi", timeZone: "Pacific/Pago_Pago" },
];
const given = (title, fields) =>
  testTask({ title, assigneeId: "lan", assignedById: "boss", ...fields });
const handedIn = { status: "doing", needsReview: true, review: "waiting", due: "2027-01-01" };
const tasks = [
  given("handed in", { ...handedIn, handedInAt: "2026-12-30T03:00:00Z" }),
  given("my own hand-in", { ...handedIn, assigneeId: ME }),
  given("asks for time", { companyId: "samoa", due: "2027-01-10", requestedDue: "2027-01-20" }),
  given("blocked", { assigneeId: "minh", blockedReason: "Chờ hồ sơ" }),
  given("late", { due: "2027-01-05" }),
  given("still the 5th there", { companyId: "samoa", due: "2027-01-05" }),
  given("done", { due: "2027-01-05", status: "done" }),
];

function titlesFor(post) {
  const me = { user: { id: ME }, companies, memberships: [{ companyId: "hanoi", ...post }] };
  return Object.values(needingAttention(tasks, me, now)).map((list) => list.map(({ id }) => id));
}

test("a director's lists cover the group, each company by its own clocks", () => {
  expect(titlesFor({ role: "manager" })).toEqual([
    ["handed in", "asks for time"],
    ["blocked"],
    ["late"],
  ]);
});

test("a department head's lists cover their team, and staff have none", () => {
  const head = { role: "manager", scope: "team", managedIds: [ME, "lan"] };
  expect(titlesFor(head)).toEqual([["handed in"], [], ["late"]]);
  expect(titlesFor({ role: "staff" })).toEqual([[], [], []]);
});
