import type { Task } from "@nhip/shared/records/task";
import { filterTasks, type TaskFilter } from "@nhip/shared/work/taskFilter";
import {
  combinedLoading,
  companyRecords,
  type LoadStatus,
  type TaskShelf,
  useRecords,
} from "../records";

export interface PhoneTasks {
  tasks: Task[];
  /** Those outside the scope too. */
  held: Task[];
  /** "loading" until every shelf is in; `tasks` holds those that are. */
  status: LoadStatus;
  retry(): void;
}

/** Loads the user's own tasks, then colleagues', then the closed ones: each shows at once. */
export function usePhoneTasks(scope: TaskFilter): PhoneTasks {
  const collection = companyRecords("tasks");
  const mine = useRecords(collection, "mine");
  const second: TaskShelf = mine.status === "ready" ? "others" : "mine";
  const others = useRecords(collection, second);
  const third: TaskShelf = others.status === "ready" ? "closed" : second;
  const closed = useRecords(collection, third);
  const held = [...new Set([mine.records, others.records, closed.records])].flat();
  return {
    tasks: filterTasks(held, scope),
    held,
    ...combinedLoading([mine, others, closed]),
  };
}
