import { accentedWords, codeWords, foldedWords } from "./text";

/** The records that have the typed accents, and those that match only without them. */
export type Ranked<T> = [exact: readonly T[], others: readonly T[]];

export interface Search<T> {
  (records: readonly T[], query: string): readonly T[];
  ranked(records: readonly T[], query: string): Ranked<T>;
}

const ACCENTS = "[\\u0300-\\u036f]";
const LAST_TONE = /[\u0300\u0301\u0303\u0309\u0323]$/;
const INSIDE_A_WORD = new RegExp(`(?<=(?!${ACCENTS})[\\p{L}\\p{N}\\p{M}]${ACCENTS}*)`, "uy");

interface Typed {
  query: string;
  folded: string;
  /** For each thing typed: its words, and for "30A-123.45" also the one word that they make. */
  patterns: { words: RegExp[]; joined?: RegExp }[];
  /** Undefined if no accent was typed. */
  accented?: RegExp[];
}

/**
 * Makes a search over immutable records. Each typed word must start a word of the record, whatever
 * its case and accents, and a code its prefix and punctuation. Records that have the typed accents come first; otherwise order is kept.
 */
export function createSearch<T extends object>(
  textOf: (record: T) => (string | null | undefined)[],
): Search<T> {
  // The patterns step over accents, since folding every record would take ten times as long.
  const decomposed = memoized((record: T) => {
    const text = textOf(record).join(" ");
    return [text.toLowerCase().normalize("NFD"), ...codeWords(text)].join(" ");
  });
  const accented = memoized((record: T) => ` ${accentedWords(decomposed(record)).join(" ")}`);
  /** One more letter can only narrow what the last search of a list found. */
  const latest = new WeakMap<readonly T[], { folded: string; matches: readonly T[] }>();
  let typed = read("");

  function ranked(records: readonly T[], query: string): Ranked<T> {
    if (typed.query !== query) typed = read(query);
    const { folded, patterns, accented: exactPatterns } = typed;
    if (patterns.length === 0) return [records, []];
    const before = latest.get(records);
    let matches = before && folded.startsWith(before.folded) ? before.matches : records;
    for (const { words, joined } of patterns) {
      matches = matches.filter((record) => {
        const text = decomposed(record);
        return (
          words.every((word) => startsAWord(word, text)) || (joined && startsAWord(joined, text))
        );
      });
    }
    latest.set(records, { folded, matches });
    if (!exactPatterns) return [matches, []];
    const [exact, others]: [T[], T[]] = [[], []];
    for (const record of matches) {
      const words = accented(record);
      (exactPatterns.every((pattern) => pattern.test(words)) ? exact : others).push(record);
    }
    return [exact, others];
  }

  function search(records: readonly T[], query: string): readonly T[] {
    const [exact, others] = ranked(records, query);
    return others.length > 0 ? exact.concat(others) : exact;
  }
  return Object.assign(search, { ranked });
}

function read(query: string): Typed {
  const [words, accented] = [foldedWords(query), accentedWords(query)];
  const patternOf = (word: string): RegExp =>
    new RegExp(
      Array.from(word, (letter) => (letter === "d" ? "[dđ]" : letter)).join(`${ACCENTS}*`),
      "g",
    );
  const tokens = query
    .split(/\s/)
    .map(foldedWords)
    .filter((parts) => parts.length > 0);
  return {
    query,
    folded: tokens.join(" "),
    patterns: tokens.map((parts) => ({
      words: parts.map(patternOf),
      joined: parts.length > 1 ? patternOf(parts.join("")) : undefined,
    })),
    accented: accented.join() === words.join() ? undefined : accented.map(withAccents),
  };
}

/** The tone comes last in an accented word, so the letters yet to be typed go before it. */
function withAccents(word: string): RegExp {
  return new RegExp(` ${word.replace(LAST_TONE, "[^ ]*$&")}`);
}

function startsAWord(pattern: RegExp, text: string): boolean {
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    INSIDE_A_WORD.lastIndex = match.index;
    if (!INSIDE_A_WORD.test(text)) return true;
    pattern.lastIndex = match.index + 1;
  }
  return false;
}

function memoized<T extends object>(make: (record: T) => string): (record: T) => string {
  const cache = new WeakMap<T, string>();
  return (record) => {
    let text = cache.get(record);
    if (text === undefined) cache.set(record, (text = make(record)));
    return text;
  };
}
