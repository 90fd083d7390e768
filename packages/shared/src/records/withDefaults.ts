import { filledIn } from "../defaults";
import type { AnyRecord } from "./define";
import { resourceOf, type ResourceName } from "./resources";

/**
 * A stored record with the fields that were added after it was written: those in the resource's
 * `defaults`, and derived or nested ones whose schema has a `.default()`.
 */
export function withDefaults<T extends object>(type: ResourceName, stored: T): T {
  const { defaults, record: schema } = resourceOf(type);
  let record = stored as AnyRecord;
  const initial = defaults?.({ userId: record.creatorId, stamp: record.createdAt });
  for (const field in initial) {
    if (record[field] !== undefined) continue;
    if (record === stored) record = { ...record };
    record[field] = initial[field];
  }
  return filledIn(schema, record) as T;
}
