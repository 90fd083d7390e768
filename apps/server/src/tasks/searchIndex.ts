import { sql } from "kysely";
import type { Session } from "../db/driver";
import { lookup, type Placeholders, statement } from "../db/statement";
import type { RecordRow } from "../db/tables";
import { matches, termsOf } from "./search";

/**
 * Indexing a task by itself costs more than all the rest of saving it. So a write only queues it,
 * in the same transaction, and the queue is indexed in bulk: now and then, and before any search.
 * A task's `rowid` in the index is minus its `n`, because FTS5 reads forwards more quickly.
 */

/** A prime, so that no regular pattern of writes steps around it. */
const CHANGES_BETWEEN_RUNS = 499;
const STEP = 1000;

const enqueue = statement((db, p: Placeholders<{ n: number }>) =>
  db
    .insertInto("unindexed")
    .values({ n: p.n })
    .onConflict((conflict) => conflict.doNothing()),
);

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

const dropTerms = statement(
  (_db, p: Placeholders<{ n: number }>) =>
    sql`delete from search where rowid in (select -n from unindexed where n >= ${p.n})`,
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

export async function indexQueued(tx: Session): Promise<void> {
  for (let rows = await nextQueued(tx); rows.length > 0; rows = await nextQueued(tx)) {
    await dropTerms(tx, rows.at(-1)!);
    for (const { n, json } of rows) {
      if (json !== null) await insertTerms(tx, { rowid: -n, terms: termsOf(JSON.parse(json)) });
    }
    await dequeue(tx, rows.at(-1)!);
  }
}

/** Call it once the row is saved, if the task is new, deleted, or has other words or readers. */
export async function reindexLater(tx: Session, row: RecordRow): Promise<void> {
  await enqueue(tx, row);
  if (row.seq % CHANGES_BETWEEN_RUNS === 0) await indexQueued(tx);
}
