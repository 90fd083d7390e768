/*
 * Whoever joined after a server's backup is unknown to the restored server. Invited again, they get
 * a new id, while their data on this device lies under the old one.
 */
import type { CompanyStore } from "../company/companyStore";
import type { Profile } from "../company/profileStore";
import { asLost, lostAmong } from "../company/sentEdits";
import { LocalError } from "../errors";
import type { Account } from "./account";
import type { KnownUser } from "./knownUsers";
import type { Session } from "./session";

/** Another account on this device that looks like the signed-in user's own, in the same group. */
export async function findEarlierAccount(session: Session): Promise<KnownUser | undefined> {
  const { userId, credential, company } = session.signedIn();
  const now = company.profileStore.profile;
  for (const known of await session.knownUsers.all()) {
    if (!now || known.id === userId || !known.verifier) continue;
    const then = await storedProfile(session, known.id);
    const isSameGroup =
      known.address === credential.address ||
      then?.companies.some(({ id }) => now.companies.some((one) => one.id === id));
    const isSamePerson = (["email", "phone", "name"] as const).some(
      (field) => now.user[field] && now.user[field] === then?.user[field],
    );
    if (isSameGroup && isSamePerson && !(await isKnownToServer(company, known.id))) return known;
  }
  return undefined;
}

async function storedProfile(session: Session, userId: string): Promise<Profile | undefined> {
  return (await session.open(userId)).company.profileStore.profile;
}

/** A colleague of the same name, who has used this device too. */
async function isKnownToServer(company: CompanyStore, id: string): Promise<boolean> {
  const former = company.profileStore.profile?.formerMembers ?? [];
  return [...former, ...(await company.members.load())].some(({ userId }) => userId === id);
}

/**
 * Adds the earlier account's personal records to the user's, and lists its work to be sent again.
 * The earlier account goes last, and doing it twice adds nothing twice.
 */
export async function takeOver(
  session: Session,
  known: KnownUser,
  password: string,
): Promise<void> {
  const { disk, knownUsers } = session;
  const current = session.signedIn();
  if (!(await knownUsers.knows(known, password))) {
    throw new LocalError("earlierPassword", disk.device.locale());
  }
  const earlier = await session.open(known.id);
  await current.personal.addFrom(earlier.personal);
  await current.values.load();
  const values = (await earlier.values.load()).filter(({ id }) => !current.values.get(id));
  await disk.write(values.map((value) => current.values.put(value)));
  await listWork(earlier, current);
  await knownUsers.forget(known.id);
  await disk.purge(`${known.id}/`);
}

async function listWork({ company: from }: Account, { company: to }: Account): Promise<void> {
  const renamed = <T>(edits: readonly T[]): T[] =>
    JSON.parse(JSON.stringify(edits).replaceAll(from.userId, to.userId));
  const lost = await lostAmong(to, renamed(await from.sent.readStored()), 0);
  const edits = [...lost, ...renamed(from.outbox.list())].map((edit) => asLost(to, edit));
  const refused = renamed(await from.refused.load());
  await to.disk.write([...refused, ...edits].map((edit) => to.refused.put(edit)));
}
