import { countOf, type Counts, type Measure } from "@nhip/shared/api/report";
import { deviceDay } from "@nhip/shared/days";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { formatCount, formatDay, formatTime } from "../../ui/format";
import type { NamedReport, NamedRow } from "./namedReport";
import { doneOfText, overdueOfOpenText, percentText } from "./wording";

const MAX_LINES = 10;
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

/** With its full date, since it may be read on another day. */
export function asOfText({ report: { generatedAt } }: NamedReport): string {
  return t("asOf", { time: `${formatTime(generatedAt)}, ${formatDay(deviceDay(generatedAt))}` });
}

function progressText(counts: Counts): string {
  return counts.percent === null ? t("noData") : `${percentText(counts)} (${doneOfText(counts)})`;
}

function listText(title: string, rows: NamedRow[], describe: (row: NamedRow) => string): string {
  if (rows.length === 0) return "";
  const lines = rows.slice(0, MAX_LINES).map((row) => `- ${row.name}: ${describe(row)}`);
  if (rows.length > MAX_LINES) lines.push(t("andMore", { count: rows.length - MAX_LINES }));
  return [title, ...lines].join("\n");
}

export function reportText(named: NamedReport): string {
  const { total, overdueBefore } = named.report;
  return [
    `${panel("report")}\n${named.subject}`,
    [
      `${t("completion")}: ${progressText(total)}`,
      `${t("open")}: ${formatCount(countOf(total, "open"))}`,
      `${t("overdue")}: ${formatCount(total.overdue)}`,
      ...(overdueBefore > 0 ? [`${t("overdueBefore")}: ${formatCount(overdueBefore)}`] : []),
    ].join("\n"),
    listText(
      t("behind"),
      named.people.filter(({ overdue }) => overdue > 0),
      overdueOfOpenText,
    ),
    listText(t("companies"), named.companies.length > 1 ? named.companies : [], progressText),
    listText(t("byProject"), named.projects, progressText),
    asOfText(named),
  ]
    .filter(Boolean)
    .join("\n\n");
}

export function reportTable(named: NamedReport): (string | number | null)[][] {
  const sections: [string, NamedRow[]][] = [
    [t("total"), [{ ...named.report.total, name: named.subject }]],
    [t("company"), named.companies],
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
  ];
}
