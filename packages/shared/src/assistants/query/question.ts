import { isAccented, type Span } from "../../reading/phrases";
import { accentedWords, fold } from "../../text";
import { writtenOut } from "./chatSpelling";

export interface Word extends Span {
  text: string;
  folded: string;
  /** As it must be spelt, or undefined where any accents would do. */
  accented?: string;
  /** A `title` word is part of a record's name, and so no cue. */
  role?: "name" | "time" | "title" | "cue";
}

/** Phrases with commas between them: the Vietnamese ones, a bar, then the English ones. */
export type Phrases = string;

interface Entry<Cue> {
  cue: Cue;
  folded: string[];
  accented: string[];
  isEnglish: boolean;
}

/** Phrases by their first word, the longest first. */
export type Vocabulary<Cue extends string> = Map<string, Entry<Cue>[]>;

export function vocabulary<Cue extends string>(
  ...tables: Partial<Record<Cue, Phrases>>[]
): Vocabulary<Cue> {
  const byFirstWord: Vocabulary<Cue> = new Map();
  for (const [cue, phrases] of tables.flatMap(
    (table) => Object.entries(table) as [Cue, Phrases][],
  )) {
    phrases.split("|").forEach((list, language) => {
      for (const accented of list
        .split(",")
        .map(accentedWords)
        .filter((words) => words.length > 0)) {
        const folded = accented.map(fold);
        const entries = byFirstWord.get(folded[0]!) ?? [];
        byFirstWord.set(folded[0]!, [
          ...entries,
          { cue, folded, accented, isEnglish: language === 1 },
        ]);
      }
    });
  }
  for (const entries of byFirstWord.values())
    entries.sort((a, b) => b.folded.length - a.folded.length);
  return byFirstWord;
}

const ENGLISH =
  /\b(?:what|whats|who|whose|when|where|which|how|why|is|are|was|were|does|did|have|has|any|anything|show|list|tell|give|and|about|for|of|with|this|next|last|today|tomorrow|week|month|only|just|please|overdue|due|upcoming|i|we|our|you|your|thanks|add|remind|spent|spending|total|exams?|classes|birthdays?)\b/gi;
const VIETNAMESE =
  /\b(?:khong|gi|nao|bao nhieu|cua|viec|toi|chua|roi|nhung|hom|tuan|thang|nay|dau|ai|co|con)\b/g;
/** Among accented words these are themselves, and not "còn", "mình" or "nhà" typed in haste. */
const WORDS_WITHOUT_ACCENTS = new Set(
  "con minh chi nha ban an thu mai nam ba ma la do ho hoa cho qua sau sang cam ca ga ra ta to tam than tim tin cao dau lam lan long loan trang thanh dung hai han khoa linh nhi phi vi von ve".split(
    " ",
  ),
);

/** A message's words, each of which is given a role once. */
export class Question {
  readonly text: string;
  readonly words: Word[];
  readonly isEnglish: boolean;

  constructor(typed: string) {
    const count = (words: RegExp): number => fold(typed).match(words)?.length ?? 0;
    const lowerCase = typed.replace(/\p{Lu}\p{L}*/gu, "");
    const accentedCount = lowerCase.split(" ").filter(isAccented).length;
    this.isEnglish =
      count(ENGLISH) > 0 && count(ENGLISH) >= Math.max(count(VIETNAMESE), accentedCount);
    this.text = this.isEnglish
      ? writtenOut(typed.replace(/\bvs\b/gi, "versus"))
      : writtenOut(typed);
    const hasAccents =
      !this.isEnglish && typed.split(" ").filter(isAccented).length * 3 >= typed.split(" ").length;
    this.words = Array.from(this.text.matchAll(/[\p{L}\p{N}]+/gu), ({ 0: text, index }) => {
      const folded = fold(text);
      const isExact = isAccented(text) || (hasAccents && WORDS_WITHOUT_ACCENTS.has(folded));
      return {
        text,
        folded,
        accented: isExact ? accentedWords(text)[0] : undefined,
        start: index,
        end: index + text.length,
      };
    });
  }

  within({ start, end }: Span): Word[] {
    return this.words.filter((word) => word.start < end && word.end > start);
  }

  isFree(span: Span): boolean {
    return this.within(span).every(({ role }) => !role);
  }

  mark(span: Span, role: Word["role"]): void {
    for (const word of this.within(span)) word.role = role;
  }

  /** The longest phrases of a vocabulary that begin at a word and hold no word with a role. */
  phrasesAt<Cue extends string>(index: number, known: Vocabulary<Cue>): Entry<Cue>[] {
    const fitting = (known.get(this.words[index]?.folded ?? "") ?? []).filter(
      ({ folded, accented, isEnglish }) =>
        // Vietnamese borrows "task" and "deadline", but its "can" and "them" are its own.
        (isEnglish === this.isEnglish ||
          (isEnglish &&
            /[fjwz]|[^aeiouycghmnpt]$|ee|ea|in[eg]$|[^aeiouy]{2}.$/.test(folded.join(" "))) ||
          (!isEnglish && folded.length > 1)) &&
        folded.every((each, at) => {
          const word = this.words[index + at];
          return (
            word?.folded === each && !word.role && (word.accented ?? accented[at]) === accented[at]
          );
        }),
    );
    const longest = fitting.filter(({ folded }) => folded.length === fitting[0]?.folded.length);
    const word = this.words[index];
    if (!word || word.accented || longest[0]?.folded.length !== 1) return longest;
    // "Cho" is "cho" before it is "chờ", and "co" the everyday "có" before it is "cỗ".
    const spelt = longest.some(({ accented }) => accented[0] === word.folded)
      ? [word.folded]
      : longest.filter(({ cue }) => cue === "filler").map(({ accented }) => accented[0]);
    return spelt.length > 0
      ? longest.filter(({ accented }) => spelt.includes(accented[0]))
      : longest;
  }

  /** The words that a vocabulary would take, with their cues. Nothing is marked. */
  scan<Cue extends string>(known: Vocabulary<Cue>): { words: Word[]; cues: Cue[] }[] {
    const found = [];
    for (let index = 0; index < this.words.length; index++) {
      const entries = this.phrasesAt(index, known);
      const length = entries[0]?.folded.length;
      if (!length) continue;
      found.push({
        words: this.words.slice(index, index + length),
        cues: entries.map(({ cue }) => cue),
      });
      // "Đi học" and "học thêm" share a word in "đi học thêm".
      const last = index + length - 1;
      const goesOn =
        length > 1 &&
        (this.phrasesAt(last, known)[0]?.folded.length ?? 0) > 1 &&
        this.phrasesAt(last + 1, known).length === 0;
      index = goesOn ? last - 1 : last;
    }
    return found;
  }

  takeCues<Cue extends string>(known: Vocabulary<Cue>): Set<Cue> {
    const found = this.scan(known);
    for (const word of found.flatMap(({ words }) => words)) word.role = "cue";
    return new Set(found.flatMap(({ cues }) => cues));
  }

  /** A capital that the start of a sentence or a shouted message does not explain. */
  isCapitalised({ text, start }: Word): boolean {
    return (
      /^\p{Lu}/u.test(text) &&
      text !== "I" &&
      /[^.?!] $/.test(this.text.slice(0, start)) &&
      /\p{Ll}/u.test(this.text)
    );
  }
}
