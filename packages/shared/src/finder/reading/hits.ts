import type { Cue } from "./lexicon";
import { covers, isWithin, lengthOf, overlaps, type Span, standsAlone } from "./spans";
import type { Word } from "./words";

/** A cue found in a question or a record. */
export interface Hit {
  cue: Cue;
  /** One for each part of the cue. */
  spans: Span[];
  /** The span of the last part. */
  subject: Span;
  size: number;
  /** Words between its parts. */
  gap: number;
}

/** The gap between parts that stand in different fields of a record. */
export const OTHER_TEXT_GAP = 30;

interface HitOptions {
  /** Whether a problem told at this span counts. */
  allowsNeed: (subject: Span, cue: Cue) => boolean;
  /** How much looser than the tightest reading of a subject another reading may be. */
  slack: number;
}

/** The cues among `usable` spans, less those whose words a fuller cue explains. */
export function findHits(
  words: readonly Word[],
  spans: readonly Span[],
  usable: readonly Span[],
  { allowsNeed, slack }: HitOptions,
): Hit[] {
  const byTerm = new Map<string, Span[]>();
  for (const span of usable) {
    for (const term of span.phrase.terms) {
      const known = byTerm.get(term);
      if (known) known.push(span);
      else byTerm.set(term, [span]);
    }
  }
  const hits: Hit[] = [];
  for (const subject of usable) {
    for (const cue of subject.phrase.cues) {
      if (cue.kind === "needs" && !allowsNeed(subject, cue)) continue;
      const hit = complete(cue, subject, byTerm, words, spans);
      if (hit) hits.push(hit);
    }
  }
  return hits.filter((hit) => !hits.some((other) => explains(other, hit, slack)));
}

const IMPLIED_ACTS = ["@fix", "@sell"];

/** A label leaves out the verb: "Khoá Tý" mends locks. These are the cues that lack only that. */
export function impliedHits(things: readonly Span[]): Hit[] {
  return things.flatMap((subject) =>
    subject.phrase.cues
      .filter(
        ({ kind, parts }) =>
          kind !== "needs" &&
          parts.length === 2 &&
          parts[0]!.some((term) => IMPLIED_ACTS.includes(term)),
      )
      .map((cue) => ({ cue, spans: [subject], subject, size: lengthOf(subject), gap: 0 })),
  );
}

export function hitCovers(hit: Hit, index: number): boolean {
  return hit.spans.some((span) => covers(span, index));
}

export function startOf(hit: Hit): number {
  return Math.min(...hit.spans.map((span) => span.from));
}

export function endOf(hit: Hit): number {
  return Math.max(...hit.spans.map((span) => span.to));
}

function complete(
  cue: Cue,
  subject: Span,
  byTerm: ReadonlyMap<string, Span[]>,
  words: readonly Word[],
  spans: readonly Span[],
): Hit | undefined {
  const hit: Hit = { cue, spans: [subject], subject, size: lengthOf(subject), gap: 0 };
  for (let part = 0; part < cue.parts.length - 1; part++) {
    let best: Span | undefined;
    let bestCost = Infinity;
    for (const term of cue.parts[part]!) {
      for (const span of byTerm.get(term) ?? []) {
        const cost = gapBetween(span, subject, words) - lengthOf(span) * 1.1;
        if (cost >= bestCost || hit.spans.some((taken) => overlaps(taken, span))) continue;
        if (lengthOf(span) === 1 && !standsAlone(span, spans, hit.spans)) continue;
        best = span;
        bestCost = cost;
      }
    }
    if (!best) return undefined;
    hit.spans.push(best);
    hit.size += lengthOf(best);
    hit.gap = Math.max(hit.gap, gapBetween(best, subject, words));
  }
  return standsAlone(subject, spans, hit.spans) ? hit : undefined;
}

function gapBetween(a: Span, b: Span, words: readonly Word[]): number {
  if (words[a.from]!.text !== words[b.from]!.text) return OTHER_TEXT_GAP;
  return Math.min(Math.max(a.from - b.to, b.from - a.to), OTHER_TEXT_GAP - 1);
}

function explains(other: Hit, hit: Hit, slack: number): boolean {
  if (other === hit) return false;
  if (other.size > hit.size && other.gap <= hit.gap + Math.max(slack, 6)) {
    if (hit.spans.every((span) => isWithin(span, other.spans))) return true;
  }
  // In "mua bảo hiểm ô tô" the car is insured, not bought.
  return other.spans.length > 1 && other.subject === hit.subject && other.gap + slack < hit.gap;
}
