import type { Person } from "../people/records";
import { withoutContactDetails } from "./contactDetails";
import type { Sent } from "./sentRecords";

const sent = new WeakMap<Person, Sent<"persons">>();

/** The same object for the same person, since the finder remembers what it read in each. */
export function sentPerson(person: Person): Sent<"persons"> {
  const known = sent.get(person);
  if (known) return known;
  const safe = (text: string | null): string | undefined =>
    text === null ? undefined : withoutContactDetails(text);
  const log = person.log.flatMap(({ date, note }) => (note ? [{ date, note: safe(note) }] : []));
  const record = {
    id: person.id,
    name: withoutContactDetails(person.name),
    title: safe(person.title),
    organization: safe(person.organization),
    city: safe(person.city),
    note: safe(person.note),
    tags: person.tags.map(withoutContactDetails),
    closeness: person.closeness,
    reminderDays: person.reminderDays,
    lastContactAt: person.lastContactAt ?? undefined,
    createdAt: person.createdAt,
    log: log.length > 0 ? log : undefined,
  };
  sent.set(person, record);
  return record;
}
