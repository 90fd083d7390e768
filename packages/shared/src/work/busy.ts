import { addDays, type Day } from "../days";
import type { Task } from "../records/task";
import { type Occurrence, occurrences } from "./repeats";
import { isEvent } from "./rules";
import { endOf, isPlainDay, startOf } from "./when";

/** The longest range that `GET /busy` answers for. */
export const BUSY_DAYS = 62;
const USUAL_MEETING_MS = 3_600_000;

/** A stretch, in epoch milliseconds with its end left out, for which some people are taken. */
export interface Busy {
  userIds: string[];
  from: number;
  until: number;
  /** Missing where the user may not read what takes them. */
  entry?: { task: Task; occurrence: Occurrence };
}

type Span = Pick<Busy, "from" | "until">;

/** Without an end, a meeting takes an hour and a trip the rest of its day. A date is the whole day. */
function spanOf(task: Task, { start, due, lastDay }: Occurrence, timeZone: string): Span {
  const begins = start ?? due ?? lastDay;
  const from = startOf(begins, timeZone);
  const end = due && (isPlainDay(due) ? endOf(due, timeZone) : Date.parse(due));
  if (end && end > from) return { from, until: end };
  const isBrief = task.calendarKind === "meeting" && !isPlainDay(begins);
  return { from, until: isBrief ? from + USUAL_MEETING_MS : endOf(lastDay, timeZone) };
}

/** The meetings and trips that touch a range of days, for their assignee and participants. */
export function busyTimes(
  tasks: readonly Task[],
  { from, to }: { from: Day; to: Day },
  zoneOf: (task: Task) => string,
): Busy[] {
  return tasks
    .filter((task) => isEvent(task) && task.status !== "cancelled")
    .flatMap((task) =>
      occurrences(task, from, to, zoneOf(task)).map((occurrence) => ({
        userIds: [...new Set([task.assigneeId, ...task.participantIds])],
        ...spanOf(task, occurrence, zoneOf(task)),
        entry: { task, occurrence },
      })),
    );
}

/** One that ends as the other begins does not overlap it. */
export function overlap(one: Span, other: Span): boolean {
  return one.from < other.until && other.from < one.until;
}

export function spanOfDay(day: Day, timeZone: string): Span {
  return { from: startOf(day, timeZone), until: startOf(addDays(day, 1), timeZone) };
}

/** For each person in what is planned, the first thing that it runs into. */
export function clashesOf(planned: readonly Busy[], taken: readonly Busy[]): Map<string, Busy> {
  const clashes = new Map<string, Busy>();
  for (const busy of [...taken].sort((a, b) => a.from - b.from)) {
    const people = planned.find((plan) => overlap(plan, busy))?.userIds ?? [];
    for (const userId of people) {
      if (busy.userIds.includes(userId) && !clashes.has(userId)) clashes.set(userId, busy);
    }
  }
  return clashes;
}
