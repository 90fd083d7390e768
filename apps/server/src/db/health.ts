import { type Driver, UnavailableError } from "./driver";
import { type Placeholders, statement } from "./statement";
import type { Write } from "./writer";

/** A small write can succeed where users' writes fail, so theirs are remembered for this long. */
const FAILURE_HOLDS_MS = 5000;
/** Anyone may ask, so a probe's answer serves for this long. */
const PROBE_HOLDS_MS = 1000;
const PROBE_TIMEOUT_MS = 3000;

const writeProbe = statement((db, p: Placeholders<{ now: number }>) =>
  db
    .insertInto("attempts")
    .values({ key: "health", count: 0, expiresAt: p.now })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ expiresAt: p.now })),
);

export interface Watched {
  write: Write;
  /** Rejects unless the database is sound as far as is known, and takes a write promptly. */
  requireHealthy(): Promise<void>;
}

export function watchHealth(driver: Driver, write: Write): Watched {
  let failure: { error: UnavailableError; until: number } | undefined;
  let probe: Promise<unknown> | undefined;

  function startProbe(): Promise<unknown> {
    const forget = (): void => (probe = undefined);
    const written = write((tx) => writeProbe(tx, { now: Date.now() }));
    written.then(() => setTimeout(forget, PROBE_HOLDS_MS).unref(), forget);
    return written;
  }

  return {
    write(work) {
      const written = write(work);
      written.then(
        () => (failure = undefined),
        (error: unknown) => {
          if (error instanceof UnavailableError)
            failure = { error, until: performance.now() + FAILURE_HOLDS_MS };
        },
      );
      return written;
    },
    async requireHealthy() {
      const fault =
        driver.fault?.() ?? (failure && failure.until > performance.now() && failure.error);
      if (fault) throw fault;
      await promptly((probe ??= startProbe()));
    },
  };
}

function promptly(written: Promise<unknown>): Promise<unknown> {
  const { promise, reject } = Promise.withResolvers();
  const late = (): void => reject(new UnavailableError(new Error("writes are not answered")));
  const timer = setTimeout(late, PROBE_TIMEOUT_MS);
  return Promise.race([written, promise]).finally(() => clearTimeout(timer));
}
