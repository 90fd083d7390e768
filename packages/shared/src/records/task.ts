import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, instant, optionalText, text } from "../fields";
import { boundedInstant, endOf, startOf, when } from "../work/when";
import { type AnyRecord, defineResource, type TypesOf } from "./define";
import {
  type Repeat,
  repeat,
  type Skips,
  skips,
  skipsBetween,
  withoutSkipped,
  withSkips,
} from "./repeat";
import { manages, type Viewer } from "./viewer";

export const TASK_STATUSES = ["todo", "doing", "done", "cancelled"] as const;
export const CALENDAR_KINDS = ["task", "work", "meeting", "trip"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

type SeriesChanges = { repeat?: Repeat | null; skips?: Skips };

/** A whole list of skipped days would undo the skips of others, so its changes go in its place. */
function withSkipsApart(changes: SeriesChanges, stored: Repeat | null): SeriesChanges {
  if (!changes.repeat?.skipped) return changes;
  const days = skipsBetween(stored?.skipped, changes.repeat.skipped);
  return {
    ...changes,
    repeat: withoutSkipped(changes.repeat),
    ...(days && { skips: { ...days, ...changes.skips } }),
  };
}

function settledRepeat({ repeat, skips }: SeriesChanges, stored?: Repeat | null): Repeat | null {
  if (!repeat) return null;
  const series = stored?.skipped ? { ...repeat, skipped: stored.skipped } : repeat;
  return skips ? withSkips(series, skips) : series;
}

type AnyTask = { assigneeId?: unknown; creatorId?: unknown } | AnyRecord | undefined;

export function managesTask(viewer: Viewer, task: AnyTask): boolean {
  return manages(viewer, task?.assigneeId);
}

export function mayAssignTo(viewer: Viewer, userId: string): boolean {
  return userId === viewer.userId || manages(viewer, userId);
}

export function mayEditTask(viewer: Viewer, task: AnyTask): boolean {
  return managesTask(viewer, task) || [task?.assigneeId, task?.creatorId].includes(viewer.userId);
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
  keyed: { skips },
  prepare: (changes, task) => ({
    ...withSkipsApart(changes, task.repeat),
    // A new status without its moment takes the edit's stamp, not that of an earlier completion.
    ...("status" in changes && { completedAt: changes.completedAt ?? null }),
  }),
  settle: (task, before, edit) => ({
    ...task,
    repeat: settledRepeat(task, before?.repeat),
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
    holder: (task) => task.assigneeId,
    write: mayEditTask,
    create: (viewer, task) => mayAssignTo(viewer, task.assigneeId),
    delete: (viewer, task) => managesTask(viewer, task) || task.creatorId === viewer.userId,
    change: (viewer, after, before) =>
      after.assigneeId === before.assigneeId || mayAssignTo(viewer, after.assigneeId),
  },
});

export type Task = TypesOf<typeof tasks>["record"];
export type TaskChanges = Partial<Task> & SeriesChanges;
