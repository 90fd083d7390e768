/** The rarer ways of writing a message, put into the one that its reader knows: labels, then subjects. */
import { readWeekday, WEEKDAY } from "../../reading/calendarWords";
import { pattern, phrase } from "../../reading/phrases";
import { WEEKDAYS } from "../records";
import { DAY, dayIn, PART, PERIOD_WORD, PERIODS } from "./labels";
import { isKnown } from "./vocabulary";

const HAS_DAY = phrase(WEEKDAY);
const HAS_PART = phrase(PART);
const NUMBERED_DAY = pattern(`^(?:\\d|[ivx]+)[.)/] ?(?=${WEEKDAY})`);
const PERIODS_AFTER = pattern(`(?<=\\p{L}) ((?:${PERIOD_WORD}) ?${PERIODS})(?= ?(?:[,;.]|$))`, "g");
const PART_IN_BRACKETS = pattern(`\\((${PART})\\)`, "g");
const PART_AFTER = pattern(`(?<=[:)])([^:()]+) \\((${PART})\\)`, "g");
const ASIDE_AFTER_DAY = pattern(`^(${DAY}|${PART}) ?\\(([^()]*)\\)`);
const LABELS_IN_ASIDE = phrase(`${PART}|(?<=từ )(?:${PERIOD_WORD}) \\d|@[ap]m`, "g");
const ENDS_WITH_PART = pattern(`:.*\\((?:${PART})\\)\\.?$`);

const DAY_RANGE = pattern(`^(?:từ )?(${DAY}) ?(?:đến|[-–→]|to) ?(${DAY})(?= ?:)`);

function eachDayOf(range: string, from: string, to: string): string {
  const days = WEEKDAYS.slice((readWeekday(from) ?? 1) - 1, readWeekday(to));
  return days.map((weekday) => (weekday < 7 ? `T${weekday + 1}` : "CN")).join(",") || range;
}

/** Brackets that count up from 1 hold periods, and not how many lessons there are. */
function withBracketedPeriods(line: string): string {
  if (!/\(1\).+\(2\).+\(3\)/.test(line)) return line;
  return line.replace(/\((\d)\)/g, /\(\d\)\W*$/.test(line) ? "(tiết $1)" : "$1.");
}

export function respelled(written: string): string {
  const line = withBracketedPeriods(written).replace(DAY_RANGE, eachDayOf);
  const numbers = line.match(/(?<=^|[ ,;])\d(?=[ -]+\p{Lu})/gu)?.join("") ?? "";
  const withGaps = HAS_PART.test(line) ? line : line.replace(/\t(?=\t+\p{L})/gu, "\toff");
  return (ENDS_WITH_PART.test(line) ? withGaps.replace(PART_AFTER, " $2: $1") : withGaps)
    .replace(PART_IN_BRACKETS, "$1:")
    .replace(
      ASIDE_AFTER_DAY,
      (_, label, aside) => `${label} ${aside.match(LABELS_IN_ASIDE)?.join(" ") ?? ""}`,
    )
    .replace(NUMBERED_DAY, "")
    .replace(/^(10|\d)[ –-]+(?!ti[ếe]t )(?=[\p{L}@(])/u, "$1. ")
    .replace(/(?<=[ ,;])(?<!th[ứu] |ti[ếe]t )(\d)[ -]+(?=\p{L})/giu, (found, period) =>
      numbers.includes("123") ? `${period}. ` : found,
    )
    .replace(PERIODS_AFTER, (found, periods: string, at: number, whole: string) =>
      isKnown(/\p{L}[\p{L} ]*$/u.exec(whole.slice(Math.max(0, at - 60), at))?.[0] ?? "")
        ? ` (${periods})`
        : found,
    );
}

const DAYS_HEADING = pattern("^ *thứ(?: buổi)? tiết");
const BARE_DAY = pattern("^ *(?=(?:[2-7]|hai|ba|tư|năm|sáu|bảy)[ :])");
const BARE_MONDAY = pattern("^ *hai[ :]");
const SAME_AS = pattern(`^([^:]+:) *(?:học )?(?:giống|như|same as) (?:như )?(${DAY})`);
const WHEN = phrase(
  `(?:(?:${PART}) )?(?:${DAY})[ ,(]*(?:(?:${PART}) )?(?:${PERIOD_WORD}) ${PERIODS}`,
  "g",
);

/** Names the days that a heading "Thứ" left bare, turns "Toán: thứ 2 tiết 1" round, and fills in "như thứ 2". */
export function withDaysFirst(lines: readonly string[]): string[] {
  const hasBareDays =
    lines.some(
      (line) => (DAYS_HEADING.test(line) && /1.*2/.test(line)) || BARE_MONDAY.test(line),
    ) && !lines.some((line) => HAS_DAY.test(line));
  return lines.flatMap((line) => {
    const [, subject = "", rest = ""] = /^\P{L}*([^:]+?) ?:(.+)/u.exec(line) ?? [];
    const whens = isKnown(subject) ? rest.match(WHEN) : null;
    if (whens) return whens.map((when) => `${when}: ${subject}`);
    const [, label, model] = SAME_AS.exec(line) ?? [];
    const copied =
      model && lines.find((each) => dayIn(each.split(":")[0] ?? "") === readWeekday(model));
    if (copied) return `${label}${copied.slice(copied.indexOf(":") + 1)}`;
    return hasBareDays ? line.replace(BARE_DAY, "Thứ ") : line;
  });
}
