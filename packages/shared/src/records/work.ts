import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, instant, text } from "../fields";
import { defineResource } from "./define";
import { managesTask, mayEditTask } from "./task";
import { isLeader, isManager, type Viewer } from "./viewer";

/** A department head adds to the company's lists, and changes only what they added. */
function keepsList(viewer: Viewer, { creatorId }: { creatorId: string }): boolean {
  return isManager(viewer) || (isLeader(viewer) && creatorId === viewer.userId);
}

export const projects = defineResource({
  fields: { name: text(LIMITS.name), archived: z.boolean() },
  defaults: () => ({ archived: false }),
  rights: { read: "members", write: keepsList },
});

export const taskTypes = defineResource({
  fields: { name: text(100) },
  rights: { read: "members", write: keepsList },
});

export const comments = defineResource({
  fields: {
    taskId: id,
    text: text(LIMITS.description),
    /** Those whom the text names with an @. */
    mentionIds: z.array(id).max(LIMITS.participants),
  },
  defaults: () => ({ mentionIds: [] }),
  fixed: ["taskId", "mentionIds"],
  references: { taskId: "tasks" },
  parent: "taskId",
  orphan: "delete",
  rights: {
    read: "parent",
    write: (viewer, comment) => comment.creatorId === viewer.userId,
    delete: (viewer, comment, task) =>
      managesTask(viewer, task) || comment.creatorId === viewer.userId,
  },
});

export const checklistItems = defineResource({
  fields: { taskId: id, text: text(500), done: z.boolean(), position: z.number() },
  defaults: ({ stamp }) => ({ done: false, position: Date.parse(stamp) }),
  derived: { doneById: id.nullable().default(null), doneAt: instant.nullable().default(null) },
  settle: (item, before, { userId, stamp }) =>
    item.done === before?.done
      ? item
      : { ...item, doneById: item.done ? userId : null, doneAt: item.done ? stamp : null },
  fixed: ["taskId"],
  references: { taskId: "tasks" },
  parent: "taskId",
  orphan: "delete",
  rights: { read: "parent", write: (viewer, _item, task) => mayEditTask(viewer, task) },
});
