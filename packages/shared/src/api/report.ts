import { z } from "zod";
import { addDays, addMonths, type Day, daysBetween, endOfMonth, startOfMonth } from "../days";
import { day, id, instant } from "../fields";
import { NO_PROJECT, NO_TEAM, REPORT_KINDS, type ReportQuery, type TaskQuery } from "./taskQuery";

export const TREND_DAYS = 366;

const counts = z.object({
  todo: z.int(),
  doing: z.int(),
  done: z.int(),
  cancelled: z.int(),
  overdue: z.int(),
  doneLate: z.int(),
  percent: z.int().nullable(),
});

export const report = z.object({
  total: counts,
  /** One row for each company asked for. The other lists leave out rows that count nothing. */
  byCompany: z.array(counts.extend({ companyId: id })),
  byProject: z.array(counts.extend({ projectId: id.nullable() })),
  byTeam: z.array(counts.extend({ teamId: id.nullable() })),
  byPerson: z.array(counts.extend({ assigneeId: id })),
  /** `byPerson`, with a row for each company in which the person has work. */
  byMember: z.array(counts.extend({ companyId: id, assigneeId: id })),
  byType: z.array(counts.extend({ type: z.string().nullable() })),
  /** Tasks by the day on which they were completed, over `trendRange`. Empty days are left out. */
  trend: z.array(z.object({ day, done: z.int() })),
  trendRange: z.object({ from: day, to: day }),
  /** The period before; null unless the range has both ends. */
  previous: z.object({ from: day, to: day, total: counts }).nullable(),
  /** Overdue work whose day lies before the range. */
  overdueBefore: z.int(),
  /** Who has overdue work now, whenever it was due. */
  behind: z.array(z.object({ companyId: id, assigneeId: id, overdue: z.int() })),
  generatedAt: instant,
});

export type Counts = z.output<typeof counts>;
export type Report = z.output<typeof report>;

/** Whole months compare with as many months before; any other range with as many days. */
export function periodBefore(from: Day, to: Day): { from: Day; to: Day } {
  const days = daysBetween(from, to) + 1;
  const isWholeMonths = from === startOfMonth(from) && to === endOfMonth(to);
  return {
    from: isWholeMonths ? addMonths(from, -Math.round(days / 30.436875)) : addDays(from, -days),
    to: addDays(from, -1),
  };
}

const MEASURES = {
  all: {},
  /** What the percentage divides by. */
  counted: { status: ["todo", "doing", "done"] },
  open: { status: ["todo", "doing"] },
  todo: { status: ["todo"] },
  doing: { status: ["doing"] },
  done: { status: ["done"] },
  cancelled: { status: ["cancelled"] },
  overdue: { overdue: true },
  doneLate: { doneLate: true },
  doneOnTime: { status: ["done"], doneLate: false },
} satisfies Record<string, Partial<TaskQuery>>;

export type Measure = keyof typeof MEASURES;
export const MEASURE_NAMES = Object.keys(MEASURES) as Measure[];

export function countOf(row: Counts, measure: Measure): number {
  const open = row.todo + row.doing;
  if (measure === "open") return open;
  if (measure === "counted") return open + row.done;
  if (measure === "all") return open + row.done + row.cancelled;
  return measure === "doneOnTime" ? row.done - row.doneLate : row[measure];
}

/** Any row of a report will do. */
export interface RowKey {
  companyId?: string;
  projectId?: string | null;
  teamId?: string | null;
  assigneeId?: string;
  type?: string | null;
}

export type Figure =
  | { measure: Measure; row?: RowKey; period?: "previous" }
  | { measure: "overdueBefore" }
  | { measure: "overdueNow"; row?: RowKey }
  /** One day of the trend, or several added up. */
  | { measure: "completed"; from: Day; to: Day };

/** The `GET /tasks` query that lists exactly the tasks that a figure counts. */
export function figureQuery(query: ReportQuery, figure: Figure): TaskQuery {
  const { from, to, ...rest } = query;
  const scope = { ...rest, kinds: query.kinds ?? REPORT_KINDS };
  if (figure.measure === "completed") {
    return { ...scope, completedFrom: figure.from, completedTo: figure.to };
  }
  if (figure.measure === "overdueBefore") {
    return { ...scope, overdue: true, to: from ? addDays(from, -1) : "0001-01-01" };
  }
  if (figure.measure === "overdueNow") {
    return figureQuery(rest, { measure: "overdue", row: figure.row });
  }
  const { companyId, projectId, teamId, assigneeId, type } = figure.row ?? {};
  return {
    ...scope,
    ...(figure.period === "previous" && from && to ? periodBefore(from, to) : { from, to }),
    ...(companyId && { companyId: [companyId] }),
    ...(projectId !== undefined && { projectId: projectId ?? NO_PROJECT }),
    ...(teamId !== undefined && { teamId: teamId ?? NO_TEAM }),
    ...(assigneeId && { assigneeId }),
    ...(type === null ? { noType: true } : type && { type }),
    ...MEASURES[figure.measure],
  };
}
