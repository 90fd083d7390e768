import type { ResourceName } from "@nhip/shared/records/resources";
import type { Task } from "@nhip/shared/records/task";
import { isEvent, isOpen } from "@nhip/shared/work/rules";

/** Open tasks that the user does or takes part in, other open ones, and those done or cancelled. */
export type TaskShelf = "mine" | "others" | "closed";

/** These are shelved by the id of their task. */
export const TASK_PARTS = ["comments", "checklist-items"] as const;

function taskShelf(task: Task, userId: string): TaskShelf {
  if (!isOpen(task)) return "closed";
  const isMine =
    task.assigneeId === userId ||
    task.participantIds.includes(userId) ||
    (isEvent(task) && task.creatorId === userId);
  return isMine ? "mine" : "others";
}

export function shelfOf(type: ResourceName, record: object, userId: string): string {
  if (type === "tasks") return taskShelf(record as Task, userId);
  return "taskId" in record ? String(record.taskId) : "";
}
