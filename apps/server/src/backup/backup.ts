import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { sql, type SqlBool } from "kysely";
import type { Driver, Session } from "../db/driver";
import { FORMAT_VERSION } from "../db/migrations";
import { runOnce } from "../db/statement";
import {
  BACKUP_KIND,
  encodeRow,
  type Header,
  isBinary,
  type Line,
  type Row,
  SAVED_TABLES,
  type SavedTable,
} from "./tables";

const BATCH = 250;
/** Rows that hold bytes are large. A table starts with this many, until its rows have been seen. */
const BINARY_BATCH = 2;

/** Saves one moment of the database while servers go on writing. */
export function backUp(db: Driver, path: string, signal?: AbortSignal): Promise<void> {
  return db.transaction("read", (snapshot) => saveSnapshot(snapshot, path, signal));
}

/** Saves what a transaction sees. The file appears when it is whole. */
export async function saveSnapshot(
  snapshot: Session,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const partial = `${path}.${crypto.randomUUID()}.partial`;
  try {
    await pipeline(
      lines(snapshot),
      createGzip(),
      createWriteStream(partial, { mode: 0o600, flags: "wx", flush: true }),
      { signal },
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* lines(snapshot: Session): AsyncGenerator<string> {
  const line = (value: Header | Line): string => `${JSON.stringify(value)}\n`;
  yield line({ kind: BACKUP_KIND, version: FORMAT_VERSION, createdAt: new Date().toISOString() });
  for (const table of Object.keys(SAVED_TABLES) as SavedTable[]) {
    let rows = await rowsAfter(snapshot, table, undefined, BINARY_BATCH);
    const batch = Object.values(rows[0] ?? {}).some(isBinary) ? BINARY_BATCH : BATCH;
    while (rows.length > 0) {
      yield line({ table, rows: rows.map(encodeRow) });
      // In a server, this lets requests through.
      await new Promise(setImmediate);
      rows = await rowsAfter(snapshot, table, rows.at(-1), batch);
    }
  }
  yield line({ end: true });
}

function rowsAfter(
  snapshot: Session,
  table: SavedTable,
  last: Row | undefined,
  limit: number,
): Promise<Row[]> {
  const keys: string[] = SAVED_TABLES[table];
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  const position = sql.join(keys.map((key) => last?.[key]));
  return runOnce(snapshot, (db) =>
    db
      .selectFrom(table)
      .selectAll()
      .$if(last !== undefined, (query) => query.where(sql<SqlBool>`(${columns}) > (${position})`))
      .orderBy(columns)
      .limit(limit),
  );
}
