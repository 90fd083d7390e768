import type { Report } from "../api/report";
import { addDays, type Day, daysBetween, eachDay } from "../days";
import { type Range, rangeAround } from "./periods";

export type TrendStep = "day" | "week" | "month";
export type TrendBar = Range & { done: number };
type Trend = Pick<Report, "trend" | "trendRange">;

const MIN_BARS = 7;
const STRIP_DAYS = 31;

function doneIn({ trend }: Trend, { from, to }: Range): TrendBar {
  const done = trend.reduce(
    (sum, one) => (one.day >= from && one.day <= to ? sum + one.done : sum),
    0,
  );
  return { from, to, done };
}

/** Cuts the trend into days, weeks or months. Only a short range shows what is still to come. */
export function trendBars(report: Trend, today: Day): { step: TrendStep; bars: TrendBar[] } {
  const { from, to } = report.trendRange;
  const days = daysBetween(from, to) + 1;
  const step = days <= 14 ? "day" : days <= 92 ? "week" : "month";
  const bars: TrendBar[] = [];
  for (let first = from; first <= to && (first <= today || bars.length < MIN_BARS);) {
    const end = step === "day" ? first : rangeAround(first, step).to;
    bars.push(doneIn(report, { from: first, to: end < to ? end : to }));
    first = addDays(end, 1);
  }
  return { step, bars };
}

/** Day by day: the whole range if it is a month or less, else the month of it that leads up to today. */
export function trendDays(report: Trend, today: Day): TrendBar[] {
  const days = eachDay(report.trendRange.from, report.trendRange.to);
  const end = Math.max(STRIP_DAYS, days.filter((day) => day <= today).length);
  return days.slice(end - STRIP_DAYS, end).map((day) => doneIn(report, { from: day, to: day }));
}
