/** A calendar date, `YYYY-MM-DD`. It has no zone, so arithmetic on it is done in UTC. */
export type Day = string;

export const DAY_MS = 86_400_000;

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** Keeps the day of the month, or takes the last one where the month is shorter. */
export function addMonths(day: Day, count: number): Day {
  const date = new Date(startOfMonth(day));
  date.setUTCMonth(date.getUTCMonth() + count + 1, 0);
  date.setUTCDate(Math.min(Number(day.slice(8)), date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

/** By the calendar, whatever the days of the month. */
export function monthsBetween(from: Day, to: Day): number {
  const months = (day: Day): number => Number(day.slice(0, -6)) * 12 + Number(day.slice(-5, -3));
  return months(to) - months(from);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function startOfWeek(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function endOfMonth(day: Day): Day {
  return addDays(addMonths(startOfMonth(day), 1), -1);
}

/** Both ends are included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** The date that the device's own clock shows at an instant. */
export function deviceDay(instant: Date | number | string): Day {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}
