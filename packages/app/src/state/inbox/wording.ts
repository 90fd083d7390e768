import type { InboxItem } from "@nhip/shared/inbox/inbox";
import type { NoticeKind } from "@nhip/shared/records/notice";
import type { Task } from "@nhip/shared/records/task";
import { t } from "../../strings/inbox";

const NOTES: Partial<Record<NoticeKind, (task: Task) => string | false | null>> = {
  submitted: (task) => task.review === "waiting" && task.reviewNote,
  returned: (task) => task.review === "returned" && task.reviewNote,
  blocked: (task) => task.blockedReason,
  time_requested: (task) => task.requestNote,
  rescheduled: (task) => task.status !== "cancelled" && task.changeNote,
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

/** The reason that was given, for as long as it stands on the task. */
export function noteOf({ kind }: InboxItem, task: Task | undefined): string | undefined {
  return (task && NOTES[kind]?.(task)) || undefined;
}
