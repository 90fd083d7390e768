import pg from "pg";
import { type Driver, type Session, UnavailableError } from "./driver";

/** Bad data, a broken constraint or bad SQL: trying again would not help. */
const LASTING_FAULT = /^(22|23|42)/;

/**
 * PostgreSQL ends a transaction whose process has frozen, which frees the lock that all writes
 * need. Those that wait for it outlast that, and then give up.
 */
const BEGIN = {
  read: `begin isolation level repeatable read read only;
    set local idle_in_transaction_session_timeout = '5min'`,
  write: `begin isolation level read committed;
    set local idle_in_transaction_session_timeout = '5s'; set local lock_timeout = '10s'`,
};

const MAX_UNANSWERED = 32;

export function openPostgres(connectionString: string): Driver {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    // A network that goes silent must not hold the queue of writes for ever.
    query_timeout: 60_000,
    keepAlive: true,
    pipeline: true,
  });
  // A lost connection also fails the query that meets it, which is where it is reported.
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  return {
    ...sessionOn(pool),
    async transaction(mode, work) {
      const client = await pool.connect().catch(rethrow);
      let isBroken = false;
      try {
        await client.query(BEGIN[mode]).catch(rethrow);
        const session = pipelined(sessionOn(client));
        const result = await work(session);
        await session.wait();
        await client.query("commit").catch(rethrow);
        return result;
      } catch (error) {
        await client.query("rollback").catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
    close: () => pool.end(),
  };
}

function sessionOn(client: pg.Pool | pg.PoolClient): Session {
  return {
    dialect: "postgres",
    run: ({ text, name }, values) =>
      client.query({ text, name, values }).then(({ rows }) => rows, rethrow),
  };
}

/**
 * Sends silent writes without waiting for them. Answers come in order, so the next wait reports
 * the first failure.
 */
function pipelined(transaction: Session): Session & { wait(): Promise<unknown[]> } {
  let failure: unknown;
  let latest: Promise<unknown[]> = Promise.resolve([]);
  let unanswered = 0;
  async function wait(): Promise<unknown[]> {
    unanswered = 0;
    const rows = await latest;
    if (failure) throw failure;
    return rows;
  }
  return {
    dialect: "postgres",
    wait,
    async run(sql, values) {
      latest = transaction.run(sql, values).catch((error: unknown) => {
        failure ??= error;
        return [];
      });
      return sql.isSilent && ++unanswered < MAX_UNANSWERED ? [] : wait();
    },
  };
}

function rethrow(error: Error): never {
  const isLasting = error instanceof pg.DatabaseError && LASTING_FAULT.test(error.code ?? "");
  throw isLasting ? error : new UnavailableError(error);
}

function ignore(): void {}
