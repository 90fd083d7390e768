import type { Report } from "@nhip/shared/api/report";
import { type Affiliations, isLeader, manages, viewerOf } from "@nhip/shared/records/viewer";
import type { ReportScope } from "@nhip/shared/report/scope";
import { showError } from "../../services/toast";
import { localValue } from "../records";
import { currentMe, session$ } from "../session";

/** A report with what it was asked about, so that its figures open the right tasks. */
export interface ScopedReport {
  scope: ReportScope;
  report: Report;
}

export const lastReport = localValue<ScopedReport | null>("lastReport.v1", null);

/** A report that an earlier release saved knows nothing of departments, or of whose company is whose. */
export function withEveryList({ scope, report }: ScopedReport): ScopedReport {
  const companyId = scope.companyIds.length === 1 ? (scope.companyIds[0] as string) : "";
  const byMember = report.byPerson.map((row) => ({ ...row, companyId }));
  const behind = byMember.filter(({ overdue }) => overdue > 0);
  return { scope, report: Object.assign({ byTeam: [], byMember, behind }, report) };
}

/** A department head keeps only a report of their own team. */
export function mayRead({ scope, report }: ScopedReport, me: Affiliations): boolean {
  const viewers = scope.companyIds.map((id) => viewerOf(me, id));
  const isManaged = (userId: string): boolean => viewers.some((viewer) => manages(viewer, userId));
  return (
    viewers.every(isLeader) &&
    [...report.byPerson, ...(report.behind ?? [])].every((row) => isManaged(row.assigneeId))
  );
}

/** Erases the saved report once the user no longer manages its companies. Returns the way to stop. */
export function guardLastReport(): () => void {
  async function check(): Promise<void> {
    const saved = await lastReport.read();
    if (saved && session$.me.peek() && !mayRead(saved, currentMe())) await lastReport.set(null);
  }
  return session$.me.onChange(() => void check().catch(showError), { initial: true });
}
