import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import type { Driver, Session } from "../db/driver";
import { execute, migrate, refuseNewer } from "../db/migrations";
import { findOnce, runOnce } from "../db/statement";
import { writeIn } from "../db/writer";
import { markOutdated, renewSome } from "../outdated";
import { type Accounts, applyLaterAccounts } from "./laterAccounts";
import { ALL_TABLES, BACKUP_KIND, decodeRow, type Header, type Line } from "./tables";

function damaged(path: string): Error {
  return new Error(`${path} is not a whole Nhịp server backup. Nothing was changed.`);
}

async function* readLines(path: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(path), createGunzip(), () => {});
  try {
    // `readline` would read far ahead of a slow database, and a line can hold megabytes.
    let unfinished = "";
    for await (const text of input.setEncoding("utf8")) {
      const lines = (text as string).split("\n");
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop()!;
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    throw (error as { syscall?: string }).syscall ? error : damaged(path);
  }
}

/** Reads the whole file, and refuses one that is cut, altered, of another kind or too new. */
export async function checkBackup(path: string): Promise<Header> {
  let header: Header | undefined;
  let last: unknown;
  for await (last of readLines(path)) {
    if (header) continue;
    header = last as Header;
    if (header?.kind !== BACKUP_KIND) throw damaged(path);
    refuseNewer("backup", header.version);
  }
  if (!header || !Bun.deepEquals(last, { end: true })) throw damaged(path);
  return header;
}

/**
 * Replaces the whole database in one transaction. The tables are made anew, so they have a new
 * epoch, which is how phones learn to reload. `beforeReplacing` runs once all other writes are
 * shut out, and may give the accounts whose later changes are to stay.
 */
export async function restore(
  db: Driver,
  path: string,
  beforeReplacing?: (tx: Session) => Promise<Accounts | undefined>,
): Promise<void> {
  const { version, createdAt } = await checkBackup(path);
  await db.transaction("write", async (tx) => {
    if (tx.dialect === "postgres") {
      // Flushing a large file can take longer than a write may idle.
      await execute(tx, "set local idle_in_transaction_session_timeout = '5min'");
      await execute(tx, "lock table meta in exclusive mode");
    }
    const accounts = await beforeReplacing?.(tx);
    for (const table of ALL_TABLES) await execute(tx, `drop table ${table}`);
    await migrate(tx, version);
    for await (const line of readLines(path) as AsyncGenerator<Header | Line>) {
      if (!("table" in line)) continue;
      await runOnce(tx, (db) => db.insertInto(line.table).values(line.rows.map(decodeRow)));
    }
    await migrate(tx);
    await runOnce(tx, (db) => db.updateTable("meta").set({ restoredFrom: Date.parse(createdAt) }));
    await rebuildDerived(tx);
    if (accounts) await writeIn(tx, (writing) => applyLaterAccounts(writing, accounts));
    // Without statistics PostgreSQL walks whole tables.
    if (tx.dialect === "postgres") await execute(tx, `analyze ${ALL_TABLES.join()}`);
  });
}

async function rebuildDerived(tx: Session): Promise<void> {
  const companies = await runOnce(tx, (db) => db.selectFrom("companies").select("n"));
  const latest = await findOnce(tx, (db) =>
    db.selectFrom("records").select((eb) => eb.fn.max("seq").as("seq")),
  );
  const seq = Math.max(latest?.seq ?? 0, ...companies.map(({ n }) => n));
  await runOnce(tx, (db) => db.updateTable("meta").set({ seq }));
  // This also fills the search index.
  await markOutdated(tx);
  while (await renewSome(tx, 2000));
}
