import { z } from "zod";
import { daysBetween } from "../days";
import { clockTime, day, id, optionalText, text } from "../fields";
import { definePersonal } from "../personal/define";
import { problem } from "../problems";
import type { TimeSpan } from "./clock";

export const CLASS_KINDS = ["regular", "extra"] as const;
export const EXAM_KINDS = ["test", "term", "transfer"] as const;
export const PERIODS_PER_PART = 5;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const END_FIRST = {
  en: "The end must be after the start",
  vi: "Giờ kết thúc phải sau giờ bắt đầu",
};
const LAST_DAY_FIRST = {
  en: "The last day cannot be before the first",
  vi: "Ngày kết thúc không được trước ngày bắt đầu",
};
export const NO_MEMBER = { en: "Choose who this is for", vi: "Hãy chọn thành viên" };

interface DayRange {
  from: string;
  to: string;
}

export const timesInOrder = z.refine<TimeSpan>(
  ({ startTime, endTime }) => startTime < endTime,
  problem(END_FIRST, "endTime"),
);

export const termInOrder = z.refine<Term>(
  ({ termStart, termEnd }) => !termStart || !termEnd || termStart <= termEnd,
  problem(LAST_DAY_FIRST, "termEnd"),
);

export const breakChecks = [
  z.refine<DayRange>(({ from, to }) => from <= to, problem(LAST_DAY_FIRST, "to")),
  z.refine<DayRange>(
    ({ from, to }) => daysBetween(from, to) <= 366,
    problem({ en: "A break lasts a year at most", vi: "Kỳ nghỉ dài tối đa một năm" }, "to"),
  ),
];

export const memberId = z
  .string()
  .refine((value) => id.safeParse(value).success, problem(NO_MEMBER));
const timeSpan = z.object({ startTime: clockTime, endTime: clockTime });

export const breakFields = z.object({
  /** The same for every member who shares the break. */
  id,
  name: text(60),
  from: day,
  to: day,
  keepsExtra: z.boolean().default(false),
});

const bellTimes = z
  .array(timeSpan.check(timesInOrder))
  .length(PERIODS_PER_PART)
  .refine(
    (spans) =>
      spans.every(({ startTime }, index) => startTime >= (spans[index - 1]?.endTime ?? "")),
    problem({
      en: "A period cannot start before the one above it ends",
      vi: "Tiết sau không được bắt đầu khi tiết trước chưa hết",
    }),
  );

export const periodsSchema = z.object({ morning: bellTimes, afternoon: bellTimes });

export const familyMemberSchema = z.object({
  id,
  name: text(60),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  relation: z.string().normalize("NFC").trim().max(60).default(""),
  /** The period times of each term, earliest first. */
  bells: z
    .array(z.object({ termStart: day.nullable(), periods: periodsSchema }))
    .max(500)
    .default([]),
  breaks: z
    .array(breakFields.check(...breakChecks))
    .max(500)
    .default([]),
});

export const movedToSchema = timeSpan.extend({ date: day }).check(timesInOrder);

export const classFields = timeSpan.extend({
  id,
  memberId,
  subject: text(60),
  kind: z.enum(CLASS_KINDS),
  weekday: z.int().min(1).max(7),
  place: optionalText(120).default(null),
  teacher: optionalText(60).default(null),
  collector: optionalText(60).default(null),
  /** On a day of morning and afternoon lessons, the child is also collected between them. */
  homeForLunch: z.boolean().default(false),
  termStart: day.nullable().default(null),
  termEnd: day.nullable().default(null),
  /** For a class held every other week: any day of a week in which it is held. */
  alternateFrom: day.nullable().default(null),
  /** For a one-off class: its date, which then decides alone. */
  onlyOn: day.nullable().default(null),
  /** Shared by the weekdays of one class, which are edited together. */
  groupId: id.nullable().default(null),
  /** Single lessons, cancelled or moved, by the date that they would have had. */
  changes: z
    .array(z.object({ date: day, movedTo: movedToSchema.nullable() }))
    .max(1000)
    .default([]),
});

export const classSchema = classFields.check(timesInOrder, termInOrder);

export const examSchema = z.object({
  id,
  memberId,
  subject: text(60),
  examKind: z.enum(EXAM_KINDS),
  date: day,
  time: clockTime.nullable().default(null),
  room: optionalText(60).default(null),
  note: optionalText(2000).default(null),
});

/** Another collector for one stay on one date. */
export const handoverSchema = z.object({
  id,
  memberId,
  date: day,
  /** As `stayName` gives it. */
  stay: text(80),
  collector: optionalText(60),
});

export const appointmentFields = timeSpan.extend({
  id,
  memberId,
  title: text(120),
  date: day,
  place: optionalText(120).default(null),
  /** The adult who goes, named as a collector is. */
  adult: optionalText(60).default(null),
  note: optionalText(2000).default(null),
});

export const MY_ROLE_ID = "me";

/** Which adult the user is. It is theirs alone, and never part of what a family shares. */
const myRoleSchema = z.object({
  id: z.literal(MY_ROLE_ID),
  adult: optionalText(60).default(null),
  /** Minutes ahead of the user's own pick-ups and appointments; null for no reminder. */
  remindMinutes: z.int().min(0).max(240).nullable().default(30),
});

export type Handover = z.output<typeof handoverSchema>;
export type Appointment = z.output<typeof appointmentFields>;
export type MyRole = z.output<typeof myRoleSchema>;
export type FamilyMember = z.output<typeof familyMemberSchema>;
export type SchoolBreak = z.output<typeof breakFields>;
export type Periods = z.output<typeof periodsSchema>;
export type ClassSession = z.output<typeof classFields>;
export type MovedTo = z.output<typeof movedToSchema>;
export type Exam = z.output<typeof examSchema>;
export type Term = Pick<ClassSession, "termStart" | "termEnd">;

export const familyMemberDefinition = definePersonal({
  name: "members",
  schema: familyMemberSchema,
});
export const classDefinition = definePersonal({ name: "classes", schema: classSchema });
export const examDefinition = definePersonal({ name: "exams", schema: examSchema });
export const handoverDefinition = definePersonal({ name: "handovers", schema: handoverSchema });
export const appointmentDefinition = definePersonal({
  name: "appointments",
  schema: appointmentFields.check(timesInOrder),
});
export const myRoleDefinition = definePersonal({ name: "familyRole", schema: myRoleSchema });

export const NO_ROLE: MyRole = myRoleSchema.parse({ id: MY_ROLE_ID });
