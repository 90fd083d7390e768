import { SHEET_FIELDS, type SheetField, type SheetKind } from "@nhip/shared/api/imports";
import type { Line } from "./grids";
import { type Meaning, readHeading, type Reading } from "./headings";

export interface Column {
  index: number;
  label: string;
  meaning: Meaning | undefined;
  strength: number;
}

/** How one kind of sheet is read. */
export interface Shape {
  kind: SheetKind;
  /** Whether a cell looks like its field, in the order in which unnamed columns are tried. */
  looks: Partial<Record<SheetField, (cell: string) => boolean>>;
  /** The user's corrections, by label. */
  corrections: Map<string, SheetField | "other">;
}

/** Fields that several columns may feed. */
const POOLED: Meaning[] = [
  "status",
  "note",
  "helpers",
  "phone",
  "email",
  "family",
  "employment",
  "other",
];
const MAIN: Meaning[] = ["title", "name", "given"];

/** How many kinds of heading a row holds, or 0 if it is no row of headings. */
export function headingCount({ cells }: Line, kind: SheetKind): number {
  const own = cells.filter(({ text, merged }) => text && merged !== "across");
  if (own.some(({ text }) => /^[\d/.-]{8,}$|@|: \S/.test(text)) && own.length < 6) return 0;
  if (/^(\d+|[IVX]+)\.?$/.test(own[0]?.text ?? "")) return 0;
  const meanings = own.flatMap(({ text }) => readHeading(text, kind)?.meaning ?? []);
  const isShort = own.every(({ text }) => text.length < 80);
  const namesRows = meanings.some((meaning) => MAIN.includes(meaning) || meaning === "number");
  const count = new Set(meanings).size;
  return isShort && meanings.length >= own.length / 3 && (namesRows || count > 2) ? count : 0;
}

/** "Thời gian" above "Bắt đầu" and "Kết thúc". */
export function isLowerHeading(line: Line, upper: Line, kind: SheetKind): boolean {
  const isUnder = (index: number): boolean =>
    MAIN.includes(readHeading(upper.cells[index]?.text ?? "", kind)?.meaning ?? "other");
  const own = line.cells.flatMap(({ text, merged }, index) =>
    text && !merged ? { text, index } : [],
  );
  if (line.number !== upper.number + 1) return false;
  if (line.cells.some(({ merged }, index) => merged === "down" && isUnder(index))) return true;
  const known = own.filter(({ text }) => text.length < 25 && readHeading(text, kind));
  return (
    known.length >= 2 &&
    known.length >= own.length * 0.6 &&
    !own.some(({ text }) => /^(\d+|[IVX]+)\.?$/.test(text))
  );
}

function headed(headings: Line[], width: number, kind: SheetKind): Column[] {
  const [upper, lower] = headings;
  const columns: Column[] = [];
  let over = "";
  for (let index = 0; index < width; index++) {
    const below = lower?.cells[index]?.merged ? "" : (lower?.cells[index]?.text ?? "");
    const above = upper?.cells[index];
    over = above?.text || (below ? over : "");
    let reading: Reading | undefined = below ? readHeading(below, kind) : undefined;
    const joined = readHeading(`${over} ${below}`.trim(), kind);
    if (!reading || reading.strength < 2 || /người thân|khẩn cấp|thực tế|actual/i.test(over))
      reading = joined ?? reading;
    // One "Họ và tên" often spans the family name and the given name.
    if (!below && reading?.meaning !== "name" && above?.merged === "across") reading = undefined;
    const text = [over, below].filter(Boolean).join(" · ").slice(0, 60);
    const letter =
      (index < 26 ? "" : "AB"[Math.floor(index / 26) - 1]) + String.fromCharCode(65 + (index % 26));
    const label = columns.some((column) => column.label === text)
      ? `${text} (${letter})`
      : text || letter;
    columns.push({ index, label, meaning: reading?.meaning, strength: reading?.strength ?? 0 });
  }
  return columns;
}

/** Names each column by its heading, checks that against its cells, and guesses the unnamed from theirs. */
export function guessColumns(headings: Line[], body: Line[], shape: Shape): Column[] {
  const width = Math.max(...[...headings, ...body].map(({ cells }) => cells.length));
  const columns = headed(headings, width, shape.kind);
  const full = body.filter(
    ({ cells }) => cells.filter(({ text, merged }) => text && merged !== "across").length > 1,
  );
  const sample = (full.length > 0 ? full : body).slice(0, 60);
  const valuesOf = ({ index }: Column): string[] =>
    sample.flatMap(({ cells }) => (cells[index]?.merged !== "across" && cells[index]?.text) || []);
  const share = (column: Column, test?: (cell: string) => boolean): number => {
    const values = valuesOf(column);
    return test && values.length > 0 ? values.filter(test).length / values.length : 0;
  };
  const fit = (column: Column, field: Meaning): number =>
    share(column, shape.looks[field as SheetField]);
  const having = (meaning: Meaning): Column[] =>
    columns.filter((column) => column.meaning === meaning);
  const set = (column: Column, meaning: Meaning | undefined, strength = 1): unknown =>
    Object.assign(column, { meaning, strength });

  for (const column of columns) {
    const { meaning, strength } = column;
    // "Tiến độ" and "Hoàn thành" head dates as often as statuses.
    if (meaning === "status" && strength < 3 && fit(column, "due") > 0.6) set(column, "due", 2);
    else if (meaning === "title" && strength === 1 && fit(column, "assignee") > 0.5)
      set(column, "assignee", 3);
    else if (meaning === "status" && strength === 1 && fit(column, meaning) < 0.6)
      set(column, "note");
    else if (valuesOf(column).length === 0) column.strength = 0;
    else if (meaning === "assignee" || meaning === "due")
      column.strength += 1.5 * fit(column, meaning);
  }

  const [name] = having("name");
  const beside = name && columns[name.index + 1];
  if (
    name &&
    beside &&
    (beside.meaning ?? "name") === "name" &&
    share(beside, (cell) => /^\p{L}+$/u.test(cell)) > 0.8 &&
    headings.length > 0 &&
    (beside.meaning || beside.label.length < 3)
  ) {
    set(name, "family", 3);
    set(beside, "given", 3);
  } else if (name) for (const part of [...having("family"), ...having("given")]) set(part, "other");

  for (const column of columns) {
    const corrected = shape.corrections.get(column.label);
    if (corrected) set(column, corrected, 10);
  }

  const unnamed = (): Column[] => columns.filter(({ meaning }) => !meaning);
  const numbering = unnamed().find((column) => valuesOf(column).length > 0);
  if (
    numbering &&
    having("number").length === 0 &&
    numbering.index < 2 &&
    share(numbering, (cell) => /^(\d{1,3}(\.\d)*|[IVX]+)\.?$/.test(cell)) > 0.8
  )
    set(numbering, "number");
  for (const field of Object.keys(shape.looks) as SheetField[]) {
    if (having(field).length > 0 || (field === "name" && having("given").length > 0)) continue;
    if (headings.length > 0 && ["project", "team", "position", "start"].includes(field)) continue;
    const fitting = unnamed().filter((column) => fit(column, field) >= 0.5);
    const variety = (column: Column): number =>
      new Set(valuesOf(column)).values().reduce((sum, cell) => sum + cell.length, 0);
    if (field === "title") fitting.sort((a, b) => variety(b) - variety(a));
    const best = field === "due" ? fitting.at(-1) : fitting[0];
    if (best) set(best, field);
  }

  settleRivals(columns, (column) => new Set(valuesOf(column)).size / sample.length);
  return columns.filter((column) =>
    body.some(({ cells }) => cells[column.index]?.text && cells[column.index]?.merged !== "across"),
  );
}

/** Leaves one column to each field. `variety` is the share of rows in which a column says something new. */
function settleRivals(columns: Column[], variety: (column: Column) => number): void {
  const ranked = (meaning: Meaning): Column[] =>
    columns.filter((column) => column.meaning === meaning).sort((a, b) => b.strength - a.strength);
  // "Hạng mục" beside "Công việc" groups the tasks.
  const titles = ranked("title").sort((a, b) =>
    a.strength > 9 || b.strength > 9 ? 0 : Number(variety(a) < 0.55) - Number(variety(b) < 0.55),
  );
  for (const column of titles.slice(1)) {
    const groups =
      column.index < titles[0]!.index && variety(column) < 0.7 && ranked("project").length === 0;
    column.meaning = groups ? "project" : "note";
  }
  for (const meaning of new Set(columns.flatMap((column) => column.meaning ?? []))) {
    if (POOLED.includes(meaning)) continue;
    for (const column of ranked(meaning).slice(1)) column.meaning = "other";
  }
}

export function fieldOf({ meaning }: Column, kind: SheetKind): SheetField | null {
  if (meaning === "family" || meaning === "given") return "name";
  return SHEET_FIELDS[kind].find((field) => field === meaning) ?? null;
}
