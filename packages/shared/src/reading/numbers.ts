import { foldedWords } from "../text";

const ONES = "một|hai|ba|bốn|năm|sáu|bảy|bẩy|tám|chín";
const AFTER_TENS = `mốt|tư|lăm|nhăm|${ONES}`;
const ENGLISH = "one two three four five six seven eight nine ten eleven twelve".split(" ");

/** 1 to 99 in Vietnamese words. */
export const SPOKEN = `(?:(?:${ONES}) (?:mươi|chục)|mười|hăm)(?: (?:${AFTER_TENS}))?|(?:hai|ba|bốn) (?:mốt|lăm|nhăm)|${ONES}`;

/** A small count, in digits or words. */
export const NUMBER = `\\d{1,3}|${SPOKEN}|${ENGLISH.join("|")}`;

const DIGITS = new Map([
  ..."khong mot hai ba bon nam sau bay tam chin".split(" ").map((word, n) => [word, n] as const),
  ...ENGLISH.map((word, index) => [word, index + 1] as const),
  ...Object.entries({ tu: 4, lam: 5, nham: 5, a: 1, an: 1, gieng: 1, chap: 12, ram: 15 }),
]);

/** A number below 1,000 in digits, words or both: "hai mươi tư", "hai tư", "2 trăm rưỡi". */
export function readNumber(text: string): number | undefined {
  let sum = 0;
  let digit: number | undefined;
  let isShortForTens = false;
  for (const word of foldedWords(text)) {
    if (word === "tram") [sum, digit, isShortForTens] = [(digit ?? 1) * 100, undefined, true];
    else if (word === "linh" || word === "le") isShortForTens = false;
    else if (word === "ruoi" && isShortForTens) sum += 50;
    else if (["muoi", "chuc", "ham"].includes(word)) {
      [sum, digit, isShortForTens] = [
        sum + (word === "ham" ? 2 : (digit ?? 1)) * 10,
        undefined,
        false,
      ];
    } else {
      const value = /^\d+$/.test(word) ? Number(word) : DIGITS.get(word);
      if (value === undefined) return undefined;
      if (digit !== undefined) [sum, isShortForTens] = [sum + digit * 10, false];
      digit = value;
    }
  }
  // "Hai trăm ba" is 230.
  return sum + (digit ?? 0) * (isShortForTens && (digit ?? 0) < 10 ? 10 : 1);
}
