import { accentedWords, foldedWords } from "./text";

/**
 * Makes a search over immutable records. Each typed word must start a word of the record, whatever
 * its case and accents. Records that have the typed accents come first; otherwise order is kept.
 */
export function createSearch<T extends object>(
  textOf: (record: T) => (string | null | undefined)[],
): (records: readonly T[], query: string) => readonly T[] {
  const folded = memoizedWords((record: T) => foldedWords(textOf(record).join(" ")));
  const accented = memoizedWords((record: T) => accentedWords(textOf(record).join(" ")));

  /** One more letter can only narrow what the last search of a list found. */
  const latest = new WeakMap<readonly T[], { typed: string; matches: readonly T[] }>();

  return (records, query) => {
    const typed = foldedWords(query);
    if (typed.length === 0) return records;
    const before = latest.get(records);
    const candidates = before && typed.join().startsWith(before.typed) ? before.matches : records;
    const matches = candidates.filter(hasWords(folded, typed));
    latest.set(records, { typed: typed.join(), matches });
    const typedAccents = accentedWords(query);
    if (typedAccents.join() === typed.join()) return matches;
    const isExact = hasWords(accented, typedAccents);
    const exact: T[] = [];
    const others: T[] = [];
    for (const record of matches) (isExact(record) ? exact : others).push(record);
    return exact.concat(others);
  };
}

function hasWords<T>(wordsOf: (record: T) => string, words: string[]): (record: T) => boolean {
  const starts = words.map((word) => ` ${word}`);
  return (record) => {
    const text = wordsOf(record);
    for (const start of starts) if (!text.includes(start)) return false;
    return true;
  };
}

function memoizedWords<T extends object>(split: (record: T) => string[]): (record: T) => string {
  const cache = new WeakMap<T, string>();
  return (record) => {
    let words = cache.get(record);
    if (words === undefined) cache.set(record, (words = ` ${split(record).join(" ")}`));
    return words;
  };
}
