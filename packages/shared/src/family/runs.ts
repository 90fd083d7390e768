/**
 * A run is what the timetable draws as one block: a morning's or an afternoon's periods, or one
 * extra class. A stay is the time between arriving and being collected: one run, or two with
 * lunch at school between them. Only the last run of a stay names a collector.
 */
import { minutesOf, type TimeSpan } from "./clock";
import { isHeld, type Lesson } from "./lessons";
import { isSameName } from "./names";
import type { ClassSession } from "./records";

export interface Run
  extends TimeSpan, Pick<ClassSession, "memberId" | "kind" | "place" | "collector"> {
  key: string;
  lessons: [Lesson, ...Lesson[]];
  /** The child has lunch at school after it. */
  staysOn: boolean;
}

const LONGEST_RECESS_MINUTES = 40;

export function lessonKey({ session, usualDate, state }: Lesson): string {
  return `${session.id} ${usualDate} ${state}`;
}

function partOfDay({ startTime }: TimeSpan): "morning" | "afternoon" | "evening" {
  return startTime < "12:00" ? "morning" : startTime < "18:00" ? "afternoon" : "evening";
}

/** What is left unnamed may be anything. */
function mayBeSame(a: string | null, b: string | null): boolean {
  return !a || !b || isSameName(a, b);
}

function continues(previous: Lesson, lesson: Lesson): boolean {
  const [a, b] = [previous.session, lesson.session];
  if (a.kind !== "regular" || b.kind !== "regular" || a.memberId !== b.memberId) return false;
  const isFreePeriod = partOfDay(previous) === partOfDay(lesson) && mayBeSame(a.place, b.place);
  const gap = minutesOf(lesson.startTime) - minutesOf(previous.endTime);
  return isFreePeriod || gap <= LONGEST_RECESS_MINUTES;
}

/** A collector whom one weekly lesson alone names was set there for the whole stay. */
function collectorOf(lessons: readonly Lesson[]): string | null {
  const named = lessons.filter(({ session }) => session.collector).reverse();
  const names = named.map(({ session }) => session.collector);
  const lone = named.find(
    ({ session: { collector, onlyOn }, state }, index) =>
      (index === 0 || (!onlyOn && state !== "movedHere")) &&
      names.indexOf(collector) === names.lastIndexOf(collector),
  );
  return (lone ?? named[0])?.session.collector ?? null;
}

/** A cancelled last period brings the finishing time forward. */
export function toRun(lessons: Run["lessons"]): Run {
  const [first] = lessons;
  const timed = lessons.some(isHeld) ? lessons.filter(isHeld) : lessons;
  const sessions = lessons.map(({ session }) => session).reverse();
  return {
    key: lessonKey(first),
    lessons,
    memberId: first.session.memberId,
    kind: first.session.kind,
    startTime: (timed[0] ?? first).startTime,
    endTime: timed.reduce((last, { endTime }) => (endTime > last ? endTime : last), ""),
    place: sessions.find(({ place }) => place)?.place ?? null,
    collector: collectorOf(lessons),
    staysOn: false,
  };
}

export function isRunHeld({ lessons }: Run): boolean {
  return lessons.some(isHeld);
}

/** Whether these are one child's morning and afternoon at one school. */
export function surroundLunch(morning: Run, afternoon: Run): boolean {
  return (
    morning.memberId === afternoon.memberId &&
    [morning, afternoon].every((run) => run.kind === "regular" && isRunHeld(run)) &&
    partOfDay(morning.lessons[0]) === "morning" &&
    partOfDay(afternoon.lessons[0]) === "afternoon" &&
    mayBeSame(morning.place, afternoon.place)
  );
}

/** Naming another collector for the end of the morning also says that the child leaves then. */
function hasLunchBetween(morning: Run, afternoon: Run): boolean {
  const lastNamed = ({ lessons }: Run): string | null => lessons.at(-1)?.session.collector ?? null;
  return (
    surroundLunch(morning, afternoon) &&
    !morning.lessons.some(({ session }) => session.homeForLunch) &&
    mayBeSame(lastNamed(morning), lastNamed(afternoon))
  );
}

/** Names a stay within its member's day by what outlasts a new term or new bells. */
export function stayName({ kind, lessons: [first] }: Run): string {
  if (kind === "regular") return partOfDay(first);
  return `${first.startTime < "12:00" ? "am" : "pm"} ${first.session.subject}`;
}

export function handoverAfter(run: Run): Lesson["handovers"][number] | undefined {
  return run.lessons[0].handovers.find(({ stay }) => stay === stayName(run));
}

/** Takes one day's lessons, by time. */
export function runsOf(lessons: readonly Lesson[]): Run[] {
  const groups: Run["lessons"][] = [];
  for (const lesson of lessons) {
    const group = groups.find((each) => each.some((previous) => continues(previous, lesson)));
    if (group) group.push(lesson);
    else groups.push([lesson]);
  }
  const runs = groups.map(toRun);
  return runs.map((run) => {
    if (runs.some((later) => hasLunchBetween(run, later)))
      return { ...run, staysOn: true, collector: null };
    const handover = handoverAfter(run);
    if (handover) return { ...run, collector: handover.collector };
    const morning = runs.find((earlier) => hasLunchBetween(earlier, run));
    return morning ? { ...run, collector: collectorOf([...morning.lessons, ...run.lessons]) } : run;
  });
}

/** The runs at whose end a child leaves, in that order. Takes one day's lessons, by time. */
export function pickupsOf(lessons: readonly Lesson[]): Run[] {
  return runsOf(lessons)
    .filter((run) => isRunHeld(run) && !run.staysOn)
    .sort((a, b) => minutesOf(a.endTime) - minutesOf(b.endTime));
}
