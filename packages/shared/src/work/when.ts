import { tzOffset } from "@date-fns/tz";
import { z } from "zod";
import { addDays, type Day, DAY_MS } from "../days";
import { day, instant } from "../fields";
import { problem, REAL_DATE } from "../problems";

export const DEFAULT_TIME_ZONE = "Asia/Ho_Chi_Minh";

/** A plain date, or an instant. */
export type When = string;

const NOT_REAL = problem(REAL_DATE);
const OTHER_FORM = problem({
  en: "Enter a date like 2027-01-15, or a date and time like 2027-01-15T09:00:00+07:00",
  vi: "Hãy nhập ngày dạng 2027-01-15, hoặc ngày giờ dạng 2027-01-15T09:00:00+07:00",
});
const WHEN_FORM = /^\d{4,6}-\d\d-\d\d(T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d))?$/;
const isInRange = (value: string): boolean =>
  value >= "1900" && value < "3000" && value.length <= 40;

export const boundedDay = day.refine(isInRange, NOT_REAL);
export const boundedInstant = instant.refine(isInRange, NOT_REAL);

export const when = z
  .string()
  .refine((value) => WHEN_FORM.test(value), { ...OTHER_FORM, abort: true })
  .refine(
    (value) => isInRange(value) && (isPlainDay(value) ? day : instant).safeParse(value).success,
    NOT_REAL,
  )
  .meta({ anyOf: [{ format: "date" }, { format: "date-time" }] });

export function isPlainDay(value: When): boolean {
  return value.length === 10;
}

const QUARTER_HOUR_MS = 900_000;
const offsets = new Map<string, number>();

const VIETNAM = { since: Date.parse("1975-06-13"), offsetMs: 7 * 3_600_000 };

/** An iPhone knows only one of each zone's names. For the others, its own zone stands in. */
function offsetMinutes(timeZone: string, date: Date): number {
  const minutes = tzOffset(timeZone, date);
  return Number.isNaN(minutes) ? -date.getTimezoneOffset() : minutes;
}

/** Asking `Intl` is slow, above all on Android, and clocks change only on a quarter hour. */
export function offsetMs(timeZone: string, time: number): number {
  if (timeZone === DEFAULT_TIME_ZONE && time >= VIETNAM.since) return VIETNAM.offsetMs;
  const key = `${Math.floor(time / QUARTER_HOUR_MS)}${timeZone}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size > 20_000) offsets.clear();
    offsets.set(key, (offset = Math.round(offsetMinutes(timeZone, new Date(time)) * 60_000)));
  }
  return offset;
}

/** The calendar date of a plain date, an instant or epoch milliseconds, in a time zone. */
export function dayIn(value: When | number, timeZone: string): Day {
  if (typeof value === "string" && isPlainDay(value)) return value;
  const time = typeof value === "string" ? Date.parse(value) : value;
  return new Date(time + offsetMs(timeZone, time)).toISOString().slice(0, 10);
}

/** The first instant at which the zone's clocks show `wallTime` or later. */
export function instantAt(wallTime: number, timeZone: string): number {
  const before = wallTime - offsetMs(timeZone, wallTime - DAY_MS);
  const after = wallTime - offsetMs(timeZone, wallTime + DAY_MS);
  const first = Math.min(before, after);
  return first + offsetMs(timeZone, first) >= wallTime ? first : Math.max(before, after);
}

/** Epoch milliseconds at which a plain date begins, or of an instant. */
export function startOf(value: When, timeZone: string): number {
  return isPlainDay(value) ? instantAt(Date.parse(value), timeZone) : Date.parse(value);
}

/** The first millisecond after a plain date or an instant. */
export function endOf(value: When, timeZone: string): number {
  const time = Date.parse(value);
  return isPlainDay(value) ? instantAt(time + DAY_MS, timeZone) : time + 1;
}

/** Moves by whole days. An instant keeps its time on the zone's clocks. */
export function shiftDays(value: When, count: number, timeZone: string): When {
  if (isPlainDay(value)) return addDays(value, count);
  const time = Date.parse(value);
  const wallTime = time + offsetMs(timeZone, time) + count * DAY_MS;
  return new Date(instantAt(wallTime, timeZone)).toISOString();
}
