import { isA, isWithin, overlaps, type Range } from "../reading/spans";
import { usageOf } from "../reading/usage";
import { isCapitalised } from "../reading/words";
import { type Draft, isOpen } from "./draft";

/** Words of a question that a trade's phrases also use, though none of those phrases is there. */
export interface Hint {
  trade: string;
  range: Range;
  /** 1 for a word that one trade alone uses. */
  strength: number;
}

const PAIR_STRENGTH = 1.2;

/** Problems are told in endless ways, but mostly with the words of the ways that the tables know. */
export function hintsOf(draft: Draft): Hint[] {
  const fillers = draft.spans.filter((span) => isA(span, "@filler"));
  return draft.words.flatMap(({ spelling }, from) => {
    const [word, pair] = [
      { from, to: from + 1 },
      { from, to: from + 2 },
    ];
    // "The roof" says no more than "roof", but "con dấu" is not "dấu".
    const next = draft.words[from + 1]?.spelling;
    const isEnglish = !spelling.isSyllable || !next?.isSyllable;
    const isPadded = isEnglish && fillers.some((filler) => overlaps(filler, pair));
    return [
      ...(isWithin(word, fillers) ? [] : hintsAt(draft, word, 1)),
      ...(isPadded ? [] : hintsAt(draft, pair, PAIR_STRENGTH)),
    ];
  });
}

function hintsAt(draft: Draft, range: Range, strength: number): Hint[] {
  if (range.to > draft.words.length || !isOpen(draft, range)) return [];
  const words = draft.words.slice(range.from, range.to);
  // A name means nothing: "Hậu" is no hint at "hậu môn".
  if (range.from > 0 && words.every((word) => isCapitalised(word) && word.spelling.isSyllable))
    return [];
  const run = words.map(({ spelling }) => spelling);
  const usage = [...usageOf(run, draft.words[range.from]!.isBare)];
  const total = usage.reduce((sum, [, count]) => sum + Math.sqrt(count), 0);
  return usage.map(([trade, count]) => ({
    trade,
    range,
    strength: strength * Math.sqrt(Math.sqrt(count) / total),
  }));
}
