import { readNumber, SPOKEN } from "./numbers";
import { only } from "./phrases";

const WEEKDAYS = [
  "thứ ?2|thứ hai|mondays?",
  "thứ ?3|thứ ba|tuesdays?|tues",
  "thứ ?4|thứ tư|wednesdays?",
  "thứ ?5|thứ năm|thursdays?|thurs?",
  "thứ ?6|thứ sáu|fridays?|fri",
  "thứ ?7|thứ bảy|thứ bẩy|saturdays?",
  "chủ nhật|chúa nhật|sundays?",
];
const SHORT = ["t2|mon", "t3|tue", "t4|wed", "t5|thu", "t6", "t7|sat", "cn|sun"];
const NAMES = WEEKDAYS.map((names, index) => only(`${names}|${SHORT[index]}`));

export const WEEKDAY = WEEKDAYS.join("|");
/** Alone, these also mean a month, a branch office or an ordinary word. */
export const SHORT_WEEKDAY = SHORT.join("|");
/** Without "thu", which beside other Vietnamese words is a name or "collect". */
export const ANY_WEEKDAY = `${WEEKDAY}|${SHORT_WEEKDAY.replace("|thu", "")}`;

/** 1 is Monday and 7 is Sunday, from "Thứ 2", "thu hai", "T2", "CN" or "Mon". */
export function readWeekday(text: string): number | undefined {
  return NAMES.findIndex((name) => name.test(text)) + 1 || undefined;
}

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
export const FULL_ENGLISH_MONTH =
  "january|february|march|april|june|july|august|september|october|november|december";
export const ENGLISH_MONTH = `${FULL_ENGLISH_MONTH}|sept|${MONTHS.join("|")}`;

/** What follows "tháng". Without accents, "thang sau" is next month. */
export const MONTH_NUMBER =
  "1[0-2]|0?[1-9]|mười một|mười hai|mười|một|hai|ba|tư|bốn|năm|(?!sau)sáu|bảy|tám|chín";

export const DAY_NUMBER = `\\d\\d?|hai (?:hai|ba|tư|bốn|sáu|bảy|tám|chín)|${SPOKEN}`;

export function monthNumber(word: string): number {
  return MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1 || (readNumber(word) ?? 0);
}

export const PART_OF_DAY = "sáng|trưa|chiều|tối|đêm";
export const NEXT = "sau(?! khi)|tới(?! giờ| nay| bây giờ)|sắp tới|kế tiếp";
export const LAST = "trước(?! khi)|vừa rồi|vừa qua|rồi|qua";
