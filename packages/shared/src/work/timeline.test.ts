import { expect, test } from "vitest";
import { timelineOf } from "./timeline";

const at = (time) => `2027-01-06T${time}.000Z`;
const made = (id, creatorId, time) => ({ id, name: id, creatorId, createdAt: at(time) });

test("comments, files, changes and ticks are one list, with files beside their words", () => {
  const timeline = timelineOf({
    comments: [made("later", "lan", "05:00:00"), made("earlier", "minh", "02:00:00")],
    files: [
      { ...made("b.jpg", "lan", "03:00:20"), commentId: null },
      { ...made("a.jpg", "lan", "03:00:00"), commentId: "a deleted comment" },
      { ...made("his.jpg", "minh", "03:00:30"), commentId: null },
      { ...made("his-next.jpg", "minh", "03:30:00"), commentId: null },
      { ...made("plan.pdf", "minh", "06:00:00"), commentId: "earlier" },
    ],
    steps: [
      { id: "ticked", done: true, doneById: "lan", doneAt: at("04:00:00") },
      { id: "ticked in an older version", done: true, doneById: null, doneAt: null },
    ],
    history: [{ action: "created", userId: "minh", at: at("01:00:00") }],
  });
  expect(
    timeline.map(({ kind, userId, files = [] }) =>
      [kind, userId, ...files.map(({ id }) => id)].join(" "),
    ),
  ).toEqual([
    "change minh",
    "message minh plan.pdf",
    "message lan a.jpg b.jpg",
    "message minh his.jpg",
    "message minh his-next.jpg",
    "tick lan",
    "message lan",
  ]);
});
