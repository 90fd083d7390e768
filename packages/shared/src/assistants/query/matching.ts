/* Records are named by their own words. Typed accents count; without them any accents will do. */
import { isAccented } from "../../reading/phrases";
import { beginsWithVerb } from "../../reading/verbs";
import { accentedWords, fold, foldedWords, writtenWords } from "../../text";
import { GLOSSARY } from "./glossary";
import { Question, type Vocabulary, type Word } from "./question";

type Spelt = Pick<Word, "folded" | "accented">[];

/** A word or glossary phrase of the question. */
export interface Term {
  text: string;
  /** As typed, then its other names. */
  spellings: Spelt[];
  /** With the word before it, and with the word after. They settle ties. */
  pairs: Spelt[];
  /** "Toán và Văn" names two things, each with its own number. */
  thing: number;
  isName: boolean;
  /** Where it stands among the question's words. */
  from: number;
  to: number;
}

/** Text to look for words in. It is prepared only when first searched. */
export class Searched {
  private folded?: string;
  private accented?: string;
  private hasAccents?: boolean;
  constructor(private readonly parts: readonly (string | null | undefined)[]) {}

  private spaced(split: (text: string) => string[]): string {
    return this.parts.map((part) => ` ${split(part ?? "").join(" ")} `).join("|");
  }

  has(words: Spelt): boolean {
    this.folded ??= this.spaced(foldedWords);
    if (!this.folded.includes(` ${words.map(({ folded }) => folded).join(" ")} `)) return false;
    if (words.every(({ accented }) => !accented)) return true;
    this.accented ??= this.spaced(accentedWords);
    const { accented: text } = this;
    this.hasAccents ??= isAccented(text);
    return (
      !this.hasAccents || words.every(({ accented }) => !accented || text.includes(` ${accented} `))
    );
  }

  /** The words as the text spells them, at the first place where it has them. */
  spelling(words: Spelt): string {
    const phrase = ` ${words.map(({ folded }) => folded).join(" ")} `;
    const part =
      this.parts[this.folded?.split("|").findIndex((each) => each.includes(phrase)) ?? -1] ?? "";
    const from = ` ${foldedWords(part).join(" ")} `.split(phrase)[0]!.split(" ").length - 1;
    return writtenWords(part)
      .slice(from, from + words.length)
      .join(" ");
  }

  /** Whether one of its parts is exactly these words. */
  is(words: Spelt): boolean {
    return (
      this.has(words) &&
      `|${this.folded}|`.includes(`| ${words.map(({ folded }) => folded).join(" ")} |`)
    );
  }
}

export interface Document<Item> {
  item: Item;
  name: Searched;
  rest: Searched;
}

export function documentOf<Item>(
  item: Item,
  name: string | null | undefined,
  ...rest: (string | null | undefined)[]
): Document<Item> {
  return { item, name: new Searched([name]), rest: new Searched(rest) };
}

/**
 * The runs of two or more free words that stand together in `names`. A run of everyday words
 * counts only as a whole name, as "Giao ban" is.
 */
export function runsIn(
  question: Question,
  names: Searched,
  everyday: Vocabulary<string>,
): Word[][] {
  const common = new Set(question.scan(everyday).flatMap(({ words }) => words));
  const runs: Word[][] = [];
  for (let from = 0; from < question.words.length; from++) {
    const run: Word[] = [];
    for (const word of question.words.slice(from)) {
      if (word.role || !names.has([...run, word])) break;
      run.push(word);
    }
    if (run.length < 2) continue;
    let own = run.filter((word) => !common.has(word));
    // "Noi that" is no everyday phrase once the record has given it its accents.
    if (own.length === 0 && run.every(({ accented }) => !accented) && !question.isEnglish) {
      const spelt = new Question(names.spelling(run));
      if (spelt.scan(everyday).length === 0) own = run;
    }
    const isWhole =
      names.is(run) && question.phrasesAt(from, everyday)[0]?.folded.length !== run.length;
    if (isWhole) runs.push(run);
    else if (own.length > 0)
      runs.push(run.slice(run.indexOf(own[0]!), run.indexOf(own.at(-1)!) + 1));
    if (isWhole || own.length > 0) from += run.length - 1;
  }
  return runs;
}

export function markAll(words: readonly Word[], role: Word["role"]): void {
  for (const word of words) word.role = role;
}

const spell = (phrase: string): Spelt =>
  accentedWords(phrase).map((accented) => ({ folded: fold(accented), accented }));

/** Keeps the cues from taking the words of a glossary phrase such as "đi lại" or "tiền nhà". */
export function protectGlossary(question: Question, cues: Vocabulary<string>): void {
  for (const { words } of question.scan(GLOSSARY)) {
    const cueLength =
      question.phrasesAt(question.words.indexOf(words[0]!), cues)[0]?.folded.length ?? 0;
    if (words.length > 1 && cueLength < words.length) markAll(words, "title");
  }
}

/** The words that no reader and no cue has taken. */
export function termsOf(question: Question): Term[] {
  const { words } = question;
  for (const word of words) if (word.role === "title") word.role = undefined;
  const terms: Term[] = [];
  for (let index = 0, thing = 0; index < words.length; index++) {
    const word = words[index]!;
    if (word.role) {
      if (/^(?:va|hoac|cong|and|or|plus)$/.test(word.folded)) thing++;
      continue;
    }
    const others = question.phrasesAt(index, GLOSSARY);
    const own = words.slice(index, index + (others[0]?.folded.length ?? 1));
    const [before, after] = [words[index - 1], words[index + own.length]];
    terms.push({
      text: own.map(({ text }) => text).join(" "),
      spellings: [own, ...others.flatMap(({ cue }) => cue.split(",").map(spell))],
      pairs: [before && [before, word], after && [own.at(-1)!, after]].filter((pair) => !!pair),
      thing,
      from: index,
      to: index + own.length,
      isName:
        question.isCapitalised(word) ||
        (index === 0 && /^(?:co|dang|con|da|hoc|thi)$/.test(after?.folded ?? "")),
    });
    index += own.length - 1;
  }
  return terms;
}

export const isIn = (text: Searched, { spellings }: Term): boolean =>
  spellings.some((words) => text.has(words));
const holds = ({ name, rest }: Document<unknown>, term: Term): boolean =>
  isIn(name, term) || isIn(rest, term);

function thingsOf(terms: readonly Term[]): Term[][] {
  return [...new Set(terms.map(({ thing }) => thing))].map((each) =>
    terms.filter(({ thing }) => thing === each),
  );
}

export function highest<Item>(items: readonly Item[], score: (item: Item) => number): Item[] {
  const scores = items.map(score);
  const top = scores.reduce((a, b) => Math.max(a, b), -Infinity);
  return items.filter((_, index) => scores[index] === top);
}

/** The most terms that one document holds, for each thing named. */
export function termsHeld(terms: readonly Term[], documents: readonly Document<unknown>[]): Term[] {
  return thingsOf(terms).flatMap((thing) => {
    const weight = (document: Document<unknown>): number =>
      thing.reduce(
        (sum, term) =>
          sum +
          (holds(document, term)
            ? 1 + Number(term.isName) / 2 + Number(isIn(document.name, term)) / 10
            : 0),
        0,
      );
    const [best] = highest(documents, weight);
    return best ? thing.filter((term) => holds(best, term)) : [];
  });
}

/** The items that hold every term. With `closest`, only those whose names fit the question best. */
export function matching<Item>(
  terms: readonly Term[] | undefined,
  documents: readonly Document<Item>[],
  closest = false,
): Item[] {
  if (!terms?.length) return documents.map(({ item }) => item);
  const found = thingsOf(terms).flatMap((thing) => {
    const all = documents.filter((document) => thing.every((term) => holds(document, term)));
    const pairs = thing.flatMap((term) => term.pairs);
    const fit = ({ name, rest }: Document<Item>): number =>
      closest
        ? 10 * thing.filter((term) => isIn(name, term)).length +
          pairs.filter((pair) => name.has(pair)).length
        : pairs.filter(
            (pair) =>
              pair.every((word) => !(word as Word).role) && (name.has(pair) || rest.has(pair)),
          ).length;
    return highest(all, fit);
  });
  return [...new Set(found)].map(({ item }) => item);
}

const isVerb = ({ text, isName, from, to }: Term): boolean =>
  !isName && to - from === 1 && beginsWithVerb(text);
export const syllables = (terms: readonly Term[]): number =>
  terms.reduce((sum, { from, to, isName }) => sum + to - from + Number(isName), 0);

/**
 * Parts the terms into those that name records and those that nothing explains. `isComplete` says
 * that the question would make sense without any of them.
 */
export function settle(
  terms: Term[],
  held: Term[],
  isComplete = false,
): { about?: Term[]; unknown: Term[] } {
  const others = terms.filter((term) => !held.includes(term));
  const touches = (term: Term): boolean =>
    held.some(({ from, to }) => term.from === to || term.to === from);
  // One syllable in common with a record is chance beside strange ones, and so is a mere verb.
  const isChance =
    syllables(held) === 1 &&
    (others.filter((term) => !isVerb(term)).length > 1 || (isComplete && held.every(isVerb)));
  const about = isChance ? [] : held;
  // Once a record is clearly named, only a word that could change its name matters.
  const matters = (term: Term): boolean =>
    !isVerb(term) && (syllables(about) < 2 || term.isName || touches(term));
  return {
    about: about.length > 0 ? about : undefined,
    unknown: terms.filter((term) => !about.includes(term) && matters(term)),
  };
}

export const wordsOf = (terms: readonly Term[]): string =>
  thingsOf(terms)
    .map((thing) => thing.map(({ text }) => text).join(" "))
    .join(", ");
