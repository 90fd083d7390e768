import { type Counts, periodBefore, type Report, TREND_DAYS } from "@nhip/shared/api/report";
import { NO_TEAM, REPORT_KINDS, type ReportQuery } from "@nhip/shared/api/taskQuery";
import { addDays, type Day, daysBetween } from "@nhip/shared/days";
import { percentDone } from "@nhip/shared/work/rules";
import { dayNumber } from "../tasks/columns";
import { type FactTable, FLAGGED, SLOTS } from "./factTable";
import { EARLIEST, LATEST, tally } from "./tally";

type Slots = number[];
type Rows = Map<string | null, Slots>;

function noSlots(): Slots {
  return [0, 0, 0, 0, 0, 0, 0];
}

function addTo(sum: Slots, counts: ArrayLike<number>, offset = 0): void {
  for (let slot = 0; slot < SLOTS; slot++) sum[slot]! += counts[offset + slot]!;
}

function addRows(rows: Rows, keys: (string | null)[], counts: Int32Array): void {
  keys.forEach((key, index) => {
    let sum = rows.get(key);
    if (!sum) rows.set(key, (sum = noSlots()));
    addTo(sum, counts, index * SLOTS);
  });
}

function countsOf(slots: Slots): Counts {
  const all = (status: number): number => slots[status]! + slots[FLAGGED + status]!;
  const counts: Counts = {
    todo: all(0),
    doing: all(1),
    done: all(2),
    cancelled: slots[3]!,
    overdue: slots[FLAGGED]! + slots[FLAGGED + 1]!,
    doneLate: slots[FLAGGED + 2]!,
    percent: null,
  };
  counts.percent = percentDone(counts);
  return counts;
}

function listRows<Name>(rows: Rows, nameOf: (key: string | null) => Name): (Counts & Name)[] {
  const listed = [];
  for (const [key, slots] of rows) {
    if (slots.some(Boolean)) listed.push(Object.assign(countsOf(slots), nameOf(key)));
  }
  return listed;
}

const dayNames = new Map<number, Day>();

/** Remembered, since writing a year of dates costs more than counting a project. */
function dayOf(epochDay: number): Day {
  return dayNames.getOrInsertComputed(epochDay, () => addDays("1970-01-01", epochDay));
}

function listTrend(counts: Int32Array, firstDay: number): Report["trend"] {
  const listed: Report["trend"] = [];
  counts.forEach((done, offset) => {
    if (done > 0) listed.push({ day: dayOf(firstDay + offset), done });
  });
  return listed;
}

const FIRST_DAY = "0000-01-01";

function previousRangeOf({ from, to }: ReportQuery): { from: Day; to: Day } | undefined {
  const range = from && to ? periodBefore(from, to) : undefined;
  return range && range.from >= FIRST_DAY ? range : undefined;
}

/** The range itself, if it is at most a year. An open or longer one shows its latest year so far. */
function trendRangeOf({ from, to }: ReportQuery, today: Day): { from: Day; to: Day } {
  if (from && to && daysBetween(from, to) < TREND_DAYS) return { from, to };
  const end = [to ?? today, today].sort()[0]!;
  if (from && from > end) return { from, to: from };
  return { from: [from ?? FIRST_DAY, addDays(end, 1 - TREND_DAYS)].sort()[1]!, to: end };
}

export interface CompanyFacts {
  table: FactTable;
  /** By user id. */
  teams: Map<string, string>;
  /** Whether the caller's report counts this person's tasks. */
  isManaged(userId: string): boolean;
}

/** `sources` are in the order of `query.companyId`. Companies combine by adding their counts. */
export function progressReport(
  query: ReportQuery,
  sources: CompanyFacts[],
  now: number,
  today: Day,
): Report {
  const { from, to } = query;
  const before = previousRangeOf(query);
  const trendRange = trendRangeOf(query, today);
  const scope = {
    ...query,
    kinds: query.kinds ?? REPORT_KINDS,
    from: from ? dayNumber(from) : EARLIEST,
    to: to ? dayNumber(to) : LATEST,
    previousFrom: before ? dayNumber(before.from) : LATEST,
    trendFrom: dayNumber(trendRange.from),
    trendTo: dayNumber(trendRange.to),
    now,
  };

  const [projects, people, types]: [Rows, Rows, Rows] = [new Map(), new Map(), new Map()];
  const departments: Rows = new Map();
  const [total, previous] = [noSlots(), noSlots()];
  const trend = new Int32Array(TREND_DAYS);
  const byMember: Report["byMember"] = [];
  const behind: Report["behind"] = [];
  let overdueBefore = 0;
  const byCompany = sources.map(({ table, teams, isManaged }, index) => {
    const teamIds = table.people.values.map((userId) => teams.get(userId!) ?? null);
    const isCounted = Uint8Array.from(table.people.values, (userId, person) =>
      Number(
        isManaged(userId!) && (!query.teamId || query.teamId === (teamIds[person] ?? NO_TEAM)),
      ),
    );
    const tallies = tally(table, scope, isCounted);
    addRows(departments, teamIds, tallies.byPerson);
    addRows(projects, table.projects.values, tallies.byProject);
    addRows(people, table.people.values, tallies.byPerson);
    addRows(types, table.types.values, tallies.byType);
    addTo(previous, tallies.previous);
    tallies.trend.forEach((done, offset) => (trend[offset]! += done));
    overdueBefore += tallies.overdueBefore;
    const companyId = query.companyId[index]!;
    table.people.values.forEach((userId, person) => {
      const [assigneeId, slots, overdue] = [userId!, noSlots(), tallies.overdueNow[person]!];
      addTo(slots, tallies.byPerson, person * SLOTS);
      if (slots.some(Boolean))
        byMember.push(Object.assign(countsOf(slots), { companyId, assigneeId }));
      if (overdue > 0) behind.push({ companyId, assigneeId, overdue });
    });
    const own = noSlots();
    for (let at = 0; at < tallies.byType.length; at += SLOTS) addTo(own, tallies.byType, at);
    addTo(total, own);
    return { ...countsOf(own), companyId };
  });

  return {
    total: countsOf(total),
    byCompany,
    byProject: listRows(projects, (projectId) => ({ projectId })),
    byTeam: listRows(departments, (teamId) => ({ teamId })),
    byPerson: listRows(people, (userId) => ({ assigneeId: userId! })),
    byMember,
    byType: listRows(types, (type) => ({ type })),
    trend: listTrend(trend, scope.trendFrom),
    trendRange,
    previous: before ? { ...before, total: countsOf(previous) } : null,
    overdueBefore,
    behind,
    generatedAt: new Date(now).toISOString(),
  };
}
