import { writtenOut } from "../reading/shorthand";
import {
  findSpans,
  isA,
  isWithin,
  overlaps,
  type Range,
  type Span,
  standsAlone,
} from "../reading/spans";
import { readWords, type Speller, type Word } from "../reading/words";
import { withoutRetracted } from "./corrections";
import { tidied } from "./dictation";

/** A question being read. Each step takes the words that it understood, and leaves the rest. */
export interface Draft {
  words: Word[];
  spans: Span[];
  isTaken: boolean[];
}

/** A spoken question is far shorter; the cap keeps a pasted page quick. */
const MAX_WORDS = 120;

export function draftOf(
  question: string,
  speller: Speller,
  isInRecords: (word: Word) => boolean,
): Draft {
  const isShouted = question.length > 12 && question === question.toUpperCase();
  const heard = tidied(
    readWords([isShouted ? question.toLowerCase() : question], speller).slice(0, MAX_WORDS),
    speller,
    isInRecords,
  );
  const words = withoutRetracted(writtenOut(heard, speller, "question"));
  const spans = findSpans(words, true);
  return {
    words,
    spans: spans.filter((span) => !swallowsRequest(span, spans)),
    isTaken: words.map(() => false),
  };
}

/** A question that opens with "can xe tai" needs a lorry, not a weighbridge ("cân xe tải"). */
function swallowsRequest({ from, to, likeness, phrase }: Span, spans: readonly Span[]): boolean {
  if (from > 0 || to < 3 || likeness === "exact") return false;
  return spans.some(
    (request) =>
      request.to === 1 &&
      isA(request, "@request") &&
      request.phrase.spellings[0]!.exact !== phrase.spellings[0]!.exact &&
      spans.some((rest) => rest.from === 1 && rest.to >= to && rest.phrase.cues.length > 0),
  );
}

export function take(draft: Draft, range: Range): void {
  draft.isTaken.fill(true, range.from, range.to);
  // Once "Thảo" is a name, "Thảo dược sĩ" no longer holds "thảo dược".
  draft.spans = draft.spans.filter((span) => !overlaps(span, range) || isWithin(span, [range]));
}

export function isOpen(draft: Draft, { from, to }: Range): boolean {
  return !draft.isTaken.slice(from, to).includes(true);
}

/** Where the question has a word of a group, and not as part of something longer. */
export function spansOf(draft: Draft, group: string): Span[] {
  return draft.spans.filter(
    (span) => span.likeness !== "slip" && isA(span, group) && standsAlone(span, draft.spans),
  );
}

export function follows(draft: Draft, index: number, group: string): boolean {
  return draft.spans.some((span) => span.to === index && isA(span, group));
}

export function writtenOf(words: readonly Word[]): string {
  return words.map((word) => word.written).join(" ");
}
