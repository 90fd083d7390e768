import { useValue } from "@legendapp/state/react";
import { addDays, type Day, startOfWeek } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import type { TaskGroup } from "@nhip/shared/work/placement";
import type { ReactNode } from "react";
import { addTask } from "../../../state/work/actions";
import { inOneCompany } from "../../../state/work/allCompanies";
import { workFilter$ } from "../../../state/work/filter";
import { toggleSelected } from "../../../state/work/selection";
import { t } from "../../../strings/workPages";
import { GroupHeader } from "../../kit/GroupHeader";
import { IconButton } from "../../kit/IconButton";

export interface GroupHead {
  id: TaskGroup;
  tasks: readonly Task[];
  open: boolean;
  today: Day;
  onToggle: () => void;
}

/** A due date that puts a new task in the group. */
function dayIn(group: TaskGroup, today: Day): Day | undefined {
  if (group === "undated") return undefined;
  return group === "today" ? today : addDays(startOfWeek(today), group === "week" ? 6 : 7);
}

export function TaskGroupHeader({ id, tasks, open, today, onToggle }: GroupHead): ReactNode {
  const selecting = useValue(workFilter$.selecting);
  const group = t(id);
  const selectAll = open && (
    <IconButton
      icon="checkmark-done"
      tone="accent"
      label={t("selectGroup", { group })}
      onPress={() => toggleSelected(tasks.map((task) => task.id))}
    />
  );
  const add = !["review", "overdue", "done"].includes(id) && (
    <IconButton
      icon="add"
      tone="muted"
      label={t("newIn", { group })}
      onPress={() => inOneCompany(() => addTask({ day: dayIn(id, today) }))}
    />
  );
  return (
    <GroupHeader
      title={group}
      tone={id === "overdue" ? "danger" : undefined}
      count={tasks.length}
      open={open}
      onToggle={onToggle}
      trailing={selecting ? selectAll : add}
    />
  );
}
