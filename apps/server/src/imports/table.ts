/**
 * Finds the list in a sheet made for printing: a letterhead, one or two rows of headings, section
 * rows, totals, signatures, and perhaps another table below.
 */
import { SHEET_LIMITS, type SheetLayout } from "@nhip/shared/api/imports";
import { beginning, only, pattern, phrase } from "@nhip/shared/reading/phrases";
import { NOTHING } from "./cells";
import {
  type Column,
  fieldOf,
  guessColumns,
  headingCount,
  isLowerHeading,
  type Shape,
} from "./columns";
import { type Cell, type Grid, type Line, readGrids } from "./grids";
import type { Meaning } from "./headings";
import { refusalOf } from "./wording";

export interface Entry {
  line: number;
  /** The section rows above it, outermost first. */
  sections: string[];
  /** The filled cells of each meaning, those of the likeliest column first. */
  cells: Partial<Record<Meaning, (Cell & { column: Column })[]>>;
}

interface Table {
  sheet: string;
  hasHeadings: boolean;
  columns: Column[];
  body: Line[];
}

export const textIn = (entry: Entry | undefined, meaning: Meaning): string =>
  entry?.cells[meaning]?.[0]?.text ?? "";

const NUMERAL =
  /^(?:(?:phần|mục|part) )?([IVX]+|[A-H]|\d+(?:\.\d+)*|[*•+-])(?:[.)/:]$|$|(?:[.)/:]| [-–]) ?(?!\d))/iu;
const TOTAL = beginning(
  "tổng cộng|(?:tổng|cộng|tổng kết|total|subtotal|grand total)(?= ?[:(]|$| \\d)|tổng số|total \\S+(?=:)|tổng (?:\\S+ ){0,3}\\S+(?=: ?\\d)",
);
const CLOSING = beginning(
  "\\W*(?:người (?:lập|duyệt|phê duyệt|kiểm tra|tổng hợp)|lập (?:biểu|bảng)|nơi nhận|(?:ghi chú|lưu ý|chú thích|chú ý|notes?)(?= ?:|$)|(?:prepared|approved) by|xác nhận của|t[/.]?m\\.? ban|\\(đã ký|\\(ký)|.{2,30}, ngày [\\d. …]+(?:tháng .*|/.*)|ngày [\\d. …]+tháng .*năm.*",
);
const SIGNER = only(
  "(?:(?:phó|tổng) )*giám đốc|kế toán trưởng|trưởng (?:phòng|bộ phận).*|thủ trưởng.*|phê duyệt",
);
const DITTO = only("[\"”〃]|''|-?nt-?|như trên|-?//-?|ditto");
const COUNT = /\s*(?:\(\s*\d+[^()]{0,15}\)|[-–:] ?\d+ (?:người|việc|nhân sự))$|:$/iu;
const SECTION_LABEL = pattern(
  "^(?:dự án|công trình|hạng mục|project|bộ phận|phòng ban|nhóm|department|phụ trách|người thực hiện) ?: ?(?=\\S)",
);
const UNIT = phrase(
  "^(?:phòng|ban|bộ phận|khối|tổ|đội|xưởng|phân xưởng|chi nhánh|văn phòng|nhóm|trung tâm|cửa hàng)",
);

function tablesOf({ name: sheet, lines }: Grid, shape: Shape): Table[] {
  const counts = lines.map((line) => headingCount(line, shape.kind));
  const most = Math.max(...counts.slice(0, 60));
  const isLone =
    most === 1 && lines.every(({ cells }) => cells.filter(({ text }) => text).length === 1);
  const first =
    most > 1
      ? counts.findIndex((count) => count > 1 && count >= most - 1)
      : isLone && counts[0] && lines[0]!.cells[0]!.text.length < 20
        ? 0
        : -1;
  if (first < 0)
    return [{ sheet, hasHeadings: false, columns: guessColumns([], lines, shape), body: lines }];

  const known = new Set(lines[first]!.cells.map(({ text }) => text.toLowerCase()));
  const repeats = ({ cells }: Line): boolean =>
    cells.filter(({ text, merged }) => text && !merged && known.has(text.toLowerCase())).length > 1;
  const starts = lines.flatMap((line, at) =>
    at === first || (at > first + 1 && counts[at]! > 1 && repeats(line)) ? at : [],
  );
  // A title just above each of several tables is a section.
  const isTitle = (at: number): boolean =>
    starts.length > 1 &&
    lines[at]?.cells.filter(({ text, merged }) => text && !merged).length === 1;
  const hasTitles = starts.every((at) => isTitle(at - 1));
  return starts.map((at, index) => {
    const isDouble = lines[at + 1] && isLowerHeading(lines[at + 1]!, lines[at]!, shape.kind);
    const headings = lines.slice(at, at + (isDouble ? 2 : 1));
    const next = starts[index + 1];
    const body = lines.slice(at + headings.length, next && next - Number(hasTitles));
    const columns = guessColumns(headings, body, shape);
    if (!hasTitles) return { sheet, hasHeadings: true, columns, body };
    const title = lines[at - 1]!;
    const cell = title.cells.find(({ text }) => text)!;
    return {
      sheet,
      hasHeadings: true,
      columns,
      body: [{ ...title, cells: [cell, { ...cell, merged: "across" as const }] }, ...body],
    };
  });
}

function entryOf({ number, cells }: Line, columns: Column[], above: Entry | undefined): Entry {
  const entry: Entry = { line: number, sections: [], cells: {} };
  for (const column of columns.toSorted((a, b) => b.strength - a.strength)) {
    const { meaning, index } = column;
    const cell = cells[index];
    if (!meaning || !cell || cell.merged === "across") continue;
    const meant = DITTO.test(cell.text) ? above?.cells[meaning]?.[0] : cell;
    if (meant && !NOTHING.test(meant.text))
      (entry.cells[meaning] ??= []).push({ ...meant, column });
  }
  return entry;
}

const has = (entry: Entry | undefined, ...meanings: Meaning[]): boolean =>
  meanings.some((meaning) => entry?.cells[meaning]);
const isNamed = (entry: Entry | undefined): boolean =>
  has(entry, "title", "name", "given", "family");
const hasFacts = (entry: Entry | undefined): boolean =>
  has(entry, "assignee", "due", "status", "phone", "email", "position");

interface Section {
  name: string;
  /** The kind of its numeral. One of the same kind ends it. */
  level: string;
}

function sectionOf(
  line: Line,
  entry: Entry,
  next: Entry | undefined,
  habits: { isNumbered: boolean; isDetailed: boolean },
): Section | undefined {
  const own = line.cells.filter(({ text, merged }) => text && !merged);
  const [lead, second] = own;
  if (!lead) return undefined;
  const [mark = "", numeral = ""] = NUMERAL.exec(lead.text) ?? [];
  const isApart = mark === lead.text;
  const label = isApart ? second : lead;
  if (!label) return undefined;
  const others = own.slice(isApart ? 2 : 1);
  const isAlone =
    others.every(({ text }) => /^\(?\d{1,3}(?: \p{L}+)*\)?$/u.test(text) && text.length < 15) &&
    !line.cells.some(({ merged }) => merged === "down");
  const level = /^[IVX]+$/.test(numeral)
    ? "roman"
    : /^[A-H]$/.test(numeral)
      ? "letter"
      : /^\d/.test(numeral)
        ? "figure"
        : "plain";
  const isWide = line.cells.some(({ text, merged }) => merged === "across" && text === label.text);
  const nextNumber = textIn(next, "number");
  const isOutlined = level === "roman" || level === "letter";
  const isShouted = label.text === label.text.toUpperCase();
  const isSection =
    (isOutlined && isApart && /^[\d-]/.test(nextNumber) && !has(entry, "phone", "email")) ||
    (level === "figure" &&
      isApart &&
      nextNumber.startsWith(`${numeral}.`) &&
      !has(entry, "assignee")) ||
    (isAlone &&
      (isOutlined ||
        (level === "figure" && isApart
          ? isWide && hasFacts(next) && nextNumber === "1"
          : !isNamed(entry) ||
            (habits.isDetailed &&
              (isWide ||
                isShouted ||
                label.text.endsWith(":") ||
                SECTION_LABEL.test(label.text) ||
                level === "figure")) ||
            (!has(entry, "title") && UNIT.test(label.text)) ||
            (habits.isNumbered &&
              level === "plain" &&
              !numeral &&
              nextNumber !== "" &&
              (nextNumber === "1" || isWide)))));
  if (!isSection) return undefined;
  const name = (isApart ? label.text : label.text.slice(mark.length))
    .replace(COUNT, "")
    .replace(SECTION_LABEL, "");
  return { name: name.replace(/^[-–*•=►▶ ]+|[-–*= ]+$/g, ""), level };
}

/** A CSV or a paste keeps only the first cell of a merged range, and many people write a group only once. */
function fillGroups(entries: Entry[], main: Column | undefined): void {
  for (const meaning of ["project", "team", "assignee"] as const) {
    const filled = entries.flatMap((entry) => entry.cells[meaning]?.[0] ?? []);
    const isOnce = new Set(filled.map(({ text }) => text)).size === filled.length;
    const leads = filled[0] !== undefined && filled[0].column.index < (main?.index ?? 0);
    if (!has(entries[0], meaning) || !isOnce || !leads || filled.length > entries.length * 0.7)
      continue;
    entries.forEach((entry, at) => (entry.cells[meaning] ??= entries[at - 1]?.cells[meaning]));
  }
}

function entriesOf({ columns, body, hasHeadings }: Table): Entry[] {
  const all: Entry[] = [];
  for (const line of body) all.push(entryOf(line, columns, all.at(-1)));
  const most = (test: (entry: Entry) => boolean): boolean =>
    all.filter(test).length > all.length / 3;
  const isCounted = (entry: Entry): boolean => /^\d[\d.]*$/.test(textIn(entry, "number"));
  const habits = { isNumbered: most(isCounted), isDetailed: most(hasFacts) };

  const entries: Entry[] = [];
  let sections: Section[] = [];
  let isClosed = false;
  body.forEach((line, at) => {
    const entry = all[at]!;
    const own = line.cells.flatMap(({ text, merged }) => (text && !merged ? text : []));
    // The columns' own numbers, under the headings.
    if (own.every((text) => /^\(?(\d{1,2}|[A-Z])\)?\.?$|^-\d\d?$/.test(text))) return;
    const isRow =
      isNamed(entry) &&
      (isCounted(entry)
        ? own.length > 2
        : /\d[/.-]\d|\d{3}|@/.test(
            ["due", "phone", "email"].map((meaning) => textIn(entry, meaning as Meaning)).join(),
          ) && !own.some((text) => CLOSING.test(text) && /năm|^\W*ngày|, ngày/i.test(text)));
    if (!isRow && own.slice(0, 2).some((text) => TOTAL.test(text))) return;
    if (
      !isRow &&
      !isCounted(entry) &&
      (own.slice(0, isNamed(entry) && hasFacts(entry) ? 1 : 9).some((text) => CLOSING.test(text)) ||
        own.every((text) => SIGNER.test(text)))
    ) {
      isClosed = true;
      return;
    }
    const section = sectionOf(line, entry, all[at + 1], habits);
    if (section) {
      const same = sections.findIndex(({ level }) => level === section.level);
      const isLetterhead = !hasHeadings && entries.length === 0 && section.level === "plain";
      if (!isLetterhead && (!isClosed || hasFacts(all[at + 1])))
        sections = [...(same < 0 ? sections : sections.slice(0, same)), section];
      return;
    }
    isClosed &&= !isRow;
    if (
      isClosed ||
      !(
        isNamed(entry) ||
        has(entry, "phone", "email") ||
        (has(entry, "assignee") && has(entry, "due"))
      )
    )
      return;
    entries.push({ ...entry, sections: sections.map(({ name }) => name) });
  });
  fillGroups(
    entries,
    columns.find(({ meaning }) => meaning === "title" || meaning === "name" || meaning === "given"),
  );
  return entries;
}

/** How like the wanted list a table is. A workbook's look-up lists and summaries are less so. */
function worth({ hasHeadings, columns }: Table): number {
  const holds = (...meanings: Meaning[]): boolean =>
    columns.some(({ meaning }) => meanings.includes(meaning!));
  return (
    Number(holds("title", "name", "given")) *
    (1 + Number(hasHeadings) + Number(holds("due", "phone", "email")))
  );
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
  const entries = tables.flatMap(entriesOf);
  if (entries.length > SHEET_LIMITS.rows) throw refusalOf("largeList");

  const columns = new Map<string, SheetLayout["columns"][number]>();
  for (const { columns: own, body } of tables) {
    for (const column of own.filter(({ label }) => !columns.has(label))) {
      const cells = body
        .filter((line) => entries.length === 0 || line.number >= entries[0]!.line)
        .map((line) => line.cells[column.index]);
      const sample = cells.find((cell) => cell?.text && !cell.merged)?.text.slice(0, 60) ?? "";
      columns.set(column.label, {
        label: column.label,
        field: fieldOf(column, shape.kind),
        sample,
      });
    }
  }
  return {
    entries,
    columns: [...columns.values()],
    sheets: grids.flatMap(({ name }) => name || []),
  };
}
