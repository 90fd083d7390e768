import { z } from "zod";
import { LIMITS } from "../api/limits";
import { day, id, instant, omissible, optionalText, text } from "../fields";
import { changeNoteOf, withHoldUps } from "../work/holdUps";
import { mustHandIn, REVIEW_STATES, reviewObjection, withReview } from "../work/review";
import { isEvent } from "../work/rules";
import { boundedInstant, endOf, startOf, when } from "../work/when";
import { type AnyRecord, defineResource, type Edit, type TypesOf } from "./define";
import {
  cut,
  postponed,
  type Repeat,
  repeat,
  type Skips,
  skips,
  skipsBetween,
  without,
  withoutSkipped,
  withSkips,
} from "./repeat";
import { manages, type Viewer } from "./viewer";

export const TASK_STATUSES = ["todo", "doing", "done", "cancelled"] as const;
export const CALENDAR_KINDS = ["task", "work", "meeting", "trip"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

type Remarks = Pick<Edit, "reason" | "bulkId"> & { split?: Split };
type SeriesChanges = { repeat?: Repeat | null; skips?: Skips; postponed?: Repeat["postponed"] };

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

/** Skipped days and a postponement outlive a change to the rule, whose author may not have seen them. */
function settledRepeat(changes: SeriesChanges, stored?: Repeat | null): Repeat | null {
  const { repeat, skips } = changes;
  if (!repeat) return null;
  const [given, kept] = [repeat.postponed, stored?.postponed];
  const postponed = changes.postponed ?? (given && given.to >= (kept?.to ?? "") ? given : kept);
  const series = {
    ...repeat,
    ...(stored?.skipped && { skipped: stored.skipped }),
    ...(postponed && { postponed }),
  };
  return skips ? withSkips(series, skips) : series;
}

const DUE_TOO_SOON = {
  en: "The due date cannot be before the start",
  vi: "Hạn không được trước thời điểm bắt đầu",
};
const ENDS_TOO_SOON = {
  en: "The end cannot be before the start",
  vi: "Thời điểm kết thúc không được trước thời điểm bắt đầu",
};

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

const fields = {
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
  /** The meeting whose minutes gave this task. Its readers may not be the meeting's. */
  meetingId: id.nullable(),
  needsReview: z.boolean(),
  review: z.enum(REVIEW_STATES).nullable(),
  blockedReason: optionalText(LIMITS.reason),
  /** The later due date that the assignee asks for. */
  requestedDue: day.nullable(),
};

/** An edit to a part of a series. `work/series.ts` explains it. */
const split = cut.extend({ changes: z.object({ ...fields, skips }).partial() });
export type Split = z.output<typeof split>;

/** What a split makes of the record that it is sent to. */
function afterSplit<T extends Pick<Split["changes"], "repeat"> & { calendarKind: CalendarKind }>(
  task: T,
  split?: Split,
): T {
  if (!split) return task;
  if (isEvent(task)) return { ...task, repeat: task.repeat && without(task.repeat, split) };
  const { skips: _, ...changes } = split.changes;
  return { ...task, ...changes, ...(split.scope === "one" && { repeat: null }) };
}

export const tasks = defineResource({
  fields,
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
    meetingId: null,
    needsReview: false,
    review: null,
    blockedReason: null,
    requestedDue: null,
  }),
  derived: {
    assignedById: id,
    assignedAt: instant,
    handedInAt: instant.nullable().default(null),
    /** The reasons given with `review`, with `requestedDue`, and with the last move or cancellation. */
    reviewNote: z.string().nullable().default(null),
    requestNote: z.string().nullable().default(null),
    changeNote: z.string().nullable().default(null),
  },
  remarks: { reason: optionalText(LIMITS.reason).optional(), bulkId: omissible(id) },
  keyed: { skips, postponed },
  orders: { split },
  prepare: (changes, task) => {
    // A review is part of the status, so the later of two edits decides both.
    const status = changes.status ?? (changes.review && "doing");
    return {
      ...withSkipsApart(changes, task.repeat),
      // A new status without its moment takes the edit's stamp, not that of an earlier completion.
      ...(status && { status, completedAt: changes.completedAt ?? null }),
      ...(status && (task.needsReview || task.review) && { review: changes.review ?? null }),
    };
  },
  settle(given, before, stamped) {
    const {
      reason = stamped.reason,
      bulkId: _bulkId,
      split,
      ...values
    } = given as typeof given & Remarks;
    const edit = { ...stamped, reason };
    const task = withHoldUps(withReview(afterSplit(values, split), before, edit), before, edit);
    // Whoever asks to review someone's own task takes the place of its assigner.
    const asksToReview =
      task.needsReview && before?.needsReview === false && task.assignedById === task.assigneeId;
    return {
      ...task,
      repeat: split ? task.repeat : settledRepeat(task, before?.repeat),
      participantIds: [...new Set(task.participantIds)],
      completedAt: task.status === "done" ? (task.completedAt ?? edit.stamp) : null,
      changeNote: changeNoteOf(task, before, edit),
      ...(asksToReview && { assignedById: edit.userId }),
      ...(task.assigneeId !== before?.assigneeId && {
        assignedById: edit.userId,
        assignedAt: edit.stamp,
      }),
    };
  },
  together: [["status", "completedAt"]],
  tied: ["start", "due"],
  references: { projectId: "projects", assigneeId: "members", participantIds: "members" },
  rule: ({ start, due, calendarKind }, timeZone) =>
    start && due && endOf(due, timeZone) <= startOf(start, timeZone)
      ? { field: "due", message: isEvent({ calendarKind }) ? ENDS_TOO_SOON : DUE_TOO_SOON }
      : undefined,
  rights: {
    read: (task) => [task.assigneeId, task.creatorId, ...task.participantIds],
    holder: (task) => task.assigneeId,
    write: mayEditTask,
    create: (viewer, task) => mayAssignTo(viewer, task.assigneeId),
    delete: (viewer, task) =>
      (managesTask(viewer, task) || task.creatorId === viewer.userId) &&
      !mustHandIn(task, viewer.userId),
    change: (viewer, after, before) =>
      after.assigneeId === before.assigneeId || mayAssignTo(viewer, after.assigneeId),
    objection: reviewObjection,
  },
});

export type Task = TypesOf<typeof tasks>["record"];
export type TaskChanges = Partial<Task> & SeriesChanges & Remarks;
