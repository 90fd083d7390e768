import { lexicon } from "./lexicon";
import type { Word } from "./words";

/** Whether a word can be read as one of a group's, with accents supplied where its text has none. */
function isListed(group: string, word: Word | undefined): boolean {
  if (!word) return false;
  const { plain, exact } = word.spelling;
  const phrases = lexicon().vocabulary.get(plain) ?? [];
  return phrases.some(
    ({ spellings, terms }) =>
      spellings.length === 1 &&
      (word.isBare || spellings[0]!.exact === exact) &&
      terms.includes(group),
  );
}

export const isGivenName = (word: Word | undefined): boolean => isListed("@givenName", word);
export const isSurname = (word: Word | undefined): boolean => isListed("@surname", word);
export const isAddress = (word: Word | undefined): boolean => isListed("@address", word);
