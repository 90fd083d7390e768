import type { Company } from "@nhip/shared/api/accounts";
import { countOf, type Counts, type RowKey } from "@nhip/shared/api/report";
import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { rankedByDelay } from "@nhip/shared/report/ranking";
import { companyRecords, memberRecords, useRecords } from "../../state/records";
import type { ScopedReport } from "../../state/report/lastReport";
import { useMe } from "../../state/session";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { joinFacts } from "../../ui/joinFacts";
import { periodText } from "./wording";

export interface NamedRow extends Counts, RowKey {
  name: string;
  /** Its company, where the report covers several. */
  place?: string;
}

/** A report ready to show or share: its rows named and ranked. */
export interface NamedReport extends ScopedReport {
  /** Companies, project and period. */
  subject: string;
  companies: NamedRow[];
  projects: NamedRow[];
  people: NamedRow[];
  types: NamedRow[];
}

export function companiesText(companyIds: string[], companies: readonly Company[]): string {
  if (companyIds.length > 1) return t("allCompanies");
  return companies.find(({ id }) => id === companyIds[0])?.name ?? "";
}

export function useNamedReport(shown: ScopedReport | undefined): NamedReport | undefined {
  const { companies } = useMe();
  const { memberName, projectName } = useNames();
  const members = useRecords(memberRecords).records;
  const projects = useRecords(companyRecords("projects")).records;
  if (!shown) return undefined;

  const { scope, report } = shown;
  const placeOf = (companyId: string | undefined): string | undefined =>
    scope.companyIds.length > 1 && companyId ? companiesText([companyId], companies) : undefined;
  const projectText = (id: string | null): string =>
    id === null || id === NO_PROJECT ? panel("noProject") : (projectName(id) ?? panel("project"));
  const homes = new Map([
    ...members
      .filter(({ inherited }) => !inherited)
      .map(({ userId, companyId }) => [userId, companyId] as const),
    ...projects.map(({ id, companyId }) => [id, companyId] as const),
  ]);

  return {
    ...shown,
    subject: joinFacts(
      companiesText(scope.companyIds, companies),
      scope.projectId && projectText(scope.projectId),
      periodText(scope.period),
      scope.withEvents && t("withEvents"),
    ),
    companies: rankedByDelay(report.byCompany).map((row) => ({
      ...row,
      name: companiesText([row.companyId], companies),
    })),
    projects: rankedByDelay(report.byProject).map((row) => ({
      ...row,
      name: projectText(row.projectId),
      place: placeOf(homes.get(row.projectId ?? "")),
    })),
    people: rankedByDelay(report.byPerson).map((row) => ({
      ...row,
      name: memberName(row.assigneeId),
      place: placeOf(homes.get(row.assigneeId)),
    })),
    types: report.byType
      .map((row) => ({ ...row, name: row.type ?? t("noType") }))
      .sort((a, b) => countOf(b, "all") - countOf(a, "all")),
  };
}
