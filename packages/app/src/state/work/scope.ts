import { useValue } from "@legendapp/state/react";
import type { CalendarKind } from "@nhip/shared/records/task";
import type { TaskFilter } from "@nhip/shared/work/taskFilter";
import { workFilter$ } from "./filter";

export function useScope(companyId: string, kinds?: readonly CalendarKind[]): TaskFilter {
  const projectId = useValue(workFilter$.projectId) ?? undefined;
  const assigneeId = useValue(workFilter$.assigneeId) ?? undefined;
  return { companyId: [companyId], projectId, assigneeId, kinds };
}
