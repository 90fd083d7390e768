import type { z } from "zod";
import { problem } from "../problems";

/** Two projects, teams or task types of one name could not be told apart in a picker. */
export function uniqueName(name: z.ZodString, others: readonly { name: string }[]): z.ZodString {
  return name.refine(
    (typed) => others.every((other) => other.name.toLowerCase() !== typed.toLowerCase()),
    problem({ en: "This name is already in use", vi: "Tên này đã có rồi" }),
  );
}

/** "51A-123.45" and "51a 12345" are one plate. */
export function uniquePlate(plate: z.ZodString, others: readonly { plate: string }[]): z.ZodString {
  const bare = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();
  return plate.refine(
    (typed) => others.every((other) => bare(other.plate) !== bare(typed)),
    problem({ en: "A vehicle already has this plate", vi: "Đã có xe mang biển số này" }),
  );
}
