import type { ReminderSource } from "../../services/reminders/reminder";
import { eventReminders } from "./eventReminders";
import { examReminders } from "./examReminders";
import { familyReminders } from "./familyReminders";
import { peopleReminders } from "./peopleReminders";
import { workReminders } from "./workReminders";

export const REMINDER_SOURCES: ReminderSource[] = [
  workReminders,
  examReminders,
  familyReminders,
  eventReminders,
  peopleReminders,
];
