import type { Edit } from "@nhip/shared/records/define";
import { type Task, tasks } from "@nhip/shared/records/task";
import { successorId } from "@nhip/shared/work/repeats";
import { successorOf } from "@nhip/shared/work/series";
import { timeZoneOf } from "../accounts/caller";
import { holdsRole } from "../accounts/memberships";
import type { Writing } from "../records/access";
import { childrenOf, type Entry, findRow } from "../records/rows";
import { storeNew } from "../records/store";

/** An edit that was made offline, before the server made the record, still beats what it copied. */
const NEVER_EDITED = Object.fromEntries(Object.keys(tasks.fields).map((field) => [field, 0]));

/** Stores another task of the same series, with the checklist of `source` unticked. */
export async function storeSibling(
  writing: Writing,
  source: Entry,
  task: Task,
  { stamp }: Edit,
): Promise<Entry> {
  const entry = await storeNew(writing, "tasks", task, undefined, NEVER_EDITED);
  const unticked = { done: false, doneById: null, doneAt: null };
  for (const { type, record } of await childrenOf(writing.tx, source)) {
    if (type !== "checklist-items") continue;
    const fresh = { id: Bun.randomUUIDv7(), taskId: task.id, createdAt: stamp, updatedAt: stamp };
    await storeNew(writing, type, { ...record, ...fresh, ...unticked }, entry);
  }
  return entry;
}

/**
 * Makes the task that follows a repeat, unless the series already goes on. Past a deleted one it
 * takes the id of the one after, so it finds that too.
 */
export async function makeSuccessor(writing: Writing, entry: Entry, edit: Edit): Promise<void> {
  const { tx, caller } = writing;
  const { companyId } = entry.record as Task;
  const next = successorOf(entry.record as Task, edit.stamp, timeZoneOf(caller, companyId));
  if (!next) return;
  for (let row; (row = await findRow(tx, next)); next.id = successorId(next.id)) {
    if (row.json !== null) return;
  }

  const participantIds = [];
  for (const userId of next.participantIds) {
    if (await holdsRole(tx, { userId, companyId })) participantIds.push(userId);
  }
  const hasAssignee = await holdsRole(tx, { userId: next.assigneeId, companyId });
  const assigneeId = hasAssignee ? next.assigneeId : edit.userId;
  await storeSibling(writing, entry, { ...next, participantIds, assigneeId }, edit);
}
