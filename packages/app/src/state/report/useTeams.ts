import type { Task } from "@nhip/shared/records/task";
import { companyRecords, memberRecords, useRecords } from "../records";

export interface Teams {
  /** The team that the task's assignee is in now. */
  teamOf(task: Task): string | null;
  teamName(teamId: string | null): string | undefined;
}

export function useTeams(): Teams {
  const members = useRecords(memberRecords).records;
  const teams = useRecords(companyRecords("teams")).records;
  const teamIds = new Map(members.map((one) => [one.companyId + one.userId, one.teamId]));
  const names = new Map(teams.map(({ id, name }) => [id, name]));
  return {
    teamOf: ({ companyId, assigneeId }) => teamIds.get(companyId + assigneeId) ?? null,
    teamName: (teamId) => names.get(teamId ?? ""),
  };
}
