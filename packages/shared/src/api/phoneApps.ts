import { z } from "zod";

/** Where to get the company's phone apps. */
export const phoneApps = z.object({ android: z.string().optional(), ios: z.string().optional() });

export type PhoneApps = z.output<typeof phoneApps>;
