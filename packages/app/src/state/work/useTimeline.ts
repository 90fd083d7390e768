import type { HistoryEntry } from "@nhip/shared/api/history";
import type { Task } from "@nhip/shared/records/task";
import { type TimelineEntry, timelineOf } from "@nhip/shared/work/timeline";
import { useEffect, useState } from "react";
import { combinedLoading, companyRecords, type LoadStatus, useRecordsWhere } from "../records";
import { api, useOnline } from "../session";

interface Timeline {
  entries: TimelineEntry[];
  /** Changes are known only to the server, which could not be asked. */
  lacksChanges: boolean;
  status: LoadStatus;
  retry(): void;
}

export function useTimeline(task: Task): Timeline {
  const comments = useRecordsWhere(companyRecords("comments"), "taskId", task.id);
  const files = useRecordsWhere(companyRecords("attachments"), "taskId", task.id);
  const steps = useRecordsWhere(companyRecords("checklist-items"), "taskId", task.id);
  const { changes, hasFailed } = useChanges(task);
  const { creatorId: userId, createdAt: at } = task;
  const creation: HistoryEntry = {
    action: "created",
    userId,
    userName: "",
    at,
    changes: [],
    reason: null,
  };
  return {
    ...combinedLoading([comments, files, steps]),
    lacksChanges: hasFailed,
    entries: timelineOf({
      comments: comments.records,
      files: files.records,
      steps: steps.records,
      history: [creation, ...changes],
    }),
  };
}

const NONE: HistoryEntry[] = [];

/** Asked for again with each revision. The last answer stays on show meanwhile. */
function useChanges({ id, revision }: Task): { changes: HistoryEntry[]; hasFailed: boolean } {
  // A task in its first revision has never been changed.
  const [known, setKnown] = useState({ revision: 1, changes: NONE });
  const [hasFailed, setHasFailed] = useState(false);
  const isOnline = useOnline();
  const isKnown = revision <= known.revision;

  useEffect(() => {
    if (isKnown) return;
    const request = new AbortController();
    api()
      .get<{ items: HistoryEntry[] }>(`/tasks/${id}/history`, {
        signal: request.signal,
        quiet: true,
      })
      .then(
        ({ items }) => {
          setKnown({ revision, changes: items.filter(({ action }) => action !== "created") });
          setHasFailed(false);
        },
        () => request.signal.aborted || setHasFailed(true),
      );
    return () => request.abort();
  }, [id, revision, isKnown, isOnline]);

  return { changes: known.changes, hasFailed };
}
