import { TZDate } from "@date-fns/tz";
import type { Day } from "../days";
import { isPlainDay, type When } from "../tasks/when";

/** `HH:mm` on the zone's clocks, or null for a plain date. */
export function timeIn(when: When, timeZone: string): string | null {
  return isPlainDay(when) ? null : new TZDate(when, timeZone).toISOString().slice(11, 16);
}

/** A day with `HH:mm` on the zone's clocks, or without a time the day itself. */
export function whenAt(day: Day, time: string | null, timeZone: string): When {
  if (!time) return day;
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, timeZone)).toISOString();
}
