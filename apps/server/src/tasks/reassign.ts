import { hasId, recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import type { Writing } from "../records/access";
import { patchRecord } from "../records/edit";

export async function reassignOpenTasks(
  writing: Writing,
  companyId: string,
  fromUserId: string,
  assigneeId: string,
): Promise<void> {
  const { dialect } = writing.tx;
  const open = await runOnce(writing.tx, (db) =>
    db
      .selectFrom(recordsBy({ index: "tasks_assignee" }, dialect))
      .select("id")
      .where(hasId("assigneeId", [fromUserId], dialect))
      .where("companyId", "=", companyId)
      .where("status", "in", ["todo", "doing"]),
  );
  const bulkId = Bun.randomUUIDv7();
  for (const { id } of open) await patchRecord(writing, "tasks", id, { assigneeId, bulkId });
}
