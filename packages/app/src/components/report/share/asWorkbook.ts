import { countOf, type Figure, figureQuery } from "@nhip/shared/api/report";
import type { Page } from "@nhip/shared/api/sync";
import { queryString } from "@nhip/shared/api/taskQuery";
import type { Task } from "@nhip/shared/records/task";
import { queryOf, type ReportScope } from "@nhip/shared/report/scope";
import type { Cell } from "@nhip/shared/report/workbook";
import { timeIn } from "@nhip/shared/work/clock";
import { countedStatus } from "@nhip/shared/work/held";
import { isDoneLate, isOverdue } from "@nhip/shared/work/rules";
import { dayIn } from "@nhip/shared/work/when";
import { files } from "../../../services/files";
import { api } from "../../../state/session";
import { t as words } from "../../../strings/brief";
import { t } from "../../../strings/report";
import { t as work } from "../../../strings/work";
import { formatCount } from "../../../ui/format";
import type { NamedTask } from "../brief/namedWork";
import { figureTable } from "./figureTable";
import { partsOf, type SharedReport } from "./sharedReport";

const MAX_TASKS = 20_000;
/** The server only lists the tasks, a page at a time. The phone writes the file. */
const PAGE_SIZE = 1000;
const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

async function fetchTasks(scope: ReportScope, figure: Figure): Promise<Task[]> {
  const query = { ...figureQuery(queryOf(scope), figure), sort: "due" as const, limit: PAGE_SIZE };
  const tasks: Task[] = [];
  let cursor: string | undefined;
  do {
    const page = await api().get<Page<Task>>(`/tasks?${queryString({ ...query, cursor })}`);
    tasks.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return tasks;
}

function taskHeader(): string[] {
  return [
    ...(["task", "person", "team", "project"] as const).map((word) => words(word)),
    ...(["company", "status", "punctuality", "start"] as const).map((word) => t(word)),
    words("due"),
    t("dueTime"),
    words("finishedOn"),
    words("reason"),
    t("type"),
    t("kind"),
  ];
}

function taskRow(named: NamedTask, now: number): Cell[] {
  const { task, timeZone } = named;
  const date = (day: string | null): Cell => (day ? { day } : null);
  const status = task.review ?? countedStatus(task, dayIn(now, timeZone), timeZone);
  return [
    task.title,
    named.person,
    named.team,
    named.project,
    named.company,
    work(task.blockedReason ? "blocked" : status),
    isOverdue(task, now, timeZone)
      ? t("overdue")
      : isDoneLate(task, timeZone)
        ? t("doneLate")
        : null,
    date(task.start && dayIn(task.start, timeZone)),
    date(named.due),
    task.due && timeIn(task.due, timeZone),
    date(named.finishedOn),
    named.reason,
    task.type,
    work(task.calendarKind),
  ];
}

export async function sendWorkbook(shared: SharedReport, name: string): Promise<void> {
  const { scope, report } = shared.named;
  const count = countOf(report.total, "all") + report.overdueBefore;
  if (count > MAX_TASKS) {
    throw new Error(t("tooManyTasks", { most: formatCount(MAX_TASKS), tasks: formatCount(count) }));
  }
  const earlier =
    report.overdueBefore > 0 ? await fetchTasks(scope, { measure: "overdueBefore" }) : [];
  const tasks = [...earlier, ...(await fetchTasks(scope, { measure: "all" }))];
  const now = Date.parse(report.generatedAt);
  const namedWork = partsOf(shared, MAX_TASKS).flatMap(({ title, groups, note }) => [
    ...groups.flatMap((group) => group.tasks.map((named) => [title, ...taskRow(named, now)])),
    ...(note ? [[title, note]] : []),
  ]);
  const { workbookBytes } = await import("@nhip/shared/report/workbook");
  const content = workbookBytes([
    { name: t("figuresSheet"), rows: figureTable(shared.named) },
    { name: words("title"), rows: [[t("section"), ...taskHeader()], ...namedWork] },
    {
      name: t("tasksSheet"),
      rows: [taskHeader(), ...tasks.map((task) => taskRow(shared.nameTask(task), now))],
    },
  ]);
  await files.share({ name: `${name}.xlsx`, mimeType: XLSX, content });
}
