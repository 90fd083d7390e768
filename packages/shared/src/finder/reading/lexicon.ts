import { EMPLOYERS } from "../knowledge/employers";
import { GRAMMAR, SHORT_WORDS } from "../knowledge/grammar";
import { GROUPS, VAGUE_GROUPS } from "../knowledge/groups";
import { LABEL_WORDS } from "../knowledge/labels";
import { ABROAD, MERGED_INTO, PLACES } from "../knowledge/places";
import { TRADES } from "../knowledge/trades";
import { createSpeller, hasAccent, type Spelling } from "./words";

export const CUE_KINDS = ["names", "topics", "needs"] as const;

export interface Cue {
  trade: string;
  kind: (typeof CUE_KINDS)[number];
  /** For each part, the terms that can fill it. A term is a phrase's own text or a group's name. */
  parts: string[][];
}

export interface Phrase {
  text: string;
  spellings: Spelling[];
  terms: string[];
  /** Cues whose last part this phrase fills. */
  cues: Cue[];
  /** The trade of each cue or clue that it is any part of. */
  trades: string[];
  /** Trades that it hints at, each with its strength. */
  clues?: Map<string, number>;
  place?: string;
  employer?: string;
  /** It means something, unlike a phrase that is only grammar. */
  isContent: boolean;
  /** It is a unit of meaning, which shorter phrases inside it give way to. */
  isCompound: boolean;
  needsCapitals: boolean;
}

/** Phrases by the sounds of their words. */
export interface Branch {
  phrases?: Phrase[];
  next?: Map<string, Branch>;
}

export interface Lexicon {
  root: Branch;
  /** Every word, without accents, and the phrases that hold it. */
  vocabulary: Map<string, Phrase[]>;
  /** Those of them that are in the name of a trade. */
  tradeWords: Set<string>;
  shortWords: Set<string>;
  areaOf: Map<string, string>;
  /** For each trade, the phrases of which a record needs one to have it. */
  subjects: Map<string, Phrase[]>;
}

/** The thing without its trouble, as "trần nhà" is without "hỏng", is a weak clue. */
const HALF_A_NEED = 0.5;

let built: Lexicon | undefined;
let building: Generator<void> | undefined;

export function lexicon(): Lexicon {
  if (!built) Array.from(lexiconSteps());
  return built!;
}

/** Building takes a while, so it can be done a step at a time. Callers share the one build. */
export function* lexiconSteps(): Generator<void> {
  building ??= build();
  while (!building.next().done) yield;
}

export function listOf(text: string | undefined): string[] {
  return text ? text.split(/,\s+/) : [];
}

export function liesIn(place: string, area: string, { areaOf } = lexicon()): boolean {
  for (let at: string | undefined = place; at; at = areaOf.get(at)) if (at === area) return true;
  return false;
}

/** The place lies in a province that became part of `area` in 2025. */
export function wasMergedInto(place: string, area: string): boolean {
  const { areaOf } = lexicon();
  for (let at: string | undefined = place; at; at = areaOf.get(at))
    if (MERGED_INTO[at] === area) return true;
  return false;
}

function* build(): Generator<void> {
  const result: Lexicon = {
    root: {},
    vocabulary: new Map(),
    tradeWords: new Set(),
    shortWords: new Set(listOf(SHORT_WORDS)),
    areaOf: new Map(),
    subjects: new Map(Object.keys(TRADES).map((id) => [id, []])),
  };
  const speller = createSpeller();
  const phrases = new Map<string, Phrase>();
  const groups = new Map<string, Phrase[]>();

  function phraseOf(text: string, isContent = true): Phrase {
    let phrase = phrases.get(text);
    if (!phrase) {
      const spellings = text.split(/[ '&.-]+/).map(speller);
      const needsCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
      phrase = {
        text,
        spellings,
        terms: [text],
        cues: [],
        trades: [],
        isContent,
        isCompound: false,
        needsCapitals,
      };
      phrases.set(text, phrase);
      plant(result, phrase);
    }
    return phrase;
  }

  function addCue(trade: string, kind: Cue["kind"], text: string): void {
    const cue = { trade, kind, parts: text.split(" + ").map((part) => part.split("/")) };
    for (const part of cue.parts) {
      for (const term of part) {
        const fillers = groups.get(term) ?? [phraseOf(term)];
        const isVague = VAGUE_GROUPS.includes(term);
        if (!isVague) for (const phrase of fillers) phrase.trades.push(trade);
        if (part !== cue.parts.at(-1)) continue;
        for (const phrase of fillers) {
          phrase.cues.push(cue);
          if (kind === "names")
            for (const { plain } of phrase.spellings) result.tradeWords.add(plain);
          if (kind !== "needs" || cue.parts.length === 1) result.subjects.get(trade)!.push(phrase);
          const isTelling =
            !phrase.place &&
            !isVague &&
            (phrase.spellings.length > 1 || !phrase.spellings[0]!.isSyllable);
          if (kind === "needs" && cue.parts.length > 1 && isTelling)
            addClue(trade, phrase, HALF_A_NEED);
        }
      }
    }
  }

  function addClue(trade: string, phrase: Phrase, strength: number): void {
    (phrase.clues ??= new Map()).set(trade, strength);
  }

  /** "Bảo hộ lao động" is BHLĐ in an address book. Shorter initials stand for too many things. */
  function addInitials(): void {
    for (const { text, spellings, cues } of Array.from(phrases.values())) {
      if (spellings.length < 4 || !spellings.some(hasAccent)) continue;
      const initials = spellings.map(({ exact }) => exact[0]).join("");
      const written = /[aeiouy]/.test(initials) ? initials.toUpperCase() : initials;
      // A final s would be read as an English plural.
      if (phrases.has(initials) || initials.endsWith("s")) continue;
      for (const { trade, kind, parts } of cues)
        if (parts.length === 1 && kind !== "needs" && parts[0]![0] === text)
          addCue(trade, kind, written);
    }
  }

  function addGroups(lists: Record<string, string>, isContent: boolean): void {
    for (const [name, list] of Object.entries(lists)) {
      const members = listOf(list).map((text) => phraseOf(text, isContent));
      for (const phrase of members) phrase.terms.push(`@${name}`);
      groups.set(`@${name}`, members);
    }
  }

  for (const [area, list] of Object.entries(PLACES)) {
    for (const entry of listOf(list)) {
      const [place = "", ...aliases] = entry.split("/");
      result.areaOf.set(place, area);
      for (const text of [place, ...aliases]) phraseOf(text).place = place;
    }
  }
  const namesOf = (area: string): string =>
    [...phrases.values()]
      .flatMap(({ place, text }) => (place && liesIn(place, area, result) ? text : []))
      .join(", ");
  yield;
  addGroups({ ...GROUPS, abroad: namesOf(ABROAD), inland: namesOf("Việt Nam") }, true);
  for (const [id, trade] of Object.entries(TRADES)) {
    for (const label of new Set([trade.vi, trade.en])) addCue(id, "names", label);
    for (const kind of CUE_KINDS) for (const text of listOf(trade[kind])) addCue(id, kind, text);
    yield;
  }
  for (const [trade, list] of Object.entries(EMPLOYERS)) {
    for (const names of listOf(list).map((entry) => entry.split("/"))) {
      for (const text of names) {
        // A name stands as dictation writes it, too.
        const phrase = phraseOf(/^\p{Lu}+$/u.test(text) ? text : text.toLowerCase());
        phrase.employer = names[0];
        if (trade && phrase.cues.every((cue) => cue.trade !== trade))
          addCue(trade, "topics", phrase.text);
      }
    }
  }
  addInitials();
  // A phrase that only ever leads up to a cue's last part, such as "làm ở", is no unit by itself.
  for (const phrase of phrases.values()) {
    phrase.isCompound =
      phrase.cues.length > 0 ||
      phrase.terms.length > 1 ||
      (phrase.place ?? phrase.employer) !== undefined;
  }
  yield;
  addGroups({ ...GRAMMAR, ...LABEL_WORDS }, false);
  for (const [id, { clues }] of Object.entries(TRADES)) {
    for (const text of listOf(clues))
      for (const phrase of groups.get(text) ?? [phraseOf(text, false)]) {
        addClue(id, phrase, 1);
        phrase.trades.push(id);
      }
    yield;
  }
  built = result;
}

function plant({ root, vocabulary }: Lexicon, phrase: Phrase): void {
  let branch = root;
  for (const { sound, plain } of phrase.spellings) {
    if (!vocabulary.get(plain)?.push(phrase)) vocabulary.set(plain, [phrase]);
    branch.next ??= new Map();
    let next = branch.next.get(sound);
    if (!next) branch.next.set(sound, (next = {}));
    branch = next;
  }
  (branch.phrases ??= []).push(phrase);
}
