/*
 * The days and deadlines of tasks depend on their company's time zone. A change of zone marks them
 * all stale, and they are then worked out again in steps. The mark is stored, so that a server that
 * dies midway goes on where it was.
 */
import type { Database } from "../db/database";
import type { Session } from "../db/driver";
import { pick, type Placeholders, statement } from "../db/statement";
import type { TaskColumns } from "../db/tables";
import { TASK_COLUMNS } from "../records/rows";
import { parseRecord } from "../records/storedJson";
import { taskColumns } from "./columns";

const STEP = 100;

export const staleCompanies = statement((db) =>
  db
    .selectFrom("companies")
    .select(["id", "timeZone", "staleAfter"])
    .where("staleAfter", "is not", null),
);

export const markStale = statement((db, p: Placeholders<{ id: string; after: number | null }>) =>
  db.updateTable("companies").set({ staleAfter: p.after }).where("id", "=", p.id),
);

const nextTasks = statement((db, p: Placeholders<{ id: string; after: number }>) =>
  db
    .selectFrom("records")
    .select(["n", "json", ...TASK_COLUMNS])
    .where("companyId", "=", p.id)
    .where("type", "=", "tasks")
    .where("json", "is not", null)
    .where("n", ">", p.after)
    .orderBy("n")
    .limit(STEP),
);

const saveColumns = statement((db, p: Placeholders<TaskColumns & { n: number }>) =>
  db.updateTable("records").set(pick(p, TASK_COLUMNS)).where("n", "=", p.n),
);

async function recomputeSome(tx: Session): Promise<void> {
  for (const { id, timeZone, staleAfter } of await staleCompanies(tx)) {
    const rows = await nextTasks(tx, { id, after: staleAfter! });
    for (const row of rows) {
      const columns = taskColumns(parseRecord("tasks", row.json!), timeZone);
      if (TASK_COLUMNS.some((name) => columns[name] !== row[name])) {
        await saveColumns(tx, { n: row.n, ...columns });
      }
    }
    await markStale(tx, { id, after: rows.length < STEP ? null : rows.at(-1)!.n });
  }
}

export async function recomputeStale(db: Database, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await staleCompanies(db)).length > 0) await db.write(recomputeSome);
}
