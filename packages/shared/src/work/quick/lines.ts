import { withoutInvisible } from "../../text";

const BULLETS = [
  /[0-9#*]\ufe0f?\u20e3/,
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\ufe0f|\u200d/u,
  // Arrows, circled numbers, shapes, dingbats, and the symbols of Word's bullet font.
  /[\u2190-\u21ff\u2460-\u24ff\u25a0-\u27bf\uf000-\uf0ff]/,
  /=>|[-–—−•·‣⁃∙>»]|\+(?!\d)|\*(?= |[^*]*$)|[#o] (?=\p{Lu})/u,
  /\[[ xX]?\]/,
  /\(\d{1,3}\)|[a-zA-Z]\) /,
  // Not the "1." of "1.5 tấn", nor the "10 -" of "10 - 20 thùng".
  /\d{1,3}(?:\.\d{1,2})*[.)] |\d{1,3}[/:] |\d{1,3}(?:[.)/]| ?[-–] )(?=[\p{L}@]|$)/u,
];
const BULLET = new RegExp(`^(?:(?:${BULLETS.map(({ source }) => source).join("|")}) ?){1,12}`, "u");

/** The lines of a pasted list, without their bullets. Lines that say nothing are dropped. */
export function listLines(text: string): string[] {
  return withoutInvisible(text)
    .normalize("NFC")
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, " ").trim().replace(BULLET, ""))
    .filter((line) => /[\p{L}\p{N}]/u.test(line));
}
