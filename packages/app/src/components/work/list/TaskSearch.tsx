import type { CalendarKind, Task } from "@nhip/shared/records/task";
import { groupTasks } from "@nhip/shared/work/groups";
import { inListOrder, type Moment, TASK_GROUPS } from "@nhip/shared/work/placement";
import { searchTasks } from "@nhip/shared/work/search";
import { type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";
import { useSearch } from "../../../hooks/useSearch";
import { useScope } from "../../../state/work/scope";
import { useMoment } from "../../../state/work/time";
import { useOlderTasks } from "../../../state/work/useOlderTasks";
import { usePhoneTasks } from "../../../state/work/usePhoneTasks";
import { common } from "../../../strings/common";
import { t } from "../../../strings/workPages";
import { SectionLabel } from "../../kit/SectionLabel";
import { RecordList } from "../../records/RecordList";
import { OlderTasksNotice } from "../OlderTasksNotice";
import { TaskRow } from "./TaskRow";

interface Props {
  companyId: string;
  query: string;
  kinds?: readonly CalendarKind[];
}

const SCREENFUL = 20;
const SERVER_PAUSE_MS = 250;
const OLDER_HEAD = { id: "older" };

function byUrgency(tasks: readonly Task[], moment: Moment): Task[] {
  const groups = groupTasks(tasks, moment);
  return TASK_GROUPS.flatMap((group) => inListOrder(groups[group], () => moment));
}

/** The phone's matches at once; the server's older ones once the end of those is in sight. */
export function TaskSearch({ companyId, query, kinds }: Props): ReactNode {
  const scope = useScope(companyId, kinds);
  const source = usePhoneTasks(scope, true);
  const moment = useMoment(companyId);
  const { found, isComplete } = useSearch(searchTasks, byUrgency(source.tasks, moment), query);

  const [reached, setReached] = useState({ query: "", wanted: 0 });
  const [settledQuery] = useDebounce(query, SERVER_PAUSE_MS);
  const wanted = reached.query === query ? reached.wanted : 0;
  const isSearched = source.status === "ready" && isComplete;
  const needsServer = isSearched && (wanted > 0 || found.length < SCREENFUL);
  const older = useOlderTasks(
    needsServer && settledQuery === query ? { ...scope, q: query } : undefined,
    { wanted: wanted || SCREENFUL, held: source.held, moment },
  );
  const isWaiting = !isComplete || settledQuery !== query || older.status === "loading";

  return (
    <RecordList
      source={source.status === "ready" && isWaiting ? { ...source, status: "loading" } : source}
      items={older.tasks.length > 0 ? [...found, OLDER_HEAD, ...older.tasks] : found}
      renderRow={renderRow}
      onEndReached={() => setReached({ query, wanted: older.tasks.length + SCREENFUL })}
      footer={<OlderTasksNotice older={older} />}
      empty={{ icon: "search-outline", title: common("noMatches"), hint: common("noMatchesHint") }}
    />
  );
}

function renderRow(row: Task | typeof OLDER_HEAD): ReactNode {
  return "title" in row ? <TaskRow task={row} /> : <SectionLabel>{t("older")}</SectionLabel>;
}
