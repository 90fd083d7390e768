import type { SheetTask } from "@nhip/shared/api/imports";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import type { Viewer } from "@nhip/shared/records/viewer";
import { accentedWords } from "@nhip/shared/text";
import { isEvent } from "@nhip/shared/work/rules";
import type { Session } from "../db/driver";
import { hasId, recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import { recordsOf } from "../records/shortLists";
import { parseRecord } from "../records/storedJson";
import { bareName } from "./save";

const STEP = 100;

function keyOf(title: string, project?: string | null): string {
  return [title, bareName("projects", project ?? "")].map(accentedWords).join("|");
}

/**
 * The ids of the rows that an open task resembles in all but its deadline, as when a sheet is
 * brought up to date and imported again. A task that is still a row of the sheet resembles no other.
 */
export async function lookalikeIds(
  session: Session,
  companyId: string,
  viewer: Viewer,
  rows: SheetTask[],
): Promise<Set<string>> {
  const projects = await recordsOf(session, "projects", companyId);
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const listed = new Set(rows.map(({ id }) => id));
  const rowsByKey = Map.groupBy(rows, ({ title, project }) => keyOf(title, project));
  const open = await runOnce(session, (db) =>
    db
      .selectFrom(recordsBy({ index: "tasks_company" }, session.dialect))
      .select("json")
      .where(hasId("companyId", [companyId], session.dialect))
      .where("status", "in", ["todo", "doing"]),
  );
  const ids = new Set<string>();
  for (const [at, { json }] of open.entries()) {
    if (at % STEP === 0) await new Promise(setImmediate);
    const task = parseRecord<Task>("tasks", json!);
    if (listed.has(task.id) || isEvent(task) || !can(viewer, "read", "tasks", task)) continue;
    for (const row of rowsByKey.get(keyOf(task.title, projectNames.get(task.projectId!))) ?? [])
      if ((row.assigneeId ?? task.assigneeId) === task.assigneeId) ids.add(row.id);
  }
  return ids;
}
