import {
  acceptBody,
  codeBody,
  codeInfo,
  type CodeInfo,
  tokenReply,
} from "@nhip/shared/api/accounts";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { CodeRow, MembershipRow, UserRow } from "../db/tables";
import { publicRoute } from "../http/route";
import { loadAccount } from "./caller";
import { findUsableCode, invalidCode } from "./codes";
import { limitGuess, requirePassword, trustAddress } from "./guesses";
import { adoptProfile, voidInvitationLinks } from "./invitees";
import { findMembership, setMembership } from "./memberships";
import { hashPassword } from "./secrets";
import { setPassword, startSession } from "./sessions";

interface Link {
  code: CodeRow;
  user: UserRow;
  /** The membership that the link accepts, if it does. */
  invited: MembershipRow | undefined;
  /** It is an invitation to an account that has a password already. */
  needsCurrentPassword: boolean;
}

async function findLink(session: Session, secret: string, now: number): Promise<Link> {
  const code = await findUsableCode(session, secret, now);
  const { inviteeId, companyId } = code;
  const invited = inviteeId
    ? await findMembership(session, { userId: inviteeId, companyId: companyId! })
    : undefined;
  if (companyId && !invited?.invitedRole) throw invalidCode();
  const { user } = await loadAccount(session, (code.userId ?? inviteeId)!);
  return { code, user, invited, needsCurrentPassword: !code.userId && user.passwordHash !== null };
}

export const acceptRoutes = [
  publicRoute({
    method: "POST",
    path: "/auth/code",
    summary: "Say whom an invitation or reset code is for, without using it",
    body: codeBody,
    reply: codeInfo,
    async handle(call): Promise<CodeInfo> {
      const { code, user, invited, needsCurrentPassword } = await limitGuess(call, () =>
        findLink(call.db, call.body.code, call.now),
      );
      const company = await findOnce(call.db, (db) =>
        db
          .selectFrom("companies")
          .select("name")
          .where("id", "=", code.companyId ?? ""),
      );
      const logins = [invited?.invitedEmail, invited?.invitedPhone].filter(
        (login) => login === user.email || login === user.phone,
      );
      return {
        kind: code.userId ? "reset" : "invitation",
        name: invited?.invitedName ?? user.name,
        login: [...logins, user.email, user.phone].find(Boolean)!,
        companyName: company?.name ?? null,
        needsCurrentPassword,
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
      const { db, body, now } = call;
      const seen = await limitGuess(call, () => findLink(db, body.code, now));
      if (seen.needsCurrentPassword)
        await requirePassword(call, seen.user, body.password, "password");
      const passwordHash = await hashPassword(body.password, call.services.options.fastPasswords);

      return db.write(async (tx) => {
        const { code, user, invited, needsCurrentPassword } = await findLink(tx, body.code, now);
        // The password was set or changed while it was being checked.
        if (user.passwordHash !== seen.user.passwordHash) throw invalidCode();
        await runOnce(tx, (db) => db.deleteFrom("codes").where("id", "=", code.id));
        if (!needsCurrentPassword) await setPassword(tx, user.id, passwordHash);
        if (invited) {
          if (!user.passwordHash) await adoptProfile(tx, invited);
          await voidInvitationLinks(tx, invited);
          await setMembership(tx, invited, { ...invited, role: invited.invitedRole });
        }
        const { email, phone } = (await loadAccount(tx, user.id)).user;
        for (const login of [email, phone]) if (login) await trustAddress(tx, call, login);
        return startSession(tx, user.id, call);
      });
    },
  }),
];
