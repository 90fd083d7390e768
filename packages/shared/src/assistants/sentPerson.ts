import type { Person } from "../people/records";
import type { Sent } from "./sentRecords";

const EMAIL = /[^\s@]{1,64}@[^\s@]{1,190}\.\p{L}{2,}/gu;
const DIGITS = /\d{4}-\d\d-\d\d\b|\d\d?[.-]\d\d?[.-]20\d\d\b|(\+?\(?\d(?:[\s.()-]{0,2}\d){7,})/g;

/** People write numbers and addresses in notes and even in names. Dates are kept. */
export function withoutContactDetails(text: string): string {
  const masked = text.replace(DIGITS, (found, phone?: string) => (phone ? "…" : found));
  return masked.includes("@") ? masked.replace(EMAIL, "…") : masked;
}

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
