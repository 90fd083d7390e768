import type { SheetKind } from "@nhip/shared/api/imports";
import { type Column, MAIN } from "./columns";
import { ownTexts } from "./entry";
import type { Line } from "./grids";
import { readHeading } from "./headings";

const ORDINAL = /^(\d+|[IVX]+)\.?$/;
const VALUE = /^[\d/. +-]{8,}$|^\d\d?\/\d\d?$|@|:( \S.*)?$/;
/** A chart of days has this many dates among its headings. */
const CHART_DAYS = 5;
const NOT_THE_ROWS_OWN = /người thân|khẩn cấp|thực tế|actual/i;

/** How many kinds of heading a row holds, or 0 if it is no row of headings. */
export function headingCount({ cells }: Line, kind: SheetKind): number {
  const own = cells.flatMap(({ text, merged }) => (text && merged !== "across" ? text : []));
  const values = own.filter(
    (text) => VALUE.test(text) && !(text.endsWith(":") && own.every((each) => each.endsWith(":"))),
  );
  const isChart = values.length >= CHART_DAYS && values.every((text) => /^[\d/-]+$/.test(text));
  if ((values.length > 0 && !isChart) || ORDINAL.test(own[0] ?? "")) return 0;
  const meanings = own.flatMap((text) => readHeading(text, kind)?.meaning ?? []);
  const worded = own.filter((text) => /\p{L}{3}/u.test(text));
  const namesRows = meanings.some((meaning) => MAIN.includes(meaning) || meaning === "number");
  const count = new Set(meanings).size;
  const isKnown = count > 3 || (meanings.length >= worded.length / 3 && (namesRows || count > 2));
  return isKnown && own.every((text) => text.length < 150) ? count : 0;
}

/** "Thời gian" above "Bắt đầu" and "Kết thúc". */
export function isLowerHeading(line: Line | undefined, upper: Line, kind: SheetKind): boolean {
  if (line?.number !== upper.number + 1) return false;
  const main = upper.cells.findIndex(({ text }) =>
    MAIN.includes(readHeading(text, kind)?.meaning ?? "other"),
  );
  if (line.cells[main]?.merged === "down") return true;
  const own = ownTexts(line);
  const known = own.filter((text) => text.length < 25 && readHeading(text, kind));
  const isUnderGaps = !line.cells[main]?.text || known.length === own.length;
  return (
    isUnderGaps && known.length >= 2 && !own.some((text) => ORDINAL.test(text) || VALUE.test(text))
  );
}

function letterOf(index: number): string {
  return (
    (index < 26 ? "" : letterOf(Math.floor(index / 26) - 1)) +
    String.fromCharCode(65 + (index % 26))
  );
}

/** The columns as none, one or two rows of headings name them. */
export function headedColumns([upper, lower]: Line[], width: number, kind: SheetKind): Column[] {
  const columns: Column[] = [];
  let over = "";
  for (let index = 0; index < width; index++) {
    const below = lower?.cells[index]?.merged ? "" : (lower?.cells[index]?.text ?? "");
    const above = upper?.cells[index];
    over = above?.text || (below ? over : "");
    const own = readHeading(below, kind);
    const isOwnEnough = own && own.strength > 1 && !NOT_THE_ROWS_OWN.test(over);
    let reading = isOwnEnough ? own : (readHeading(`${over} ${below}`.trim(), kind) ?? own);
    if (!below && above?.merged === "across") reading = undefined;
    const text = [over, below].filter(Boolean).join(" · ").slice(0, 60);
    const isTaken = columns.some(({ label }) => label === text);
    const label = isTaken ? `${text} (${letterOf(index)})` : text || letterOf(index);
    columns.push({
      index,
      label,
      heading: below || over,
      meaning: reading?.meaning,
      strength: reading?.strength ?? 0,
    });
  }
  return columns;
}
