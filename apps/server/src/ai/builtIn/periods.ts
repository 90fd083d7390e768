import {
  addDays,
  addMonths,
  type Day,
  endOfMonth,
  startOfMonth,
  startOfWeek,
} from "@nhip/shared/days";
import type { Bilingual } from "@nhip/shared/locale";
import { readDate } from "@nhip/shared/reading/dates";
import type { Question } from "./question";
import { dayText } from "./wording";

export interface Period {
  name: Bilingual;
  from: Day;
  to: Day;
}

type Range = (today: Day) => [Day, Day];

const days =
  (offset: number): Range =>
  (today) => [addDays(today, offset), addDays(today, offset)];
const weeks =
  (offset: number): Range =>
  (today) => [addDays(startOfWeek(today), offset * 7), addDays(startOfWeek(today), offset * 7 + 6)];
const months =
  (offset: number): Range =>
  (today) => [startOfMonth(addMonths(today, offset)), endOfMonth(addMonths(today, offset))];
const year: Range = (today) => [`${today.slice(0, 4)}-01-01`, `${today.slice(0, 4)}-12-31`];

const PERIODS = {
  today: { vi: "hôm nay,bữa nay", range: days(0) },
  tomorrow: { vi: "ngày mai", range: days(1) },
  yesterday: { vi: "hôm qua", range: days(-1) },
  "this week": { vi: "tuần này", range: weeks(0) },
  "next week": { vi: "tuần sau,tuần tới", range: weeks(1) },
  "last week": { vi: "tuần trước,tuần rồi", range: weeks(-1) },
  "this month": { vi: "tháng này", range: months(0) },
  "next month": { vi: "tháng sau,tháng tới", range: months(1) },
  "last month": { vi: "tháng trước,tháng rồi", range: months(-1) },
  "this year": { vi: "năm nay", range: year },
};

type PeriodName = keyof typeof PERIODS;

export function period(en: PeriodName, today: Day): Period {
  const { vi, range } = PERIODS[en];
  const [from, to] = range(today);
  return { name: { en, vi: vi.split(",")[0] ?? vi }, from, to };
}

export function takePeriod(question: Question, today: Day): Period | undefined {
  const names = Object.keys(PERIODS) as PeriodName[];
  const name = names.find((en) => question.take(`${en},${PERIODS[en].vi}`));
  return name && period(name, today);
}

/** For what lies ahead, where "thứ 7" or "chiều mai" is the next such day. */
export function takeComingPeriod(question: Question, today: Day): Period | undefined {
  const day = question.takeRead((words) => {
    // Thu is far more often a name than a short Thursday.
    if (/^thu tu[aầ]n/i.test(words)) return undefined;
    return /^(?:mai|thu|t\d|cn)$/i.test(words) ? undefined : readDate(words, today);
  });
  if (!day) return takePeriod(question, today);
  const near = [period("today", today), period("tomorrow", today)].find(({ from }) => from === day);
  const name = { en: `on ${dayText(day, "en")}`, vi: `ngày ${dayText(day, "vi")}` };
  return near ?? { name, from: day, to: day };
}

export function isIn({ from, to }: Period, day: Day): boolean {
  return from <= day && day <= to;
}
