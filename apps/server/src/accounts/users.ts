import { normalizePhone } from "@nhip/shared/phone";
import { withoutInvisible } from "@nhip/shared/text";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { UserRow } from "../db/tables";

/** The form in which an email or phone number is stored. */
export function normalizeLogin(typed: string): string {
  return typed.includes("@")
    ? withoutInvisible(typed).trim().toLowerCase()
    : (normalizePhone(typed) ?? typed);
}

/** The user who has the first of these stored logins that anyone has. */
export async function findByLogin(
  session: Session,
  ...logins: (string | null | undefined)[]
): Promise<UserRow | undefined> {
  for (const login of logins) {
    if (!login) continue;
    const user = await findOnce(session, (db) =>
      db
        .selectFrom("users")
        .selectAll()
        .where(login.includes("@") ? "email" : "phone", "=", login),
    );
    if (user) return user;
  }
}

export async function createUser(
  tx: Session,
  profile: Pick<UserRow, "name" | "email" | "phone" | "locale" | "passwordHash">,
): Promise<string> {
  const id = crypto.randomUUID();
  await runOnce(tx, (db) =>
    db.insertInto("users").values({ ...profile, id, rightsVersion: 0, passwordVersion: 0 }),
  );
  return id;
}

export async function saveUser(tx: Session, id: string, changes: Partial<UserRow>): Promise<void> {
  await runOnce(tx, (db) => db.updateTable("users").set(changes).where("id", "=", id));
}

export function avatarUrl({ avatarId }: Pick<UserRow, "avatarId">): string | null {
  return avatarId && `/api/avatars/${avatarId}`;
}
