import type { Company } from "@nhip/shared/api/accounts";
import { allCompanies } from "../accounts/caller";
import { readMeta } from "../db/database";
import type { Session } from "../db/driver";
import { FEED_PARTS, inFeed, recordsBy, union } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import type { Meta } from "../db/tables";
import { FactTable } from "./factTable";

interface Facts {
  table: FactTable;
  /** The table holds every change up to this one. */
  seq: number;
  /** The epoch and time zone that it was built in. */
  basis: string;
}

/** By company. Each promise waits for the one before, so that two updates never overlap. */
export type FactsCache = Map<string, Promise<Facts | undefined>>;

const COLUMNS = [
  "n",
  "projectId",
  "assigneeId",
  "taskType",
  "kind",
  "status",
  "reportDay",
  "doneDay",
  "doneLate",
  "overdueFrom",
] as const;

const LOAD_STEP = 500;
/** Past this many changes, loading afresh in steps is kinder than one large read. */
const MAX_CATCH_UP = 50_000;

interface Range {
  companyId: string;
  after: number;
  until: number;
}

const createdTasks = statement((db, p: Placeholders<Range>) =>
  db
    .selectFrom("records")
    .select(COLUMNS)
    .where("companyId", "=", p.companyId)
    .where("type", "=", "tasks")
    .where("n", ">", p.after)
    .where("n", "<=", p.until)
    .orderBy("n")
    .limit(LOAD_STEP),
);

const changedTasks = statement((db, p: Placeholders<Range>, dialect) => {
  const parts = FEED_PARTS.map((plan) =>
    db
      .selectFrom(recordsBy(plan, dialect))
      .select(COLUMNS)
      .where(inFeed(plan, p.companyId, p.after, dialect))
      .where("type", "=", "tasks"),
  );
  return union(parts);
});

/**
 * A company's facts as of a change number. Once loaded they follow the change numbers, so writes
 * pay nothing for them and other processes' writes are seen too.
 */
export async function factsOf(
  session: Session,
  cache: FactsCache,
  { epoch, seq: until }: Pick<Meta, "epoch" | "seq">,
  { id: companyId, timeZone }: Pick<Company, "id" | "timeZone">,
): Promise<FactTable> {
  const basis = `${epoch} ${timeZone}`;
  const update = async (facts: Facts | undefined): Promise<Facts> => {
    if (facts?.basis !== basis || until - facts.seq > MAX_CATCH_UP) {
      return { table: await load(session, companyId, until), seq: until, basis };
    }
    if (until <= facts.seq) return facts;
    const rows = await changedTasks(session, { companyId, after: facts.seq, until });
    for (const row of rows.sort((a, b) => a.n - b.n)) if (row.n <= until) facts.table.put(row);
    return { ...facts, seq: until };
  };
  const updated = Promise.resolve(cache.get(companyId)).then(update);
  cache.set(
    companyId,
    updated.catch(() => undefined),
  );
  return (await updated).table;
}

/** Spares the first manager the wait. */
export async function preloadFacts(session: Session, cache: FactsCache): Promise<void> {
  const meta = (await readMeta(session))!;
  for (const company of await allCompanies(session)) await factsOf(session, cache, meta, company);
}

async function load(session: Session, companyId: string, until: number): Promise<FactTable> {
  const table = new FactTable();
  for (let after = 0; ;) {
    const rows = await createdTasks(session, { companyId, after, until });
    for (const row of rows) table.put(row);
    if (rows.length < LOAD_STEP) return table;
    after = rows.at(-1)!.n;
    // Let other requests through.
    await new Promise(setImmediate);
  }
}
