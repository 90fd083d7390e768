import type { Task } from "@nhip/shared/records/task";
import { sql } from "kysely";
import type { Database } from "../db/database";
import type { Session } from "../db/driver";
import { hasId } from "../db/plans";
import { lookup, type Placeholders, statement, statementFamily } from "../db/statement";
import { findEntry } from "../records/rows";
import { parseRecord } from "../records/storedJson";
import { matches, termsOf } from "./search";

/**
 * Indexing a task by itself costs more than all the rest of saving it. So a write only queues it,
 * in the same transaction, and the queue is indexed in bulk: by the upkeep, and before any search.
 * A task's `rowid` in the index is minus its `n`, because FTS5 reads forwards more quickly.
 */

const STEP = 100;

export type Numbered = [n: number, task: Task];

/** Call it once the row is saved, if the task is new, deleted, or has other words or readers. */
export const reindexLater = statement((db, p: Placeholders<{ n: number }>) =>
  db
    .insertInto("unindexed")
    .values({ n: p.n })
    .onConflict((conflict) => conflict.doNothing()),
);

const anyQueued = lookup((db) => db.selectFrom("unindexed").select("n").limit(sql.lit(1)));

const nextQueued = statement((db) =>
  db
    .selectFrom("unindexed")
    .select((eb) => [
      "n",
      eb.selectFrom("records").select("json").whereRef("records.n", "=", "unindexed.n").as("json"),
    ])
    .orderBy("n", "desc")
    .limit(sql.lit(STEP)),
);

const findUser = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("users").select("name").where("id", "=", p.id),
);

const enqueueNamed = statementFamily(
  (column: "assigneeId" | "projectId") => (_db, p: Placeholders<{ id: string }>, dialect) =>
    sql`insert into unindexed (n) select n from records where ${hasId(column, [p.id], dialect)}
      and status is not null on conflict do nothing`,
);

const dropTerms = statement(
  (_db, p: Placeholders<{ n: number }>) =>
    sql`delete from search where rowid in (select -n from unindexed where n >= ${p.n})`,
);

const dropRun = statement(
  (_db, p: Placeholders<{ first: number; last: number }>) =>
    sql`delete from search where rowid >= ${p.first} and rowid <= ${p.last}`,
);

const insertTerms = statement((_db, p: Placeholders<{ rowid: number; terms: string }>, dialect) => {
  const words =
    dialect === "sqlite" ? p.terms : sql`array_to_tsvector(string_to_array(${p.terms}, ' '))`;
  return sql`insert into search (rowid, words) values (${p.rowid}, ${words})`;
});

const dequeue = statement((db, p: Placeholders<{ n: number }>) =>
  db.deleteFrom("unindexed").where("n", ">=", p.n),
);

/** Counts matches in a bounded sample: FTS5 can stop early, and PostgreSQL looks at the newest. */
const sampleMatches = lookup((_db, p: Placeholders<{ pass: string }>, dialect) => {
  const isMatch = matches(p.pass, dialect);
  return dialect === "sqlite"
    ? sql<{ many: boolean }>`select count(*) = 250 as many
          from (select 1 from search where ${isMatch} limit 250)`
    : sql<{ many: boolean }>`select count(*) > 2 as many
          from (select words from search order by rowid limit 250) as search where ${isMatch}`;
});

/** Whether so many tasks match that walking a list in order soon fills a page. */
export async function isCommon(session: Session, pass: string): Promise<boolean> {
  return Boolean((await sampleMatches(session, { pass }))!.many);
}

async function addTerms(tx: Session, tasks: Numbered[]): Promise<void> {
  const names = new Map<string | null, string | undefined>([[null, undefined]]);
  for (const [n, task] of tasks) {
    const { assigneeId, projectId } = task;
    if (!names.has(assigneeId))
      names.set(assigneeId, (await findUser(tx, { id: assigneeId }))?.name);
    if (!names.has(projectId)) {
      const project = await findEntry(tx, "projects", projectId!);
      names.set(projectId, project?.record.name as string | undefined);
    }
    const terms = termsOf(task, [names.get(assigneeId), names.get(projectId)]);
    await insertTerms(tx, { rowid: -n, terms });
  }
}

/** Indexes as many tasks as hold nobody up, and says whether there may be more. */
async function indexSome(tx: Session): Promise<boolean> {
  const rows = await nextQueued(tx);
  if (rows.length === 0) return false;
  const live = rows.filter(({ json }) => json !== null);
  await dropTerms(tx, rows.at(-1)!);
  await addTerms(
    tx,
    live.map(({ n, json }) => [n, parseRecord("tasks", json!)]),
  );
  await dequeue(tx, rows.at(-1)!);
  return rows.length === STEP;
}

/** Indexes these afresh. They are all the tasks between the first and the last, newest first. */
export async function reindexRun(tx: Session, tasks: Numbered[]): Promise<void> {
  if (tasks.length === 0) return;
  await dropRun(tx, { first: -tasks[0]![0], last: -tasks.at(-1)![0] });
  await addTerms(tx, tasks);
}

/** Empties the queue, and lets other writes through on the way. */
export async function indexBacklog(db: Database, signal?: AbortSignal): Promise<void> {
  if (!(await anyQueued(db))) return;
  while (!signal?.aborted && (await db.write(indexSome)));
}

/** Call it when the person or project that tasks name in this column gets another name. */
export async function reindexNamed(
  tx: Session,
  column: "assigneeId" | "projectId",
  id: string,
): Promise<void> {
  await enqueueNamed(column)(tx, { id });
}
