import { minutesOf, type TimeSpan } from "./clock";
import { isHeld, type Lesson } from "./lessons";
import type { ClassSession } from "./records";

/** One stay of one member: school periods that follow each other, or a single extra class. */
export interface Run
  extends TimeSpan, Pick<ClassSession, "memberId" | "kind" | "place" | "collector"> {
  key: string;
  lessons: [Lesson, ...Lesson[]];
}

const LONGEST_RECESS_MINUTES = 40;

export function lessonKey({ session, usualDate, state }: Lesson): string {
  return `${session.id} ${usualDate} ${state}`;
}

function continues(previous: Lesson, lesson: Lesson): boolean {
  return (
    previous.session.kind === "regular" &&
    lesson.session.kind === "regular" &&
    previous.session.memberId === lesson.session.memberId &&
    minutesOf(lesson.startTime) - minutesOf(previous.endTime) <= LONGEST_RECESS_MINUTES
  );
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
    collector: sessions.find(({ collector }) => collector)?.collector ?? null,
  };
}

/** Takes one day's lessons, by time. */
export function runsOf(lessons: readonly Lesson[]): Run[] {
  const groups: Run["lessons"][] = [];
  for (const lesson of lessons) {
    const group = groups.find((each) => each.some((previous) => continues(previous, lesson)));
    if (group) group.push(lesson);
    else groups.push([lesson]);
  }
  return groups.map(toRun);
}

export function isRunHeld({ lessons }: Run): boolean {
  return lessons.some(isHeld);
}
