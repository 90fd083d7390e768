/**
 * Keeps each command on the database that is in use. The data folder notes which one was last
 * served or restored, since a move leaves the old one behind, looking as good as ever.
 */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { nightlyBackups } from "./backup/nightly";
import { isPostgresUrl } from "./db/database";
import { isMissing, lockFolder } from "./db/sqliteFile";
import type { Settings } from "./settings";

/** Without the password. */
export function describeDatabase(location: string): string {
  if (!isPostgresUrl(location)) return `SQLite at ${location}`;
  const url = URL.parse(location);
  return url ? `PostgreSQL at ${url.host}${url.pathname}` : "PostgreSQL";
}

function noteIn(dataDir: string): string {
  return join(dataDir, "live-database");
}

function readNote(dataDir: string): string {
  return existsSync(noteIn(dataDir)) ? readFileSync(noteIn(dataDir), "utf8").trim() : "";
}

/** A restore elsewhere, while a server runs on the folder's own database, is only a rehearsal. */
export function noteLive({ dataDir, database }: Settings, event: "served" | "restored"): void {
  const live = describeDatabase(database);
  try {
    if (readNote(dataDir) === live) return;
    using idle = event === "restored" ? lockFolder(dataDir, "alone") : undefined;
    if (event === "restored" && !idle) return;
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(noteIn(dataDir), `${live}\n`, { mode: 0o600 });
  } catch (error) {
    // A server must start on a full disk, and with PostgreSQL it needs no folder.
    console.error(`Could not note which database is in use: ${(error as Error).message}`);
  }
}

function refuseLeftBehind({ dataDir, database }: Settings): void {
  const live = readNote(dataDir);
  if (!live || live.startsWith("PostgreSQL") === isPostgresUrl(database)) return;
  const cure = isPostgresUrl(database) ? "Unset DATABASE_URL" : "Set DATABASE_URL";
  throw new Error(
    `The database in use is ${live}, not ${describeDatabase(database)}. ${cure}, or delete ${noteIn(dataDir)} if that is wrong.`,
  );
}

/** A wrong setting must not give an empty or stale backup that looks like a good one. */
export function existingDatabase(settings: Settings): string {
  const { database } = settings;
  refuseLeftBehind(settings);
  if (isPostgresUrl(database) || !isMissing(database)) return database;
  throw new Error(`There is no database at ${database}. Check NHIP_DATA_DIR or DATABASE_URL.`);
}

/** A server that has lost its database must not start afresh, and offer a set-up link. */
export function requireServable(settings: Settings): void {
  const { database, backups } = settings;
  if (isPostgresUrl(database)) return;
  refuseLeftBehind(settings);
  const latest = nightlyBackups(backups.folder)[0]?.path;
  if (!isMissing(database) || (!latest && isMissing(`${database}-wal`))) return;
  throw new Error(
    `${database} is missing, though it has been in use. Put it back, or run nhip restore ${latest ?? "with a backup"}. To start afresh, use an empty folder.`,
  );
}
