/**
 * Who collects. By weekday it is the `collector` of the stay's classes; for one date it is a
 * hand-over, whose id follows from its child, date and stay, so that two phones write one record.
 */
import { v5 } from "uuid";
import { byTime } from "./clock";
import type { Lesson } from "./lessons";
import type { ClassSession, Handover } from "./records";
import { lessonKey, type Run, runsOf, stayName, surroundLunch } from "./runs";
import { isSameTerm, isSchoolClass } from "./terms";

export function handoverOf(pickup: Run, collector: string | null): Handover {
  const { memberId } = pickup;
  const { date } = pickup.lessons[0];
  const stay = stayName(pickup);
  return { id: v5(`${memberId} ${date} ${stay}`, v5.URL), memberId, date, stay, collector };
}

/** The run that ends the stay in which a lesson lies. Takes its day's lessons. */
export function pickupAfter(lessons: readonly Lesson[], lesson: Lesson): Run | undefined {
  const runs = runsOf(lessons);
  const run = runs.find((each) => each.lessons.map(lessonKey).includes(lessonKey(lesson)));
  return run?.staysOn ? runs.find((later) => surroundLunch(run, later)) : run;
}

export interface WeeklyStay {
  /** The classes between arriving and being collected. */
  classes: ClassSession[];
  collector: string | null;
  /** On a day with a morning and an afternoon at one school. */
  lunch?: { atSchool: boolean; classes: ClassSession[]; lastCollector: string | null };
}

/** The stay in which a class lies, in a week with no changes. */
export function weeklyStay(classes: readonly ClassSession[], session: ClassSession): WeeklyStay {
  const alone = { classes: [session], collector: session.collector };
  if (!isSchoolClass(session)) return alone;
  const sameDay = classes
    .filter((each) => each.memberId === session.memberId && each.weekday === session.weekday)
    .filter((each) => isSchoolClass(each) && isSameTerm(each, session));
  const runs = runsOf(sameDay.sort(byTime).map(asUsual));
  const classesOf = (...some: Run[]): ClassSession[] =>
    some.flatMap(({ lessons }) => lessons.map((lesson) => lesson.session));
  const run = runs.find((each) => classesOf(each).some(({ id }) => id === session.id));
  if (!run) return alone;

  const morning = runs.find((each) => surroundLunch(each, run)) ?? run;
  const afternoon = runs.find((each) => surroundLunch(morning, each));
  const own = { classes: classesOf(run), collector: run.collector };
  if (!afternoon) return own;
  const lunch = {
    atSchool: morning.staysOn,
    classes: classesOf(morning, afternoon),
    lastCollector: afternoon.collector,
  };
  return { ...(lunch.atSchool ? { ...lunch, collector: afternoon.collector } : own), lunch };
}

function asUsual(session: ClassSession): Lesson {
  const { startTime, endTime } = session;
  return { session, startTime, endTime, date: "", usualDate: "", state: "usual", handovers: [] };
}

/** The classes to save so that a stay has this collector every week. */
export function withCollector({ classes }: WeeklyStay, collector: string | null): ClassSession[] {
  return classes
    .filter((each) => each.collector !== collector)
    .map((each) => ({ ...each, collector }));
}

/** The classes to save so that a child stays for lunch on that weekday, or goes home for it. */
export function withLunch({ lunch }: WeeklyStay, atSchool: boolean): ClassSession[] {
  return (lunch?.classes ?? []).map((each) => ({
    ...each,
    homeForLunch: !atSchool,
    collector: atSchool ? (lunch?.lastCollector ?? each.collector) : each.collector,
  }));
}
