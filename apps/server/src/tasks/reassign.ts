import { runOnce } from "../db/statement";
import type { Writing } from "../records/access";
import { patchRecord } from "../records/edit";

export async function reassignOpenTasks(
  writing: Writing,
  companyId: string,
  fromUserId: string,
  assigneeId: string,
): Promise<void> {
  const open = await runOnce(writing.tx, (db) =>
    db
      .selectFrom("records")
      .select("id")
      .where("assigneeId", "=", fromUserId)
      .where("companyId", "=", companyId)
      .where("status", "in", ["todo", "doing"]),
  );
  for (const { id } of open) await patchRecord(writing, "tasks", id, { assigneeId });
}
