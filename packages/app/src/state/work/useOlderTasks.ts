import { useValue } from "@legendapp/state/react";
import type { TaskQuery } from "@nhip/shared/api/taskQuery";
import { useEffect } from "react";
import { companyRecords, useRecords } from "../records";
import { deletedTaskIds$ } from "./actions";
import { type TaskPages, useTaskPages } from "./useTaskPages";

const PAGE_SIZE = 500;

/** The server's tasks that are not on the phone. It pages on until it has `wanted` of them. */
export function useOlderTasks(query: TaskQuery | undefined, wanted: number): TaskPages {
  const pages = useTaskPages(query && { ...query, limit: PAGE_SIZE });
  const { records } = useRecords(companyRecords("tasks"), query ? undefined : "mine");
  const deleted = useValue(deletedTaskIds$);
  const held = new Set(pages.tasks.length > 0 ? records.map(({ id }) => id) : []);
  const tasks = pages.tasks.filter(({ id }) => !held.has(id) && !deleted.includes(id));
  const needsMore = pages.hasMore && tasks.length < wanted;
  useEffect(() => {
    if (needsMore) pages.loadMore();
  }, [needsMore, pages]);
  return { ...pages, tasks };
}
