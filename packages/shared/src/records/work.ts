import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, text } from "../fields";
import { defineResource } from "./define";
import { mayEditTask } from "./task";
import { isManager } from "./viewer";

export const projects = defineResource({
  fields: { name: text(LIMITS.name), archived: z.boolean() },
  defaults: () => ({ archived: false }),
  rights: { read: "members", write: isManager },
});

export const taskTypes = defineResource({
  fields: { name: text(100) },
  rights: { read: "members", write: isManager },
});

export const comments = defineResource({
  fields: { taskId: id, text: text(LIMITS.description) },
  fixed: ["taskId"],
  references: { taskId: "tasks" },
  parent: "taskId",
  orphan: "delete",
  rights: {
    read: "parent",
    write: (viewer, comment) => comment.creatorId === viewer.userId,
    delete: (viewer, comment) => isManager(viewer) || comment.creatorId === viewer.userId,
  },
});

export const checklistItems = defineResource({
  fields: { taskId: id, text: text(500), done: z.boolean(), position: z.number() },
  defaults: ({ stamp }) => ({ done: false, position: Date.parse(stamp) }),
  fixed: ["taskId"],
  references: { taskId: "tasks" },
  parent: "taskId",
  orphan: "delete",
  rights: { read: "parent", write: (viewer, _item, task) => mayEditTask(viewer, task) },
});
