import { linkReply, member, memberChanges } from "@nhip/shared/api/accounts";
import { id } from "@nhip/shared/fields";
import { isAdmin, viewerOf } from "@nhip/shared/records/viewer";
import { z } from "zod";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { MembershipRow } from "../db/tables";
import { companyQuery, pageOf } from "../http/params";
import { invalid, notFound, Refusal } from "../http/refusal";
import { route } from "../http/route";
import { writeRecords, type Writing } from "../records/access";
import { requireReference } from "../records/references";
import { findRow } from "../records/rows";
import { reassignSome } from "../tasks/reassign";
import { type Account, loadAccount, requireRole } from "./caller";
import { issueCode, mayReset, publicUrlOf } from "./codes";
import { requireAnotherAdmin, setMembership } from "./memberships";
import { voidResetLinks } from "./sessions";

/** The membership with this id, for an admin of its company. */
export async function administered(
  tx: Session,
  caller: Account,
  id: string,
): Promise<MembershipRow> {
  const row = await findOnce(tx, (db) =>
    db.selectFrom("memberships").selectAll().where("id", "=", id),
  );
  if (!row?.role || viewerOf(caller, row.companyId).role === null) throw notFound();
  requireRole(caller, row.companyId, isAdmin);
  return row;
}

/**
 * Hands over some tasks, or with the last of them removes the member. Says whether there is more to
 * do. If the server dies between steps, the member is still there to be removed again.
 */
async function removalStep(
  writing: Writing,
  id: string,
  reassignTo: string | undefined,
  bulkId: string,
): Promise<boolean> {
  const { tx, caller } = writing;
  const row = await administered(tx, caller, id);
  const { companyId, userId } = row;
  if (reassignTo === userId) {
    throw invalid("reassignTo", { en: "Choose someone else", vi: "Hãy chọn người khác" });
  }
  if (reassignTo) {
    await requireReference(tx, companyId, {
      field: "reassignTo",
      type: "members",
      id: reassignTo,
    });
    if (row.role === "admin") await requireAnotherAdmin(tx, row);
    const handover = { companyId, fromUserId: userId, assigneeId: reassignTo, bulkId };
    if (await reassignSome(writing, handover)) return true;
  }
  await setMembership(tx, row, { role: null, teamId: null });

  // A spare invitation would let them back in, and a reset link would wake if they rejoined.
  await voidResetLinks(tx, userId);
  const { email, phone } = (await loadAccount(tx, userId)).user;
  await runOnce(tx, (db) =>
    db
      .deleteFrom("codes")
      .where("companyId", "=", companyId)
      .where((eb) => eb("email", "=", email ?? "").or("phone", "=", phone ?? "")),
  );
  return false;
}

export const memberRoutes = [
  route({
    method: "GET",
    path: "/members",
    summary: "List a company's members",
    query: companyQuery,
    reply: pageOf(member),
    async handle({ db, caller, query }) {
      requireRole(caller, query.companyId);
      const rows = await runOnce(db, (db) =>
        db
          .selectFrom("memberships")
          .innerJoin("records", "records.id", "memberships.id")
          .select("json")
          .where("memberships.companyId", "=", query.companyId)
          .where("role", "is not", null)
          .orderBy("n"),
      );
      return `{"items":[${rows.map((row) => row.json).join()}],"nextCursor":null}`;
    },
  }),

  route({
    method: "PATCH",
    path: "/members/:id",
    summary: "Change a member's role, team or scope",
    body: memberChanges,
    reply: member,
    handle: ({ write, params, body }) =>
      write(async (tx, caller) => {
        const row = await administered(tx, caller, params.id!);
        if (body.teamId) {
          await requireReference(tx, row.companyId, {
            field: "teamId",
            type: "teams",
            id: body.teamId,
          });
        }
        await setMembership(tx, row, { ...row, ...body });
        return (await findRow(tx, row))!.json!;
      }),
  }),

  route({
    method: "DELETE",
    path: "/members/:id",
    summary: "Remove a member, and optionally hand over their open tasks",
    query: z.object({ reassignTo: id.optional() }),
    async handle(call) {
      const bulkId = Bun.randomUUIDv7();
      const step = (writing: Writing) =>
        removalStep(writing, call.params.id!, call.query.reassignTo, bulkId);
      while (await writeRecords(call, step));
    },
  }),

  route({
    method: "POST",
    path: "/members/:id/reset-link",
    summary: "Make a single-use link that sets a member's password",
    reply: linkReply,
    status: 201,
    handle: (call) =>
      call.write(async (tx, caller) => {
        const { userId } = await administered(tx, caller, call.params.id!);
        if (!mayReset(caller, await loadAccount(tx, userId))) {
          throw new Refusal("forbidden", {
            en: "This person also belongs to a company that you do not administer",
            vi: "Người này còn thuộc một công ty mà bạn không quản trị",
          });
        }
        return issueCode(tx, { userId, issuerId: caller.user.id }, publicUrlOf(call), call.now);
      }),
  }),
];
