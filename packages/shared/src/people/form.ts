import { z } from "zod";
import { problem } from "../problems";
import { person } from "./records";

/** Typed with commas between them. */
const list = z.string().transform((typed) => {
  const items = typed.split(/[,;\n]/).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
});

const WHOLE_DAYS = { en: "Enter a whole number of days", vi: "Hãy nhập số ngày là số nguyên" };

export const personForm = person.omit({ id: true, createdAt: true, log: true }).extend({
  tags: list.pipe(person.shape.tags.unwrap()),
  otherPhones: list.pipe(person.shape.otherPhones.unwrap()),
  reminderDays: z
    .string()
    .trim()
    .refine((typed) => /^\d*$/.test(typed), problem(WHOLE_DAYS))
    .transform(Number)
    .pipe(person.shape.reminderDays),
});
