import { id } from "@nhip/shared/fields";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import { isManager, viewerOf } from "@nhip/shared/records/viewer";
import { type ExpressionBuilder, type Expression, sql, type SqlBool } from "kysely";
import type { z } from "zod";
import { requireRole } from "../accounts/caller";
import { recordsBy } from "../db/plans";
import { type Placeholders, statementFamily } from "../db/statement";
import type { Tables } from "../db/tables";
import { pageQuery } from "../http/params";
import { forbidden } from "../http/refusal";
import type { Call } from "../http/route";
import { reach } from "./access";
import { readerKeys, isPrivate, type Reader, readerOf } from "./readers";
import { joinJson, type StoredJson, storedJson, wholeRows } from "./storedJson";

export type Conditions = ExpressionBuilder<Tables, "records">;

export const listQuery = pageQuery.extend({ companyId: id });
export const childListQuery = listQuery.extend({ taskId: id.optional() });

export interface ListedRow {
  n: number;
  json: StoredJson;
}

/** Where a page ended: in which pass of a search, and at which due date and record. */
export type Position = [pass: number, dueOrder: number, n: number];

export function positionOf(cursor: string | undefined): Position | undefined {
  return cursor?.split("_").map(Number) as Position | undefined;
}

/** `rows` holds one more than `limit` if another page follows. */
export function pageJson<R extends ListedRow>(
  rows: R[],
  limit: number,
  position: (row: R) => Position,
): Buffer {
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? `"${position(items.at(-1)!).join("_")}"` : null;
  return joinJson('{"items":[', items, `],"nextCursor":${next}}`);
}

/** The row's record is listed under one of these readers. */
export function isReadBy(eb: Conditions, keys: Expression<string>): Expression<SqlBool> {
  return eb.exists(
    eb
      .selectFrom("readers")
      .select("readers.n")
      .where(sql<SqlBool>`readers."userId" in ${keys}`)
      .whereRef("readers.n", "=", "records.accessN")
      .where("lostAt", "is", null),
  );
}

interface Params extends Reader {
  type: ResourceName;
  companyId: string;
  parentN?: number;
  after: number;
  limit: number;
}

const select = statementFamily(
  (shape: { ownOnly: boolean; ofParent: boolean; groupWide: boolean }) =>
    (db, p: Placeholders<Params>, dialect) =>
      db
        .selectFrom(
          recordsBy({ index: shape.ofParent ? "records_children" : "records_list" }, dialect),
        )
        .select(["n", storedJson(dialect)])
        .where((eb) => {
          const inCompany = eb("companyId", "=", p.companyId);
          return shape.groupWide ? inCompany.or("companyId", "is", null) : inCompany;
        })
        .where("type", "=", p.type)
        .where("n", ">", p.after)
        .where("json", "is not", null)
        .$if(shape.ofParent, (query) => query.where("parentN", "=", p.parentN))
        .$if(shape.ownOnly, (query) => query.where((eb) => isReadBy(eb, readerKeys(p))))
        .orderBy("n")
        .limit(p.limit),
);

/** A page of any resource but tasks, oldest first. */
export async function listRecords(
  { db, caller, query }: Call<unknown, z.output<typeof childListQuery>>,
  type: ResourceName,
): Promise<Buffer> {
  const { companyId, taskId, limit } = query;
  const { rights, groupWide = false } = resourceOf(type);
  const viewer = viewerOf(caller, companyId);
  if (rights.read !== "group") requireRole(caller, companyId);
  else if (!viewer.inGroup) throw forbidden();

  const task = taskId ? await reach(db, caller, "read", "tasks", taskId) : undefined;
  const ownOnly = isPrivate(type) && !isManager(viewer);
  const rows = await select({ ownOnly, ofParent: task !== undefined, groupWide })(db, {
    type,
    companyId,
    ...readerOf(viewer),
    parentN: task?.row.n,
    after: positionOf(query.cursor)?.[2] ?? 0,
    limit: limit + 1,
  });
  return pageJson(await wholeRows(caller.revision, type, rows), limit, ({ n }) => [0, 0, n]);
}
