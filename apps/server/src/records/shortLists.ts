import type { RecordOf, ResourceName } from "@nhip/shared/records/resources";
import type { Session } from "../db/driver";
import { recordsBy } from "../db/plans";
import { runOnce } from "../db/statement";
import { parseRecord } from "./storedJson";

/** All of a company's records of a type that it has few of. */
export async function recordsOf<
  R extends Extract<ResourceName, "teams" | "projects" | "directory-entries">,
>(session: Session, type: R, companyId: string): Promise<RecordOf<R>[]> {
  const rows = await runOnce(session, (db) =>
    db
      .selectFrom(recordsBy({ index: "records_list" }, session.dialect))
      .select("json")
      .where("companyId", "=", companyId)
      .where("type", "=", type as ResourceName)
      .where("json", "is not", null),
  );
  return rows.map(({ json }) => parseRecord(type, json!));
}
