import { addDays, type Day, daysBetween } from "../days";
import { FIRST_DAY, LAST_DAY, type LunarMonth, monthsOf } from "./table";

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  leap: boolean;
}

export function hasLunarDate(date: Day): boolean {
  return date >= FIRST_DAY && date <= LAST_DAY;
}

export function outsideTable(date: Day): RangeError {
  return new RangeError(`Lunar dates are known from ${FIRST_DAY} to ${LAST_DAY}, not for ${date}`);
}

export function toLunar(date: Day): LunarDate {
  const solarYear = Number(date.slice(0, 4));
  const found = [...monthsOf(solarYear - 1), ...monthsOf(solarYear)]
    .filter(({ start }) => start <= date)
    .at(-1);
  if (!found || !hasLunarDate(date)) throw outsideTable(date);
  if (addDays(date, 0) !== date) throw new RangeError(`${date} is not a real date`);
  const { year, month, leap, start } = found;
  return { year, month, day: daysBetween(start, date) + 1, leap };
}

export function findMonth(year: number, month: number, leap: boolean): LunarMonth | undefined {
  return monthsOf(year).find((each) => each.month === month && each.leap === leap);
}

/** Undefined for a day that did not exist, or lies outside the table. */
export function toSolar({ year, month, day, leap }: LunarDate): Day | undefined {
  const found = findMonth(year, month, leap);
  return found && day >= 1 && day <= found.length ? addDays(found.start, day - 1) : undefined;
}
