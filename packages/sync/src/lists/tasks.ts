import type { Task } from "@nhip/shared/records/task";
import { type Board, createBoard, type Setting } from "@nhip/shared/work/board";
import { inListOrder, TASK_GROUPS } from "@nhip/shared/work/placement";
import { searchTasks } from "@nhip/shared/work/search";
import { filterTasks } from "@nhip/shared/work/taskFilter";
import type { ReadonlyCollection } from "../records/collection";
import { matching, type Runs } from "./listing";

type Tasks = ReadonlyCollection<Task>;

/** Of the shelves "mine" and "others". */
export const openBoard = createBoard();

export async function loadOpenBoard(tasks: Tasks, setting: Setting): Promise<Board> {
  return openBoard(await Promise.all([tasks.load("mine"), tasks.load("others")]), setting);
}

/** The matches, most urgent first. */
export async function* listTasks(tasks: Tasks, query: string, setting: Setting): Runs<Task> {
  const { groups } = await loadOpenBoard(tasks, setting);
  const unfinished = TASK_GROUPS.filter((group) => group !== "done").map((group) => groups[group]);
  yield* matching(unfinished, searchTasks, query);

  // Finished tasks are many, so they are searched first and only the matches are sorted.
  const [exact, last]: [Task[], Task[]] = [[], []];
  for await (const run of matching([groups.done, await tasks.load("closed")], searchTasks, query)) {
    if ("last" in run) last.push(...run.last);
    else exact.push(...run);
    yield [];
  }
  const listed = (found: Task[]): Task[] =>
    inListOrder(filterTasks(found, setting.scope), () => setting.moment);
  yield listed(exact);
  yield { last: listed(last) };
}
