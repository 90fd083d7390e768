import { addDays, type Day, eachDay } from "../days";
import { type ClockTime, minutesOf } from "./clock";
import { type Conflict, isOverlap } from "./conflicts";
import type { Lesson } from "./lessons";
import { type Family, familyDay, type MemberDay } from "./memberDay";
import type { FamilyMember } from "./records";
import { isRunHeld, type Run, runsOf, toRun } from "./runs";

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

export function isFree({ lessons, exams, appointments }: MemberDay): boolean {
  return lessons.length + exams.length + appointments.length === 0;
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

export interface DayAndTime {
  date: Day;
  time: ClockTime;
}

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

const NO_END = { collector: null, staysOn: false };

/** Part of a run. It names a collector only if the child leaves after it. */
function pieceOf(run: Run, keep: (lesson: Lesson) => boolean): Run[] {
  const [first, ...rest] = run.lessons.filter(keep);
  if (!first) return [];
  const piece = toRun([first, ...rest]);
  const { collector, staysOn } = run;
  return [{ ...piece, ...(piece.endTime === run.endTime ? { collector, staysOn } : NO_END) }];
}

/**
 * Lines the columns up by morning, afternoon and evening, and cuts today's at `now`. A member's
 * overlapping lessons leave the column for a row of their own, where they fit side by side.
 */
export function gridRows(columns: readonly MemberDay[], now?: DayAndTime): GridRow[] {
  const cut = now && minutesOf(now.time) + 1;
  const starts = [...new Set([0, AFTERNOON, EVENING, cut ?? 0])].sort((a, b) => a - b);
  const days = columns.map((column) => ({
    column,
    runs: runsOf(column.lessons),
    clashes: overlapGroups(column.lessons),
  }));

  /** A run stays in the row where it starts, but for what of it lies past the cut. */
  function slotOf(run: Run, lesson: Lesson): number {
    const isPastCut =
      cut !== undefined && lesson.date === now?.date && minutesOf(lesson.startTime) >= cut;
    const minutes = Math.max(minutesOf(run.lessons[0].startTime), isPastCut ? cut : 0);
    return starts.filter((start) => start <= minutes).length - 1;
  }

  return starts.flatMap((start, slot) => {
    const cells = days.map(({ runs, clashes }) =>
      runs.flatMap((run) =>
        pieceOf(run, (lesson) => slotOf(run, lesson) === slot && !clashes.flat().includes(lesson))
          // Its heading still gives the finishing time, wherever it was cut.
          .map((piece) => ({ ...piece, endTime: isRunHeld(piece) ? run.endTime : piece.endTime })),
      ),
    );
    const rows: GridRow[] = start === cut ? [{ key: "now", kind: "now" }] : [];
    if (cells.flat().length > 0) rows.push({ key: `slot ${slot}`, kind: "lessons", cells });
    for (const { column, runs, clashes } of days) {
      for (const group of clashes) {
        const pieces = group.flatMap((lesson) =>
          runs.flatMap((run) => pieceOf(run, (each) => each === lesson)),
        );
        const [first] = pieces;
        if (!first || slotOf(first, first.lessons[0]) !== slot) continue;
        rows.push({ key: first.key, kind: "overlap", column, runs: pieces });
      }
    }
    return rows;
  });
}
