import { endOf, findHits, startOf } from "../reading/hits";
import { findSpans, isA, type Range } from "../reading/spans";
import type { Word } from "../reading/words";

/** A speaker takes back the trade or place just said: "tìm luật sư, à không, kế toán ở Huế". */
export function withoutRetracted(words: Word[]): Word[] {
  const spans = findSpans(words, false);
  const marker = spans.findLast((span) => isA(span, "@correction") && span.to < words.length);
  if (!marker) return words;
  const usable = spans.filter(({ phrase }) => phrase.isContent);
  const said: Range[] = [
    ...findHits(words, spans, usable, { allowsNeed: () => true, slack: 0 }).map((hit) => ({
      from: startOf(hit),
      to: endOf(hit),
    })),
    ...usable.filter(({ phrase }) => phrase.place),
  ];
  const starts = said.flatMap(({ from, to }) =>
    to <= marker.from && marker.from - to < 2 ? from : [],
  );
  if (starts.length === 0) return words;
  const kept = words.slice(0, Math.min(...starts));
  // The correction takes the place of what it corrects, in the same clause.
  const clause = words[kept.length]!.clause;
  return [...kept, ...words.slice(marker.to).map((word) => ({ ...word, clause }))];
}
