import { accentedWords, fold, foldedWords } from "../../text";

export interface Mentionable {
  userId: string;
  name: string;
}

export interface Mention {
  /** As typed, with its `@`. */
  text: string;
  index: number;
  userIds: string[];
}

/** An `@` that starts a word, as in no email address, and up to six words after it. */
const MENTION = /(?<![\p{L}\p{N}._])@\p{L}[\p{L}\p{N}]*(?:[ ._]\p{L}+){0,5}/gu;
const CAPITALISED_RUN = /^@[\p{L}\p{N}]+(?: \p{Lu}\p{L}*)*/u;
const HONORIFIC = /^@(?:anh|ch[iị]|em|c[oô]|ch[uú]|b[aá]c|s[eế]p|a|c|mrs?|ms)[ .](?=\p{L})/iu;

const isAccented = (text: string): boolean => fold(text) !== text.toLowerCase();

/** Whether `words` occur in `name` in order, and end it: "Lan", "Thị Lan" or "Nguyễn Lan". */
function endsName(words: string[], name: string[]): boolean {
  let from = 0;
  return (
    words.at(-1) === name.at(-1) && words.every((word) => (from = name.indexOf(word, from) + 1) > 0)
  );
}

function fits(typed: string, fullName: string, split: (text: string) => string[]): boolean {
  const words = split(typed.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));
  const name = split(fullName.replace(/\(.*\)| - .*/, ""));
  if (endsName(words, name) || words.join("") === name.join("")) return true;
  // "Lan Nguyễn", but not "Hùng trần" in a line about a ceiling.
  if (!/ \p{Ll}/u.test(typed) && words.join() === [name.at(-1), name[0]].join()) return true;
  // Names from abroad put the given name first.
  return !isAccented(fullName) && words.join() === name[0];
}

function membersCalled(
  typed: string,
  members: readonly Mentionable[],
  lineHasAccents: boolean,
): string[] {
  const alike = members.filter(({ name }) => fits(typed, name, foldedWords));
  const exact = alike.filter(({ name }) => fits(typed, name, accentedWords));
  const possible = isAccented(typed) ? alike.filter(({ name }) => !isAccented(name)) : alike;
  const chosen = lineHasAccents && exact.length > 0 ? exact : possible;
  return [...new Set(chosen.map(({ userId }) => userId))];
}

/** Each `@name`, with the members that the longest possible reading of it fits. */
export function findMentions(line: string, members: readonly Mentionable[]): Mention[] {
  const lineHasAccents = isAccented(line);
  return Array.from(line.matchAll(MENTION), ({ 0: run, index }) => {
    const wordEnds = Array.from(run.matchAll(/[ ._]|$/g), (gap) => gap.index).reverse();
    for (const end of wordEnds) {
      const text = run.slice(0, end);
      for (const typed of new Set([text, text.replace(HONORIFIC, "")])) {
        const userIds = membersCalled(typed, members, lineHasAccents);
        if (userIds.length > 0) return { text, index, userIds };
      }
    }
    return { text: CAPITALISED_RUN.exec(run)?.[0] ?? run, index, userIds: [] };
  });
}
