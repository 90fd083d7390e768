import type { Task } from "@nhip/shared/records/task";
import { todaysTasks } from "@nhip/shared/work/groups";
import type { LoadStatus } from "../records";
import { useServerNow } from "../serverClock";
import { useCompanies, useUser } from "../session";
import { useShownTasks } from "./useShownTasks";

interface TodaysTasks {
  overdue: Task[];
  today: Task[];
  status: LoadStatus;
  retry(): void;
  /** Names a task's company, when the tasks come from several. */
  companyOf(task: Task): string | undefined;
}

/** The user's own overdue and today's work, in all their companies. */
export function useTodaysTasks(): TodaysTasks {
  const companies = useCompanies();
  const { records, status, retry } = useShownTasks();
  const userId = useUser().id;
  const now = useServerNow();
  const { overdue, today } = todaysTasks(records, userId, now, companies);
  const areSeveral = new Set([...overdue, ...today].map((task) => task.companyId)).size > 1;
  return {
    overdue,
    today,
    status,
    retry,
    companyOf: (task) =>
      areSeveral ? companies.find(({ id }) => id === task.companyId)?.name : undefined,
  };
}
