import type { Company } from "@nhip/shared/api/accounts";
import { countOf, type Counts, type Report, type RowKey } from "@nhip/shared/api/report";
import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { viewerOf } from "@nhip/shared/records/viewer";
import { ranked } from "@nhip/shared/report/ranking";
import { heaviestFirst, mostBehindFirst } from "@nhip/shared/report/workload";
import { companyRecords, useRecords } from "../../state/records";
import type { ScopedReport } from "../../state/report/lastReport";
import { useTeams } from "../../state/report/useTeams";
import { useMe } from "../../state/session";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { joinFacts } from "../../ui/joinFacts";
import { periodText } from "./wording";

export interface Named {
  name: string;
  /** Its company, where the report covers several. */
  place?: string;
}

export interface NamedRow extends Named, Counts, RowKey {}

/** A report ready to show or share: its rows named and ranked. */
export interface NamedReport extends ScopedReport {
  /** Companies, project and period. */
  subject: string;
  companies: NamedRow[];
  projects: NamedRow[];
  /** Empty where nobody is in a department. */
  teams: NamedRow[];
  people: NamedRow[];
  behind: (Named & Report["behind"][number])[];
  types: NamedRow[];
}

export function companiesText(companyIds: string[], companies: readonly Company[]): string {
  if (companyIds.length > 1) return t("allCompanies");
  return companies.find(({ id }) => id === companyIds[0])?.name ?? "";
}

/** Names what a report covers. A department head's figures must not pass for the company's. */
export function useCoverageText(): (companyIds: string[]) => string {
  const me = useMe();
  const { teamName } = useTeams();
  return (companyIds) => {
    const department = companyIds.length === 1 && viewerOf(me, companyIds[0]!).department;
    return joinFacts(
      companiesText(companyIds, me.companies),
      department && (teamName(department.teamId) ?? t("noTeam")),
    );
  };
}

/** The name, with its company where the report covers several. */
export function fullName({ name, place }: Named): string {
  return place ? `${name} (${place})` : name;
}

export function useNamedReport(shown: ScopedReport | undefined): NamedReport | undefined {
  const me = useMe();
  const { companies } = me;
  const { memberName, projectName } = useNames();
  const { teamName } = useTeams();
  const coverageText = useCoverageText();
  const teams = useRecords(companyRecords("teams")).records;
  const projects = useRecords(companyRecords("projects")).records;
  if (!shown) return undefined;

  const { scope, report } = shown;
  const placeOf = (companyId: string | undefined): string | undefined =>
    scope.companyIds.length > 1 && companyId ? companiesText([companyId], companies) : undefined;
  const homes = new Map([...teams, ...projects].map(({ id, companyId }) => [id, companyId]));
  const project = (id: string | null): Named => ({
    name:
      id === null || id === NO_PROJECT ? panel("noProject") : (projectName(id) ?? panel("project")),
    place: placeOf(homes.get(id ?? "")),
  });
  const team = (id: string | null): Named => ({
    name: teamName(id) ?? t("noTeam"),
    place: placeOf(homes.get(id ?? "")),
  });
  const person = (row: { companyId: string; assigneeId: string }): Named => ({
    name: memberName(row.assigneeId),
    place: placeOf(row.companyId),
  });
  const isOwnTeam = scope.companyIds.length === 1 && viewerOf(me, scope.companyIds[0]!).department;
  // A project or department is one company's, and the others have nothing to say of it.
  const isNarrowed = Boolean(scope.projectId ?? scope.teamId);
  const byCompany = report.byCompany.filter((row) => !isNarrowed || countOf(row, "all") > 0);

  return {
    ...shown,
    subject: joinFacts(
      coverageText(scope.companyIds),
      scope.teamId && !isOwnTeam && fullName(team(scope.teamId)),
      scope.projectId && fullName(project(scope.projectId)),
      periodText(scope.period),
      scope.withEvents && t("withEvents"),
    ),
    companies: ranked(byCompany, mostBehindFirst).map((row) => ({
      ...row,
      name: coverageText([row.companyId]),
    })),
    projects: ranked(report.byProject, mostBehindFirst).map((row) => ({
      ...row,
      ...project(row.projectId),
    })),
    teams: report.byTeam.some(({ teamId }) => teamId)
      ? ranked(report.byTeam, mostBehindFirst).map((row) => ({ ...row, ...team(row.teamId) }))
      : [],
    people: ranked(report.byMember, heaviestFirst).map((row) => ({ ...row, ...person(row) })),
    behind: report.behind
      .map((row) => ({ ...row, ...person(row) }))
      .sort((a, b) => b.overdue - a.overdue),
    types: report.byType
      .map((row) => ({ ...row, name: row.type ?? t("noType") }))
      .sort((a, b) => countOf(b, "all") - countOf(a, "all")),
  };
}
