import type { Company, Membership } from "@nhip/shared/api/accounts";
import { isAdmin, isHead, type Viewer, viewerOf } from "@nhip/shared/records/viewer";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import type { Session } from "../db/driver";
import type { Revision } from "../db/revision";
import { lookup, type Placeholders, statement } from "../db/statement";
import type { UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { forbidden } from "../http/refusal";
import { randomSecret } from "./secrets";

/** A user with all that their rights depend on. */
export interface Account {
  user: UserRow;
  memberships: Membership[];
  /** The whole group, parent first. */
  companies: Company[];
}

export interface Caller extends Account {
  tokenHash: string;
  /** When the request arrived. */
  revision: Revision;
}

const findUser = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("users").selectAll().where("id", "=", p.id),
);

const membershipsOf = statement((db, p: Placeholders<{ id: string }>) =>
  db
    .selectFrom("memberships")
    .innerJoin("companies", "companies.id", "companyId")
    .select(["companyId", "role", "teamId", "scope"])
    .where("userId", "=", p.id)
    .where("role", "is not", null)
    .orderBy("n")
    .$castTo<Membership>(),
);

const teamMembers = statement((db, p: Placeholders<{ teamId: string | null }>) =>
  db.selectFrom("memberships").select("userId").where("teamId", "=", p.teamId).orderBy("userId"),
);

export const allCompanies = statement((db) =>
  db.selectFrom("companies").select(["id", "name", "parentGroupId", "timeZone"]).orderBy("n"),
);

export async function loadAccount(session: Session, id: string): Promise<Account> {
  const memberships: Membership[] = [];
  for (const { scope, ...post } of await membershipsOf(session, { id })) {
    const team = isHead({ ...post, scope }) && (await teamMembers(session, post));
    memberships.push(
      team ? { ...post, scope, managedIds: team.map(({ userId }) => userId) } : post,
    );
  }
  return {
    user: (await findUser(session, { id }))!,
    memberships,
    companies: await allCompanies(session),
  };
}

/** Tells every server process to read its accounts and sign-ins afresh. */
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
