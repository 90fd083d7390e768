import type { Task } from "@nhip/shared/records/task";
import { filterTasks, type TaskFilter } from "@nhip/shared/work/taskFilter";
import type { Loading } from "../../hooks/useRecords";
import { companyRecords, useRecords } from "../records";

export interface PhoneTasks extends Loading {
  tasks: Task[];
  /** Those outside the scope too. */
  held: readonly Task[];
}

export function usePhoneTasks(scope: TaskFilter): PhoneTasks {
  const { records, status, retry } = useRecords(companyRecords("tasks"));
  return { tasks: filterTasks(records, scope), held: records, status, retry };
}
