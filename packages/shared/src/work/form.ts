import { z } from "zod";
import { LIMITS } from "../api/limits";
import { addDays, daysBetween } from "../days";
import { optionalText } from "../fields";
import { problem } from "../problems";
import { changedFields } from "../records/edits";
import { skipsBetween, withoutSkipped } from "../records/repeat";
import { tasks, type Task, type TaskChanges } from "../records/task";
import { firstOccurrence, longestGap, occurrences } from "./repeats";
import { isEvent } from "./rules";
import { dayIn, isPlainDay, shiftDays, type When } from "./when";

const fields = z.object(tasks.fields).omit({
  status: true,
  meetingId: true,
  completedAt: true,
  review: true,
  blockedReason: true,
  requestedDue: true,
});
const withReason = fields.extend({ reason: optionalText(LIMITS.reason).optional() });
export type TaskFormValues = z.output<typeof withReason>;
export type TypedTask = z.input<typeof withReason>;

export function formValuesOf(task: Task): TaskFormValues {
  return fields.parse(task);
}

/** What a form should save. It names no skipped day but those that the user changed. */
export function formChanges(opened: TaskFormValues, saved: TaskFormValues): TaskChanges {
  const withRule = (values: TaskFormValues): TaskFormValues => ({
    ...values,
    repeat: values.repeat && withoutSkipped(values.repeat),
  });
  const skips = saved.repeat && skipsBetween(opened.repeat?.skipped, saved.repeat.skipped);
  return { ...changedFields(withRule(opened), withRule(saved)), ...(skips && { skips }) };
}

/** The end that keeps a meeting's or trip's length when its start moves. */
export function movedEnd(end: When, from: When, to: When, timeZone: string): When {
  if ([end, from, to].some(isPlainDay)) {
    return shiftDays(end, daysBetween(dayIn(from, timeZone), dayIn(to, timeZone)), timeZone);
  }
  return new Date(Date.parse(end) + Date.parse(to) - Date.parse(from)).toISOString();
}

export function blankTask(userId: string): TaskFormValues {
  return fields
    .extend({ title: z.string().default("") })
    .parse(tasks.defaults?.({ userId, stamp: "" }));
}

/** A project may be deleted by someone else while a form is open. */
export function knownProject(projectIds: readonly unknown[]): typeof tasks.fields.projectId {
  return tasks.fields.projectId.refine(
    (id) => id === null || projectIds.includes(id),
    problem({ en: "This project no longer exists", vi: "Dự án này không còn nữa" }),
  );
}

export function taskFormSchema(
  timeZone: string,
  projectIds: readonly unknown[],
  needsReason: (due: Task["due"]) => boolean = () => false,
  /** The last day of the series being edited. One of its days may be moved past that. */
  oldUntil?: string | null,
): z.ZodType<TaskFormValues, TypedTask> {
  return withReason
    .extend({ projectId: knownProject(projectIds) })
    .refine(
      (task) => task.reason || !needsReason(task.due),
      problem({ en: "Give a reason", vi: "Hãy ghi lý do" }, "reason"),
    )
    .refine(
      (task) => !isEvent(task) || (task.start ?? task.due) !== null,
      problem({ en: "Choose the day that it takes place", vi: "Hãy chọn ngày diễn ra" }, "start"),
    )
    .superRefine((task, context) => {
      // Zod runs this even after a date has failed its own check.
      if (context.issues.some(({ path }) => path?.[0] === "start" || path?.[0] === "due")) return;
      const isOldEnd = isEvent(task) && task.repeat?.until === oldUntil;
      const broken =
        tasks.rule?.(task as Task, timeZone) ??
        (isOldEnd ? undefined : endsTooSoon(task, timeZone));
      if (broken)
        context.addIssue({ code: "custom", params: broken.message, path: [broken.field] });
    });
}

function endsTooSoon(
  task: TaskFormValues,
  timeZone: string,
): ReturnType<NonNullable<typeof tasks.rule>> {
  const first = firstOccurrence(task, timeZone);
  if (!task.repeat?.until || !first) return undefined;
  const series = { ...task, status: "todo" as const, repeat: withoutSkipped(task.repeat) };
  const periodLater = addDays(first.firstDay, longestGap(task.repeat));
  const [begins] = occurrences(series, first.firstDay, periodLater, timeZone);
  if (begins && begins.firstDay <= task.repeat.until) return undefined;
  const message = {
    en: "The last day cannot be before the first",
    vi: "Ngày kết thúc không được trước ngày đầu tiên",
  };
  return { field: "repeat", message };
}
