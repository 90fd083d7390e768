import type { Task } from "@nhip/shared/records/task";
import { accentedWords, codeWords, foldedWords } from "@nhip/shared/text";
import { type CardNames, searchedTexts } from "@nhip/shared/work/search";
import { type RawBuilder, sql, type SqlBool } from "kysely";
import type { Dialect } from "../db/driver";
import type { Placeholder } from "../db/statement";
import { readersOf } from "../records/readers";

/** The terms of the full-text index, FTS5 or a tsvector, and the queries over them. */

const MAX_WORD = 40;
/** An accented word has its tone last, so one that ends in a tone is whole. */
const ENDS_IN_TONE = /[\u0300\u0301\u0303\u0309\u0323]$/;

function textOf(task: Task, names: CardNames = [task.assigneeId, task.projectId]): string {
  return searchedTexts(task, names).join(" ");
}

function clip(word: string): string {
  return word.length > MAX_WORD ? word.slice(0, MAX_WORD).toWellFormed() : word;
}

/** Lets a staff member's search skip other people's tasks. No typed word starts with the sign. */
function readerTerm(userId: string): string {
  return `§${userId.replaceAll("-", "")}`;
}

export function termsOf(task: Task, names: CardNames): string {
  const text = textOf(task, names);
  const words = [...new Set(foldedWords(text).concat(accentedWords(text), codeWords(text)))].map(
    clip,
  );
  return words.concat([...readersOf("tasks", task)].map(readerTerm)).join(" ");
}

export function hasSameTerms(a: Task, b: Task): boolean {
  const otherReaders = readersOf("tasks", a).symmetricDifference(readersOf("tasks", b));
  return otherReaders.size === 0 && textOf(a) === textOf(b);
}

/**
 * The index queries for what someone typed, best first: tasks with the typed accents, then the
 * rest. There are none if no word was typed. `readerId` narrows them for speed, and grants nothing.
 */
export function searchPasses(typed: string, dialect: Dialect, readerId?: string): string[] {
  const [quote, prefix, and, or, butNot] =
    dialect === "sqlite" ? ['"', "*", " AND ", " OR ", " NOT "] : ["'", ":*", " & ", " | ", " & !"];
  const allOf = (words: string[]): string =>
    words
      .map((word) => quote + clip(word) + quote + (ENDS_IN_TONE.test(clip(word)) ? "" : prefix))
      .join(and);
  // "30A-123.45" is three words, or the one that they make.
  const queryOf = (wordsOf: typeof foldedWords): string =>
    typed
      .split(/\s/)
      .map(wordsOf)
      .filter((words) => words.length > 0)
      .map((words) =>
        words.length > 1 ? `((${allOf(words)})${or}${allOf([words.join("")])})` : allOf(words),
      )
      .join(and);
  const folded = queryOf(foldedWords);
  const accented = queryOf(accentedWords);
  if (folded === "") return [];
  const own = readerId ? quote + readerTerm(readerId) + quote + and : "";
  if (folded === accented) return [own + folded];
  return [own + accented, `(${own + folded})${butNot}(${accented})`];
}

export function matches(pass: Placeholder<string>, dialect: Dialect): RawBuilder<SqlBool> {
  return dialect === "sqlite"
    ? sql`search match ${pass}`
    : sql`search.words @@ cast(${pass} as tsquery)`;
}
