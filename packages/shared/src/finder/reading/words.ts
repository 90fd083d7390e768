import { accentedWords, fold } from "../../text";

export interface Spelling {
  /** With its accents. */
  exact: string;
  /** Without them. */
  plain: string;
  /** The same for syllables that a speaker or a recogniser confuses: "sư" and "xư". */
  sound: string;
  /** It has the shape of a Vietnamese syllable. */
  isSyllable: boolean;
}

export interface Word {
  spelling: Spelling;
  written: string;
  offset: number;
  /** Index of the text that holds the word. */
  text: number;
  clause: number;
  /** Its text is Vietnamese typed without accents, so the word may stand for any accent. */
  isBare: boolean;
}

export type Speller = (written: string) => Spelling;

const TOKEN =
  /\b(?:[a-z]\.){2,}[a-z](?![a-z\u00c0-\u1eff])|[\u0300-\u036fa-z0-9\u00c0-\u024f\u1e00-\u1eff]+|[,;!?\n|()–—]|\s-\s|(?<!\b(?:tp|bs|dr|mr|ms|mrs|ts|ths|ls|kts|q|p))\.\s/gi;
const BREAK = /^[\s,;!?|()–—.]/;
const ACCENT = /[\u0300-\u036f\u00c0-\u024f\u1e00-\u1eff]/;
const ENGLISH =
  /\b(?:who|the [a-z]{5}|and|for|with|is|are|need|needs|someone|anyone|know|find|our|of|at|from|has|have)\b/i;
const SYLLABLE = /^(?:[bcdghklmnpqrstvx]|[cgknpt]h|ngh?|tr)?[aeiouy]{1,3}(?:[cmnpt]|ch|n[gh])?$/;
const FINAL_Y = /^(s|k|l|m|n|t|h|v|qu)y(?![a-z])/;

/** Spells each distinct word once. */
export function createSpeller(baseFormOf?: (word: string) => string): Speller {
  const known = new Map<string, Spelling>();
  return (written) => {
    let spelling = known.get(written);
    if (!spelling) known.set(written, (spelling = spell(written, baseFormOf)));
    return spelling;
  };
}

export function readWords(
  texts: readonly string[],
  speller: Speller,
  tidy: (words: Word[], text: number) => Word[] = (words) => words,
): Word[] {
  let clause = 0;
  return texts.flatMap((source, text) => {
    const words: Word[] = [];
    const tokens = source.match(TOKEN) ?? [];
    const isBare = !ACCENT.test(source) && !isEnglish(source, tokens, speller);
    let offset = 0;
    clause++;
    for (const written of tokens) {
      offset = source.indexOf(written, offset);
      if (BREAK.test(written)) clause++;
      else words.push({ spelling: speller(written), written, offset, text, clause, isBare });
      offset += written.length;
    }
    return tidy(words, text);
  });
}

function isEnglish(source: string, tokens: readonly string[], speller: Speller): boolean {
  const foreign = tokens.filter((token) => token.length > 3 && !speller(token).isSyllable);
  return ENGLISH.test(source) || foreign.length > Math.max(1, tokens.length * 0.35);
}

export function isCapitalised({ written }: Word): boolean {
  return written[0] !== written[0]?.toLowerCase();
}

export function hasAccent({ exact, plain }: Spelling): boolean {
  return exact !== plain;
}

/** Equal, or equal but for accents that one side left out. */
export function isSameWord(a: Word, b: Word): boolean {
  if (a.spelling.plain !== b.spelling.plain) return false;
  return a.spelling.exact === b.spelling.exact || a.isBare || b.isBare;
}

export function opensWith(words: readonly Word[], name: readonly Spelling[]): boolean {
  return name.every(({ exact, plain }, at) => {
    const word = words[at];
    return word?.spelling.exact === exact || (word?.isBare && word.spelling.plain === plain);
  });
}

/** The accents, with the two tones that half the country says alike made one. */
export function marksOf({ exact }: Spelling): string {
  return exact
    .normalize("NFD")
    .replace(/[^\u0300-\u036fđ]/g, "")
    .replace("\u0303", "\u0309");
}

function spell(written: string, baseFormOf = (word: string): string => word): Spelling {
  const accented = ACCENT.test(written)
    ? accentedWords(written).join("")
    : written.toLowerCase().replaceAll(".", "");
  const exact = baseFormOf(singular(accented)).replace(FINAL_Y, "$1i");
  const plain = fold(exact);
  return { exact, plain, sound: soundOf(plain), isSyllable: SYLLABLE.test(fold(accented)) };
}

/** No Vietnamese syllable ends in s, so this touches English alone. */
function singular(word: string): string {
  if (
    word.length < 4 ||
    !word.endsWith("s") ||
    /(?:ss|us|is|news|glasses|customs|goods|piles|securities)$/.test(word)
  )
    return word;
  if (word.length > 4 && word.endsWith("ies")) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ss|sh|x|[^a]ch|oach)es$/.test(word) ? -2 : -1);
}

const SAME_ONSET: Record<string, string> = {
  tr: "ch",
  x: "s",
  gi: "d",
  g: "d",
  r: "d",
  z: "d",
  l: "n",
  k: "c",
  f: "ph",
  w: "qu",
  gh: "g",
  ngh: "ng",
};

function soundOf(plain: string): string {
  return plain
    .replace(
      /^(?:tr|x|gi(?=[aou])|g(?=i)|r|z|l|k(?!h)|f|w|n?gh)/,
      (onset) => SAME_ONSET[onset] ?? onset,
    )
    .replace(/(?<=u)o(?=[uim]$)|(?<=i)e(?=[ump]$)/, "")
    .replace(/ay$/, "ai")
    .replace(/n[gh]$/, "n")
    .replace(/ch?$/, "t");
}
