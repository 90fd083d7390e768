import type { CalendarKind, Task } from "@nhip/shared/records/task";
import { TASK_GROUPS } from "@nhip/shared/work/placement";
import { createTaskSearch } from "@nhip/shared/work/search";
import { type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";
import { SCREENFUL } from "../../../hooks/searchInParts";
import { useSearch } from "../../../hooks/useSearch";
import { useNames } from "../../../state/work/names";
import { useScope } from "../../../state/work/scope";
import { useBoard, useSetting } from "../../../state/work/useBoard";
import { useOlderTasks } from "../../../state/work/useOlderTasks";
import { common } from "../../../strings/common";
import { t } from "../../../strings/workPages";
import { SectionLabel } from "../../kit/SectionLabel";
import { RecordList } from "../../records/RecordList";
import { OlderTasksNotice } from "../OlderTasksNotice";
import { TASK_ROW_HEIGHT, TaskRow } from "./TaskRow";

interface Props {
  companyId: string;
  query: string;
  kinds?: readonly CalendarKind[];
}

const SERVER_PAUSE_MS = 250;
const OLDER_HEAD = { id: "older" };

/** The phone's matches at once; the server's older ones once the end of those is in sight. */
export function TaskSearch({ companyId, query, kinds }: Props): ReactNode {
  const scope = useScope(companyId, kinds);
  const setting = useSetting(scope);
  const { board, ...loaded } = useBoard(setting);
  const mostUrgentFirst = TASK_GROUPS.flatMap((group) => board.groups[group]);
  const { memberName, projectName } = useNames();
  const search = createTaskSearch((task) => [
    memberName(task.assigneeId),
    projectName(task.projectId),
  ]);
  const source = useSearch(loaded, mostUrgentFirst, search, query);
  const { rows: found, isWhole } = source;

  const [reached, setReached] = useState({ query: "", wanted: 0 });
  const [settledQuery] = useDebounce(query, SERVER_PAUSE_MS);
  const wanted = reached.query === query ? reached.wanted : 0;
  const needsServer = isWhole && (wanted > 0 || found.length < SCREENFUL);
  const older = useOlderTasks(
    needsServer && settledQuery === query ? { ...scope, q: query } : undefined,
    { wanted: wanted || SCREENFUL, held: found, moment: setting.moment },
  );
  const isWaiting = found.length === 0 && (settledQuery !== query || older.status === "loading");

  return (
    <RecordList
      source={source.status === "ready" && isWaiting ? { ...source, status: "loading" } : source}
      items={older.tasks.length > 0 ? [...found, OLDER_HEAD, ...older.tasks] : found}
      renderRow={renderRow}
      rowHeight={TASK_ROW_HEIGHT}
      onEndReached={() => setReached({ query, wanted: older.tasks.length + SCREENFUL })}
      footer={<OlderTasksNotice older={older} />}
      empty={{ icon: "search-outline", title: common("noMatches"), hint: common("noMatchesHint") }}
    />
  );
}

function renderRow(row: Task | typeof OLDER_HEAD): ReactNode {
  return "title" in row ? <TaskRow task={row} /> : <SectionLabel>{t("older")}</SectionLabel>;
}
