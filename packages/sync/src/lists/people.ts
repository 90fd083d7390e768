import type { Day } from "@nhip/shared/days";
import { duePeople } from "@nhip/shared/people/keepInTouch";
import { byCloseness, searchPeople } from "@nhip/shared/people/listing";
import { CLOSENESS_LEVELS, initialOf, type Person, readShelf } from "@nhip/shared/people/records";
import { obtain } from "../maps";
import type { ReadonlyCollection } from "../records/collection";
import { type Lists, matching, remembering, type Runs } from "./listing";

type People = ReadonlyCollection<Person>;

const sorted = remembering((lists: Lists<Person>) => byCloseness(lists.flat()));

const byInitial = remembering((lists: Lists<Person>) => {
  const groups = new Map<string, Person[]>();
  for (const person of lists.flat()) obtain(groups, initialOf(person.name), () => []).push(person);
  return groups;
});

/** Closest first, then by name. Each run is one closeness and initial. */
async function* inOrder(people: People): AsyncIterable<Person[]> {
  const shelves = await people.shelves();
  for (const level of CLOSENESS_LEVELS) {
    const own = shelves.filter((shelf) => shelf.startsWith(`${level}_`)).map(readShelf);
    const months = own.filter(({ dueMonth }) => dueMonth);
    const reminded = byInitial(await Promise.all(months.map(({ shelf }) => people.load(shelf))));
    const plain = new Map(own.flatMap(({ initial, shelf }) => (initial ? [[initial, shelf]] : [])));
    for (const initial of [...new Set([...plain.keys(), ...reminded.keys()])].sort()) {
      const shelf = plain.get(initial);
      const lists = [shelf && (await people.load(shelf)), reminded.get(initial)];
      yield sorted(lists.filter((list) => typeof list === "object"));
    }
  }
}

export function listPeople(people: People, query: string): Runs<Person> {
  return matching(inOrder(people), searchPeople, query);
}

/** Those who fall due up to the end of that day's month, and from the month of `from`. */
export async function loadDue(people: People, until: Day, from: Day = ""): Promise<Person[]> {
  const shelves = (await people.shelves()).filter((shelf) => {
    const { dueMonth } = readShelf(shelf);
    return dueMonth !== null && from.slice(0, 7) <= dueMonth && dueMonth <= until.slice(0, 7);
  });
  return (await Promise.all(shelves.map((shelf) => people.load(shelf)))).flat();
}

export async function* listDue(people: People, query: string, today: Day): Runs<Person> {
  yield searchPeople(duePeople(await loadDue(people, today), today), query);
}
