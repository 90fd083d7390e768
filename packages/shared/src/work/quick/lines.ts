import { hasWords, tidy } from "../../reading/phrases";

export interface Line {
  /** Without its bullet. */
  text: string;
  /** The kind of bullet and its indent: lines with the same one are on the same level. */
  level: string;
  followsGap: boolean;
  /** Of a row pasted from a table. */
  cells?: string[];
}

const BULLETS = [
  /[0-9#*]\ufe0f?\u20e3/,
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\ufe0f|\u200d/u,
  // Arrows, circled numbers, shapes, dingbats, and the symbols of Word's bullet font.
  /[\u2190-\u21ff\u2460-\u24ff\u25a0-\u27bf\uf000-\uf0ff]/,
  /=>|[-–—−•·‣⁃∙>»]|\+(?!\d)|\*(?= |[^*]*$)|(?:#{1,4}|o) (?=\p{Lu})/u,
  /\[[ xX]?\]/,
  /\(\d{1,3}\)|[a-zA-Zđ]\) |(?:I{1,3}|IV|VI{0,3}|IX|X)(?:[.)/]| -) /u,
  // Not the "1." of "1.5 tấn", nor the "10 -" of "10 - 20 thùng".
  /\d{1,3}(?:\.\d{1,2})*[.)] |\d{1,3}[/:] |\d{1,3}(?:[.)/]| ?[-–] )(?=[\p{L}@]|$)/u,
];
const BULLET = new RegExp(`^(?:(?:${BULLETS.map(({ source }) => source).join("|")}) ?){1,12}`, "u");
/** "A." and "c." are also "anh" and "chị", so they are bullets only in a list that has a "b.". */
const LETTER = /^[a-zA-Z][./] /;
const SECOND_LETTER = /^\s*b[./] /im;
/** A chat puts the time and the sender before a copied message. */
const SENDER = /^\[[\d/:., APM-]{4,25}\] ?[^:]{1,40}: ?/;
/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_CELL = /(?<=^|\t)"((?:[^"\t]|"")*)"(?=\t|\r?$)/gm;

/** The level of "II." and "B.", which number a document's sections. */
export const ROMAN = "I";

function levelOf(bullet: string): string {
  if (/^(?:[IVX]+\W|[A-H][./])/.test(bullet)) return ROMAN;
  if (/\d|[\u2460-\u24ff]/.test(bullet)) return bullet.replace(/\d+|[\u2460-\u24ff]/g, "1").trim();
  return /^\p{L}\W/u.test(bullet) ? "a" : bullet.replace(/[^\x20-\x7e]+/, "•").trim();
}

/** The lines of a pasted list. Lines that say nothing are dropped. */
export function listLines(pasted: string): Line[] {
  const hasLetters = SECOND_LETTER.test(pasted);
  const unquoted = pasted.includes("\t")
    ? pasted.replace(QUOTED_CELL, (_, cell: string) =>
        cell.replaceAll('""', '"').replace(/\s+/g, " "),
      )
    : pasted;
  let followsGap = false;
  return unquoted.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((raw) => {
    const whole = tidy(raw)
      .replace(SENDER, "")
      .replace(/\*\*/g, "")
      .replace(/^[*_]([^*_]+)[*_](:?)$/, "$1$2");
    const bullet =
      (hasLetters ? LETTER.exec(whole)?.[0] : undefined) ?? BULLET.exec(whole)?.[0] ?? "";
    const text = whole.slice(bullet.length);
    const cells = raw
      .split(/\t| \| |^\||\|$/)
      .map(tidy)
      .filter((cell) => hasWords(cell.replace(BULLET, "")));
    const line = {
      text,
      level: bullet && levelOf(bullet) + (/^(?: {2,}|\t)/.test(raw) ? " " : ""),
      followsGap,
      ...(cells.length > 1 && { cells }),
    };
    followsGap = !hasWords(text);
    return followsGap ? [] : [line];
  });
}
