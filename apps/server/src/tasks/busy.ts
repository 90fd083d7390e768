import { type BusyReply, busyReply } from "@nhip/shared/api/busy";
import { daysBetween } from "@nhip/shared/days";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { viewerOf } from "@nhip/shared/records/viewer";
import { BUSY_DAYS, busyTimes } from "@nhip/shared/work/busy";
import { boundedDay } from "@nhip/shared/work/when";
import { sql, type SqlBool } from "kysely";
import { requireRole } from "../accounts/caller";
import { holdsRole } from "../accounts/memberships";
import type { Session } from "../db/driver";
import { hasId, recordsBy } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import { companyQuery } from "../http/params";
import { invalid } from "../http/refusal";
import { route } from "../http/route";
import { parseRecord } from "../records/storedJson";
import { dayNumber } from "./columns";

const STEP = 25;

interface Range {
  companyId: string;
  from: number;
  to: number;
}

const eventsIn = statement((db, p: Placeholders<Range>, dialect) =>
  db
    .selectFrom(recordsBy({ index: "tasks_calendar" }, dialect))
    .select("json")
    .where(hasId("companyId", [p.companyId], dialect))
    .where("finalDay", ">=", p.from)
    .where("firstDay", "<=", p.to)
    .where(sql<SqlBool>`kind in ('meeting', 'trip')`),
);

/** Lets other requests through between steps. */
async function* stepsOfEvents(session: Session, range: Range): AsyncGenerator<Task[]> {
  const rows = await eventsIn(session, range);
  for (let at = 0; at < rows.length; at += STEP, await new Promise(setImmediate)) {
    yield rows.slice(at, at + STEP).map(({ json }) => parseRecord<Task>("tasks", json!));
  }
}

export const busyRoute = route({
  method: "GET",
  path: "/busy",
  summary: "When a company's members are in meetings or on trips that the caller may not read",
  query: companyQuery.extend({ from: boundedDay, to: boundedDay }),
  reply: busyReply,
  async handle({ db, caller, query }): Promise<BusyReply> {
    requireRole(caller, query.companyId);
    const days = daysBetween(query.from, query.to) + 1;
    if (days < 1 || days > BUSY_DAYS) {
      throw invalid("to", {
        en: `Ask for 1 to ${BUSY_DAYS} days`,
        vi: `Chỉ xem được từ 1 đến ${BUSY_DAYS} ngày`,
      });
    }
    const range = { from: dayNumber(query.from), to: dayNumber(query.to) };
    const isColleague = new Map<string, boolean>();
    const items: BusyReply["items"] = [];
    // Someone who works in two companies of the group is taken by either's meetings.
    for (const { id: companyId, timeZone } of caller.companies) {
      const viewer = viewerOf(caller, companyId);
      for await (const events of stepsOfEvents(db, { companyId, ...range })) {
        const unread = events.filter((task) => !can(viewer, "read", "tasks", task));
        for (const busy of busyTimes(unread, query, () => timeZone)) {
          for (const userId of busy.userIds.filter((one) => !isColleague.has(one))) {
            isColleague.set(userId, await holdsRole(db, { companyId: query.companyId, userId }));
          }
          const [start, end] = [busy.from, busy.until].map((time) => new Date(time).toISOString());
          // One item for each person, so that none tells who meets whom.
          for (const userId of busy.userIds.filter((one) => isColleague.get(one))) {
            items.push({ userId, start: start!, end: end! });
          }
        }
      }
    }
    const keyOf = (item: BusyReply["items"][number]): string => item.userId + item.start;
    return { items: items.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)) };
  },
});
