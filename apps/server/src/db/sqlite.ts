import { Database, type SQLQueryBindings, type Statement } from "bun:sqlite";
import { statfsSync, statSync } from "node:fs";
import { DamagedError, type Driver, type Session, type Sql, UnavailableError } from "./driver";
import { DAMAGE, isDamaged, makePrivateFile } from "./sqliteFile";

export const IN_MEMORY = ":memory:";
const PASSING_FAULT = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
const LOCK_WAIT_MS = 5000;
/** Small writes still fit into the log's old pages on a disk that is full. */
const MIN_FREE_BYTES = 1_000_000;

export function openSqlite(path: string): Driver {
  const isFile = path !== IN_MEMORY;
  if (isFile) makePrivateFile(path);
  const db = new Database(path);
  const inode = isFile ? statSync(path).ino : undefined;
  const prepared = new WeakMap<Sql, Statement>();
  let damage: DamagedError | undefined;

  function guard<T>(work: () => T): T {
    try {
      return work();
    } catch (error) {
      const failure = error as Error & { code?: string };
      if (DAMAGE.test(failure.code ?? "")) throw (damage = new DamagedError(failure));
      throw PASSING_FAULT.test(failure.code ?? "") ? new UnavailableError(failure) : error;
    }
  }

  try {
    // A write logs and flushes a whole page of each index that it touches, so pages are small.
    // Moving the log into the database stops the process, so it is done every 12 MB, while it is quick.
    // SQLite's own wait for a lock stops the whole process, so once open it is kept short.
    guard(() =>
      db.run(`
        pragma busy_timeout = ${LOCK_WAIT_MS};
        pragma page_size = 2048;
        pragma journal_mode = wal;
        pragma synchronous = full;
        pragma fullfsync = on;
        pragma wal_autocheckpoint = 6000;
        pragma journal_size_limit = 83886080;
        pragma busy_timeout = 10;
      `),
    );
  } catch (error) {
    db.close();
    throw error;
  }

  const direct: Session = {
    dialect: "sqlite",
    async run(sql, values) {
      return guard(() => {
        let statement = prepared.get(sql);
        if (!statement) prepared.set(sql, (statement = db.prepare(sql.text)));
        return statement.all(...(values as SQLQueryBindings[]));
      });
    },
  };

  // There is one connection, so everything else waits while a transaction holds it.
  let held: Promise<void> | undefined;
  const run: Session["run"] = (sql, values) =>
    held ? held.then(() => run(sql, values)) : direct.run(sql, values);

  /** Says false while another process is writing, until the deadline. */
  function tryToBegin(mode: "read" | "write", deadline: number): boolean {
    // SQLite would go on writing to a file that no later start opens.
    if (mode === "write" && isFile && statSync(path, { throwIfNoEntry: false })?.ino !== inode)
      throw new UnavailableError(new Error(`${path} was moved or replaced while in use`));
    try {
      guard(() => db.query(mode === "write" ? "begin immediate" : "begin").run());
      return true;
    } catch (error) {
      const code = ((error as Error).cause as { code?: string } | undefined)?.code;
      if (code?.startsWith("SQLITE_BUSY") && performance.now() < deadline) return false;
      throw error;
    }
  }

  return {
    dialect: "sqlite",
    run,
    async transaction(mode, work) {
      const deadline = performance.now() + LOCK_WAIT_MS;
      while (held || !tryToBegin(mode, deadline)) await (held ?? Bun.sleep(10));
      const release = Promise.withResolvers<void>();
      held = release.promise;
      try {
        const result = await work(direct);
        guard(() => db.query("commit").run());
        return result;
      } finally {
        held = undefined;
        release.resolve();
        if (db.inTransaction) db.run("rollback");
      }
    },
    async inspect(signal) {
      if (isFile && (await isDamaged(path, signal)))
        throw (damage = new DamagedError(new Error("its pages failed a check")));
    },
    fault() {
      const disk =
        isFile && !damage && statSync(path, { throwIfNoEntry: false }) && statfsSync(path);
      const isFull = disk && disk.blocks > 0 && disk.bavail * disk.bsize < MIN_FREE_BYTES;
      return isFull ? new UnavailableError(new Error("the disk is full")) : damage;
    },
    async close() {
      while (held) await held;
      try {
        // Closing folds the log back into the one file, but not into one that has been moved.
        if (!damage) db.run("pragma wal_checkpoint(passive)");
      } catch {
        // On a full disk the log stays, and the next start reads it.
      }
      db.close(true);
    },
  };
}
