import { useValue } from "@legendapp/state/react";
import type { Task } from "@nhip/shared/records/task";
import { TASK_VIEWS, type TaskView } from "@nhip/shared/work/groups";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { addTask } from "../../../state/work/actions";
import { inOneCompany } from "../../../state/work/allCompanies";
import { workFilter$ } from "../../../state/work/filter";
import { selectedIds$ } from "../../../state/work/selection";
import { t } from "../../../strings/workPages";
import { Chip } from "../../kit/Chip";
import type { EmptyStateProps } from "../../kit/EmptyState";
import { Strip } from "../../kit/Strip";
import { RecordList } from "../../records/RecordList";
import { useLoadingText } from "../../sync/useLoadingText";
import { type GroupHead, TaskGroupHeader } from "./TaskGroupHeader";
import { TASK_ROW_HEIGHT, TaskRow } from "./TaskRow";
import { useTaskGroups } from "./useTaskGroups";

interface Props {
  companyId: string;
  /** Told whether the list is showing its own "Add task". */
  onOffersAdd: (offers: boolean) => void;
}

export function TaskList({ companyId, onOffersAdd }: Props): ReactNode {
  const [view, setView] = useState<TaskView>();
  const { source, rows, counts } = useTaskGroups(companyId, view);
  const isNarrowed = useValue(
    () => !!(workFilter$.projectId.get() ?? workFilter$.assigneeId.get()),
  );
  const isFirstSync = useLoadingText() !== undefined;
  const status = isFirstSync && source.status === "ready" ? "loading" : source.status;
  const isBlank = rows.length === 0 && !view;
  const offersAdd = isBlank && status === "ready";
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
  return (
    <RecordList
      source={{ status, retry: source.retry }}
      items={rows}
      header={isBlank ? undefined : chips}
      kindOf={kindOf}
      rowHeight={TASK_ROW_HEIGHT}
      renderRow={renderRow}
      empty={empty}
    />
  );
}

function kindOf(row: GroupHead | Task): string {
  return "onToggle" in row ? "head" : "task";
}

function renderRow(row: GroupHead | Task): ReactNode {
  return "onToggle" in row ? <TaskGroupHeader {...row} /> : <TaskRow task={row} under="group" />;
}
