import type { AnyRecord, Edit } from "@nhip/shared/records/define";
import { applyChanges, checkRules, newRecord, winningChanges } from "@nhip/shared/records/edits";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import { can, canChange } from "@nhip/shared/records/rights";
import { viewerOf } from "@nhip/shared/records/viewer";
import { timeZoneOf } from "../accounts/caller";
import { leaveTeam } from "../accounts/memberships";
import { hasId } from "../db/plans";
import { lookup, type Placeholders } from "../db/statement";
import { accepted, forbidden, Refusal } from "../http/refusal";
import { findParent, reach, type Writing } from "./access";
import { requireNewReferences } from "./references";
import { type Entry, entryOf, findEntry, findRow } from "./rows";
import { storeChanged, storeDeleted, storeNew } from "./store";

/** A validated draft or patch. */
export type Input = Record<string, unknown>;

/** Nothing may be dated after `latest`, or a fast clock would beat every other edit. */
function stamped(writing: Writing, input: Input, latest: number): [Input, Edit] {
  const { updatedAt, reason, bulkId, ...fields } = input as Input & Partial<Edit>;
  const time = updatedAt ? Math.min(Math.max(Date.parse(updatedAt as string), 0), latest) : latest;
  if (fields.completedAt && Date.parse(fields.completedAt as string) > latest) {
    fields.completedAt = new Date(latest).toISOString();
  }
  return [
    fields,
    { userId: writing.caller.user.id, stamp: new Date(time).toISOString(), reason, bulkId },
  ];
}

function requireRules({ caller, locale }: Writing, type: ResourceName, record: AnyRecord): void {
  accepted(checkRules(type, record, timeZoneOf(caller, record.companyId), locale));
}

export async function createRecord(
  writing: Writing,
  type: ResourceName,
  input: Input,
): Promise<Entry> {
  const { tx, caller, now } = writing;
  const [draft, edit] = stamped(writing, input, now);
  const companyId = (draft.companyId ?? null) as string | null;
  const viewer = viewerOf(caller, companyId);
  if (companyId !== null && viewer.role === null) throw forbidden();

  const taken = draft.id ? await findRow(tx, { id: draft.id as string }) : undefined;
  if (taken) {
    const isRetry = taken.json && taken.type === type && taken.companyId === companyId;
    if (!isRetry || entryOf(taken).record.creatorId !== viewer.userId) throw idInUse();
    return reach(tx, caller, "read", type, taken.id).catch((error: unknown) => {
      throw error instanceof Refusal ? idInUse() : error;
    });
  }

  const parent = await findParent(tx, type, draft);
  const id = draft.id ?? Bun.randomUUIDv7();
  const record: AnyRecord = newRecord(type, { ...draft, id } as never, edit, parent?.record);
  const isAllowed = can(viewer, "create", type, record, parent?.record);
  // A forbidden comment is one on a task that is gone or hidden, which its reference reports.
  if (!isAllowed && resourceOf(type).rights.read !== "parent") throw forbidden();
  await requireNewReferences(tx, viewer, type, record);
  if (!isAllowed) throw forbidden();
  requireRules(writing, type, record);

  const entry = await storeNew(writing, type, record, parent);
  await writing.effects[type]?.edited?.(writing, entry, edit);
  return entry;
}

export async function patchRecord(
  writing: Writing,
  type: ResourceName,
  id: string,
  input: Input,
): Promise<Entry> {
  const { tx, caller, now } = writing;
  const access = await reach(tx, caller, "edit", type, id);
  const { viewer, record: before } = access;
  const [fields, edit] = stamped(writing, input, Math.max(now, Date.parse(before.updatedAt)));
  const orders = Object.keys(resourceOf(type).orders ?? {}).filter((name) => name in fields);
  if (orders.length > 0) {
    await writing.effects[type]?.ordered?.(writing, access, fields, edit);
    const rest = Object.entries(input).filter(([name]) => !orders.includes(name));
    if (Object.keys(fields).length > orders.length) {
      return patchRecord(writing, type, id, Object.fromEntries(rest));
    }
    return (await findEntry(tx, type, id))!;
  }
  const oldStamps = JSON.parse(access.row.stamps ?? "{}");
  const zone = timeZoneOf(caller, before.companyId);
  const { changes, stamps } = winningChanges(
    type,
    before as never,
    oldStamps,
    fields,
    edit.stamp,
    zone,
  );
  if (Object.keys(changes).length === 0) return access;

  const parent = await findParent(tx, type, { ...before, ...changes });
  const after: AnyRecord = applyChanges(type, before as never, changes, edit, parent?.record);
  if (!canChange(viewer, type, before, after, parent?.record)) throw forbidden();
  const objection = resourceOf(type).rights.objection?.(viewer, after, before);
  if (objection) throw new Refusal(objection.code, objection.message, objection.field);
  await requireNewReferences(tx, viewer, type, after, before);
  // Dates that were in order may not be after the company changes its time zone.
  if (resourceOf(type).tied?.some((field) => field in changes)) requireRules(writing, type, after);

  const entry = await storeChanged(writing, access, after, parent, stamps);
  await writing.effects[type]?.edited?.(writing, entry, edit, before);
  return entry;
}

const anyTaskOf = lookup((db, p: Placeholders<{ id: string }>, dialect) =>
  db
    .selectFrom("records")
    .select("n")
    .where(hasId("projectId", [p.id], dialect))
    .limit(1),
);

export async function deleteRecord(
  writing: Writing,
  type: ResourceName,
  id: string,
): Promise<void> {
  const { tx, caller } = writing;
  const access = await reach(tx, caller, "delete", type, id);
  if (type === "projects" && (await anyTaskOf(tx, { id }))) {
    throw new Refusal("in_use", {
      en: "This project has tasks. Archive it instead",
      vi: "Dự án đang có công việc nên chỉ có thể lưu trữ, không xóa được",
    });
  }
  if (type === "teams") await leaveTeam(tx, id);
  await storeDeleted(writing, access);
}

function idInUse(): Refusal {
  const words = { en: "This id cannot be used", vi: "Không dùng được mã này" };
  return new Refusal("conflict", words, "id");
}
