import { fold } from "../../text";

/** Each accented word also matches without its accents, but never with other ones. */
export function pattern(source: string): RegExp {
  const eitherWay = (word: string): string =>
    fold(word) === word.toLowerCase() ? word : `(?:${word}|${fold(word)})`;
  return new RegExp(source.replace(/\p{L}+/gu, eitherWay), "iu");
}

export const ending = (source: string): RegExp => pattern(`(?<=^|[ (,:;])(?:${source})$`);

export const PART_OF_DAY = "sáng|trưa|chiều|tối";
