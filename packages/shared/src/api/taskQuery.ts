import type { Day } from "../days";
import type { CalendarKind, TaskStatus } from "../records/task";

/** What a report counts. */
export interface ReportQuery {
  companyId: string[];
  /** `NO_PROJECT` selects the tasks that have none. */
  projectId?: string;
  /** The assignee's present team. `NO_TEAM` selects the tasks of those who have none. */
  teamId?: string;
  /** An inclusive range over `due`, else `start`, else `createdAt`. */
  from?: Day;
  to?: Day;
  /** A report's default is `REPORT_KINDS`; a list's is every kind. */
  kinds?: readonly CalendarKind[];
  type?: string;
}

export interface TaskQuery extends ReportQuery {
  assigneeId?: string;
  status?: readonly TaskStatus[];
  noType?: true;
  overdue?: boolean;
  doneLate?: boolean;
  completedFrom?: Day;
  completedTo?: Day;
  /** Dated entries whose days, or whose series, reach into this range: a calendar's month. */
  occursFrom?: Day;
  occursTo?: Day;
  q?: string;
  /** The default is newest first. */
  sort?: "due";
  limit?: number;
  cursor?: string;
}

export const NO_PROJECT = "none";
export const NO_TEAM = "none";
export const REPORT_KINDS: readonly CalendarKind[] = ["task", "work"];

/** The query string of `GET /tasks` or `GET /reports/progress`, without its question mark. */
export function queryString(query: TaskQuery): string {
  return Object.entries(query)
    .flatMap(([key, value]) =>
      (key === "companyId" ? query.companyId : [value]).map((one) => [key, one]),
    )
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join("&");
}
