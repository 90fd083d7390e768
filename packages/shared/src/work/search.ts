import type { Task } from "../records/task";
import { createSearch } from "../search";

/** What a search reads of a task, on the phone and on the server. */
export function searchedTexts(task: Task): (string | null)[] {
  return [task.title, task.description, task.location, task.type];
}

export const searchTasks = createSearch(searchedTexts);
