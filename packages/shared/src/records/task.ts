import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, instant, optionalText, text } from "../fields";
import { boundedDay, boundedInstant, endOf, startOf, when } from "../tasks/when";
import { defineResource, type TypesOf } from "./define";
import { isManager, type Viewer } from "./viewer";

export const TASK_STATUSES = ["todo", "doing", "done", "cancelled"] as const;
export const CALENDAR_KINDS = ["task", "work", "meeting", "trip"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

export const MAX_SKIPPED_DAYS = 366;

export const repeat = z.object({
  every: z.enum(["day", "week", "month"]),
  /** For weekly repeats, 1 (Monday) to 7. With none, the task's own weekday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  /** The last day on which an occurrence may fall. */
  until: boundedDay.nullable().default(null),
  /** Remembers "the 31st" while a monthly repeat passes through a shorter month. */
  monthDay: z.int().min(1).max(31).optional(),
  /** The first days of a meeting's or trip's occurrences that do not take place. */
  skipped: z.array(boundedDay).max(MAX_SKIPPED_DAYS).optional(),
  /** While a task is due on `to`, the tasks after it still count from `from`. */
  postponed: z.object({ from: boundedDay, to: boundedDay }).optional(),
});
export type Repeat = z.output<typeof repeat>;

export function mayEditTask(viewer: Viewer, task: Record<string, unknown> | undefined): boolean {
  return (
    isManager(viewer) || task?.assigneeId === viewer.userId || task?.creatorId === viewer.userId
  );
}

export const tasks = defineResource({
  fields: {
    title: text(200),
    description: optionalText(LIMITS.description),
    projectId: id.nullable(),
    assigneeId: id,
    participantIds: z.array(id).max(LIMITS.participants),
    type: optionalText(100),
    calendarKind: z.enum(CALENDAR_KINDS),
    start: when.nullable(),
    due: when.nullable(),
    location: optionalText(500),
    important: z.boolean(),
    repeat: repeat.nullable(),
    status: z.enum(TASK_STATUSES),
    completedAt: boundedInstant.nullable(),
  },
  defaults: ({ userId }) => ({
    description: null,
    projectId: null,
    assigneeId: userId,
    participantIds: [],
    type: null,
    calendarKind: "task" as const,
    start: null,
    due: null,
    location: null,
    important: false,
    repeat: null,
    status: "todo" as const,
    completedAt: null,
  }),
  derived: { assignedById: id, assignedAt: instant },
  settle: (task, before, edit) => ({
    ...task,
    participantIds: [...new Set(task.participantIds)],
    completedAt: task.status === "done" ? (task.completedAt ?? edit.stamp) : null,
    ...(task.assigneeId !== before?.assigneeId && {
      assignedById: edit.userId,
      assignedAt: edit.stamp,
    }),
  }),
  together: [
    ["status", "completedAt"],
    ["start", "due"],
  ],
  references: { projectId: "projects", assigneeId: "members", participantIds: "members" },
  rule: ({ start, due }, timeZone) =>
    start && due && endOf(due, timeZone) <= startOf(start, timeZone)
      ? {
          field: "due",
          message: {
            en: "The due date cannot be before the start",
            vi: "Hạn không được trước thời điểm bắt đầu",
          },
        }
      : undefined,
  rights: {
    read: (task) => [task.assigneeId, task.creatorId, ...task.participantIds],
    write: mayEditTask,
    create: (viewer, task) => isManager(viewer) || task.assigneeId === viewer.userId,
    delete: (viewer, task) => isManager(viewer) || task.creatorId === viewer.userId,
    change: (viewer, after, before) =>
      isManager(viewer) || [before.assigneeId, viewer.userId].includes(after.assigneeId),
  },
});

export type Task = TypesOf<typeof tasks>["record"];
