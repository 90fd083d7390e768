import SearchableMap from "minisearch/SearchableMap";
import { lexicon } from "../reading/lexicon";
import { findSpans, lengthOf, overlaps, type Span } from "../reading/spans";
import { isCapitalised, type Speller, type Word } from "../reading/words";

/** Letters as Vietnamese speakers say them, in their own alphabet or the English one. */
const LETTERS: Record<string, string> = {
  a: "a",
  bê: "b",
  bi: "b",
  xê: "c",
  cê: "c",
  xi: "c",
  dê: "d",
  đê: "đ",
  e: "e",
  ép: "f",
  gờ: "g",
  giê: "g",
  hát: "h",
  hắt: "h",
  ca: "k",
  lờ: "l",
  mờ: "m",
  nờ: "n",
  o: "o",
  pê: "p",
  pi: "p",
  quy: "q",
  rờ: "r",
  ét: "s",
  tê: "t",
  ti: "t",
  u: "u",
  vê: "v",
  ích: "x",
  ít: "x",
};

/** Repairs what dictation and hasty typing do to whole words. */
export function tidied(
  words: readonly Word[],
  speller: Speller,
  isInRecords: (word: Word) => boolean,
): Word[] {
  const { vocabulary } = lexicon();
  const phrases = findSpans(words, false).filter((span) => lengthOf(span) > 1);
  const result: Word[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at]!;
    const [size, written] = spelledOut(words, at) ??
      splitWord(words, at, phrases) ?? [1, word.written];
    const joined = { ...word, written, spelling: speller(written) };
    if (size > 1 && (vocabulary.has(joined.spelling.plain) || isInRecords(joined))) {
      result.push(joined);
      at += size;
    } else {
      const isName = isCapitalised(word) && at > 0;
      const meant =
        word.spelling.isSyllable || isName ? undefined : nearestKnown(word.spelling.plain);
      result.push(meant && !isInRecords(word) ? { ...word, spelling: speller(meant) } : word);
      at++;
    }
  }
  return result;
}

let loanwords: Map<string, string> | undefined;

/** One word heard as several: "lock smith", "ca ra tê". */
function splitWord(
  words: readonly Word[],
  at: number,
  phrases: readonly Span[],
): [size: number, word: string] | undefined {
  loanwords ??= new Map(
    [...lexicon().subjects.values()]
      .flat()
      .flatMap(({ spellings }) =>
        spellings.filter(({ plain, isSyllable }) => !isSyllable && plain.length > 5),
      )
      .map(({ plain }) => [heardAs(plain), plain]),
  );
  for (let to = Math.min(at + 4, words.length); to > at + 1; to--) {
    const word = loanwords.get(
      heardAs(
        words
          .slice(at, to)
          .map(({ spelling }) => spelling.plain)
          .join(""),
      ),
    );
    if (word && !phrases.some((span) => overlaps(span, { from: at, to }))) return [to - at, word];
  }
  return undefined;
}

function heardAs(word: string): string {
  return word
    .replace(/ph/g, "f")
    .replace(/gh/g, "g")
    .replace(/c?k/g, "c")
    .replace(/x/g, "s")
    .replace(/y/g, "i")
    .replace(/(.)\1/g, "$1");
}

function spelledOut(
  words: readonly Word[],
  at: number,
): [size: number, letters: string] | undefined {
  let letters = "";
  for (const { written } of words.slice(at)) {
    const name = written.toLowerCase().normalize();
    const letter = name.length === 1 ? name : Object.hasOwn(LETTERS, name) && LETTERS[name];
    if (!letter) break;
    letters += letter;
  }
  return letters.length > 2 ? [letters.length, letters.toUpperCase()] : undefined;
}

/** A long word a letter or two away from a known one: "acountant". */
function nearestKnown(word: string): string | undefined {
  const { vocabulary } = lexicon();
  if (word.length < 5 || word.length > 24 || vocabulary.has(word)) return undefined;
  const alike = [...vocabulary].filter(
    (known) => known.length > 5 && known.startsWith(word.slice(0, word.length > 7 ? 2 : 3)),
  );
  const near = SearchableMap.from(alike.map((known) => [known, true])).fuzzyGet(
    word,
    word.length > 10 ? 3 : word.length > 7 ? 2 : 1,
  );
  return [...near].sort((a, b) => a[1][1] - b[1][1])[0]?.[0];
}
