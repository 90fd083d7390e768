import { useValue } from "@legendapp/state/react";
import type { TaskQuery } from "@nhip/shared/api/taskQuery";
import type { Task } from "@nhip/shared/records/task";
import type { Moment } from "@nhip/shared/work/placement";
import { isInWindow } from "@nhip/shared/work/window";
import { useEffect } from "react";
import { deletedTaskIds$ } from "./actions";
import { type TaskPages, useTaskPages } from "./useTaskPages";

const PAGE_SIZE = 500;

interface OlderTasksRequest {
  /** Pages are fetched until this many have been found. */
  wanted: number;
  /** The phone's tasks, which include an old one once it has been opened. */
  held: readonly Task[];
  moment: Moment;
}

/** The server's tasks that ended too long ago to be on the phone. */
export function useOlderTasks(
  query: TaskQuery | undefined,
  { wanted, held, moment }: OlderTasksRequest,
): TaskPages {
  const forServer = query && { ...query, teamUserIds: undefined, limit: PAGE_SIZE };
  const pages = useTaskPages(forServer);
  const deleted = useValue(deletedTaskIds$);
  const old = pages.tasks.filter((task) => !isInWindow(task, moment.now, moment.timeZone));
  const known = new Set(old.length > 0 ? [...deleted, ...held.map(({ id }) => id)] : []);
  const tasks = old.filter(({ id }) => !known.has(id));
  const needsMore = pages.hasMore && tasks.length < wanted;
  useEffect(() => {
    if (needsMore) pages.loadMore();
  }, [needsMore, pages]);
  return { ...pages, tasks };
}
