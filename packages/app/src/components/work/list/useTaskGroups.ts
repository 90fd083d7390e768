import type { Task } from "@nhip/shared/records/task";
import { countViews, groupTasks, isInView, type TaskView } from "@nhip/shared/work/groups";
import { inListOrder, TASK_GROUPS, type TaskGroup } from "@nhip/shared/work/placement";
import { useState } from "react";
import { useUser } from "../../../state/session";
import { useScope } from "../../../state/work/scope";
import { useMoment } from "../../../state/work/time";
import { type PhoneTasks, usePhoneTasks } from "../../../state/work/usePhoneTasks";
import type { GroupHead } from "./TaskGroupHeader";

/** With more open tasks than this, Done starts folded and its tasks stay on disk. */
const SHORT_LIST = 20;

interface TaskGroups {
  source: PhoneTasks;
  rows: (GroupHead | Task)[];
  counts: Record<TaskView, number>;
}

export function useTaskGroups(companyId: string, view: TaskView | undefined): TaskGroups {
  const userId = useUser().id;
  const moment = useMoment(companyId);
  const scope = useScope(companyId);
  const [toggled, setToggled] = useState<Partial<Record<TaskGroup, boolean>>>({});
  const open = usePhoneTasks(scope, false);
  const isShort = open.status === "ready" && open.tasks.length <= SHORT_LIST;
  const withClosed = isShort || toggled.done !== undefined;
  const source = usePhoneTasks(scope, withClosed);

  const shown = source.tasks.filter((task) => !view || isInView(task, view, userId, moment));
  const groups = groupTasks(shown, moment);
  const rows = TASK_GROUPS.flatMap((id) => {
    const isUnread = id === "done" && (!withClosed || source.status === "loading");
    const mayHaveMore = isUnread && !isShort && open.status === "ready" && view !== "overdue";
    if (groups[id].length === 0 && !mayHaveMore) return [];
    const isOpen = toggled[id] ?? (id !== "done" || isShort);
    const head: GroupHead = {
      id,
      tasks: isUnread ? undefined : groups[id],
      open: isOpen,
      today: moment.today,
      onToggle: () => setToggled((before) => ({ ...before, [id]: !isOpen })),
    };
    return isOpen ? [head, ...inListOrder(groups[id], () => moment)] : [head];
  });
  return { source, rows, counts: countViews(open.tasks, userId, moment) };
}
