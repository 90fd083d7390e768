import type { Checked } from "@nhip/shared/problems";
import { InvalidRecordError } from "../errors";

export function valid<T>(result: Checked<T>): T {
  if (!result.ok) throw new InvalidRecordError(result.problems);
  return result.value;
}

/** Leaves out the fields that are `undefined`, which mean "not given". */
export function givenFields<T extends object>(fields: T): T {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;
}
