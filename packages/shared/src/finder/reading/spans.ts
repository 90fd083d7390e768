import { type Branch, lexicon, type Phrase } from "./lexicon";
import { hasAccent, marksOf, type Word } from "./words";

/** `guess` supplies accents that were left out; `slip` overrules what was written. */
export type Likeness = "exact" | "guess" | "slip";

export interface Range {
  from: number;
  /** One past the last word. */
  to: number;
}

export interface Span extends Range {
  phrase: Phrase;
  likeness: Likeness;
}

const LONGEST_PHRASE = 12;
const COMMON_GROUPS = ["@filler", "@request"];

/** Every known phrase in the words, overlapping ones included, in order of their first word. */
export function findSpans(words: readonly Word[], allowSlips: boolean): Span[] {
  const spans: Span[] = [];
  const { root } = lexicon();
  for (let from = 0; from < words.length; from++) {
    const { clause } = words[from]!;
    let branch: Branch | undefined = root;
    for (let to = from + 1; words[to - 1]?.clause === clause; to++) {
      branch = branch.next?.get(words[to - 1]!.spelling.sound);
      if (!branch) break;
      if (!branch.phrases) continue;
      for (const phrase of branch.phrases) {
        const likeness = likenessOf(phrase, words, from);
        if (likeness && (allowSlips || likeness !== "slip"))
          spans.push({ from, to, phrase, likeness });
      }
    }
  }
  return spans.filter(
    (span, index) =>
      span.likeness === "exact" || !hasBetterReading(span, around(spans, index), words),
  );
}

/** The spans that start near enough to share a word with this one. */
function around(spans: readonly Span[], index: number): Span[] {
  const { from, to } = spans[index]!;
  let [first, last] = [index, index];
  while ((spans[first - 1]?.from ?? -Infinity) > from - LONGEST_PHRASE) first--;
  while ((spans[last]?.from ?? Infinity) < to) last++;
  return spans.slice(first, last);
}

export function isA(span: Span, group: string): boolean {
  return span.phrase.terms.includes(group);
}

export function lengthOf({ from, to }: Range): number {
  return to - from;
}

export function covers(range: Range, index: number): boolean {
  return range.from <= index && index < range.to;
}

export function overlaps(a: Range, b: Range): boolean {
  return a.from < b.to && b.from < a.to;
}

/** How many different words a lone syllable without accents may be: "tang" is "tầng", "tặng"… */
export function readingsOf(span: Span, spans: readonly Span[]): number {
  return lengthOf(span) > 1
    ? 1
    : spans.filter(({ from, to }) => from === span.from && to === span.to).length;
}

export function isWithin(range: Range, others: readonly Range[]): boolean {
  for (let index = range.from; index < range.to; index++) {
    if (!others.some((other) => covers(other, index))) return false;
  }
  return true;
}

/**
 * No other phrase has a better claim to its words, as "kế toán" has to "toán" and "ngân hàng" to the
 * first word of "hàng không". A phrase within the span and its `partners` is no rival.
 */
export function standsAlone(
  span: Span,
  spans: readonly Span[],
  partners: readonly Span[] = [],
): boolean {
  for (const other of spans) {
    if (other.from >= span.to) break;
    if (
      !isEclipsedBy(span, other, spans) ||
      (!other.phrase.place && isWithin(other, [span, ...partners]))
    )
      continue;
    // "Bị sốt" says no more than "sốt".
    if (
      other.to === span.to &&
      other.phrase.text === `bị ${span.phrase.text}` &&
      partners.length > 1
    )
      continue;
    if (isWithin(span, [other]) || !spans.some((third) => isEclipsedBy(other, third, spans)))
      return false;
  }
  return true;
}

function isEclipsedBy(span: Span, other: Span, spans: readonly Span[]): boolean {
  if (!overlaps(span, other) || !other.phrase.isCompound) return false;
  if (other.likeness === "slip" && !(span.phrase.isContent && decidesAlone(other))) return false;
  if (isWithin(span, [other]) && speaksForItself(span, other)) return false;
  const [first, second] = span.from < other.from ? [span, other] : [other, span];
  if (first.from < second.from && first.to < second.to && yieldsTo(first, second, spans))
    return span === first;
  const lead = lengthOf(other) - lengthOf(span);
  return lead > 0 || (lead === 0 && other.from < span.from);
}

/** "Nổi mề đay" and "our brand" are only halves of cues, so they hide no whole word or phrase. */
function speaksForItself(inner: Span, outer: Span): boolean {
  if (!outer.phrase.isContent || decidesAlone(outer) || isA(outer, "@neutral")) return false;
  if (lengthOf(inner) > 1) return decidesAlone(inner);
  const isInNoGroup = outer.phrase.terms.length === 1;
  return isInNoGroup && lengthOf(outer) > 1 && !inner.phrase.spellings[0]!.isSyllable;
}

function decidesAlone({ phrase }: Span): boolean {
  return (
    (phrase.place ?? phrase.employer) !== undefined ||
    phrase.cues.some(({ parts }) => parts.length === 1)
  );
}

/** "Bán xe nâng" reads better as "bán" and "xe nâng" than as "bán xe" and a stray "nâng". */
function yieldsTo(first: Span, second: Span, spans: readonly Span[]): boolean {
  return (
    second.phrase.isContent &&
    isWithin(
      { from: first.from, to: second.from },
      spans.filter(
        (span) => span.to <= second.from && (span.phrase.isContent || isA(span, "@filler")),
      ),
    ) &&
    !spans.some(
      (span) =>
        span.from === first.to &&
        (span.to > second.to || (!second.phrase.place && isA(span, "@particle"))),
    )
  );
}

function likenessOf(phrase: Phrase, words: readonly Word[], from: number): Likeness | undefined {
  const { spellings } = phrase;
  let guesses = 0;
  let slips = 0;
  let misspelt = 0;
  for (let at = 0; at < spellings.length; at++) {
    const { spelling, written } = words[from + at]!;
    const wanted = spellings[at]!;
    if (phrase.needsCapitals && written !== written.toUpperCase()) return undefined;
    if (spelling.exact === wanted.exact) continue;
    if (spelling.plain !== wanted.plain) misspelt++;
    else if (hasAccent(spelling)) slips++;
    else guesses++;
  }
  if (guesses + slips + misspelt === 0) return "exact";
  if (spellings.length === 1) {
    const { isBare, spelling } = words[from]!;
    const isTooCommon =
      lexicon().shortWords.has(spelling.plain) &&
      (phrase.isContent || phrase.clues) &&
      !phrase.terms.some((term) => COMMON_GROUPS.includes(term));
    return guesses === 1 && isBare && !isTooCommon ? "guess" : undefined;
  }
  if (slips + misspelt === 0) return "guess";
  return phrase.isContent && misspelt < 2 && slips + misspelt < Math.min(3, spellings.length)
    ? "slip"
    : undefined;
}

function hasBetterReading(span: Span, spans: readonly Span[], words: readonly Word[]): boolean {
  if (span.likeness === "guess" && words[span.from]!.isBare) return false;
  const isAlike = span.likeness === "slip" && isHomophone(span, words);
  const isCloser = (other: Span): boolean =>
    other.from === span.from && other.to === span.to && isHomophone(other, words);
  if (span.likeness === "slip" && !isAlike && spans.some(isCloser)) return true;
  // A word is not a slip if it makes sense as it was written.
  return span.phrase.spellings.some(({ exact, plain }, at) => {
    const { spelling, isBare } = words[span.from + at]!;
    if (spelling.exact === exact || (isBare && spelling.plain === plain)) return false;
    return spans.some(
      (other) =>
        other !== span &&
        (other.likeness === "exact" || (isBare && other.likeness === "guess")) &&
        covers(other, span.from + at) &&
        (lengthOf(other) > 1 ||
          (lengthOf(span) < 3 &&
            (span.likeness === "slip" || !isBare) &&
            isEveryday(other, isAlike))),
    );
  });
}

/** Said just as it was written, as "chống thấm" is for "trống thấm". */
function isHomophone({ phrase, from }: Span, words: readonly Word[]): boolean {
  return (
    !words[from]!.isBare &&
    phrase.spellings.every((wanted, at) => marksOf(wanted) === marksOf(words[from + at]!.spelling))
  );
}

/** Grammar, or a trade's own word: "đặt bánh" is no slip for "đặt bàn", which sounds different. */
function isEveryday(span: Span, againstHomophone: boolean): boolean {
  if (isA(span, "@filler")) return true;
  return !againstHomophone && span.likeness === "exact" && !span.phrase.place && decidesAlone(span);
}
