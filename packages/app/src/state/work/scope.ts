import { useValue } from "@legendapp/state/react";
import type { CalendarKind } from "@nhip/shared/records/task";
import type { TaskFilter } from "@nhip/shared/work/taskFilter";
import { memberRecords, useRecords } from "../records";
import { useCompanies } from "../session";
import { useShowsAll } from "./allCompanies";
import { workFilter$ } from "./filter";

export function useScope(companyId: string, kinds?: readonly CalendarKind[]): TaskFilter {
  const projectId = useValue(workFilter$.projectId) ?? undefined;
  const assigneeId = useValue(workFilter$.assigneeId) ?? undefined;
  const teamId = useValue(workFilter$.teamId) ?? undefined;
  const members = useRecords(memberRecords).records;
  const companies = useCompanies();
  const isAll = useShowsAll();
  const teamUserIds = teamId
    ? members.filter((member) => member.teamId === teamId).map(({ userId }) => userId)
    : undefined;
  const companyIds = isAll ? companies.map(({ id }) => id) : [companyId];
  return { companyId: companyIds, projectId, teamId, teamUserIds, assigneeId, kinds };
}
