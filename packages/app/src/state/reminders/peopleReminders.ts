import { addMonths, type Day, deviceDay, endOfMonth } from "@nhip/shared/days";
import { dueDay } from "@nhip/shared/people/keepInTouch";
import type { ReminderSource } from "../../services/reminders/reminder";
import { entry } from "../../strings/peopleEntry";
import { people } from "../people/records";

const HOUR = "09:00";
const NAMED = 3;

/** One notification on each day that someone falls due, up to the end of next month. */
export const peopleReminders: ReminderSource = {
  async collect(now) {
    const today = deviceDay(now);
    const until = endOfMonth(addMonths(today, 1));
    const namesByDay = new Map<Day, string[]>();
    for (const person of await people.load()) {
      const day = dueDay(person);
      if (!day || day < today || day > until) continue;
      namesByDay.set(day, [...(namesByDay.get(day) ?? []), person.name]);
    }
    return [...namesByDay].map(([day, all]) => {
      const named = all.sort().slice(0, NAMED).join(", ");
      const count = all.length - NAMED;
      return {
        id: `people ${day}`,
        at: new Date(`${day}T${HOUR}:00`).getTime(),
        title: entry("keepInTouch"),
        body: entry("timeToContact", {
          names: count > 0 ? entry("andOthers", { names: named, count }) : named,
        }),
        href: "/people?page=reminders",
      };
    });
  },
  watch: (onChange) => people.subscribe(onChange),
};
