import { z } from "zod";
import type { Day } from "../days";
import { boundedDay } from "../work/when";

const MAX_SKIPPED_DAYS = 366;

/** While a task is due on `to`, the tasks after it still count from `from`. */
export const postponed = z.object({ from: boundedDay, to: boundedDay });

export const repeat = z.object({
  every: z.enum(["day", "week", "month"]),
  /** For weekly repeats, 1 (Monday) to 7. With none, the task's own weekday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  /** The last day on which an occurrence may fall. */
  until: boundedDay.nullable().default(null),
  /** Remembers "the 31st" while a monthly repeat passes through a shorter month. */
  monthDay: z.int().min(1).max(31).optional(),
  /** The first days of a meeting's or trip's occurrences that do not take place. */
  skipped: z.array(boundedDay).max(MAX_SKIPPED_DAYS).optional(),
  postponed: postponed.optional(),
});
export type Repeat = z.output<typeof repeat>;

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
