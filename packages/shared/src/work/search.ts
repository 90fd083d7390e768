import type { Task } from "../records/task";
import { createSearch, type Search } from "../search";

/** The names on a task's card. */
export type CardNames = [assignee: string | null | undefined, project: string | null | undefined];

/** What a search reads of a task, on the phone and on the server. */
export function searchedTexts(task: Task, names: CardNames): (string | null | undefined)[] {
  return [task.title, task.description, task.location, task.type, ...names];
}

/** It remembers what it has read, so make another when a name changes. */
export function createTaskSearch(namesOf: (task: Task) => CardNames): Search<Task> {
  return createSearch((task) => searchedTexts(task, namesOf(task)));
}
