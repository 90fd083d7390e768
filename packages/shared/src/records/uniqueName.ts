import type { z } from "zod";
import { problem } from "../problems";

/** Two projects, teams or task types of one name could not be told apart in a picker. */
export function uniqueName(name: z.ZodString, others: readonly { name: string }[]): z.ZodString {
  return name.refine(
    (typed) => others.every((other) => other.name.toLowerCase() !== typed.toLowerCase()),
    problem({ en: "This name is already in use", vi: "Tên này đã có rồi" }),
  );
}

export const PLATE_TAKEN = {
  en: "A vehicle already has this plate",
  vi: "Đã có xe mang biển số này",
};

const bare = (plate: string): string => plate.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();

/** "51A-123.45" and "51a 12345" are one plate. */
export function isSamePlate(one: string, other: string): boolean {
  return bare(one) === bare(other);
}

export function uniquePlate(plate: z.ZodString, others: readonly { plate: string }[]): z.ZodString {
  return plate.refine(
    (typed) => !others.some((other) => isSamePlate(other.plate, typed)),
    problem(PLATE_TAKEN),
  );
}
