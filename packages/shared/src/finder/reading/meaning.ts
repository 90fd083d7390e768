import { TRADES } from "../knowledge/trades";
import type { EvidenceField } from "../types";
import { asidesOf } from "./asides";
import { areKindred } from "./hierarchy";
import { findHits, type Hit, OTHER_TEXT_GAP } from "./hits";
import { fieldAt, type Profile } from "./profile";
import { isOwnName, isProperName } from "./properNames";
import { findSpans, isA, lengthOf, type Span, standsAlone } from "./spans";

/** What a record says about its person. */
export interface Meaning {
  /** For each word, whether it is about someone or something else. */
  isAside: boolean[];
  skills: Skill[];
  places: Span[];
}

export interface Skill {
  hit: Hit;
  /** From 0 to 1: how surely the person does this. */
  weight: number;
}

export const FIELD_WEIGHT: Record<EvidenceField, number> = {
  title: 1,
  tags: 1,
  name: 1,
  organization: 0.85,
  note: 0.85,
  log: 0.7,
  city: 0,
};

/** Phrases are weighed against each other within a passage, at a cost that grows with its square. */
const PASSAGE_WORDS = 100;

const meanings = new WeakMap<Profile, Meaning>();

export function meaningOf(profile: Profile): Meaning {
  let meaning = meanings.get(profile);
  if (!meaning) meanings.set(profile, (meaning = read(profile)));
  return meaning;
}

function read(profile: Profile): Meaning {
  const { words, fields } = profile;
  const meaning: Meaning = { isAside: words.map(() => false), places: [], skills: [] };
  let standing: Hit[] = [];
  for (const spans of passagesOf(profile)) {
    for (const { from, to } of asidesOf(words, spans, fields)) meaning.isAside.fill(true, from, to);
    const usable = spans.filter((span) => span.phrase.isContent && !meaning.isAside[span.from]);
    meaning.places.push(
      ...usable.filter(
        (span) => span.phrase.place && standsAlone(span, spans) && !isOwnName(span, profile, spans),
      ),
    );
    const aboutWork = usable.filter(
      (span) => fieldAt(profile, span.from) !== "city" && !isProperName(span, profile, spans),
    );
    const hits = findHits(words, spans, aboutWork, {
      allowsNeed: (span, { parts }) => parts.length === 1 && isOffered(span, spans, profile),
      slack: 10,
    });
    const isOpening = hits[0] && hits[0].subject.from < PASSAGE_WORDS;
    if (isOpening && fieldAt(profile, hits[0]!.subject.from) !== "log") standing = hits;
    meaning.skills.push(...hits.map((hit) => ({ hit, weight: weightOf(hit, standing, profile) })));
  }
  return meaning;
}

/** "Chuyên trị mất ngủ" offers a cure; a bare "mất ngủ" in a note is the person's own trouble. */
function isOffered(problem: Span, spans: readonly Span[], profile: Profile): boolean {
  if (problem.likeness !== "exact" && lengthOf(problem) === 1) return false;
  return (
    fieldAt(profile, problem.from) === "title" ||
    spans.some((span) => span.to === problem.from && isA(span, "@treats"))
  );
}

/** The record itself, then each log entry apart, so that years of them cost no more than their length. */
function passagesOf(profile: Profile): Span[][] {
  const passages = new Map<string, Span[]>();
  for (const span of findSpans(profile.words, false)) {
    const entry = fieldAt(profile, span.from) === "log" ? profile.words[span.from]!.text : 0;
    const key = `${entry} ${Math.floor(span.from / PASSAGE_WORDS)}`;
    if (!passages.get(key)?.push(span)) passages.set(key, [span]);
  }
  return [...passages.values()];
}

function weightOf(hit: Hit, hits: readonly Hit[], profile: Profile): number {
  const field = fieldAt(profile, hit.subject.from);
  const isRemark = field === "note" || field === "log";
  let weight = FIELD_WEIGHT[field];
  if (hit.cue.kind === "needs") weight *= 0.7;
  if (hit.gap === OTHER_TEXT_GAP) weight *= 0.9;
  if (hit.size === 1 && hit.subject.likeness === "guess") weight *= 0.8;
  if (hit.size === 1 && hit.cue.kind === "topics" && isRemark) weight *= 0.85;

  const trades = hits.filter(({ cue }) => TRADES[cue.trade]?.kind !== "tie");
  const kindred = trades.filter(({ cue }) => areKindred(cue.trade, hit.cue.trade));
  const others = trades.filter((other) => !kindred.includes(other));
  const textsWith = (found: readonly Hit[]): number =>
    new Set(found.map(({ subject }) => profile.words[subject.from]!.text)).size;
  if (!isRemark && field !== "organization") {
    // An "editor" whose tag and company both say publishing is hardly a journalist.
    const isOutvoted =
      textsWith(kindred) === 1 &&
      others.some(
        (other) =>
          textsWith(others.filter(({ cue }) => areKindred(cue.trade, other.cue.trade))) > 1,
      );
    return isOutvoted ? weight * 0.85 : weight;
  }
  // The accountant of a hospital is an accountant first.
  const isHeadline = ({ subject }: Hit): boolean =>
    ["title", "tags"].includes(fieldAt(profile, subject.from));
  const isSideline = others.some(isHeadline) && !kindred.some(isHeadline);
  return isSideline ? weight * (hit.cue.kind === "names" ? 0.85 : 0.75) : weight;
}
