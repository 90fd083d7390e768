import type { Task } from "../records/task";
import { createSearch } from "../search";

export const searchTasks = createSearch((task: Task) => [
  task.title,
  task.description,
  task.location,
  task.type,
]);
