import { LIMITS } from "@nhip/shared/api/limits";
import type { Page } from "@nhip/shared/api/sync";
import { isExpired } from "@nhip/shared/inbox/inbox";
import type { Task } from "@nhip/shared/records/task";
import { isInWindow } from "@nhip/shared/work/window";
import type { ApiClient } from "../api/client";
import type { Change } from "../storage/disk";
import { answer, isRecord, listing } from "./answers";
import { type CompanyStore, type RecordInCompany, isPulledBy } from "./companyStore";

const TASK_PARTS = ["comments", "checklist-items", "attachments"] as const;

/** Fetches a task that the phone does not hold, with its comments and checklist. */
export async function adoptTask(store: CompanyStore, api: ApiClient, id: string): Promise<void> {
  const task = await answer(store, api.get<Task>(`/tasks/${encodeURIComponent(id)}`), isRecord(id));
  if (!isPulledBy(store.profileStore.companyIds(), "tasks", task)) return;
  await store.cache.write([store.records("tasks").put(task), ...(await partsOf(store, api, task))]);
}

/** The changes that store a task's comments and checklist as the server has them. */
async function partsOf(store: CompanyStore, api: ApiClient, task: Task): Promise<Change[]> {
  const changes: Change[] = [];
  for (const type of TASK_PARTS) {
    const params = { companyId: task.companyId, taskId: task.id, limit: LIMITS.pageItems };
    let cursor: string | null = null;
    do {
      const call = api.get<Page<RecordInCompany>>(`/${type}`, { params: { ...params, cursor } });
      const page: Page<RecordInCompany> = await answer(store, call, listing("items"));
      for (const record of page.items) changes.push(store.table(type).put(record));
      cursor = page.nextCursor;
    } while (cursor);
  }
  return changes;
}

/** Drops tasks that closed long ago, unless an edit to them waits, parts that have no task, and old notices. */
export async function pruneTasks(store: CompanyStore): Promise<void> {
  const { profileStore, outbox } = store;
  const tasks = store.records("tasks");
  const changes: Change[] = [];
  const kept = new Set<string>();
  for (const task of await tasks.readStored()) {
    const isCurrent = isInWindow(task, profileStore.now(), profileStore.timeZoneOf(task.companyId));
    if (isCurrent || outbox.editsOf(task.id).length > 0) kept.add(task.id);
    else changes.push(tasks.erase(task.id));
  }
  for (const parts of TASK_PARTS.map((type) => store.records(type))) {
    for (const { id, taskId } of await parts.readStored()) {
      if (!kept.has(taskId)) changes.push(parts.erase(id));
    }
  }
  const notices = store.records("notices");
  for (const notice of await notices.readStored()) {
    if (isExpired(notice, profileStore.now())) changes.push(notices.erase(notice.id));
  }
  await store.cache.write(changes);
}
