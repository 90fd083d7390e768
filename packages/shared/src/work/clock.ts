import type { Day } from "../days";
import { instantAt, isPlainDay, offsetMs, type When } from "./when";

/** `HH:mm` on the zone's clocks, or null for a plain date. */
export function timeIn(when: When, timeZone: string): string | null {
  if (isPlainDay(when)) return null;
  const time = Date.parse(when);
  return new Date(time + offsetMs(timeZone, time)).toISOString().slice(11, 16);
}

/** A day with `HH:mm` on the zone's clocks, or without a time the day itself. */
export function whenAt(day: Day, time: string | null, timeZone: string): When {
  if (!time) return day;
  return new Date(instantAt(Date.parse(`${day}T${time}Z`), timeZone)).toISOString();
}
