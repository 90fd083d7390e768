import type { MembershipRow } from "../db/tables";
import type { Writing } from "../records/access";
import { unlistFromDirectory } from "./directoryListing";
import { releaseLogins, voidInvitationLinks } from "./invitees";
import { setMembership } from "./memberships";
import { releaseVehicles } from "./releaseVehicles";
import { voidResetLinks } from "./sessions";

/** Removes a member, or withdraws an invitation. */
export async function endMembership(writing: Writing, membership: MembershipRow): Promise<void> {
  const { tx } = writing;
  await setMembership(tx, membership, { role: null, teamId: null });
  await unlistFromDirectory(writing, membership);
  await releaseVehicles(writing, membership.userId);
  await voidInvitationLinks(tx, membership);
  // It would wake if they rejoined.
  await voidResetLinks(tx, membership.userId);
  await releaseLogins(tx, membership.userId);
}
