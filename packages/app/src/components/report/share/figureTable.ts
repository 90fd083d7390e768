import { countOf, type Measure } from "@nhip/shared/api/report";
import { t } from "../../../strings/report";
import type { Named, NamedReport, NamedRow } from "../namedReport";
import { asOfText } from "../wording";

type Row = (string | number | null)[];

const COLUMNS: Measure[] = [
  "all",
  "todo",
  "doing",
  "done",
  "cancelled",
  "overdue",
  "doneOnTime",
  "doneLate",
];

function lateRow(section: string, { name, place }: Named, overdue: number | null): Row {
  const counts = COLUMNS.map((measure) => (measure === "overdue" ? overdue : null));
  return [section, name, place ?? null, ...counts, null];
}

/** Every figure, under one header. */
export function figureTable(named: NamedReport): Row[] {
  const { report, subject, scope } = named;
  const sections: [string, NamedRow[]][] = [
    [t("total"), [{ ...report.total, name: subject }]],
    [t("company"), named.companies],
    [t("byTeam"), named.teams],
    [t("byProject"), named.projects],
    [t("byPerson"), named.people],
    [t("byType"), named.types],
  ];
  return [
    [t("section"), t("name"), t("company"), ...COLUMNS.map((measure) => t(measure)), t("percent")],
    ...sections.flatMap(([section, rows]) =>
      rows.map((row) => [
        section,
        row.name,
        row.place ?? null,
        ...COLUMNS.map((measure) => countOf(row, measure)),
        row.percent ?? t("noData"),
      ]),
    ),
    ...(scope.period ? [lateRow(t("overdueBefore"), { name: subject }, report.overdueBefore)] : []),
    ...named.behind.map((row) => lateRow(t("behind"), row, row.overdue)),
    lateRow(asOfText(report), { name: subject }, null),
  ];
}
