import type { Locale } from "../locale";
import { PERSON_LIMITS } from "../people/records";
import { findPeople } from "./findPeople";
import type { FinderInput, FinderPerson } from "./types";

/** The tag that makes `person` an answer to the search: the trade asked for, or the words that were said. */
export function tagFor(
  person: FinderPerson,
  search: Omit<FinderInput, "people">,
  locale: Locale,
): string {
  const { trades, words } = findPeople({ ...search, people: [] }).understood;
  const trade = trades[0]?.[locale];
  const tags = [
    trade && words && `${trade} ${words}`,
    trade,
    words,
    search.questions.at(-1),
  ].flatMap((tag) => (tag ? tag.slice(0, PERSON_LIMITS.tag).trim() : []));
  const isFoundBy = (tag: string): boolean => {
    const { matches, ruledOut } = findPeople({
      ...search,
      people: [{ ...person, tags: [...person.tags, tag] }],
    });
    return matches.length + ruledOut > 0;
  };
  return tags.find(isFoundBy) ?? tags[0] ?? "";
}
