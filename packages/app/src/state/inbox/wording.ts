import type { InboxItem } from "@nhip/shared/inbox/inbox";
import type { NoticeKind } from "@nhip/shared/records/notice";
import type { Task } from "@nhip/shared/records/task";
import { timeIn } from "@nhip/shared/work/clock";
import { isEvent } from "@nhip/shared/work/rules";
import { dayIn } from "@nhip/shared/work/when";
import { t } from "../../strings/inbox";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

type Note = (task: Task, timeZone: string) => string | false | null;

/** Never "tomorrow", since a phone's notification may be read days later. */
function dateOf(task: Task, timeZone: string): string | null {
  // A series starts on its first day, which is seldom the one that changed.
  if (isEvent(task) && task.repeat) return null;
  const when = isEvent(task) ? (task.start ?? task.due) : task.due;
  if (!when) return null;
  const date = [formatDay(dayIn(when, timeZone)), timeIn(when, timeZone)].join(" ").trimEnd();
  return t(isEvent(task) ? "nowStarts" : "nowDue", { date });
}

const NOTES: Partial<Record<NoticeKind, Note>> = {
  submitted: (task) => task.review === "waiting" && task.reviewNote,
  returned: (task) => task.review === "returned" && task.reviewNote,
  blocked: (task) => task.blockedReason,
  time_requested: (task) => task.requestNote,
  rescheduled: (task, timeZone) =>
    task.status !== "cancelled" && joinFacts(dateOf(task, timeZone), task.changeNote),
  cancelled: (task) => task.status === "cancelled" && task.changeNote,
  relocated: (task) => task.location,
};

const MANY = {
  assigned: "assignedMany",
  reassigned: "reassignedMany",
} as const;

export function headlineOf({ kind, count }: InboxItem, name: string): string {
  if (count === 1) return t(kind, { name });
  return t(MANY[kind as keyof typeof MANY] ?? "changedMany", { name, count });
}

/** The new date or place, and the reason that was given, for as long as it stands on the task. */
export function noteOf(
  { kind }: InboxItem,
  task: Task | undefined,
  timeZone: string,
): string | undefined {
  return (task && NOTES[kind]?.(task, timeZone)) || undefined;
}
