import { pattern } from "../../reading/phrases";
import type { Part } from "../periods";
import type { Row } from "./cells";
import { dayIn, partIn, partInTitle, type PastedLesson, type Slot, slotIn } from "./labels";
import { itemsIn } from "./lists";
import { isPlausible, subjectIn } from "./subjects";
import { isKnown, LUNCH, NOTES, RECESS } from "./vocabulary";

interface Column {
  index: number;
  weekday: number;
  /** Where a day has a column for each. */
  part?: Part;
}

const PERIOD_HEADING = pattern("^(?:tiết|period)");
const DAY_HEADING = pattern("thứ|tiết|buổi");

function dayColumns(row: Row, above?: Row): Column[] | undefined {
  const allowsBare =
    [...row, ...(above ?? [])].some((cell) => DAY_HEADING.test(cell)) && !row.includes("1");
  const columns = row.flatMap((cell, index): Column | [] => {
    const weekday = dayIn(cell, allowsBare);
    return weekday ? { index, weekday } : [];
  });
  // Where the week starts again, its afternoons stand beside its mornings.
  const restarts = columns.filter(({ weekday }, at) => weekday < (columns[at - 1]?.weekday ?? 0));
  const isInOrder = restarts.length <= 1;
  for (const column of columns)
    if (restarts[0] && column.index >= restarts[0].index) column.part = "afternoon";
  const least = !row[0] || row.some((cell) => PERIOD_HEADING.test(cell) && !slotIn(cell)) ? 2 : 3;
  const hasSubjects = row.some((cell) => isKnown(cell) && !dayIn(cell));
  return isInOrder && !hasSubjects && new Set(columns.map(({ weekday }) => weekday)).size >= least
    ? columns
    : undefined;
}

/** A second row of headings may give each day a morning and an afternoon column. */
function partColumns(row: Row, days: Column[]): Column[] | undefined {
  const columns = row.flatMap((cell, index) => {
    const [part, day] = [partIn(cell), days.filter((each) => each.index <= index).at(-1)];
    return part && day ? { index, weekday: day.weekday, part } : [];
  });
  return columns.length >= days.length ? columns : undefined;
}

/** The labels at a row's left, and the column of the last of them and of its period. */
function labelsOf(row: Row): Slot & { last: number; periodAt: number } {
  const found = { last: -1, periodAt: -1 } as ReturnType<typeof labelsOf>;
  for (const [index, cell] of row.entries()) {
    const slot = slotIn(cell);
    if (cell && !slot) break;
    if (!slot) continue;
    found.last = index;
    found.part ??= slot.part;
    found.half ??= slot.half;
    if (slot.periods) [found.periods, found.periodAt] = [slot.periods, index];
  }
  return found;
}

/** A table with a column for each day and a row for each period. There may be several. */
export function readDaysAcross(rows: readonly Row[]): PastedLesson[] {
  const lessons: PastedLesson[] = [];
  let columns: Column[] = [];
  let [part, last, periodAt, shift, isNumbered] = ["morning" as Part, 0, -1, 0, false];
  const turnTo = (next: Part | undefined): void => {
    if (next && next !== part) [part, last] = [next, 0];
  };

  for (const [at, row] of rows.entries()) {
    const days = dayColumns(row, rows[at - 1]);
    const headings = days ?? (columns.length > 0 ? partColumns(row, columns) : undefined);
    if (days) {
      turnTo(
        days.some((day) => day.part)
          ? "morning"
          : (row.map(partIn).find(Boolean) ?? (last > 0 ? "afternoon" : undefined)),
      );
      [periodAt, shift] = [row.findIndex((cell) => PERIOD_HEADING.test(cell)), 0];
    }
    if (headings) columns = headings;
    if (headings || !row.some(Boolean)) continue;

    const labels = labelsOf(row);
    const cells = row.slice(labels.last + 1).filter(Boolean);
    if (lessons.length > 0 && NOTES.test(cells[0] ?? "")) break;
    if (cells.some((cell) => LUNCH.test(cell))) turnTo("afternoon");
    if (cells.length > 0 && cells.every((cell) => LUNCH.test(cell) || RECESS.test(cell))) continue;
    turnTo(
      labels.part ?? labels.half ?? (cells.length === 1 ? partInTitle(cells[0] ?? "") : undefined),
    );
    const first = columns[0]?.index;
    const hasSubjects =
      cells.some((cell) => isKnown(subjectIn(cell))) || (labels.last >= 0 && cells.length > 0);
    // Among numbered rows, one with no number holds their teachers.
    if (first === undefined || (!labels.periods && (isNumbered || !hasSubjects))) continue;

    // A copy can lose the empty or merged cells at the left of the headings, or of a row.
    if (labels.last >= first) shift = labels.last + 1 - first;
    else if (labels.periods) shift = Math.min(0, labels.periodAt - periodAt);
    if (labels.periods && (labels.periods[0] as number) <= last) turnTo("afternoon");
    isNumbered ||= !!labels.periods;
    const periods = labels.periods ?? [last + 1];
    last = periods.at(-1) as number;

    const holdsLists =
      !labels.periods &&
      !!labels.part &&
      cells.some((cell) => listIn(cell).filter(isKnown).length > 1);
    for (const { index, weekday, part: own } of columns) {
      const cell = row[index + shift] ?? "";
      const placed = holdsLists
        ? listIn(cell).map((subject, n) => ({ period: n + 1, subject }))
        : periods.map((period) => ({ period, subject: subjectIn(cell) }));
      lessons.push(
        ...placed
          .filter(({ subject }) => subject && isPlausible(subject) && !RECESS.test(subject))
          .map((lesson) => ({ ...lesson, weekday, part: own ?? part })),
      );
    }
  }
  return lessons;
}

/** A cell that holds a whole morning. */
export function listIn(cell: string): string[] {
  return itemsIn(cell.replace(/^\d[.)] ?/gm, "").replaceAll("\n", ";")).flatMap(
    ({ subject, count }) => Array<string>(count).fill(subject),
  );
}
