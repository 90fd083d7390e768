import type { AnyRecord } from "@nhip/shared/records/define";
import { type Reference, referencesOf, type ResourceName } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import type { Viewer } from "@nhip/shared/records/viewer";
import { holdsRole } from "../accounts/memberships";
import type { Session } from "../db/driver";
import { invalid, notFound } from "../http/refusal";
import { findParent } from "./access";
import { type Entry, findEntry } from "./rows";

/** Refuses an id that names nothing in the company. Gives the record, unless it is a member. */
export async function requireReference(
  session: Session,
  companyId: string,
  { field, type, id }: Reference,
): Promise<Entry | undefined> {
  if (type === "members") {
    if (await holdsRole(session, { userId: id, companyId })) return undefined;
    throw invalid(field, {
      en: "This person is not a member of the company",
      vi: "Người này không phải thành viên của công ty",
    });
  }
  const entry = await findEntry(session, type, id);
  if (entry?.row.companyId === companyId) return entry;
  throw invalid(
    field,
    type === "projects"
      ? { en: "The company has no such project", vi: "Công ty không có dự án này" }
      : {
          en: "The linked record was deleted or is not this company's",
          vi: "Mục được liên kết đã bị xóa hoặc không thuộc công ty này",
        },
  );
}

/** Checks what a record newly names. What it named before may since have left the company. */
export async function requireNewReferences(
  session: Session,
  viewer: Viewer,
  type: ResourceName,
  record: AnyRecord,
  before?: AnyRecord,
): Promise<void> {
  const key = (reference: Reference): string => reference.field + reference.type + reference.id;
  const known = new Set(before && referencesOf(type, before).map(key));
  for (const reference of referencesOf(type, record)) {
    if (known.has(key(reference))) continue;
    if (reference.type === "members" && reference.id === viewer.userId) continue;
    const named = await requireReference(session, record.companyId!, reference);
    const parent = named && (await findParent(session, named.type, named.record));
    if (named && !can(viewer, "read", named.type, named.record, parent?.record))
      throw notFound(reference.field);
  }
}
