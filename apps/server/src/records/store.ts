import type { AnyRecord } from "@nhip/shared/records/define";
import { applyChanges, changedFields, type Stamps } from "@nhip/shared/records/edits";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import { timeZoneOf } from "../accounts/caller";
import { GROUP_FEED, type RecordRow } from "../db/tables";
import type { Writing } from "./access";
import { isPast } from "./past";
import { saveReaders } from "./readers";
import { childrenOf, type Entry, insertRow, NO_TASK_COLUMNS, updateRow } from "./rows";

/** The three ways to change a record, with all that follows from each. Rights are checked before. */

function feedOf(type: ResourceName, { companyId, toId }: AnyRecord): string {
  const { read } = resourceOf(type).rights;
  if (read === "recipient") return toId as string;
  return companyId === null || read === "group" ? GROUP_FEED : companyId;
}

export async function storeNew(
  writing: Writing,
  type: ResourceName,
  draft: AnyRecord,
  parent?: Entry,
  stamps?: Stamps,
): Promise<Entry> {
  const { tx, caller, now } = writing;
  const effects = writing.effects[type];
  const record = { ...draft, revision: 1 };
  const { id, companyId } = record;
  const { read } = resourceOf(type).rights;
  const columns = effects?.columns?.(record, timeZoneOf(caller, companyId));
  const n = tx.nextSeq();
  const row: RecordRow = {
    n,
    id,
    type,
    companyId,
    feed: feedOf(type, record),
    seq: n,
    parentN: parent?.row.n ?? null,
    accessN: read === "parent" ? parent!.row.n : typeof read === "function" ? n : null,
    isPast: isPast(columns?.closedAt, now) ? 1 : (parent?.row.isPast ?? null),
    stamps: stamps ? JSON.stringify(stamps) : null,
    json: JSON.stringify(record),
  };
  await insertRow(tx, { ...row, ...columns });
  await saveReaders(tx, row, undefined, record);
  const entry = { type, row, record };
  await effects?.stored?.(writing, entry);
  return entry;
}

export async function storeChanged(
  writing: Writing,
  { type, row: oldRow, record: before }: Entry,
  changed: AnyRecord,
  parent: Entry | undefined,
  stamps?: Stamps,
): Promise<Entry> {
  const { tx, caller, now } = writing;
  const effects = writing.effects[type];
  const record = { ...changed, revision: before.revision + 1 };
  const row = {
    ...oldRow,
    seq: tx.nextSeq(),
    parentN: parent?.row.n ?? null,
    isPast: null,
    stamps: stamps ? JSON.stringify(stamps) : oldRow.stamps,
    json: JSON.stringify(record),
  };
  let columns = {};
  let isRevived = false;
  if (effects?.columns) {
    const timeZone = timeZoneOf(caller, row.companyId);
    const oldColumns = effects.columns(before, timeZone);
    columns = changedFields(oldColumns, effects.columns(record, timeZone));
    // Phones drop the comments of a long-closed task, and need them again if it comes back.
    isRevived = "closedAt" in columns && (oldColumns.closedAt ?? Infinity) < now;
  }
  await updateRow(tx, { ...row, ...columns });
  const entry = { type, row, record };
  const hasOtherReaders = await saveReaders(tx, row, before, record);
  if (oldRow.isPast) await saveReaders(tx, row, undefined, record);
  await effects?.stored?.(writing, entry, before);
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
  const tombstone = { parentN: null, isPast: 1, stamps: null, json: null } as const;
  const row = { ...entry.row, ...tombstone, seq: tx.nextSeq() };
  await updateRow(tx, { ...row, ...NO_TASK_COLUMNS });
  await writing.effects[entry.type]?.deleted?.(writing, { ...entry, row });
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
