import type { Task } from "@nhip/shared/records/task";
import { accentedWords, foldedWords } from "@nhip/shared/text";
import { type RawBuilder, sql, type SqlBool } from "kysely";
import type { Dialect, Session } from "../db/driver";
import { statement } from "../db/statement";

/** The full-text index of tasks: FTS5 or a tsvector, over words that the shared code has folded. */

const MAX_WORD = 40;
/** An accented word has its tone last, so one that ends in a tone is whole. */
const ENDS_IN_TONE = /[\u0300\u0301\u0303\u0309\u0323]$/;

const insertWords = statement((db, p: { n: number; words: string }, dialect) => {
  const words =
    dialect === "sqlite" ? p.words : sql`array_to_tsvector(string_to_array(${p.words}, ' '))`;
  return {
    compile: () => sql`insert into search (rowid, words) values (${p.n}, ${words})`.compile(db),
  };
});

export const unindexTask = statement((db, p: { n: number }) => ({
  compile: () => sql`delete from search where rowid = ${p.n}`.compile(db),
}));

function textOf(task: Task): string {
  return [task.title, task.description, task.location, task.type].join(" ");
}

function clip(word: string): string {
  return word.length > MAX_WORD ? word.slice(0, MAX_WORD).toWellFormed() : word;
}

export async function indexTask(tx: Session, n: number, task: Task): Promise<void> {
  const text = textOf(task);
  const words = new Set([...foldedWords(text), ...accentedWords(text)].map(clip));
  await insertWords(tx, { n, words: [...words].join(" ") });
}

export async function reindexTask(
  tx: Session,
  n: number,
  before: Task,
  after: Task,
): Promise<void> {
  if (textOf(before) === textOf(after)) return;
  await unindexTask(tx, { n });
  await indexTask(tx, n, after);
}

/**
 * The index queries for what someone typed, best first: tasks with the typed accents, then the
 * rest. There are none if no word was typed.
 */
export function searchPasses(typed: string, dialect: Dialect): string[] {
  const isSqlite = dialect === "sqlite";
  const term = (word: string): string => {
    const prefix = ENDS_IN_TONE.test(word) ? "" : isSqlite ? "*" : ":*";
    return isSqlite ? `"${word}"${prefix}` : `'${word}'${prefix}`;
  };
  const allOf = (words: string[]): string =>
    words.map((word) => term(clip(word))).join(isSqlite ? " AND " : " & ");
  const folded = allOf(foldedWords(typed));
  const accented = allOf(accentedWords(typed));
  if (folded === "") return [];
  if (folded === accented) return [folded];
  return [accented, `(${folded}) ${isSqlite ? "NOT" : "& !"} (${accented})`];
}

export function matches(pass: string, dialect: Dialect): RawBuilder<SqlBool> {
  return dialect === "sqlite"
    ? sql`search match ${pass}`
    : sql`search.words @@ cast(${pass} as tsquery)`;
}
