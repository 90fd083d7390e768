import { expect, test } from "vitest";
import { EMPTY_INBOX, MAX_HEARD, MAX_NOTICES, unheard, withNotices } from "./inbox";
import { commentNotice, isWorthTelling, taskNotice } from "./notices";

const [monday, tuesday, friday] = ["04", "05", "08"].map((day) => `2027-01-${day}T02:00:00.000Z`);
const task = {
  id: "t",
  status: "todo",
  creatorId: "boss",
  assigneeId: "lan",
  assignedById: "boss",
  participantIds: ["hung"],
  createdAt: monday,
  assignedAt: tuesday,
  updatedAt: tuesday,
};

test("only the assignee and participants hear of a task, and not of their own doing", () => {
  expect(["lan", "hung", "boss", "mai"].map((user) => taskNotice(task, user)?.kind)).toEqual([
    "assigned",
    "invited",
    undefined,
    undefined,
  ]);
  expect(taskNotice({ ...task, assignedById: "lan" }, "lan")).toBeUndefined();
});

test("the next task of a repeat is no new assignment", () => {
  expect(taskNotice({ ...task, createdAt: friday }, "lan")).toBeUndefined();
});

test("an edit to a task from the first pull is no news, but getting it back is", () => {
  const inbox = withNotices(EMPTY_INBOX, [taskNotice(task, "lan")], []);
  expect(inbox.items).toEqual([]);
  expect(unheard(inbox, [taskNotice({ ...task, updatedAt: friday }, "lan")])).toEqual([]);
  expect(unheard(inbox, [taskNotice({ ...task, assignedAt: friday }, "lan")])).toHaveLength(1);
});

test("an assignment made offline is news although it is older than the last one heard", () => {
  const inbox = withNotices(EMPTY_INBOX, [taskNotice({ ...task, assignedAt: friday }, "lan")], []);
  expect(unheard(inbox, [taskNotice({ ...task, id: "late" }, "lan")])).toHaveLength(1);
});

test("comments from before a handover, and closed tasks, are not told", () => {
  const comment = (createdAt) =>
    commentNotice({ id: "c", taskId: "t", creatorId: "boss", createdAt });
  expect(isWorthTelling(comment(monday), task, "lan")).toBe(false);
  expect(isWorthTelling(comment(friday), task, "lan")).toBe(true);
  expect(isWorthTelling(taskNotice(task, "lan"), { ...task, status: "done" }, "lan")).toBe(false);
});

test("the inbox is bounded, and what it has forgotten does not come back", () => {
  const notices = Array.from({ length: 2000 }, (_, index) => ({ id: `n${index}`, at: index + 1 }));
  const inbox = withNotices(EMPTY_INBOX, notices, notices);
  expect([inbox.items.length, inbox.heard.length]).toEqual([MAX_NOTICES, MAX_HEARD]);
  expect(inbox.items[0]).toEqual({ id: "n1999", at: 2000, read: false });
  expect(unheard(inbox, notices)).toEqual([]);
});
