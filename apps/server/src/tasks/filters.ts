import { LIMITS } from "@nhip/shared/api/limits";
import { NO_PROJECT, NO_TEAM } from "@nhip/shared/api/taskQuery";
import { day, id, optionalText, text } from "@nhip/shared/fields";
import { CALENDAR_KINDS, TASK_STATUSES, type TaskStatus } from "@nhip/shared/records/task";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import { type Expression, sql, type SqlBool } from "kysely";
import { z } from "zod";
import type { Placeholder, Placeholders } from "../db/statement";
import { flag, ids, listOf, pageQuery } from "../http/params";
import type { Conditions } from "../records/list";
import { dayNumber } from "./columns";

export const reportQuery = z.object({
  companyId: ids,
  projectId: z.union([id, z.literal(NO_PROJECT)]).optional(),
  teamId: z.union([id, z.literal(NO_TEAM)]).optional(),
  from: day.optional(),
  to: day.optional(),
  kinds: listOf(CALENDAR_KINDS).optional(),
  type: text(100).optional(),
});

export const taskQuery = reportQuery.extend({
  ...pageQuery.shape,
  assigneeId: id.optional(),
  status: listOf(TASK_STATUSES).optional(),
  noType: flag.optional(),
  overdue: flag.optional(),
  doneLate: flag.optional(),
  completedFrom: day.optional(),
  completedTo: day.optional(),
  occursFrom: day.optional(),
  occursTo: day.optional(),
  q: optionalText(LIMITS.searchText).optional(),
  sort: z.literal("due").optional(),
});

export type ParsedTaskQuery = z.output<typeof taskQuery>;

function isHeldBy(members: Expression<SqlBool>): Expression<SqlBool> {
  return sql`(records."companyId", records."assigneeId") in
    (select "companyId", "userId" from memberships where ${members})`;
}

export function isHeldInTeam(teamId: Placeholder<string>): Expression<SqlBool> {
  return isHeldBy(sql`"teamId" = ${teamId}`);
}

/** As in `countedStatus`. Of open tasks, only a meeting or trip that ends has a `closedAt`. */
export function isOver(now: Placeholder<number> | number): Expression<SqlBool> {
  return sql`("closedAt" is not null and "closedAt" <= ${now})`;
}

/** Each filter is a condition with at most one parameter. */
const FILTERS = {
  projectId: (eb, value) => eb("projectId", "=", value),
  noProject: (eb) => eb("projectId", "is", null),
  teamId: (_eb, value) => isHeldInTeam(value),
  noTeam: (eb) => eb.not(isHeldBy(sql`"teamId" is not null`)),
  assigneeId: (eb, value) => eb("assigneeId", "=", value),
  type: (eb, value) => eb("taskType", "=", value),
  noType: (eb) => eb("taskType", "is", null),
  from: (eb, value) => eb("reportDay", ">=", value),
  to: (eb, value) => eb("reportDay", "<=", value),
  completedFrom: (eb, value) => eb("doneDay", ">=", value),
  completedTo: (eb, value) => eb("doneDay", "<=", value),
  occursFrom: (eb, value) => eb("finalDay", ">=", value),
  occursTo: (eb, value) => eb("firstDay", "<=", value),
  doneLate: (eb, value) => eb("doneLate", "=", value),
  overdue: (eb, now) => eb("overdueFrom", "<=", now),
  notOverdue: (eb, now) => eb("overdueFrom", "is", null).or("overdueFrom", ">", now),
} satisfies Record<string, (eb: Conditions, value: never) => Expression<SqlBool>>;

export type FilterValues = Partial<Record<keyof typeof FILTERS, string | number>> & { now: number };

/** What decides the text of the SQL. */
export interface FilterShape extends Pick<ParsedTaskQuery, "status" | "kinds"> {
  used: (keyof typeof FILTERS)[];
  /** The statuses asked for, if meetings and trips that are over make them differ from `status`. */
  counted?: TaskStatus[];
}

const OPEN_STATUSES = TASK_STATUSES.filter((status) => isOpen({ status }));
const DONE: TaskStatus[] = ["done"];

export function filtersOf(query: ParsedTaskQuery, now: number): [FilterShape, FilterValues] {
  const values: Omit<FilterValues, "now"> = {};
  if (query.projectId === NO_PROJECT) values.noProject = 1;
  else if (query.projectId) values.projectId = query.projectId;
  if (query.teamId === NO_TEAM) values.noTeam = 1;
  else if (query.teamId) values.teamId = query.teamId;
  if (query.assigneeId) values.assigneeId = query.assigneeId;
  if (query.type) values.type = query.type;
  if (query.noType) values.noType = 1;
  if (query.doneLate !== undefined) values.doneLate = Number(query.doneLate);
  if (query.overdue !== undefined) values[query.overdue ? "overdue" : "notOverdue"] = now;
  for (const name of [
    "from",
    "to",
    "completedFrom",
    "completedTo",
    "occursFrom",
    "occursTo",
  ] as const) {
    if (query[name]) values[name] = dayNumber(query[name]);
  }
  const used = Object.keys(values) as FilterShape["used"];
  // Naming the statuses and kinds that can match lets an index skip the rest.
  const implied = query.overdue ? OPEN_STATUSES : query.doneLate ? DONE : undefined;
  const kinds = query.kinds ?? (query.occursFrom ? [...CALENDAR_KINDS] : undefined);
  const hasEvents = kinds?.some((calendarKind) => isEvent({ calendarKind })) ?? true;
  const counted = hasEvents ? query.status : undefined;
  const status = counted?.includes("done")
    ? [...new Set([...counted, ...OPEN_STATUSES])]
    : (query.status ?? implied);
  return [
    { used, status, counted, kinds },
    { ...values, now },
  ];
}

export function conditionsOf(
  eb: Conditions,
  { used, status, counted, kinds }: FilterShape,
  values: Placeholders<FilterValues>,
): Expression<SqlBool>[] {
  const literals = <T>(list: T[]): Expression<T>[] => list.map((value) => sql.lit(value));
  const countedStatus = sql`case when status in ('todo', 'doing') and ${isOver(values.now)}
    then 'done' else status end`;
  return [
    ...(counted ? [eb(countedStatus, "in", literals(counted))] : []),
    ...used.map((name) => FILTERS[name](eb, values[name] as never)),
    ...(status ? [eb("status", "in", literals(status))] : []),
    ...(kinds ? [eb("kind", "in", literals(kinds))] : []),
  ];
}
