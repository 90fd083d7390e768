import { createSearch } from "../search";
import { fold } from "../text";
import type { Person } from "./records";

const sortKeys = new WeakMap<Person, string>();

function sortKey(person: Person): string {
  let key = sortKeys.get(person);
  if (key === undefined)
    sortKeys.set(person, (key = `${5 - person.closeness}${fold(person.name)}`));
  return key;
}

/** Closest first, then by name. */
export function byCloseness(people: readonly Person[]): Person[] {
  return people
    .map((person) => ({ person, key: sortKey(person) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1))
    .map(({ person }) => person);
}

export const searchPeople = createSearch((person: Person) => [
  person.name,
  person.title,
  person.organization,
  person.city,
  person.note,
  person.email,
  ...person.tags,
  ...person.log.map(({ note }) => note),
  ...[person.phone ?? "", ...person.otherPhones].flatMap((phone) => [
    phone,
    phone.replace(/^\+84/, "0").replace(/\D/g, ""),
  ]),
]);
