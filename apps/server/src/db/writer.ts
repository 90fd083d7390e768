/**
 * Every write of a process goes through this one queue.
 *
 * A transaction first locks the single row of `meta`, so change numbers follow commit order across
 * processes, and a pull that has seen one has seen all before it. Writes that arrive together share
 * a transaction, and so one flush to disk; none is answered before that flush.
 */
import { type Driver, type Session, UnavailableError } from "./driver";
import { lookup, type Placeholders, statement } from "./statement";
import type { Meta } from "./tables";

export interface Transaction extends Session {
  /** Takes the next change number. */
  nextSeq(): number;
  accountsVersion: string;
}

/** A job may be run again, so it must touch nothing but its transaction. */
export type Write = <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;

interface Job extends PromiseWithResolvers<unknown> {
  work(tx: Transaction): Promise<unknown>;
}

const MAX_GROUP = 64;

const lockMeta = lookup((db, _: void, dialect) =>
  db
    .selectFrom("meta")
    .select(["seq", "accountsVersion"])
    .$if(dialect === "postgres", (query) => query.forUpdate()),
);

const saveMeta = statement((db, p: Placeholders<Pick<Meta, "seq" | "accountsVersion">>) =>
  db.updateTable("meta").set({ seq: p.seq, accountsVersion: p.accountsVersion }),
);

export function createWriter(driver: Driver): { write: Write; idle(): Promise<void> } {
  const waiting: Job[] = [];
  let draining: Promise<void> | undefined;

  /** Waits while more writes keep coming. A request takes two turns of the event loop to get here. */
  async function gather(): Promise<void> {
    let count: number;
    do {
      count = waiting.length;
      await new Promise(setImmediate);
      await new Promise(setImmediate);
    } while (waiting.length > count && waiting.length < MAX_GROUP);
  }

  async function drain(): Promise<void> {
    do {
      await gather();
      await commit(driver, waiting.splice(0, MAX_GROUP));
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write<T>(work: (tx: Transaction) => Promise<T>) {
      const job = { work, ...Promise.withResolvers<unknown>() };
      waiting.push(job);
      draining ??= drain();
      return job.promise as Promise<T>;
    },
    idle: async () => draining,
  };
}

/**
 * A job that fails before writing costs the others nothing. One that fails halfway rolls the group
 * back, and each is then run alone, which is cheaper than a savepoint around every job.
 */
async function commit(driver: Driver, jobs: Job[]): Promise<void> {
  try {
    const answers = await driver.transaction("write", (session) => {
      let isSpoiled = false;
      const watched: Session = {
        dialect: session.dialect,
        run(sql, values) {
          isSpoiled ||= sql.writes;
          return session.run(sql, values).catch((error: unknown) => {
            isSpoiled = true;
            throw error;
          });
        },
      };
      return writeIn(watched, async (tx) => {
        const answers: (() => void)[] = [];
        for (const job of jobs) {
          isSpoiled = false;
          try {
            const result = await job.work(tx);
            answers.push(() => job.resolve(result));
          } catch (error) {
            if (isSpoiled) throw error;
            answers.push(() => job.reject(error));
          }
        }
        return answers;
      });
    });
    for (const answer of answers) answer();
  } catch (error) {
    const isFinal = jobs.length === 1 || error instanceof UnavailableError;
    for (const job of jobs) {
      if (isFinal) job.reject(error);
      else await commit(driver, [job]);
    }
  }
}

/** Lets `work` number its changes, inside a transaction that is already open. */
export async function writeIn<T>(
  session: Session,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const before = (await lockMeta(session))!;
  let seq = before.seq;
  const tx: Transaction = {
    ...session,
    accountsVersion: before.accountsVersion,
    nextSeq: () => ++seq,
  };
  const result = await work(tx);
  if (seq !== before.seq || tx.accountsVersion !== before.accountsVersion) {
    await saveMeta(session, { seq, accountsVersion: tx.accountsVersion });
  }
  return result;
}
