import { CallMonitor } from "@nhip/sync/api/callMonitor";
import type { Household } from "@nhip/sync/household/household";
import { Session, type SignedIn } from "@nhip/sync/session/session";
import { newId } from "../services/ids";
import { hashPassword } from "../services/passwordHash";
import { secureStore } from "../services/secureStore";
import { ownServer } from "../services/serverAddress";
import { storage } from "../services/storage";
import { tabs } from "../services/tabs";
import { showToast } from "../services/toast";
import { t } from "../strings/sync";
import { currentLocale } from "./preferences";

export const CHOSEN_COMPANY = "chosenCompany";

export const calls = new CallMonitor(() => showToast(t("slow")));

/** Undefined unless this device shares a family calendar, and only then is its code loaded. */
export async function sharedHousehold(user: SignedIn): Promise<Household | undefined> {
  if ((await user.household.sharing.load()).length === 0) return undefined;
  return (await import("./household/engine")).householdOf(user);
}

/** The sync package, joined to this device. Screens use `session.ts`, `records.ts` and `sync.ts`. */
export const session = new Session({
  device: { storage, tabs, newId, now: () => Date.now(), locale: currentLocale },
  secrets: secureStore,
  hashPassword,
  watch: calls.watch,
  // Android blocks plain HTTP without saying why, and iOS allows it on a local network.
  httpsOnly: !__DEV__ && !ownServer,
  prepare: (account) => account.values.find(CHOSEN_COMPANY),
  syncHousehold: async (user) => (await sharedHousehold(user))?.exchange(),
});
