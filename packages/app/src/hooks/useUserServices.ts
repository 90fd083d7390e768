import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { preloadScreens } from "../services/preloadScreens";
import { notifier } from "../services/reminders/notifier";
import { showError } from "../services/toast";
import { watchPersonalData } from "../state/backup/safety";
import { watchForEarlierAccount } from "../state/earlierAccount";
import { resumeDrafts } from "../state/keptDrafts";
import { MODULES } from "../state/modules";
import { transactions } from "../state/money/transactions";
import { startReminders } from "../state/reminders/scheduler";
import { REMINDER_SOURCES } from "../state/reminders/sources";
import { currentMe } from "../state/session";
import { whileSignedIn } from "../state/whileSignedIn";

const HOME_FIRST_MS = 1000;
const remind = (): (() => void) => startReminders(REMINDER_SOURCES);

/** What runs in the background for as long as this user is signed in. */
export function useUserServices(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
    // The demo's records are nobody's to lose.
    if (currentMe().demo) fillDemo().catch(showError);
    else whileSignedIn(watchPersonalData);
    preloadScreens(MODULES.map(({ href }) => href)).catch(console.warn);
    // Years of entries are slow to read. Their screen reads again, and shows any failure.
    const reading = setTimeout(() => transactions.load().catch(() => {}), HOME_FIRST_MS);
    whileSignedIn(remind);
    whileSignedIn(watchForEarlierAccount);
    const stops = [resumeDrafts(), notifier.onOpen((href) => router.push(href as Href))];
    return () => {
      clearTimeout(reading);
      stops.forEach((stop) => stop());
    };
  }, [userId]);
}

async function fillDemo(): Promise<void> {
  const { addDemoData } = await import("../state/demo/demo");
  await addDemoData();
}
