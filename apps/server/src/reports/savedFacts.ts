/**
 * Reading years of tasks takes seconds, so a large fact table is saved in the database now and
 * then, and a start reads that and the changes since. It can be lost at any time: no backup holds it.
 */
import { deserialize, serialize } from "node:v8";
import type { Database } from "../db/database";
import type { Session } from "../db/driver";
import { findOnce, runOnce } from "../db/statement";
import { type FactPart, FactTable } from "./factTable";

/** About 750 kB, which is written without holding other requests. */
export const PART_TASKS = 20_000;

export interface Facts {
  table: FactTable;
  /** The table holds every change up to this one. */
  seq: number;
  /** The change at which it was last saved. */
  savedSeq: number;
  /** All that must be the same for the table to be true: see `basisOf`. */
  basis: string;
}

/** Part 0, which is written last. The others are numbered by their first task, from 1. */
interface Head extends Pick<Facts, "seq" | "basis"> {
  size: number;
  names: FactTable["names"];
}

export async function saveFacts(
  database: Database,
  companyId: string,
  { table, seq, basis }: Facts,
): Promise<void> {
  // Changes that land meanwhile do no harm, since they are applied again after loading.
  const { size } = table;
  const copy = crypto.randomUUID();
  const insert = (tx: Session, part: number, value: Head | FactPart): Promise<unknown> =>
    runOnce(tx, (db) =>
      db.insertInto("facts").values({ companyId, copy, part, bytes: serialize(value) }),
    );

  const earlier = await runOnce(database, (db) =>
    db
      .selectFrom("facts")
      .select(["copy", "part"])
      .where("companyId", "=", companyId)
      .orderBy("part"),
  );
  for (let start = 0; start < size; start += PART_TASKS) {
    const part = table.part(start, Math.min(size, start + PART_TASKS));
    await database.write((tx) => insert(tx, start + 1, part));
  }
  await database.write((tx) => insert(tx, 0, { seq, basis, size, names: table.names }));
  for (const row of earlier) {
    await database.write((tx) =>
      runOnce(tx, (db) =>
        db.deleteFrom("facts").where("copy", "=", row.copy).where("part", "=", row.part),
      ),
    );
  }
}

/** Gives nothing unless a whole copy on this basis is there. */
export async function loadFacts(
  session: Session,
  companyId: string,
  basis: string,
): Promise<Facts | undefined> {
  const saved = await findOnce(session, (db) =>
    db.selectFrom("facts").selectAll().where("companyId", "=", companyId).where("part", "=", 0),
  );
  const head: Head | undefined = saved && deserialize(saved.bytes);
  if (head?.basis !== basis) return undefined;
  const table = new FactTable(head.names, head.size);
  while (table.size < head.size) {
    const row = await findOnce(session, (db) =>
      db
        .selectFrom("facts")
        .select("bytes")
        .where("copy", "=", saved!.copy)
        .where("part", "=", table.size + 1),
    );
    if (!row) return undefined;
    table.append(deserialize(row.bytes));
    await new Promise(setImmediate);
  }
  return { table, seq: head.seq, savedSeq: head.seq, basis };
}
