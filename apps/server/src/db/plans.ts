import { sql } from "kysely";
import type { Dialect } from "./driver";

/** `n` is the primary key; the rest are indexes of `records`. */
export type RecordIndex =
  | "n"
  | "records_list"
  | "records_feed"
  | "records_current"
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

/**
 * The `from` clause of a plan. Left to itself, SQLite walks a whole company to save a small sort,
 * so it is told the index, and the order by `cross join`. PostgreSQL has statistics, and chooses.
 */
export function recordsBy({ index, before, after }: Plan, dialect: Dialect): "records" {
  const hint = index === "n" ? "not indexed" : `indexed by ${index}`;
  const tables = [before, dialect === "sqlite" ? `records ${hint}` : "records", after];
  return sql.raw(tables.filter(Boolean).join(" cross join ")) as unknown as "records";
}
