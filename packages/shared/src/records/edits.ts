import type { Locale } from "../locale";
import { check, type Checked } from "../problems";
import type { AnyRecord, Edit } from "./define";
import {
  type ChangesOf,
  type DraftOf,
  type RecordOf,
  resourceOf,
  type ResourceName,
} from "./resources";

/**
 * When each field, or `field.key` of a keyed one, was last written, in epoch milliseconds. A missing
 * one dates from creation.
 */
export type Stamps = Record<string, number>;

export function checkDraft<R extends ResourceName>(
  type: R,
  draft: unknown,
  locale: Locale,
): Checked<DraftOf<R>> {
  return check(resourceOf(type).draft, draft, locale) as Checked<DraftOf<R>>;
}

export function checkChanges<R extends ResourceName>(
  type: R,
  changes: unknown,
  locale: Locale,
): Checked<ChangesOf<R>> {
  return check(resourceOf(type).patch, changes, locale) as Checked<ChangesOf<R>>;
}

/** Tests the rules that span fields, such as `due` before `start`. */
export function checkRules<T extends object>(
  type: ResourceName,
  record: T,
  timeZone: string,
  locale: Locale,
): Checked<T> {
  const broken = resourceOf(type).rule?.(record as AnyRecord, timeZone);
  if (!broken) return { ok: true, value: record };
  return { ok: false, problems: [{ field: broken.field, message: broken.message[locale] }] };
}

/** The record that a checked draft becomes. */
export function newRecord<R extends ResourceName>(
  type: R,
  draft: DraftOf<R> & { id: string },
  edit: Edit,
  parent?: object,
): RecordOf<R> {
  const record = {
    id: draft.id,
    companyId: null,
    ...resourceOf(type).defaults?.(edit),
    ...defined(draft),
    creatorId: edit.userId,
    createdAt: edit.stamp,
    updatedAt: edit.stamp,
    revision: 0,
  };
  return settle(type, record, undefined, edit, parent) as RecordOf<R>;
}

/** Adds the fields that move with the changed ones, which is how an edit should be sent. */
export function withPartners<R extends ResourceName>(
  type: R,
  record: RecordOf<R> | AnyRecord,
  changes: ChangesOf<R>,
): ChangesOf<R> {
  const { prepare, together = [] } = resourceOf(type);
  const given = defined(changes);
  const whole = (prepare?.(given, record as AnyRecord) ?? given) as typeof given;
  for (const group of together) {
    if (!group.some((field) => field in whole)) continue;
    for (const field of group) if (!(field in whole)) whole[field] = (record as AnyRecord)[field];
  }
  return whole as ChangesOf<R>;
}

/** Lays checked changes over a record, whatever their age. */
export function applyChanges<R extends ResourceName>(
  type: R,
  record: RecordOf<R>,
  changes: ChangesOf<R>,
  edit: Edit,
  parent?: object,
): RecordOf<R> {
  const before = record as AnyRecord;
  const isLatest = Date.parse(edit.stamp) > Date.parse(before.updatedAt);
  const after = {
    ...before,
    ...withPartners(type, record, changes),
    updatedAt: isLatest ? edit.stamp : before.updatedAt,
  };
  const settled = settle(type, after, before, edit, parent);
  for (const field in resourceOf(type).keyed) delete settled[field];
  return settled as RecordOf<R>;
}

/** Last write wins, field by field: keeps the changes that no later edit has overtaken. */
export function winningChanges<R extends ResourceName>(
  type: R,
  record: RecordOf<R>,
  stamps: Stamps,
  changes: ChangesOf<R>,
  stamp: string,
): { changes: ChangesOf<R>; stamps: Stamps } {
  const time = Date.parse(stamp);
  const created = Date.parse(record.createdAt);
  const newStamps = { ...stamps };
  const wins = (name: string): boolean => {
    const isLatest = time >= (stamps[name] ?? created);
    if (isLatest) newStamps[name] = time;
    return isLatest;
  };
  const winners = Object.entries(withPartners(type, record, changes)).flatMap(([field, value]) => {
    if (!resourceOf(type).keyed?.[field]) return wins(field) ? [[field, value]] : [];
    const keys = Object.entries(value as object).filter(([key]) => wins(`${field}.${key}`));
    return keys.length > 0 ? [[field, Object.fromEntries(keys)]] : [];
  });
  return { changes: Object.fromEntries(winners) as ChangesOf<R>, stamps: newStamps };
}

/** The fields of `values` that differ from the record: what a form should save. */
export function changedFields<T extends object>(record: T, values: Partial<T>): Partial<T> {
  const changed: Partial<T> = {};
  for (const field in values) {
    const [value, old] = [values[field], record[field]];
    if (value === undefined || value === old) continue;
    const isSame = typeof value === "object" && JSON.stringify(value) === JSON.stringify(old);
    if (!isSame) changed[field] = value;
  }
  return changed;
}

function settle(
  type: ResourceName,
  record: AnyRecord,
  before: AnyRecord | undefined,
  edit: Edit,
  parent?: object,
): AnyRecord {
  return resourceOf(type).settle?.(record, before, edit, parent as AnyRecord) ?? record;
}

function defined(values: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}
