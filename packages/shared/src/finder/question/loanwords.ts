import { lexicon } from "../reading/lexicon";
import { lengthOf, overlaps, type Span } from "../reading/spans";
import { hasAccent, type Spelling, type Word } from "../reading/words";

interface Loanwords {
  bySpelling: Map<string, string>;
  byConsonants: Map<string, string[]>;
}

const MOST_SYLLABLES = 6;
/** Syllables that stand for foreign sounds far more often than for Vietnamese words. */
const FOREIGN_SYLLABLE = /^(?:p(?!h)|[zj]|(?:[cgltxđ]|ph)[ơờ]$|(?:nơ|sờ|sần|sừn|xần|ri)$)/;
const VOWEL_FIRST = /^[aeiou]/;

let loanwords: Loanwords | undefined;

/** One foreign word heard as several: "lock smith", "ca ra tê", "phô tô gráp phơ". */
export function splitWord(
  words: readonly Word[],
  from: number,
  spans: readonly Span[],
): [size: number, word: string] | undefined {
  loanwords ??= indexLoanwords();
  for (let to = Math.min(from + MOST_SYLLABLES, words.length); to > from + 1; to--) {
    if (spans.some((span) => lengthOf(span) > 1 && overlaps(span, { from, to }))) continue;
    const heard = words.slice(from, to);
    const joined = heard.map(({ spelling }) => spelling.plain).join("");
    const word =
      loanwords.bySpelling.get(evened(joined)) ??
      soundedOut(heard, loanwords) ??
      misdivided(heard, loanwords);
    if (word) return [to - from, word];
  }
  return undefined;
}

/** Vowels change when English is written the Vietnamese way, but the consonants mostly stay. */
function soundedOut(heard: readonly Word[], { byConsonants }: Loanwords): string | undefined {
  if (heard.some(({ written }) => written.length > 5)) return undefined;
  if (!heard.some(({ spelling }) => spelling.isSyllable && FOREIGN_SYLLABLE.test(spelling.exact)))
    return undefined;
  const joined = heard.map(({ spelling }) => spelling.plain.replace(/ch$/, "c")).join("");
  const consonants = consonantsOf(joined);
  if (consonants.length < 3 || consonants.length + heard.length < 6) return undefined;
  const sameStart = (word: string): number =>
    [...evened(word), ""].findIndex((letter, at) => letter !== evened(joined)[at]);
  const rankOf = (word: string): number => sameStart(word) + Number(lexicon().tradeWords.has(word));
  return byConsonants
    .get(consonants)
    ?.filter((word) => VOWEL_FIRST.test(word) === VOWEL_FIRST.test(joined))
    .sort((a, b) => rankOf(b) - rankOf(a))[0];
}

/** "Fume migation": the pieces are no words, and together they sound like one. */
function misdivided(heard: readonly Word[], { byConsonants }: Loanwords): string | undefined {
  const pieces = heard.map(({ spelling }) => spelling);
  const isNoWord = ({ plain, isSyllable }: Spelling): boolean =>
    !isSyllable && !lexicon().vocabulary.has(plain);
  if (pieces.length > 3 || !pieces.some(isNoWord) || pieces.some(hasAccent)) return undefined;
  const joined = pieces.map(({ plain }) => plain).join("");
  const consonants = consonantsOf(asSpoken(joined));
  if (consonants.length < 5 || consonants === consonantsOf(asSpoken(pieces[0]!.plain)))
    return undefined;
  return byConsonants.get(consonants)?.find((word) => word.startsWith(joined.slice(0, 3)));
}

function indexLoanwords(): Loanwords {
  const foreign = new Set(
    [...lexicon().subjects.values()]
      .flat()
      .flatMap(({ spellings }) =>
        spellings.filter(({ plain, isSyllable }) => !isSyllable && plain.length > 5),
      )
      .map(({ plain }) => plain),
  );
  const index: Loanwords = { bySpelling: new Map(), byConsonants: new Map() };
  for (const word of foreign) {
    index.bySpelling.set(evened(word), word);
    const key = consonantsOf(asSpoken(word));
    if (!index.byConsonants.get(key)?.push(word)) index.byConsonants.set(key, [word]);
  }
  return index;
}

function asSpoken(english: string): string {
  return english
    .replace(/c(?=[eiy])|t(?=io)/g, "s")
    .replace(/(?<=[aeiou])x/g, "cs")
    .replace(/(?<=[aeiou])(?:r(?![aeiouy])|gh)/g, "")
    .replace(/(?<=i)st$/, "t");
}

function consonantsOf(word: string): string {
  return evened(word.replace(/n[gh]/g, "n"))
    .replace(/[aeiouwh]/g, "")
    .replace(/(.)\1+/g, "$1");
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
