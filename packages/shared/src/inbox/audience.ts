import type { NoticeKind } from "../records/notice";
import { skipsBetween } from "../records/repeat";
import type { Task } from "../records/task";
import { isEvent, isOpen } from "../work/rules";

type News = [happened: unknown, kind: NoticeKind, userIds: string[]];

export function peopleOn(task: Task): string[] {
  return [task.assigneeId, task.assignedById, task.creatorId, ...task.participantIds];
}

/** Who hears what of a new or changed task: one notice each, the first below that names them. */
export function audienceOf(task: Task, before?: Task): Map<string, NoticeKind> {
  const newcomers = task.participantIds.filter((id) => !before?.participantIds.includes(id));
  const news: News[] = [
    [isOpen(task) && task.assigneeId !== before?.assigneeId, "assigned", [task.assigneeId]],
    [isOpen(task), "added", newcomers.filter((id) => id !== task.assigneeId)],
    ...(before ? newsOfChange(task, before) : []),
  ];
  const audience = new Map<string, NoticeKind>();
  for (const [happened, kind, userIds] of news) {
    for (const id of happened ? userIds : []) if (!audience.has(id)) audience.set(id, kind);
  }
  return audience;
}

function newsOfChange(task: Task, before: Task): News[] {
  const differs = (field: keyof Task): boolean => task[field] !== before[field];
  const became = <F extends keyof Task>(field: F, value: Task[F]): boolean =>
    task[field] === value && differs(field);
  const everyone = peopleOn(task);
  const parties = [task.assigneeId, task.assignedById, task.creatorId];
  const skips = Object.entries(skipsBetween(before.repeat?.skipped, task.repeat?.skipped) ?? {})
    .filter(([day]) => day <= (task.repeat?.until ?? day))
    .map(([, isSkipped]) => isSkipped);
  const isMoved = differs("due") || differs("start") || ruleOf(task) !== ruleOf(before);
  const goesOn = isOpen(task) && !differs("assigneeId") && task.review !== "waiting";
  const wasAnswerable = [before.assigneeId, before.assignedById, before.creatorId];
  const stays = [task.assigneeId, ...task.participantIds];
  return [
    [isOpen(task) && differs("assigneeId"), "reassigned", wasAnswerable],
    [isOpen(task), "removed", before.participantIds.filter((id) => !stays.includes(id))],
    [became("review", "waiting"), "submitted", [task.assignedById]],
    [became("review", "returned"), "returned", everyone],
    [became("status", "done"), before.review === "waiting" ? "accepted" : "completed", parties],
    [became("status", "cancelled"), "cancelled", everyone],
    [isOpen(task) && !isOpen(before), "reopened", everyone],
    [task.blockedReason && differs("blockedReason"), "blocked", parties],
    [task.requestedDue && differs("requestedDue"), "time_requested", [task.assignedById]],
    [isOpen(task) && isEndedSooner(task, before), "ended", everyone],
    [isOpen(task) && isMoved, "rescheduled", everyone],
    [isOpen(task) && skips.length > 0, skips.includes(true) ? "skipped" : "rescheduled", everyone],
    [isOpen(task) && isEvent(task) && differs("location"), "relocated", everyone],
    [goesOn && became("requestedDue", null), "time_refused", [task.assigneeId]],
    [goesOn && became("blockedReason", null), "unblocked", parties],
  ];
}

function isEndedSooner(task: Task, before: Task): boolean {
  const [until, old] = [task.repeat?.until, before.repeat];
  if (!until || !old || (old.until && old.until <= until)) return false;
  const ended = { ...before, repeat: { ...old, until } };
  return task.start === before.start && task.due === before.due && ruleOf(task) === ruleOf(ended);
}

function ruleOf({ repeat }: Task): string {
  return JSON.stringify(repeat && { ...repeat, skipped: undefined });
}
