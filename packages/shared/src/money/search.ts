import { readVnd } from "../reading/amounts";
import { createSearch, type Ranked, type Search } from "../search";
import type { Transaction } from "./records";

type Entries = readonly Transaction[];

const byWords = createSearch(({ category, note }: Transaction) => [category, note]);

/** The amount that the whole query or one word of it names, and the words beside it. */
function amountIn(query: string): { fits: (amount: number) => boolean; rest: string } | undefined {
  const words = query.split(/\s+/);
  const named = [query, ...words.filter((word) => /^\d/.test(word))].find(readVnd);
  if (!named) return undefined;
  const value = readVnd(named);
  // "500" is an amount that is still being typed.
  const isStart = /^\d{1,3}$/.test(named);
  return {
    fits: (amount) => (isStart ? String(amount).startsWith(named) : amount === value),
    rest: named === query ? "" : words.filter((word) => word !== named).join(" "),
  };
}

function ranked(entries: Entries, query: string): Ranked<Transaction> {
  const inText = byWords.ranked(entries, query);
  const amount = amountIn(query);
  if (!amount) return inText;
  const inAmount = byWords.ranked(
    entries.filter(({ amountMinor }) => amount.fits(amountMinor)),
    amount.rest,
  );
  const [exact, any] = [
    new Set([inText[0], inAmount[0]].flat()),
    new Set([inText, inAmount].flat(2)),
  ];
  return [
    entries.filter((entry) => exact.has(entry)),
    entries.filter((entry) => any.has(entry) && !exact.has(entry)),
  ];
}

/** Finds words, and an amount however it is typed: "500.000", "500k" or "năm trăm nghìn". */
export const searchTransactions: Search<Transaction> = Object.assign(
  (entries: Entries, query: string) => ranked(entries, query).flat(),
  { ranked },
);

/** Matches are added up, so "ăn" leaves out "An ninh", unless nothing has the typed accents. */
export function closestMatches(found: Entries, query: string): Entries {
  const [exact] = ranked(found, query);
  return exact.length > 0 ? exact : found;
}
