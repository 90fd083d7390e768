/**
 * Someone who is invited has an account and a membership at once, so that work can be assigned to
 * them. The account has no password, and the membership no `role`: that waits in `invitedRole`,
 * which no test of rights reads. Their links come and go; only a removal ends the invitation.
 */
import type { Locale } from "@nhip/shared/locale";
import type { ManagerScope, Role } from "@nhip/shared/records/viewer";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { MembershipRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { Refusal } from "../http/refusal";
import { administers, loadAccount } from "./caller";
import { findMembership, type MembershipKey, setMembership } from "./memberships";
import { createUser, findByLogin, saveUser } from "./users";

export interface Invitee {
  companyId: string;
  name: string;
  email?: string | null;
  phone?: string | null;
  role: Role;
  teamId?: string | null;
  scope?: ManagerScope;
}

/** The membership, present or past, of whoever has one of these logins. */
export async function membershipOfLogin(
  session: Session,
  { companyId, email, phone }: Pick<Invitee, "companyId" | "email" | "phone">,
): Promise<MembershipRow | undefined> {
  const user = await findByLogin(session, email, phone);
  return user && findMembership(session, { userId: user.id, companyId });
}

/** Inviting the same person again replaces what was offered before. */
export async function addInvitee(
  tx: Transaction,
  invitee: Invitee,
  locale: Locale,
): Promise<MembershipRow> {
  const { companyId, name, email = null, phone = null, role, scope } = invitee;
  const before = await membershipOfLogin(tx, invitee);
  if (before?.role) {
    const words = {
      en: "This person is already a member. Change their role under Members and roles",
      vi: "Người này đã là thành viên. Hãy đổi vai trò trong mục Thành viên và vai trò",
    };
    throw new Refusal("conflict", words, email ? "email" : "phone");
  }
  const userId =
    (await findByLogin(tx, email, phone))?.id ??
    (await createUser(tx, { name, email, phone, locale, passwordHash: null }));
  const key = { userId, companyId };
  await setMembership(tx, key, {
    role: null,
    teamId: invitee.teamId === undefined ? (before?.teamId ?? null) : invitee.teamId,
    scope,
    invitedRole: role,
    invitedName: name,
    invitedEmail: email,
    invitedPhone: phone,
  });
  return (await findMembership(tx, key))!;
}

/** A new account takes the name and logins of the invitation that is accepted, and no other's. */
export async function adoptProfile(tx: Transaction, membership: MembershipRow): Promise<void> {
  const { userId, invitedName, invitedEmail, invitedPhone } = membership;
  const ifFree = async (login: string | null): Promise<string | null> =>
    ((await findByLogin(tx, login))?.id ?? userId) === userId ? login : null;
  const [email, phone] = [await ifFree(invitedEmail), await ifFree(invitedPhone)];
  await saveUser(tx, userId, { name: invitedName!, ...((email ?? phone) && { email, phone }) });
}

export async function voidInvitationLinks(
  tx: Session,
  { userId, companyId }: MembershipKey,
): Promise<void> {
  await runOnce(tx, (db) =>
    db.deleteFrom("codes").where("inviteeId", "=", userId).where("companyId", "=", companyId),
  );
}

/** An account that nobody took up, and that nobody now invites, gives its logins back. */
export async function releaseLogins(tx: Session, userId: string): Promise<void> {
  await runOnce(tx, (db) =>
    db
      .updateTable("users")
      .set({ email: null, phone: null })
      .where("id", "=", userId)
      .where("passwordHash", "is", null)
      .where(
        "id",
        "not in",
        db
          .selectFrom("memberships")
          .select("userId")
          .where("userId", "=", userId)
          .where("hasLeft", "=", 0),
      ),
  );
}

/** In format 1 an invitation was only its link. Each one that still works gets its account. */
export async function adoptOldInvitations(tx: Transaction, now: number): Promise<void> {
  const codes = await runOnce(tx, (db) =>
    db
      .selectFrom("codes")
      .selectAll()
      .where("userId", "is", null)
      .where("inviteeId", "is", null)
      .where("expiresAt", ">", now)
      .orderBy("expiresAt"),
  );
  for (const code of codes) {
    const invitee = { ...code, companyId: code.companyId!, name: code.name!, role: code.role! };
    const issuer = await loadAccount(tx, code.issuerId!);
    const isDead =
      !administers(issuer, invitee.companyId) || (await membershipOfLogin(tx, invitee))?.role;
    if (isDead) {
      await runOnce(tx, (db) => db.deleteFrom("codes").where("id", "=", code.id));
      continue;
    }
    const { userId } = await addInvitee(tx, invitee, issuer.user.locale);
    await runOnce(tx, (db) =>
      db.updateTable("codes").set({ inviteeId: userId }).where("id", "=", code.id),
    );
  }
}
