import { tzScan } from "@date-fns/tz";
import { type Day, DAY_MS } from "../days";
import { DEFAULT_TIME_ZONE, offsetMs } from "../work/when";

const YEARS_AHEAD = 10;

function offsetText(minutes: number): string {
  const size = Math.abs(minutes);
  return (
    (minutes < 0 ? "-" : "+") + String(Math.floor(size / 60) * 100 + (size % 60)).padStart(4, "0")
  );
}

function observance(time: number, before: number, after: number): string[] {
  const kind = after > before ? "DAYLIGHT" : "STANDARD";
  const wallTime = new Date(time + before * 60_000).toISOString().replace(/[-:]|\..*/g, "");
  return [
    `BEGIN:${kind}`,
    `DTSTART:${wallTime}`,
    `TZOFFSETFROM:${offsetText(before)}`,
    `TZOFFSETTO:${offsetText(after)}`,
    `END:${kind}`,
  ];
}

/** The definition that iCalendar wants of each zone that a file names, from a day on. */
export function zoneDefinition(timeZone: string, from: Day): string {
  const start = Date.parse(from) - DAY_MS;
  const interval = { start: new Date(start), end: new Date(start + YEARS_AHEAD * 365 * DAY_MS) };
  const first = offsetMs(timeZone, start) / 60_000;
  const changes = timeZone === DEFAULT_TIME_ZONE ? [] : tzScan(timeZone, interval);
  return [
    "BEGIN:VTIMEZONE",
    `TZID:${timeZone}`,
    ...observance(0, first, first),
    ...changes.flatMap(({ date, change, offset }) => observance(+date, offset - change, offset)),
    "END:VTIMEZONE",
  ].join("\n");
}
