import { isParting, notices, type Notice } from "@nhip/shared/records/notice";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { viewerOf } from "@nhip/shared/records/viewer";
import { isOpen } from "@nhip/shared/work/rules";
import { sql } from "kysely";
import type { Account } from "../accounts/caller";
import type { Session } from "../db/driver";
import { recordsBy, sharesKey } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import { pageOf, pageQuery } from "../http/params";
import { Refusal } from "../http/refusal";
import { route } from "../http/route";
import { reach, writeRecords } from "../records/access";
import { type ListedRow, pageJson, positionOf } from "../records/list";
import { findEntry } from "../records/rows";
import { parseRecord, wholeRows } from "../records/storedJson";
import { tell } from "./send";

const NUDGE_EVERY_MS = 3_600_000;

/** A user's notices are their feed, whose index gives the numbers without reading a row. */
const newestFirst = statement(
  (db, p: Placeholders<{ userId: string; beforeN: number; limit: number }>, dialect) =>
    db
      .selectFrom(recordsBy({ index: "n" }, dialect))
      .select(["n", "json"])
      .where(
        "n",
        "in",
        db
          .selectFrom(recordsBy({ index: "records_public_feed" }, dialect))
          .select("n")
          .where(sharesKey("feed", [p.userId], dialect))
          .where("accessN", "is", null),
      )
      .where("type", "=", sql.lit("notices"))
      .where("feed", "=", p.userId)
      .where("n", "<", p.beforeN)
      .where("json", "is not", null)
      .orderBy("n", "desc")
      .limit(p.limit)
      .$castTo<{ n: number; json: string }>(),
);

async function isStillTheirs(session: Session, caller: Account, notice: Notice): Promise<boolean> {
  const viewer = viewerOf(caller, notice.companyId);
  if (isParting(notice.kind)) return viewer.role !== null;
  for (const id of notice.taskIds) {
    const task = await findEntry(session, "tasks", id);
    if (task && can(viewer, "read", "tasks", task.record)) return true;
  }
  return false;
}

export const noticeRoutes = [
  route({
    method: "GET",
    path: "/notices",
    summary: "List the caller's notices in all their companies, newest first",
    query: pageQuery,
    reply: pageOf(notices.record),
    async handle({ db, caller, query: { cursor, limit } }) {
      const kept: ListedRow[] = [];
      let beforeN: number | undefined = positionOf(cursor)?.[2] ?? Number.MAX_SAFE_INTEGER;
      while (beforeN !== undefined && kept.length <= limit) {
        const rows = await newestFirst(db, { userId: caller.user.id, beforeN, limit: limit + 1 });
        for (const row of rows) {
          if (await isStillTheirs(db, caller, parseRecord("notices", row.json))) kept.push(row);
        }
        beforeN = rows[limit]?.n as number | undefined;
      }
      return pageJson(await wholeRows(caller.revision, "notices", kept), limit, ({ n }) => [
        0,
        0,
        n,
      ]);
    },
  }),

  route({
    method: "POST",
    path: "/tasks/:id/nudge",
    summary: "Remind the assignee of an open task, or its assigner while it waits for review",
    handle: (call) =>
      writeRecords(call, async (writing) => {
        const { record } = await reach(
          writing.tx,
          writing.caller,
          "edit",
          "tasks",
          call.params.id!,
        );
        const task = record as Task;
        if (!isOpen(task)) {
          throw new Refusal("conflict", {
            en: "This task is already done or cancelled",
            vi: "Việc này đã xong hoặc đã hủy",
          });
        }
        const toId = task.review === "waiting" ? task.assignedById : task.assigneeId;
        const bulkId = `${task.id} ${Math.floor(call.now / NUDGE_EVERY_MS)}`;
        const { isRepeat } = await tell(writing, task, [[toId, "nudged"]], { bulkId });
        if (isRepeat) {
          throw new Refusal("conflict", {
            en: "You have already sent a reminder this hour. Call or message them if it is urgent",
            vi: "Bạn vừa nhắc việc này trong một giờ qua. Nếu gấp, hãy gọi điện hoặc nhắn tin",
          });
        }
      }),
  }),
];
