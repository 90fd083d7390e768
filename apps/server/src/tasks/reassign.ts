import { withoutSkipped } from "@nhip/shared/records/repeat";
import type { Task } from "@nhip/shared/records/task";
import { currentOccurrence } from "@nhip/shared/work/placement";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { beginsBefore } from "@nhip/shared/work/series";
import { dayIn } from "@nhip/shared/work/when";
import { timeZoneOf } from "../accounts/caller";
import { hasId, recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import type { Writing } from "../records/access";
import { type Input, patchRecord } from "../records/edit";
import { parseRecord } from "../records/storedJson";
import { isOver } from "./filters";

const STEP = 20;

export interface Handover {
  companyId: string;
  fromUserId: string;
  assigneeId: string;
  /** Makes one notice of all the steps. */
  bulkId: string;
}

/** The days of a series that have passed keep their leader. */
function handingOver(task: Task, assigneeId: string, { caller, now }: Writing): Input {
  const timeZone = timeZoneOf(caller, task.companyId);
  const today = dayIn(now, timeZone);
  const series = recurrenceOf(task);
  const next =
    series && currentOccurrence({ ...task, repeat: withoutSkipped(series) }, today, timeZone);
  if (!next || next.lastDay < today || !beginsBefore(task, next.firstDay, timeZone)) {
    return { assigneeId };
  }
  return { split: { day: next.firstDay, scope: "following", changes: { assigneeId } } };
}

/** Hands over a few open tasks, so that others can write in between. Says whether any are left. */
export async function reassignSome(
  writing: Writing,
  { companyId, fromUserId, assigneeId, bulkId }: Handover,
): Promise<boolean> {
  const { dialect } = writing.tx;
  const open = await runOnce(writing.tx, (db) =>
    db
      .selectFrom(recordsBy({ index: "tasks_assignee" }, dialect))
      .select(["id", "json"])
      .where(hasId("assigneeId", [fromUserId], dialect))
      .where("companyId", "=", companyId)
      .where("status", "in", ["todo", "doing"])
      .where((eb) => eb.not(isOver(writing.now)))
      .limit(STEP),
  );
  for (const { id, json } of open) {
    const changes = handingOver(parseRecord("tasks", json!), assigneeId, writing);
    await patchRecord(writing, "tasks", id, { ...changes, bulkId });
  }
  return open.length === STEP;
}
