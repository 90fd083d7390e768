import type { Day } from "@nhip/shared/days";
import { withContact } from "@nhip/shared/people/contactLog";
import {
  CLOSENESS_LEVELS,
  type LogEntry,
  type Person,
  persons,
  readShelf,
} from "@nhip/shared/people/records";
import { personalRecords } from "../records";

export const people = personalRecords(persons);

export const SCREENFUL = 20;

export async function logContact(person: Person, entry: LogEntry): Promise<void> {
  await people.update(person.id, withContact(people.get(person.id) ?? person, entry));
}

/** Reads those who fall due up to the end of that day's month, and from the month of `from`. */
export async function loadDue(until: Day, from: Day = ""): Promise<void> {
  const shelves = (await people.shelves()).filter((shelf) => {
    const { dueMonth } = readShelf(shelf);
    return dueMonth !== null && from.slice(0, 7) <= dueMonth && dueMonth <= until.slice(0, 7);
  });
  await Promise.all(shelves.map((shelf) => people.load(shelf)));
}

/** Reads enough of the closest people to fill a screen. */
export async function loadClosest(): Promise<void> {
  if (people.isLoaded()) return;
  const shelves = await people.shelves();
  let count = 0;
  for (const level of CLOSENESS_LEVELS) {
    const own = shelves.filter((shelf) => readShelf(shelf).closeness === level);
    const byMonth = own.filter((shelf) => readShelf(shelf).dueMonth);
    const reminded = await Promise.all(byMonth.map((shelf) => people.load(shelf)));
    for (const shelf of own.filter((one) => !byMonth.includes(one))) {
      count += (await people.load(shelf)).length;
      if (count >= SCREENFUL) return;
    }
    count += reminded.flat().length;
    if (count >= SCREENFUL) return;
  }
}
