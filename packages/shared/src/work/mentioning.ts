import type { Member } from "../api/accounts";
import { findMentions } from "../reading/namesInText";
import { foldedWords } from "../text";

export type Mentionable = Pick<Member, "userId" | "name">;

/** An `@` that starts a word, and the few words typed after it so far. */
const BEGUN = /(?<![\p{L}\p{N}._])@([\p{L}\p{M} ]*)$/u;
/** No name is longer, and the rest of a long comment need not be read at every key. */
const LOOK_BACK = 60;

/** Who the `@name` that ends at the caret could become, and where that name starts. */
export function mentionChoices<M extends Mentionable>(
  text: string,
  caret: number,
  members: readonly M[],
): { start: number; choices: M[] } | undefined {
  const begun = BEGUN.exec(text.slice(Math.max(0, caret - LOOK_BACK), caret));
  if (!begun || begun[1]!.startsWith(" ")) return undefined;
  const typed = foldedWords(begun[1]!);
  const choices = members.filter(({ name }) => {
    const words = foldedWords(name);
    return (
      begun[1] !== `${name} ` &&
      typed.every((start) => words.some((word) => word.startsWith(start)))
    );
  });
  return choices.length > 0 ? { start: caret - begun[0].length, choices } : undefined;
}

/** Those whom a text names. A name that fits several counts only for one who was chosen from the list. */
export function mentionedIds(
  text: string,
  members: readonly Mentionable[],
  chosen: readonly Mentionable[],
): string[] {
  const typed = findMentions(text, members).flatMap(({ people }) =>
    people.length === 1 ? people[0]!.userId : [],
  );
  const kept = chosen.filter(({ name }) => text.includes(`@${name}`)).map(({ userId }) => userId);
  return [...new Set([...typed, ...kept])];
}
