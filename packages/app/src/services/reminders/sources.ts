import { eventReminders } from "./eventReminders";
import { examReminders } from "./examReminders";
import { peopleReminders } from "./peopleReminders";
import type { ReminderSource } from "./reminder";
import { workReminders } from "./workReminders";

export const REMINDER_SOURCES: ReminderSource[] = [
  workReminders,
  examReminders,
  eventReminders,
  peopleReminders,
];
