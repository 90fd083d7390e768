import { countOf } from "@nhip/shared/api/report";
import { type PrintedTable, printoutHtml } from "@nhip/shared/report/printout";
import { sharePdf } from "../../../services/sharePdf";
import { currentLocale } from "../../../state/preferences";
import { t as words } from "../../../strings/brief";
import { t } from "../../../strings/report";
import { t as panel } from "../../../strings/reportPanel";
import { formatDay } from "../../../ui/format";
import { fullName, type NamedRow } from "../namedReport";
import { asOfText, percentText } from "../wording";
import { mainFigures, partsOf, type SharedPart, type SharedReport } from "./sharedReport";

const MAX_TASKS = 300;
const MEASURES = ["done", "open", "overdue"] as const;

function figures(title: string, rows: NamedRow[]): PrintedTable {
  return {
    title,
    header: [t("name"), ...MEASURES.map((measure) => t(measure)), t("percent")],
    rows: rows.map((row) => [
      fullName(row),
      ...MEASURES.map((measure) => countOf(row, measure)),
      row.percent ?? percentText(row),
    ]),
  };
}

function work(
  { part, title, groups, note }: SharedPart,
  other: "person" | "project",
): PrintedTable {
  const hasReasons = groups.some(({ tasks }) => tasks.some(({ reason }) => reason));
  const header = [words("task"), words(other), words(part === "finished" ? "finishedOn" : "due")];
  return {
    title,
    note,
    header: hasReasons ? [...header, words("reason")] : header,
    rows: groups.flatMap((group) => [
      [group.title],
      ...group.tasks.map((named) => {
        const day = named.finishedOn ?? named.due;
        const cells = [named.task.title, named[other] ?? "", day ? formatDay(day) : ""];
        return hasReasons ? [...cells, named.reason ?? ""] : cells;
      }),
    ]),
  };
}

export function sendPdf(shared: SharedReport, name: string): Promise<void> {
  const { named, grouping } = shared;
  const tables: PrintedTable[] = [
    {
      title: t("behind"),
      header: [t("name"), t("overdueNow")],
      rows: named.behind.map((row) => [fullName(row), row.overdue]),
    },
    figures(t("companies"), named.companies.length > 1 ? named.companies : []),
    figures(t("byTeam"), named.teams),
    ...partsOf(shared, MAX_TASKS).map((part) =>
      work(part, grouping === "person" ? "project" : "person"),
    ),
    figures(t("byProject"), named.projects),
    figures(t("byPerson"), named.people),
  ];
  const html = printoutHtml({
    language: currentLocale(),
    title: panel("report"),
    subtitle: `${named.subject} · ${asOfText(named.report)}`,
    tiles: mainFigures(named),
    tables: tables.filter(({ rows, note }) => rows.length > 0 || note),
    footer: t("method"),
  });
  return sharePdf(html, name);
}
