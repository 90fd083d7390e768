import type { Locale } from "@nhip/shared/locale";
import { parentOf, type ResourceName } from "@nhip/shared/records/resources";
import { type Action, can } from "@nhip/shared/records/rights";
import { type Viewer, viewerOf } from "@nhip/shared/records/viewer";
import type { Account } from "../accounts/caller";
import type { Session } from "../db/driver";
import type { Transaction } from "../db/writer";
import { forbidden, notFound } from "../http/refusal";
import type { Call } from "../http/route";
import type { EffectsByType } from "./effects";
import { type Entry, findEntry } from "./rows";

/** One user's write. */
export interface Writing {
  tx: Transaction;
  caller: Account;
  now: number;
  locale: Locale;
  effects: EffectsByType;
}

/** Runs a write of records for the caller. */
export function writeRecords<T>(call: Call, work: (writing: Writing) => Promise<T>): Promise<T> {
  const { now, locale, services } = call;
  return call.write((tx, caller) => work({ tx, caller, now, locale, effects: services.effects }));
}

export interface Access extends Entry {
  viewer: Viewer;
  parent: Entry | undefined;
}

export async function findParent(
  session: Session,
  type: ResourceName,
  record: object,
): Promise<Entry | undefined> {
  const reference = parentOf(type, record);
  return reference && findEntry(session, reference.type, reference.id);
}

/** The record, if the caller may do this to it. What they may not read does not exist for them. */
export async function reach(
  session: Session,
  caller: Account,
  action: Action,
  type: ResourceName,
  id: string,
): Promise<Access> {
  const entry = await findEntry(session, type, id);
  if (!entry) throw notFound();
  const viewer = viewerOf(caller, entry.row.companyId);
  const parent = await findParent(session, type, entry.record);
  if (!can(viewer, "read", type, entry.record, parent?.record)) throw notFound();
  if (!can(viewer, action, type, entry.record, parent?.record)) throw forbidden();
  return { ...entry, viewer, parent };
}
