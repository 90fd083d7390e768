import { withContact } from "@nhip/shared/people/contactLog";
import { type LogEntry, type Person, persons } from "@nhip/shared/people/records";
import { listDue } from "@nhip/sync/lists/people";
import { type Listing, useListing } from "../../hooks/useListing";
import { useToday } from "../clock";
import { personalRecords } from "../records";

export const people = personalRecords(persons);

export async function logContact(person: Person, entry: LogEntry): Promise<void> {
  await people.update(person.id, withContact(people.get(person.id) ?? person, entry));
}

/** All who are due, the longest waiting first. */
export function useDuePeople(query?: string): Listing<Person> {
  const today = useToday();
  return useListing(listDue, people, { query, option: today });
}
