import { isManager } from "@nhip/shared/records/viewer";
import { type Expression, sql, type SqlBool } from "kysely";
import { requireRole } from "../accounts/caller";
import { type Plan, recordsBy } from "../db/plans";
import { statementFamily } from "../db/statement";
import type { Call } from "../http/route";
import { type Conditions, pageJson, positionOf } from "../records/list";
import { NEVER } from "./columns";
import {
  conditionsOf,
  type FilterShape,
  filtersOf,
  type FilterValues,
  type ParsedTaskQuery,
} from "./filters";
import { matches, searchPasses } from "./search";

interface Shape extends FilterShape {
  /** For each company asked for, whether the caller sees all of its tasks. */
  seesAll: boolean[];
  isSearch: boolean;
  byDue: boolean;
}

type Params = FilterValues & {
  userId: string;
  pass: string;
  afterDue: number;
  afterN: number;
  limit: number;
  [company: `company${number}`]: string;
};

/** Starts from the narrowest thing that the query names. */
function planOf({ used, seesAll, isSearch, byDue }: Shape): Plan {
  if (isSearch) return { before: "search", index: "n" };
  if (!seesAll.includes(true)) return { index: "n" };
  if (used.includes("projectId")) return { index: "tasks_project" };
  if (used.includes("assigneeId")) return { index: "tasks_assignee" };
  if (used.includes("completedFrom")) return { index: "tasks_done" };
  if (used.includes("overdue")) return { index: "tasks_open" };
  if (used.includes("from") && used.includes("to")) return { index: "tasks_day" };
  return { index: byDue ? "tasks_due" : "records_list" };
}

function isVisible(eb: Conditions, { seesAll, isSearch }: Shape, p: Params): Expression<SqlBool>[] {
  const companies = seesAll.map((_, index) => p[`company${index}`]!);
  const inCompanies = eb("companyId", "in", companies);
  const managed = companies.filter((_, index) => seesAll[index]);
  if (managed.length === companies.length) return [inCompanies];
  const own = eb
    .selectFrom("readers")
    .select("readers.n")
    .where("userId", "=", p.userId)
    .where("lostAt", "is", null);
  // Adding 0 keeps SQLite from running the search anew for each of the user's tasks.
  const isOwn = eb(isSearch ? sql<number>`search.rowid + 0` : "n", "in", own);
  return [inCompanies, managed.length > 0 ? isOwn.or("companyId", "in", managed) : isOwn];
}

const select = statementFamily((shape: Shape) => (db, p: Params, dialect) => {
  // The search index gives its newest entries first, and is read only until the page is full.
  const n = sql.ref<number>(shape.isSearch && !shape.byDue ? "search.rowid" : "records.n");
  const query = db
    .selectFrom(recordsBy(planOf(shape), dialect))
    .select(["n", "dueOrder", "json"])
    .where((eb) => eb.and([...isVisible(eb, shape, p), ...conditionsOf(eb, shape, p)]))
    .where("type", "=", sql.lit("tasks"))
    .where("dueOrder", "is not", null)
    .$if(shape.isSearch, (query) =>
      query.where(matches(p.pass, dialect)).whereRef("n", "=", sql.ref("search.rowid")),
    )
    .limit(p.limit);
  return shape.byDue
    ? query
        .where(sql<SqlBool>`("dueOrder", n) > (${p.afterDue}, ${p.afterN})`)
        .orderBy("dueOrder")
        .orderBy("n")
    : query.where(n, "<", p.afterN).orderBy(n, "desc");
});

export async function listTasks(call: Call<unknown, ParsedTaskQuery>): Promise<string> {
  const { db, caller, query, now } = call;
  const seesAll = query.companyId.map((companyId) => isManager(requireRole(caller, companyId)));
  const [filters, values] = filtersOf(query, now);
  const passes = query.q ? searchPasses(query.q, db.dialect) : [];
  const byDue = query.sort === "due";
  const run = select({ ...filters, seesAll, isSearch: passes.length > 0, byDue });

  const start = [0, -NEVER, byDue ? 0 : NEVER] as const;
  const position = positionOf(query.cursor) ?? start;
  const companies = Object.fromEntries(query.companyId.map((id, index) => [`company${index}`, id]));
  const rows: (Awaited<ReturnType<typeof run>>[number] & { pass?: number })[] = [];
  for (let pass = position[0]; pass < (passes.length || 1) && rows.length <= query.limit; pass++) {
    const [, afterDue, afterN] = pass === position[0] ? position : start;
    const found = await run(db, {
      ...values,
      ...companies,
      userId: caller.user.id,
      pass: passes[pass]!,
      afterDue,
      afterN,
      limit: query.limit + 1 - rows.length,
    });
    rows.push(...(pass === 0 ? found : found.map((row) => ({ ...row, pass }))));
  }
  return pageJson(rows, query.limit, (row) => [row.pass ?? 0, row.dueOrder!, row.n]);
}
