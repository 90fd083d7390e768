import { applyChanges } from "@nhip/shared/records/edits";
import { recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import type { Writing } from "../records/access";
import { findEntry } from "../records/rows";
import { storeChanged } from "../records/store";
import { vehiclesOf } from "../records/vehicles";
import type { Services } from "../services";
import { loadAccount } from "./caller";

/** Frees a user's vehicles in every company that they have left, their role through a parent included. */
export async function releaseVehicles(writing: Writing, userId: string): Promise<void> {
  const { tx, caller, now } = writing;
  const edit = { userId: caller.user.id, stamp: new Date(now).toISOString() };
  const held = await runOnce(tx, (db) =>
    db
      .selectFrom(recordsBy({ index: "records_list" }, tx.dialect))
      .select("id")
      .where("companyId", "in", (eb) =>
        eb
          .selectFrom("memberships")
          .select("companyId")
          .where("userId", "=", userId)
          .where("hasLeft", "=", 1),
      )
      .where("type", "=", "vehicles")
      .where("json", "is not", null)
      .where("json", "like", `%"assignedTo":"${userId}"%`),
  );
  for (const { id } of held) {
    const vehicle = (await findEntry(tx, "vehicles", id))!;
    const freed = applyChanges("vehicles", vehicle.record as never, { assignedTo: null }, edit);
    await storeChanged(writing, vehicle, freed, undefined);
  }
}

/** Version 0.1.0 let leavers keep their vehicles, and its backups can be restored at any time. */
export async function releaseStrandedVehicles({ db, now, effects }: Services): Promise<void> {
  const leavers = await runOnce(db, (query) =>
    query.selectFrom("memberships").select(["companyId", "userId"]).where("hasLeft", "=", 1),
  );
  for (const [companyId, gone] of Map.groupBy(leavers, (leaver) => leaver.companyId)) {
    const holders = new Set((await vehiclesOf(db, companyId)).map(({ assignedTo }) => assignedTo));
    for (const { userId } of gone.filter((leaver) => holders.has(leaver.userId))) {
      await db.write(async (tx) => {
        const caller = await loadAccount(tx, userId);
        await releaseVehicles({ tx, caller, now: now(), locale: "en", effects }, userId);
      });
    }
  }
}
