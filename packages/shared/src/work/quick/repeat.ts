import { addDays, type Day, weekdayOf } from "../../days";
import { ANY_WEEKDAY, PART_OF_DAY, readWeekday } from "../../reading/calendarWords";
import { phrase } from "../../reading/phrases";
import type { QuickTask } from "./types";

/** "Hàng" is also goods: "giao hàng tuần sau", "khách hàng ngày mai". */
const EVERY =
  "(?:hằng|mỗi|(?<!(?:giao|khách|đơn|nhập|xuất|cửa|ngân|nhà|bán|mua|lô|nhận|lấy|chở|đặt|kiểm|gửi|trả|đóng) )hàng)";
const NO_MORE = "(?! (?:này|nay|sau|tới|trước|mai|mốt|kia|rồi|qua|\\d+(?![\\dh:]| lần| giờ)))";
const ON_WEEKDAY = phrase(`(?:mỗi|every|each) (?:(?:${PART_OF_DAY}) )?(${ANY_WEEKDAY})`);
const WEEKDAYS = phrase(ANY_WEEKDAY, "g");
const RHYTHMS = [
  ["day", phrase(`${EVERY} ngày${NO_MORE}|mỗi (?:sáng|chiều|tối)|daily|every day`)],
  ["week", phrase(`${EVERY} tuần${NO_MORE}|weekly|every week`)],
  ["month", phrase(`${EVERY} tháng${NO_MORE}|monthly|every month`)],
] as const;

/** "Hàng tuần", "mỗi thứ 2", with the first such weekday. The words stay in the title. */
export function readRepeat(text: string, today: Day): Pick<QuickTask, "repeat" | "due"> {
  const every = ON_WEEKDAY.test(text) ? "week" : RHYTHMS.find(([, words]) => words.test(text))?.[0];
  if (!every) return {};
  const named = every === "week" ? (text.match(WEEKDAYS) ?? []) : [];
  const weekdays = [...new Set(named.flatMap((name) => readWeekday(name) ?? []))].sort();
  const waits = weekdays.map((weekday) => (weekday - weekdayOf(today) + 7) % 7);
  return {
    repeat: { every, weekdays },
    ...(waits.length > 0 && { due: addDays(today, Math.min(...waits)) }),
  };
}
