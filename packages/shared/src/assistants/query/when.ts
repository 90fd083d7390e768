import { addDays, type Day, daysBetween } from "../../days";
import { nextOccurrence } from "../../events/nextOccurrence";
import { hasLunarDate } from "../../lunar/convert";
import type { Lean } from "../../reading/dates";
import { findPeriods, type FoundPeriod, type Period, periodFrom } from "../../reading/periods";
import { ending, phrase, type Span } from "../../reading/phrases";
import { clockTime, findTimes, HOURS, type PartOfDay, partOfDay } from "../../reading/times";
import type { Query } from "./query";
import type { Question, Word } from "./question";

/** Without accents "toi" is "tôi", so it is the evening only before a day. */
const PART = phrase(
  "(?:buổi )?(?:sáng|trưa|chiều|đêm)|buổi tối|(?!toi)tối|toi(?= (?:nay|mai|qua|thu \\S+|chu nhat|t\\d|cn)\\b)|mornings?|afternoons?|evenings?|tonight|night|noon",
  "g",
);
const BEFORE_TET = phrase("(?:từ (?:giờ|nay|đây) (?:đến|tới)|trước|before|between now and) tết");
const AFTER = ending("(?:sau|after) ");
const ENGLISH_SHORT = /^(?:mon|tue|wed|sat|sun)$/i;
const ORDINAL = /(?:l[ầa]n|[đd][ợo]t|con|[đd][ứu]a) $/i;

function isMeant(
  { form, start, end }: FoundPeriod,
  question: Question,
  title: readonly Word[][],
): boolean {
  const words = question.within({ start, end });
  const isInTitle = title.some(
    (run) => run.length > words.length && words.every((word) => run.includes(word)),
  );
  if (isInTitle || !question.isFree({ start, end })) return false;
  if (form === "short")
    return question.isEnglish || !ENGLISH_SHORT.test(question.text.slice(start, end));
  return !(
    form === "weekday" &&
    /^l|^[đd][ợo]/i.test(ORDINAL.exec(question.text.slice(0, start))?.[0] ?? "")
  );
}

/** Takes the periods and the part of the day. `title` are runs of words that name a record. */
export function takeWhen(
  question: Question,
  today: Day,
  lean: Lean,
  title: readonly Word[][] = [],
): Pick<Query, "period" | "versus" | "part"> {
  const found = findPeriods(question.text, today, lean).filter((each) =>
    isMeant(each, question, title),
  );
  const beforeTet = BEFORE_TET.exec(question.text);
  if (beforeTet && hasLunarDate(addDays(today, 400))) {
    const to = nextOccurrence({ day: 1, month: 1, lunar: true }, today);
    found.push({
      start: beforeTet.index,
      end: beforeTet.index + beforeTet[0].length,
      from: today,
      to,
      unit: "days",
    });
  }
  const partWords = [...question.text.matchAll(PART)]
    .map(({ 0: words, index }): Span => ({ start: index, end: index + words.length }))
    .find(
      (span) =>
        question.isFree(span) &&
        !title.flat().includes(question.within(span)[0]!) &&
        !/(?:ăn|phở|bữa|đối) $/i.test(question.text.slice(0, span.start)),
    );
  const time = findTimes(question.text).find((each) => question.isFree(each));
  for (const span of [...found, partWords, time]) if (span) question.mark(span, "time");
  const clock = time && (clockTime(time) ?? "13:00");
  const part = partWords
    ? partOfDay(question.text.slice(partWords.start, partWords.end).replace(/s$/, ""))
    : clock && partAt(clock);
  const [period, versus] = found.map(({ from, to, unit, start }, at): Period =>
    at === 0 &&
    AFTER.test(question.text.slice(0, start)) &&
    question.isFree({ start: start - 2, end: start })
      ? { from: addDays(to, 1), to: addDays(to, 90), unit: "days" }
      : { from, to, unit },
  );
  return { period, versus, part: part || undefined };
}

const partAt = (clock: string): PartOfDay =>
  clock < "12:00" ? "morning" : clock < "18:00" ? "afternoon" : "evening";

export const isWithin = ({ from, to }: Period, day: Day): boolean => from <= day && day <= to;

/** Whether a span of `HH:mm` times touches that part of the day. */
export function isInPart(part: PartOfDay | undefined, start: string, end = start): boolean {
  if (!part) return true;
  const [from, to] = HOURS[part];
  return start < to && (end > from || start >= from);
}

/** The period of the same length that lies `count` of them later. */
export function shifted(period: Period, count: number): Period {
  if (period.unit !== "days") return periodFrom(period.from, period.unit, count);
  const length = daysBetween(period.from, period.to) + 1;
  return {
    from: addDays(period.from, count * length),
    to: addDays(period.to, count * length),
    unit: "days",
  };
}

/** "Thứ 2 và thứ 3" as one period. */
export function joined({ period, versus }: Query): Period | undefined {
  if (!period || !versus) return period;
  // "Tuần sau, thứ 3": the narrower one is meant.
  if (isWithin(period, versus.from) && isWithin(period, versus.to)) return versus;
  if (isWithin(versus, period.from) && isWithin(versus, period.to)) return period;
  const [from = "", , , to = ""] = [period.from, period.to, versus.from, versus.to].sort();
  return { from, to, unit: "days" };
}
