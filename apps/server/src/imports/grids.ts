import { type CellObject, read, SSF, type WorkSheet } from "@e965/xlsx";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { SHEET_LIMITS } from "@nhip/shared/api/imports";
import { tidy } from "@nhip/shared/reading/phrases";
import { unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import { Refusal } from "../http/refusal";
import { refusalOf } from "./wording";

export interface Cell {
  /** On one line. A date is `2027-01-15`. */
  text: string;
  /** With its line breaks. */
  written: string;
  /** In a merged range, how the text reached this cell. */
  merged?: "down" | "across";
}

export interface Line {
  number: number;
  cells: Cell[];
}

/** The rows of one sheet that hold anything. */
export interface Grid {
  name: string;
  lines: Line[];
}

/** Leaves room for headings and sections. */
const MAX_LINES = 3 * SHEET_LIMITS.rows;
const MAX_CELL = 10_000;
const SEPARATORS = ["\t", ";", ",", "|"];
const UNSTORABLE = /[\0\p{Surrogate}]|_x000D_/gu;

function cellOf(raw: string): Cell {
  const written = raw.slice(0, MAX_CELL).replace(UNSTORABLE, "").replaceAll("\r", "").trim();
  return { text: tidy(written), written };
}

function gridOf(name: string, lines: Line[]): Grid {
  const filled = lines.filter(({ cells }) => cells.some(({ text }) => text));
  if (filled.length > MAX_LINES) throw refusalOf("largeList");
  return { name, lines: filled };
}

/** Excel counts days from 1900, or in old Mac files from 1904. */
export function dayOfSerial(serial: number, date1904 = false): string | undefined {
  const date = SSF.parse_date_code(serial, { date1904 });
  return date
    ? new Date(Date.UTC(date.y, date.m - 1, date.d)).toISOString().slice(0, 10)
    : undefined;
}

/** A number is given whole, since Excel shows a long phone number as 8.49E+10. */
function textOf(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined || cell.t === "e") return "";
  const format = String(cell.z ?? "");
  if (typeof cell.v !== "number") return String(cell.v);
  if (format.includes("%") && !/["\\]%/.test(format)) return `${Math.round(cell.v * 1e4) / 100}%`;
  return (SSF.is_date(format) && cell.v >= 1 && dayOfSerial(cell.v, date1904)) || String(cell.v);
}

function sheetGrid(name: string, sheet: WorkSheet, date1904: boolean): Grid {
  const lines: Line[] = [];
  sheet["!data"]?.forEach((row, index) => {
    const cells = Array.from(row.slice(0, SHEET_LIMITS.columns), (cell) =>
      cellOf(textOf(cell, date1904)),
    );
    lines.push({ number: index + 1, cells });
  });
  const grid = gridOf(name, lines);
  for (const { s, e } of sheet["!merges"] ?? []) {
    const spanned = grid.lines.filter(({ number }) => number > s.r && number <= e.r + 1);
    const first = spanned[0]?.number === s.r + 1 ? spanned[0].cells[s.c] : undefined;
    if (!first?.text) continue;
    for (const { cells } of spanned) {
      for (let column = s.c; column <= Math.min(e.c, SHEET_LIMITS.columns - 1); column++) {
        if (cells[column] === first) continue;
        while (cells.length < column) cells.push(cellOf(""));
        cells[column] = { ...first, merged: column > s.c ? "across" : "down" };
      }
    }
  }
  return grid;
}

/** Packs the workbook's XML again at the sizes that it declares, so that a false size gains nothing. */
function bounded(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter(part) {
      if (!/\.(xml|rels)$/i.test(part.name)) return false;
      size += Math.max(part.originalSize, part.size);
      if (size > SHEET_LIMITS.unpackedBytes) throw refusalOf("largeUnpacked");
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

function workbookGrids(bytes: Uint8Array): Grid[] {
  try {
    const options = { dense: true, cellNF: true, cellText: false, cellFormula: false };
    const { SheetNames, Sheets, Workbook } = read(bounded(bytes), options);
    return SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) =>
      sheetGrid(name, Sheets[name]!, Workbook?.WBProps?.date1904 === true),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : refusalOf("unreadable");
  }
}

function split(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  const parsed = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });
  // A paste does not quote a cell that merely starts with a quotation mark.
  return delimiter === "\t" && parsed.errors.length > 0
    ? Papa.parse<string[]>(text, { delimiter, newline: "\n", preview, quoteChar: "\0" })
    : parsed;
}

function linesOf({ data }: Papa.ParseResult<string[]>): Line[] {
  return data.flatMap((row, index) =>
    row.some(Boolean)
      ? { number: index + 1, cells: row.slice(0, SHEET_LIMITS.columns).map(cellOf) }
      : [],
  );
}

function textGrid(bytes: Uint8Array, merit: (lines: Line[]) => number): Grid {
  const text = legacyHookDecode(bytes, "utf-8").replace(/\r\n?/g, "\n");
  if (/^%PDF|^\s*<(\?xml|!doctype|html)|\0/i.test(text)) throw refusalOf("unreadable");
  if (text.includes("\ufffd")) throw refusalOf("encoding");
  // A letterhead misleads the parser's own guess, so the separator is the one that shows the headings.
  const merits = SEPARATORS.map((separator) => merit(linesOf(split(text, separator, 60))));
  const parsed = split(text, SEPARATORS[merits.indexOf(Math.max(...merits))]!, 0);
  if (parsed.errors.length > 0) throw refusalOf("openQuote");
  return gridOf("", linesOf(parsed));
}

/** The sheets of an .xlsx, or the one of a CSV or a paste. `merit` says how like a table some lines are. */
export function readGrids(bytes: Uint8Array, merit: (lines: Line[]) => number): Grid[] {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString("hex");
  if (signature === "d0cf11e0") throw refusalOf("oldExcel");
  const grids = signature === "504b0304" ? workbookGrids(bytes) : [textGrid(bytes, merit)];
  const filled = grids.filter(({ lines }) => lines.length > 0);
  if (filled.length === 0) throw refusalOf("empty");
  return filled;
}
