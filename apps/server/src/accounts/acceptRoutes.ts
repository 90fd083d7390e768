import {
  acceptBody,
  codeBody,
  codeInfo,
  type CodeInfo,
  tokenReply,
} from "@nhip/shared/api/accounts";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { CodeRow, UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { publicRoute } from "../http/route";
import { loadAccount } from "./caller";
import { findUsableCode, invalidCode } from "./codes";
import { limitGuess, requirePassword, trustAddress } from "./guesses";
import { setMembership } from "./memberships";
import { hashPassword } from "./secrets";
import { setPassword, startSession } from "./sessions";
import { createUser, findByLogin } from "./users";

/** The account that a code is for, if there is one yet. */
async function userOf(session: Session, code: CodeRow): Promise<UserRow | undefined> {
  if (code.userId) return (await loadAccount(session, code.userId)).user;
  return findByLogin(session, code.email, code.phone);
}

/** Someone who is already a member keeps the role that they have. */
async function join(tx: Transaction, userId: string, invitation: CodeRow): Promise<void> {
  const { memberships } = await loadAccount(tx, userId);
  const companyId = invitation.companyId!;
  if (memberships.some((membership) => membership.companyId === companyId)) return;
  await setMembership(tx, { userId, companyId }, invitation);
}

export const acceptRoutes = [
  publicRoute({
    method: "POST",
    path: "/auth/code",
    summary: "Say whom an invitation or reset code is for, without using it",
    body: codeBody,
    reply: codeInfo,
    async handle(call): Promise<CodeInfo> {
      const code = await limitGuess(call, () => findUsableCode(call.db, call.body.code, call.now));
      const user = await userOf(call.db, code);
      const company = await findOnce(call.db, (db) =>
        db
          .selectFrom("companies")
          .select("name")
          .where("id", "=", code.companyId ?? ""),
      );
      const logins = [code.email, code.phone].filter(
        (login) => !user || login === user.email || login === user.phone,
      );
      return {
        kind: code.userId ? "reset" : "invitation",
        name: code.name ?? user!.name,
        login: [...logins, user?.email, user?.phone].find(Boolean)!,
        companyName: company?.name ?? null,
        needsCurrentPassword: !code.userId && user !== undefined,
      };
    },
  }),

  publicRoute({
    method: "POST",
    path: "/auth/accept",
    summary: "Accept an invitation, or set a new password from a reset link",
    body: acceptBody,
    reply: tokenReply,
    async handle(call) {
      const { db, body, locale, now } = call;
      const seen = await limitGuess(call, () => findUsableCode(db, body.code, now));
      const expected = await userOf(db, seen);
      if (expected && !seen.userId)
        await requirePassword(call, expected, body.password, "password");
      const passwordHash = await hashPassword(body.password, call.services.options.fastPasswords);

      return db.write(async (tx) => {
        const code = await findUsableCode(tx, body.code, now);
        const user = await userOf(tx, code);
        // The account was made, or its password changed, while the password was being checked.
        if (user?.passwordHash !== expected?.passwordHash) throw invalidCode();
        await runOnce(tx, (db) => db.deleteFrom("codes").where("id", "=", code.id));
        const { name, email, phone } = code;
        const userId =
          user?.id ?? (await createUser(tx, { name: name!, email, phone, locale, passwordHash }));
        if (code.userId) {
          await setPassword(tx, userId, passwordHash);
        } else {
          await join(tx, userId, code);
        }
        for (const login of user ? [user.email, user.phone] : [email, phone]) {
          if (login) await trustAddress(tx, call, login);
        }
        return startSession(tx, userId, call);
      });
    },
  }),
];
