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

  return (records, query) => {
    const typed = foldedWords(query);
    if (typed.length === 0) return records;
    const matches = records.filter(hasWords(folded, typed));
    const typedAccents = accentedWords(query);
    if (typedAccents.join() === typed.join()) return matches;
    const isExact = hasWords(accented, typedAccents);
    return [...matches.filter(isExact), ...matches.filter((record) => !isExact(record))];
  };
}

function hasWords<T>(wordsOf: (record: T) => string, words: string[]): (record: T) => boolean {
  const starts = words.map((word) => ` ${word}`);
  return (record) => {
    const text = wordsOf(record);
    return starts.every((start) => text.includes(start));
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
