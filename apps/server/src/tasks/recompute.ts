import type { Company } from "@nhip/shared/api/accounts";
import type { Task } from "@nhip/shared/records/task";
import type { Session } from "../db/driver";
import { pick, type Placeholders, statement } from "../db/statement";
import type { TaskColumns } from "../db/tables";
import { TASK_COLUMNS } from "../records/rows";
import { taskColumns } from "./columns";

const nextTasks = statement((db, p: Placeholders<{ companyId: string; after: number }>) =>
  db
    .selectFrom("records")
    .select(["n", "json"])
    .where("companyId", "=", p.companyId)
    .where("type", "=", "tasks")
    .where("json", "is not", null)
    .where("n", ">", p.after)
    .orderBy("n")
    .limit(1000),
);

const saveColumns = statement((db, p: Placeholders<TaskColumns & { n: number }>) =>
  db.updateTable("records").set(pick(p, TASK_COLUMNS)).where("n", "=", p.n),
);

async function* everyTask(
  session: Session,
  companyId: string,
): AsyncGenerator<[n: number, task: Task]> {
  let rows = await nextTasks(session, { companyId, after: 0 });
  while (rows.length > 0) {
    for (const { n, json } of rows) yield [n, JSON.parse(json!)];
    rows = await nextTasks(session, { companyId, after: rows.at(-1)!.n });
  }
}

/** The days and deadlines of tasks depend on their company's time zone. */
export async function recomputeTaskColumns(tx: Session, company: Company): Promise<void> {
  for await (const [n, task] of everyTask(tx, company.id)) {
    await saveColumns(tx, { n, ...taskColumns(task, company.timeZone) });
  }
}
