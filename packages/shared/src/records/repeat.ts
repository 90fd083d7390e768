import { z } from "zod";
import { addDays, type Day } from "../days";
import { boundedDay } from "../work/when";

const MAX_SKIPPED_DAYS = 366;
export const MAX_INTERVAL = 365;
export const PERIODS = ["day", "week", "month", "year"] as const;

/** While a task is due on `to`, the tasks after it still count from `from`. */
export const postponed = z.object({ from: boundedDay, to: boundedDay });

export const repeat = z.object({
  every: z.enum(PERIODS),
  /** Every so many periods, counted from the task's own date. */
  interval: z.int().min(1).max(MAX_INTERVAL).default(1),
  /** For weekly repeats, 1 (Monday) to 7. With none, the task's own weekday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  /** The last day on which an occurrence may fall. */
  until: boundedDay.nullable().default(null),
  /** Remembers "the 31st" while a monthly or yearly repeat passes through a shorter month. */
  monthDay: z.int().min(1).max(31).optional(),
  /** The first days of a meeting's or trip's occurrences that do not take place. */
  skipped: z.array(boundedDay).max(MAX_SKIPPED_DAYS).optional(),
  postponed: postponed.optional(),
});
export type Repeat = z.output<typeof repeat>;

/** The day of a series that an edit is for, alone or with those after it. */
export const cut = z.object({ day: boundedDay.optional(), scope: z.enum(["one", "following"]) });
export type Cut = z.output<typeof cut>;

/** What is left of a series of meetings or trips once that part has become a record of its own. */
export function without(series: Repeat, { day, scope }: Cut): Repeat {
  if (!day) return series;
  if (scope === "one") return withSkips(series, { [day]: true });
  return series.until && series.until < day ? series : { ...series, until: addDays(day, -1) };
}

/** Days to skip (true) or bring back (false). */
export const skips = z
  .record(boundedDay, z.boolean())
  .refine((days) => Object.keys(days).length <= 2 * MAX_SKIPPED_DAYS);
export type Skips = z.output<typeof skips>;

/** What turns one list of skipped days into another, if they differ. */
export function skipsBetween(before: Day[] = [], after: Day[] = []): Skips | undefined {
  const changed = [...before, ...after].filter(
    (day) => before.includes(day) !== after.includes(day),
  );
  if (changed.length === 0) return undefined;
  return Object.fromEntries(changed.map((day) => [day, after.includes(day)]));
}

export function withoutSkipped(series: Repeat): Repeat {
  const { skipped: _, ...rule } = series;
  return rule;
}

/** Past the limit, the earliest days are forgotten. */
export function withSkips(series: Repeat, changes: Skips): Repeat {
  const days = new Set([...(series.skipped ?? []), ...Object.keys(changes)]);
  const skipped = [...days].filter((day) => changes[day] !== false).sort();
  return { ...series, skipped: skipped.slice(-MAX_SKIPPED_DAYS) };
}
