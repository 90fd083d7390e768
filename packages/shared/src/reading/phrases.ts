/*
 * Every reader in this folder describes its phrases as regular expressions in accented Vietnamese
 * and English. Each offers `findX(text)`, for phrases anywhere in NFC text with single spaces, and
 * most offer `readX(cell)`, for a text that is nothing else.
 */
import { fold, withoutInvisible } from "../text";

/** Where something stands in a text. `end` is not included. */
export interface Span {
  start: number;
  end: number;
}

export const tidy = (text: string): string =>
  withoutInvisible(text).normalize("NFC").replace(/\s+/g, " ").trim();

export const capitalised = (text: string): string =>
  text.replace(/^./u, (first) => first.toUpperCase());

export const isAccented = (text: string): boolean => fold(text) !== text.toLowerCase();

export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** "Hoà" and "hòa" are one word: the tone may stand on either vowel. */
function otherTonePlace(word: string): string {
  return word
    .normalize("NFD")
    .replace(/([ou])([\u0300\u0301\u0303\u0309\u0323]?)([aey])([\u0300-\u0323]?)$/, "$1$4$3$2")
    .normalize("NFC");
}

/** Each accented word also matches without its accents, but never with other ones. */
export function pattern(source: string, flags = ""): RegExp {
  const eitherWay = (word: string): string =>
    isAccented(word)
      ? `(?:${[...new Set([word, fold(word), otherTonePlace(word)])].join("|")})`
      : word;
  return new RegExp(source.replace(/\p{L}+/gu, eitherWay), `iu${flags}`);
}

/** Digits and Latin letters. With `\p{L}`, a pattern that ignores case is far slower to compile. */
const IN_A_WORD = "[0-9a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u1e00-\\u1eff]";
const WORD_START = `(?<!${IN_A_WORD})`;
const WORD_END = `(?!${IN_A_WORD})`;

/** Whole words, anywhere. */
export const phrase = (source: string, flags = ""): RegExp =>
  pattern(`${WORD_START}(?:${source})${WORD_END}`, flags);

export const beginning = (source: string): RegExp => pattern(`^(?:${source})${WORD_END}`);

export const ending = (source: string): RegExp => pattern(`${WORD_START}(?:${source})$`);

export const only = (source: string): RegExp => pattern(`^(?:${source})$`);

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** In text order. Where two overlap, the one that starts first wins, then the longer. */
export function apart<Found extends Span>(found: Found[]): Found[] {
  let end = 0;
  return found
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter((each) => each.start >= end && (end = each.end) > 0);
}

/** A phrase, and what its captured parts mean. Undefined refuses them. */
export type Form<Context, Value> = [
  source: string,
  read: (parts: string[], context: Context) => Value | undefined,
];

/** A refused phrase still hides the shorter ones inside it: "29/2/2027" is not "29/2". */
export function finder<Context, Value extends object>(
  forms: Form<Context, Value>[],
): (text: string, context: Context) => (Span & Value)[] {
  let compiled: RegExp[] | undefined;
  return (text, context) => {
    compiled ??= forms.map(([source]) => phrase(source, "g"));
    const matches = compiled.flatMap((expression, form) =>
      Array.from(text.matchAll(expression), (match) => ({
        start: match.index,
        end: match.index + match[0].length,
        parts: match.slice(1).map((part) => part ?? ""),
        form,
      })),
    );
    return apart(matches).flatMap(({ start, end, parts, form }) => {
      const value = forms[form]?.[1](parts, context);
      return value ? [{ ...value, start, end }] : [];
    });
  };
}

/** The same text with a span blanked, so that other spans keep their places. */
export const blanked = (text: string, { start, end }: Span, filler = " "): string =>
  text.slice(0, start) + filler.repeat(end - start) + text.slice(end);
