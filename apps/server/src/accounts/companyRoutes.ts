import { company, type Company, companyBody, companyChanges } from "@nhip/shared/api/accounts";
import { RESOURCE_NAMES } from "@nhip/shared/records/resources";
import { isAdmin } from "@nhip/shared/records/viewer";
import { isSameName } from "@nhip/shared/text";
import { recordsBy } from "../db/plans";
import { findOnce, runOnce } from "../db/statement";
import type { Transaction } from "../db/writer";
import { pageOf } from "../http/params";
import { invalid, notFound, Refusal } from "../http/refusal";
import { route } from "../http/route";
import { markStale, recomputeStale } from "../tasks/recompute";
import { type Account, accountsChanged, requireRole, timeZoneOf } from "./caller";
import { contactsIn } from "./contacts";
import { publishMember } from "./memberships";

export async function createCompany(
  tx: Transaction,
  name: string,
  parentGroupId: string | null,
  timeZone: string,
): Promise<Company> {
  const created = { id: crypto.randomUUID(), name, parentGroupId, timeZone };
  const n = tx.nextSeq();
  await runOnce(tx, (db) => db.insertInto("companies").values({ ...created, n }));
  accountsChanged(tx);
  return created;
}

/** The group's companies, for anyone who still belongs to one. */
export function visibleCompanies({ memberships, companies }: Account): Company[] {
  return memberships.length > 0 ? companies : [];
}

function requireFreeName({ companies }: Account, name: string, ownId?: string): void {
  if (!companies.some((other) => other.id !== ownId && isSameName(other.name, name))) return;
  const words = {
    en: "The group already has a company of this name",
    vi: "Đã có công ty mang tên này",
  };
  throw new Refusal("conflict", words, "name");
}

/** Refuses unless the company has no members of its own and no records. */
async function deleteCompany(tx: Transaction, id: string): Promise<void> {
  const record = await findOnce(tx, (db) =>
    db
      .selectFrom(recordsBy({ index: "records_list" }, tx.dialect))
      .select("n")
      .where("companyId", "=", id)
      .where(
        "type",
        "in",
        RESOURCE_NAMES.filter((type) => type !== "notices"),
      )
      .where("json", "is not", null)
      .limit(1),
  );
  if (record ?? (await contactsIn(tx, id, "own"))[0]) {
    throw new Refusal("in_use", {
      en: "This company has members or records. Only an empty one can be deleted",
      vi: "Công ty này đang có thành viên hoặc dữ liệu. Chỉ xóa được công ty trống",
    });
  }
  const members = await runOnce(tx, (db) =>
    db.deleteFrom("memberships").where("companyId", "=", id).returning("id"),
  );
  for (const member of members)
    await runOnce(tx, (db) => db.deleteFrom("records").where("id", "=", member.id));
  await runOnce(tx, (db) => db.deleteFrom("companies").where("id", "=", id));
  accountsChanged(tx);
}

export const companyRoutes = [
  route({
    method: "GET",
    path: "/companies",
    summary: "List the group's companies",
    reply: pageOf(company),
    handle: ({ caller }) => ({ items: visibleCompanies(caller), nextCursor: null }),
  }),

  route({
    method: "POST",
    path: "/companies",
    summary: "Add a member company",
    body: companyBody,
    reply: company,
    status: 201,
    handle: ({ write, body: { name, parentGroupId, timeZone } }) =>
      write(async (tx, caller) => {
        requireRole(caller, parentGroupId, (viewer) => viewer.isGroupAdmin);
        if (parentGroupId !== caller.companies[0]!.id) {
          throw invalid("parentGroupId", {
            en: "A member company cannot have member companies of its own",
            vi: "Công ty thành viên không thể có công ty con",
          });
        }
        requireFreeName(caller, name);
        const zone = timeZone ?? timeZoneOf(caller, parentGroupId);
        const created = await createCompany(tx, name, parentGroupId, zone);
        const leaders = await runOnce(tx, (db) =>
          db
            .selectFrom("memberships")
            .select("userId")
            .where("companyId", "=", parentGroupId)
            .where("role", "in", ["manager", "admin"]),
        );
        for (const { userId } of leaders) await publishMember(tx, userId);
        return created;
      }),
  }),

  route({
    method: "PATCH",
    path: "/companies/:id",
    summary: "Rename a company or change its time zone",
    body: companyChanges,
    reply: company,
    async handle({ db, write, params, body }) {
      const changed = await write(async (tx, caller) => {
        const before = visibleCompanies(caller).find(({ id }) => id === params.id);
        if (!before) throw notFound();
        requireRole(caller, before.id, isAdmin);
        const after = { ...before, ...body };
        if (after.name !== before.name) requireFreeName(caller, after.name, after.id);
        await runOnce(tx, (db) =>
          db.updateTable("companies").set(after).where("id", "=", after.id),
        );
        if (after.timeZone !== before.timeZone) await markStale(tx, { id: after.id, after: 0 });
        accountsChanged(tx);
        return after;
      });
      await recomputeStale(db);
      return changed;
    },
  }),

  route({
    method: "DELETE",
    path: "/companies/:id",
    summary: "Delete a member company that has no members or records",
    handle: ({ write, params }) =>
      write(async (tx, caller) => {
        const found = visibleCompanies(caller).find(({ id }) => id === params.id);
        if (!found) throw notFound();
        requireRole(
          caller,
          found.id,
          (viewer) => viewer.isGroupAdmin && found.parentGroupId !== null,
        );
        await deleteCompany(tx, found.id);
      }),
  }),
];
