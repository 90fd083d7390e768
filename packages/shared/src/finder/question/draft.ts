import { lexicon } from "../reading/lexicon";
import { findSpans, isA, type Range, type Span, standsAlone } from "../reading/spans";
import { readWords, type Speller, type Word } from "../reading/words";

/** A question being read. Each step takes the words that it understood, and leaves the rest. */
export interface Draft {
  words: Word[];
  spans: Span[];
  isTaken: boolean[];
}

/** A spoken question is far shorter; the cap keeps a pasted page quick. */
const MAX_WORDS = 120;

export function draftOf(question: string, speller: Speller): Draft {
  const words = readWords([question], speller)
    .slice(0, MAX_WORDS)
    .map((word) => ({ ...word, spelling: speller(respelt(word) ?? word.written) }));
  return { words, spans: findSpans(words, true), isTaken: words.map(() => false) };
}

export function take(draft: Draft, { from, to }: Range): void {
  draft.isTaken.fill(true, from, to);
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

/** A long word one letter away from a known one: "acountant". */
function respelt({ spelling: { plain }, written }: Word): string | undefined {
  const { vocabulary } = lexicon();
  if (plain.length < 7 || plain.length > 24 || vocabulary.has(plain)) return undefined;
  if (written !== written.toLowerCase()) return undefined;
  for (let at = 1; at < plain.length; at++) {
    const [head, tail] = [plain.slice(0, at), plain.slice(at)];
    const edits = [head + tail.slice(1), head + tail.slice(1, 2) + tail[0] + tail.slice(2)];
    for (const letter of "abcdefghijklmnopqrstuvwxyz") edits.push(head + letter + tail);
    if (/^[aeiouy]./.test(tail))
      for (const vowel of "aeiouy") edits.push(head + vowel + tail.slice(1));
    const known = edits.find((edit) => vocabulary.has(edit));
    if (known) return known;
  }
  return undefined;
}
