import type { LinkReply } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import type { CodeRow, MembershipRow } from "../db/tables";
import { Refusal } from "../http/refusal";
import type { PublicCall } from "../http/route";
import { type Account, administers, loadAccount } from "./caller";
import { digest, randomSecret } from "./secrets";
import { voidResetLinks } from "./sessions";

export function invalidCode(): Refusal {
  const words = {
    en: "This link has expired or has already been used. Ask for a new one",
    vi: "Link đã hết hạn hoặc đã được dùng. Hãy xin link mới",
  };
  return new Refusal("invalid_code", words, "code");
}

/** The address that links carry. */
export function publicUrlOf({ services, request }: PublicCall): string {
  if (services.options.publicUrl) return services.options.publicUrl;
  const url = new URL(request.url);
  if (request.headers.get("x-forwarded-proto") === "https") url.protocol = "https:";
  return url.origin;
}

/** Makes the single-use link of an invitation, or of a reset if `userId` is given. */
export async function issueCode(
  tx: Session,
  purpose: Partial<CodeRow>,
  publicUrl: string,
  now: number,
): Promise<LinkReply> {
  const { userId } = purpose;
  if (userId) await voidResetLinks(tx, userId);
  const code = randomSecret();
  const expiresAt = now + (userId ? LIMITS.resetLinkDays : LIMITS.invitationDays) * DAY_MS;
  await runOnce(tx, (db) =>
    db.insertInto("codes").values({
      ...purpose,
      id: crypto.randomUUID(),
      codeHash: digest(code),
      expiresAt,
    }),
  );
  return {
    code,
    url: `${publicUrl}/accept?code=${code}`,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

/**
 * A reset hands over the whole account, so the issuer must administer all of its companies. For a
 * leaver who is invited back, those are all that they have ever been in.
 */
export async function mayReset(
  session: Session,
  issuer: Account,
  userId: string,
): Promise<boolean> {
  const all = await runOnce(session, (db) =>
    db.selectFrom("memberships").selectAll().where("userId", "=", userId),
  );
  const isOurs = ({ companyId }: MembershipRow): boolean => administers(issuer, companyId);
  const present = all.filter(({ role }) => role);
  const isRehired = all.some((each) => each.invitedRole && isOurs(each));
  const held =
    present.length === 0 && isRehired ? all.filter(({ hasJoined }) => hasJoined) : present;
  return held.length > 0 && held.every(isOurs);
}

/** The code's row, if it is unused, unexpired, and its issuer could still issue it. */
export async function findUsableCode(
  session: Session,
  code: string,
  now: number,
): Promise<CodeRow> {
  const row = await findOnce(session, (db) =>
    db
      .selectFrom("codes")
      .selectAll()
      .where("codeHash", "=", digest(code))
      .where("expiresAt", ">", now),
  );
  if (!row) throw invalidCode();
  if (row.issuerId === null) return row;
  const issuer = await loadAccount(session, row.issuerId);
  if (row.userId && !(await mayReset(session, issuer, row.userId))) throw invalidCode();
  if (row.companyId && !administers(issuer, row.companyId)) throw invalidCode();
  return row;
}
