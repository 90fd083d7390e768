import { Household } from "@nhip/sync/household/household";
import type { SignedIn } from "@nhip/sync/session/session";
import { backupCrypto } from "../../services/backupCrypto";
import { showError } from "../../services/toast";
import { syncNow } from "../syncTriggers";
import { announceHandovers } from "./announce";

const households = new WeakMap<SignedIn, Household>();

/** Import this file only when it is needed: most users share nothing, and it is not small. */
export function householdOf(user: SignedIn): Household {
  const known = households.get(user);
  if (known) return known;
  const household = new Household(user, backupCrypto);
  households.set(user, household);
  household.handovers.add((handovers) => void announceHandovers(handovers).catch(console.warn));
  household.edits.add(() => {
    if (user.syncer.api.isClosed) return;
    household.noteEdits().then(syncNow, showError);
  });
  return household;
}
