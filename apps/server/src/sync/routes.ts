import { member } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { id, instant } from "@nhip/shared/fields";
import { RESOURCE_NAMES, resourceOf } from "@nhip/shared/records/resources";
import { isManager } from "@nhip/shared/records/viewer";
import { windowStart } from "@nhip/shared/work/window";
import { z } from "zod";
import { type Caller, requireRole } from "../accounts/caller";
import { companyQuery, limitUpTo } from "../http/params";
import { route } from "../http/route";
import { readerOf } from "../records/readers";
import { joinJson, wholeRows } from "../records/storedJson";
import { readChanges } from "./changes";

/** The seal, the last change given, and during a full pull the change at which it began. */
const CURSOR = /^(\w+)\.(\d{1,15})(?:\.(\d{1,15}))?$/;

/** A department head's pull tests each change against each member, so it takes this many at a time. */
const HEAD_STEP = 1000;

/** A cursor holds only for one user, company, set of rights and epoch of the database. */
function sealOf({ revision: { epoch }, user }: Caller, companyId: string): string {
  return Bun.hash.wyhash(`${epoch} ${user.id} ${user.rightsVersion} ${companyId}`).toString(36);
}

const change = z.object({
  type: z.enum([...RESOURCE_NAMES, "members"]),
  id,
  record: z.union([z.null(), member, ...RESOURCE_NAMES.map((type) => resourceOf(type).record)]),
});

export const syncRoute = route({
  method: "GET",
  path: "/sync",
  summary: "What changed in a company, and in the group's shared records, since a cursor",
  query: companyQuery.extend({
    cursor: z.string().max(200).optional(),
    limit: limitUpTo(LIMITS.syncPageItems).optional(),
  }),
  reply: z.object({
    changes: z.array(change),
    cursor: z.string(),
    more: z.boolean(),
    reset: z.literal(true).optional(),
    now: instant,
  }),
  async handle({ db, caller, query: { companyId, cursor, limit = LIMITS.syncPageItems }, now }) {
    const viewer = requireRole(caller, companyId);
    const seal = sealOf(caller, companyId);
    const [, givenSeal, last, began] = CURSOR.exec(cursor ?? "") ?? [];
    const holds = givenSeal === seal && Number(began ?? last) <= caller.revision.seq;
    const isFullPull = !holds || began !== undefined;
    const latest = holds && began ? Number(began) : caller.revision.seq;
    const until =
      viewer.department && !isFullPull ? Math.min(latest, Number(last) + HEAD_STEP) : latest;

    const rows = await readChanges(
      db,
      {
        feed: companyId,
        companyId,
        ...readerOf(viewer),
        after: holds ? Number(last) : 0,
        until,
        windowStart: windowStart(now),
      },
      { isFullPull, seesAll: isManager(viewer) },
    );
    const page = await wholeRows(caller.revision, "changes", rows.slice(0, limit));
    const isCut = rows.length > page.length;
    const position = isCut ? [page.at(-1)!.seq, ...(isFullPull ? [until] : [])] : [until];
    const rest = JSON.stringify({
      cursor: [seal, ...position].join("."),
      more: isCut || until < caller.revision.seq,
      reset: (cursor !== undefined && !holds) || undefined,
      now: new Date(now),
    });
    return joinJson('{"changes":[', page, `],${rest.slice(1)}`);
  },
});
