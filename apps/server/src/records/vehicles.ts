import type { RecordOf } from "@nhip/shared/records/resources";
import { isSamePlate, PLATE_TAKEN } from "@nhip/shared/records/uniqueName";
import type { Session } from "../db/driver";
import { recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import { invalid } from "../http/refusal";
import type { Effects } from "./effects";

type Vehicle = RecordOf<"vehicles">;

export async function vehiclesOf(session: Session, companyId: string): Promise<Vehicle[]> {
  const rows = await runOnce(session, (db) =>
    db
      .selectFrom(recordsBy({ index: "records_list" }, session.dialect))
      .select("json")
      .where("companyId", "=", companyId)
      .where("type", "=", "vehicles")
      .where("json", "is not", null),
  );
  return rows.map(({ json }) => JSON.parse(json!));
}

export const vehicleEffects: Effects = {
  async edited({ tx }, { record }, _edit, before) {
    const { id, companyId, plate } = record as Vehicle;
    // Twins that are already stored stay editable.
    if (before && isSamePlate((before as Vehicle).plate, plate)) return;
    const others = (await vehiclesOf(tx, companyId!)).filter((other) => other.id !== id);
    if (others.some((other) => isSamePlate(other.plate, plate)))
      throw invalid("plate", PLATE_TAKEN);
  },
};
