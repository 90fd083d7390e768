import {
  type Invitation,
  invitation,
  invitationBody,
  type InvitationLink,
  invitationLink,
} from "@nhip/shared/api/accounts";
import { isAdmin } from "@nhip/shared/records/viewer";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { MembershipRow } from "../db/tables";
import { companyQuery, pageOf } from "../http/params";
import { notFound, Refusal } from "../http/refusal";
import { type Call, route } from "../http/route";
import { writeRecords } from "../records/access";
import { requireReference } from "../records/references";
import { recordsOf } from "../records/shortLists";
import { administers, loadAccount, requireRole } from "./caller";
import { issueCode, publicUrlOf } from "./codes";
import { listInDirectory, unlistFromDirectory } from "./directoryListing";
import { addInvitee, voidInvitationLinks } from "./invitees";
import { administered } from "./memberRoutes";
import { findMembership } from "./memberships";
import { endMembership } from "./removal";

async function issueInvitation(
  tx: Session,
  call: Call,
  { userId, companyId }: MembershipRow,
): Promise<InvitationLink> {
  const purpose = { inviteeId: userId, companyId, issuerId: call.caller.user.id };
  return { ...(await issueCode(tx, purpose, publicUrlOf(call), call.now)), userId };
}

/** Each invited person who has a link that works, with the latest one's id and end. */
async function openInvitations(
  session: Session,
  companyId: string,
  now: number,
): Promise<Invitation[]> {
  const rows = await runOnce(session, (db) =>
    db
      .selectFrom("codes")
      .innerJoin("memberships as invited", (join) =>
        join
          .onRef("invited.userId", "=", "inviteeId")
          .onRef("invited.companyId", "=", "codes.companyId"),
      )
      .select([
        "codes.id",
        "issuerId",
        "expiresAt",
        "invited.userId",
        "invited.teamId",
        "invited.scope",
      ])
      .select([
        "invitedName as name",
        "invitedEmail as email",
        "invitedPhone as phone",
        "invitedRole as role",
      ])
      .where("codes.companyId", "=", companyId)
      .where("invitedRole", "is not", null)
      .where("expiresAt", ">", now)
      .orderBy("expiresAt"),
  );
  const admins = new Set<string | null>();
  for (const id of new Set(rows.map(({ issuerId }) => issuerId!)))
    if (administers(await loadAccount(session, id), companyId)) admins.add(id);
  const latest = new Map<string, Invitation>();
  for (const { issuerId, expiresAt, name, role, ...row } of rows) {
    if (!admins.has(issuerId)) continue;
    const ends = new Date(expiresAt).toISOString();
    latest.set(row.userId, { ...row, companyId, name: name!, role: role!, expiresAt: ends });
  }
  return [...latest.values()];
}

export const invitationRoutes = [
  route({
    method: "POST",
    path: "/invitations",
    summary: "Invite someone with a single-use link. Work can be assigned to them at once",
    body: invitationBody,
    reply: invitationLink,
    status: 201,
    handle: (call) =>
      writeRecords(call, async (writing) => {
        const { tx, caller, locale } = writing;
        const { companyId, teamId, inDirectory = true, position } = call.body;
        requireRole(caller, companyId, isAdmin);
        if (teamId)
          await requireReference(tx, companyId, { field: "teamId", type: "teams", id: teamId });
        const membership = await addInvitee(tx, call.body, locale);
        await voidInvitationLinks(tx, membership);
        if (inDirectory) {
          const listed = await recordsOf(tx, "directory-entries", companyId);
          await listInDirectory(writing, membership, listed, position);
        } else await unlistFromDirectory(writing, membership);
        return issueInvitation(tx, call, membership);
      }),
  }),

  route({
    method: "POST",
    path: "/members/:id/invitation-link",
    summary: "Make another link for someone who has not joined. Earlier ones keep working",
    reply: invitationLink,
    status: 201,
    handle: (call) =>
      call.write(async (tx, caller) => {
        const membership = await administered(tx, caller, call.params.id!);
        if (membership.invitedRole) return issueInvitation(tx, call, membership);
        throw new Refusal("conflict", {
          en: "This person has already joined",
          vi: "Người này đã tham gia rồi",
        });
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
      return { items: await openInvitations(db, query.companyId, now), nextCursor: null };
    },
  }),

  route({
    method: "DELETE",
    path: "/invitations/:id",
    summary: "Withdraw an invitation",
    handle: (call) =>
      writeRecords(call, async (writing) => {
        const { tx, caller } = writing;
        const code = await findOnce(tx, (db) =>
          db.selectFrom("codes").selectAll().where("id", "=", call.params.id!),
        );
        if (!code?.inviteeId || !administers(caller, code.companyId!)) throw notFound();
        const membership = await findMembership(tx, {
          userId: code.inviteeId,
          companyId: code.companyId!,
        });
        if (!membership?.invitedRole) throw notFound();
        await endMembership(writing, membership);
      }),
  }),
];
