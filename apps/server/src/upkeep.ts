import { setTimeout as sleep } from "node:timers/promises";
import { createQueue } from "@nhip/shared/queue";
import { releaseStrandedVehicles } from "./accounts/releaseVehicles";
import { dueBackup, saveNightly } from "./backup/nightly";
import { sweepFiles } from "./files/sweep";
import { forgetExpired } from "./housekeeping";
import { renewOutdated } from "./outdated";
import { markPastTasks } from "./records/past";
import { refreshFacts } from "./reports/facts";
import type { Services } from "./services";
import { recomputeStale } from "./tasks/recompute";
import { indexBacklog } from "./tasks/searchIndex";

const SECOND = 1000;
const HOUR = 3600 * SECOND;

/** What a running server does unasked. The function that it gives ends that, for a clean close. */
export function startUpkeep(services: Services): () => Promise<unknown> {
  const { db, facts, log, now, options } = services;
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (ms: number): Promise<void> => sleep(ms, undefined, { signal }).catch(() => {});

  // SQLite's log cannot be emptied during a long read, so none runs while all records are rewritten.
  const inTurn = createQueue();

  /** After a failure it waits at least ten minutes. */
  async function repeat(
    name: string,
    first: number,
    every: number,
    work: () => Promise<unknown>,
  ): Promise<void> {
    for (await pause(first); !signal.aborted; await pause(every)) {
      await work().catch((error: Error) => {
        if (!signal.aborted) log.warn(`${name} failed: ${error.message}`);
        return pause(HOUR / 6);
      });
    }
  }

  async function backUpIfDue(): Promise<void> {
    const { database, backups } = options;
    const path = backups && (await dueBackup(db, backups, now()));
    if (path) {
      await saveNightly(database!, path, backups, signal).catch((error: unknown) => {
        services.hasBackupFailed = true;
        throw error;
      });
    }
    services.hasBackupFailed = false;
  }

  const running = Promise.all([
    // In this order, so that the first report after an upgrade does not share its time.
    repeat("Loading the reports and renewing records", 0, 10 * SECOND, async () => {
      await refreshFacts(db, facts, signal);
      await inTurn(() => renewOutdated(db, signal));
    }),
    repeat("Changing the time zone", 0, 60 * SECOND, () => recomputeStale(db, signal)),
    repeat("Freeing leavers' vehicles", 0, 24 * HOUR, () => releaseStrandedVehicles(services)),
    repeat("Indexing tasks", 0, SECOND / 5, () => indexBacklog(db, signal)),
    repeat("Checking the database", 0, 24 * HOUR, () => inTurn(async () => db.inspect?.(signal))),
    repeat("The nightly backup", 5 * SECOND, 10 * SECOND, () => inTurn(backUpIfDue)),
  ]);
  // Each step of these is a write, which closing waits for.
  void repeat("Tidying", HOUR / 6, 6 * HOUR, () =>
    Promise.all([forgetExpired(db, now()), markPastTasks(db, now())]),
  );
  void repeat("Deleting unwanted files", 0, 10 * SECOND, () => sweepFiles(db, now()));
  return () => (stopping.abort(), running);
}
