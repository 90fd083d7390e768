import { DAY_MS } from "@nhip/shared/days";
import { windowStart } from "@nhip/shared/work/window";
import { allCompanies } from "../accounts/caller";
import type { Database } from "../db/database";
import type { Session } from "../db/driver";
import { inFeed, type Plan, recordsBy } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import { saveReaders } from "./readers";
import { entryOf, findRow } from "./rows";

/**
 * A task that left the phones' window a while ago is marked `isPast`, with its comments, checklist
 * and readers, so that a first pull steps over years of them. An edit clears its row's mark.
 */

/** Covers a change of time zone, or a clock that runs fast. */
const MARGIN_DAYS = 7;
const STEP = 100;
const CURRENT: Plan = { index: "records_current" };

export function isPast(closedAt: number | null | undefined, now: number): boolean {
  return (closedAt ?? Infinity) < windowStart(now) - MARGIN_DAYS * DAY_MS;
}

const nextUnmarked = statement((db, p: Placeholders<{ feed: string; after: number }>, dialect) =>
  db
    .selectFrom(recordsBy(CURRENT, dialect))
    .select(["id", "seq", "closedAt"])
    .where(inFeed(CURRENT, p.feed, p.after, dialect))
    .orderBy("seq")
    .limit(STEP),
);

const markWithChildren = statement((db, p: Placeholders<{ n: number }>) =>
  db
    .updateTable("records")
    .set({ isPast: 1 })
    .where((eb) => eb("n", "=", p.n).or("parentN", "=", p.n)),
);

/** Gives the change number that it came to, unless there was nothing left to look at. */
async function markStep(
  tx: Session,
  feed: string,
  after: number,
  now: number,
): Promise<number | undefined> {
  const rows = await nextUnmarked(tx, { feed, after });
  for (const candidate of rows.filter(({ closedAt }) => isPast(closedAt, now))) {
    const { row, record } = entryOf((await findRow(tx, candidate))!);
    await markWithChildren(tx, row);
    await saveReaders(tx, { ...row, isPast: 1 }, undefined, record);
  }
  return rows.at(-1)?.seq;
}

/** Works in small steps, between other writes. */
export async function markPastTasks(database: Database, now: number): Promise<void> {
  for (const { id } of await allCompanies(database)) {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      after = await database.write((tx) => markStep(tx, id, from, now));
    }
  }
}
