import { obtain } from "@nhip/sync/maps";
import { AppState } from "react-native";
import { notifier } from "../../services/reminders/notifier";
import {
  type Reminder,
  type ReminderSource,
  soonestReminders,
} from "../../services/reminders/reminder";
import { today$ } from "../clock";
import { preferences$ } from "../preferences";
import { localValue } from "../records";

/** Long enough for launch to finish first, and for a burst of edits to count as one. */
const SETTLE_MS = 2000;
const hasAsked = localValue("askedForNotifications", false);

/** Asks once, when there is first something to remind of. Settings can ask again. */
async function mayNotify(hasReminders: boolean): Promise<boolean> {
  const permission = await notifier.permission();
  if (permission !== "undetermined") return permission === "granted";
  const mayAsk = notifier.asksUnprompted && AppState.currentState === "active";
  if (!hasReminders || !mayAsk || (await hasAsked.read())) return false;
  await hasAsked.set(true);
  return (await notifier.askPermission()) === "granted";
}

/** For an app that is woken for a moment, and cannot wait for changes to settle. */
export async function scheduleOnce(sources: readonly ReminderSource[]): Promise<void> {
  if (!(await mayNotify(false))) return;
  const now = Date.now();
  const collected = await Promise.all(sources.map((source) => source.collect(now)));
  await notifier.schedule(soonestReminders(collected.flat(), now));
}

/** Keeps the device's schedule equal to the soonest reminders of all modules, until it is stopped. */
export function startReminders(sources: readonly ReminderSource[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let work = Promise.resolve();
  let scheduled: string | undefined;
  let isStopped = false;
  /** What each source last gave, until it changes. */
  const collections = new Map<ReminderSource, Promise<Reminder[]>>();

  async function reschedule(): Promise<void> {
    const now = Date.now();
    const collected = await Promise.all(
      sources.map((source) => obtain(collections, source, () => source.collect(now))),
    );
    const reminders = soonestReminders(collected.flat(), now);
    const plan = JSON.stringify(reminders);
    if (isStopped || plan === scheduled || !(await mayNotify(reminders.length > 0))) return;
    await notifier.schedule(reminders);
    scheduled = plan;
  }

  function forgetAfter(error: unknown): void {
    collections.clear();
    console.warn(error);
  }

  function rescheduleNow(): void {
    clearTimeout(timer);
    work = work.then(reschedule).catch(forgetAfter);
  }

  function rescheduleSoon(changed: readonly ReminderSource[]): void {
    for (const source of changed) collections.delete(source);
    clearTimeout(timer);
    timer = setTimeout(rescheduleNow, SETTLE_MS);
  }

  const rescheduleAll = (): void => rescheduleSoon(sources);
  rescheduleAll();
  // Timers stop once the app is left.
  const appState = AppState.addEventListener("change", (state) =>
    state === "active" ? rescheduleAll() : rescheduleNow(),
  );
  const stops = [
    ...sources.map((source) =>
      source.watch((cause) => cause === "load" || rescheduleSoon([source])),
    ),
    today$.onChange(rescheduleAll),
    preferences$.language.onChange(rescheduleAll),
    () => appState.remove(),
  ];
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    // The next person to sign in must see none of these.
    void work.then(notifier.clear).catch(console.warn);
  };
}
