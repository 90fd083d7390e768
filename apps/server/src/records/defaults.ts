import { member } from "@nhip/shared/api/accounts";
import { filledIn } from "@nhip/shared/defaults";
import { RESOURCE_NAMES, resourceOf } from "@nhip/shared/records/resources";
import { withDefaults } from "@nhip/shared/records/withDefaults";
import { z } from "zod";
import type { Session } from "../db/driver";
import { findOnce, type Placeholders, runOnce, statement } from "../db/statement";

/**
 * Replies pass stored JSON on without reading it. So when the records' schemas have changed since
 * the database was last opened, every record gets its new defaults, once. Phones fill in their own,
 * so this is no change for them to pull.
 */

const nextRecords = statement((db, p: Placeholders<{ after: number }>) =>
  db
    .selectFrom("records")
    .select(["n", "type", "json"])
    .where("n", ">", p.after)
    .where("json", "is not", null)
    .orderBy("n")
    .limit(1000),
);

const saveJson = statement((db, p: Placeholders<{ n: number; json: string }>) =>
  db.updateTable("records").set({ json: p.json }).where("n", "=", p.n),
);

let fingerprint: string | undefined;

function schemasFingerprint(): string {
  const schemas = z.tuple([member, ...RESOURCE_NAMES.map((type) => resourceOf(type).record)]);
  const described = z.toJSONSchema(schemas, { io: "input", unrepresentable: "any" });
  return Bun.hash.wyhash(JSON.stringify(described)).toString(36);
}

/** Says whether the schemas had changed. */
export async function fillDefaults(tx: Session): Promise<boolean> {
  const schemas = (fingerprint ??= schemasFingerprint());
  const meta = await findOnce(tx, (db) => db.selectFrom("meta").select("schemas"));
  if (meta!.schemas === schemas) return false;

  let rows = await nextRecords(tx, { after: 0 });
  while (rows.length > 0) {
    for (const { n, type, json } of rows) {
      const stored = JSON.parse(json!);
      const whole = type === "members" ? filledIn(member, stored) : withDefaults(type, stored);
      if (whole !== stored) await saveJson(tx, { n, json: JSON.stringify(whole) });
    }
    rows = await nextRecords(tx, { after: rows.at(-1)!.n });
  }
  await runOnce(tx, (db) => db.updateTable("meta").set({ schemas }));
  return true;
}
