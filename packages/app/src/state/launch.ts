import Ionicons from "@expo/vector-icons/Ionicons";
import { observable } from "@legendapp/state";
import { keepOfflineCopy } from "../services/offlineCopy";
import { showError } from "../services/toast";
import { followAppearance } from "../ui/appearance";
import { startClock } from "./clock";
import { startInbox } from "./inbox/inbox";
import { loadPreferences } from "./preferences";
import { guardLastReport } from "./report/lastReport";
import { startSession } from "./session";

export const themed$ = observable(false);

/** Everything that happens once, before the first screen. */
export async function launch(): Promise<void> {
  startClock();
  void Ionicons.loadFont().catch(console.warn);
  await loadPreferences().catch(showError);
  followAppearance();
  themed$.set(true);
  // These must see the first pull.
  startInbox();
  guardLastReport();
  await startSession();
  keepOfflineCopy();
}
