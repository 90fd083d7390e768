import Ionicons from "@expo/vector-icons/Ionicons";
import { observable } from "@legendapp/state";
import { browserStorage } from "../services/browserStorage";
import { notifier } from "../services/reminders/notifier";
import { showError } from "../services/toast";
import { followAppearance } from "../ui/appearance";
import { startClock } from "./clock";
import { announceNotices } from "./inbox/announce";
import { loadPreferences } from "./preferences";
import { companyRecords } from "./records";
import { guardLastReport } from "./report/lastReport";
import { session$, startSession } from "./session";
import { watchForUpdates } from "./update";

export const themed$ = observable(false);

let launched: Promise<void> | undefined;

/** Everything that happens once, before the first screen or a check in the background. */
export function launch(): Promise<void> {
  return (launched ??= start());
}

async function start(): Promise<void> {
  startClock();
  watchForUpdates();
  browserStorage?.watchForInstallOffer();
  void Ionicons.loadFont().catch(console.warn);
  await loadPreferences().catch(showError);
  followAppearance();
  themed$.set(true);
  // These must see the first pull.
  announceNotices();
  guardLastReport();
  await startSession();
  // Home's slowest read, so it starts before Home is drawn. Home shows any failure.
  companyRecords("tasks")
    .load()
    .catch(() => {});
  // The app may have been closed before a sign-out had removed that user's reminders.
  // Storage that failed to open is no sign-out.
  if (session$.status.peek() === "signedOut" && !session$.failure.peek()) await notifier.clear();
}
