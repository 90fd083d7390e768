import { TRADES } from "../knowledge/trades";
import { endOf, findHits, type Hit, startOf } from "../reading/hits";
import { covers, isA, isWithin, lengthOf, type Span } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import { type Draft, follows, isOpen, spansOf } from "./draft";
import { chunksOf } from "./leftovers";

export interface ScoredHit extends Hit {
  /** How likely it is that this cue says who is wanted. */
  score: number;
  /** It follows words such as "tìm" or "who". */
  isRequested: boolean;
}

const KIND_SCORE = { names: 3, needs: 2.7, topics: 2 };

export function hitsOf(draft: Draft): Hit[] {
  const usable = draft.spans.filter((span) => span.phrase.isContent && isOpen(draft, span));
  return findHits(draft.words, draft.spans, usable, { withNeeds: true, slack: 0 }).filter(
    (hit) =>
      hit.gap < 12 && !(hit.size === 1 && (isFillerToo(draft, hit) || isInProperName(draft, hit))),
  );
}

/** Best first. In "mở nhà hàng, cần người vẽ logo" only one of two trades is wanted. */
export function scoredHitsOf(draft: Draft): ScoredHit[] {
  const hits = hitsOf(draft);
  return hits.map((hit) => scored(hit, hits, draft)).sort((a, b) => b.score - a.score);
}

/** A lone word that also reads as grammar or as a verb: "sua" is "sửa" before it is "sữa". */
function isFillerToo(draft: Draft, { subject }: Hit): boolean {
  const groups =
    subject.likeness === "guess" ? ["@filler", "@fix", "@sell", "@teach"] : ["@filler"];
  return draft.spans.some(
    (span) =>
      covers(span, subject.from) &&
      groups.some((group) => isA(span, group)) &&
      (lengthOf(span) > 1 || subject.likeness === "guess"),
  );
}

/** "Kiến" in "Kiến An" is no ant. */
function isInProperName({ words }: Draft, { subject: { from } }: Hit): boolean {
  const isProper = (index: number): boolean =>
    index > 0 &&
    index < words.length &&
    words[index]!.spelling.isSyllable &&
    isCapitalised(words[index]!);
  return isProper(from) && (isProper(from - 1) || isProper(from + 1));
}

function scored(hit: Hit, hits: readonly Hit[], draft: Draft): ScoredHit {
  const kind = TRADES[hit.cue.trade]?.kind;
  const [start, end] = [startOf(hit), endOf(hit)];
  let score = KIND_SCORE[hit.cue.kind] + Math.min(hit.size, 5) * 0.15 - hit.gap * 0.06;
  if (kind) score -= kind === "tie" ? 3 : 1.2;
  if (hit.spans.some((span) => span.likeness === "slip")) score -= 1.2;
  if (hit.size === 1 && hit.subject.likeness === "guess") score -= 0.5;

  if (hit.size === 2 && hit.subject.likeness === "guess" && readsAsGrammar(draft, hit.subject))
    score -= 1.3;

  const specific = hits.filter((other) => !TRADES[other.cue.trade]?.kind);
  const meaningful = chunksOf(draft).flatMap(({ from, words }) => words.map((_, at) => from + at));
  const isRequested = draft.spans.some(
    (request) =>
      isA(request, "@request") &&
      request.likeness !== "slip" &&
      request.from <= start &&
      start - request.to < 7 &&
      meaningful.filter((index) => index >= request.to && index < start).length <
        (hit.cue.kind === "names" ? 4 : 2) &&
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
  return { ...hit, score, isRequested };
}

/** "Ban do" may be "bản đồ", or only "bán đồ". */
function readsAsGrammar(draft: Draft, subject: Span): boolean {
  const common = draft.spans.filter((span) => lengthOf(span) === 1 && isA(span, "@filler"));
  return isWithin(subject, common);
}
