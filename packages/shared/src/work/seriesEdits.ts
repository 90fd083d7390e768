import { addDays, addMonths, type Day, daysBetween, monthsBetween } from "../days";
import { type Repeat, skipsBetween, withoutSkipped } from "../records/repeat";
import type { Task, TaskChanges } from "../records/task";
import { timeIn } from "./clock";
import { postponedTo } from "./postpone";
import { firstOccurrence, followsMonths, type Occurrence, recurrenceOf, shifted } from "./repeats";
import { mustHandIn } from "./review";
import { isEvent, isOpen } from "./rules";
import { beginsBefore } from "./series";
import { dayIn } from "./when";

export type SeriesScope = "one" | "following" | "all";

/** An edit that was made while looking at one occurrence, whose dates its changes replace. */
export interface SeriesEdit {
  task: Task;
  shown: Occurrence | undefined;
  changes: TaskChanges;
  timeZone: string;
}

function hasOtherRhythm(old: Repeat, { every, interval, weekdays }: Repeat): boolean {
  return every !== old.every || interval !== old.interval || `${weekdays}` !== `${old.weekdays}`;
}

/** What the user could mean. With fewer than two there is nothing to ask. */
export function scopesOf(
  { task, shown, changes, timeZone }: SeriesEdit,
  userId: string,
): SeriesScope[] {
  if (!task.repeat || !isOpen(task) || mustHandIn(task, userId)) return [];
  const { repeat, skips, reason: _, ...fields } = changes;
  const isRuleKept = repeat === undefined && !skips;
  const isEdited = Object.keys(fields).length > 0;
  // The earlier tasks of a series are closed records, which no edit rewrites.
  if (!isEvent(task)) return isRuleKept && isEdited ? ["one", "following"] : [];
  const isRhythmKept = repeat === undefined || (repeat && !hasOtherRhythm(task.repeat, repeat));
  if (!shown || (!isEdited && isRhythmKept)) return [];
  return [
    ...(isRuleKept ? (["one"] as const) : []),
    ...(beginsBefore(task, shown.firstDay, timeZone) ? (["following"] as const) : []),
    "all",
  ];
}

/** The patch that carries an edit out. */
export function seriesPatch(edit: SeriesEdit, scope: SeriesScope = "all"): TaskChanges {
  const { task, shown, timeZone } = edit;
  const { reason, ...changes } = edit.changes;
  const repeat = recurrenceOf(task);
  if (!repeat || !shown) {
    if (scope !== "one") return edit.changes;
    if (!isOnlyPostponed(task, changes, timeZone)) return { reason, split: { scope, changes } };
    return { reason, ...postponedTo(task, dayIn(changes.due!, timeZone), timeZone) };
  }

  const from = (scope === "all" && firstOccurrence(task, timeZone)) || shown;
  const moved = scope === "one" ? datesOf(shown, changes) : movedSeries(edit, repeat, shown, from);
  if (scope === "all") return { reason, ...changes, ...moved };
  return { reason, split: { day: shown.firstDay, scope, changes: { ...changes, ...moved } } };
}

/** Then the task can keep its repeat, and the next one need not be made early. */
function isOnlyPostponed({ due }: Task, changes: TaskChanges, timeZone: string): boolean {
  if (!due || !changes.due || Object.keys(changes).length > 1) return false;
  return timeIn(due, timeZone) === timeIn(changes.due, timeZone);
}

/** Both dates if either changed, so that they stay in order whatever someone else does. */
function datesOf(shown: Occurrence, changes: TaskChanges): TaskChanges {
  const { start = shown.start, due = shown.due } = changes;
  return start === shown.start && due === shown.due ? {} : { start, due };
}

function roundDown(count: number, step: number): number {
  return Math.trunc(count / step) * step;
}

/** The dates and rule of a series that begins at `from`, and whose shown day is as edited. */
function movedSeries(
  { changes, timeZone }: SeriesEdit,
  old: Repeat,
  shown: Occurrence,
  from: Occurrence,
): TaskChanges {
  const { start = shown.start, due = shown.due, repeat: rule = old, calendarKind } = changes;
  const edited = firstOccurrence({ start, due }, timeZone);
  if (!rule || !edited || (calendarKind && !isEvent({ calendarKind }))) return { start, due };
  const isNewRhythm = hasOtherRhythm(old, rule);
  if (!isNewRhythm && start === shown.start && due === shown.due) return {};

  const count = daysBetween(shown.firstDay, edited.firstDay);
  const moved = (day: Day): Day => {
    if (followsMonths(rule)) {
      const step = rule.interval * (rule.every === "year" ? 12 : 1);
      return addMonths(edited.firstDay, roundDown(monthsBetween(shown.firstDay, day), step));
    }
    const step = isNewRhythm ? rule.interval * (rule.every === "week" ? 7 : 1) : 1;
    return addDays(edited.firstDay, roundDown(daysBetween(shown.firstDay, day), step));
  };
  const isInPlace = count === 0 && !isNewRhythm;
  const firstDay = isInPlace ? from.firstDay : moved(from.firstDay);
  const first = shifted(edited, daysBetween(edited.firstDay, firstDay), timeZone);
  const dates = { start: first.start, due: first.due };
  if (isInPlace) return dates;

  const repeat = {
    ...withoutSkipped(rule),
    ...(followsMonths(rule) && { monthDay: Number(edited.firstDay.slice(8)) }),
  };
  if (isNewRhythm) return { ...dates, repeat };
  // The weekdays, the last day and the days off all go along.
  repeat.weekdays = rule.weekdays.map((day) => ((((day - 1 + count) % 7) + 7) % 7) + 1).sort();
  if (rule.until && rule.until === old.until) repeat.until = addDays(rule.until, count);
  const daysOff = old.skipped?.filter((day) => day >= from.firstDay) ?? [];
  const kept = daysOff.filter((day) => changes.skips?.[day] !== false);
  const skips = skipsBetween(daysOff, kept.map(moved));
  return { ...dates, repeat, ...(skips && { skips }) };
}
