import { z } from "zod";
import { instant } from "../fields";

export const listedSignIn = z.object({
  id: z.string(),
  /** The one that asked. */
  current: z.boolean(),
  /** To within an hour. */
  lastUsedAt: instant,
  /** Such as "Windows · Chrome", where the sign-in's request said. */
  device: z.string().nullable(),
});

export type ListedSignIn = z.output<typeof listedSignIn>;
