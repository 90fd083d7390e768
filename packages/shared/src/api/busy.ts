import { z } from "zod";
import { id, instant } from "../fields";

export const busyReply = z.object({
  items: z.array(z.object({ userId: id, start: instant, end: instant })),
});

export type BusyReply = z.output<typeof busyReply>;
