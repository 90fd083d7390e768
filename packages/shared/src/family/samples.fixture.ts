import { v4 } from "uuid";
import { lessonsOn, type Timetable } from "./lessons";
import {
  classSchema,
  type ClassSession,
  type Exam,
  examSchema,
  type FamilyMember,
  familyMemberSchema,
} from "./records";

export const MONDAY = "2027-01-04";

export function member(name: string, fields?: object): FamilyMember {
  return familyMemberSchema.parse({ id: v4(), name, color: "#125bb5", ...fields });
}

/** `times` is written "07:00 07:45". Monday's, unless the fields say otherwise. */
export function session(
  owner: FamilyMember,
  subject: string,
  times: string,
  fields?: object,
): ClassSession {
  const [startTime, endTime] = times.split(" ");
  const usual = { id: v4(), memberId: owner.id, kind: "regular", weekday: 1 };
  return classSchema.parse({ ...usual, subject, startTime, endTime, ...fields });
}

export function exam(owner: FamilyMember, subject: string, date: string): Exam {
  return examSchema.parse({ id: v4(), memberId: owner.id, subject, examKind: "term", date });
}

export function subjectsOn(timetable: Timetable, date: string): string[] {
  return lessonsOn(timetable, date).map((lesson) => lesson.session.subject);
}
