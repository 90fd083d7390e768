import { z } from "zod";
import { problem } from "../problems";
import { tasks } from "../records/task";
import { LIMITS } from "./limits";

const SAME_ID = { en: "Two tasks have the same id", vi: "Có hai công việc trùng mã" };

/** A repeated id would pass for a retry, and its task would be lost. */
export const taskBatch = z.object({
  items: z
    .array(tasks.draft)
    .min(1)
    .max(LIMITS.batchItems)
    .refine((items) => {
      const ids = items.map(({ id }) => id).filter(Boolean);
      return new Set(ids).size === ids.length;
    }, problem(SAME_ID)),
});
