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

interface Name {
  folded: string[];
  accented: string[];
  hasAccents: boolean;
}

function nameFrom(text: string): Name {
  return { folded: foldedWords(text), accented: accentedWords(text), hasAccents: isAccented(text) };
}

const names = new WeakMap<Mentionable, Name>();

/** Without what tells namesakes apart, as in "Lan (kế toán)". */
function nameOf(member: Mentionable): Name {
  const name = names.get(member) ?? nameFrom(member.name.replace(/\(.*\)| - .*/, ""));
  names.set(member, name);
  return name;
}

function membersCalled(
  text: string,
  members: readonly Mentionable[],
  lineHasAccents: boolean,
): string[] {
  const typed = nameFrom(text.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));
  // "Lan Nguyễn", but not "Hùng trần" in a line about a ceiling.
  const mayBeReversed = typed.folded.length === 2 && !/ \p{Ll}/u.test(text);

  function fits(member: Mentionable, spelling: "folded" | "accented"): boolean {
    const words = typed[spelling];
    const { [spelling]: name, hasAccents } = nameOf(member);
    if (endsName(words, name)) return true;
    if (words.length > 1) return mayBeReversed && words[0] === name.at(-1) && words[1] === name[0];
    // Names from abroad put the given name first.
    return words[0] === name.join("") || (!hasAccents && words[0] === name[0]);
  }

  const alike = members.filter((member) => fits(member, "folded"));
  const exact = alike.filter((member) => fits(member, "accented"));
  const possible = typed.hasAccents ? alike.filter((one) => !nameOf(one).hasAccents) : alike;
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
