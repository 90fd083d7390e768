import type { Edit } from "@nhip/shared/records/define";
import type { Task } from "@nhip/shared/records/task";
import { nextDates, successorId } from "@nhip/shared/work/repeats";
import { timeZoneOf } from "../accounts/caller";
import { holdsRole } from "../accounts/memberships";
import type { Writing } from "../records/access";
import { childrenOf, type Entry, findRow } from "../records/rows";
import { storeNew } from "../records/store";

/**
 * Makes the task that follows a completed repeat, with its checklist unticked. Its id comes from
 * the completed one's, so completing twice, or after deleting it, makes no second.
 */
export async function makeSuccessor(writing: Writing, done: Entry, edit: Edit): Promise<void> {
  const { tx, caller } = writing;
  const task = done.record as Task;
  const dates = nextDates(task, timeZoneOf(caller, task.companyId));
  if (!dates) return;
  const id = successorId(task.id);
  if (await findRow(tx, { id })) return;

  const fresh = { createdAt: edit.stamp, updatedAt: edit.stamp };
  const hasAssignee = await holdsRole(tx, { userId: task.assigneeId, companyId: task.companyId });
  const next = await storeNew(writing, "tasks", {
    ...task,
    ...dates,
    ...fresh,
    id,
    status: "todo",
    completedAt: null,
    assigneeId: hasAssignee ? task.assigneeId : edit.userId,
  });
  for (const { type, record } of await childrenOf(tx, done)) {
    if (type !== "checklist-items") continue;
    const item = { ...record, ...fresh, id: Bun.randomUUIDv7(), taskId: id, done: false };
    await storeNew(writing, type, item, next);
  }
}
