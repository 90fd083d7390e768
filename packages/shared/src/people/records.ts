import { z } from "zod";
import { day, id, optionalEmail, optionalText, text } from "../fields";
import { definePersonal } from "../personal/define";

export const PERSON_LIMITS = {
  text: 200,
  phone: 60,
  otherPhones: 20,
  tag: 60,
  tags: 30,
  note: 5000,
  logNote: 1000,
  log: 300,
  reminderDays: 3650,
} as const;

export const CLOSENESS_LEVELS = [5, 4, 3, 2, 1] as const;

export const logEntry = z.object({ date: day, note: optionalText(PERSON_LIMITS.logNote) });
export type LogEntry = z.output<typeof logEntry>;

const detail = optionalText(PERSON_LIMITS.text).default(null);

export const person = z.object({
  id,
  name: text(PERSON_LIMITS.text),
  phone: optionalText(PERSON_LIMITS.phone).default(null),
  otherPhones: z.array(text(PERSON_LIMITS.phone)).max(PERSON_LIMITS.otherPhones).default([]),
  email: optionalEmail.default(null),
  title: detail,
  organization: detail,
  city: detail,
  note: optionalText(PERSON_LIMITS.note).default(null),
  tags: z.array(text(PERSON_LIMITS.tag)).max(PERSON_LIMITS.tags).default([]),
  /** 5 is closest. */
  closeness: z.int().min(1).max(5),
  /** 0 means no reminder. */
  reminderDays: z.int().min(0).max(PERSON_LIMITS.reminderDays),
  lastContactAt: day.nullable().default(null),
  /** The day they were added, from which someone never contacted counts. */
  createdAt: day,
  /** Newest first. */
  log: z.array(logEntry).max(PERSON_LIMITS.log).default([]),
});
export type Person = z.output<typeof person>;
export type PersonDraft = Omit<z.input<typeof person>, "id">;

export const persons = definePersonal({ name: "persons", schema: person });
