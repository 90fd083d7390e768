import type { Session } from "../db/driver";
import { type Placeholders, statement } from "../db/statement";

const membersOf = statement((db, p: Placeholders<{ companyId: string }>) =>
  db
    .selectFrom("memberships")
    .select(["userId", "teamId"])
    .where("companyId", "=", p.companyId)
    .where("teamId", "is not", null),
);

/** The team of each member who has one, by user id. */
export async function teamsIn(session: Session, companyId: string): Promise<Map<string, string>> {
  const members = await membersOf(session, { companyId });
  return new Map(members.map(({ userId, teamId }) => [userId, teamId!]));
}
