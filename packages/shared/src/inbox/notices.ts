import type { RecordOf } from "../records/resources";
import type { Task } from "../records/task";
import { isOpen } from "../work/rules";

/** It holds no text, so that it can show nothing that the user may no longer see. */
export interface Notice {
  /** The same each time that its record arrives. For a comment, the comment's id. */
  id: string;
  kind: "assigned" | "invited" | "comment";
  taskId: string;
  actorId: string;
  at: number;
}

export function isInvolved(task: Task, userId: string): boolean {
  return [task.assigneeId, task.creatorId, task.assignedById, ...task.participantIds].includes(
    userId,
  );
}

/** What a task would tell the user, if they have not heard it yet. */
export function taskNotice(task: Task, userId: string): Notice | undefined {
  const { id: taskId, assignedById, assignedAt, creatorId } = task;
  // The next task of a repeat carries the first one's assignment, which is no news.
  if (Date.parse(assignedAt) < Date.parse(task.createdAt)) return undefined;
  if (task.assigneeId === userId) {
    if (assignedById === userId) return undefined;
    const at = Date.parse(assignedAt);
    return { id: `${taskId}/${at}`, kind: "assigned", taskId, actorId: assignedById, at };
  }
  if (!task.participantIds.includes(userId) || creatorId === userId) return undefined;
  const at = Date.parse(task.updatedAt);
  return { id: `${taskId}/invited`, kind: "invited", taskId, actorId: creatorId, at };
}

export function commentNotice({ id, taskId, creatorId, createdAt }: RecordOf<"comments">): Notice {
  return { id, kind: "comment", taskId, actorId: creatorId, at: Date.parse(createdAt) };
}

/** Closed work asks nothing of anyone, and comments from before a handover come with the task. */
export function isWorthTelling(notice: Notice, task: Task, userId: string): boolean {
  if (notice.kind !== "comment") return isOpen(task);
  const handover = taskNotice(task, userId);
  return handover?.kind !== "assigned" || notice.at >= handover.at;
}
