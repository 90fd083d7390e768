import { withContact } from "@nhip/shared/people/contactLog";
import { duePeople } from "@nhip/shared/people/keepInTouch";
import { type LogEntry, type Person, persons } from "@nhip/shared/people/records";
import type { Loading } from "../../hooks/useRecords";
import { useToday } from "../clock";
import { personalRecords, useRecords } from "../records";

export const people = personalRecords(persons);

export async function logContact(person: Person, entry: LogEntry): Promise<void> {
  await people.update(person.id, withContact(people.get(person.id) ?? person, entry));
}

/** All who are due, the longest waiting first. */
export function useDuePeople(): Loading & { records: Person[] } {
  const today = useToday();
  const { records, status, retry } = useRecords(people);
  return { records: duePeople(records, today), status, retry };
}
