import type { ReminderSource } from "./reminder";
import { workReminders } from "./workReminders";

export const REMINDER_SOURCES: ReminderSource[] = [workReminders];
