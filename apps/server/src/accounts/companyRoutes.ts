import { company, type Company, companyBody, companyChanges } from "@nhip/shared/api/accounts";
import { isAdmin } from "@nhip/shared/records/viewer";
import { runOnce } from "../db/statement";
import type { Transaction } from "../db/writer";
import { pageOf } from "../http/params";
import { invalid, notFound } from "../http/refusal";
import { route } from "../http/route";
import { markStale, recomputeStale } from "../tasks/recompute";
import { type Account, accountsChanged, requireRole, timeZoneOf } from "./caller";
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
];
