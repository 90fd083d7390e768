import SearchableMap from "minisearch/SearchableMap";
import { lexicon } from "../reading/lexicon";
import { covers, findSpans, isA, lengthOf, type Span } from "../reading/spans";
import { isCapitalised, type Speller, type Word } from "../reading/words";
import { splitWord } from "./loanwords";

/** Letters as Vietnamese speakers say them, in their own alphabet or the English one. */
const LETTERS: Record<string, string> = {
  a: "a",
  ây: "a",
  ai: "i",
  đi: "d",
  vi: "v",
  be: "b",
  xe: "c",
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

/** In a longer one, an unknown word is mostly a real word: "properly" is not "property". */
const SHORT_QUESTION = 3;

const VERBS = ["sửa", "bán", "dạy", "lắp", "chụp", "trồng", "nuôi"];

/** English joins a thing to its trade: "shoemaker", "pawnshop". */
const COMPOUND =
  /^([a-z]{3,})(maker|making|shop|store|seller|builder|keeper|smith|monger|master|work|bug)$/;

/** Repairs what dictation and hasty typing do to whole words. */
export function tidied(
  words: readonly Word[],
  speller: Speller,
  isInRecords: (word: Word) => boolean,
): Word[] {
  const { vocabulary } = lexicon();
  const spans = findSpans(words, false);
  const result: Word[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at]!;
    const [size, written] = spelledOut(words, at) ??
      splitWord(words, at, spans) ?? [1, word.written];
    const joined = { ...word, written, spelling: speller(written) };
    if (size > 1 && (vocabulary.has(joined.spelling.plain) || isInRecords(joined))) {
      result.push(joined);
      at += size;
    } else {
      const isName = isCapitalised(word) && at > 0;
      const verb = misheardVerb(words, at, spans, speller);
      const meant = word.spelling.isSyllable || isName ? [] : meantBy(word, words.length);
      const known = meant.map((text) => ({
        ...word,
        written: meant.length > 1 ? text : word.written,
        spelling: speller(text),
      }));
      result.push(...(known.length > 0 && !isInRecords(word) ? known : [verb ?? word]));
      at++;
    }
  }
  return result;
}

/** Between "ai" and a thing stands a verb, so "ai sữa điện thoại" asks for no milk. */
function misheardVerb(
  words: readonly Word[],
  at: number,
  spans: readonly Span[],
  speller: Speller,
): Word | undefined {
  const word = words[at]!;
  if (word.isBare || (at > 0 && isCapitalised(word))) return undefined;
  if (at > 0 && !spans.some((span) => span.to === at && isA(span, "@beforeVerb"))) return undefined;
  const spelling = VERBS.map(speller).find(({ sound }) => sound === word.spelling.sound);
  const isVerbsPlace =
    spelling &&
    spans.some((span) => span.from === at + 1 && span.phrase.isContent) &&
    !spans.some((span) => covers(span, at) && (lengthOf(span) > 1 || isA(span, "@filler")));
  return isVerbsPlace ? { ...word, spelling } : undefined;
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
  return letters.length > 2 || letters === "it"
    ? [letters.length, letters.toUpperCase()]
    : undefined;
}

/** The known words that an unknown one stands for, if any. */
function meantBy({ spelling: { plain } }: Word, questionLength: number): string[] {
  const { vocabulary, tradeWords } = lexicon();
  if (plain.length < 5 || plain.length > 24 || vocabulary.has(plain) || plain.endsWith("ly"))
    return [];
  const [, thing = "", doer = ""] = COMPOUND.exec(plain) ?? [];
  if (vocabulary.has(thing)) return [thing, doer];
  return nearestKnown(plain, questionLength > SHORT_QUESTION ? tradeWords : vocabulary.keys());
}

/** A long word a letter or two away from a known one: "acountant". */
function nearestKnown(word: string, among: Iterable<string>): string[] {
  const alike = [...among].filter(
    (known) => known.length > 5 && known.startsWith(word.slice(0, word.length > 7 ? 2 : 3)),
  );
  const near = SearchableMap.from(alike.map((known) => [known, true])).fuzzyGet(
    word,
    word.length > 10 ? 3 : word.length > 7 ? 2 : 1,
  );
  return [...near]
    .sort((a, b) => a[1][1] - b[1][1])
    .slice(0, 1)
    .map(([known]) => known);
}
