import { Database, type SQLQueryBindings, type Statement } from "bun:sqlite";
import { chmodSync, closeSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import { type Driver, type Session, type Sql, UnavailableError } from "./driver";

export const IN_MEMORY = ":memory:";
const PASSING_FAULT = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;

export function openSqlite(path: string): Driver {
  if (path !== IN_MEMORY) makePrivateFile(path);
  const db = new Database(path);
  // A write logs and flushes a whole page of each index that it touches, so pages are small.
  db.run(`
    pragma busy_timeout = 5000;
    pragma page_size = 2048;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma fullfsync = on;
    pragma cache_size = -6000;
    pragma wal_autocheckpoint = 32000;
    pragma journal_size_limit = 83886080;
  `);
  const prepared = new WeakMap<Sql, Statement>();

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

  return {
    dialect: "sqlite",
    run,
    async transaction(mode, work) {
      while (held) await held;
      const release = Promise.withResolvers<void>();
      held = release.promise;
      try {
        guard(() => db.query(mode === "write" ? "begin immediate" : "begin").run());
        const result = await work(direct);
        guard(() => db.query("commit").run());
        return result;
      } finally {
        held = undefined;
        release.resolve();
        if (db.inTransaction) db.run("rollback");
      }
    },
    async close() {
      while (held) await held;
      // Finalising every statement lets SQLite fold its log back into the one file.
      db.close(true);
    },
  };
}

/** SQLite gives its log files the mode of the database, so that is set before it opens. */
function makePrivateFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, "a", 0o600));
  chmodSync(path, 0o600);
}

function guard<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    const failure = error as Error & { code?: string };
    throw PASSING_FAULT.test(failure.code ?? "") ? new UnavailableError(failure) : error;
  }
}
