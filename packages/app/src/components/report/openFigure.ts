import { type Figure, figureQuery, type Measure } from "@nhip/shared/api/report";
import { queryOf, type ReportScope } from "@nhip/shared/report/scope";
import { router } from "expo-router";
import { t } from "../../strings/report";
import { fullName, type NamedReport, type NamedRow } from "./namedReport";
import { periodText } from "./wording";

export function openFigure(scope: ReportScope, figure: Figure, subtitle: string): void {
  const query = JSON.stringify(figureQuery(queryOf(scope), figure));
  router.push({ pathname: "/report/tasks", params: { query, title: t(figure.measure), subtitle } });
}

/** Opens a figure of one row, or of the total. */
export function openMeasure(
  { scope, subject }: NamedReport,
  measure: Measure,
  row?: NamedRow,
): void {
  openFigure(
    scope,
    { measure, row },
    row ? `${fullName(row)} · ${periodText(scope.period)}` : subject,
  );
}
