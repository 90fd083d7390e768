/**
 * The server's part in a shared family calendar: it knows who is in a household, and keeps one
 * ciphertext for it, which is replaced only by someone who has seen its latest version.
 * `packages/sync/src/household/household.ts` explains the whole.
 */
import {
  calendarBody,
  householdPeople,
  type HouseholdPeople,
  householdSettings,
  householdVersion,
  householdView,
  type HouseholdView,
} from "@nhip/shared/api/household";
import { LIMITS } from "@nhip/shared/api/limits";
import { type Caller, requireRole } from "../accounts/caller";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import { forbidden, notFound, Refusal } from "../http/refusal";
import { route } from "../http/route";
import { joinRoutes, requireCompany } from "./joinRoutes";
import {
  addSeat,
  leaveHousehold,
  requireAllowed,
  requireSeat,
  revise,
  seatOf,
  seatsIn,
  versionOf,
  voidLinks,
} from "./seats";

async function peopleIn(
  session: Session,
  householdId: string,
  now: number,
): Promise<HouseholdPeople> {
  const codes = await runOnce(session, (db) =>
    db
      .selectFrom("household_codes")
      .select(["id", "expiresAt"])
      .where("householdId", "=", householdId)
      .where("expiresAt", ">", now)
      .orderBy("expiresAt"),
  );
  return {
    seats: await seatsIn(session, householdId),
    invitations: codes.map(({ id, expiresAt }) => ({
      id,
      expiresAt: new Date(expiresAt).toISOString(),
    })),
  };
}

/** The seats are read last, so they are never older than the calendar. */
async function viewOf(session: Session, caller: Caller, now: number): Promise<HouseholdView> {
  const { householdId: id } = await requireSeat(session, caller);
  const { revision, calendar } = (await findOnce(session, (db) =>
    db.selectFrom("households").selectAll().where("id", "=", id),
  ))!;
  const people = await peopleIn(session, id, now);
  if (!people.seats.some(({ userId }) => userId === caller.user.id)) throw notFound();
  return {
    id,
    version: versionOf(caller, revision),
    ...people,
    calendar: calendar.length > 0 ? JSON.parse(new TextDecoder().decode(calendar)) : null,
  };
}

export const householdRoutes = [
  ...joinRoutes,

  route({
    method: "POST",
    path: "/household",
    summary: "Start a household, unless the caller is in one",
    reply: householdView,
    handle: ({ write, now }) =>
      write(async (tx, caller) => {
        await requireAllowed(tx);
        if (!(await seatOf(tx, caller.user.id))) {
          requireCompany(caller);
          const id = crypto.randomUUID();
          const empty = { id, revision: 0, keyNumber: 0, calendar: new Uint8Array() };
          await runOnce(tx, (db) => db.insertInto("households").values(empty));
          await addSeat(tx, id, caller.user.id);
        }
        return viewOf(tx, caller, now);
      }),
  }),

  route({
    method: "GET",
    path: "/household",
    summary: "The caller's household, with its encrypted calendar",
    reply: householdView,
    async handle({ db, caller, now }) {
      await requireAllowed(db);
      return viewOf(db, caller, now);
    },
  }),

  route({
    method: "GET",
    path: "/household/people",
    summary: "Who is in the caller's household, and its unused links",
    reply: householdPeople,
    handle: async ({ db, caller, now }) =>
      peopleIn(db, (await requireSeat(db, caller)).householdId, now),
  }),

  route({
    method: "PUT",
    path: "/household/calendar",
    summary: "Replace the encrypted calendar, if the version is still the one given",
    body: calendarBody,
    reply: householdVersion,
    maxBytes: LIMITS.householdBytes,
    handle: ({ write, body: { version, calendar } }) =>
      write(async (tx, caller) => {
        await requireAllowed(tx);
        const seat = await requireSeat(tx, caller);
        if (version !== versionOf(caller, seat.revision)) {
          throw new Refusal("conflict", {
            en: "Someone else has just changed the family calendar",
            vi: "Có người vừa sửa lịch gia đình",
          });
        }
        const { keyNumber } = calendar;
        if (keyNumber !== seat.keyNumber) await voidLinks(tx, seat.householdId);
        const changes = { keyNumber, calendar: Buffer.from(JSON.stringify(calendar)) };
        return { version: versionOf(caller, await revise(tx, seat.householdId, changes)) };
      }),
  }),

  route({
    method: "DELETE",
    path: "/household/seats/:id",
    summary: "Leave the household or, as its earliest member, remove someone",
    handle: ({ write, params }) =>
      write(async (tx, caller) => {
        const own = await requireSeat(tx, caller);
        const seats = await seatsIn(tx, own.householdId);
        const leaver = seats.find(({ id }) => id === params.id);
        if (!leaver) throw notFound();
        if (own.id !== leaver.id && own.id !== seats[0]!.id) throw forbidden();
        await leaveHousehold(tx, leaver.userId);
      }),
  }),

  route({
    method: "PUT",
    path: "/household-settings",
    summary: "Allow or stop family sharing on this server",
    body: householdSettings,
    reply: householdSettings,
    handle: ({ write, body }) =>
      write(async (tx, caller) => {
        const { id } = caller.companies[0]!;
        requireRole(caller, id, (viewer) => viewer.isGroupAdmin);
        const changes = { bansHouseholds: Number(!body.allowed) };
        await runOnce(tx, (db) => db.updateTable("companies").set(changes).where("id", "=", id));
        return body;
      }),
  }),
];
