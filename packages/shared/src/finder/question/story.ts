import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import {
  covers,
  isA,
  lengthOf,
  overlaps,
  type Range,
  readingsOf,
  type Span,
  standsAlone,
} from "../reading/spans";
import type { ScoredHit } from "./cues";
import { type Draft, follows, isOpen, spansOf } from "./draft";
import { hintsOf } from "./hints";
import { withRegister } from "./register";

/** One clue that few trades share, or two weak ones. */
const LEAST_SCORE = 0.85;
const LEAST_SHARE_OF_BEST = 0.42;
/** Words that already made a cue or a clue count for less as hints. */
const SAID_BEFORE = 0.5;
/** A story ends on what is needed. */
const TURN_BONUS = 0.5;

interface Tally {
  score: number;
  counted: Range[];
}

/** Lets every cue, clue and hint of a told problem vote. Returns weights from 1 down, best first. */
export function weighStory(draft: Draft, hits: readonly ScoredHit[]): Map<string, number> {
  const tallies = new Map<string, Tally>();
  function vote(trade: string, spans: readonly Range[], first: number, later: number): void {
    const tally = tallies.get(trade) ?? { score: 0, counted: [] };
    if (tally.counted.some((range) => overlaps(range, spans[0]!))) return;
    tally.score += tally.counted.length === 0 ? first : later;
    tally.counted.push(...spans);
    tallies.set(trade, tally);
  }

  for (const { cue, spans, size, score, isRequested, isIncidental } of hits) {
    // Whoever tells of the trouble, or has it, is not its answer.
    if (isIncidental && cue.kind === "names" && hits.some((other) => other.cue.kind === "needs"))
      continue;
    if (size === 1 && isInLongerClue(draft, spans[0]!)) continue;
    const isPassedOver =
      !isRequested && hits.some((other) => other.isRequested && !TRADES[other.cue.trade]?.kind);
    const isThing = cue.kind === "topics" && !isRequested;
    const first =
      score +
      (isThing ? standingOf(draft, spans[0]!) : 0) +
      (isAfterTurn(draft, spans) ? TURN_BONUS : 0);
    if (TRADES[cue.trade]?.kind !== "tie")
      vote(cue.trade, spans, first - (isPassedOver ? 0.6 : 0), 0.9);
  }
  for (const span of cluesOf(draft)) {
    const { clues } = span.phrase;
    const isTelling = lengthOf(span) > 1 || !draft.words[span.from]!.spelling.isSyllable;
    const isStressed = isWished(draft, span) || follows(draft, span.from, "@suffers");
    const weight =
      ((isTelling ? 1.35 : 0.8) * (isStressed ? 1.5 : 1)) /
      clues!.size ** 0.2 /
      readingsOf(span, draft.spans) ** 0.3;
    for (const [trade, strength] of clues!)
      vote(trade, [span], weight * strength, weight * strength);
  }
  for (const { trade, range, strength } of hintsOf(draft)) {
    if (TRADES[trade]?.kind) continue;
    const tally = tallies.get(trade) ?? { score: 0, counted: [] };
    const isCounted = tally.counted.some((counted) => covers(counted, range.from));
    tally.score += strength * (isCounted ? SAID_BEFORE : 1);
    tallies.set(trade, tally);
  }
  const totals = [...tallies].map(([trade, { score }]): [string, number] => {
    const isNamedBroadly = hits.some(
      ({ cue }) => cue.trade !== trade && lineageOf(trade).has(cue.trade),
    );
    return [trade, score + (isNamedBroadly ? 0.8 : 0)];
  });
  const scores = [...withRegister(draft, new Map(totals))].sort((a, b) => b[1] - a[1]);
  const [bestTrade = "", best = 0] = scores[0] ?? [];
  const least = Math.max(LEAST_SCORE, best * LEAST_SHARE_OF_BEST);
  return new Map(
    scores
      // "Đau răng, cần bác sĩ" wants a dentist, not any doctor.
      .filter(([trade, score]) => score >= least && (trade === bestTrade || !TRADES[trade]?.kind))
      .map(([trade, score]) => [trade, score / best]),
  );
}

/** A thing that is lacking answers the problem; one that is only mentioned seldom does. */
function standingOf(draft: Draft, thing: Range): number {
  if (follows(draft, thing.from, "@missing")) return 1.2;
  if (isWished(draft, thing) || isInTrouble(draft, thing)) return 0;
  return isSetting(draft, thing) ? -1.45 : -0.8;
}

function isAfterTurn(draft: Draft, spans: readonly Range[]): boolean {
  return spansOf(draft, "@turn").some(({ to }) => to > 2 && spans.every(({ from }) => from >= to));
}

function isInTrouble(draft: Draft, thing: Range): boolean {
  return (
    !isSetting(draft, thing) &&
    spansOf(draft, "@broken").some(({ from }) => from >= thing.to && from - thing.to < 2)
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
        lengthOf(span) > 1 ||
        (standsAlone(span, draft.spans) &&
          !isInLongerClue(draft, span) &&
          !isCommonWord(draft, span)),
    )
    .sort((a, b) => lengthOf(b) - lengthOf(a));
}

/** "Sữa" in "ọc sữa" is no clue to a dairy. */
function isInLongerClue(draft: Draft, span: Span): boolean {
  return draft.spans.some(
    (other) =>
      other.phrase.clues &&
      other.likeness !== "slip" &&
      lengthOf(other) > 1 &&
      overlaps(other, span),
  );
}

/** Without accents, "tim" is far more often "tìm" than the heart. */
function isCommonWord(draft: Draft, span: Span): boolean {
  const groups = draft.words[span.from]!.isBare ? ["@at", "@filler", "@request"] : ["@at"];
  return draft.spans.some(
    (other) => overlaps(other, span) && groups.some((group) => isA(other, group)),
  );
}
