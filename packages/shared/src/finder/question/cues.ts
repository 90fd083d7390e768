import { TRADES } from "../knowledge/trades";
import { areKindred } from "../reading/hierarchy";
import { endOf, findHits, type Hit, hitCovers, startOf } from "../reading/hits";
import { covers, isA, isWithin, lengthOf, type Span } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import { type Draft, follows, isOpen, spansOf } from "./draft";
import { chunksOf } from "./leftovers";

export interface ScoredHit extends Hit {
  /** How likely it is that this cue says who is wanted. */
  score: number;
  /** It follows words such as "tìm" or "who". */
  isRequested: boolean;
  /** It may be only a part of the story, as the bank is in "the bank wants a valuation". */
  isIncidental: boolean;
}

const KIND_SCORE = { names: 3, needs: 2.7, topics: 2 };

export function hitsOf(draft: Draft): Hit[] {
  const usable = draft.spans.filter((span) => span.phrase.isContent && isOpen(draft, span));
  return findHits(draft.words, draft.spans, usable, { allowsNeed: () => true, slack: 0 }).filter(
    (hit) =>
      hit.gap < 12 &&
      !isModifier(draft, hit) &&
      !isGrammarUnaccented(draft, hit.subject) &&
      !(hit.size === 1 && (isFillerToo(draft, hit) || isInProperName(draft, hit))),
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

/** "Chuyen vien" is "chuyên viên" long before it is "chuyển viện". */
function isGrammarUnaccented(draft: Draft, subject: Span): boolean {
  if (subject.likeness !== "guess" || lengthOf(subject) < 2 || isA(subject, "@filler"))
    return false;
  return draft.spans.some(
    (span) => span.from === subject.from && span.to === subject.to && isA(span, "@filler"),
  );
}

/** "Kiến" in "Kiến An" is no ant. */
function isInProperName(draft: Draft, { subject: { from } }: Hit): boolean {
  const { words } = draft;
  const isProper = (index: number): boolean =>
    index > 0 &&
    index < words.length &&
    words[index]!.spelling.isSyllable &&
    isCapitalised(words[index]!);
  return (
    isProper(from) &&
    (isProper(from - 1) || isProper(from + 1) || follows(draft, from, "@honorific"))
  );
}

/** A Vietnamese compound starts with what it is: whoever sells "pháo đất" sells no land. */
function isModifier(draft: Draft, hit: Hit): boolean {
  const { cue, subject } = hit;
  const { from } = subject;
  const isSyllable = lengthOf(subject) === 1 && draft.words[from]!.spelling.isSyllable;
  if (cue.kind !== "topics" || !isSyllable || hitCovers(hit, from - 1)) return false;
  if (isA(subject, "@material")) return false;
  const chunk = chunksOf(draft).find((found) => covers(found, from));
  if (!chunk?.isObject || chunk.from === from || chunk.words.length > 3) return false;
  return !draft.spans.some(
    (span) =>
      span.to === from &&
      (isA(span, "@portion") || span.phrase.cues.some(({ trade }) => areKindred(trade, cue.trade))),
  );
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
  if (isQualifiedRole(draft, hit, specific)) score -= 1.8;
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
  const isActor =
    !isRequested &&
    hit.cue.kind !== "needs" &&
    spansOf(draft, "@acts").some((span) => span.from === end);
  const isIncidental =
    isActor ||
    (!isRequested && (isStraySyllables(draft, hit) || isCharacter(draft, hit, meaningful)));
  return { ...hit, score: score - (isIncidental ? 1 : 0), isRequested, isIncidental };
}

/** "A fire safety contractor" and "nhà thầu PCCC" ask for fire safety, not for any contractor. */
function isQualifiedRole({ words }: Draft, hit: Hit, others: readonly Hit[]): boolean {
  if (hit.spans.length > 1 || !isA(hit.subject, "@anyField")) return false;
  const isVietnamese = words[hit.subject.from]!.spelling.isSyllable;
  return others.some(
    (other) =>
      other.cue.kind !== "needs" &&
      !isA(other.subject, "@scene") &&
      (isVietnamese ? startOf(other) === endOf(hit) : endOf(other) === startOf(hit)),
  );
}

/** Nobody is asked for in "máy của kế toán chỉ thấy màn hình đen": the accountant is in the story. */
function isCharacter(draft: Draft, hit: Hit, meaningful: readonly number[]): boolean {
  if (hit.cue.kind !== "names" || TRADES[hit.cue.trade]?.kind) return false;
  const others = meaningful.filter((index) => !hitCovers(hit, index));
  const tellsTrouble = ["@broken", "@trouble", "@legalTalk"].some(
    (group) => spansOf(draft, group).length > 0,
  );
  return tellsTrouble && others.length > 1 && !follows(draft, startOf(hit), "@wish");
}

/** In a sentence without accents, "vet" is more likely "vết" and "cai" "cái". */
function isStraySyllables({ words }: Draft, { spans }: Hit): boolean {
  return (
    words.length > 6 &&
    spans.every(
      (span) =>
        lengthOf(span) === 1 && words[span.from]!.isBare && words[span.from]!.spelling.isSyllable,
    )
  );
}

/** "Ban do" may be "bản đồ", or only "bán đồ". */
function readsAsGrammar(draft: Draft, subject: Span): boolean {
  const common = draft.spans.filter((span) => lengthOf(span) === 1 && isA(span, "@filler"));
  return isWithin(subject, common);
}
