import { z } from "zod";
import { problem } from "../../problems";
import { tasks } from "../../records/task";
import { knownProject } from "../form";
import { listLines } from "./lines";

export const MAX_QUICK_LINES = 200;
/** What a line becomes, by the page from which quick mode was opened. */
export const QUICK_KINDS = ["task", "meeting", "trip"] as const;

const fields = z.object({
  text: z
    .string()
    .refine(
      (text) => listLines(text).length > 0,
      problem({ en: "Write at least one task", vi: "Hãy nhập ít nhất một việc" }),
    )
    .refine(
      (text) => listLines(text).length <= MAX_QUICK_LINES,
      problem({
        en: `At most ${MAX_QUICK_LINES} tasks at a time`,
        vi: `Mỗi lần tối đa ${MAX_QUICK_LINES} việc`,
      }),
    ),
  projectId: tasks.fields.projectId,
  assigneeId: tasks.fields.assigneeId,
  due: tasks.fields.due,
  needsReview: tasks.fields.needsReview,
});

export type QuickValues = z.output<typeof fields>;

export function quickFormSchema(
  projectIds: readonly unknown[],
): z.ZodType<QuickValues, QuickValues> {
  return fields.extend({ projectId: knownProject(projectIds) });
}
