import { applyChanges } from "@nhip/shared/records/edits";
import { recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import type { Writing } from "../records/access";
import { findEntry } from "../records/rows";
import { storeChanged } from "../records/store";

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
