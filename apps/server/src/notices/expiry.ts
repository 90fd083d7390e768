import { DAY_MS } from "@nhip/shared/days";
import { NOTICE_DAYS } from "@nhip/shared/records/notice";
import { allCompanies } from "../accounts/caller";
import type { Database } from "../db/database";
import { recordsBy } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";

const STEP = 500;

/** A notice's `closedAt` is when it was made. Phones drop old ones too, so none needs a tombstone. */
const dropOldest = statement((db, p: Placeholders<{ id: string; before: number }>, dialect) =>
  db
    .deleteFrom("records")
    .where(
      "n",
      "in",
      db
        .selectFrom(recordsBy({ index: "records_list" }, dialect))
        .select("n")
        .where("companyId", "=", p.id)
        .where("type", "=", "notices")
        .where("json", "is not", null)
        .orderBy("n")
        .limit(STEP),
    )
    .where("closedAt", "<", p.before)
    .returning("n"),
);

/** Works in small steps, between other writes. */
export async function forgetOldNotices(database: Database, now: number): Promise<void> {
  const before = now - NOTICE_DAYS * DAY_MS;
  for (const { id } of await allCompanies(database)) {
    while ((await database.write((tx) => dropOldest(tx, { id, before }))).length === STEP);
  }
}
