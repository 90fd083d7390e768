/**
 * How queries reach `records`, the one table that grows without bound.
 *
 * SQLite's indexes hold only the last characters of an id, so a plain `"companyId" = ?` walks the
 * table. Name the index with `recordsBy`, and compare ids with `hasId` or `inFeed`. The tests'
 * servers refuse any query that walks it (`testing/walks.ts`).
 */
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";
import type { Dialect } from "./driver";
import type { Placeholder } from "./statement";

/** `n` is the primary key; the rest are indexes of `records`. */
export type RecordIndex =
  | "n"
  | "records_list"
  | "records_current"
  | "records_past"
  | "records_public_feed"
  | "records_children"
  | "tasks_project"
  | "tasks_assignee"
  | "tasks_company"
  | "tasks_calendar"
  | "tasks_done";

/** How to reach rows of `records`. */
export interface Plan {
  index: RecordIndex;
  /** A table to read first, or next. */
  before?: "readers" | "search";
  after?: "readers";
}

/** A feed is in two indexes, so that a change moves one entry and a first pull skips the past. */
export const FEED_PARTS: Plan[] = [{ index: "records_current" }, { index: "records_past" }];

type Id = string | Placeholder<string>;
type KeyedColumn = "feed" | "companyId" | "projectId" | "assigneeId";

/**
 * SQLite's indexes hold only the end of an id, which halves them. This reads an index alone, and
 * so also admits any other id that ends alike.
 */
export function sharesKey(column: KeyedColumn, ids: Id[], dialect: Dialect): RawBuilder<SqlBool> {
  const own = sql.ref(`records.${column}`);
  const key = (id: unknown): unknown => (dialect === "sqlite" ? sql`substr(${id}, -6)` : id);
  const isShared = sql<SqlBool>`${key(own)} in (${sql.join(ids.map(key))})`;
  // The other two are in partial indexes, whose condition a query must repeat.
  return column === "feed" || column === "companyId"
    ? isShared
    : sql`${isShared} and ${own} is not null`;
}

/** The column is one of `ids`, said in a way that its indexes can answer. */
export function hasId(column: KeyedColumn, ids: Id[], dialect: Dialect): RawBuilder<SqlBool> {
  const isOne = sql<SqlBool>`${sql.ref(`records.${column}`)} in (${sql.join(ids)})`;
  return dialect === "sqlite" ? sql`${sharesKey(column, ids, dialect)} and ${isOne}` : isOne;
}

const FEED_CONDITIONS: Partial<Record<RecordIndex, string>> = {
  records_current: `records."isPast" is null`,
  records_past: `records."isPast" is not null`,
  records_public_feed: `records."accessN" is null`,
};

/** The changes of a feed after a change number, as far as the plan's index holds them. */
export function inFeed(
  { index }: Plan,
  feed: Id,
  after: Placeholder<number>,
  dialect: Dialect,
): RawBuilder<SqlBool> {
  const isHeld = sql.raw(FEED_CONDITIONS[index] ?? "1 = 1");
  return sql`${hasId("feed", [feed], dialect)} and records.seq > ${after} and ${isHeld}`;
}

export function union<T>(parts: Expression<T>[]): RawBuilder<T> {
  const selects = parts.map((part) => sql`select * from ${part} as part`);
  return sql.join(selects, sql` union all `) as RawBuilder<T>;
}

/**
 * The `from` clause of a plan. Left to itself, SQLite walks a whole company to save a small sort,
 * so it is told the index, and the order by `cross join`. PostgreSQL has statistics, and chooses.
 */
export function recordsBy({ index, before, after }: Plan, dialect: Dialect): "records" {
  const hint = index === "n" ? "not indexed" : `indexed by ${index}`;
  const tables = [before, dialect === "sqlite" ? `records ${hint}` : "records", after];
  return sql.raw(tables.filter(Boolean).join(" cross join ")) as unknown as "records";
}
