import { useValue } from "@legendapp/state/react";
import type { Company } from "@nhip/shared/api/accounts";
import { manages, viewerOf } from "@nhip/shared/records/viewer";
import { type Workload, workloads } from "@nhip/shared/report/workload";
import { companyRecords, memberRecords, useRecords } from "../records";
import { useServerNow } from "../serverClock";
import { useMe } from "../session";
import { workFilter$ } from "./filter";
import { useNames } from "./names";

export interface ManagedPerson extends Workload {
  userId: string;
  name: string;
}

const IDLE: Workload = { open: 0, overdue: 0 };

/** Those whom the user manages in the panel's department, with their open work. */
export function useManagedPeople(companies: Company[], projectId: string | null): ManagedPerson[] {
  const me = useMe();
  const now = useServerNow();
  const teamId = useValue(workFilter$.teamId);
  const tasks = useRecords(companyRecords("tasks")).records;
  const members = useRecords(memberRecords).records;
  const { memberName } = useNames();

  const viewers = new Map(companies.map(({ id }) => [id, viewerOf(me, id)]));
  const isManaged = (companyId: string, userId: string): boolean =>
    viewers.has(companyId) && manages(viewers.get(companyId)!, userId);
  const managed = tasks.filter((task) => isManaged(task.companyId, task.assigneeId));
  const loads = workloads(managed, { companies, projectId }, now);
  const own = members.filter((one) => !one.inherited && isManaged(one.companyId, one.userId));
  // People who have left stay listed for as long as they hold open work.
  const userIds = teamId
    ? own.filter((member) => member.teamId === teamId).map(({ userId }) => userId)
    : [...new Set([...loads.keys(), ...own.map(({ userId }) => userId)])];
  return userIds.map((userId) => ({
    userId,
    name: memberName(userId),
    ...(loads.get(userId) ?? IDLE),
  }));
}
