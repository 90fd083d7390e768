import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { isA, lengthOf, overlaps, type Range, type Span, standsAlone } from "../reading/spans";
import type { ScoredHit } from "./cues";
import { type Draft, isOpen, spansOf } from "./draft";

/** One clue that few trades share, or two weak ones. */
const LEAST_SCORE = 0.68;
const LEAST_SHARE_OF_BEST = 0.35;

interface Tally {
  score: number;
  counted: Range[];
}

/** Lets every cue and clue of a told problem vote. Returns weights from 1 down, best first. */
export function weighStory(draft: Draft, hits: readonly ScoredHit[]): Map<string, number> {
  const tallies = new Map<string, Tally>();
  function vote(trade: string, spans: readonly Range[], first: number, later: number): void {
    const tally = tallies.get(trade) ?? { score: 0, counted: [] };
    if (tally.counted.some((range) => overlaps(range, spans[0]!))) return;
    tally.score += tally.counted.length === 0 ? first : later;
    tally.counted.push(...spans);
    tallies.set(trade, tally);
  }

  for (const { cue, spans, score, isRequested } of hits) {
    // A thing that a story only mentions is often its setting.
    const isPassedOver =
      !isRequested && hits.some((other) => other.isRequested && !TRADES[other.cue.trade]?.kind);
    const isMention = cue.kind === "topics" && !isRequested && !isWished(draft, spans[0]!);
    const first = isMention ? score - (isSetting(draft, spans[0]!) ? 1.45 : 0.8) : score;
    if (TRADES[cue.trade]?.kind !== "tie")
      vote(cue.trade, spans, first - (isPassedOver ? 0.6 : 0), 0.9);
  }
  for (const span of cluesOf(draft)) {
    const { clues } = span.phrase;
    const isTelling = lengthOf(span) > 1 || !draft.words[span.from]!.spelling.isSyllable;
    const weight =
      ((isTelling ? 1.35 : 0.8) * (isWished(draft, span) ? 1.5 : 1)) / clues!.size ** 0.2;
    for (const [trade, strength] of clues!)
      vote(trade, [span], weight * strength, weight * strength);
  }
  const scores = [...tallies].map(([trade, { score }]): [string, number] => {
    const isNamedBroadly = hits.some(
      ({ cue }) => cue.trade !== trade && lineageOf(trade).has(cue.trade),
    );
    return [trade, score + (isNamedBroadly ? 0.8 : 0)];
  });
  scores.sort((a, b) => b[1] - a[1]);
  const [bestTrade = "", best = 0] = scores[0] ?? [];
  const least = Math.max(LEAST_SCORE, best * LEAST_SHARE_OF_BEST);
  return new Map(
    scores
      // "Đau răng, cần bác sĩ" wants a dentist, not any doctor.
      .filter(([trade, score]) => score >= least && (trade === bestTrade || !TRADES[trade]?.kind))
      .map(([trade, score]) => [trade, score / best]),
  );
}

function isSetting(draft: Draft, { from }: Range): boolean {
  return (
    spansOf(draft, "@scene").some((span) => span.from === from) ||
    spansOf(draft, "@setting").some(({ to }) => to <= from && from - to < 2)
  );
}

function isWished(draft: Draft, { from }: Range): boolean {
  return spansOf(draft, "@wish").some(({ to }) => to <= from && from - to < 3);
}

function cluesOf(draft: Draft): Span[] {
  return draft.spans
    .filter((span) => span.phrase.clues && span.likeness !== "slip" && isOpen(draft, span))
    .filter(
      (span) =>
        lengthOf(span) > 1 || (standsAlone(span, draft.spans) && !isCommonWord(draft, span)),
    )
    .sort((a, b) => lengthOf(b) - lengthOf(a));
}

/** Without accents, "tim" is far more often "tìm" than the heart. */
function isCommonWord(draft: Draft, span: Span): boolean {
  const groups = draft.words[span.from]!.isBare ? ["@at", "@filler", "@request"] : ["@at"];
  return draft.spans.some(
    (other) => overlaps(other, span) && groups.some((group) => isA(other, group)),
  );
}
