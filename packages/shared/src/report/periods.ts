import { periodBefore } from "../api/report";
import { addDays, addMonths, type Day, startOfMonth, startOfWeek } from "../days";

export interface Range {
  from: Day;
  to: Day;
}

export const PERIOD_UNITS = ["week", "month", "quarter"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Null stands for all time. */
export type Period = (Range & { unit: PeriodUnit | "custom" }) | null;

/** From 1 to 4. */
export function quarterOf(day: Day): number {
  return Math.ceil(Number(day.slice(5, 7)) / 3);
}

export function rangeAround(day: Day, unit: PeriodUnit): Range {
  if (unit === "week") return { from: startOfWeek(day), to: addDays(startOfWeek(day), 6) };
  const from =
    unit === "month"
      ? startOfMonth(day)
      : addMonths(`${day.slice(0, 4)}-01-01`, 3 * (quarterOf(day) - 1));
  return { from, to: addDays(addMonths(from, unit === "month" ? 1 : 3), -1) };
}

export function periodAround(day: Day, unit: PeriodUnit): NonNullable<Period> {
  return { unit, ...rangeAround(day, unit) };
}

export function previousPeriod({ unit, from, to }: NonNullable<Period>): NonNullable<Period> {
  return { unit, ...periodBefore(from, to) };
}
