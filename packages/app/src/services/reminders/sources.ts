import { eventReminders } from "./eventReminders";
import { examReminders } from "./examReminders";
import type { ReminderSource } from "./reminder";
import { workReminders } from "./workReminders";

export const REMINDER_SOURCES: ReminderSource[] = [workReminders, examReminders, eventReminders];
