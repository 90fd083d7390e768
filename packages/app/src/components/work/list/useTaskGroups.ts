import type { Task } from "@nhip/shared/records/task";
import { type Board, inShownOrder, type Setting } from "@nhip/shared/work/board";
import { isInView, type TaskView } from "@nhip/shared/work/groups";
import { TASK_GROUPS, type TaskGroup } from "@nhip/shared/work/placement";
import { useState } from "react";
import type { GroupHead } from "./TaskGroupHeader";

/** With more open tasks than this, Done starts folded. */
const SHORT_LIST = 20;

type Row = GroupHead | Task;

function openCount({ groups }: Board): number {
  return TASK_GROUPS.reduce((sum, id) => sum + (id === "done" ? 0 : groups[id].length), 0);
}

export function useTaskGroups(
  board: Board,
  setting: Required<Setting>,
  view: TaskView | undefined,
): Row[] {
  const { userId, moment, momentOf } = setting;
  const [toggled, setToggled] = useState<Partial<Record<TaskGroup, boolean>>>({});
  const isShort = openCount(board) <= SHORT_LIST;

  const sections = TASK_GROUPS.map((id): Row[] => {
    const all = board.groups[id];
    const tasks = view ? all.filter((task) => isInView(task, view, userId, momentOf(task))) : all;
    if (tasks.length === 0) return [];
    const isOpen = toggled[id] ?? (id !== "done" || isShort);
    const head: GroupHead = {
      id,
      tasks,
      open: isOpen,
      today: moment.today,
      onToggle: () => setToggled((before) => ({ ...before, [id]: !isOpen })),
    };
    return isOpen ? ([head] as Row[]).concat(inShownOrder(id, tasks, setting)) : [head];
  });
  return ([] as Row[]).concat(...sections);
}
