import type { Task } from "@nhip/shared/records/task";
import { type Board, inShownOrder, type Setting } from "@nhip/shared/work/board";
import { TASK_GROUPS } from "@nhip/shared/work/placement";
import { createTaskSearch } from "@nhip/shared/work/search";
import { useState } from "react";
import { useDebounce } from "use-debounce";
import { SCREENFUL } from "../../../hooks/searchInParts";
import type { Loading } from "../../../hooks/useRecords";
import { type Found, useSearch } from "../../../hooks/useSearch";
import { useNames } from "../../../state/work/names";
import { useOlderTasks } from "../../../state/work/useOlderTasks";
import type { TaskPages } from "../../../state/work/useTaskPages";

const SERVER_PAUSE_MS = 250;
const NONE: readonly Task[] = [];

interface FoundTasks {
  found: Found<Task>;
  older: TaskPages;
  onEndReached(): void;
}

function mostUrgentFirst({ groups }: Board, setting: Setting): readonly Task[] {
  return NONE.concat(...TASK_GROUPS.map((group) => inShownOrder(group, groups[group], setting)));
}

/** The phone's matches at once; the server's older ones once the end of those is in sight. */
export function useFoundTasks(
  loaded: Loading & { board: Board },
  setting: Setting,
  query: string,
): FoundTasks {
  const { memberName, projectName } = useNames();
  const search = createTaskSearch((task) => [
    memberName(task.assigneeId),
    projectName(task.projectId),
  ]);
  const isSearching = query !== "";
  const tasks = isSearching ? mostUrgentFirst(loaded.board, setting) : NONE;
  const found = useSearch(loaded, tasks, search, query);
  const { rows, isWhole } = found;

  const [reached, setReached] = useState({ query: "", wanted: 0 });
  const [settledQuery] = useDebounce(query, SERVER_PAUSE_MS);
  const wanted = reached.query === query ? reached.wanted : 0;
  const needsServer = isSearching && isWhole && (wanted > 0 || rows.length < SCREENFUL);
  const older = useOlderTasks(
    needsServer && settledQuery === query ? { ...setting.scope, q: query } : undefined,
    { wanted: wanted || SCREENFUL, held: rows, moment: setting.moment },
  );
  const isWaiting = rows.length === 0 && (settledQuery !== query || older.status === "loading");
  return {
    found: found.status === "ready" && isWaiting ? { ...found, status: "loading" } : found,
    older,
    onEndReached: () => setReached({ query, wanted: older.tasks.length + SCREENFUL }),
  };
}
