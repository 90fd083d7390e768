import { z } from "zod";
import { lifeEventFields } from "../events/records";
import {
  appointmentFields,
  classFields,
  examSchema,
  familyMemberSchema,
  handoverSchema,
} from "../family/records";
import { transactionSchema } from "../money/records";
import { PERSON_LIMITS } from "../people/records";
import { placeSchema } from "../places/records";
import { repeat } from "../records/repeat";
import { NEED_STATUSES } from "../records/sales";
import { CALENDAR_KINDS, TASK_STATUSES, tasks } from "../records/task";
import { when } from "../work/when";
import type { Domain } from "./records";

export const MAX_SENT_RECORDS = 50_000;

/** Ids only link an answer to its records, so any string will do. */
const id = z.string().min(1).max(200);
const words = (max: number): z.ZodString => z.string().max(max).normalize("NFC");
const line = words(500);
const optionalWhen = when.nullable().default(null);

/** All that an assistant may see of each kind. The phone and the server both drop other fields. */
export const SENT = {
  tasks: z.object({
    id,
    title: line,
    description: words(10_000).nullish(),
    status: z.enum(TASK_STATUSES).default("todo"),
    calendarKind: z.enum(CALENDAR_KINDS).default("task"),
    start: optionalWhen,
    due: optionalWhen,
    repeat: repeat.nullable().default(null),
    location: line.nullish(),
    type: line.nullish(),
    /** Names, in place of ids that would mean nothing to a model. */
    project: line.nullish(),
    assignee: line.nullish(),
    mine: z.boolean().default(true),
    completedAt: tasks.fields.completedAt.optional(),
    important: z.boolean().optional(),
    review: tasks.fields.review.optional(),
    blockedReason: words(10_000).nullish(),
  }),
  prospects: z.object({
    id,
    name: line,
    kind: z.enum(["company", "contact"]).default("company"),
    industry: line.nullish(),
    title: line.nullish(),
    needs: z
      .array(z.object({ description: words(10_000), status: z.enum(NEED_STATUSES) }))
      .default([]),
  }),
  members: familyMemberSchema.pick({ name: true, relation: true, breaks: true }).extend({
    id,
    handovers: z.array(handoverSchema.pick({ date: true, stay: true, collector: true })).optional(),
  }),
  classes: classFields.extend({ id, memberId: id }),
  exams: examSchema.extend({ id, memberId: id }),
  events: lifeEventFields.extend({ id }),
  /** Events too, but a kind of their own, so that consent names and counts them. */
  appointments: appointmentFields.extend({ id, memberId: id }),
  transactions: transactionSchema.omit({ currency: true }).extend({ id }),
  places: placeSchema
    .pick({ category: true, name: true, address: true, note: true })
    .extend({ id }),
  persons: z.object({
    id,
    name: line,
    closeness: z.int().min(1).max(5),
    reminderDays: z.int().min(0).max(36_500),
    tags: z.array(line).max(100),
    title: line.nullish(),
    organization: line.nullish(),
    city: line.nullish(),
    note: words(PERSON_LIMITS.note).nullish(),
    lastContactAt: when.nullish(),
    createdAt: when.nullish(),
    log: z
      .array(z.object({ date: when, note: words(PERSON_LIMITS.note).nullish() }))
      .max(PERSON_LIMITS.log)
      .nullish(),
  }),
};

export type RecordKind = keyof typeof SENT;
export type Sent<Kind extends RecordKind> = z.output<(typeof SENT)[Kind]>;
export type SentRecords = { [Kind in RecordKind]?: Sent<Kind>[] };

export const DOMAIN_KINDS = {
  work: ["tasks", "prospects"],
  family: ["members", "classes", "exams", "events", "appointments"],
  personal: ["transactions", "places", "persons"],
  private: [],
} as const satisfies Record<Domain, readonly RecordKind[]>;

/** A domain's own kinds. Naming any other is a type error. */
export type DomainRecords<D extends Domain> = {
  [Kind in RecordKind]?: Kind extends (typeof DOMAIN_KINDS)[D][number] ? Sent<Kind>[] : never;
};

export function kindsIn(records: SentRecords): RecordKind[] {
  return Object.keys(records) as RecordKind[];
}
