import { addDays } from "@nhip/shared/days";
import type { Edit } from "@nhip/shared/records/define";
import { type Cut, without } from "@nhip/shared/records/repeat";
import type { Split, Task } from "@nhip/shared/records/task";
import { firstOccurrence, successorId } from "@nhip/shared/work/repeats";
import { mustHandIn } from "@nhip/shared/work/review";
import { isEvent } from "@nhip/shared/work/rules";
import { partId, partOf } from "@nhip/shared/work/series";
import { timeZoneOf } from "../accounts/caller";
import { forbidden, invalid } from "../http/refusal";
import { reach, type Writing } from "../records/access";
import { patchRecord } from "../records/edit";
import { type Entry, findEntry, findRow } from "../records/rows";
import { storeChanged } from "../records/store";
import { makeSuccessor, storeSibling } from "./successor";

/**
 * Sets a part of a series apart, which is news to nobody, and then edits it like any task. The head
 * of `work/series.ts` has the design.
 */
export async function splitSeries(
  writing: Writing,
  entry: Entry,
  split: Split,
  edit: Edit,
): Promise<void> {
  const task = entry.record as Task;
  if (mustHandIn(task, edit.userId)) throw forbidden();
  const part = isEvent(task)
    ? await eventPart(writing, entry, split, partId(task.id, split), edit)
    : await taskPart(writing, entry, split, edit);
  const { stamp: updatedAt, reason, bulkId } = edit;
  await patchRecord(writing, "tasks", part.row.id, { ...split.changes, updatedAt, reason, bulkId });
}

/** A task is its own part. By itself, it hands its repeat on at once. */
async function taskPart(writing: Writing, entry: Entry, cut: Cut, edit: Edit): Promise<Entry> {
  if (cut.scope === "following" || !entry.record.repeat) return entry;
  await makeSuccessor(writing, entry, edit);
  return storeChanged(writing, entry, { ...entry.record, repeat: null }, undefined);
}

async function eventPart(
  writing: Writing,
  entry: Entry,
  cut: Cut,
  id: string,
  edit: Edit,
): Promise<Entry> {
  const { tx, caller } = writing;
  const series = entry.record as Task;
  const timeZone = timeZoneOf(caller, series.companyId);
  const part = partOf(series, cut, timeZone);
  if (part) {
    const isWhole = part.repeat && cut.day === firstOccurrence(series, timeZone)?.firstDay;
    if (isWhole) return entry;
    await storeChanged(
      writing,
      entry,
      { ...series, repeat: without(series.repeat!, cut) },
      undefined,
    );
    // A day that was set apart, and later brought back, has used its id.
    while (await findRow(tx, { id })) id = successorId(id);
    return storeSibling(writing, entry, { ...part, id }, edit);
  }

  // Someone else was first: with this very part, or with the rest from an earlier day.
  const made = await findEntry(tx, "tasks", partId(series.id, cut));
  if (made) return made;
  const until = series.repeat?.until;
  const restId = until && partId(series.id, { day: addDays(until, 1), scope: "following" });
  if (restId && cut.day && cut.day > until && (await findEntry(tx, "tasks", restId))) {
    return eventPart(writing, await reach(tx, caller, "edit", "tasks", restId), cut, id, edit);
  }
  throw invalid("split.day", {
    en: "The series does not fall on this day. Someone may have moved or ended it",
    vi: "Lịch lặp không có ngày này. Có thể ai đó đã dời hoặc kết thúc lịch",
  });
}
