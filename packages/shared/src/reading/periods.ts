import { addDays, addMonths, type Day, endOfMonth, startOfWeek } from "../days";
import { type Range, rangeAround } from "../report/periods";
import {
  ENGLISH_MONTH,
  FULL_ENGLISH_MONTH,
  LAST,
  MONTH_NUMBER,
  monthNumber,
  NEXT,
} from "./calendarWords";
import { type DateForm, findDates, type Lean, LENGTH, moved, type When } from "./dates";
import { readNumber } from "./numbers";
import { apart, ending, finder, type Form, only, type Span } from "./phrases";

/** `days` is any other run of days. */
export type Unit = "day" | "weekend" | "week" | "month" | "quarter" | "year" | "days";

export interface Period extends Range {
  unit: Unit;
}

export interface FoundPeriod extends Period, Span {
  /** How a single day was written. */
  form?: DateForm;
  /** "Đầu tuần sau", "cuối tháng": the period is that part of its unit. */
  part?: "start" | "middle" | "end";
}

type Read = (parts: string[], when: When) => Period | undefined;

const yearOf = (year: number | string): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
  unit: "year",
});

/** The period of that unit which lies `count` of them after the one that holds `day`. */
export function periodFrom(day: Day, unit: Exclude<Unit, "days">, count = 0): Period {
  if (unit === "day") return { from: addDays(day, count), to: addDays(day, count), unit };
  if (unit === "year") return yearOf(Number(day.slice(0, 4)) + count);
  if (unit === "weekend") {
    const from = addDays(startOfWeek(day), 7 * count + 5);
    return { from, to: addDays(from, 1), unit };
  }
  const inside =
    unit === "week" ? addDays(day, 7 * count) : addMonths(day, count * (unit === "month" ? 1 : 3));
  return { ...rangeAround(inside, unit), unit };
}

function numbered(
  unit: "month" | "quarter",
  month: number,
  year: string,
  { today, lean }: When,
): Period {
  const inYear = (each: number | string): Period =>
    periodFrom(`${each}-${String(month).padStart(2, "0")}-01`, unit);
  if (/^\d/.test(year)) return inYear(year);
  const thisYear = Number(today.slice(0, 4));
  if (year) return inYear(thisYear + (/nay/i.test(year) ? 0 : /sau|t.i/i.test(year) ? 1 : -1));
  const earliest = lean === "recent" ? addDays(today, -60) : today;
  const years = [-1, 0, 1].map((offset) => inYear(thisYear + offset));
  const found =
    lean === "past"
      ? years.filter(({ from }) => from <= today).at(-1)
      : years.find(({ to }) => to >= earliest);
  return found ?? inYear(thisYear);
}

const UNIT_WORDS = [
  ["weekend", "cuối tuần", "weekend"],
  ["week", "tuần", "week"],
  ["month", "tháng", "month"],
  ["quarter", "quý", "quarter"],
  ["year", "năm", "year"],
] as const;

const relative = UNIT_WORDS.flatMap(([unit, vi, en]): Form<When, Period>[] =>
  (
    [
      [`${vi} (?:này|nay|ni)|this ${en}`, 0],
      [`${vi} (?:${NEXT}) nữa|the ${en} after next`, 2],
      [`${vi} (?:${NEXT})|(?:the )?(?:next|coming) ${en}`, 1],
      [
        `(?<!(?:mấy|\\d|nhiêu(?= năm)) )${vi} (?:${LAST}|ngoái)|(?:the )?(?:last|previous) ${en}`,
        -1,
      ],
    ] as const
  ).map(([source, count]) => [source, (_parts, { today }) => periodFrom(today, unit, count)]),
);

const YEAR = "(?:(?: năm |/|,? )((?:19|20)\\d\\d)| năm (nay|ngoái|trước|rồi|sau|tới))?";
const month: Read = ([name = "", year = "", near = ""], when) =>
  numbered("month", monthNumber(name), year || near, when);
const ahead: Read = (parts, { today }) => ({
  from: today,
  to: moved(today, parts, 1),
  unit: "days",
});
const behind: Read = (parts, { today }) => ({
  from: addDays(moved(today, parts, -1), 1),
  to: today,
  unit: "days",
});
const QUARTERS = ["i", "ii", "iii", "iv"];

const findWhole = finder<When, Period>([
  ...relative,
  ["cuối tuần|(?:the )?weekend", (_parts, { today }) => periodFrom(today, "weekend")],
  [`(?:tháng ?|thg ?|t(?=1[0-2]))(${MONTH_NUMBER})${YEAR}`, month],
  [`(${FULL_ENGLISH_MONTH}|(?<=(?:in|of|since|for) )(?:${ENGLISH_MONTH}))${YEAR}`, month],
  [
    `(?:quý |q(?=\\d))([1-4]|iv|i{1,3}|một|hai|ba|bốn|tư)${YEAR}`,
    ([name = "", year = "", near = ""], when) =>
      numbered(
        "quarter",
        3 * (QUARTERS.indexOf(name.toLowerCase()) + 1 || (readNumber(name) ?? 1)),
        year || near,
        when,
      ),
  ],
  ["(?:năm|in|year) ((?:19|20)\\d\\d)", ([year = ""]) => yearOf(year)],
  [`${LENGTH} (?:sắp tới|tới|tiếp theo|kế tiếp)`, ahead],
  [`(?:the )?(?:next|coming) ${LENGTH}`, ahead],
  [`(?:trong vòng|trong|nội trong|within|in) ${LENGTH}(?: (?:nữa|tới|sắp tới|làm việc))?`, ahead],
  [
    `(?:trong vòng |trong )?${LENGTH} (?:vừa qua|vừa rồi|qua|gần đây|gần nhất|(?<!bữa |hôm )nay|trở lại đây)`,
    behind,
  ],
  [`(?:the )?(?:last|past) ${LENGTH}`, behind],
  ["(?:the )?past ()(week|month|year)", ([, unit = ""], when) => behind(["1", unit], when)],
  [
    "(?:mấy|vài) (?:ngày|hôm|bữa) (?:sắp tới|tới)|vài (?:ngày|hôm|bữa) nữa|(?:the )?next (?:few|couple of) days",
    (_parts, when) => ahead(["7", "days"], when),
  ],
  [
    "(?:mấy|vài) (?:ngày|hôm|bữa) (?:nay|qua|vừa rồi|trước|gần đây)|(?:the )?(?:last|past) few days",
    (_parts, when) => behind(["7", "days"], when),
  ],
  ...UNIT_WORDS.slice(1).map(([unit, vi, en]): Form<When, Period> => [
    // Alone, a unit is a period only after these words.
    `(?<=(?:^|[ (])(?:đầu|giữa|cuối|hết|trong) )${vi}|(?<=(?:end|start|beginning) of )(?:the )?${en}`,
    (_parts, { today }) => periodFrom(today, unit),
  ]),
]);

const PARTS = [
  ["start", ending("(?:đầu|early|(?:the )?(?:start|beginning) of) ")],
  ["middle", ending("(?:giữa|mid|(?:the )?middle of)[ -]")],
  ["end", ending("(?:cuối|late|(?:the )?end of) ")],
] as const;

function withPart(found: FoundPeriod, text: string): FoundPeriod {
  if (found.unit === "days" || found.unit === "weekend") return found;
  for (const [part, words] of PARTS) {
    const start = words.exec(text.slice(0, found.start))?.index;
    if (start === undefined) continue;
    const third = { day: 1, week: 2, month: 10, quarter: 31, year: 90 }[found.unit];
    const from =
      part === "start"
        ? found.from
        : part === "middle"
          ? addDays(found.from, third)
          : addDays(found.to, 1 - third);
    return { ...found, start, part, from, to: addDays(from, third - 1) };
  }
  return found;
}

const FROM = ending("(?:kể từ|tính từ|từ|since|from|between) ");
const FROM_NOW = ending(
  "(?:từ (?:giờ|nay|đây|bây giờ) |from now |between now and )?(?:đến|tới|cho đến|cho tới|trước|before|until|till|through|by)(?: hết)? |between now and ",
);
const TO = only(" ?(?:đến hết|đến|tới|cho đến|to|until|till|through|-|–) ?");
const TO_NOW =
  /^ (?:(?:cho )?(?:đến|tới|den|toi) (?:giờ|nay|gio|bây giờ|bay gio)|to now|until now)/iu;

/** Joins "từ A đến B", "từ A đến giờ" and "từ giờ đến B". */
function asRanges(periods: FoundPeriod[], text: string, today: Day): FoundPeriod[] {
  return periods.map((first, index): FoundPeriod => {
    const before = text.slice(0, first.start);
    const from = FROM.exec(before);
    const last = periods[index + 1];
    if (
      last &&
      TO.test(text.slice(first.end, last.start)) &&
      (last.to >= first.from || last.from.slice(8) >= first.from.slice(8))
    ) {
      // "Từ ngày 20 đến 25 tháng 6": the first day is in the month of the last.
      const inSameMonth = `${last.from.slice(0, 8)}${first.from.slice(8)}`;
      const isDayAlone =
        first.form === "calendar" &&
        !/[/.-]|th.ng/.test(text.slice(first.start, first.end)) &&
        inSameMonth <= last.from;
      return {
        start: from?.index ?? first.start,
        end: last.end,
        from: isDayAlone ? inSameMonth : first.from < last.to ? first.from : last.from,
        to: last.to,
        unit: "days",
      };
    }
    const toNow = TO_NOW.exec(text.slice(first.end));
    if ((from || toNow) && first.from <= today) {
      const end = first.end + (toNow?.[0].length ?? 0);
      return { start: from?.index ?? first.start, end, from: first.from, to: today, unit: "days" };
    }
    const fromNow = FROM_NOW.exec(before);
    const isFromNow =
      fromNow &&
      /^(?:t[ừu] |from|between|unt|till|thr|by|tr..c|bef|[đd][ếe]n h)/i.test(fromNow[0]) &&
      first.to >= today;
    return isFromNow
      ? { start: fromNow.index, end: first.end, from: today, to: first.to, unit: "days" }
      : first;
  });
}

/** Days and longer periods, each on its own: "từ thứ 2 đến thứ 6" gives two. */
export function findSinglePeriods(text: string, today: Day, lean: Lean = "ahead"): FoundPeriod[] {
  const days = findDates(text, today, lean).map(({ day, ...found }) => ({
    ...found,
    ...periodFrom(day, "day"),
  }));
  const longer = findWhole(text, { today, lean }).map((found) => withPart(found, text));
  return apart([...days, ...longer]);
}

/** Every period, a single day and "từ A đến B" included. */
export function findPeriods(text: string, today: Day, lean: Lean = "ahead"): FoundPeriod[] {
  return apart(asRanges(findSinglePeriods(text, today, lean), text, today));
}

/** The day by which work for that period is due. */
export function dueDayOf({ from, to, part, unit }: FoundPeriod): Day {
  if (part === "start") return from;
  if (part === "middle") return unit === "month" ? addDays(from, 4) : from;
  return unit === "month" ? endOfMonth(to) : to;
}
