import { linkReply, member, memberChanges, memberLogin } from "@nhip/shared/api/accounts";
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
import { parseRecord } from "../records/storedJson";
import { reassignSome } from "../tasks/reassign";
import { type Account, loadAccount, requireRole } from "./caller";
import { issueCode, mayReset, publicUrlOf } from "./codes";
import { contactsIn } from "./contacts";
import { requireAnotherAdmin, setMembership } from "./memberships";
import { endMembership } from "./removal";

/** The membership with this id, for an admin of its company. */
export async function administered(
  tx: Session,
  caller: Account,
  id: string,
): Promise<MembershipRow> {
  const row = await findOnce(tx, (db) =>
    db.selectFrom("memberships").selectAll().where("id", "=", id),
  );
  if (!row || !(row.role ?? row.invitedRole) || viewerOf(caller, row.companyId).role === null)
    throw notFound();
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
  await endMembership(writing, row);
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
          .where((eb) => eb("role", "is not", null).or("invitedRole", "is not", null))
          .orderBy("n"),
      );
      return { items: rows.map(({ json }) => parseRecord("members", json!)), nextCursor: null };
    },
  }),

  route({
    method: "GET",
    path: "/member-logins",
    summary: "For an admin, the email and phone of each member, by the member's id",
    query: companyQuery,
    reply: pageOf(memberLogin),
    async handle({ db, caller, query }) {
      requireRole(caller, query.companyId, isAdmin);
      const contacts = await contactsIn(db, query.companyId, "own");
      return {
        items: contacts.map(({ id, email, phone }) => ({ id, email, phone })),
        nextCursor: null,
      };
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
        const offered = row.invitedRole && {
          role: null,
          invitedRole: body.role ?? row.invitedRole,
        };
        await setMembership(tx, row, { ...row, ...body, ...offered });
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
        const { userId, companyId, invitedRole } = await administered(tx, caller, call.params.id!);
        if (!(await loadAccount(tx, userId)).user.passwordHash) {
          throw new Refusal("conflict", {
            en: "This person has no password yet. They choose one from their invitation link",
            vi: "Người này chưa có mật khẩu. Họ sẽ tự đặt khi mở link mời",
          });
        }
        if (!(await mayReset(tx, caller, userId))) {
          throw new Refusal("forbidden", {
            en: "This person's account also belongs somewhere that you do not administer",
            vi: "Tài khoản này còn được dùng ở nơi khác mà bạn không quản trị",
          });
        }
        // For someone who is invited back, the one link also lets them in.
        const purpose = {
          userId,
          issuerId: caller.user.id,
          ...(invitedRole && { inviteeId: userId, companyId }),
        };
        return issueCode(tx, purpose, publicUrlOf(call), call.now);
      }),
  }),
];
