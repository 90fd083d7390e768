import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { MembershipRow, UserRow } from "../db/tables";

export type Contact = Pick<UserRow, "name" | "email" | "phone"> &
  Pick<MembershipRow, "id" | "userId" | "teamId" | "directoryId">;

/** Until someone joins, the company knows only what it typed, and nothing of an account of theirs. */
export function contactOf(
  membership: MembershipRow,
  user: Pick<UserRow, "name" | "email" | "phone">,
): Contact {
  const { id, userId, teamId, directoryId, invitedName, invitedEmail, invitedPhone } = membership;
  const { name, email, phone } = invitedName
    ? { name: invitedName, email: invitedEmail, phone: invitedPhone }
    : user;
  return { id, userId, teamId, directoryId, name, email, phone };
}

/** Everyone to whom a company's work can be assigned. `own` leaves out the parent's managers. */
export async function contactsIn(
  session: Session,
  companyId: string,
  only?: "own",
): Promise<Contact[]> {
  const rows = await runOnce(session, (db) =>
    db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "userId")
      .selectAll("memberships")
      .select(["name", "email", "phone"])
      .where("companyId", "=", companyId)
      .where("hasLeft", "=", 0),
  );
  return rows
    .filter((row) => !only || (row.role ?? row.invitedRole))
    .map((row) => contactOf(row, row));
}

/** Enough of a login to tell namesakes apart, and too little to reach or sign in as anyone. */
export function loginHintOf({ email, phone }: Contact): string | null {
  return phone ? `…${phone.slice(-3)}` : email && `${email.split("@")[0]!.slice(0, 16)}@…`;
}
