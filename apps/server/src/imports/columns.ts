import { SHEET_FIELDS, type SheetField, type SheetKind } from "@nhip/shared/api/imports";
import type { Line } from "./grids";
import type { Meaning } from "./headings";

export interface Column {
  index: number;
  /** Unique in its table: the headings, or else the column's letter. */
  label: string;
  heading: string;
  meaning: Meaning | undefined;
  strength: number;
}

/** How one kind of sheet is read. */
export interface Shape {
  kind: SheetKind;
  /** Whether a cell looks like its field, in the order in which unnamed columns are tried. */
  looks: Partial<Record<Meaning, (cell: string) => boolean>>;
  /** The user's corrections, by label. */
  corrections: Map<string, SheetField | "other">;
}

/** What names a row. */
export const MAIN: Meaning[] = ["title", "name", "given"];
/** Several columns may feed these. */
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
/** Cells alone are too little to go by for these, where there are headings. */
const NEEDS_HEADING: Meaning[] = ["project", "team", "position", "start"];
const CORRECTED = 10;
const SAMPLE_ROWS = 60;

/** A column with some of its cells. */
interface Sampled extends Column {
  values: string[];
}

function share({ values }: Sampled, test?: (cell: string) => boolean): number {
  return test && values.length > 0 ? values.filter(test).length / values.length : 0;
}

function set(column: Column, meaning: Meaning, strength = 1): void {
  Object.assign(column, { meaning, strength });
}

const having = (columns: Sampled[], meaning: Meaning | undefined): Sampled[] =>
  columns.filter((column) => column.meaning === meaning);

function checkAgainstCells(column: Sampled, { looks }: Shape): void {
  const { meaning, strength } = column;
  const fit = (field: Meaning): number => share(column, looks[field]);
  // "Tiến độ" and "Hoàn thành" head dates as often as statuses.
  if (meaning === "status" && strength < 3 && fit("due") > 0.6) set(column, "due", 2);
  else if (meaning === "title" && strength === 1 && fit("assignee") > 0.5)
    set(column, "assignee", 3);
  else if (meaning === "status" && strength === 1 && fit(meaning) < 0.6) set(column, "note");
  else if (column.values.length === 0) column.strength = 0;
  else if (meaning === "assignee" || meaning === "due") column.strength += 1.5 * fit(meaning);
}

/** The columns after this one that its heading spans, merged or just left empty, while their cells pass. */
function spanned(columns: Sampled[], first: Sampled, test: (cell: string) => boolean): Sampled[] {
  const after = columns.slice(first.index + 1);
  const end = after.findIndex(
    (column) => !["", first.heading].includes(column.heading) || share(column, test) < 0.5,
  );
  return first.heading ? after.slice(0, end < 0 ? undefined : end) : [];
}

/** A full name wins over its parts, unless its heading spans them. */
function joinNames(columns: Sampled[]): void {
  const [name] = having(columns, "name");
  if (!name) return;
  for (const part of [...having(columns, "family"), ...having(columns, "given")])
    set(part, "other");
  const isSex = ({ values }: Sampled): boolean =>
    values.every((cell) => /^(nam|nữ|x)$/i.test(cell));
  const rest = spanned(columns, name, (cell) => /^\p{L}+( \p{L}+){0,2}$/u.test(cell)).filter(
    (column) => !isSex(column),
  );
  if (rest.length === 0) return;
  for (const part of [name, ...rest]) set(part, part === rest.at(-1) ? "given" : "family", 3);
}

/** "Thời gian" over two columns of dates is a start and an end. */
function splitPeriod(columns: Sampled[], { looks }: Shape): void {
  for (const first of having(columns, "due")) {
    const [second] = spanned(columns, first, looks.due!);
    if (!second) continue;
    set(second, "due", first.strength);
    set(first, "start", 3);
  }
}

function guessUnnamed(columns: Sampled[], { looks }: Shape): void {
  const hasHeadings = columns.some(({ heading }) => heading);
  const first = columns.find(({ values }) => values.length > 0);
  const isOrdinal = (cell: string): boolean => /^(\d{1,3}(\.\d)*|[IVX]+)\.?$/.test(cell);
  if (first && !first.meaning && share(first, isOrdinal) > 0.8) set(first, "number");

  const richness = ({ values }: Sampled): number => [...new Set(values)].join("").length;
  for (const field of Object.keys(looks) as Meaning[]) {
    const isFound = columns.some(
      ({ meaning }) => meaning === field || (field === "name" && meaning === "given"),
    );
    if (isFound || (hasHeadings && NEEDS_HEADING.includes(field))) continue;
    const fitting = having(columns, undefined).filter(
      (column) => share(column, looks[field]) >= 0.5,
    );
    if (field === "title") fitting.sort((a, b) => richness(b) - richness(a));
    const best = fitting.at(field === "due" ? -1 : 0);
    if (best) set(best, field);
  }
}

/** Leaves one column to each field. */
function settleRivals(columns: Sampled[], rows: number): void {
  const ranked = (meaning: Meaning): Sampled[] =>
    having(columns, meaning).sort((a, b) => b.strength - a.strength);
  const variety = ({ values, strength }: Sampled): number =>
    strength === CORRECTED ? 1 : new Set(values).size / rows;
  // "Hạng mục" beside "Công việc" groups the tasks.
  const [title, ...others] = ranked("title").sort(
    (a, b) => Number(variety(a) < 0.55) - Number(variety(b) < 0.55),
  );
  for (const column of others) {
    const groups =
      column.index < title!.index && variety(column) < 0.7 && ranked("project").length === 0;
    column.meaning = groups && title!.strength !== CORRECTED ? "project" : "note";
  }
  for (const { meaning } of columns) {
    if (meaning && !POOLED.includes(meaning))
      for (const column of ranked(meaning).slice(1)) column.meaning = "other";
  }
}

/** Checks each heading against its cells, and guesses the unnamed columns from theirs. Drops empty ones. */
export function guessColumns(headed: Column[], body: Line[], shape: Shape): Column[] {
  const textAt = ({ cells }: Line, index: number): string =>
    cells[index]?.merged === "across" ? "" : (cells[index]?.text ?? "");
  const full = body.filter((line) => headed.filter(({ index }) => textAt(line, index)).length > 1);
  const sample = (full.length > 0 ? full : body).slice(0, SAMPLE_ROWS);
  const columns = headed.map((column) => ({
    ...column,
    values: sample.flatMap((line) => textAt(line, column.index) || []),
  }));

  for (const column of columns) checkAgainstCells(column, shape);
  joinNames(columns);
  splitPeriod(columns, shape);
  for (const column of columns) {
    const corrected = shape.corrections.get(column.label);
    if (corrected) set(column, corrected, CORRECTED);
  }
  guessUnnamed(columns, shape);
  settleRivals(columns, sample.length);
  return columns.filter(
    ({ index, meaning }) => meaning || body.some((line) => textAt(line, index)),
  );
}

export function fieldOf({ meaning }: Column, kind: SheetKind): SheetField | null {
  if (meaning === "family" || meaning === "given") return "name";
  return SHEET_FIELDS[kind].find((field) => field === meaning) ?? null;
}
