import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import type { Database } from "./db/database";
import { runOnce } from "./db/statement";
import { forgetOldNotices } from "./notices/expiry";

/** A retry that comes later than this is still harmless: its id or its stamp gives it away. */
const RECEIPT_DAYS = 30;

/** Deletes what has expired. Nothing depends on this having run. */
export async function forgetExpired(database: Database, now: number): Promise<void> {
  const idleSince = now - LIMITS.idleTokenDays * DAY_MS;
  const receiptsSince = now - RECEIPT_DAYS * DAY_MS;
  await forgetOldNotices(database, now);
  await database.write(async (tx) => {
    await runOnce(tx, (db) => db.deleteFrom("attempts").where("expiresAt", "<", now));
    await runOnce(tx, (db) => db.deleteFrom("codes").where("expiresAt", "<", now));
    await runOnce(tx, (db) => db.deleteFrom("household_codes").where("expiresAt", "<", now));
    await runOnce(tx, (db) => db.deleteFrom("sessions").where("usedAt", "<", idleSince));
    await runOnce(tx, (db) => db.deleteFrom("receipts").where("at", "<", receiptsSince));
  });
}
