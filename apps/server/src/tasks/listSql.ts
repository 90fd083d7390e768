import { TASK_STATUSES } from "@nhip/shared/records/task";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";
import type { Dialect } from "../db/driver";
import { hasId, type RecordIndex, recordsBy, sharesKey, union } from "../db/plans";
import {
  type Builder,
  type Placeholder,
  type Placeholders,
  statementFamily,
} from "../db/statement";
import { type Conditions, isReadBy } from "../records/list";
import { readerKeys, teamKeys } from "../records/readers";
import { type StoredJson, storedJson } from "../records/storedJson";
import { conditionsOf, type FilterShape, type FilterValues, isHeldInTeam } from "./filters";
import { matches } from "./search";

export interface Shape extends FilterShape {
  /** For each company asked for, whose tasks the caller sees besides their own. */
  sights: ("company" | "team" | "own")[];
  /** Rare words are looked up first. Common ones are met while walking the list. */
  words?: "rare" | "common";
  byDue: boolean;
}

/** The stretches of `dueOrder` in which matches can lie: one, or the dated and the undated. */
export type Spans = Record<`${"after" | "afterN" | "until"}${number}`, number>;

export type Params = FilterValues &
  Spans & {
    userId: string;
    pass: string;
    beforeN: number;
    limit: number;
    [companyOrTeam: `${"company" | "team"}${number}`]: string;
  };

export interface TaskRow {
  n: number;
  dueOrder: number;
  json: StoredJson;
}

interface Build {
  db: Builder;
  p: Placeholders<Params>;
  dialect: Dialect;
  shape: Shape;
}

/** SQLite merges at most 500 selects. */
const MAX_MERGED_COMPANIES = 20;
const DUE_INDEXES = { projectId: "tasks_project", assigneeId: "tasks_assignee" } as const;

function companiesOf({ shape, p }: Build): Placeholder<string>[] {
  return shape.sights.map((_, index) => p[`company${index}`]!);
}

export function seesOthers({ sights }: Pick<Shape, "sights">): boolean {
  return sights.some((sight) => sight !== "own");
}

function hasRange({ used }: FilterShape): boolean {
  return used.includes("from") || used.includes("to");
}

/** Where only one team's tasks can match, this skips the others in the index, without reading them. */
function withinTeam({ shape, p }: Build): Expression<SqlBool>[] {
  const isForHead = shape.sights.length === 1 && shape.sights[0] === "team";
  if (!seesOthers(shape) || !(isForHead || shape.used.includes("teamId"))) return [];
  const keys = shape.used.includes("teamId")
    ? sql`(${teamKeys(p.teamId as Placeholder<string>)})`
    : readerKeys({ userId: p.userId, teamId: p.team0! });
  return [sql`+records.n in (select n from readers where readers."userId" in ${keys})`];
}

/** Rights and filters. Every plan applies all of them, so a plan decides only the speed. */
function isWanted(eb: Conditions, build: Build): Expression<SqlBool> {
  const { shape, p } = build;
  const companies = companiesOf(build);
  const managed = companies.filter((_, index) => shape.sights[index] === "company");
  const isVisible = eb.or([
    ...(managed.length > 0 ? [eb("companyId", "in", managed)] : []),
    ...shape.sights.flatMap((sight, index) =>
      sight === "team" ? isHeldInTeam(p[`team${index}`]!) : [],
    ),
    isReadBy(eb, sql`(${p.userId})`),
  ]);
  return eb.and([
    ...withinTeam(build),
    eb("type", "=", sql.lit("tasks")),
    eb("dueOrder", "is not", null),
    eb("companyId", "in", companies),
    ...(managed.length < companies.length ? [isVisible] : []),
    ...conditionsOf(eb, shape, p),
  ]);
}

/** The runs of one index that hold every match. Each is in order of due date. */
function runsOf(
  build: Build,
  isOwner: typeof hasId,
): { index: RecordIndex; runs: RawBuilder<SqlBool>[] } {
  const { shape, p, dialect } = build;
  const column = (["projectId", "assigneeId"] as const).find((name) => shape.used.includes(name));
  const ids = column ? [p[column] as Placeholder<string>] : companiesOf(build);
  const runs = (ids.length > MAX_MERGED_COMPANIES ? [ids] : ids.map((id) => [id])).flatMap(
    (owners) =>
      (shape.status ?? TASK_STATUSES).flatMap((status) =>
        (hasRange(shape) ? [0, 1] : [0]).map(
          (span) => sql<SqlBool>`${isOwner(column ?? "companyId", owners, dialect)}
          and status = ${sql.lit(status)} and status is not null
          and ("dueOrder", n) > (${p[`after${span}`]}, ${p[`afterN${span}`]})
          and "dueOrder" <= ${p[`until${span}`]}`,
        ),
      ),
  );
  return { index: column ? DUE_INDEXES[column] : "tasks_company", runs };
}

function hitsOf({ p, dialect }: Build, what: "rowid" | "-rowid"): RawBuilder<number> {
  return sql`(select ${sql.raw(what)} from search where ${matches(p.pass, dialect)})`;
}

/** The numbers of a few tasks that include every match, read from an index alone. */
function candidatesOf(build: Build): Expression<number> | undefined {
  const { db, p, dialect, shape } = build;
  const has = (...names: FilterShape["used"]): boolean => names.some((n) => shape.used.includes(n));
  const numbersIn = (index: RecordIndex, ...filters: FilterShape["used"]) =>
    db
      .selectFrom(recordsBy({ index }, dialect))
      .select("n")
      .where(sharesKey("companyId", companiesOf(build), dialect))
      .where((eb) => eb.and(conditionsOf(eb, { used: filters.filter((name) => has(name)) }, p)));

  if (shape.words) return shape.words === "rare" ? hitsOf(build, "-rowid") : undefined;
  if (has("completedFrom")) {
    return sql`${numbersIn("tasks_done", "completedFrom", "completedTo")}`;
  }
  if (has("occursFrom")) {
    return sql`${numbersIn("tasks_calendar", "occursFrom", "occursTo").where((eb) =>
      eb.and(conditionsOf(eb, { used: [], kinds: shape.kinds }, p)),
    )}`;
  }
  if (!seesOthers(shape)) {
    if (!shape.byDue) return undefined;
    return sql`(select n from readers where "userId" = ${p.userId})`;
  }
  if (shape.byDue || !has("projectId", "assigneeId", "overdue", "from")) return undefined;
  const { index, runs } = runsOf(build, sharesKey);
  const numbers = db.selectFrom(recordsBy({ index }, dialect)).select("n");
  return sql`(${union(runs.map((run) => numbers.where(run)))})`;
}

/** Reads no further than the page needs, so that it is as quick with years of closed tasks. */
export const selectTasks = statementFamily(
  (shape: Shape) => (db, p: Placeholders<Params>, dialect) => {
    const build = { db, p, dialect, shape };
    const rowsBy = (plan: Parameters<typeof recordsBy>[0]) =>
      db
        .selectFrom(recordsBy(plan, dialect))
        .select(["records.n", "dueOrder", storedJson(dialect)])
        .where((eb) => isWanted(eb, build))
        .limit(p.limit)
        .$castTo<TaskRow>();
    const newestFirst = (query: ReturnType<typeof rowsBy>, order = "records.n") =>
      query.where(sql.ref(order), "<", p.beforeN).orderBy(sql.ref(order), "desc");

    const candidates = candidatesOf(build);
    if (candidates) {
      // An array makes PostgreSQL find them first, whatever it guesses their number to be.
      const among = dialect === "sqlite" ? sql`in ${candidates}` : sql`= any(array${candidates})`;
      const query = rowsBy({ index: "n" }).where(sql<SqlBool>`records.n ${among}`);
      if (!shape.byDue) return newestFirst(query);
      return query
        .where(sql<SqlBool>`("dueOrder", n) > (${p.after0}, ${p.afterN0})`)
        .orderBy("dueOrder")
        .orderBy("n");
    }
    if (shape.byDue) {
      const { index, runs } = runsOf(build, hasId);
      const parts = runs.map((run) =>
        rowsBy({ index })
          .where(run)
          .$if(shape.words !== undefined, (query) =>
            query.where(sql<SqlBool>`-records.n in ${hitsOf(build, "rowid")}`),
          )
          .orderBy("dueOrder")
          .orderBy("n"),
      );
      const merged = sql<TaskRow>`${union(parts)} order by "dueOrder", n limit ${p.limit}`;
      return parts.length === 1 ? parts[0]! : merged;
    }
    if (shape.words) {
      return rowsBy({ before: "search", index: "n" })
        .where(matches(p.pass, dialect))
        .where(
          sql<SqlBool>`records.n = -search.rowid and search.rowid > -cast(${p.beforeN} as bigint)`,
        )
        .orderBy(sql.ref("search.rowid"));
    }
    if (seesOthers(shape)) return newestFirst(rowsBy({ index: "records_list" }));
    const own = sql<SqlBool>`readers."userId" = ${p.userId} and records.n = readers.n`;
    return newestFirst(rowsBy({ before: "readers", index: "n" }).where(own), "readers.n");
  },
);
