import type { Locale } from "@nhip/shared/locale";
import { check } from "@nhip/shared/problems";
import type { z } from "zod";
import { InvalidRecordError } from "../errors";

export function validate<T>(schema: z.ZodType<T>, value: unknown, locale: Locale): T {
  const result = check(schema, value, locale);
  if (!result.ok) throw new InvalidRecordError(result.problems);
  return result.value;
}

/** Leaves out the fields that are `undefined`, which mean "not given". */
export function givenFields<T extends object>(fields: T): T {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;
}
