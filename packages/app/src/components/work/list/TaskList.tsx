import { useValue } from "@legendapp/state/react";
import type { CalendarKind, Task } from "@nhip/shared/records/task";
import { TASK_VIEWS, type TaskView } from "@nhip/shared/work/groups";
import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";
import { addTask } from "../../../state/work/actions";
import { inOneCompany } from "../../../state/work/allCompanies";
import { workFilter$ } from "../../../state/work/filter";
import { useScope } from "../../../state/work/scope";
import { selectedIds$ } from "../../../state/work/selection";
import { useBoard, useSetting } from "../../../state/work/useBoard";
import { t } from "../../../strings/workPages";
import { Chip } from "../../kit/Chip";
import type { EmptyStateProps } from "../../kit/EmptyState";
import { SectionLabel } from "../../kit/SectionLabel";
import { Strip } from "../../kit/Strip";
import { RecordList } from "../../records/RecordList";
import { useLoadingText } from "../../sync/useLoadingText";
import { OlderTasksNotice } from "../OlderTasksNotice";
import { type GroupHead, TaskGroupHeader } from "./TaskGroupHeader";
import { TASK_ROW_HEIGHT, TaskRow } from "./TaskRow";
import { useFoundTasks } from "./useFoundTasks";
import { useTaskGroups } from "./useTaskGroups";

interface Props {
  companyId: string;
  query: string;
  kinds?: readonly CalendarKind[];
  /** Told whether the list is showing its own "Add task". */
  onOffersAdd: (offers: boolean) => void;
}

const OLDER_HEAD = { id: "older" };
type Row = GroupHead | Task | typeof OLDER_HEAD;

const IsGrouped = createContext(true);

/** Tasks in their groups, or those that match. One list shows both, since making a list is slow. */
export function TaskList({ companyId, query, kinds, onOffersAdd }: Props): ReactNode {
  const [view, setView] = useState<TaskView>();
  const setting = useSetting(useScope(companyId, kinds));
  const source = useBoard(setting);
  const rows = useTaskGroups(source.board, setting, view);
  const { found, older, onEndReached } = useFoundTasks(source, setting, query);
  const counts = source.status === "ready" ? source.board.counts : undefined;
  const isNarrowed = useValue(
    () => !!(workFilter$.projectId.get() ?? workFilter$.assigneeId.get()),
  );
  const isFirstSync = useLoadingText() !== undefined;
  const status = isFirstSync && source.status === "ready" ? "loading" : source.status;
  const isBlank = rows.length === 0 && !view;
  const offersAdd = isBlank && status === "ready" && !query;
  useLayoutEffect(() => {
    onOffersAdd(offersAdd);
    return () => onOffersAdd(false);
  }, [offersAdd, onOffersAdd]);

  function choose(next: TaskView | undefined): void {
    setView(next);
    selectedIds$.set([]);
  }

  const empty: EmptyStateProps = view
    ? {
        icon: "funnel-outline",
        title: t("filteredOut"),
        action: { label: t("clearFilters"), onPress: () => choose(undefined) },
      }
    : {
        icon: "checkbox-outline",
        title: t(isNarrowed ? "filteredOut" : "empty"),
        hint: t("emptyHint"),
        action: { label: t("addTask"), onPress: () => inOneCompany(addTask) },
      };
  const chips = (
    <Strip>
      {TASK_VIEWS.map((one) => (
        <Chip
          key={one}
          label={t(one)}
          count={counts?.[one]}
          selected={one === view}
          onPress={() => choose(one === view ? undefined : one)}
        />
      ))}
    </Strip>
  );
  const groups = {
    source: { status, retry: source.retry },
    items: rows,
    header: isBlank ? undefined : chips,
    empty,
  };
  const matches = {
    source: found,
    items: older.tasks.length > 0 ? [...found.rows, OLDER_HEAD, ...older.tasks] : found.rows,
    onEndReached,
    footer: <OlderTasksNotice older={older} />,
    filtered: true,
    empty,
  };
  return (
    <IsGrouped value={!query}>
      <RecordList<Row>
        {...(query ? matches : groups)}
        kindOf={kindOf}
        rowHeight={TASK_ROW_HEIGHT}
        renderRow={renderRow}
      />
    </IsGrouped>
  );
}

function kindOf(row: Row): string {
  return "title" in row ? "task" : "head";
}

function renderRow(row: Row): ReactNode {
  if ("title" in row) return <ListedTask task={row} />;
  return "onToggle" in row ? (
    <TaskGroupHeader {...row} />
  ) : (
    <SectionLabel>{t("older")}</SectionLabel>
  );
}

function ListedTask({ task }: { task: Task }): ReactNode {
  return <TaskRow task={task} under={use(IsGrouped) ? "group" : undefined} />;
}
