import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { endOf, type Hit, hitCovers, startOf } from "../reading/hits";
import { listOf } from "../reading/lexicon";
import { isA, isWithin } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import { type ScoredHit, scoredHitsOf } from "./cues";
import { type Draft, spansOf } from "./draft";
import { type Chunk, chunksOf } from "./leftovers";
import { weighStory } from "./story";

export interface Wants {
  /** The question tells a problem instead of naming who is wanted. */
  isStory: boolean;
  /** The trades that are wanted, best first. */
  trades: string[];
  /** How well each of them, and each that can stand in, answers the question: from 0 to 1. A 0 rules a trade out. */
  weights: Map<string, number>;
  /** The cues that say who is wanted, best first. */
  main: Hit[];
  /** Other trades that the question mentions. They only raise a rank. */
  context: Hit[];
}

const STAND_IN_WEIGHT = 0.6;
/** With this many other telling words, a trade that nobody asked for is only a part of the story. */
const LONG_STORY = 8;

export function wantsOf(draft: Draft): Wants {
  const hits = scoredHitsOf(draft);
  const story = tellsAStory(draft, hits) ? weighStory(draft, hits) : undefined;
  if (story && (story.size > 0 || hits.length === 0)) {
    const main = hits.filter(({ cue }) => (story.get(cue.trade) ?? 0) > 0.7);
    return {
      isStory: true,
      trades: [...story.keys()],
      weights: withStandIns(story),
      main,
      context: [],
    };
  }
  const [top] = hits;
  const main = top ? mainHits(hits, top, draft) : [];
  const asked = new Map<string, number>();
  for (const hit of main) {
    const isEqual = hit.cue.kind === main[0]!.cue.kind && isAlternative(hit, main[0]!, draft);
    if (!asked.has(hit.cue.trade)) asked.set(hit.cue.trade, isEqual ? 1 : 0.75);
  }
  const weights = withoutSiblings(withStandIns(asked), asked);
  // "Luật sư" was asked for by name, so the speciality that the rest suggests only ranks them.
  if (
    top &&
    !weights.has(top.cue.trade) &&
    !TRADES[top.cue.trade]?.kind &&
    main[0]?.cue.kind !== "names"
  ) {
    weights.set(top.cue.trade, 0.5);
  }
  const context = hits.filter(({ cue }) => !asked.has(cue.trade));
  return { isStory: false, trades: [...asked.keys()], weights, main, context };
}

function tellsAStory(draft: Draft, hits: readonly ScoredHit[]): boolean {
  const [top] = hits;
  const said = hits.filter((hit) => hit === top || TRADES[hit.cue.trade]?.kind === "tie");
  const rest = chunksOf(draft, (index) => said.some((hit) => hitCovers(hit, index)));
  const size = rest.reduce((sum, { words }) => sum + words.length, 0);
  if (top?.isIncidental || (top && !top.isRequested && size >= LONG_STORY)) return true;
  if (top && !TRADES[top.cue.trade]?.kind) {
    const isTold = size > 1 || spansOf(draft, "@broken").length > 0;
    return top.cue.kind === "needs" || (top.cue.kind === "topics" && !top.isRequested && isTold);
  }
  if (
    top &&
    TRADES[top.cue.trade]?.kind === "broad" &&
    (top.isRequested || rest.every(({ words }) => words.every(isCapitalised))) &&
    rest.every(({ from }) => from >= endOf(top)) &&
    size < 4
  )
    return false;
  // "Cần làm hồ sơ năng lực" asks for a thing, where "ai" and "tìm" ask for a person.
  const isAskedOutright = spansOf(draft, "@request").some(
    (span) => span.to <= (rest[0]?.from ?? 0) && !isA(span, "@need"),
  );
  if (!top && rest.length > 0 && rest.every((chunk) => isAllClues(chunk, draft))) return true;
  // "Ai làm …" names a trade, even one that the tables lack.
  if (isAskedOutright && rest[0]?.isObject && size < 6) return false;
  return isAskedOutright
    ? size > 3 || rest.length > 1
    : size > 0 && draft.isTaken.filter((isTaken) => !isTaken).length > 3;
}

/** "Who makes signs" names no trade, but has no word that is not a clue to one. */
function isAllClues(chunk: Chunk, draft: Draft): boolean {
  const isForeign = chunk.words.every((word) => !word.spelling.isSyllable && !isCapitalised(word));
  const clues = draft.spans.filter(({ phrase, likeness }) => phrase.clues && likeness !== "slip");
  if (isForeign) return isWithin(chunk, clues);
  return (
    chunk.isObject && clues.some((span) => span.phrase.clues!.size === 1 && isWithin(chunk, [span]))
  );
}

/** The best cue, or the speciality of it that the question also gives, with its equals. */
function mainHits(hits: readonly ScoredHit[], top: ScoredHit, draft: Draft): ScoredHit[] {
  const narrower = hits.filter(
    ({ cue, score }) =>
      cue.trade !== top.cue.trade && lineageOf(cue.trade).has(top.cue.trade) && score > 0.5,
  );
  const best = narrower[0] ?? top;
  return (narrower.length > 0 ? narrower : hits).filter((hit) => {
    if (isAlternative(hit, best, draft)) return true;
    const isVaguer = lineageOf(best.cue.trade).has(hit.cue.trade) || TRADES[hit.cue.trade]?.kind;
    const margin = hit.cue.kind === "needs" && best.cue.kind !== "names" ? 1.5 : 0.35;
    return !isVaguer && best.score - hit.score < margin;
  });
}

function isAlternative(hit: Hit, best: Hit, draft: Draft): boolean {
  if (startOf(hit) === startOf(best) && endOf(hit) === endOf(best)) return true;
  const [first, second] = startOf(hit) < startOf(best) ? [hit, best] : [best, hit];
  return spansOf(draft, "@or").some(
    (span) => span.from === endOf(first) && startOf(second) - span.to < 2,
  );
}

function withStandIns(asked: ReadonlyMap<string, number>): Map<string, number> {
  const weights = new Map(asked);
  for (const [trade, weight] of asked) {
    for (const other of listOf(TRADES[trade]?.or)) {
      weights.set(other, Math.max(weight * STAND_IN_WEIGHT, weights.get(other) ?? 0));
    }
  }
  return weights;
}

/** A packaging firm may stand in for a bottle supplier, but one known for cartons may not. */
function withoutSiblings(
  weights: Map<string, number>,
  asked: ReadonlyMap<string, number>,
): Map<string, number> {
  const parents = [...asked.keys()]
    .flatMap((trade) => listOf(TRADES[trade]?.is))
    .filter((parent) => !asked.has(parent) && !TRADES[parent]?.isOneProfession);
  for (const [id, trade] of Object.entries(TRADES)) {
    if (!weights.has(id) && parents.includes(trade.is ?? "") && weights.has(trade.is!))
      weights.set(id, 0);
  }
  return weights;
}
