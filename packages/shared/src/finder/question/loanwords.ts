import { lexicon } from "../reading/lexicon";
import { lengthOf, overlaps, type Span } from "../reading/spans";
import type { Word } from "../reading/words";

let loanwords: Map<string, string> | undefined;

/** One foreign word heard as several: "lock smith", "ca ra tê". */
export function splitWord(
  words: readonly Word[],
  from: number,
  spans: readonly Span[],
): [size: number, word: string] | undefined {
  loanwords ??= new Map(
    [...lexicon().subjects.values()]
      .flat()
      .flatMap(({ spellings }) =>
        spellings.filter(({ plain, isSyllable }) => !isSyllable && plain.length > 5),
      )
      .map(({ plain }) => [evened(plain), plain]),
  );
  for (let to = Math.min(from + 4, words.length); to > from + 1; to--) {
    const heard = words
      .slice(from, to)
      .map(({ spelling }) => spelling.plain)
      .join("");
    const word = loanwords.get(evened(heard));
    const isKnownPhrase = spans.some((span) => lengthOf(span) > 1 && overlaps(span, { from, to }));
    if (word && !isKnownPhrase) return [to - from, word];
  }
  return undefined;
}

const SAME_SOUND: Record<string, string> = {
  ph: "f",
  gh: "g",
  ck: "c",
  k: "c",
  x: "s",
  z: "s",
  y: "i",
};

function evened(word: string): string {
  return word
    .replace(/ph|gh|ck|[kxzy]/g, (letters) => SAME_SOUND[letters]!)
    .replace(/(.)\1/g, "$1");
}
