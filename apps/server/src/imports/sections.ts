import { beginning, pattern } from "@nhip/shared/reading/phrases";
import type { Column, Shape } from "./columns";
import { type Entry, has, hasFacts, isCounted, isNamed, ownTexts, textIn } from "./entry";
import type { Line } from "./grids";

export interface Section {
  name: string;
  /** The kind of its numeral. The next section of that kind ends it. */
  level: "roman" | "letter" | "figure" | "plain";
}

const NUMERAL =
  /^(?:(?:phần|mục|part) )?([IVX]+|[A-H]|\d+(?:\.\d+)*|[*•+-])(?:[.)/:]$|$|(?:[.)/:]| [-–]) ?(?!\d))/iu;
const HEAD_COUNT = /^\(?\d{1,3}(?: \p{L}+){0,2}\)?$/u;
const TRAILING = /\s*(?:\(\s*\d{1,3}(?: [^()]{1,15})?\)|[-–:] ?\d+ (?:người|việc|nhân sự))$|:$/iu;
const LABEL = pattern(
  "^(?:dự án|công trình|hạng mục|project|bộ phận|phòng ban|nhóm|department|phụ trách|người thực hiện) ?: ?(?=\\S)",
);
const UNIT = beginning(
  "phòng|ban|bộ phận|khối|tổ(?<!to)|đội|xưởng|phân xưởng|chi nhánh|văn phòng|nhóm|trung tâm|cửa hàng",
);

function levelOf(numeral: string): Section["level"] {
  if (/^[IVX]+$/.test(numeral)) return "roman";
  if (/^[A-H]$/.test(numeral)) return "letter";
  return /^\d/.test(numeral) ? "figure" : "plain";
}

export function sectionName(written: string): string {
  const bare = written.replace(NUMERAL, "").replace(TRAILING, "").replace(LABEL, "");
  return bare.replace(/^[-–*•=►▶ ]+|[-–*= ]+$/g, "") || written;
}

/** The section that each line opens, if it does. A task that has only a title must not pass for one. */
export function findSections(
  body: Line[],
  entries: Entry[],
  columns: Column[],
  shape: Shape,
): (Section | undefined)[] {
  const isUsual = (test: (entry: Entry) => boolean): boolean =>
    entries.filter(test).length > entries.length / 3;
  const [isNumbered, isDetailed] = [isUsual(isCounted), isUsual(hasFacts)];
  const opensBlock = (at: number): boolean =>
    ownTexts(body[at]!).length === 1 &&
    hasFacts(entries[at + 1]) &&
    (at === 0 || body[at - 1]!.number < body[at]!.number - 1);
  const isInBlocks = opensBlock(0) && body.filter((_line, at) => opensBlock(at)).length > 1;

  return body.map((line, at) => {
    const [entry, next] = [entries[at]!, entries[at + 1]];
    const number = textIn(entry, "number");
    const own = ownTexts(line).sort((a, b) => Number(b === number) - Number(a === number));
    const [mark = "", numeral = ""] = NUMERAL.exec(own[0] ?? "") ?? [];
    const isApart = mark === own[0];
    const [label, ...others] = own.slice(isApart ? 1 : 0);
    if (!label) return undefined;
    const level = levelOf(numeral);
    const section = { level, name: sectionName(label) };
    const nextNumber = textIn(next, "number");
    const isOutlined = level === "roman" || level === "letter";

    // These two may carry dates and totals of their own.
    if (isApart && isOutlined && /^[\d-]/.test(nextNumber) && !has(entry, "phone", "email"))
      return section;
    if (isApart && nextNumber.startsWith(`${numeral}.`) && !has(entry, "assignee")) return section;
    if (
      !others.every((text) => HEAD_COUNT.test(text)) ||
      line.cells.some(({ merged }) => merged === "down")
    )
      return undefined;
    const isWide = columns.some(
      ({ index, meaning }) => meaning && line.cells[index]?.merged === "across",
    );
    if (isOutlined) return section;
    if (isApart && level === "figure")
      return nextNumber === "1" || (isWide && isDetailed) ? section : undefined;
    const standsOut =
      isWide ||
      label === label.toUpperCase() ||
      label.endsWith(":") ||
      LABEL.test(label) ||
      level === "figure";
    const isSection =
      !isNamed(entry) ||
      (isDetailed && standsOut) ||
      (isInBlocks && opensBlock(at)) ||
      (isNumbered && !numeral && nextNumber === "1") ||
      (shape.kind === "members"
        ? UNIT.test(label)
        : hasFacts(next) && shape.looks.assignee!(label));
    return isSection ? section : undefined;
  });
}
