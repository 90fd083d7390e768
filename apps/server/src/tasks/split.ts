import { addDays, type Day, daysBetween } from "@nhip/shared/days";
import type { Edit } from "@nhip/shared/records/define";
import { type Cut, skipsBetween, without } from "@nhip/shared/records/repeat";
import type { Split, Task } from "@nhip/shared/records/task";
import { firstOccurrence, successorId } from "@nhip/shared/work/repeats";
import { mustHandIn } from "@nhip/shared/work/review";
import { isEvent } from "@nhip/shared/work/rules";
import { partId, partOf } from "@nhip/shared/work/series";
import { timeZoneOf } from "../accounts/caller";
import type { Session } from "../db/driver";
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
  const rest = cut.day && isAfterEnd(series, cut.day) && (await restOf(tx, series));
  if (rest) {
    return eventPart(writing, await reach(tx, caller, "edit", "tasks", rest.row.id), cut, id, edit);
  }
  throw invalid("split.day", {
    en: "The series does not fall on this day. Someone may have moved or ended it",
    vi: "Lịch lặp không có ngày này. Có thể ai đó đã dời hoặc kết thúc lịch",
  });
}

function isAfterEnd({ repeat }: Task, day: Day): boolean {
  return Boolean(repeat?.until && day > repeat.until);
}

/** The record that took over a series' later days, if any did. */
async function restOf(tx: Session, { id, repeat }: Task): Promise<Entry | undefined> {
  if (!repeat?.until) return undefined;
  return findEntry(tx, "tasks", partId(id, { day: addDays(repeat.until, 1), scope: "following" }));
}

/**
 * An edit may come from someone who has not seen that the series was cut in two. The days that they
 * skip reach its rest, and a rule that would double the rest's days is refused.
 */
export async function mindRest(
  writing: Writing,
  task: Task,
  before: Task,
  edit: Edit,
): Promise<void> {
  const rest = isEvent(before) && (await restOf(writing.tx, before));
  if (!rest || !task.repeat) return;
  const timeZone = timeZoneOf(writing.caller, task.companyId);
  const [from, to] = [before, task].map((one) => firstOccurrence(one, timeZone)?.firstDay);
  const moved = from && to ? Math.max(daysBetween(from, to), 0) : 0;
  if (!task.repeat.until || isAfterEnd(before, addDays(task.repeat.until, -moved))) {
    throw invalid("repeat", {
      en: "The later days of this series were edited apart. Open one of those to change them",
      vi: "Các lần sau của lịch này đã được sửa riêng. Hãy mở một trong các lần đó để thay đổi",
    });
  }
  const changed = Object.entries(skipsBetween(before.repeat?.skipped, task.repeat.skipped) ?? {});
  const later = changed.filter(([day]) => isAfterEnd(task, day));
  if (later.length === 0) return;
  const { stamp: updatedAt, bulkId } = edit;
  await patchRecord(writing, "tasks", rest.row.id, {
    skips: Object.fromEntries(later),
    updatedAt,
    bulkId,
  });
}
