import { TRADES } from "../knowledge/trades";
import type { EvidenceField, FinderPerson } from "../types";
import { asidesOf } from "./asides";
import { areKindred } from "./hierarchy";
import { findHits, type Hit, OTHER_TEXT_GAP } from "./hits";
import { covers, findSpans, isA, lengthOf, type Span, standsAlone } from "./spans";
import { isCapitalised, readWords, type Speller, type Word } from "./words";

/** What a record says about its person. */
export interface Profile {
  person: FinderPerson;
  texts: string[];
  fields: EvidenceField[];
  words: Word[];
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

const profiles = new WeakMap<FinderPerson, Profile>();

export function profileOf(person: FinderPerson, speller: Speller): Profile {
  let profile = profiles.get(person);
  if (!profile) profiles.set(person, (profile = read(person, speller)));
  return profile;
}

export function fieldAt(
  { fields, words }: Pick<Profile, "fields" | "words">,
  index: number,
): EvidenceField {
  return fields[words[index]!.text]!;
}

export function textsOf(person: FinderPerson): Pick<Profile, "texts" | "fields"> {
  const texts: string[] = [];
  const fields: EvidenceField[] = [];
  function add(field: EvidenceField, text: string | null | undefined): void {
    if (!text) return;
    texts.push(text);
    fields.push(field);
  }
  add("name", person.name);
  add("title", person.title);
  add("organization", person.organization);
  for (const tag of person.tags) add("tags", tag);
  add("city", person.city);
  add("note", person.note);
  for (const entry of person.log ?? []) add("log", entry.note);
  return { texts, fields };
}

function read(person: FinderPerson, speller: Speller): Profile {
  const { texts, fields } = textsOf(person);
  const words = readWords(texts, speller);
  const spans = findSpans(words, false);
  const isAside = asidesOf(words, spans, fields);
  const profile: Profile = { person, texts, fields, words, isAside, skills: [], places: [] };
  const usable = spans.filter((span) => span.phrase.isContent && !isAside[span.from]);
  profile.places = usable.filter(
    (span) => span.phrase.place && standsAlone(span, spans) && !isOwnName(span, profile, spans),
  );
  const hits = findHits(
    words,
    spans,
    usable.filter(
      (span) => fieldAt(profile, span.from) !== "city" && !isProperName(span, profile, spans),
    ),
    { withNeeds: false, slack: 10 },
  );
  profile.skills = hits.map((hit) => ({ hit, weight: weightOf(hit, hits, profile) }));
  return profile;
}

/** Part of a full name such as "Nguyễn Công An". */
function isOwnName(span: Span, profile: Profile, spans: readonly Span[]): boolean {
  if (fieldAt(profile, span.from) !== "name" || span.from > 3) return false;
  const word = profile.words[span.from]!;
  if (!isCapitalised(word) || isAbbreviation(word) || word.clause !== 1) return false;
  return lengthOf(span) === 1
    ? word.written.length < 6
    : span.to <= 4 &&
        isCapitalised(profile.words[span.to - 1]!) &&
        spans.some((other) => other.from === 0 && isA(other, "@surname"));
}

/** "Sơn" is paint in "Công ty Sơn Hải Âu", but a name in "Thép Trường Sơn" and "Anh Sơn". */
function isProperName(span: Span, profile: Profile, spans: readonly Span[]): boolean {
  const field = fieldAt(profile, span.from);
  if (field === "name") return isOwnName(span, profile, spans);
  const word = profile.words[span.from]!;
  if (lengthOf(span) > 1 || !isCapitalised(word) || isAbbreviation(word)) return false;
  if (field === "title" || profile.words[span.from - 1]?.clause !== word.clause) return false;
  if (!VIETNAMESE_SYLLABLE.test(word.spelling.plain)) return false;
  return !spans.some(
    (other) => covers(other, span.from - 1) && (isA(other, "@business") || isA(other, "@teach")),
  );
}

const VIETNAMESE_SYLLABLE =
  /^(?:[bcdghklmnpqrstvx]|[cgknpt]h|ngh?|tr)?[aeiouy]{1,3}(?:[cmnpt]|ch|n[gh])?$/;

function isAbbreviation({ written, spelling }: Word): boolean {
  return !/[aeiouy]/.test(spelling.plain) || (written.length > 1 && /^[A-Z]+$/.test(written));
}

function weightOf(hit: Hit, hits: readonly Hit[], profile: Profile): number {
  const field = fieldAt(profile, hit.subject.from);
  let weight = FIELD_WEIGHT[field];
  if (hit.gap === OTHER_TEXT_GAP) weight *= 0.9;
  if (hit.size === 1 && hit.subject.likeness === "guess") weight *= 0.8;
  if (hit.size === 1 && hit.cue.kind === "topics" && (field === "note" || field === "log"))
    weight *= 0.85;
  if (field === "title" || field === "tags" || field === "name") return weight;
  // The accountant of a hospital is an accountant first.
  const titled = hits.filter(
    (other) =>
      (fieldAt(profile, other.subject.from) === "title" ||
        (field !== "organization" && fieldAt(profile, other.subject.from) === "tags")) &&
      !TRADES[other.cue.trade]?.kind,
  );
  const isSideline =
    titled.length > 0 && !titled.some((other) => areKindred(other.cue.trade, hit.cue.trade));
  return isSideline ? weight * (hit.cue.kind === "names" ? 0.85 : 0.7) : weight;
}
