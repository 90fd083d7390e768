import { normalizePhone } from "@nhip/shared/phone";
import { LocalError } from "../errors";
import type { PersonalStore } from "../personal/personalStore";
import type { Session } from "./session";

/** Opens someone's personal records with no server, for the password that they last used here. */
export async function unlockPersonal(
  session: Session,
  login: string,
  password: string,
): Promise<PersonalStore> {
  const wanted = normalizePhone(login) ?? login.trim().toLowerCase();
  for (const known of await session.knownUsers.all()) {
    const { company, personal } = await session.open(known.id);
    const user = company.profileStore.profile?.user;
    const isTheirs = user?.email === wanted || user?.phone === wanted;
    if (isTheirs && (await session.knownUsers.knows(known, password))) return personal;
  }
  throw new LocalError("locked", session.disk.device.locale());
}
