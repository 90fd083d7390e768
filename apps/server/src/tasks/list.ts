import { DAY_MS } from "@nhip/shared/days";
import { isManager, type Viewer } from "@nhip/shared/records/viewer";
import { requireRole } from "../accounts/caller";
import type { Session } from "../db/driver";
import type { Call } from "../http/route";
import { pageJson, type Position, positionOf } from "../records/list";
import { wholeRows } from "../records/storedJson";
import { NEVER, UNDATED } from "./columns";
import { filtersOf, type FilterValues, type ParsedTaskQuery } from "./filters";
import { seesOthers, selectTasks, type Shape, type Spans, type TaskRow } from "./listSql";
import { searchPasses } from "./search";
import { indexBacklog, isCommon } from "./searchIndex";

/** No zone's day starts or ends further than this from UTC's. */
const ZONE_MS = 14 * 3_600_000;

/** Narrows a range of days, and being overdue, to stretches of `dueOrder` after the cursor. */
function spansOf({ from, to, overdue }: FilterValues, [, after, afterN]: Position): Spans {
  const first = from === undefined ? -UNDATED / 2 : Number(from) * DAY_MS - ZONE_MS;
  const last = to === undefined ? UNDATED / 2 : (Number(to) + 1) * DAY_MS + ZONE_MS;
  const hasRange = from !== undefined || to !== undefined;
  const latest = Number(overdue ?? NEVER);
  return {
    after0: Math.max(first, after),
    afterN0: after < first ? 0 : afterN,
    until0: Math.min(hasRange ? Math.min(last, UNDATED / 2) : NEVER, latest),
    after1: Math.max(UNDATED + first, after),
    afterN1: after < UNDATED + first ? 0 : afterN,
    until1: Math.min(UNDATED + last, latest),
  };
}

async function frequencyOf(
  session: Session,
  pass: string | undefined,
  byDue: boolean,
): Promise<Shape["words"]> {
  if (pass === undefined) return undefined;
  // FTS5 gives its newest matches first, and is as quick with either kind.
  if (session.dialect === "sqlite" && !byDue) return "common";
  return (await isCommon(session, pass)) ? "common" : "rare";
}

function sightOf(viewer: Viewer): Shape["sights"][number] {
  if (isManager(viewer)) return "company";
  return viewer.department?.teamId ? "team" : "own";
}

export async function listTasks(call: Call<unknown, ParsedTaskQuery>): Promise<Buffer> {
  const { db, caller, query, now } = call;
  const userId = caller.user.id;
  const viewers = query.companyId.map((companyId) => requireRole(caller, companyId));
  const sights = viewers.map(sightOf);
  const [filters, values] = filtersOf(query, now);
  const readerId = seesOthers({ sights }) ? undefined : userId;
  const passes = query.q ? searchPasses(query.q, db.dialect, readerId) : [];
  const byDue = query.sort === "due";
  if (passes.length > 0 && caller.revision.unindexed !== null) await indexBacklog(db);

  const start: Position = [0, -NEVER, byDue ? 0 : NEVER];
  const position = positionOf(query.cursor) ?? start;
  const companies = Object.fromEntries(
    viewers.flatMap(({ department }, index) => [
      [`company${index}`, query.companyId[index]],
      [`team${index}`, department?.teamId],
    ]),
  );
  let rows: (TaskRow & { pass?: number })[] = [];
  for (let pass = position[0]; pass < (passes.length || 1) && rows.length <= query.limit; pass++) {
    const after = pass === position[0] ? position : start;
    const words = await frequencyOf(db, passes[pass], byDue);
    const found = await selectTasks({ ...filters, sights, words, byDue })(db, {
      ...values,
      ...companies,
      ...spansOf(values, byDue ? after : start),
      userId,
      pass: passes[pass]!,
      beforeN: after[2],
      limit: query.limit + 1 - rows.length,
    });
    rows = pass === 0 ? found : rows.concat(found.map((row) => ({ ...row, pass })));
  }
  return pageJson(await wholeRows(caller.revision, "tasks", rows), query.limit, (row) => [
    row.pass ?? 0,
    row.dueOrder,
    row.n,
  ]);
}
