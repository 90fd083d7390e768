import { figureQuery } from "@nhip/shared/api/report";
import { addDays } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { manages, viewerOf } from "@nhip/shared/records/viewer";
import { briefOf, type BriefPart, type BriefRanges, briefRanges } from "@nhip/shared/report/brief";
import { queryOf, type ReportScope } from "@nhip/shared/report/scope";
import { momentsIn } from "@nhip/shared/work/placement";
import { WINDOW_DAYS } from "@nhip/shared/work/window";
import type { Loading } from "../../hooks/useRecords";
import { companyRecords, useRecords } from "../records";
import { useMe } from "../session";
import { useMoment } from "../work/time";
import { useOlderTasks } from "../work/useOlderTasks";
import { useTeams } from "./useTeams";

export interface Brief extends Loading {
  parts: Record<BriefPart, Task[]>;
  ranges: BriefRanges;
  /** Some of the finished work is too old for the phone, and has not come from the server. */
  isPartial: boolean;
}

const MAX_OLDER_TASKS = 2000;

/** The phone holds all open work and what was finished lately, so this mostly needs no server. */
export function useBrief(scope: ReportScope): Brief {
  const me = useMe();
  const moment = useMoment(scope.companyIds[0] ?? "");
  const { records, status, retry } = useRecords(companyRecords("tasks"));
  const { teamOf } = useTeams();
  const query = queryOf({ ...scope, withEvents: false });
  const ranges = briefRanges(scope.period, moment.today);
  const isOld = ranges.finished.from <= addDays(moment.today, -WINDOW_DAYS);
  const older = useOlderTasks(
    isOld ? figureQuery(query, { measure: "completed", ...ranges.finished }) : undefined,
    { wanted: MAX_OLDER_TASKS, held: records, moment },
  );
  const viewers = new Map(scope.companyIds.map((id) => [id, viewerOf(me, id)]));
  const parts = briefOf([...records, ...older.tasks], {
    query,
    ranges,
    teamOf,
    momentOf: momentsIn(moment.now, me.companies),
    isManaged: ({ companyId, assigneeId }) => manages(viewers.get(companyId)!, assigneeId),
  });
  return {
    parts,
    ranges,
    status: older.status === "loading" ? "loading" : status,
    retry,
    isPartial: older.status === "failed" || (older.status === "ready" && older.hasMore),
  };
}
