import type { Day } from "@nhip/shared/days";
import type { Busy } from "@nhip/shared/work/busy";
import { timeIn } from "@nhip/shared/work/clock";
import { dayIn, startOf, type When } from "@nhip/shared/work/when";
import { whenText } from "../whenText";

/** "Today 09:00 – 10:00". Whole days are given without times. */
export function busyText({ from, until }: Busy, today: Day, timeZone: string): string {
  const whenOf = (time: number, day: Day): When =>
    time === startOf(dayIn(time, timeZone), timeZone) ? day : new Date(time).toISOString();
  const [firstDay, lastDay] = [dayIn(from, timeZone), dayIn(until - 1, timeZone)];
  const end = whenOf(until, lastDay);
  return [
    whenText(whenOf(from, firstDay), today, timeZone),
    firstDay === lastDay ? timeIn(end, timeZone) : whenText(end, today, timeZone),
  ]
    .filter(Boolean)
    .join(" – ");
}
