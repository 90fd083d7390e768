import type { Task } from "@nhip/shared/records/task";
import { type Board, createBoard, type Setting } from "@nhip/shared/work/board";
import { TASK_GROUPS } from "@nhip/shared/work/placement";
import { searchTasks } from "@nhip/shared/work/search";
import type { TaskShelf } from "../company/shelves";
import type { ReadonlyCollection } from "../records/collection";
import { matching, type Runs } from "./listing";

type Tasks = ReadonlyCollection<Task>;

/** Of the shelves "mine" and "others". */
export const openBoard = createBoard();
/** Of those and "closed". */
export const wholeBoard = createBoard();

function loadAll(tasks: Tasks, shelves: TaskShelf[]): Promise<(readonly Task[])[]> {
  return Promise.all(shelves.map((shelf) => tasks.load(shelf)));
}

export async function loadOpenBoard(tasks: Tasks, setting: Setting): Promise<Board> {
  return openBoard(await loadAll(tasks, ["mine", "others"]), setting);
}

/** Most urgent first. Closed tasks stay on the disk until the open ones run out. */
async function* inOrder(tasks: Tasks, setting: Setting): AsyncIterable<readonly Task[]> {
  const { groups } = await loadOpenBoard(tasks, setting);
  for (const group of TASK_GROUPS) if (group !== "done") yield groups[group];
  yield wholeBoard(await loadAll(tasks, ["mine", "others", "closed"]), setting).groups.done;
}

export function listTasks(tasks: Tasks, query: string, setting: Setting): Runs<Task> {
  return matching(inOrder(tasks, setting), searchTasks, query);
}
