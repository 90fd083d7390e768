import type { Day } from "../days";
import { byTime, type ClockTime } from "./clock";
import { type Conflict, conflictsIn } from "./conflicts";
import { examsOn } from "./exams";
import { breaksOn, isHeld, type Lesson, plannedOn, type WithHandovers } from "./lessons";
import type { Appointment, ClassSession, Exam, FamilyMember, SchoolBreak } from "./records";
import { isRunHeld, pickupsOf, type Run, runsOf } from "./runs";

export interface Family {
  members: readonly (FamilyMember & WithHandovers)[];
  classes: readonly ClassSession[];
  exams: readonly Exam[];
  appointments?: readonly Appointment[];
}

export interface MemberDay {
  member: FamilyMember;
  date: Day;
  /** With those cancelled or moved away. */
  lessons: Lesson[];
  exams: Exam[];
  appointments: Appointment[];
  breaks: SchoolBreak[];
}

export interface FamilyDay {
  date: Day;
  columns: MemberDay[];
  conflicts: Conflict[];
}

/** The members who have a class or an exam; parents usually have neither. */
export function pupilsOf({ members, classes, exams }: Family): FamilyMember[] {
  const ids = new Set([...classes, ...exams].map(({ memberId }) => memberId));
  return members.filter(({ id }) => ids.has(id));
}

/** By date and time. */
export function appointmentsIn({ appointments = [] }: Family, from: Day, to: Day): Appointment[] {
  return appointments
    .filter(({ date }) => from <= date && date <= to)
    .sort((a, b) => a.date.localeCompare(b.date) || byTime(a, b));
}

/** The pupils, and whoever else has an appointment in these days. */
export function busyMembers(family: Family, from: Day, to: Day): FamilyMember[] {
  const pupils = pupilsOf(family);
  const ids = new Set(appointmentsIn(family, from, to).map(({ memberId }) => memberId));
  return [...new Set([...pupils, ...family.members.filter(({ id }) => ids.has(id))])];
}

/** A conflict with a member who is not shown still counts. */
export function familyDay(family: Family, shown: readonly FamilyMember[], date: Day): FamilyDay {
  const lessons = plannedOn(family, date);
  const exams = examsOn(family.exams, date);
  const appointments = appointmentsIn(family, date, date);
  return {
    date,
    columns: shown.map((member) => ({
      member,
      date,
      lessons: lessons.filter(({ session }) => session.memberId === member.id),
      exams: exams.filter(({ memberId }) => memberId === member.id),
      appointments: appointments.filter(({ memberId }) => memberId === member.id),
      breaks: breaksOn(member, date),
    })),
    conflicts: conflictsIn(lessons).filter(({ runs }) =>
      runs.some(({ memberId }) => shown.some(({ id }) => id === memberId)),
    ),
  };
}

export function finishingTime({ lessons }: MemberDay): ClockTime | undefined {
  return lessons
    .filter(isHeld)
    .map(({ endTime }) => endTime)
    .sort()
    .at(-1);
}

export function isUnderWay(lesson: Lesson, time: ClockTime): boolean {
  return isHeld(lesson) && lesson.startTime <= time && time < lesson.endTime;
}

/** The run that a member is in, or else goes to next. */
export function currentRun({ lessons }: MemberDay, time: ClockTime): Run | undefined {
  return runsOf(lessons).find((run) => isRunHeld(run) && time < run.endTime);
}

export function nextPickup({ lessons }: MemberDay, time: ClockTime): Run | undefined {
  return pickupsOf(lessons).find(({ endTime }) => time < endTime);
}
