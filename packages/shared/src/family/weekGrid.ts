import { addDays, type Day, eachDay } from "../days";
import { type ClockTime, minutesOf } from "./clock";
import { type Conflict, isOverlap } from "./conflicts";
import type { Lesson } from "./lessons";
import { type Family, familyDay, type MemberDay } from "./memberDay";
import type { FamilyMember } from "./records";
import { type Run, runsOf, toRun } from "./runs";

/** A phone is wide enough for three whole subject names, and no more. */
export const MAX_COLUMNS = 3;

/** A slice of the week: one day of several members, or several days of one. */
export interface Band {
  key: string;
  /** The day that heads it, on the first band of a day of several members. */
  heading?: Day;
  across: "members" | "days";
  columns: MemberDay[];
  /** Columns to leave room for. */
  width: number;
  conflicts: Conflict[];
}

export function chunk<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function isFree({ lessons, exams }: MemberDay): boolean {
  return lessons.length + exams.length === 0;
}

export function weekBands(family: Family, shown: readonly FamilyMember[], monday: Day): Band[] {
  const days = eachDay(monday, addDays(monday, 6)).map((date) => familyDay(family, shown, date));
  if (shown.length === 1) {
    return chunk(days, MAX_COLUMNS).map((group, index) => ({
      key: `${monday} ${index}`,
      across: "days",
      columns: group.flatMap(({ columns }) => columns),
      width: MAX_COLUMNS,
      conflicts: group.flatMap(({ conflicts }) => conflicts),
    }));
  }
  const width = Math.ceil(shown.length / Math.ceil(shown.length / MAX_COLUMNS));
  return days.flatMap(({ date, columns, conflicts }) =>
    chunk(columns, width).map((group, index, groups) => ({
      key: `${date} ${index}`,
      heading: index === 0 ? date : undefined,
      across: "members",
      columns: group,
      width,
      conflicts: index === groups.length - 1 ? conflicts : [],
    })),
  );
}

export type GridRow = { key: string } & (
  | { kind: "lessons"; cells: Run[][] }
  | { kind: "overlap"; column: MemberDay; runs: Run[] }
  | { kind: "now" }
);

const AFTERNOON = 12 * 60;
const EVENING = 17 * 60;

function overlapGroups(lessons: readonly Lesson[]): Lesson[][] {
  const groups: Lesson[][] = [];
  for (const lesson of lessons) {
    const group = groups.find((each) => each.some((other) => isOverlap(other, lesson)));
    if (group) group.push(lesson);
    else groups.push([lesson]);
  }
  return groups.filter((group) => group.length > 1);
}

/**
 * Lines the columns up by morning, afternoon and evening, and cuts them at `now`. A member's
 * overlapping lessons leave the column for a row of their own, where they fit side by side.
 */
export function gridRows(columns: readonly MemberDay[], now?: ClockTime): GridRow[] {
  const cut = now === undefined ? undefined : minutesOf(now) + 1;
  const starts = [...new Set([0, AFTERNOON, EVENING, cut ?? 0])].sort((a, b) => a - b);
  const clashes = columns.flatMap((column) =>
    overlapGroups(column.lessons).map((group) => ({ column, group })),
  );
  const clashing = new Set(clashes.flatMap(({ group }) => group));

  return starts.flatMap((start, index) => {
    const isInSlot = ({ startTime }: Lesson): boolean =>
      minutesOf(startTime) >= start && minutesOf(startTime) < (starts[index + 1] ?? Infinity);
    const cells = columns.map(({ lessons }) =>
      runsOf(lessons.filter((lesson) => isInSlot(lesson) && !clashing.has(lesson))),
    );
    const rows: GridRow[] = start === cut ? [{ key: "now", kind: "now" }] : [];
    if (cells.flat().length > 0) rows.push({ key: `slot ${index}`, kind: "lessons", cells });
    clashes.forEach(({ column, group }, at) => {
      if (!group.slice(0, 1).some(isInSlot)) return;
      const runs = group.map((lesson) => toRun([lesson]));
      rows.push({ key: `overlap ${at}`, kind: "overlap", column, runs });
    });
    return rows;
  });
}
