import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import { unlockPersonal } from "@nhip/sync/session/rescue";
import { session } from "./deviceSession";

/** Needs no server. Rejects unless it is the password last used for that account on this device. */
export function unlockPersonalStore(login: string, password: string): Promise<PersonalStore> {
  return unlockPersonal(session, login, password);
}
