import type { Page } from "@nhip/shared/api/sync";
import { queryString, type TaskQuery } from "@nhip/shared/api/taskQuery";
import type { Task } from "@nhip/shared/records/task";
import { useEffect, useState } from "react";
import type { LoadStatus } from "../records";
import { api } from "../session";

export interface TaskPages {
  tasks: readonly Task[];
  /** Of the page last asked for. Earlier pages stay in `tasks`. */
  status: LoadStatus;
  error?: Error;
  hasMore: boolean;
  loadMore(): void;
  /** Asks again for a page that failed; otherwise starts afresh from the first. */
  retry(): void;
}

interface Progress {
  search: string | undefined;
  tasks: readonly Task[];
  cursor: string | null;
  status: LoadStatus;
  error?: Error;
}

const NO_TASKS: readonly Task[] = [];

function unasked(search: string | undefined): Progress {
  return { search, tasks: NO_TASKS, cursor: null, status: search ? "loading" : "ready" };
}

/** Pages through the server's tasks. Without a query it asks nothing. */
export function useTaskPages(query: TaskQuery | undefined): TaskPages {
  const search = query && queryString(query);
  const [progress, setProgress] = useState(() => unasked(search));
  if (progress.search !== search) setProgress(unasked(search));

  useEffect(() => {
    if (progress.status !== "loading") return;
    const request = new AbortController();
    const settle = (result: Partial<Progress>): void => {
      if (!request.signal.aborted) setProgress({ ...progress, ...result });
    };
    const params = { cursor: progress.cursor };
    api()
      .get<Page<Task>>(`/tasks?${progress.search}`, { params, signal: request.signal })
      .then(
        ({ items, nextCursor }) =>
          settle({ status: "ready", tasks: [...progress.tasks, ...items], cursor: nextCursor }),
        (error: Error) => settle({ status: "failed", error }),
      );
    return () => request.abort();
  }, [progress]);

  const { tasks, status, error, cursor } = progress;
  const askNext = (): void => setProgress({ search, tasks, cursor, status: "loading" });
  return {
    tasks,
    status,
    error,
    hasMore: cursor !== null,
    loadMore: () => {
      if (status === "ready" && cursor !== null) askNext();
    },
    retry: () => (status === "failed" ? askNext() : setProgress(unasked(search))),
  };
}
