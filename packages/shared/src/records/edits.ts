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

/** An edit as it should be sent: what it changes, and what the server needs to merge that. */
export function outgoingChanges<R extends ResourceName>(
  type: R,
  record: RecordOf<R>,
  changes: ChangesOf<R>,
): ChangesOf<R> {
  const { together = [], tied = [] } = resourceOf(type);
  const [before, given] = [record as AnyRecord, defined(changes)];
  const changed = changedFields(before, given);
  // The same status can mean something, such as taking back work that was handed in.
  for (const field of together.flat()) if (field in given) changed[field] = given[field];
  const rest = tied.filter((field) => !(field in changed));
  if (rest.length > 0 && rest.length < tied.length) {
    changed.alongside = Object.fromEntries(rest.map((field) => [field, before[field]]));
  }
  return withPartners(type, record, changed as ChangesOf<R>);
}

/** Adds the fields that move with the changed ones. */
function withPartners<R extends ResourceName>(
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
  delete settled.alongside;
  return settled as RecordOf<R>;
}

/**
 * Last write wins, field by field: keeps the changes that no later edit has overtaken. Where that
 * would break the rule between tied fields, those of the later edit stand whole.
 */
export function winningChanges<R extends ResourceName>(
  type: R,
  record: RecordOf<R>,
  stamps: Stamps,
  changes: ChangesOf<R>,
  stamp: string,
  timeZone: string,
): { changes: ChangesOf<R>; stamps: Stamps } {
  const time = Date.parse(stamp);
  const created = Date.parse(record.createdAt);
  const newStamps = { ...stamps };
  const isOvertaken = (name: string): boolean => time < (stamps[name] ?? created);
  const wins = (name: string): boolean => {
    if (!isOvertaken(name)) newStamps[name] = time;
    return !isOvertaken(name);
  };
  const { keyed, rule, tied = [] } = resourceOf(type);
  const { alongside, ...given } = withPartners(type, record, changes) as Record<string, unknown>;
  const moved = tied.filter((field) => field in given && !isOvertaken(field));
  const merged = { ...record, ...Object.fromEntries(moved.map((field) => [field, given[field]])) };
  if (moved.length > 0 && rule?.(merged as AnyRecord, timeZone)) {
    if (tied.some(isOvertaken)) for (const field of tied) delete given[field];
    else Object.assign(given, { ...defined(alongside ?? {}), ...given });
  }

  const winners = Object.entries(given).flatMap(([field, value]) => {
    if (!keyed?.[field]) return wins(field) ? [[field, value]] : [];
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
