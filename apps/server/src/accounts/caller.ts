import type { Company, Membership } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import { isAdmin, type Viewer, viewerOf } from "@nhip/shared/records/viewer";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/tasks/when";
import type { Session } from "../db/driver";
import { lookup, statement } from "../db/statement";
import type { UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { forbidden, Refusal } from "../http/refusal";
import type { Services } from "../services";
import { digest, randomSecret } from "./secrets";

/** A user with all that their rights depend on, as of `version`. */
export interface Account {
  user: UserRow;
  memberships: Membership[];
  /** The whole group, parent first. */
  companies: Company[];
  version?: string;
}

export interface Caller extends Account {
  tokenHash: string;
  /** The database's epoch and latest change number when the request arrived. */
  epoch: string;
  seq: number;
}

const findSession = lookup((db, p: { tokenHash: string }) =>
  db
    .selectFrom(["sessions", "meta"])
    .select(["userId", "usedAt", "seq", "epoch", "accountsVersion"])
    .where("tokenHash", "=", p.tokenHash),
);

const touchSession = statement((db, p: { tokenHash: string; now: number }) =>
  db.updateTable("sessions").set({ usedAt: p.now }).where("tokenHash", "=", p.tokenHash),
);

const findUser = lookup((db, p: { id: string }) =>
  db.selectFrom("users").selectAll().where("id", "=", p.id),
);

const membershipsOf = statement((db, p: { id: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("companies", "companies.id", "companyId")
    .select(["companyId", "role", "teamId"])
    .where("userId", "=", p.id)
    .where("role", "is not", null)
    .orderBy("n")
    .$castTo<Membership>(),
);

export const allCompanies = statement((db) =>
  db.selectFrom("companies").select(["id", "name", "parentGroupId", "timeZone"]).orderBy("n"),
);

export async function loadAccount(session: Session, id: string): Promise<Account> {
  return {
    user: (await findUser(session, { id }))!,
    memberships: await membershipsOf(session, { id }),
    companies: await allCompanies(session),
  };
}

function signedOut(): Refusal {
  return new Refusal("unauthorized", { en: "Please sign in again", vi: "Vui lòng đăng nhập lại" });
}

export async function authenticate(
  { db, accounts }: Services,
  request: Request,
  now: number,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.get("authorization") ?? "")?.[1];
  if (!token) throw signedOut();
  const tokenHash = digest(token);
  const session = await findSession(db, { tokenHash });
  if (!session || now - session.usedAt > LIMITS.idleTokenDays * DAY_MS) throw signedOut();
  if (now - session.usedAt > DAY_MS) {
    // Reading must go on while the disk is full; the next request tries again.
    await db.write((tx) => touchSession(tx, { tokenHash, now })).catch(() => {});
  }

  let account = accounts.get(session.userId);
  if (account?.version !== session.accountsVersion) {
    account = { ...(await loadAccount(db, session.userId)), version: session.accountsVersion };
    accounts.set(session.userId, account);
  }
  return { ...account, tokenHash, epoch: session.epoch, seq: session.seq };
}

/** The caller as a transaction sees them: their rights may have changed while they waited. */
export async function callerIn(tx: Transaction, caller: Caller): Promise<Caller> {
  if (caller.version === tx.accountsVersion) return caller;
  if (!(await findSession(tx, caller))) throw signedOut();
  return { ...caller, ...(await loadAccount(tx, caller.user.id)) };
}

/** Tells every server process to read its accounts afresh. */
export function accountsChanged(tx: Transaction): void {
  tx.accountsVersion = randomSecret();
}

/** The account as a viewer of a company, if it has a role there that passes `test`. */
export function requireRole(
  account: Account,
  companyId: string,
  test: (viewer: Viewer) => boolean = () => true,
): Viewer {
  const viewer = viewerOf(account, companyId);
  if (viewer.role === null || !test(viewer)) throw forbidden();
  return viewer;
}

export function administers(account: Account, companyId: string): boolean {
  return isAdmin(viewerOf(account, companyId));
}

export function timeZoneOf(account: Account, companyId: string | null): string {
  return account.companies.find(({ id }) => id === companyId)?.timeZone ?? DEFAULT_TIME_ZONE;
}
