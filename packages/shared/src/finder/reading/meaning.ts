import { AMBIGUOUS_INITIALS } from "../knowledge/labels";
import { TRADES } from "../knowledge/trades";
import type { EvidenceField } from "../types";
import { asidesOf } from "./asides";
import { areKindred } from "./hierarchy";
import { findHits, type Hit, impliedHits, OTHER_TEXT_GAP } from "./hits";
import { type Label, readLabel } from "./label";
import { listOf } from "./lexicon";
import { fieldAt, labelWordsOf, type Profile } from "./profile";
import { isProperName } from "./properNames";
import { findSpans, isA, lengthOf, type Span, standsAlone } from "./spans";
import { isCapitalised } from "./words";

/** What a record says about its person. */
export interface Meaning {
  /** For each word, whether it is about someone or something else. */
  isAside: boolean[];
  /** For each word of the label, whether it is the person's name or a way to address them. */
  isName: boolean[];
  skills: Skill[];
  places: Span[];
  employers: Span[];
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

const IMPLIED_WEIGHT = 0.7;
const AMBIGUOUS = new Set(listOf(AMBIGUOUS_INITIALS));

const meanings = new WeakMap<Profile, Meaning>();

export function meaningOf(profile: Profile): Meaning {
  let meaning = meanings.get(profile);
  if (!meaning) meanings.set(profile, (meaning = read(profile)));
  return meaning;
}

function read(profile: Profile): Meaning {
  const { words, fields } = profile;
  const all = findSpans(words, false);
  const labelWords = labelWordsOf(profile);
  const label = readLabel(
    labelWords,
    all.filter(({ to }) => to <= labelWords.length),
  );
  const isAside = words.map(() => false);
  const meaning: Meaning = { isAside, isName: label.isName, places: [], skills: [], employers: [] };
  if (label.isNuisance) return { ...meaning, isAside: words.map((_, at) => !label.isName[at]) };
  for (const { from, to } of label.asides) isAside.fill(true, from, to);
  let standing: Hit[] = [];
  for (const spans of passagesOf(
    profile,
    all.filter((span) => !isInName(span, label)),
  )) {
    for (const { from, to } of asidesOf(words, spans, fields)) isAside.fill(true, from, to);
    const usable = spans.filter((span) => span.phrase.isContent && !isAside[span.from]);
    const named = usable.filter(
      (span) => (span.phrase.place ?? span.phrase.employer) && standsAlone(span, spans),
    );
    meaning.places.push(...named.filter(({ phrase }) => phrase.place));
    meaning.employers.push(...named.filter(({ phrase }) => phrase.employer));
    const aboutWork = usable.filter(
      (span) => fieldAt(profile, span.from) !== "city" && !isProperName(span, profile, spans),
    );
    const found = findHits(words, spans, aboutWork, {
      allowsNeed: (span, { parts }) => parts.length === 1 && isOffered(span, spans, profile),
      slack: 10,
    });
    const hits = found.filter((hit) => !isOverruled(hit, found, profile));
    const isOpening = hits[0] && hits[0].subject.from < PASSAGE_WORDS;
    if (isOpening && fieldAt(profile, hits[0]!.subject.from) !== "log") standing = hits;
    meaning.skills.push(...hits.map((hit) => ({ hit, weight: weightOf(hit, standing, profile) })));
    if (hits.some(({ cue }) => TRADES[cue.trade]?.kind !== "tie")) continue;
    const things = aboutWork.filter(
      (span) =>
        span.to <= labelWords.length &&
        (span.likeness === "exact" || lengthOf(span) > 1) &&
        standsAlone(span, spans),
    );
    meaning.skills.push(...impliedHits(things).map((hit) => ({ hit, weight: IMPLIED_WEIGHT })));
  }
  return meaning;
}

function isInName({ from, to }: Span, { isName }: Label): boolean {
  return isName.slice(from, to).includes(true);
}

/** Ambiguous initials, and a label's lone thing ("BS Trâm 600 giường"), give way to a trade beside them. */
function isOverruled(hit: Hit, hits: readonly Hit[], { words }: Profile): boolean {
  const { text, spelling } = words[hit.subject.from]!;
  const isInitials = AMBIGUOUS.has(spelling.plain);
  const isThing = text === 0 && hit.cue.kind === "topics" && spelling.isSyllable;
  if (hit.size > 1 || !(isInitials || isThing)) return false;
  const trades = hits.filter(
    ({ cue, subject }) =>
      words[subject.from]!.text === text &&
      subject.from !== hit.subject.from &&
      TRADES[cue.trade]?.kind !== "tie",
  );
  return trades.some(
    ({ cue }) => !areKindred(cue.trade, hit.cue.trade) && (isInitials || cue.trade === "doctor"),
  );
}

/** "Chuyên trị mất ngủ" offers a cure; a bare "mất ngủ" in a note is the person's own trouble. */
function isOffered(problem: Span, spans: readonly Span[], profile: Profile): boolean {
  if (problem.likeness !== "exact" && lengthOf(problem) === 1) return false;
  return (
    fieldAt(profile, problem.from) === "title" ||
    (fieldAt(profile, problem.from) === "name" &&
      spans.some((span) => span.from === 0 && isA(span, "@doctor"))) ||
    spans.some((span) => span.to === problem.from && isA(span, "@treats"))
  );
}

/** The record itself, then each log entry apart, so that years of them cost no more than their length. */
function passagesOf(profile: Profile, spans: readonly Span[]): Span[][] {
  const passages = new Map<string, Span[]>();
  for (const span of spans) {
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
  // Beside a title, the Baker of "Tom Baker" is a family name.
  if (
    field === "name" &&
    hit.size === 1 &&
    profile.person.title &&
    isCapitalised(profile.words[hit.subject.from]!)
  )
    weight *= 0.8;
  // "Quỳnh Viettel" may only say whose SIM that number is on.
  if (field === "name" && hit.subject.phrase.employer)
    weight *= hit.cue.trade === "telecom" ? 0.6 : 0.94;
  // "Sửa xe" may be cars or motorbikes, so "gara" comes before it.
  if (
    field === "name" &&
    hits.some(
      ({ subject, cue }) => subject === hit.subject && !areKindred(cue.trade, hit.cue.trade),
    )
  )
    weight *= 0.9;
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
