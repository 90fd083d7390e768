/**
 * Lists and pulls pass stored JSON on without reading it. So when a release has changed the records'
 * schemas, all records are marked outdated. While the mark stands, replies fill in the new defaults,
 * and the records are rewritten and indexed again in steps, newest first. Phones fill in their own
 * defaults, so this is no change for them to pull.
 */
import { member } from "@nhip/shared/api/accounts";
import { RESOURCE_NAMES, resourceOf } from "@nhip/shared/records/resources";
import type { Task } from "@nhip/shared/records/task";
import { z } from "zod";
import { type Database, readMeta } from "./db/database";
import type { Session } from "./db/driver";
import { type Placeholders, runOnce, statement } from "./db/statement";
import { wholeRecord } from "./records/storedJson";
import { type Numbered, reindexRun } from "./tasks/searchIndex";

const recordsBelow = statement((db, p: Placeholders<{ n: number; step: number }>) =>
  db
    .selectFrom("records")
    .select(["n", "type", "json"])
    .where("n", "<", p.n)
    .orderBy("n", "desc")
    .limit(p.step),
);

const saveJson = statement((db, p: Placeholders<{ n: number; json: string }>) =>
  db.updateTable("records").set({ json: p.json }).where("n", "=", p.n),
);

const moveMark = statement((db, p: Placeholders<{ n: number | null }>) =>
  db.updateTable("meta").set({ outdatedBelow: p.n }),
);

let fingerprint: string | undefined;

function schemasFingerprint(): string {
  const schemas = z.tuple([member, ...RESOURCE_NAMES.map((type) => resourceOf(type).record)]);
  const described = z.toJSONSchema(schemas, { io: "input", unrepresentable: "any" });
  return Bun.hash.wyhash(JSON.stringify(described)).toString(36);
}

/** Sets the mark, if the schemas are not those with which the database was last opened. */
export async function markOutdated(tx: Session): Promise<void> {
  const schemas = (fingerprint ??= schemasFingerprint());
  const meta = (await readMeta(tx))!;
  if (meta.schemas === schemas) return;
  const outdatedBelow = meta.seq > 0 ? meta.seq + 1 : null;
  await runOnce(tx, (db) => db.updateTable("meta").set({ schemas, outdatedBelow }));
}

/** Says whether any may be left. The usual step holds nobody up. */
export async function renewSome(tx: Session, step = 50): Promise<boolean> {
  const { outdatedBelow } = (await readMeta(tx))!;
  if (outdatedBelow === null) return false;
  const rows = await recordsBelow(tx, { n: outdatedBelow, step });
  const tasks: Numbered[] = [];
  for (const { n, type, json } of rows) {
    if (json === null) continue;
    const stored = JSON.parse(json);
    const whole = wholeRecord(type, stored);
    if (whole !== stored) await saveJson(tx, { n, json: JSON.stringify(whole) });
    if (type === "tasks") tasks.push([n, whole as Task]);
  }
  await reindexRun(tx, tasks);
  await moveMark(tx, { n: rows[step - 1]?.n ?? null });
  return rows.length === step;
}

export async function renewOutdated(db: Database, signal?: AbortSignal): Promise<void> {
  if ((await readMeta(db))!.outdatedBelow === null) return;
  while (!signal?.aborted && (await db.write(renewSome)));
}
