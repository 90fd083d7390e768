/** Turns text into rows of cells, however its columns were kept: by a delimiter, by spaces or not at all. */
import { pattern } from "../../reading/phrases";
import { DAY, dayIn, PART, PERIOD_WORD, slotIn } from "./labels";
import { splitRow, subjectIn } from "./subjects";
import { isKnown, LUNCH, RECESS, STARTS_KNOWN } from "./vocabulary";

export type Row = string[];

/** Quoted as a spreadsheet does it. Sharing the report's CSV library would put that in every first load. */
export function delimitedRows(text: string, delimiter: string): Row[] {
  const cell = new RegExp(`(?:"((?:[^"]|"")*)"|([^${delimiter}\\n]*))([${delimiter}\\n])`, "g");
  const rows: Row[] = [[]];
  for (const [, quoted, plain = "", end] of `${text}\n`.matchAll(cell)) {
    rows.at(-1)?.push((quoted?.replaceAll('""', '"') ?? plain).replace(/ +/g, " ").trim());
    if (end === "\n") rows.push([]);
  }
  return rows;
}

/** A photo can lose the stroke after a row's number. */
export function withPeriodApart([first = "", ...rest]: Row): Row {
  const [, period = "", subject = ""] = /^(\d) (.+)/.exec(first) ?? [];
  return isKnown(subject) ? [period, subject, ...rest] : [first, ...rest];
}

const DAYS = pattern(`(?<![\\p{L}\\d])(?:${DAY})(?![\\p{L}\\d])`, "g");
const BARE_DAYS = pattern(
  "(?<=^.{0,20})(?:2 +3 +4 +5 +6(?: +7)?|hai +ba +tư +năm +sáu(?: +bảy)?)(?: +cn)?$",
);
const HEADING_WORDS = pattern(
  "buổi|tiết|thứ|thời gian|giờ|ngày|stt|học|period|time|[^\\p{L}]",
  "g",
);
const NUMBER_ALONE = pattern(
  `^((?:(?:${PERIOD_WORD}) )?\\d):? *\\n(?=\\p{L}+ +\\p{L})(?!${PERIOD_WORD}|${PART}|${DAY}|ra chơi|nghỉ)`,
  "gm",
);
const LABELS = pattern(
  `^(?:[ :.()|-]*(?:${PART}|@[ap]m|(?:(?:${PERIOD_WORD}) ?)?(?:10|[1-9]))(?![\\p{L}\\d])[:.)]?)*`,
);

interface Heading {
  names: string[];
  /** Where each name begins on its line. */
  offsets: number[];
}

function headingIn(line: string): Heading | undefined {
  const bare = BARE_DAYS.exec(line);
  const found = [...(bare ? line.matchAll(/[\p{L}\d]+/gu) : line.matchAll(DAYS))].filter(
    ({ index }) => index >= (bare?.index ?? 0),
  );
  const rest = (bare ? line.slice(0, bare.index) : line.replace(DAYS, "")).replace(
    HEADING_WORDS,
    "",
  );
  if (found.length < (/ti[ếe]t/i.test(line) ? 2 : 3) || (rest && !slotIn(rest))) return undefined;
  const names = found.map(([name]) => (dayIn(name) ? name : `Thứ ${name}`));
  return { names: [rest, ...names], offsets: found.map(({ index }) => index) };
}

/** Where wide gaps kept the columns, a short row's cells go under the nearest days. */
function alignedCells(line: string, from: number, { offsets }: Heading): Row | undefined {
  const found = [...line.slice(from).matchAll(/\S+(?: \S+)*/g)];
  if (!/\S {2,}\S/.test(line) || found.some(([cell]) => splitRow(cell).filter(isKnown).length > 1))
    return undefined;
  if (found.length >= offsets.length) return found.map(([cell]) => cell);
  const cells = offsets.map(() => "");
  let column = -1;
  for (const { 0: cell, index } of found) {
    const distances = offsets.map((offset) => Math.abs(offset - from - index));
    column = Math.max(column + 1, distances.indexOf(Math.min(...distances)));
    cells[column] = cell;
  }
  return cells;
}

function spacedCells(text: string, count: number): Row {
  const listed = text.split(/[,;|]| [-–] /);
  if (listed.length > 2 && listed.every((cell) => splitRow(cell.trim()).length <= 1)) return listed;
  const withoutNames = text.replace(/ [-–] (?=(\p{Lu}\p{Ll}+)(.*))\1/gu, (found, name, rest) =>
    STARTS_KNOWN.test(name + rest) || /^(?:Cô|Thầy)$/.test(name) ? found : "",
  );
  return splitRow(withoutNames.replace(/ +/g, " "), count);
}

/** A table of days across whose cells only spaces part, as text copied from a photo has them. */
export function spacedRows(lines: readonly string[]): Row[] {
  let heading: Heading | undefined;
  // A photo reads a row's 1 as a letter, or leaves its number on the line above.
  const joined = lines
    .join("\n")
    .replace(/^[lI|] /gm, "1 ")
    .replace(NUMBER_ALONE, "$1 ");
  return joined.split("\n").map((line) => {
    const next = headingIn(line);
    if (next) return (heading = next).names;
    const [labels = ""] = LABELS.exec(line) ?? [];
    const text = line.slice(labels.length).trim();
    if (!heading || !text || RECESS.test(text) || LUNCH.test(text)) return [labels, text];
    const cells =
      alignedCells(line, labels.length, heading) ?? spacedCells(text, heading.offsets.length);
    const isLessons =
      /\d/.test(labels) ||
      cells.filter((cell) => isKnown(subjectIn(cell))).length * 2 > cells.length;
    return isLessons ? [labels, ...cells] : [line];
  });
}

/** A table of days across that was copied row by row, with each cell on a line of its own. */
export function stackedRows(all: readonly string[]): Row[] {
  const lines = all.map((line) => line.trim()).filter(Boolean);
  const rows: Row[] = [];
  let width = 0;
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] as string;
    const days = lines.slice(at, at + 8).findIndex((each) => !dayIn(each));
    const row = rows.at(-1);
    if (days >= 3) {
      rows.push(["", ...lines.slice(at, at + days)]);
      [width, at] = [days, at + days - 1];
    } else if (!width || RECESS.test(line) || LUNCH.test(line)) rows.push([line], [""]);
    else if (slotIn(line) && row?.length === 1 && slotIn(`${row[0]} ${line}`)) row[0] += ` ${line}`;
    else if (slotIn(line)) rows.push([line]);
    else if (row && row.length <= width) row.push(line);
    else rows.push(["", line]);
  }
  return rows;
}
