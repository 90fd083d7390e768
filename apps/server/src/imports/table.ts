/**
 * Finds the list in a sheet made for printing: a letterhead, one or two rows of headings, section
 * rows, totals, signatures, and perhaps another table below.
 */
import { SHEET_LIMITS, type SheetLayout } from "@nhip/shared/api/imports";
import { fieldOf, guessColumns, MAIN, type Shape } from "./columns";
import { type Entry, ownTexts } from "./entry";
import { type Grid, type Line, readGrids } from "./grids";
import { headedColumns, headingCount, isLowerHeading } from "./headingRows";
import type { Meaning } from "./headings";
import { rowsOf, type Table } from "./rows";
import { refusalOf } from "./wording";

const LONGEST_LETTERHEAD = 60;

/** Where each table's headings are. Later tables repeat some headings of the first. */
function headingPlaces(lines: Line[], { kind }: Shape): number[] {
  const counts = lines.slice(0, LONGEST_LETTERHEAD).map((line) => headingCount(line, kind));
  const most = Math.max(...counts);
  if (most < 2) {
    const isOneColumn = lines.every((line) => ownTexts(line).length === 1);
    return isOneColumn && counts[0] && ownTexts(lines[0]!)[0]!.length < 20 ? [0] : [];
  }
  const first = counts.findIndex((count) => count >= Math.min(most, 3));
  const known = new Set(ownTexts(lines[first]!).map((text) => text.toLowerCase()));
  const repeats = (line: Line): boolean =>
    ownTexts(line).filter((text) => known.has(text.toLowerCase())).length > 1 &&
    headingCount(line, kind) > 1;
  return lines.flatMap((line, at) => (at === first || (at > first + 1 && repeats(line)) ? at : []));
}

function tablesOf({ name: sheet, lines }: Grid, shape: Shape): Table[] {
  const width = Math.max(...lines.map(({ cells }) => cells.length));
  const tableOf = (headings: Line[], body: Line[]): Table => {
    const columns = guessColumns(headedColumns(headings, width, shape.kind), body, shape);
    return { sheet, hasHeadings: headings.length > 0, columns, body };
  };
  const starts = headingPlaces(lines, shape);
  if (starts.length === 0) return [tableOf([], lines)];

  // A title just above each of several tables is a section.
  const hasTitles =
    starts.length > 1 && starts.every((at) => at > 0 && ownTexts(lines[at - 1]!).length === 1);
  const tables: Table[] = [];
  for (const [index, at] of starts.entries()) {
    const headings = lines.slice(
      at,
      at + (isLowerHeading(lines[at + 1], lines[at]!, shape.kind) ? 2 : 1),
    );
    const next = starts[index + 1];
    const table = tableOf(
      headings,
      lines.slice(at + headings.length, next && next - Number(hasTitles)),
    );
    const last = tables.at(-1);
    const labelsOf = ({ columns }: Table): string => columns.map(({ label }) => label).join();
    if (hasTitles) table.title = ownTexts(lines[at - 1]!)[0];
    // Headings repeated for a new page do not end a section.
    if (last && !hasTitles && labelsOf(last) === labelsOf(table)) last.body.push(...table.body);
    else tables.push(table);
  }
  return tables;
}

/** How like the wanted list a table is. A workbook's look-up lists and summaries are less so. */
function worth({ hasHeadings, columns, body }: Table): number {
  const holds = (...meanings: Meaning[]): boolean =>
    columns.some(({ meaning }) => meanings.includes(meaning!));
  return holds(...MAIN) && body.length > 0
    ? 1 + Number(hasHeadings) + Number(holds("due", "phone", "email"))
    : 0;
}

function describeColumns(tables: Table[], { kind }: Shape): SheetLayout["columns"] {
  const described = new Map<string, SheetLayout["columns"][number]>();
  for (const { columns, body } of tables) {
    const full = body.filter((line) => ownTexts(line).length > 2);
    for (const column of columns.filter(({ label }) => !described.has(label))) {
      const cell = [...full, ...body]
        .map(({ cells }) => cells[column.index])
        .find((each) => each?.text && !each.merged);
      described.set(column.label, {
        label: column.label,
        field: fieldOf(column, kind),
        sample: cell?.text.slice(0, 60) ?? "",
      });
    }
  }
  return [...described.values()];
}

export function readSheet(
  bytes: Uint8Array,
  shape: Shape,
  sheet?: string,
): SheetLayout & { entries: Entry[] } {
  const grids = readGrids(bytes, (lines) => {
    const divided = lines.filter(({ cells }) => cells.length > 1).length / (lines.length || 1);
    return (
      Math.max(1, ...lines.map((line) => headingCount(line, shape.kind))) +
      (divided > 0.6 ? divided / 2 : 0)
    );
  });
  const found = grids
    .filter(({ name }) => name === (sheet ?? name))
    .flatMap((grid) => tablesOf(grid, shape));
  const best = Math.max(...found.map(worth));
  const chosen = new Set(
    found.filter((table) => worth(table) === best).map((table) => table.sheet),
  );
  const tables = found.filter((table) => chosen.has(table.sheet));
  const entries = tables.flatMap((table) => rowsOf(table, shape));
  if (entries.length > SHEET_LIMITS.rows) throw refusalOf("largeList");
  return {
    entries,
    columns: describeColumns(tables, shape),
    sheets: grids.flatMap(({ name }) => name || []),
  };
}
