import Ionicons from "@expo/vector-icons/Ionicons";
import { observable } from "@legendapp/state";
import { keepOfflineCopy } from "../services/offlineCopy";
import { notifier } from "../services/reminders/notifier";
import { showError } from "../services/toast";
import { followAppearance } from "../ui/appearance";
import { startClock } from "./clock";
import { startInbox } from "./inbox/inbox";
import { loadPreferences } from "./preferences";
import { guardLastReport } from "./report/lastReport";
import { session$, startSession } from "./session";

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
  // The app may have been closed before a sign-out had removed that user's reminders.
  // Storage that failed to open is no sign-out.
  if (session$.status.peek() === "signedOut" && !session$.failure.peek()) await notifier.clear();
}
