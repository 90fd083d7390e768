import { z } from "zod";
import { id, instant } from "../fields";

export const historyEntry = z.object({
  action: z.enum(["created", "changed"]),
  userId: id,
  userName: z.string(),
  at: instant,
  reason: z.string().nullable(),
  changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })),
});

export type HistoryEntry = z.output<typeof historyEntry>;
