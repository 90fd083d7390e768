import { invitation, invitationBody, linkReply } from "@nhip/shared/api/accounts";
import { isAdmin } from "@nhip/shared/records/viewer";
import { findOnce, runOnce } from "../db/statement";
import { companyQuery, pageOf } from "../http/params";
import { notFound } from "../http/refusal";
import { route } from "../http/route";
import { requireReference } from "../records/references";
import { administers, requireRole } from "./caller";
import { issueCode, publicUrlOf } from "./codes";

export const invitationRoutes = [
  route({
    method: "POST",
    path: "/invitations",
    summary: "Invite someone with a single-use link",
    body: invitationBody,
    reply: linkReply,
    status: 201,
    handle: (call) =>
      call.write(async (tx, caller) => {
        const { companyId, teamId } = call.body;
        requireRole(caller, companyId, isAdmin);
        if (teamId)
          await requireReference(tx, companyId, { field: "teamId", type: "teams", id: teamId });
        return issueCode(
          tx,
          { ...call.body, issuerId: caller.user.id },
          publicUrlOf(call),
          call.now,
        );
      }),
  }),

  route({
    method: "GET",
    path: "/invitations",
    summary: "List the invitations that are still open",
    query: companyQuery,
    reply: pageOf(invitation),
    async handle({ db, caller, query, now }) {
      requireRole(caller, query.companyId, isAdmin);
      const rows = await runOnce(db, (db) =>
        db
          .selectFrom("codes")
          .select([
            "id",
            "companyId",
            "name",
            "email",
            "phone",
            "role",
            "teamId",
            "scope",
            "expiresAt",
          ])
          .where("companyId", "=", query.companyId)
          .where("expiresAt", ">", now)
          .orderBy("expiresAt"),
      );
      const items = rows.map((row) => ({ ...row, expiresAt: new Date(row.expiresAt) }));
      return { items, nextCursor: null };
    },
  }),

  route({
    method: "DELETE",
    path: "/invitations/:id",
    summary: "Withdraw an invitation",
    handle: ({ write, params }) =>
      write(async (tx, caller) => {
        const code = await findOnce(tx, (db) =>
          db.selectFrom("codes").select("companyId").where("id", "=", params.id!),
        );
        if (!code?.companyId || !administers(caller, code.companyId)) throw notFound();
        await runOnce(tx, (db) => db.deleteFrom("codes").where("id", "=", params.id!));
      }),
  }),
];
