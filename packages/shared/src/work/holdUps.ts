import type { Edit } from "../records/define";

interface HeldUp {
  assigneeId: string;
  status: string;
  review: string | null;
  due: string | null;
  blockedReason: string | null;
  requestedDue: string | null;
  requestNote: string | null;
  changeNote: string | null;
}

const NO_REQUEST = { requestedDue: null, requestNote: null };

/** Being blocked and asking for more time both end when the work leaves its assignee's hands. */
export function withHoldUps<T extends HeldUp>(task: T, before: T | undefined, edit: Edit): T {
  const isHandedOver = before && before.assigneeId !== task.assigneeId;
  if (isHandedOver || task.review === "waiting" || ["done", "cancelled"].includes(task.status)) {
    return { ...task, ...NO_REQUEST, blockedReason: null };
  }
  if (task.requestedDue === null) return { ...task, ...NO_REQUEST };
  if (task.requestedDue !== before?.requestedDue)
    return { ...task, requestNote: edit.reason ?? null };
  // A new due date is the answer.
  return task.due === before.due ? task : { ...task, ...NO_REQUEST };
}

/** Why the task was last postponed or cancelled, for as long as that stands. */
export function changeNoteOf(task: HeldUp, before: HeldUp | undefined, edit: Edit): string | null {
  if (!before || task.status === "done") return null;
  const isChanged =
    task.due !== before.due || (task.status === "cancelled") !== (before.status === "cancelled");
  return isChanged ? (edit.reason ?? null) : before.changeNote;
}

/** Why open work is held up, if anyone has said. */
export function holdUpReason(task: HeldUp & { reviewNote: string | null }): string | null {
  return task.blockedReason ?? task.requestNote ?? task.reviewNote ?? task.changeNote;
}
