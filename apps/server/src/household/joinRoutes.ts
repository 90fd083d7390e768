import { codeBody, linkReply, tokenReply } from "@nhip/shared/api/accounts";
import { householdCodeInfo, partnerBody } from "@nhip/shared/api/household";
import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import type { Account } from "../accounts/caller";
import { invalidCode, publicUrlOf } from "../accounts/codes";
import { limitGuess, trustAddress } from "../accounts/guesses";
import { digest, hashPassword, randomSecret } from "../accounts/secrets";
import { startSession } from "../accounts/sessions";
import { createUser, findByLogin } from "../accounts/users";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { publicRoute, route } from "../http/route";
import {
  addSeat,
  leaveHousehold,
  requireAllowed,
  requireRoom,
  requireSeat,
  seatOf,
  seatsIn,
  voidLinks,
} from "./seats";

type Code = Tables["household_codes"] & { inviter: string };

/** A link makes an account, so without this the server would be open to sign-ups. */
export function requireCompany({ memberships }: Account): void {
  if (memberships.length > 0) return;
  throw new Refusal("forbidden", {
    en: "Only a member of a company on this server can invite someone",
    vi: "Chỉ thành viên của một công ty trên máy chủ này mới mời được người khác",
  });
}

async function findCode(session: Session, code: string, now: number): Promise<Code> {
  await requireAllowed(session);
  const row = await findOnce(session, (db) =>
    db
      .selectFrom("household_codes")
      .innerJoin("users", "users.id", "issuerId")
      .selectAll("household_codes")
      .select("name as inviter")
      .where("codeHash", "=", digest(code))
      .where("expiresAt", ">", now),
  );
  if (!row) throw invalidCode();
  return row;
}

/** Whoever had started a household that nobody joined gives it up for this one. */
async function admit(tx: Session, { id, householdId }: Code, userId: string): Promise<void> {
  const seat = await seatOf(tx, userId);
  if (seat?.householdId === householdId) return;
  if (seat && (await seatsIn(tx, seat.householdId)).length > 1) {
    throw new Refusal("conflict", {
      en: "You already share a family calendar. Stop sharing it first, then open this link again",
      vi: "Bạn đang dùng chung một lịch gia đình khác. Hãy ngừng dùng chung rồi mở lại link này",
    });
  }
  await leaveHousehold(tx, userId);
  await addSeat(tx, householdId, userId);
  await runOnce(tx, (db) => db.deleteFrom("household_codes").where("id", "=", id));
}

export const joinRoutes = [
  route({
    method: "POST",
    path: "/household/invitations",
    summary: "Make a single-use code that admits someone. The app adds the key to its link",
    reply: linkReply,
    status: 201,
    handle: (call) =>
      call.write(async (tx, caller) => {
        await requireAllowed(tx);
        const { householdId } = await requireSeat(tx, caller);
        requireCompany(caller);
        await requireRoom(tx, householdId);
        const code = randomSecret();
        const expiresAt = call.now + LIMITS.invitationDays * DAY_MS;
        const row = { id: crypto.randomUUID(), codeHash: digest(code), issuerId: caller.user.id };
        await runOnce(tx, (db) =>
          db.insertInto("household_codes").values({ ...row, householdId, expiresAt }),
        );
        const url = `${publicUrlOf(call)}/join`;
        return { code, url, expiresAt: new Date(expiresAt).toISOString() };
      }),
  }),

  route({
    method: "DELETE",
    path: "/household/invitations",
    summary: "Withdraw the household's unused links",
    handle: ({ write }) =>
      write(async (tx, caller) => voidLinks(tx, (await requireSeat(tx, caller)).householdId)),
  }),

  publicRoute({
    method: "POST",
    path: "/household/code",
    summary: "Say who issued a household's code, without using it",
    body: codeBody,
    reply: householdCodeInfo,
    async handle(call) {
      const { inviter } = await limitGuess(call, () => findCode(call.db, call.body.code, call.now));
      return { inviter };
    },
  }),

  route({
    method: "POST",
    path: "/household/seats",
    summary: "Join a household with the caller's account",
    body: codeBody,
    handle: (call) =>
      limitGuess(call, () =>
        call.write(async (tx, { user }) =>
          admit(tx, await findCode(tx, call.body.code, call.now), user.id),
        ),
      ),
  }),

  publicRoute({
    method: "POST",
    path: "/household/accounts",
    summary: "Join a household with a new account, which has no company",
    body: partnerBody,
    reply: tokenReply,
    handle: (call) =>
      limitGuess(call, async () => {
        const { db, body, locale, now } = call;
        const { name, email = null, phone = null } = body;
        await findCode(db, body.code, now);
        const passwordHash = await hashPassword(body.password, call.services.options.fastPasswords);
        return db.write(async (tx) => {
          const code = await findCode(tx, body.code, now);
          if (await findByLogin(tx, email, phone)) {
            const words = {
              en: "An account already uses this email or phone number. Sign in with it to join",
              vi: "Email hoặc số điện thoại này đã có tài khoản. Hãy đăng nhập để tham gia",
            };
            throw new Refusal("conflict", words, email ? "email" : "phone");
          }
          const userId = await createUser(tx, { name, email, phone, locale, passwordHash });
          await admit(tx, code, userId);
          for (const login of [email, phone]) if (login) await trustAddress(tx, call, login);
          return startSession(tx, userId, call);
        });
      }),
  }),
];
