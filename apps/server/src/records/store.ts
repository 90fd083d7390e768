import type { AnyRecord } from "@nhip/shared/records/define";
import { applyChanges, changedFields, type Stamps } from "@nhip/shared/records/edits";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import type { Task } from "@nhip/shared/records/task";
import { timeZoneOf } from "../accounts/caller";
import { GROUP_FEED, type RecordRow } from "../db/tables";
import { NO_TASK_COLUMNS, taskColumns } from "../tasks/columns";
import { forgetHistory } from "../tasks/history";
import { indexTask, reindexTask, unindexTask } from "../tasks/search";
import type { Writing } from "./access";
import { saveReaders } from "./readers";
import { childrenOf, type Entry, insertRow, updateRow } from "./rows";

/** The three ways to change a record, with all that follows from each. Rights are checked before. */

export async function storeNew(
  { tx, caller }: Writing,
  type: ResourceName,
  draft: AnyRecord,
  parent?: Entry,
): Promise<Entry> {
  const record = { ...draft, revision: 1 };
  const { id, companyId } = record;
  const { read } = resourceOf(type).rights;
  const n = tx.nextSeq();
  const row: RecordRow = {
    n,
    id,
    type,
    companyId,
    feed: companyId === null || read === "group" ? GROUP_FEED : companyId,
    seq: n,
    parentN: parent?.row.n ?? null,
    accessN: read === "parent" ? parent!.row.n : typeof read === "function" ? n : null,
    stamps: null,
    json: JSON.stringify(record),
  };
  const task = type === "tasks" ? (record as Task) : undefined;
  await insertRow(tx, { ...row, ...(task && taskColumns(task, timeZoneOf(caller, companyId))) });
  await saveReaders(tx, row, undefined, record);
  if (task) await indexTask(tx, n, task);
  return { type, row, record };
}

export async function storeChanged(
  writing: Writing,
  { type, row: oldRow, record: before }: Entry,
  changed: AnyRecord,
  parent: Entry | undefined,
  stamps?: Stamps,
): Promise<Entry> {
  const { tx, caller, now } = writing;
  const record = { ...changed, revision: before.revision + 1 };
  const row = {
    ...oldRow,
    seq: tx.nextSeq(),
    parentN: parent?.row.n ?? null,
    stamps: stamps ? JSON.stringify(stamps) : oldRow.stamps,
    json: JSON.stringify(record),
  };
  let columns = {};
  let isRevived = false;
  if (type === "tasks") {
    const timeZone = timeZoneOf(caller, row.companyId);
    const oldColumns = taskColumns(before as Task, timeZone);
    columns = changedFields(oldColumns, taskColumns(record as Task, timeZone));
    // Phones drop the comments of a long-closed task, and need them again if it comes back.
    isRevived = "closedAt" in columns && (oldColumns.closedAt ?? Infinity) < now;
    await reindexTask(tx, row.n, before as Task, record as Task);
  }
  await updateRow(tx, { ...row, ...columns });
  const entry = { type, row, record };
  const hasOtherReaders = await saveReaders(tx, row, before, record);
  if (hasOtherReaders || isRevived) await resendChildren(writing, entry);
  return entry;
}

export async function storeDeleted(writing: Writing, entry: Entry): Promise<void> {
  const { tx } = writing;
  for (const child of await childrenOf(tx, entry)) {
    const { orphan, parent: field } = resourceOf(child.type);
    if (orphan === "delete") await storeDeleted(writing, child);
    else await storeChanged(writing, child, { ...child.record, [field!]: null }, undefined);
  }
  const tombstone = { parentN: null, stamps: null, json: null };
  await updateRow(tx, { ...entry.row, ...tombstone, ...NO_TASK_COLUMNS, seq: tx.nextSeq() });
  if (entry.type !== "tasks") return;
  await unindexTask(tx, entry.row);
  await forgetHistory(tx, entry.row);
}

/** Children take their owner from the parent, and must reach or leave the same phones. */
async function resendChildren(writing: Writing, parent: Entry): Promise<void> {
  for (const child of await childrenOf(writing.tx, parent)) {
    const { type, record } = child;
    const edit = { userId: record.creatorId, stamp: record.updatedAt };
    const settled = applyChanges(type, record as never, {}, edit, parent.record);
    await storeChanged(writing, child, settled, parent);
  }
}
