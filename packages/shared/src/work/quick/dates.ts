import { addDays, type Day, endOfMonth, startOfWeek, weekdayOf } from "../../days";
import { boundedDay } from "../when";
import { ending, PART_OF_DAY } from "./patterns";

const WEEKDAYS = [
  "thứ ?(?:2|hai)|monday|mon",
  "thứ ?(?:3|ba)|tuesday|tues?",
  "thứ ?(?:4|tư)|wednesday|wed",
  "thứ ?(?:5|năm)|thursday|thurs?",
  "thứ ?(?:6|sáu)|friday|fri",
  "thứ ?(?:7|bảy|bẩy)|saturday",
  "chủ nhật|chúa nhật|sunday",
];
/** Alone, these also mean a month, a branch office or an ordinary word. */
const SHORT_WEEKDAYS = ["t2", "t3", "t4", "t5|thu", "t6", "t7|sat", "cn|sun"];
const WEEKDAY_NAMES = WEEKDAYS.map((names, index) => ending(`${names}|${SHORT_WEEKDAYS[index]}`));
const WEEKDAY = WEEKDAYS.join("|");
const ANY_WEEKDAY = `${WEEKDAY}|${SHORT_WEEKDAYS.join("|")}`;

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH =
  "january|february|march|april|june|july|august|september|sept|october|november|december|" +
  MONTHS.join("|");

const BY = "hạn|hạn chót|deadline|trước|vào|by|on|due";
const AFTER_BY = `(?<=(?:^|[ (])(?:${BY}):? )`;
const NAMED = `(?:(?:${WEEKDAY}),? (?:ngày )?)?`;

type Read = (parts: string[], today: Day) => Day | undefined;

const weekdayNumber = (name = ""): number => WEEKDAY_NAMES.findIndex((is) => is.test(name)) + 1;
const monthNumber = (name = ""): number => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const inDays =
  (count: number): Read =>
  (_parts, today) =>
    addDays(today, count);
const inWeek =
  (weeks: number): Read =>
  ([name], today) =>
    addDays(startOfWeek(today), 7 * weeks + weekdayNumber(name) - 1);
const nextWeekday: Read = ([name], today) =>
  addDays(today, (weekdayNumber(name) - weekdayOf(today) + 7) % 7);

const lastOfWeek: Read = (_parts, today) => addDays(startOfWeek(today), 6);
const lastOfMonth: Read = (_parts, today) => endOfMonth(today);

/** Without a year, the next such day: 29 February can be eight years away. */
const dayAndMonth: Read = ([day = "", month = "", year], today) => {
  const years = year
    ? [year.padStart(4, "20")]
    : Array.from({ length: 9 }, (_, ahead) => Number(today.slice(0, 4)) + ahead);
  return years
    .map((one) => `${one}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`)
    .find((date) => boundedDay.safeParse(date).success && (year || date >= today));
};
const dayAndNamedMonth: Read = ([day = "", month, year = ""], today) =>
  dayAndMonth([day, String(monthNumber(month)), year], today);

/** The first that fits the end of the line decides. */
const FORMS = (
  [
    ["(?:the )?day after tomorrow|ngày (?:kia|mốt)", inDays(2)],
    [`ngày mai|(?<=(?:^|[ (])(?:${PART_OF_DAY}|${BY}):? )mai|tomorrow|tmrw?`, inDays(1)],
    [`hôm nay|(?<=(?:^| )(?:${PART_OF_DAY}) )nay|today|tonight`, inDays(0)],
    [`(${ANY_WEEKDAY}),? (?:tuần (?:sau|tới)|next week)`, inWeek(1)],
    [`(?:tuần (?:sau|tới)|next week|next),? (${ANY_WEEKDAY})`, inWeek(1)],
    [`(${ANY_WEEKDAY}) (?:tuần này|this week)`, inWeek(0)],
    [`(?:this )?(${WEEKDAY})(?: này| tới)?`, nextWeekday],
    [`${AFTER_BY}(${ANY_WEEKDAY})`, nextWeekday],
    // Alone, "cuối tháng" and "trong tuần" often say what the work is about.
    [
      `${AFTER_BY}(?:cuối tuần(?: này)?|(?:the )?end of (?:the )?week)|xong trong tuần(?: này)?`,
      lastOfWeek,
    ],
    [
      `${AFTER_BY}(?:cuối tháng(?: này)?|(?:the )?end of (?:the )?month)|xong trong tháng(?: này)?`,
      lastOfMonth,
    ],
    [`${NAMED}(?:${AFTER_BY}|(?!24/7$))(\\d\\d?)/(\\d\\d?)(?:/(\\d{4}|\\d\\d))?`, dayAndMonth],
    [`${NAMED}(\\d\\d?)[.-](\\d\\d?)[.-](\\d{4})`, dayAndMonth],
    [`(?<=(?:^|[ (])(?:hạn|hạn chót|ngày|deadline|due):? )(\\d\\d?)[.-](\\d\\d?)`, dayAndMonth],
    [`${NAMED}(\\d\\d?) tháng (\\d\\d?)(?: năm (\\d{4}))?`, dayAndMonth],
    [`${NAMED}(\\d\\d?)(?:st|nd|rd|th)? (${MONTH})(?: (\\d{4}))?`, dayAndNamedMonth],
    [
      `${NAMED}(${MONTH}) (\\d\\d?)(?:st|nd|rd|th)?(?:,? (\\d{4}))?`,
      ([month = "", day = "", year = ""], today) => dayAndNamedMonth([day, month, year], today),
    ],
    ["(\\d{4})-(\\d\\d)-(\\d\\d)", (parts, today) => dayAndMonth(parts.reverse(), today)],
  ] satisfies [string, Read][]
).map(([source, read]) => ({ form: ending(source), read }));

/** Endings that only look like a deadline. */
const LOOKALIKES = [
  // "The second instalment", "revenue 2", and house numbers.
  ending("(?:lần|đợt|vòng|tầng) thứ \\S+"),
  ending(
    "(?:doanh|nghiệm|trung|mùa|phải) thu ?(?:\\d|hai|ba|tu|nam|sau|bay)|(?:xếp|số|theo) thu tu",
  ),
  ending("(?:(?<!doanh )số|hẻm|ngõ|ngách|kiệt|lần|đợt|tỷ lệ) \\d+/\\d+"),
  // Mai is a name too.
  /(?<!ng[aà]y|\p{Lu}\p{Ll}+) Mai$/u,
];
/** After these, a date is a habit, a beginning or the past. */
const NOT_A_DEADLINE = ending("(?:mỗi|các|(?<!chứng )từ|last|every|each|from|since|of|black) ");

/** A word that introduces a date, unless it ends a compound such as "gia hạn" or "ăn tối". */
const unlessAfter = (words: string, word: string): string => `(?<!(?:^| )(?:${words}) )(?:${word})`;
const LEAD_INS = [
  unlessAfter("(?<!bao |danh )gia|hết|quá|đáo|giới|kỳ", "(?:thời )?hạn(?: chót| cuối| là)?"),
  unlessAfter("ăn|bữa|cơm|tiệc|ca|buổi|đối|hộ|máy|chiếu|\\d+(?:h\\d*|:\\d\\d| giờ)", PART_OF_DAY),
  unlessAfter("tuần|tháng|quý|năm|đầu|bên", "trước|vào|trong"),
  "(?<=[,;(–-] ?)(?:xong|hoàn thành)",
  "ngày|deadline|due|by|on|before",
];
const LEAD_IN = ending(`(?:(?:${LEAD_INS.join("|")}):? ){1,4}`);

/** Without the closing words that introduce a date or a time. */
export const withoutLeadIn = (text: string): string => text.replace(LEAD_IN, "");

/** No date is longer, and so the patterns never scan a long line. */
const TAIL = 80;

/** Splits off the date that ends a text, with the words that introduce it. */
export function readClosingDate(text: string, today: Day): { rest: string; due: Day } | undefined {
  const head = text.slice(0, -TAIL);
  const tail = text.slice(-TAIL).replace(/[ .,;!)]+$/, "");
  if (LOOKALIKES.some((lookalike) => lookalike.test(tail))) return undefined;
  for (const { form, read } of FORMS) {
    const match = form.exec(tail);
    if (!match) continue;
    const before = tail.slice(0, match.index);
    const due = NOT_A_DEADLINE.test(before) ? undefined : read(match.slice(1), today);
    if (!due) return undefined;
    const rest = (head + withoutLeadIn(before)).replace(/\( ?$/, "");
    const closesEarlierBracket = rest.lastIndexOf("(") > rest.lastIndexOf(")");
    return { rest: closesEarlierBracket ? `${rest.replace(/[ ,;]+$/, "")})` : rest, due };
  }
  return undefined;
}
