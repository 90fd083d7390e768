/** What says when a lesson is: its weekday, part of the day and period. */
import { readWeekday, SHORT_WEEKDAY, WEEKDAY } from "../../reading/calendarWords";
import { only, pattern } from "../../reading/phrases";
import { clockTime, findTimes } from "../../reading/times";
import { withoutInvisible } from "../../text";
import type { Part } from "../periods";

/** A lesson as the text numbers it: period 6 may be the afternoon's first. */
export interface PastedLesson {
  /** 1 is Monday. */
  weekday: number;
  part: Part;
  period: number;
  subject: string;
}

export const DAY = `${WEEKDAY}|${SHORT_WEEKDAY}`;
export const PART = "(?:buổi |ca )?(?:sáng(?! tạo)|chiều)|morning|afternoon";
export const PERIODS =
  "(?:10|[1-9])(?: ?(?:[-–,+&]|->|→|đến|và) ?(?:tiết )?(?:10|[1-9])(?![\\d]| tiết))*";
export const PERIOD_WORD = "tiết(?: thứ)?|period|lesson";

const DATE =
  /(?:,? ?\(?(?:ngày )?(?<![\d/])\d\d?\/\d\d?(?:\/\d{2,4})?(?![\d/])\)?|\(\d\d?[.-]\d\d?[.-]\d{2,4}\))/gi;
const DATE_AFTER_DAY = pattern(
  `(${WEEKDAY})(?:,? ngày \\d\\d? tháng \\d\\d?(?: năm \\d{4})?| (?:- |\\()\\d\\d[.-]\\d\\d(?:[.-]\\d{4})?\\)?(?= ?(?::|$)))`,
  "gm",
);
const CHAT_STAMP = /^\[[\d/:., ]{8,}\] ?[^:\n]{1,40}: /gm;
const WHICH_WEEK = pattern(" (?:tuần (?:này|sau|tới)|hằng tuần|hàng tuần)", "g");
const PICTURES =
  /[\u2190\u2191\u2193-\u21cf\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]|\ufe0f|\u200d|\*\*/gu;
const MISREAD_DAY =
  /(?<!\p{L})th[uưứừửữựúùủ] ?(?=(?:[2-7]|hai|ba|t[ưu]|n[ăa]m|s[áa]u|b[ảa]y)(?![\p{L}\d]))/giu;

/** Each time, or range of times, becomes "@am" or "@pm". */
function withHalvesOfDay(line: string): string {
  if (!/\d ?[hg:.ap]/i.test(line)) return line;
  const dotted = line.replace(/(?<![\d.])(\d\d?)\.([0-5][05])(?![\d.])/g, "$1:$2");
  return findTimes(dotted)
    .reduceRight((text, found) => {
      const isMorning = (clockTime(found) ?? "12:00") < "12:00" || found.hour === 6;
      return `${text.slice(0, found.start)}${isMorning ? "@am" : "@pm"}${text.slice(found.end)}`;
    }, dotted)
    .replace(/(?:từ |lúc )?(@[ap]m)['’]?(?: ?(?:[-–—~→]|->|đến|to) ?@[ap]m['’]?)?/gi, "$1");
}

/** Drops decoration and dates, and spells labels one way. Tabs and line breaks stay. */
export function plainText(pasted: string): string {
  const text = withoutInvisible(pasted)
    .normalize("NFC")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/[^\S\t\n]/g, " ")
    .replace(/(\d)\ufe0f?\u20e3/g, "$1. ")
    .replace(/(?<=\p{L} ?)(?:[\u2794\u27a1\u279c]\ufe0f?|=>|->)/gu, "→")
    .replace(PICTURES, "")
    .replace(CHAT_STAMP, "")
    .replace(DATE, "")
    .replace(WHICH_WEEK, "")
    .replace(MISREAD_DAY, "Thứ ")
    .replace(/^(\P{L}*)(?:th\.? ?|t\.)(?=[2-7](?!\d))/gimu, (found, bullet) =>
      /t\.1/i.test(pasted) ? found : `${bullet}T`,
    )
    .replace(DATE_AFTER_DAY, "$1");
  // Where there is a T1, T2 is a period too, and not Monday.
  const hasShortPeriods = /(?<![\p{L}\d])t\.?1(?!\d)/iu.test(text) && pattern(WEEKDAY).test(text);
  return (hasShortPeriods ? text.replace(/(?<![\p{L}\d])t\.?(?=\d)/giu, "tiết ") : text)
    .split("\n")
    .map(withHalvesOfDay)
    .join("\n");
}

const bare = (cell: string): string =>
  cell
    .replace(/\(?@[ap]m\)?/g, " ")
    .replace(/[\s:.()*-]+/g, " ")
    .trim();

/** Under a heading "Thứ", a day is only its number or its word. */
export function dayIn(cell: string, isUnderHeading = false): number | undefined {
  const text = bare(cell);
  const [first = ""] = cell.split(/[\n/(]/).map(bare);
  return (
    readWeekday(text) ??
    readWeekday(first) ??
    (isUnderHeading ? readWeekday(`thứ ${text}`) : undefined)
  );
}

const MORNING = only("(?:buổi |ca )?(?:s ?á ?n ?g|sáng|s)|morning|am");
const AFTERNOON = only("(?:buổi |ca )?(?:c ?h ?i ?ề ?u|chiều|c)|afternoon|pm");

export function partIn(cell: string): Part | undefined {
  const text = bare(cell);
  return MORNING.test(text) ? "morning" : AFTERNOON.test(text) ? "afternoon" : undefined;
}

/** "3", "1-3" or "1, 2". */
export function periodsIn(text: string): number[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, last = 0] = numbers;
  const isRange = numbers.length === 2 && last > first && /[-–>→]|[đd][ếe]n/.test(text);
  return isRange ? Array.from({ length: last - first + 1 }, (_, index) => first + index) : numbers;
}

export interface Slot {
  part?: Part;
  /** As a clock time implies it. */
  half?: Part;
  periods?: number[];
}

const ROMAN = ["i", "ii", "iii", "iv", "v"];
const SLOT = pattern(
  `^(?:(${PART}|[sc](?=\\d))[ :,-]*)?(?:(?:${PERIOD_WORD}|t|p)?[ .]*0?(${PERIODS}|iv|v|i{1,3}))?(?:[ ,-]*(${PART}))?$`,
);

/** A cell that only says when: "Sáng", "2", "Tiết 2 (7h50)", "Chiều - tiết 1", "14:00". */
export function slotIn(cell: string): Slot | undefined {
  const half = cell.includes("@am") ? "morning" : cell.includes("@pm") ? "afternoon" : undefined;
  const alone = partIn(cell);
  if (alone) return { part: alone, half };
  const text = cell
    .replace(/@[ap]m|[\s():]+/g, " ")
    .replace(/ +/g, " ")
    .replace(/^[ -]+|[ .-]+$/g, "");
  const [whole, before, numbers, after] = SLOT.exec(text) ?? [];
  if (whole === undefined || (!whole && !half)) return undefined;
  const roman = ROMAN.indexOf(numbers?.toLowerCase() ?? "") + 1;
  return {
    part: partIn(before ?? after ?? ""),
    half,
    periods: roman ? [roman] : numbers ? periodsIn(numbers) : undefined,
  };
}

const PART_IN_TITLE = pattern(
  "(?<!chào )(?:buổi|ca|học|tkb|biểu|khối) (sáng|chiều)|(morning|afternoon) (?:classes|session)|\\((sáng|chiều)\\)",
  "g",
);

/** The one part of the day that a title names, as in "TKB buổi chiều lớp 7A". */
export function partInTitle(line: string): Part | undefined {
  const [found, other] = line.matchAll(PART_IN_TITLE);
  const namesBoth = /s[áa]ng/i.test(line) && /chi[ềe]u/i.test(line);
  return found && !other && !namesBoth ? partIn(found.slice(1).join("")) : undefined;
}
