import { z } from "zod";
import { instant, text } from "../fields";
import { LOCALES } from "../locale";
import { LIMITS } from "./limits";

export const screenCode = z.string().regex(/^[\w.-]{1,64}$/);

/** Without a locale, the text serves every language that has none of its own. */
export const guideBody = z.object({
  bodyMarkdown: text(LIMITS.markdown),
  locale: z.enum(LOCALES).nullable().optional(),
});

export const guide = z.object({
  screenCode,
  locale: z.enum(LOCALES).nullable(),
  bodyMarkdown: z.string(),
  updatedAt: instant,
});

export type Guide = z.output<typeof guide>;
