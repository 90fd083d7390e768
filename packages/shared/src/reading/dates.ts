import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  startOfMonth,
  startOfWeek,
  weekdayOf,
} from "../days";
import { nextOccurrence } from "../events/nextOccurrence";
import { hasLunarDate } from "../lunar/convert";
import {
  ANY_WEEKDAY,
  DAY_NUMBER,
  ENGLISH_MONTH,
  LAST,
  MONTH_NUMBER,
  monthNumber,
  NEXT,
  PART_OF_DAY,
  readWeekday,
  SHORT_WEEKDAY,
  WEEKDAY,
} from "./calendarWords";
import { NUMBER, readNumber } from "./numbers";
import { finder, type Form, hasWords, pattern, type Span, tidy } from "./phrases";

/**
 * Which day is meant where the year or week is left out. Today always counts.
 * `recent` is `ahead`, except that a day and month of the last 60 days is that past day.
 */
export type Lean = "ahead" | "recent" | "past";

export interface When {
  today: Day;
  lean: Lean;
}

/**
 * How a date was written. The first four can be other things, which only their place in the
 * sentence tells: "3/4" a size, "thứ 2" an ordinal, "T6" a month, "mai" a name, like
 * "mốt" (a fashion) and "nay".
 */
export type DateForm = "figures" | "weekday" | "short" | "mai" | "calendar" | "relative";

export interface FoundDate extends Span {
  day: Day;
  form: DateForm;
}

type Read = (parts: string[], when: When) => Day | undefined;

const RECENT_DAYS = 60;

function realDay(year: number, month: number, day: number): Day | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && year >= 1900 && year < 3000;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

function leaning(days: (Day | undefined)[], { today, lean }: When): Day | undefined {
  const last = days.filter((day) => day && day <= today).at(-1);
  const isRecent = lean === "recent" && last && daysBetween(last, today) <= RECENT_DAYS;
  return lean === "past" || isRecent ? last : days.find((day) => day && day >= today);
}

const dayAndMonth: Read = ([day = "", month = "", year], when) => {
  const inYear = (each: number): Day | undefined =>
    realDay(each, monthNumber(month), readNumber(day) ?? 0);
  if (year) return inYear(Number(year.padStart(4, "20")));
  // 29 February can be eight years away.
  const first = Number(when.today.slice(0, 4)) - 8;
  return leaning(
    Array.from({ length: 17 }, (_, index) => inYear(first + index)),
    when,
  );
};

function dayOfMonth(day: string, today: Day, monthsAhead: number): Day | undefined {
  const [year = 0, month = 0] = addMonths(startOfMonth(today), monthsAhead).split("-").map(Number);
  return realDay(year, month, readNumber(day) ?? 0);
}

const inMonth =
  (months: number): Read =>
  ([day = ""], { today }) =>
    dayOfMonth(day, today, months);

const dayAlone: Read = ([day = ""], { today, lean }) =>
  leaning(
    [-2, -1, 0, 1, 2].map((months) => dayOfMonth(day, today, months)),
    { today, lean: lean === "past" ? lean : "ahead" },
  );

const lunarDay: Read = ([dayWords = "", monthWords = ""], { today }) => {
  const [day, month] = [readNumber(dayWords) ?? 0, monthWords ? monthNumber(monthWords) : 1];
  if (day < 1 || day > 30 || month < 1 || month > 12 || !hasLunarDate(addDays(today, 400))) return;
  // The days before Tết are named after it: "28 Tết".
  return nextOccurrence({ day, month: !monthWords && day > 20 ? 12 : month, lunar: true }, today);
};

const inDays =
  (count: number): Read =>
  (_parts, { today }) =>
    addDays(today, count);

const inWeek =
  (weeks: number): Read =>
  ([name = ""], { today }) =>
    addDays(startOfWeek(today), 7 * weeks + (readWeekday(name) ?? 1) - 1);

/** The first such weekday on or after the day that is `offset` from today. */
const weekdayFrom =
  (offset: number): Read =>
  ([name = ""], { today }) => {
    const from = addDays(today, offset);
    return addDays(from, ((readWeekday(name) ?? 1) - weekdayOf(from) + 7) % 7);
  };

const weekday: Read = (parts, when) => weekdayFrom(when.lean === "past" ? -6 : 0)(parts, when);

export const LENGTH = `(${NUMBER}|nửa|an?) ?(ngày|hôm|bữa|tuần|tháng|năm|days?|weeks?|months?|years?)`;
const [WEEKS, MONTHS, YEARS] = ["^(tuần|w)", "^(tháng|m)", "^(năm|y)"].map((unit) => pattern(unit));

/** The day that lies a `LENGTH` after (1) or before (-1) another. */
export function moved(day: Day, [amount = "", unit = ""]: string[], sign: 1 | -1): Day {
  const count = readNumber(amount) ?? 0.5;
  const months = count * (YEARS?.test(unit) ? 12 : MONTHS?.test(unit) ? 1 : 0);
  if (months >= 1) return addMonths(day, sign * months);
  return addDays(day, sign * Math.ceil(count * (months ? 30 : WEEKS?.test(unit) ? 7 : 1)));
}

const NAMED = `(?:(?:${ANY_WEEKDAY})(?: tuần (?:này|${NEXT}))?(?:,? | ?[(-] ?))?(?:ngày )?`;
const DAY = `(?:m[ùồ]ng |mung |mong )?(${DAY_NUMBER}|rằm)`;
const ALONE = "(?<![\\d][/.,:-]|/)";
const NO_MORE = "(?![/.,-]\\d|/|%)";
/** "3 tháng tới" is three months; "ngày 3 tháng tới" and "25 tháng tới" are days. */
const NO_LENGTH = "(?:(?<=ngày )|(?=m[ùồuo]ng |1[3-9]|[23]\\d))";
const LUNAR = "\\(?(?:âm lịch|âm|âl)\\)?";
const NEXT_WEEK = `tuần (?:${NEXT})|next week`;

const FORMS: [DateForm, string, Read][] = [
  ["relative", "(?:the )?day after tomorrow|(?:ngày|bữa) mốt|ngày kia", inDays(2)],
  ["relative", `(?<=(?:^| )(?:${PART_OF_DAY}) )(?:mốt|kia)`, inDays(2)],
  ["relative", "ngày kìa", inDays(3)],
  ["relative", "ngày mai|tomorrow|tmrw?", inDays(1)],
  ["mai", "mai(?! kia)", inDays(1)],
  ["mai", "(?!mot)mốt", inDays(2)],
  ["mai", "(?<=^|[,:] ?)nay", inDays(0)],
  ["relative", "(?:ngày )?(?:hôm nay|bữa nay)|hnay|today|tonight", inDays(0)],
  [
    "relative",
    `(?<=(?:^| )(?:${PART_OF_DAY}) )nay|(?<=this )(?:morning|afternoon|evening)`,
    inDays(0),
  ],
  ["relative", "(?:ngày )?hôm qua|bữa qua|hqua|yesterday|last night", inDays(-1)],
  ["relative", `(?<=(?:^| )(?:${PART_OF_DAY}) )qua(?! (?:nhà|kho|bên|chỗ))`, inDays(-1)],
  ["relative", "hôm kia|(?:the )?day before yesterday", inDays(-2)],
  ["relative", `(${ANY_WEEKDAY}),? (?:của )?tuần sau nữa`, inWeek(2)],
  ["relative", `(${ANY_WEEKDAY}),? (?:của |đầu |cuối |of )?(?:${NEXT_WEEK})`, inWeek(1)],
  ["relative", `(?:${NEXT_WEEK}|next),? (?:vào |on )?(${ANY_WEEKDAY})`, inWeek(1)],
  ["relative", `(${ANY_WEEKDAY}) (?:tuần này|this week)`, inWeek(0)],
  ["relative", `(${ANY_WEEKDAY}) (?:tuần (?:${LAST})|last week)`, inWeek(-1)],
  ["relative", `(${ANY_WEEKDAY}) (?:sắp )?tới(?: đây)?`, weekdayFrom(1)],
  ["relative", `(${ANY_WEEKDAY}) (?:vừa rồi|vừa qua)`, weekdayFrom(-7)],
  ["relative", `last (${ANY_WEEKDAY})`, weekdayFrom(-7)],
  ["relative", `(${ANY_WEEKDAY}) này`, weekday],
  ["relative", `this (?:coming )?(${ANY_WEEKDAY})`, weekday],
  ["relative", `${LENGTH} (?:nữa|from now)`, (parts, { today }) => moved(today, parts, 1)],
  [
    "relative",
    `${LENGTH} (?:trước|ago)(?! \\d| thứ| ngày| khi)`,
    (parts, { today }) => moved(today, parts, -1),
  ],
  ["weekday", `(${WEEKDAY})(?![/.,-]\\d)`, weekday],
  ["short", `(?!thu)(${SHORT_WEEKDAY})(?![/.,-]\\d)`, weekday],
  ["short", "(?<=(?:^| )(?:on|by|due) )(thu)", weekday],
  ["calendar", `(?:ngày )?${DAY}(?:/| tháng )(${MONTH_NUMBER}) ${LUNAR}`, lunarDay],
  ["calendar", `(?:ngày )?${DAY} tháng (giêng|chạp)(?: ${LUNAR})?`, lunarDay],
  ["calendar", `(?:ngày )?(?:m[ùồ]ng |mung )(${DAY_NUMBER}) tết`, lunarDay],
  ["calendar", "(?:ngày )?(2[3-9]|30) tết", lunarDay],
  [
    "calendar",
    `${NAMED}${ALONE}(\\d\\d?) ?[/.-] ?(\\d\\d?) ?[/.-] ?(\\d{4})${NO_MORE}`,
    dayAndMonth,
  ],
  ["calendar", `${NAMED}${ALONE}(\\d\\d?)[/-](\\d\\d?)[/-](\\d\\d)${NO_MORE}`, dayAndMonth],
  ["figures", `${ALONE}(\\d\\d?)/(\\d\\d?)${NO_MORE}`, dayAndMonth],
  ["calendar", `${NAMED}${ALONE}(\\d\\d?)/(\\d\\d?)${NO_MORE}`, dayAndMonth],
  [
    "calendar",
    `(?:${ANY_WEEKDAY}) ?\\((?:ngày )?(\\d\\d?)/(\\d\\d?)(?:/(\\d{4}))?\\)`,
    dayAndMonth,
  ],
  [
    "calendar",
    `(?:ngày |(?<=(?:hạn|hạn chót|deadline|dl|due|trước):? ))(\\d\\d?)[.-](\\d\\d?)${NO_MORE}`,
    dayAndMonth,
  ],
  [
    "calendar",
    `${NAMED}${DAY} (?:tháng |thg ?)(${MONTH_NUMBER})(?:(?: năm |/|, )(\\d{4}))?`,
    dayAndMonth,
  ],
  ["calendar", `${NAMED}${NO_LENGTH}${DAY} tháng này`, inMonth(0)],
  ["calendar", `${NAMED}${NO_LENGTH}${DAY} tháng (?:${NEXT})`, inMonth(1)],
  ["calendar", `ngày ${DAY} tháng (?:${LAST})`, inMonth(-1)],
  [
    "calendar",
    `(?:ngày |(?=m[ùồuo]ng ))${DAY}${NO_MORE}(?! (?:lần|bữa|ca|tiếng|giờ|buổi))`,
    dayAlone,
  ],
  ["calendar", "(?<=từ )(\\d\\d?)(?= ?(?:đến|tới|-) ?(?:ngày )?\\d\\d?(?:/| tháng))", dayAlone],
  ["calendar", "the (\\d\\d?)(?:st|nd|rd|th)", dayAlone],
  [
    "calendar",
    `${NAMED}(?:the )?(\\d\\d?)(?:st|nd|rd|th)?(?: of | |-)(${ENGLISH_MONTH})(?:(?:,? |-)(\\d{4}|(?<=-)\\d\\d))?`,
    dayAndMonth,
  ],
  [
    "calendar",
    `${NAMED}(${ENGLISH_MONTH})\\.? (\\d\\d?)(?:st|nd|rd|th)?(?:,? (\\d{4}))?`,
    ([month = "", day = "", year = ""], when) => dayAndMonth([day, month, year], when),
  ],
  [
    "calendar",
    "(\\d{4})[/-](\\d\\d?)[/-](\\d\\d?)",
    (parts, when) => dayAndMonth(parts.reverse(), when),
  ],
];

const find = finder(
  FORMS.map(([form, source, read]): Form<When, { day: Day; form: DateForm }> => [
    source,
    (parts, when) => {
      const day = read(parts, when);
      return day ? { day, form } : undefined;
    },
  ]),
);

/** In Vietnamese, "may" is to sew, or "máy" without its accent. */
const VIETNAMESE_MAY = /^\d+ may$|^may \d+$/;

/** Everything that could be a day, day first. The caller judges the doubtful forms. */
export function findDates(text: string, today: Day, lean: Lean = "ahead"): FoundDate[] {
  return find(text, { today, lean }).filter(
    ({ start, end }) => !VIETNAMESE_MAY.test(text.slice(start, end)),
  );
}

const AROUND_A_DATE = pattern(
  `hạn chót|hạn|trước|vào|ngày|deadline|due|by|on|lúc|${PART_OF_DAY}|\\d\\d?(?:[h:]\\d*){1,2}(?: ?[ap]m)?`,
  "g",
);

/** The day in a cell or field that holds little else: "15/1", "15.01.27", "Trước thứ 6". */
export function readDate(cell: string, today: Day, lean: Lean = "ahead"): Day | undefined {
  const text = tidy(cell)
    .replace(/^(\d\d?)[.-](\d\d?)$/, "$1/$2")
    .replace(/^(\d\d?)\.(\d\d?)\.(\d\d)$/, "$1/$2/$3");
  const [found, other] = findDates(text, today, lean);
  if (!found || other) return undefined;
  const rest = `${text.slice(0, found.start)} ${text.slice(found.end)}`;
  return hasWords(rest.replace(AROUND_A_DATE, "")) ? undefined : found.day;
}
