import { useValue } from "@legendapp/state/react";
import type { CalendarKind } from "@nhip/shared/records/task";
import type { Scope } from "@nhip/shared/work/scope";
import { workFilter$ } from "./filter";

export function useScope(companyId: string, kinds?: readonly CalendarKind[]): Scope {
  const projectId = useValue(workFilter$.projectId) ?? undefined;
  const assigneeId = useValue(workFilter$.assigneeId) ?? undefined;
  return { companyId: [companyId], projectId, assigneeId, kinds };
}
