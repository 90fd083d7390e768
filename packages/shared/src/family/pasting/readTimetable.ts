/**
 * A timetable arrives as a message, as cells or as text from a photo. Each layout has its own
 * reader; the first kind of table that fits is believed, and anything else is read as a message.
 */
import { PERIODS_PER_PART } from "../records";
import { delimitedRows, spacedRows, stackedRows, withPeriodApart } from "./cells";
import { readDaysAcross } from "./daysAcross";
import { readDaysDown } from "./daysDown";
import { type PastedLesson, plainText } from "./labels";
import { readMessage } from "./message";
import { unwrapped } from "./subjects";
import { isKnown } from "./vocabulary";

export type { PastedLesson };

export const MAX_PASTE_LENGTH = 10_000;
/** A longer line is not part of any timetable. */
const MAX_LINE_LENGTH = 1500;

/** Numbers may run through the day: from 6 in the afternoon, or on from a shorter morning. */
function inGrid(read: readonly PastedLesson[]): PastedLesson[] {
  const periodsOf = (wanted: string): number[] =>
    read.filter(({ part }) => part === wanted).map(({ period }) => period);
  const first = Math.min(...periodsOf("afternoon"));
  const runsOn = first === 5 || (first === 4 && Math.max(...periodsOf("morning")) === 3);
  const morningLength = runsOn ? first - 1 : PERIODS_PER_PART;
  const cells = new Map<string, PastedLesson>();
  for (const { weekday, subject, ...when } of read) {
    const before = when.part === "afternoon" ? morningLength : PERIODS_PER_PART;
    const part = when.period > before ? "afternoon" : when.part;
    const period = when.period > before ? when.period - before : when.period;
    const key = `${weekday} ${Number(part === "afternoon")} ${period}`;
    if (period <= PERIODS_PER_PART && !cells.has(key))
      cells.set(key, { weekday, part, period, subject });
  }
  return [...cells].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, lesson]) => lesson);
}

/** A wrong reading finds many words, and few subjects. */
function weightOf(lessons: readonly PastedLesson[]): number {
  return lessons.reduce((sum, { subject }) => sum + (isKnown(subject) ? 1 : 0.1), 0);
}

/** The lessons of a pasted timetable, by weekday, part of the day and period. */
export function readTimetable(pasted: string): PastedLesson[] {
  if (pasted.length > MAX_PASTE_LENGTH) {
    throw new RangeError(`A timetable has ${MAX_PASTE_LENGTH} characters at most`);
  }
  const lines = unwrapped(
    plainText(pasted)
      .split("\n")
      .filter(({ length }) => length <= MAX_LINE_LENGTH),
  );
  const text = lines.join("\n");
  const tables = [..."\t|;,"]
    .filter((mark) => text.includes(mark))
    .map((mark) => delimitedRows(text, mark).map(withPeriodApart));
  const readers = [
    ...tables.flatMap((rows) => [() => readDaysAcross(rows), () => readDaysDown(rows)]),
    () => readDaysAcross(spacedRows(lines)),
    () => readDaysAcross(stackedRows(lines)),
    () => readDaysDown(lines.map((line) => line.trim().split(/ {2,}/))),
  ];
  const message = inGrid(readMessage(lines));
  for (const read of readers) {
    const lessons = inGrid(read());
    // A line of a message can pass for headings, but then little stands under them.
    if (lessons.length > 0 && weightOf(lessons) * 2 > weightOf(message)) return lessons;
  }
  return message;
}
