import type { Edit } from "@nhip/shared/records/define";
import { isParting, type Notice, type NoticeKind } from "@nhip/shared/records/notice";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { viewerOf } from "@nhip/shared/records/viewer";
import { loadAccount } from "../accounts/caller";
import type { Session } from "../db/driver";
import type { Writing } from "../records/access";
import { readersOf } from "../records/readers";
import { type Entry, findEntry } from "../records/rows";
import { storeChanged, storeNew } from "../records/store";

const MAX_TASK_IDS = 100;

async function mayRead(session: Session, userId: string, task: Task): Promise<boolean> {
  if (readersOf("tasks", task).has(userId)) return true;
  return can(viewerOf(await loadAccount(session, userId), task.companyId), "read", "tasks", task);
}

interface Occasion extends Pick<Edit, "bulkId"> {
  comment?: Entry;
  /** The task as those knew it who part with it. */
  before?: Task;
}

/** Tells each user, unless it was their own act or they cannot read the task. Says if anyone had heard it already. */
export async function tell(
  writing: Writing,
  task: Task,
  audience: Iterable<[userId: string, kind: NoticeKind]>,
  { bulkId, comment, before = task }: Occasion = {},
): Promise<{ isRepeat: boolean }> {
  const { tx, caller, now } = writing;
  const { id: taskId, companyId } = task;
  const byId = caller.user.id;
  const at = new Date(now).toISOString();
  let isRepeat = false;
  for (const [toId, kind] of audience) {
    const parts = isParting(kind);
    if (toId === byId || !(await mayRead(tx, toId, parts ? before : task))) continue;
    const titles = parts ? { [taskId]: before.title } : {};
    // The edits of a bulk change may come in many requests, and all find the same notice.
    const id = bulkId
      ? Bun.randomUUIDv5(`${companyId} ${byId} ${toId} ${bulkId}${parts ? kind : ""}`, "oid")
      : Bun.randomUUIDv7();
    const earlier = bulkId && (await findEntry(tx, "notices", id));
    if (earlier) {
      if ((earlier.record as Notice).taskIds.includes(taskId)) isRepeat = true;
      else await addTask(writing, earlier, taskId, titles);
      continue;
    }
    const notice: Notice = {
      id,
      companyId,
      kind,
      taskId,
      byId,
      toId,
      at,
      read: false,
      commentId: comment?.row.id ?? null,
      count: 1,
      taskIds: [taskId],
      titles,
      creatorId: byId,
      createdAt: at,
      updatedAt: at,
      revision: 0,
    };
    await storeNew(writing, "notices", notice, comment);
  }
  return { isRepeat };
}

async function addTask(
  writing: Writing,
  entry: Entry,
  taskId: string,
  titles: Notice["titles"],
): Promise<void> {
  const notice = entry.record as Notice;
  const listed = notice.taskIds.length < MAX_TASK_IDS && {
    taskIds: [...notice.taskIds, taskId],
    titles: { ...notice.titles, ...titles },
  };
  const grown = { ...notice, ...listed, count: notice.count + 1, read: false };
  await storeChanged(writing, entry, grown, undefined);
}
