import type { CalendarKind, Task } from "@nhip/shared/records/task";
import { createSearch } from "@nhip/shared/search";
import { groupTasks } from "@nhip/shared/work/groups";
import { inListOrder, TASK_GROUPS } from "@nhip/shared/work/placement";
import { type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";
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

const search = createSearch((task: Task) => [
  task.title,
  task.description,
  task.location,
  task.type,
]);
const SCREENFUL = 20;
const SERVER_PAUSE_MS = 250;
const OLDER_HEAD = { id: "older" };

/** A hook, so that the compiler keeps its result from one keystroke to the next. */
function useByUrgency(tasks: readonly Task[], companyId: string): Task[] {
  const moment = useMoment(companyId);
  const groups = groupTasks(tasks, moment);
  return TASK_GROUPS.flatMap((group) => inListOrder(groups[group], () => moment));
}

/** The phone's matches at once; the server's older ones once the end of those is in sight. */
export function TaskSearch({ companyId, query, kinds }: Props): ReactNode {
  const scope = useScope(companyId, kinds);
  const source = usePhoneTasks(scope, true);
  const moment = useMoment(companyId);
  const sorted = useByUrgency(source.tasks, companyId);
  const found = search(sorted, query);

  const [reached, setReached] = useState({ query: "", wanted: 0 });
  const [settledQuery] = useDebounce(query, SERVER_PAUSE_MS);
  const wanted = reached.query === query ? reached.wanted : 0;
  const needsServer = source.status === "ready" && (wanted > 0 || found.length < SCREENFUL);
  const older = useOlderTasks(
    needsServer && settledQuery === query ? { ...scope, q: query } : undefined,
    { wanted: wanted || SCREENFUL, held: source.held, moment },
  );
  const isWaiting = settledQuery !== query || older.status === "loading";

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
