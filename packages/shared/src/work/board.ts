import type { Task } from "../records/task";
import { isInView, TASK_VIEWS, type TaskView } from "./groups";
import {
  groupOf,
  inListOrder,
  type Moment,
  overdueFrom,
  placeInList,
  TASK_GROUPS,
  type TaskGroup,
} from "./placement";
import { filterTasks, type TaskFilter } from "./taskFilter";

export interface Board {
  /** Each in list order. */
  groups: Record<TaskGroup, readonly Task[]>;
  /** How much unfinished work each view holds. */
  counts: Record<TaskView, number>;
}

export interface Setting {
  scope: TaskFilter;
  userId: string;
  moment: Moment;
}

type Shelves = readonly (readonly Task[])[];

/** Beyond this many changes, sorting afresh is quicker. */
const FEW = 50;

const EMPTY: Board = {
  groups: { overdue: [], today: [], week: [], later: [], undated: [], done: [] },
  counts: { mine: 0, assigned: 0, overdue: 0, important: 0 },
};

/**
 * Makes a function that groups, sorts and counts tasks. It keeps its last answer, and moves only
 * the tasks that have changed since.
 */
export function createBoard(): (shelves: Shelves, setting: Setting) => Board {
  let last = { key: "", shelves: [] as Shelves, board: EMPTY, from: 0, until: 0 };

  return (shelves, setting) => {
    const { scope, userId, moment } = setting;
    const key = JSON.stringify([scope, userId, moment.today, moment.timeZone, shelves.length]);
    const holds = key === last.key && last.from <= moment.now && moment.now < last.until;
    const changes = holds ? shelves.map((one, at) => difference(last.shelves[at] ?? [], one)) : [];
    let [gone, come] = [
      joined(changes.map((one) => one.gone)),
      joined(changes.map((one) => one.come)),
    ];
    if (!holds || gone.length + come.length > FEW) {
      last = { key, shelves, board: EMPTY, from: moment.now, until: Infinity };
      [gone, come] = [[], joined(shelves)];
    }
    [gone, come] = [filterTasks(gone, scope), filterTasks(come, scope)];
    let { board, until } = last;
    if (gone.length + come.length > 0) board = changed(board, gone, come, setting);
    for (const task of come) {
      const late = overdueFrom(task, moment);
      if (late > moment.now && late < until) until = late;
    }
    last = { key, shelves, board, from: moment.now, until };
    return board;
  };
}

function changed(board: Board, gone: Task[], come: Task[], { userId, moment }: Setting): Board {
  const groups = { ...board.groups };
  const counts = { ...board.counts };
  const [leaving, joining] = [byGroup(gone, moment), byGroup(come, moment)];
  for (const group of TASK_GROUPS) {
    const [left, added] = [leaving.get(group) ?? [], joining.get(group) ?? []];
    if (left.length + added.length === 0) continue;
    groups[group] = withChanges(groups[group], left, added, moment);
    if (group === "done") continue;
    for (const view of TASK_VIEWS) {
      const count = (tasks: Task[]): number =>
        tasks.filter((task) => isInView(task, view, userId, moment)).length;
      counts[view] += count(added) - count(left);
    }
  }
  return { groups, counts };
}

function withChanges(sorted: readonly Task[], left: Task[], added: Task[], moment: Moment): Task[] {
  if (sorted.length === 0) return inListOrder(added, () => moment);
  const tasks = sorted.slice();
  for (const task of left) tasks.splice(tasks.indexOf(task), 1);
  for (const task of added) tasks.splice(placeInList(tasks, task, moment), 0, task);
  return tasks;
}

function byGroup(tasks: Task[], moment: Moment): Map<TaskGroup, Task[]> {
  const groups = new Map(TASK_GROUPS.map((group) => [group, [] as Task[]]));
  for (const task of tasks) groups.get(groupOf(task, moment))?.push(task);
  return groups;
}

/** One edit leaves the lists alike at both ends, which are quick to pass over. */
function difference(
  before: readonly Task[],
  after: readonly Task[],
): Record<"gone" | "come", Task[]> {
  if (before === after) return { gone: [], come: [] };
  let [start, oldEnd, newEnd] = [0, before.length, after.length];
  const shorter = Math.min(oldEnd, newEnd);
  while (start < shorter && before[start] === after[start]) start++;
  while (oldEnd > start && newEnd > start && before[oldEnd - 1] === after[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }
  const [old, fresh] = [before.slice(start, oldEnd), after.slice(start, newEnd)];
  return { gone: without(old, fresh), come: without(fresh, old) };
}

function without(tasks: Task[], others: Task[]): Task[] {
  const known = new Set(others);
  return tasks.filter((task) => !known.has(task));
}

function joined(lists: Shelves): Task[] {
  return ([] as Task[]).concat(...lists);
}
