/**
 * A restore keeps who is in each household, from whichever database has its later revision, so a
 * removed partner stays out and one who joined since stays in. The calendar itself may go back:
 * each phone holds all of it, and sends it again.
 */
import { findByLogin } from "../accounts/users";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { Tables, UserRow } from "../db/tables";

export interface Households {
  households: Pick<Tables["households"], "id" | "revision" | "keyNumber">[];
  seats: Tables["seats"][];
}

export const NO_HOUSEHOLDS: Households = { households: [], seats: [] };

export async function readHouseholds(session: Session): Promise<Households> {
  return {
    households: await runOnce(session, (db) =>
      db.selectFrom("households").select(["id", "revision", "keyNumber"]),
    ),
    seats: await runOnce(session, (db) => db.selectFrom("seats").selectAll()),
  };
}

/** `partners` are the replaced database's users who never had a company. */
export async function keepHouseholds(
  tx: Session,
  replaced: Households,
  partners: UserRow[],
): Promise<void> {
  const restored = await readHouseholds(tx);
  const users = await runOnce(tx, (db) => db.selectFrom("users").select("id"));
  const userIds = new Set(users.map(({ id }) => id));
  for (const partner of partners.filter(({ id }) => !userIds.has(id))) {
    if (await findByLogin(tx, partner.email, partner.phone)) continue;
    await runOnce(tx, (db) => db.insertInto("users").values({ ...partner, avatarId: null }));
    userIds.add(partner.id);
  }

  for (const household of replaced.households) {
    const { id, revision } = household;
    const old = restored.households.find((each) => each.id === id);
    if (old && old.revision >= revision) continue;
    const seats = replaced.seats.filter((seat) => seat.householdId === id);
    const emptied = { calendar: new Uint8Array() };
    if (old) {
      const changes = { revision, ...(seats.length === 0 && emptied) };
      await runOnce(tx, (db) => db.updateTable("households").set(changes).where("id", "=", id));
    } else {
      await runOnce(tx, (db) => db.insertInto("households").values({ ...household, ...emptied }));
    }
    for (const table of ["seats", "household_codes"] as const)
      await runOnce(tx, (db) => db.deleteFrom(table).where("householdId", "=", id));
    for (const seat of seats.filter(({ userId }) => userIds.has(userId))) {
      await runOnce(tx, (db) => db.deleteFrom("seats").where("userId", "=", seat.userId));
      await runOnce(tx, (db) => db.insertInto("seats").values(seat));
    }
  }
}
