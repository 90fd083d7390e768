import type { z } from "zod";
import { problem } from "../problems";

/** Two projects, teams or task types of one name could not be told apart in a picker. */
export function uniqueName(name: z.ZodString, others: readonly { name: string }[]): z.ZodString {
  return name.refine(
    (typed) => others.every((other) => other.name.toLowerCase() !== typed.toLowerCase()),
    problem({ en: "This name is already in use", vi: "Tên này đã có rồi" }),
  );
}
