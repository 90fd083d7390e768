import { type Day, daysBetween, startOfWeek, weekdayOf } from "../days";
import { byTime, type TimeSpan } from "./clock";
import type { ClassSession, FamilyMember, Handover, SchoolBreak, Term } from "./records";

type DayHandover = Pick<Handover, "date" | "stay" | "collector">;

export interface WithHandovers {
  handovers?: readonly DayHandover[];
}

export interface Timetable {
  members: readonly (Pick<FamilyMember, "id" | "breaks"> & WithHandovers)[];
  classes: readonly ClassSession[];
}

/** One class on one date. */
export interface Lesson extends TimeSpan {
  session: ClassSession;
  date: Day;
  /** Differs from `date` for a lesson moved to another day. */
  usualDate: Day;
  state: "usual" | "movedHere" | "movedAway" | "cancelled";
  /** Its member's, of that date. */
  handovers: readonly DayHandover[];
}

/** Hand-overs are stored apart, and read with their member. */
export function withHandovers(
  members: readonly FamilyMember[],
  handovers: readonly Handover[],
): (FamilyMember & WithHandovers)[] {
  return members.map((member) => ({
    ...member,
    handovers: handovers.filter(({ memberId }) => memberId === member.id),
  }));
}

export function isInTerm({ termStart, termEnd }: Term, date: Day): boolean {
  return (!termStart || termStart <= date) && (!termEnd || date <= termEnd);
}

/** By the class's own pattern, before breaks and changes. */
export function fallsOn(session: ClassSession, date: Day, weekday = weekdayOf(date)): boolean {
  if (session.onlyOn) return session.onlyOn === date;
  if (session.weekday !== weekday || !isInTerm(session, date)) return false;
  const { alternateFrom } = session;
  return !alternateFrom || daysBetween(startOfWeek(alternateFrom), startOfWeek(date)) % 14 === 0;
}

export function breaksOn(member: Pick<FamilyMember, "breaks">, date: Day): SchoolBreak[] {
  return member.breaks.filter(({ from, to }) => from <= date && date <= to);
}

/** A one-off class was put on its date on purpose, so it is held even in a break. */
export function isPausedBy(session: ClassSession, pause: SchoolBreak): boolean {
  return !session.onlyOn && !(pause.keepsExtra && session.kind === "extra");
}

export function isHeld({ state }: Lesson): boolean {
  return state === "usual" || state === "movedHere";
}

/** A day's lessons by time, with those that were cancelled or moved away. */
export function plannedOn({ members, classes }: Timetable, date: Day): Lesson[] {
  const weekday = weekdayOf(date);
  const pauses = new Map(members.map((member) => [member.id, breaksOn(member, date)]));
  const handedOver = new Map(
    members.map(({ id, handovers }) => [id, handovers?.filter((each) => each.date === date)]),
  );
  const lessons: Lesson[] = [];
  for (const session of classes) {
    const { startTime, endTime, changes, memberId } = session;
    const handovers = handedOver.get(memberId) ?? [];
    for (const { date: usualDate, movedTo } of changes) {
      if (movedTo?.date === date)
        lessons.push({ session, ...movedTo, usualDate, state: "movedHere", handovers });
    }
    if (!fallsOn(session, date, weekday)) continue;
    if (pauses.get(memberId)?.some((pause) => isPausedBy(session, pause))) continue;
    const change = changes.find((each) => each.date === date);
    if (change?.movedTo?.date === date) continue;
    const state = !change ? "usual" : change.movedTo ? "movedAway" : "cancelled";
    lessons.push({ session, date, usualDate: date, startTime, endTime, state, handovers });
  }
  return lessons.sort((a, b) => byTime(a, b) || (a.session.id < b.session.id ? -1 : 1));
}

/** The lessons that take place on a day, by time. */
export function lessonsOn(timetable: Timetable, date: Day): Lesson[] {
  return plannedOn(timetable, date).filter(isHeld);
}
