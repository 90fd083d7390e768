import { lexicon } from "./lexicon";
import type { Spelling } from "./words";

/** For each trade, how many of its phrases hold these words in a row. */
export function usageOf(run: readonly Spelling[], isBare: boolean): Map<string, number> {
  const form = isBare ? "plain" : "exact";
  const counts = new Map<string, number>();
  for (const { spellings, trades } of lexicon().vocabulary.get(run[0]!.plain) ?? []) {
    const holdsRun = spellings.some((_, from) =>
      run.every((word, at) => spellings[from + at]?.[form] === word[form]),
    );
    if (holdsRun) for (const trade of trades) counts.set(trade, (counts.get(trade) ?? 0) + 1);
  }
  return counts;
}
