import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { endOf, findHits, type Hit, startOf } from "../reading/hits";
import { listOf } from "../reading/lexicon";
import { covers, isA } from "../reading/spans";
import { type Draft, follows, isOpen, spansOf } from "./draft";

export interface Wants {
  /** The cues that say who is wanted, best first. */
  main: Hit[];
  /** How well each trade answers the question, from 0 to 1. */
  weights: Map<string, number>;
  /** Other trades that the question mentions. They only raise a rank. */
  context: Hit[];
}

const KIND_SCORE = { names: 3, needs: 2.7, topics: 2 };
const RELATED_WEIGHT = 0.6;

export function hitsOf(draft: Draft): Hit[] {
  const usable = draft.spans.filter((span) => span.phrase.isContent && isOpen(draft, span));
  return findHits(draft.words, draft.spans, usable, { withNeeds: true, slack: 0 }).filter(
    (hit) => hit.gap < 12 && !(hit.size === 1 && isFillerToo(draft, hit)),
  );
}

/** A question often names several trades: in "mở nhà hàng, cần người vẽ logo" only one is wanted. */
export function wantsOf(draft: Draft): Wants {
  const hits = hitsOf(draft);
  const scores = new Map(hits.map((hit) => [hit, scoreOf(hit, hits, draft)]));
  const ranked = hits.sort((a, b) => scores.get(b)! - scores.get(a)!);
  const [top] = ranked;
  if (!top) return { main: [], weights: new Map(), context: [] };

  const narrower = ranked.filter(
    (hit) =>
      hit.cue.trade !== top.cue.trade &&
      lineageOf(hit.cue.trade).has(top.cue.trade) &&
      scores.get(hit)! > 0.5,
  );
  const best = narrower[0] ?? top;
  const main = (narrower.length > 0 ? narrower : ranked).filter(
    (hit) =>
      hit === best ||
      isAlternative(hit, best, draft) ||
      (!lineageOf(best.cue.trade).has(hit.cue.trade) &&
        !TRADES[hit.cue.trade]?.kind &&
        scores.get(best)! - scores.get(hit)! <
          (hit.cue.kind === "needs" && best.cue.kind !== "names" ? 1.5 : 0.35)),
  );
  const weights = new Map<string, number>();
  function want(trade: string, weight: number): void {
    weights.set(trade, Math.max(weight, weights.get(trade) ?? 0));
  }
  for (const hit of main) {
    const isEqual = isAlternative(hit, best, draft) && hit.cue.kind === best.cue.kind;
    const weight = hit === best || isEqual ? 1 : 0.75;
    want(hit.cue.trade, weight);
    for (const trade of listOf(TRADES[hit.cue.trade]?.or)) want(trade, weight * RELATED_WEIGHT);
  }
  // "Luật sư" was asked for by name, so the speciality that the problem suggests only ranks them.
  if (best !== top && !TRADES[top.cue.trade]?.kind && best.cue.kind !== "names")
    want(top.cue.trade, 0.5);
  return {
    main,
    weights,
    context: ranked.filter(
      (hit) => !weights.has(hit.cue.trade) || weights.get(hit.cue.trade)! < 0.7,
    ),
  };
}

function isFillerToo(draft: Draft, { subject }: Hit): boolean {
  return draft.spans.some(
    (span) =>
      isA(span, "@filler") &&
      covers(span, subject.from) &&
      (span.to - span.from > 1 || subject.likeness === "guess" || span.likeness === "guess"),
  );
}

function isAlternative(hit: Hit, best: Hit, draft: Draft): boolean {
  if (startOf(hit) === startOf(best) && endOf(hit) === endOf(best)) return true;
  const [first, second] = startOf(hit) < startOf(best) ? [hit, best] : [best, hit];
  return spansOf(draft, "@or").some(
    (span) => span.from === endOf(first) && startOf(second) - span.to < 2,
  );
}

function scoreOf(hit: Hit, hits: readonly Hit[], draft: Draft): number {
  const kind = TRADES[hit.cue.trade]?.kind;
  const [start, end] = [startOf(hit), endOf(hit)];
  let score = KIND_SCORE[hit.cue.kind] + Math.min(hit.size, 5) * 0.15 - hit.gap * 0.06;
  if (kind) score -= kind === "tie" ? 3 : 1.2;
  if (hit.spans.some((span) => span.likeness === "slip")) score -= 1.2;
  if (hit.size === 1 && hit.subject.likeness === "guess") score -= 0.5;

  const specific = hits.filter((other) => !TRADES[other.cue.trade]?.kind);
  const isRequested = spansOf(draft, "@request").some(
    (request) =>
      request.from <= start &&
      start - request.to < 7 &&
      draft.words[request.from]!.clause === draft.words[start]!.clause &&
      !specific.some(
        (other) =>
          startOf(other) >= request.to && endOf(other) <= start && other.cue.kind !== "topics",
      ),
  );
  if (isRequested) score += 1.1;
  const isPurpose = spansOf(draft, "@purpose").some(
    (span) =>
      span.to <= start &&
      start - span.to < 3 &&
      specific.some((other) => endOf(other) <= span.from),
  );
  if (isPurpose) score -= 1;
  const isOwn =
    follows(draft, start, "@owner") || spansOf(draft, "@mine").some((span) => span.from === end);
  if (isOwn && hit.cue.kind !== "needs") score -= 1.2;
  return score;
}
