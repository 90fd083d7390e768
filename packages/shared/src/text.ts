const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const TONE_AND_REST = /([\u0300\u0301\u0303\u0309\u0323])([\p{L}\p{N}\p{M}]+)/gu;
const RUN = /\d+|\p{L}+/gu;
/** A digit beside something that is neither a digit nor a space. */
const MIXED = /\d[^\d\s]|[^\d\s]\d/;
const MAX_CODE = 40;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Chats and address books wrap what is copied from them in marks that nobody can see. */
export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, "");
}

/** Lower case without accents, đ included: the form in which every search compares. */
export function fold(text: string): string {
  return text.toLowerCase().normalize("NFD").replace(COMBINING_MARKS, "").replaceAll("đ", "d");
}

export function writtenWords(text: string): string[] {
  return text.normalize("NFC").match(WORD) ?? [];
}

export function foldedWords(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

/**
 * The ways to type the codes, plates and numbers in a text: without their punctuation, from each
 * run of letters or digits on. "30A-123.45" gives "30a12345", "a12345", "12345" and "45".
 */
export function codeWords(text: string): string[] {
  if (!MIXED.test(text)) return [];
  return text.split(/\s/).flatMap((token) => {
    const runs = token.length <= MAX_CODE && MIXED.test(token) ? fold(token).match(RUN) : null;
    return runs && runs.length > 1
      ? runs.map((_, at) => runs.slice(at).join("")).filter((code) => /\d/.test(code))
      : [];
  });
}

/** Lower-case words that keep their accents, with the tone last so that "hoà" equals "hòa". */
export function accentedWords(text: string): string[] {
  return text.toLowerCase().normalize("NFD").replace(TONE_AND_REST, "$2$1").match(WORD) ?? [];
}

/** Whatever the case, spacing or place of the tone. Other accents make another name. */
export function isSameName(a: string, b: string): boolean {
  return (accentedWords(a).join() || a) === (accentedWords(b).join() || b);
}
