import { LIMITS } from "@nhip/shared/api/limits";
import { type Expression, sql, type SqlBool } from "kysely";
import type { Session } from "../db/driver";
import { FEED_PARTS, inFeed, type Plan, recordsBy, union } from "../db/plans";
import { statement, type Statement, type Placeholders } from "../db/statement";
import { GROUP_FEED, type RecordRow } from "../db/tables";
import { type Reader, readerKeys } from "../records/readers";
import { type StoredJson, storedJson } from "../records/storedJson";

/** The changes numbered after `after`, up to and including `until`. */
export interface Span extends Reader {
  feed: string;
  companyId: string;
  after: number;
  until: number;
  /** In a full pull, tasks closed before this are left out, with their comments and checklists. */
  windowStart: number;
}

export type ChangeRow = Pick<RecordRow, "seq"> & { json: StoredJson };

/** A change as the reply gives it. Types and ids need no escaping. */
function changeJson(record: string): string {
  return `'{"type":"' || records.type || '","id":"' || records.id || '","record":'
    || coalesce(${record}, 'null') || '}'`;
}

/** A query for the first rows of a span. It is one statement, so no row slips between its plans. */
function changesBy(
  plans: Plan[],
  condition: (p: Placeholders<Span>) => Expression<SqlBool>,
  json = "records.json",
): Statement<Span, ChangeRow> {
  return statement((db, p: Placeholders<Span>, dialect) => {
    const parts = plans.map((plan) =>
      db
        .selectFrom(recordsBy(plan, dialect))
        .select(["records.seq", storedJson(dialect, changeJson(json))])
        .where(inFeed(plan, p.feed, p.after, dialect))
        .where("records.seq", "<=", p.until)
        .where(condition(p))
        .orderBy("records.seq")
        .limit(sql.lit(LIMITS.syncPageItems + 1)),
    );
    return union(parts);
  });
}

const isCurrent = (p: Placeholders<Span>): Expression<SqlBool> => sql`
  records.json is not null and coalesce(
    records."closedAt",
    (select task."closedAt" from records as task where task.n = records."parentN"),
    ${p.windowStart}
  ) >= ${p.windowStart}`;

const isAny = (): Expression<SqlBool> => sql`1 = 1`;

const everyChange = changesBy(FEED_PARTS, isAny);
const everythingCurrent = changesBy([{ index: "records_current" }], isCurrent);

const PUBLIC_FEED: Plan[] = [{ index: "records_public_feed" }];
const publicChanges = changesBy(PUBLIC_FEED, isAny);
const publicCurrent = changesBy(PUBLIC_FEED, () => sql`records.json is not null`);

const isInCompany = (p: Placeholders<Span>): Expression<SqlBool> =>
  sql`records."companyId" = ${p.companyId}`;
const noticeChanges = changesBy(PUBLIC_FEED, isInCompany);
const noticesCurrent = changesBy(
  PUBLIC_FEED,
  (p) => sql`${isInCompany(p)} and records.json is not null`,
);

/** A former reader gets removals, but only of what existed while they could read it. */
const ownChanges = changesBy(
  FEED_PARTS.map((plan) => ({ ...plan, after: "readers" })),
  (p) => sql`readers."userId" = ${p.userId} and readers.n = records."accessN"
    and (readers."lostAt" is null or records.n < readers."lostAt")`,
  `case when readers."lostAt" is null then records.json end`,
);

/** A department head may reach a record in several ways, and loses it with the last of them. */
const headChanges = [true, false].map((isReadable) =>
  changesBy(
    FEED_PARTS,
    (p) => {
      const isListed = (state: Expression<SqlBool>): Expression<SqlBool> => sql`exists (
        select 1 from readers where readers."userId" in ${readerKeys(p)}
          and readers.n = records."accessN" and ${state})`;
      const reads = isListed(sql`readers."lostAt" is null`);
      return isReadable
        ? reads
        : sql`${isListed(sql`records.n < readers."lostAt"`)} and not ${reads}`;
    },
    isReadable ? "records.json" : "null",
  ),
);

/** These start from the user's own records, so that their cost does not grow with the company. */
const ownCurrent = (["n", "records_children"] as const).map((index) =>
  changesBy([{ index }], (p) => {
    const listed = sql.ref(index === "n" ? "records.n" : "records.parentN");
    return sql`${listed} in (select n from readers where readers."userId" in ${readerKeys(p)}
        and readers."lostAt" is null and readers."isPast" is null)
      and records."accessN" = ${listed} and ${isCurrent(p)}`;
  }),
);

/** The next changes that a user may see, in order. It gives more than a page if more follow. */
export async function readChanges(
  session: Session,
  span: Span,
  { isFullPull, seesAll }: { isFullPull: boolean; seesAll: boolean },
): Promise<ChangeRow[]> {
  if (span.after >= span.until) return [];
  const shared = isFullPull ? publicCurrent : publicChanges;
  const changed = span.teamId ? headChanges : [ownChanges];
  const sources = seesAll
    ? [isFullPull ? everythingCurrent : everyChange]
    : [shared, ...(isFullPull ? ownCurrent : changed)];
  const lists = await Promise.all([
    shared(session, { ...span, feed: GROUP_FEED }),
    (isFullPull ? noticesCurrent : noticeChanges)(session, { ...span, feed: span.userId }),
    ...sources.map((source) => source(session, span)),
  ]);
  return lists.flat().sort((a, b) => a.seq - b.seq);
}
