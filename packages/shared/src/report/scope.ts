import type { ReportQuery } from "../api/taskQuery";
import { CALENDAR_KINDS } from "../records/task";
import type { Period } from "./periods";

/** What a manager has chosen on the report. */
export interface ReportScope {
  companyIds: string[];
  projectId: string | null;
  period: Period;
  withEvents: boolean;
}

export function queryOf({ companyIds, projectId, period, withEvents }: ReportScope): ReportQuery {
  return {
    companyId: companyIds,
    projectId: projectId ?? undefined,
    from: period?.from,
    to: period?.to,
    kinds: withEvents ? CALENDAR_KINDS : undefined,
  };
}
