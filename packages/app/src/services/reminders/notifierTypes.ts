import type { Reminder } from "./reminder";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** Browsers want this called from a press. */
  askPermission(): Promise<NotificationPermission>;
  /** Whether permission may be asked for without a press. */
  asksUnprompted: boolean;
  show(notice: Omit<Reminder, "at">): Promise<void>;
  /** Replaces everything that is scheduled. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Removes what is scheduled and what is showing. */
  clear(): Promise<void>;
  onOpen(listener: (href: string) => void): () => void;
}
