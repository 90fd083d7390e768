/**
 * A restore must not let back in someone who was removed, or a password that leaked. So what has
 * happened to accounts since the backup is read from the database being replaced, and applied again.
 *
 * That database may also be the older of the two, as after a move and a move back. Each user's
 * counts of changes, and the list of ended sign-ins, tell which side is later.
 */
import { replaceAvatar } from "../accounts/avatars";
import { releaseLogins } from "../accounts/invitees";
import { setMembership, publishMember } from "../accounts/memberships";
import { findByLogin, saveUser } from "../accounts/users";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { Tables, UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { findEntry } from "../records/rows";
import { type Households, keepHouseholds, NO_HOUSEHOLDS, readHouseholds } from "./laterHouseholds";

const VITAL = ["users", "memberships"] as const;
const LESSER = ["meta", "companies", "sessions", "revocations", "codes"] as const;

export type Accounts = Households & {
  [T in (typeof VITAL)[number] | (typeof LESSER)[number]]: Tables[T][];
};

/** With `isDamaged`, a lesser table that cannot be read counts as empty. */
export async function readAccounts(session: Session, isDamaged = false): Promise<Accounts> {
  const accounts: Record<string, unknown[]> = {};
  for (const table of [...VITAL, ...LESSER]) {
    const rows = runOnce(session, (db) => db.selectFrom(table).selectAll());
    const isNeeded = !isDamaged || VITAL.some((vital) => vital === table);
    accounts[table] = await (isNeeded ? rows : rows.catch(() => []));
  }
  const households = readHouseholds(session);
  const readable = await (isDamaged ? households.catch(() => NO_HOUSEHOLDS) : households);
  return { ...accounts, ...readable } as Accounts;
}

export async function applyLaterAccounts(tx: Transaction, replaced: Accounts): Promise<void> {
  const restored = await readAccounts(tx);
  const pairs = restored.users.flatMap((old) => {
    const user = replaced.users.find(({ id }) => id === old.id);
    return user ? [{ old, user }] : [];
  });
  // Another group's database.
  if (pairs.length === 0) return;
  const isLater = (replaced.meta[0]?.seq ?? Infinity) >= restored.meta[0]!.seq;

  const outdated = new Set(
    restored.revocations.concat(replaced.revocations).map(({ tokenHash }) => tokenHash),
  );
  const outdate = (side: Accounts, other: Accounts, userId: string): void => {
    for (const { tokenHash } of side.sessions.filter((session) => session.userId === userId))
      if (!other.sessions.some((session) => session.tokenHash === tokenHash))
        outdated.add(tokenHash);
  };
  for (const { old, user } of pairs.filter(
    (pair) =>
      pair.old.passwordHash !== pair.user.passwordHash ||
      pair.user.passwordVersion > pair.old.passwordVersion,
  )) {
    // Format 1 did not count them.
    const lead = (user.passwordVersion ?? 0) - old.passwordVersion;
    if (lead > 0 || (lead === 0 && isLater)) {
      await keepPassword(tx, old, user);
      outdate(restored, replaced, user.id);
    } else outdate(replaced, restored, user.id);
  }

  const changed = pairs.filter(({ old, user }) => user.rightsVersion > old.rightsVersion);
  await keepRoles(
    tx,
    restored,
    replaced,
    changed.map(({ user }) => user),
  );
  const employed = new Set(replaced.memberships.map(({ userId }) => userId));
  const partners = replaced.users.filter(
    ({ id, passwordHash }) => passwordHash && !employed.has(id),
  );
  await keepHouseholds(tx, replaced, partners);
  await keepSignIns(tx, replaced, outdated);

  // A link that has been used or withdrawn stays so.
  const unused = new Set(replaced.codes.map(({ id }) => id));
  for (const { id } of restored.codes.filter((code) => isLater && !unused.has(code.id)))
    await runOnce(tx, (db) => db.deleteFrom("codes").where("id", "=", id));
}

async function keepPassword(tx: Transaction, old: UserRow, user: UserRow): Promise<void> {
  const { id, passwordHash, passwordVersion = 0 } = user;
  await saveUser(tx, id, { passwordHash, passwordVersion });
  if (passwordHash !== null) {
    // They joined after the backup, perhaps by another login than the invitation's.
    for (const login of old.passwordHash ? [] : (["email", "phone"] as const))
      if (user[login] && !(await findByLogin(tx, user[login])))
        await saveUser(tx, id, { [login]: user[login] });
    return;
  }
  // The account was deleted, and its name goes again too.
  await saveUser(tx, id, {
    name: "",
    email: null,
    phone: null,
    ...(await replaceAvatar(tx, old, null)),
  });
  await publishMember(tx, id);
}

async function keepRoles(
  tx: Transaction,
  restored: Accounts,
  replaced: Accounts,
  changed: UserRow[],
): Promise<void> {
  const isIn = (users: UserRow[], userId: string): boolean => users.some(({ id }) => id === userId);
  const top = restored.companies.find(({ parentGroupId }) => parentGroupId === null)!;
  const admins = replaced.memberships.filter(
    ({ companyId, role }) => companyId === top.id && role === "admin",
  );
  // If every admin joined after the backup, the group would be left with none.
  const newcomers = admins.some(({ userId }) => isIn(restored.users, userId))
    ? []
    : replaced.users.filter(({ id }) => admins.some(({ userId }) => userId === id));
  for (const user of newcomers) {
    for (const login of ["email", "phone"] as const)
      await runOnce(tx, (db) =>
        db
          .updateTable("users")
          .set({ [login]: null })
          .where(login, "=", user[login] ?? ""),
      );
    await runOnce(tx, (db) => db.insertInto("users").values({ ...user, avatarId: null }));
  }

  const kept = [...changed, ...newcomers];
  const memberships = replaced.memberships
    .filter(
      ({ userId, companyId }) =>
        isIn(kept, userId) && restored.companies.some(({ id }) => id === companyId),
    )
    // The last admin cannot step down, so the new ones come first.
    .sort((a, b) => Number(b.role === "admin") - Number(a.role === "admin"));
  for (const membership of memberships) {
    const { userId, companyId } = membership;
    const old = restored.memberships.find(
      (each) => each.userId === userId && each.companyId === companyId,
    );
    const team = await findEntry(tx, "teams", membership.teamId ?? "");
    const teamId = team?.row.id ?? null;
    if (old ?? membership.role)
      await setMembership(tx, { userId, companyId }, { ...membership, teamId });
    await releaseLogins(tx, userId);
  }
  for (const { id, rightsVersion } of kept) await saveUser(tx, id, { rightsVersion });
}

/** Those who have signed in since the backup stay signed in, and what was ended stays ended. */
async function keepSignIns(
  tx: Transaction,
  replaced: Accounts,
  outdated: Set<string>,
): Promise<void> {
  for (const table of ["sessions", "revocations"] as const) {
    for (const row of replaced[table])
      await runOnce(tx, (db) =>
        db
          .insertInto(table)
          .values(row)
          .onConflict((conflict) => conflict.doNothing()),
      );
  }
  for (const tokenHash of outdated)
    await runOnce(tx, (db) => db.deleteFrom("sessions").where("tokenHash", "=", tokenHash));
  await runOnce(tx, (db) =>
    db.deleteFrom("sessions").where("userId", "not in", db.selectFrom("users").select("id")),
  );
}
