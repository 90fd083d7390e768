import { z } from "zod";
import { addDays, type Day, weekdayOf } from "../days";
import { problem } from "../problems";
import { examSchema } from "./records";

export const examWeekSchema = examSchema.pick({ memberId: true, examKind: true }).extend({
  papers: z
    .array(examSchema.pick({ subject: true, date: true, time: true, room: true }))
    .refine(
      (papers) => papers.length > 0,
      problem({ en: "Add at least one subject", vi: "Hãy thêm ít nhất một môn" }),
    ),
});

export function nextSchoolDay(date: Day): Day {
  return addDays(date, weekdayOf(date) === 6 ? 2 : 1);
}
