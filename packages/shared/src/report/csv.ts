import Papa from "papaparse";

/**
 * Where Excel would start a formula. With Vietnamese regional settings it also splits cells at a
 * semicolon, and quotes do not stop it there.
 */
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

/** The byte order mark makes Excel read the accents. */
export function spreadsheetCsv(rows: (string | number | null)[][]): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? cell.replace(FORMULA_START, "$1'") : cell)),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells)}\r\n`;
}
