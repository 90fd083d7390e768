/** A time on the wall clock, `HH:mm`. */
export type ClockTime = string;

export interface TimeSpan {
  startTime: ClockTime;
  endTime: ClockTime;
}

const LAST_MINUTE = 24 * 60 - 1;

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Stops at 23:59. */
export function addMinutes(time: ClockTime, count: number): ClockTime {
  const minutes = Math.max(0, Math.min(minutesOf(time) + count, LAST_MINUTE));
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

export function lengthOf({ startTime, endTime }: TimeSpan): number {
  return minutesOf(endTime) - minutesOf(startTime);
}

export function overlaps(a: TimeSpan, b: TimeSpan): boolean {
  return a.startTime < b.endTime && b.startTime < a.endTime;
}

export function byTime(a: TimeSpan, b: TimeSpan): number {
  return minutesOf(a.startTime) - minutesOf(b.startTime) || lengthOf(a) - lengthOf(b);
}
