import { fold } from "../text";
import { readNumber } from "./numbers";
import { finder, type Span } from "./phrases";

export const MAX_AMOUNT = 999_999_999_999;
const MAX_TYPED_LENGTH = 80;

export type AmountProblem = "empty" | "unreadable" | "ambiguous" | "notPositive" | "tooLarge";

/** Each unit's number of zeros, by its spelling without accents. */
const UNITS = new Map([
  ...["k", "n", "ng", "nghin", "ngan", "thousand"].map((unit) => [unit, 3] as const),
  ...["tr", "trieu", "cu", "m", "million"].map((unit) => [unit, 6] as const),
  ...["ty", "ti", "b", "billion"].map((unit) => [unit, 9] as const),
]);

const CURRENCY = /^(₫|vnd|d)|(₫|vnd|dong|d)$/g;
const NEGATIVE = /^[-−–—(]|[-−]$/;
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;
const DECIMAL = /^(\d+)[.,](\d+)$/;
/** A number and the unit after it, if any. */
const TERM = /(\d(?:[\d.,'’ ]*\d)?) ?([a-z]*) ?/g;

/** Whole đồng as people type or say them, or undefined where that is no valid amount. */
export function readVnd(text: string): number | undefined {
  const amount = readAmount(text);
  return typeof amount === "number" ? amount : undefined;
}

export function readAmount(text: string): number | AmountProblem {
  if (text.length > MAX_TYPED_LENGTH) return "tooLarge";
  const typed = fold(text.normalize("NFKC"))
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
  if (typed === "") return "empty";
  const figure = typed.replace(CURRENCY, "").trim();
  if (NEGATIVE.test(figure) && /\d/.test(figure)) return "notPositive";
  const amount = sumTerms(spokenAsDigits(figure.replace(/^\+ ?/, "")));
  if (amount === 0) return "notPositive";
  return typeof amount === "number" && amount > MAX_AMOUNT ? "tooLarge" : amount;
}

const NUMBER_WORD =
  "khong|mot|hai|ba|bon|tu|nam|lam|nham|sau|bay|tam|chin|muoi|chuc|ham|tram|linh|le";
const SPOKEN_RUN = new RegExp(
  `(?:\\b[1-9] (?=tram|chuc))?\\b(?:${NUMBER_WORD})\\b(?: (?:${NUMBER_WORD}|(?<=tram )(?:ruoi|\\d\\d?))\\b)*`,
  "g",
);

/** Dictation leaves numbers as words, and "rưỡi" for "and a half". */
function spokenAsDigits(figure: string): string {
  return figure
    .replace(/^nua /, "0,5 ")
    .replace(/^(?=(?:trieu|ty|ti) .)/, "1 ")
    .replace(SPOKEN_RUN, (run) =>
      String(readNumber(run)).padStart(run.includes("tram") ? 3 : 1, "0"),
    )
    .replace(/([a-z]) ruoi$/, "$1 5");
}

const FIGURE =
  "\\d+(?:[.,]\\d+)*|một|mốt|hai|ba|bốn|tư|năm|lăm|sáu|bảy|tám|chín|mười|mươi|chục|trăm|linh|lẻ|nửa";
const FIGURES = `(?:${FIGURE})(?: (?:${FIGURE}|rưỡi)){0,5}`;
const UNIT = "nghìn|ngàn|triệu|tỷ|tỉ|củ|tr|k|thousand|million|billion";
/** "1tr5", "2 triệu rưỡi", but not the count in "500k 2 ly trà". */
const REST =
  "\\d{1,3}| rưỡi|(?<=triệu|tỷ|củ) (?:\\d{1,3}|mốt|hai|ba|tư|năm|sáu|bảy|tám|chín)(?: trăm)?(?![/.,]\\d)";
const DONG = " ?(?:đồng|vnđ|đ|₫)";

const find = finder<undefined, { amount: number }>([
  [
    `((?:(?:${FIGURES}) ?(?:${UNIT}) ?){0,2}(?:${FIGURES}) ?(?:${UNIT})(?:${REST})?|(?<!\\d[.,])[1-9]\\d{0,2}(?:[.,]\\d{3})+|(?<!\\+)[1-9]\\d{4,11}|\\d{1,4}000|\\d+(?=${DONG}(?!\\p{L})))(?:${DONG})?`,
    ([words = ""]) => {
      const amount = readVnd(words);
      return amount ? { amount } : undefined;
    },
  ],
]);

/** The amounts in a sentence. A small bare number is a count or a date, and "0912…" a phone. */
export function findAmounts(text: string): (Span & { amount: number })[] {
  return find(text, undefined);
}

/** "2 ty 300 trieu": each term must fit below the unit before it. */
function sumTerms(figure: string): number | AmountProblem {
  if (figure === "" || figure.replace(TERM, "") !== "") return "unreadable";
  const terms = [...figure.matchAll(TERM)];
  let sum = 0;
  let above: number | undefined;
  for (const [, digits = "", unit = ""] of terms) {
    const zeros = unit === "" ? 0 : UNITS.get(unit);
    if (zeros === undefined || (terms.length > 1 && DECIMAL.test(digits))) return "unreadable";
    // In "1tr5" the last digits are decimals of the unit before them.
    const isDecimals = zeros === 0 && /^\d{1,3}$/.test(digits);
    const value = above && isDecimals ? shift("0", digits, above) : readTerm(digits, zeros);
    if (typeof value !== "number") return value;
    if (above !== undefined && (zeros >= above || value >= 10 ** above)) return "unreadable";
    sum += value;
    above = zeros;
  }
  return sum;
}

function readTerm(typed: string, zeros: number): number | AmountProblem {
  const digits = zeros === 0 ? withoutZeroCents(typed) : typed;
  const [, whole, decimals] = DECIMAL.exec(digits) ?? [];
  if (/^\d+$/.test(digits)) return shift(digits, "", zeros);
  if (GROUPED.test(digits)) {
    // "1.500k" is always 1,500 thousand, but "1.500tr" is written for 1.5 and for 1,500 million.
    return whole && zeros > 3 ? "ambiguous" : shift(digits.replace(/\D/g, ""), "", zeros);
  }
  if (!whole || !decimals) return "unreadable";
  return zeros === 0 ? "ambiguous" : shift(whole, decimals, zeros);
}

/** Banks and spreadsheets write "1,500,000.00". In "1.500.00" a digit is missing instead. */
function withoutZeroCents(digits: string): string {
  const [, whole = "", mark = ""] = /^(.{4,})([.,])00?$/.exec(digits) ?? [];
  return whole && !whole.includes(mark) ? whole : digits;
}

/** Moves the decimal point in the text, where floating point would turn 4,1tr into 4,099,999.99. */
function shift(whole: string, decimals: string, zeros: number): number | AmountProblem {
  return decimals.length > zeros ? "unreadable" : Number(whole + decimals.padEnd(zeros, "0"));
}
