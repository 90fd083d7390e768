import { expect, test } from "vitest";
import { inboxOf } from "./inbox";

const notice = (id, kind, day, taskIds) => ({
  id,
  kind,
  taskIds,
  commentId: null,
  at: `2027-01-0${day}T00:00:00.000Z`,
});
const entry = (id, kind, day, taskId) => ({
  id,
  kind,
  taskId,
  actorId: "lan",
  at: Date.parse(`2027-01-0${day}`),
  read: false,
});

test("the inbox joins the server's notices with the first release's entries, each once", () => {
  const notices = [
    notice("bulk", "assigned", 2, ["gone", "a"]),
    notice("lost", "completed", 3, ["gone"]),
    notice("parting", "deleted", 6, ["gone"]),
    notice("latest", "returned", 5, ["a"]),
  ];
  const entries = [
    entry("a/1", "assigned", 2, "a"),
    entry("b/invited", "invited", 1, "b"),
    entry("c1", "comment", 4, "a"),
  ];
  expect(inboxOf(notices, entries, (id) => id !== "gone")).toMatchObject([
    { id: "parting" },
    { id: "latest" },
    { kind: "commented", commentId: "c1", byId: "lan", read: false },
    { id: "bulk" },
    { kind: "added", taskId: "b", commentId: null },
  ]);
});
