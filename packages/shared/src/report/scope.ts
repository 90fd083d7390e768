import { z } from "zod";
import type { ReportQuery } from "../api/taskQuery";
import { CALENDAR_KINDS } from "../records/task";
import { boundedDay } from "../work/when";
import { PERIOD_UNITS } from "./periods";

/** What a manager has chosen on the report. */
export const reportScope = z.object({
  companyIds: z.array(z.string()),
  projectId: z.string().nullable(),
  teamId: z.string().nullish(),
  period: z
    .object({ unit: z.enum([...PERIOD_UNITS, "custom"]), from: boundedDay, to: boundedDay })
    .nullable(),
  withEvents: z.boolean(),
});

export type ReportScope = z.output<typeof reportScope>;

export function queryOf({
  companyIds,
  projectId,
  teamId,
  period,
  withEvents,
}: ReportScope): ReportQuery {
  return {
    companyId: companyIds,
    projectId: projectId ?? undefined,
    teamId: teamId ?? undefined,
    from: period?.from,
    to: period?.to,
    kinds: withEvents ? CALENDAR_KINDS : undefined,
  };
}
