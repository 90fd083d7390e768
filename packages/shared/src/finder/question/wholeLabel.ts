import { RELATIVES } from "../knowledge/labels";
import { listOf } from "../reading/lexicon";
import { isA, isWithin, type Span } from "../reading/spans";
import { createSpeller, opensWith, type Spelling, type Word } from "../reading/words";
import type { Draft } from "./draft";

/** A question that may be no more than a label: "gọi cho mẹ", "số vợ bác sĩ Tuấn". */
export interface WholeLabel {
  words: Word[];
  /** The names of the relative that it opens with, if it does. */
  relative?: { names: Spelling[][]; length: number };
}

const LONGEST_LABEL = 7;

let relatives: Spelling[][][] | undefined;

export function wholeLabelOf({ words, spans }: Draft): WholeLabel | undefined {
  const isPadding = (at: number, group: string): boolean =>
    isWithin(
      { from: at, to: at + 1 },
      spans.filter((span: Span) => isA(span, group)),
    );
  let [from, to] = [0, words.length];
  while (from < to - 1 && isPadding(from, "@beforeLabel")) from++;
  while (to > from + 1 && isPadding(to - 1, "@afterLabel")) to--;
  const label = words.slice(from, to).filter((word) => !isLink(word));
  if (label.length === 0 || label.length > LONGEST_LABEL) return undefined;
  return { words: label, relative: relativeOf(label) };
}

/** "Mẹ của bé Tít" and "Mẹ Tít" are one label. */
export function isLink({ written }: Word): boolean {
  return /^(?:của|cua|bé|be)$/.test(written.normalize());
}

function relativeOf(words: readonly Word[]): WholeLabel["relative"] {
  const speller = createSpeller();
  relatives ??= RELATIVES.map((list) => listOf(list).map((name) => name.split(" ").map(speller)));
  const lengthIn = (names: Spelling[][]): number =>
    Math.max(0, ...names.filter((name) => opensWith(words, name)).map((name) => name.length));
  const length = Math.max(...relatives.map(lengthIn));
  if (length === 0) return undefined;
  return { names: relatives.filter((names) => lengthIn(names) === length).flat(), length };
}
