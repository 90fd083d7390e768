import { t as words } from "../../../strings/brief";
import { t } from "../../../strings/report";
import { t as panel } from "../../../strings/reportPanel";
import { formatCount, formatDay } from "../../../ui/format";
import { joinFacts } from "../../../ui/joinFacts";
import type { Grouping, NamedTask } from "../brief/namedWork";
import { fullName, type Named } from "../namedReport";
import { asOfText, progressText } from "../wording";
import { mainFigures, partsOf, type SharedReport } from "./sharedReport";

const MAX_ROWS = 10;
const MAX_TASKS = 20;

function listText<Row extends Named>(
  title: string,
  rows: Row[],
  describe: (row: Row) => string,
): string {
  if (rows.length === 0) return "";
  const lines = rows.slice(0, MAX_ROWS).map((row) => `- ${fullName(row)}: ${describe(row)}`);
  if (rows.length > MAX_ROWS) lines.push(t("andMore", { count: rows.length - MAX_ROWS }));
  return [title, ...lines].join("\n");
}

function taskLine(
  { task, person, due, finishedOn, reason }: NamedTask,
  grouping: Grouping,
  year: string,
): string {
  const day = finishedOn ?? due;
  const facts = joinFacts(
    task.title,
    grouping !== "person" && person,
    day &&
      words(finishedOn ? "doneOn" : "dueOn", {
        day: formatDay(day, day.startsWith(year) ? "short" : "full"),
      }),
    reason && `“${reason}”`,
  );
  return `- ${facts.replace(/\s+/g, " ")}`;
}

export function reportText(shared: SharedReport): string {
  const { named, brief, grouping } = shared;
  const year = brief.ranges.next.from.slice(0, 4);
  const parts = partsOf(shared, MAX_TASKS).filter(({ groups, note }) => groups.length > 0 || note);
  return [
    `${panel("report")}\n${named.subject}`,
    mainFigures(named)
      .map(({ label, figure, hint }) => `${label}: ${figure}${hint ? ` (${hint})` : ""}`)
      .join("\n"),
    listText(t("behind"), named.behind, ({ overdue }) =>
      panel("overdueCount", { overdue: formatCount(overdue) }),
    ),
    listText(t("companies"), named.companies.length > 1 ? named.companies : [], progressText),
    listText(t("byTeam"), grouping === "team" ? named.teams : [], progressText),
    listText(t("byProject"), named.projects, progressText),
    ...parts.map(({ title, groups, note }) =>
      [
        title.toUpperCase(),
        ...groups.flatMap((group) => [
          group.title,
          ...group.tasks.map((task) => taskLine(task, grouping, year)),
        ]),
        note,
      ]
        .filter(Boolean)
        .join("\n"),
    ),
    asOfText(named.report),
  ]
    .filter(Boolean)
    .join("\n\n");
}
