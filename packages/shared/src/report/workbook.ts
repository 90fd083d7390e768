import { type CellObject, utils, write } from "@e965/xlsx/dist/xlsx.mini.min";
import { type Day, daysBetween } from "../days";

export type Cell = string | number | null | { day: Day };

export interface Sheet {
  name: string;
  /** The first is the header. */
  rows: Cell[][];
}

const EXCEL_DAY_ZERO = "1899-12-30";
const WIDTHS = { least: 10, most: 60, rowsMeasured: 200 };
/** The format reads `_x0041_` as "A", and the library leaves that unescaped. */
const CODE_START = /_(?=x[0-9a-f]{4}_)/gi;

/** Text has the Text format, so that not even editing it in Excel turns it into a formula. */
function cellObject(cell: Cell): CellObject | null {
  if (cell === null) return null;
  if (typeof cell === "string") return { t: "s", v: cell.replace(CODE_START, "_x005F_"), z: "@" };
  if (typeof cell === "number") return { t: "n", v: cell };
  return { t: "n", v: daysBetween(EXCEL_DAY_ZERO, cell.day), z: "dd/mm/yyyy" };
}

function widthsOf(rows: Cell[][]): { wch: number }[] {
  const measured = rows.slice(0, WIDTHS.rowsMeasured);
  return (rows[0] ?? []).map((_, column) => {
    const lengths = measured.map(({ [column]: cell }) =>
      typeof cell === "string" ? cell.length : 0,
    );
    return { wch: Math.min(WIDTHS.most, Math.max(WIDTHS.least, ...lengths)) + 2 };
  });
}

export function workbookBytes(sheets: Sheet[]): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const { name, rows } of sheets) {
    const sheet = utils.aoa_to_sheet(
      rows.map((row) => row.map(cellObject)),
      { dense: true },
    );
    sheet["!cols"] = widthsOf(rows);
    sheet["!autofilter"] = { ref: sheet["!ref"] as string };
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(write(book, { type: "array", bookSST: true, compression: true }));
}
