import type { Listener } from "@nhip/sync/records/collection";

export interface Reminder {
  /** The same for the same reminder, each time that it is collected. */
  id: string;
  at: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

/** A module's part in the one scheduler. */
export interface ReminderSource {
  collect(now: number): Promise<Reminder[]>;
  /** Calls back whenever `collect` might give something else. Returns the way to stop. */
  watch(onChange: Listener): () => void;
}

/** iOS keeps 64 scheduled notifications. The rest follow as the app is opened. */
export const MAX_SCHEDULED = 64;

export function soonestReminders<T extends { at: number }>(
  reminders: readonly T[],
  now: number,
): T[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
}
