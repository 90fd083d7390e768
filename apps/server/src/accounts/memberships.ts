import type { Member } from "@nhip/shared/api/accounts";
import { isHead, type ManagerScope, viewerOf } from "@nhip/shared/records/viewer";
import type { Session } from "../db/driver";
import { findOnce, lookup, runOnce, type Placeholders } from "../db/statement";
import type { MembershipRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { Refusal } from "../http/refusal";
import { findRow, insertRow, updateRow } from "../records/rows";
import { reindexNamed } from "../tasks/searchIndex";
import { accountsChanged, loadAccount } from "./caller";
import { contactOf, loginHintOf } from "./contacts";
import { avatarUrl } from "./users";

export interface MembershipKey {
  userId: string;
  companyId: string;
}

export const findMembership = lookup((db, p: Placeholders<MembershipKey>) =>
  db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", p.userId)
    .where("companyId", "=", p.companyId),
);

/** Whether the user holds a role in the company, directly or through its parent, or is invited to. */
export async function holdsRole(session: Session, key: MembershipKey): Promise<boolean> {
  return (await findMembership(session, key))?.hasLeft === 0;
}

type Offer = Pick<MembershipRow, "invitedRole" | "invitedName" | "invitedEmail" | "invitedPhone">;

/** Adds, changes or (with a null role) ends a membership. A null role with an offer is an invitation. */
export async function setMembership(
  tx: Transaction,
  key: MembershipKey,
  post: Pick<MembershipRow, "role" | "teamId"> & { scope?: ManagerScope } & Partial<Offer>,
): Promise<void> {
  const { role, teamId, scope = "company" } = post;
  const {
    invitedRole = null,
    invitedName = null,
    invitedEmail = null,
    invitedPhone = null,
  }: Partial<Offer> = role ? {} : post;
  const before = await findMembership(tx, key);
  if (before?.role === "admin" && role !== "admin") await requireAnotherAdmin(tx, key);
  await saveMembership(tx, key, {
    role,
    teamId,
    scope,
    invitedRole,
    invitedName,
    invitedEmail,
    invitedPhone,
    hasLeft: (role ?? invitedRole) ? 0 : 1,
    hasJoined: role ? 1 : (before?.hasJoined ?? 0),
  });
  await publishMember(tx, key.userId);
  const wasHead = before !== undefined && isHead(before);
  const isOtherRole = before?.role !== role || before.invitedRole !== invitedRole;
  if (isOtherRole || wasHead !== isHead({ role, scope })) await reload(tx, key.userId);
  if ((before?.teamId ?? null) === teamId) return;
  if (wasHead) await reload(tx, key.userId);
  for (const id of [before?.teamId, teamId]) if (id) await reloadHeads(tx, id);
}

/** Makes the user's phones pull afresh, since they may now see other records. */
async function reload(tx: Transaction, userId: string): Promise<void> {
  await runOnce(tx, (db) =>
    db
      .updateTable("users")
      .set((eb) => ({ rightsVersion: eb("rightsVersion", "+", 1) }))
      .where("id", "=", userId),
  );
}

async function reloadHeads(tx: Transaction, teamId: string): Promise<void> {
  const members = await runOnce(tx, (db) =>
    db.selectFrom("memberships").selectAll().where("teamId", "=", teamId),
  );
  for (const { userId } of members.filter(isHead)) await reload(tx, userId);
}

/** Brings what phones pull about a user, in each company, into line with the account. */
export async function publishMember(tx: Transaction, userId: string): Promise<void> {
  accountsChanged(tx);
  const account = await loadAccount(tx, userId);
  for (const { id: companyId } of account.companies) {
    const key = { userId, companyId };
    const before = await findMembership(tx, key);
    const role = before?.invitedRole ?? viewerOf(account, companyId).role;
    if (!role && !before) continue;
    const own = await saveMembership(tx, key, { hasLeft: role ? 0 : 1 });
    const contact = contactOf(own, account.user);
    const joined = own.invitedRole === null;
    const member: Member | null = role && {
      id: own.id,
      ...key,
      name: contact.name,
      avatarUrl: joined ? avatarUrl(account.user) : null,
      role: own.role ?? role,
      teamId: own.teamId,
      scope: own.scope,
      inherited: joined && own.role === null,
      joined,
      loginHint: loginHintOf(contact),
    };
    const json = member && JSON.stringify(member);
    const row = await findRow(tx, own);
    if (row?.json === json) continue;
    const isRenamed = row?.json && JSON.parse(row.json).name !== contact.name;
    if (isRenamed) await reindexNamed(tx, "assigneeId", userId);
    const seq = tx.nextSeq();
    if (row) await updateRow(tx, { ...row, seq, json });
    else
      await insertRow(tx, {
        n: seq,
        id: own.id,
        type: "members",
        companyId,
        feed: companyId,
        seq,
        json,
      });
  }
}

export async function leaveTeam(tx: Transaction, teamId: string): Promise<void> {
  await reloadHeads(tx, teamId);
  const members = await runOnce(tx, (db) =>
    db
      .updateTable("memberships")
      .set({ teamId: null })
      .where("teamId", "=", teamId)
      .returning("userId"),
  );
  for (const { userId } of members) await publishMember(tx, userId);
}

async function saveMembership(
  tx: Transaction,
  { userId, companyId }: MembershipKey,
  values: Partial<MembershipRow> & { hasLeft: number },
): Promise<MembershipRow> {
  const saved = await findOnce(tx, (db) =>
    db
      .insertInto("memberships")
      .values({
        id: crypto.randomUUID(),
        userId,
        companyId,
        scope: "company",
        hasJoined: 1,
        ...values,
      })
      .onConflict((conflict) => conflict.columns(["userId", "companyId"]).doUpdateSet(values))
      .returningAll(),
  );
  return saved!;
}

/** The top company's admins are admins of its member companies too, so those always have one. */
export async function requireAnotherAdmin(
  tx: Session,
  { userId, companyId }: MembershipKey,
): Promise<void> {
  const other = await findOnce(tx, (db) =>
    db
      .selectFrom("memberships")
      .innerJoin("companies", "companies.id", "companyId")
      .select("userId")
      .where("role", "=", "admin")
      .where("parentGroupId", "is", null)
      .where((eb) => eb("userId", "!=", userId).or("companyId", "!=", companyId)),
  );
  if (other) return;
  throw new Refusal("last_admin", {
    en: "The company needs an admin. Make someone else an admin first",
    vi: "Công ty cần ít nhất một quản trị viên. Hãy giao quyền quản trị cho người khác trước",
  });
}
