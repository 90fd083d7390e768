import type { Company } from "@nhip/shared/api/accounts";
import { allCompanies } from "../accounts/caller";
import { type Database, readMeta } from "../db/database";
import type { Session } from "../db/driver";
import { FORMAT_VERSION } from "../db/migrations";
import { FEED_PARTS, inFeed, recordsBy, union } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import type { Meta } from "../db/tables";
import { staleCompanies } from "../tasks/recompute";
import { COLUMN_NAMES, FactTable } from "./factTable";
import { type Facts, loadFacts, PART_TASKS, saveFacts } from "./savedFacts";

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
  "closedAt",
] as const;

const STEP = 500;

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
    .limit(STEP),
);

const changedTasks = statement((db, p: Placeholders<Range>, dialect) => {
  const parts = FEED_PARTS.map((plan) =>
    db
      .selectFrom(recordsBy(plan, dialect))
      .select(COLUMNS)
      .where(inFeed(plan, p.companyId, p.after, dialect))
      .where("seq", "<=", p.until)
      .where("type", "=", "tasks"),
  );
  return union(parts);
});

/** A table is true only for one epoch, time zone and release's columns. */
function basisOf(epoch: string, timeZone: string): string {
  return [epoch, timeZone, FORMAT_VERSION, COLUMN_NAMES].join();
}

/** Works in steps, and lets other requests through between them. */
async function catchUp(
  session: Session,
  facts: Facts,
  companyId: string,
  until: number,
  signal?: AbortSignal,
): Promise<void> {
  const { table, seq } = facts;
  const pause = (): Promise<void> => new Promise(setImmediate).then(() => signal?.throwIfAborted());
  for (let after = seq; ; await pause()) {
    const rows = await createdTasks(session, { companyId, after, until });
    for (const row of rows) table.put(row);
    if (rows.length < STEP) break;
    after = rows.at(-1)!.n;
  }
  for (let after = seq; seq > 0; after += STEP, await pause()) {
    // A task that changes again meanwhile moves ahead, so the last step has no end.
    const isLast = after + STEP >= until;
    const range = { companyId, after, until: isLast ? Number.MAX_SAFE_INTEGER : after + STEP };
    for (const row of await changedTasks(session, range)) if (row.n <= until) table.put(row);
    if (isLast) break;
  }
  facts.seq = until;
}

function currentFacts(
  session: Session,
  cache: FactsCache,
  { epoch, seq: until }: Pick<Meta, "epoch" | "seq">,
  { id: companyId, timeZone }: Pick<Company, "id" | "timeZone">,
  signal?: AbortSignal,
): Promise<Facts> {
  const updated = Promise.resolve(cache.get(companyId)).then(async (known) => {
    if (known?.basis === basisOf(epoch, timeZone) && until <= known.seq) return known;
    // What is read while a change of zone is under way is good only until that ends.
    const isStale = (await staleCompanies(session)).some(({ id }) => id === companyId);
    const basis = basisOf(epoch, isStale ? "" : timeZone);
    const facts = (known?.basis === basis ? known : await loadFacts(session, companyId, basis)) ?? {
      table: new FactTable(),
      seq: 0,
      savedSeq: 0,
      basis,
    };
    if (until > facts.seq) await catchUp(session, facts, companyId, until, signal);
    return facts;
  });
  cache.set(
    companyId,
    updated.catch(() => undefined),
  );
  return updated;
}

/**
 * A company's facts as of a change number. Once loaded they follow the change numbers, so writes
 * pay nothing for them and other processes' writes are seen too.
 */
export async function factsOf(
  session: Session,
  cache: FactsCache,
  revision: Pick<Meta, "epoch" | "seq">,
  company: Pick<Company, "id" | "timeZone">,
): Promise<FactTable> {
  return (await currentFacts(session, cache, revision, company)).table;
}

/** Spares managers the wait, now and after the next start. */
export async function refreshFacts(
  db: Database,
  cache: FactsCache,
  signal?: AbortSignal,
): Promise<void> {
  const meta = (await readMeta(db))!;
  for (const company of await allCompanies(db)) {
    const facts = await currentFacts(db, cache, meta, company, signal);
    const { table, seq, savedSeq } = facts;
    if (table.size < PART_TASKS || seq - savedSeq < PART_TASKS) continue;
    facts.savedSeq = seq;
    await saveFacts(db, company.id, facts);
  }
}
