import { beginning, only } from "@nhip/shared/reading/phrases";
import { type Column, MAIN, type Shape } from "./columns";
import { type Entry, entryOf, has, hasFacts, isCounted, isNamed, ownTexts, textIn } from "./entry";
import type { Line } from "./grids";
import { findSections, type Section, sectionName } from "./sections";

export interface Table {
  sheet: string;
  hasHeadings: boolean;
  /** The section that the whole table is. */
  title?: string;
  columns: Column[];
  body: Line[];
}

const COLUMN_NUMBER = /^\(?(\d{1,2}|[A-Z])\)?\.?$|^-\d\d?$/;
const TOTAL = beginning(
  "tổng cộng|tổng số|(?:tổng|cộng|total|subtotal|grand total)(?= ?[:(]|$| \\d)|(?:tổng|total) (?:\\S+ ){0,3}\\S+(?=: ?\\d)",
);
const DATED = beginning("(?:.{2,30}, )?ngày [\\d. …]+tháng .*năm|.{2,30}, ngày [\\d. …]+/");
const CLOSING = beginning(
  "\\W*(?:người (?:lập|duyệt|phê duyệt|kiểm tra|tổng hợp)|lập (?:biểu|bảng)|nơi nhận|(?:ghi chú|lưu ý|chú thích|chú ý|notes?)(?= ?:|$)|(?:prepared|approved) by|xác nhận của|t[/.]?m\\.? ban|\\(đã ký|\\(ký)",
);
const SIGNER = only(
  "(?:(?:phó|tổng) )*giám đốc|kế toán trưởng|trưởng (?:phòng|bộ phận).*|thủ trưởng.*|phê duyệt",
);

/** It has a number, a date or a contact, as no total or signature has. */
function isSurelyRow(entry: Entry, own: string[]): boolean {
  if (!isNamed(entry)) return false;
  const facts = [textIn(entry, "due"), textIn(entry, "phone"), textIn(entry, "email")].join();
  return isCounted(entry)
    ? own.length > 2
    : /\d[/.-]\d|\d{3}|@/.test(facts) && !own.some((text) => DATED.test(text));
}

/** Notes and signatures begin here. */
function isClosing(entry: Entry, own: string[]): boolean {
  if (isCounted(entry)) return false;
  const telling = isNamed(entry) && hasFacts(entry) ? own.slice(0, 1) : own;
  return (
    telling.some((text) => CLOSING.test(text) || DATED.test(text)) ||
    own.every((text) => SIGNER.test(text))
  );
}

/** A CSV or a paste keeps only the first cell of a merged range, and many people write a group only once. */
function fillGroups(entries: Entry[], columns: Column[]): void {
  const main = columns.find(({ meaning }) => MAIN.includes(meaning!));
  for (const meaning of ["project", "team", "assignee"] as const) {
    const filled = entries.flatMap((entry) => entry.cells[meaning]?.[0] ?? []);
    const isOnce = new Set(filled.map(({ text }) => text)).size === filled.length;
    const leads = filled[0] !== undefined && filled[0].column.index < (main?.index ?? 0);
    if (!has(entries[0], meaning) || !isOnce || !leads || filled.length > entries.length * 0.7)
      continue;
    entries.forEach((entry, at) => (entry.cells[meaning] ??= entries[at - 1]?.cells[meaning]));
  }
}

/** The rows of a table that are tasks or people, each with its sections. */
export function rowsOf({ columns, body, hasHeadings, title }: Table, shape: Shape): Entry[] {
  const all: Entry[] = [];
  for (const line of body) all.push(entryOf(line, columns, all.at(-1)));
  const opened = body.length > 0 ? findSections(body, all, columns, shape) : [];

  const entries: Entry[] = [];
  let sections: Section[] = [];
  let isClosed = false;
  const outer = title ? [sectionName(title)] : [];
  for (const [at, entry] of all.entries()) {
    const [own, section] = [ownTexts(body[at]!), opened[at]];
    const isRow = isSurelyRow(entry, own);
    if (own.every((text) => COLUMN_NUMBER.test(text))) continue;
    if (!isRow && own.slice(0, 2).some((text) => TOTAL.test(text))) continue;
    if (!isRow && isClosing(entry, own)) isClosed = true;
    else if (section) {
      const isLetterhead = !hasHeadings && entries.length === 0 && section.level === "plain";
      if (isLetterhead || (isClosed && !hasFacts(all[at + 1]))) continue;
      const same = sections.findIndex(({ level }) => level === section.level);
      sections = [...(same < 0 ? sections : sections.slice(0, same)), section];
    } else {
      isClosed &&= !isRow;
      const isWanted =
        isNamed(entry) ||
        has(entry, "phone", "email") ||
        (has(entry, "assignee") && has(entry, "due"));
      if (isWanted && !isClosed)
        entries.push({ ...entry, sections: [...outer, ...sections.map(({ name }) => name)] });
    }
  }
  fillGroups(entries, columns);
  return entries;
}
