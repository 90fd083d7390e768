/** One person's work and family on the device's own clock. It is worked out nowhere else. */
import { addDays, type Day, eachDay } from "../days";
import { nextEventDate } from "../events/dates";
import type { LifeEvent } from "../events/records";
import type { Task } from "../records/task";
import { timeIn } from "../work/clock";
import { type Occurrence, occurrences } from "../work/repeats";
import { isEvent, isOpen } from "../work/rules";
import { dayIn } from "../work/when";
import { isMyAppointment } from "./adults";
import { addMinutes, type ClockTime, overlaps, type TimeSpan } from "./clock";
import { isPickupClash, pairsOf, TRAVEL_MINUTES } from "./conflicts";
import { plannedOn } from "./lessons";
import { appointmentsIn, type Family } from "./memberDay";
import { isSameName } from "./names";
import type { Appointment } from "./records";
import { pickupsOf, type Run } from "./runs";

export type DayTask = Pick<
  Task,
  "id" | "title" | "calendarKind" | "status" | "start" | "due" | "repeat" | "location"
>;

export interface MyLife {
  family: Family;
  /** Which adult the user is, if they have said. */
  me: string | null;
  /** The user's own, each with its company's zone. */
  work: readonly { task: DayTask; timeZone: string }[];
  events: readonly LifeEvent[];
  /** The device's. */
  timeZone: string;
}

export type DayItem = {
  key: string;
  date: Day;
  /** Null for what takes the whole day. */
  time: ClockTime | null;
  /** When it keeps the user from being elsewhere. */
  busy?: TimeSpan;
} & (
  | { kind: "work"; task: DayTask }
  | { kind: "pickup"; pickup: Run }
  | { kind: "appointment"; appointment: Appointment }
  | { kind: "event"; event: LifeEvent }
);

/** A pick-up comes second, since it is the one that can be handed over. */
export type Clash = [DayItem, DayItem];

/** For a meeting with no end. */
const USUAL_MEETING_MINUTES = 60;
const [DAY_START, DAY_END] = ["00:00", "23:59"];

/** A deadline keeps nobody busy, nor does a meeting whose time is not set. A trip does. */
function workOn(task: DayTask, { start, due }: Occurrence, date: Day, timeZone: string): DayItem[] {
  const first = start ?? due;
  if (!first || date < dayIn(first, timeZone) || date > dayIn(due ?? first, timeZone)) return [];
  const timeOf = (when: string | null): ClockTime | null =>
    when && dayIn(when, timeZone) === date ? timeIn(when, timeZone) : null;
  const [begins, ends] = [
    timeOf(isEvent(task) ? first : start),
    timeOf(start || !isEvent(task) ? due : null),
  ];
  const item = { kind: "work", key: `${task.id} ${first} ${date}`, date, task } as const;
  if (task.calendarKind === "trip") {
    return [
      { ...item, time: begins, busy: { startTime: begins ?? DAY_START, endTime: ends ?? DAY_END } },
    ];
  }
  if (isEvent(task)) {
    if (!begins) return [{ ...item, time: null }];
    const endTime = ends && ends > begins ? ends : addMinutes(begins, USUAL_MEETING_MINUTES);
    return [{ ...item, time: begins, busy: { startTime: begins, endTime } }];
  }
  const busy = begins && ends ? { startTime: begins, endTime: ends } : undefined;
  return begins || ends ? [{ ...item, time: begins ?? ends, busy }] : [];
}

function workItems({ work, timeZone }: MyLife, days: Day[]): DayItem[] {
  // A company's date can be a day off the device's.
  const [from, to] = [addDays(days[0] as Day, -1), addDays(days.at(-1) as Day, 1)];
  return work
    .filter(({ task }) => isOpen(task))
    .flatMap(({ task, timeZone: companyZone }) =>
      occurrences(task, from, to, companyZone).flatMap((occurrence) =>
        days.flatMap((date) => workOn(task, occurrence, date, timeZone)),
      ),
    );
}

function pickupItems({ family, me }: MyLife, date: Day): DayItem[] {
  if (!me) return [];
  return pickupsOf(plannedOn(family, date))
    .filter(({ collector }) => isSameName(collector, me))
    .map((pickup) => {
      const time = pickup.endTime;
      const busy = {
        startTime: addMinutes(time, -TRAVEL_MINUTES),
        endTime: addMinutes(time, TRAVEL_MINUTES),
      };
      return { kind: "pickup", key: pickup.key, date, time, busy, pickup };
    });
}

/** By date and time, with what takes a whole day first. */
export function myDays(life: MyLife, from: Day, to: Day): DayItem[] {
  const days = eachDay(from, to);
  const appointments = appointmentsIn(life.family, from, to)
    .filter((appointment) => isMyAppointment(life.family, appointment, life.me))
    .map((appointment): DayItem => {
      const { id: key, date, startTime: time } = appointment;
      return { kind: "appointment", key, date, time, busy: appointment, appointment };
    });
  const events = life.events.flatMap((event): DayItem[] => {
    const date = nextEventDate(event, from);
    return date && date <= to ? [{ kind: "event", key: event.id, date, time: null, event }] : [];
  });
  const order = ({ date, time, key }: DayItem): string => `${date} ${time ?? ""} ${key}`;
  return [
    ...workItems(life, days),
    ...days.flatMap((date) => pickupItems(life, date)),
    ...appointments,
    ...events,
  ].sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

function isClash(a: DayItem, b: DayItem): boolean {
  if (a.date !== b.date || !a.busy || !b.busy) return false;
  if (a.kind === "pickup" && b.kind === "pickup") return isPickupClash(a.pickup, b.pickup);
  // Two meetings at once are Work's own affair.
  if (a.kind === "work" && b.kind === "work") return false;
  // One fetches a child in order to take them somewhere.
  if (
    a.kind === "appointment" &&
    b.kind === "pickup" &&
    a.appointment.memberId === b.pickup.memberId
  )
    return false;
  return overlaps(a.busy, b.busy);
}

export function clashesIn(items: readonly DayItem[]): Clash[] {
  const ordered = ["work", "appointment", "pickup"].flatMap((kind) =>
    items.filter((item) => item.kind === kind),
  );
  const when = ([, { date, time }]: Clash): string => `${date} ${time}`;
  return pairsOf(ordered, isClash).sort((a, b) => when(a).localeCompare(when(b)));
}

/** Not yet over at that time of `today`. */
export function isAhead({ date, time, busy }: DayItem, today: Day, now: ClockTime): boolean {
  return date > today || (date === today && (busy?.endTime ?? time ?? DAY_END) >= now);
}
