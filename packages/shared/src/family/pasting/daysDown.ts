import { only, pattern } from "../../reading/phrases";
import type { Part } from "../periods";
import type { Row } from "./cells";
import { listIn } from "./daysAcross";
import { dayIn, PART, partIn, partInTitle, type PastedLesson, slotIn } from "./labels";
import { isPlausible, subjectIn } from "./subjects";
import { isKnown, LUNCH, NOTES, RECESS } from "./vocabulary";

/** A column of subjects: of one period, of the row's own period, or of a whole morning as a list. */
interface Column {
  index: number;
  part?: Part;
  period?: number;
}

interface Headings {
  columns: Column[];
  /** The column that numbers each row's period. */
  periodAt: number;
  /** The column in which a day may be its number alone. */
  dayAt: number;
}

const SUBJECT_HEADING = only(
  "(?:tên )?môn(?: học)?|nội dung|subject|(?:môn )?(?:lớp )?\\d\\d?[a-z]\\d{0,2}",
);
const DAY_HEADING = pattern("^thứ(?! tự)");
const PERIOD_HEADING = pattern("^(?:tiết|period)(?: học)?$");

const PART_BESIDE_DAY = pattern(`(${PART})`);

function periodColumns(row: Row, above: Row): Column[] {
  let [part, last]: [Part | undefined, number] = [undefined, 0];
  return row.flatMap((cell, index) => {
    const slot = slotIn(cell);
    part = slot?.part ?? partIn(above[index] ?? "") ?? slot?.half ?? part;
    const period =
      slot?.periods?.[0] ??
      (slot?.half ? (part === "afternoon" && row[index - 1]?.includes("@am") ? 1 : last + 1) : 0);
    if (!period) return [];
    if (period <= last) part = "afternoon";
    last = period;
    return { index, part, period };
  });
}

function headingsIn(row: Row, above: Row): Headings | undefined {
  if (row.some((cell) => isKnown(cell) || dayIn(cell))) return undefined;
  const periodAt = row.findIndex((cell) => PERIOD_HEADING.test(cell));
  const dayAt = Math.max(
    0,
    row.findIndex((cell) => DAY_HEADING.test(cell)),
  );
  const periods = periodColumns(row, above);
  if (periods.length >= 3) return { columns: periods, periodAt: -1, dayAt };
  const parts = row.flatMap((cell, index) => (partIn(cell) ? { index, part: partIn(cell) } : []));
  if (parts.length === 2) return { columns: parts, periodAt, dayAt };
  const index = row.findIndex((cell) => SUBJECT_HEADING.test(cell));
  return index >= 0 && row.filter(Boolean).length > 1
    ? { columns: [{ index }], periodAt, dayAt }
    : undefined;
}

/** A table whose rows are days, halves of days or single lessons. Merged cells are given once. */
export function readDaysDown(rows: readonly Row[]): PastedLesson[] {
  const lessons: PastedLesson[] = [];
  let headings: Headings | undefined;
  let [weekday, part, usualPart, last] = [0, "morning" as Part, "morning" as Part, 0];

  for (const [at, row] of rows.entries()) {
    const found = headingsIn(row, rows[at - 1] ?? []);
    const [title = "", ...others] = row.filter(Boolean);
    if (found) [headings, weekday] = [found, 0];
    if (lessons.length > 0 && NOTES.test(title)) break;
    if (others.length === 0) part = usualPart = partIn(title) ?? partInTitle(title) ?? usualPart;
    if (found || !headings) continue;

    const { columns, periodAt, dayAt } = headings;
    const labels = row
      .filter((_, index) => index !== periodAt && columns.every((column) => column.index !== index))
      .flatMap((cell) => cell.split(PART_BESIDE_DAY));
    const day = labels.map((cell) => dayIn(cell)).find(Boolean) ?? dayIn(row[dayAt] ?? "", true);
    if (day && day !== weekday) [weekday, part, last] = [day, usualPart, 0];
    const periods = slotIn(row[periodAt] ?? "")?.periods;
    const slots = row.map(slotIn);
    const named =
      labels.map(partIn).find(Boolean) ??
      slots.find((slot) => slot?.half)?.half ??
      slots[periodAt]?.part;
    const next =
      named ??
      (row.some((cell) => LUNCH.test(cell)) || (periods && (periods[0] as number) <= last)
        ? "afternoon"
        : part);
    if (next !== part) [part, last] = [next, 0];
    if (!weekday || (periodAt >= 0 && !periods)) continue;

    for (const column of columns) {
      const cell = row[column.index] ?? "";
      if (RECESS.test(cell) || LUNCH.test(cell)) continue;
      const numbers = column.period ? [column.period] : periods;
      const placed = numbers
        ? numbers.map((period) => ({ period, subject: subjectIn(cell) }))
        : listIn(cell).map((subject, n) => ({ period: (column.part ? 0 : last) + n + 1, subject }));
      if (!column.period) last = placed.at(-1)?.period ?? last;
      for (const lesson of placed.filter(({ subject }) => subject && isPlausible(subject)))
        lessons.push({ ...lesson, weekday, part: column.part ?? part });
    }
  }
  return lessons;
}
