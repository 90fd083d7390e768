import type { Me } from "@nhip/shared/api/accounts";
import type { Seat } from "@nhip/shared/api/household";
import { LIMITS } from "@nhip/shared/api/limits";
import type { Caller } from "../accounts/caller";
import type { Session } from "../db/driver";
import { findOnce, lookup, type Placeholders, runOnce } from "../db/statement";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

export interface OwnSeat {
  id: string;
  householdId: string;
  revision: number;
  keyNumber: number;
}

const findSeat = lookup((db, p: Placeholders<{ userId: string }>) =>
  db
    .selectFrom("seats")
    .innerJoin("households", "households.id", "householdId")
    .select(["seats.id", "householdId", "revision", "keyNumber"])
    .where("userId", "=", p.userId),
);

const findBan = lookup((db) =>
  db.selectFrom("companies").select("id").where("bansHouseholds", "=", 1),
);

export function seatOf(session: Session, userId: string): Promise<OwnSeat | undefined> {
  return findSeat(session, { userId });
}

export async function requireSeat(session: Session, { user }: Caller): Promise<OwnSeat> {
  const seat = await seatOf(session, user.id);
  if (seat) return seat;
  throw new Refusal("not_found", {
    en: "You are not sharing a family calendar",
    vi: "Bạn hiện không dùng chung lịch gia đình với ai",
  });
}

export async function isAllowed(session: Session): Promise<boolean> {
  return (await findBan(session)) === undefined;
}

export async function requireAllowed(session: Session): Promise<void> {
  if (await isAllowed(session)) return;
  throw new Refusal("forbidden", {
    en: "An admin has turned off family sharing on this server",
    vi: "Quản trị viên đã tắt tính năng dùng chung lịch gia đình trên máy chủ này",
  });
}

/** A restore brings old revision numbers back, so the database's epoch is part of it. */
export function versionOf({ revision: { epoch } }: Caller, revision: number): string {
  return `${Bun.hash(epoch).toString(36)}.${revision}`;
}

/** What `/me` says, by which a phone knows whether there is anything to fetch. */
export async function householdInBrief(
  session: Session,
  caller: Caller,
): Promise<Pick<Me, "household" | "householdsOff">> {
  const seat = await seatOf(session, caller.user.id);
  return {
    household: seat && { seatId: seat.id, version: versionOf(caller, seat.revision) },
    householdsOff: (await isAllowed(session)) ? undefined : true,
  };
}

export function seatsIn(session: Session, householdId: string): Promise<Seat[]> {
  return runOnce(session, (db) =>
    db
      .selectFrom("seats")
      .innerJoin("users", "users.id", "userId")
      .select(["seats.id", "userId", "name"])
      .where("householdId", "=", householdId)
      .orderBy("position"),
  );
}

/** Returns the new revision. */
export async function revise(
  tx: Session,
  householdId: string,
  changes: Partial<Tables["households"]> = {},
): Promise<number> {
  const revised = await findOnce(tx, (db) =>
    db
      .updateTable("households")
      .set((eb) => ({ ...changes, revision: eb("revision", "+", 1) }))
      .where("id", "=", householdId)
      .returning("revision"),
  );
  return revised!.revision;
}

export async function requireRoom(session: Session, householdId: string): Promise<void> {
  const most = LIMITS.householdPeople;
  if ((await seatsIn(session, householdId)).length < most) return;
  throw new Refusal("conflict", {
    en: `At most ${most} people can share a family calendar`,
    vi: `Tối đa ${most} người dùng chung một lịch gia đình`,
  });
}

export async function addSeat(tx: Session, householdId: string, userId: string): Promise<void> {
  await requireRoom(tx, householdId);
  const position = await revise(tx, householdId);
  const id = crypto.randomUUID();
  await runOnce(tx, (db) => db.insertInto("seats").values({ id, householdId, userId, position }));
}

/** An unused link carries the key that the leaver knows, so it stops working. */
export async function voidLinks(tx: Session, householdId: string): Promise<void> {
  await runOnce(tx, (db) =>
    db.deleteFrom("household_codes").where("householdId", "=", householdId),
  );
}

/** The last to leave takes the calendar along. The empty row tells a restore that it has ended. */
export async function leaveHousehold(tx: Session, userId: string): Promise<void> {
  const seat = await seatOf(tx, userId);
  if (!seat) return;
  await runOnce(tx, (db) => db.deleteFrom("seats").where("id", "=", seat.id));
  await voidLinks(tx, seat.householdId);
  const isEmpty = (await seatsIn(tx, seat.householdId)).length === 0;
  await revise(tx, seat.householdId, isEmpty ? { calendar: new Uint8Array() } : {});
}
