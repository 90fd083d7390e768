import { mkdirSync, rmSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { pendingSetupCode } from "../accounts/setupRoutes";
import { isPostgresUrl, openDriver, withDatabase } from "../db/database";
import { filesOf, isDamaged, isMissing, lockFolder, moveFiles } from "../db/sqliteFile";
import { refreshFacts } from "../reports/facts";
import { saveSnapshot } from "./backup";
import { type Accounts, readAccounts } from "./laterAccounts";
import { restore } from "./restore";

export interface Recovery {
  database: string;
  dataDir: string;
  /** Puts accounts back as they were too. */
  oldAccounts?: boolean;
}

export interface Recovered {
  /** Where the replaced data is, if there was any. */
  keptIn?: string;
  hasLaterAccounts: boolean;
}

/** Restores a checked backup over whatever is there: a database in use, a damaged one or none. */
export async function recover(file: string, recovery: Recovery): Promise<Recovered> {
  const { database } = recovery;
  const isUsable = isPostgresUrl(database) || !(isMissing(database) || (await isDamaged(database)));
  return isUsable ? replaceRows(file, recovery) : replaceFiles(file, recovery);
}

function restoreAt(
  location: string,
  file: string,
  beforeReplacing: Parameters<typeof restore>[2],
): Promise<void> {
  return withDatabase(location, async (db) => {
    await restore(db, file, beforeReplacing);
    // The restore has succeeded whatever becomes of this.
    await refreshFacts(db, new Map()).catch(() => {});
  });
}

/** Writes wait from before the safety copy, so each is either in that or in the restored database. */
async function replaceRows(
  file: string,
  { database, dataDir, oldAccounts }: Recovery,
): Promise<Recovered> {
  let keptIn: string | undefined;
  await restoreAt(database, file, async (tx) => {
    if (await pendingSetupCode(tx, {})) return undefined;
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    await saveSnapshot(tx, (keptIn = join(dataDir, `before-restore-${Date.now()}.nhip`)));
    return oldAccounts ? undefined : readAccounts(tx);
  });
  return { keptIn, hasLaterAccounts: keptIn !== undefined && !oldAccounts };
}

/** The new database is made beside the old one, which is not touched until that is whole. */
async function replaceFiles(file: string, { database, oldAccounts }: Recovery): Promise<Recovered> {
  const folder = dirname(database);
  using lock = lockFolder(folder, "alone");
  if (!lock) {
    throw new Error(
      `${database} is ${isMissing(database) ? "missing" : "damaged"}, and a server is still using it. Stop the server, then restore again. Nothing was changed.`,
    );
  }
  const accounts = oldAccounts || isMissing(database) ? undefined : await salvageAccounts(database);
  const workshop = join(folder, "restoring");
  const fresh = join(workshop, basename(database));
  const clear = (): void => rmSync(workshop, { recursive: true, force: true });
  clear();
  try {
    await restoreAt(fresh, file, async () => accounts);
    const keptIn = filesOf(database).length > 0 ? join(folder, `damaged-${Date.now()}`) : undefined;
    if (keptIn) moveFiles(database, keptIn);
    moveFiles(fresh, folder);
    return { keptIn, hasLaterAccounts: accounts !== undefined };
  } finally {
    clear();
  }
}

async function salvageAccounts(database: string): Promise<Accounts | undefined> {
  try {
    const db = await openDriver(database);
    return await readAccounts(db, true).finally(db.close);
  } catch {
    return undefined;
  }
}
