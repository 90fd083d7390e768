import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import type { Database } from "../db/database";
import type { Session } from "../db/driver";
import { lookup, type Placeholders, statement } from "../db/statement";
import type { Transaction } from "../db/writer";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { type Account, type Caller, loadAccount } from "./caller";
import { digest } from "./secrets";

/** The account behind a token. It holds for an hour from `usedAt`, unless the version changes. */
export interface SignIn {
  account: Account;
  usedAt: number;
  accountsVersion: string;
}

/** Past this, the remembered sign-ins are read afresh, which drops those that have ended. */
const MAX_SIGN_INS = 20_000;
/** How exact a sign-in's last use is. */
const TOUCH_MS = 3_600_000;

const findSession = lookup((db, p: Placeholders<{ tokenHash: string }>) =>
  db.selectFrom("sessions").select(["userId", "usedAt"]).where("tokenHash", "=", p.tokenHash),
);

const touchSession = statement((db, p: Placeholders<{ tokenHash: string; now: number }>) =>
  db.updateTable("sessions").set({ usedAt: p.now }).where("tokenHash", "=", p.tokenHash),
);

const findRevocation = lookup((db, p: Placeholders<{ tokenHash: string }>) =>
  db.selectFrom("revocations").selectAll().where("tokenHash", "=", p.tokenHash),
);

/** Says whether someone ended the sign-in, since its device then drops the company's records. */
async function signedOut(session: Session, tokenHash = ""): Promise<Refusal> {
  const words = { en: "Please sign in again", vi: "Vui lòng đăng nhập lại" };
  const refusal = new Refusal("unauthorized", words);
  if (tokenHash && (await findRevocation(session, { tokenHash }))) refusal.revoked = true;
  return refusal;
}

async function readSignIn(
  db: Database,
  tokenHash: string,
  accountsVersion: string,
  now: number,
): Promise<SignIn> {
  const session = await findSession(db, { tokenHash });
  if (!session || now - session.usedAt > LIMITS.idleTokenDays * DAY_MS)
    throw await signedOut(db, tokenHash);
  if (now - session.usedAt > TOUCH_MS) {
    // Reading must go on while the disk is full; the next request tries again.
    await db.write((tx) => touchSession(tx, { tokenHash, now })).catch(() => {});
  }
  return {
    account: await loadAccount(db, session.userId),
    usedAt: session.usedAt,
    accountsVersion,
  };
}

export async function authenticate(
  { db, signIns }: Services,
  request: Request,
  now: number,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.get("authorization") ?? "")?.[1];
  if (!token) throw await signedOut(db);
  const tokenHash = digest(token);
  const revision = await db.revision();
  let signIn = signIns.get(tokenHash);
  if (signIn?.accountsVersion !== revision.accountsVersion || now - signIn.usedAt > TOUCH_MS) {
    signIn = await readSignIn(db, tokenHash, revision.accountsVersion, now);
    if (signIns.size >= MAX_SIGN_INS) signIns.clear();
    signIns.set(tokenHash, signIn);
  }
  const { user, memberships, companies } = signIn.account;
  return { user, memberships, companies, tokenHash, revision };
}

/** The caller as a transaction sees them: their rights may have changed while they waited. */
export async function callerIn(tx: Transaction, caller: Caller): Promise<Caller> {
  if (caller.revision.accountsVersion === tx.accountsVersion) return caller;
  if (!(await findSession(tx, caller))) throw await signedOut(tx, caller.tokenHash);
  return { ...caller, ...(await loadAccount(tx, caller.user.id)) };
}
