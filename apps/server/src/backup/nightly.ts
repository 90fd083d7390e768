import { existsSync, mkdirSync, readdirSync, rmSync, statfsSync, statSync } from "node:fs";
import { join } from "node:path";
import { addDays, type Day, DAY_MS } from "@nhip/shared/days";
import { dayIn, startOf } from "@nhip/shared/work/when";
import { allCompanies } from "../accounts/caller";
import { type Database, openDriver } from "../db/database";
import { backUp } from "./backup";

export interface BackupSettings {
  folder: string;
  /** 0 turns nightly backups off. */
  keep: number;
}

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d\.nhip$/;
const DUE_AFTER_MIDNIGHT_MS = 2 * 3_600_000;

/** Newest first. The folder is the only record of them, so it cannot claim one that is gone. */
export function nightlyBackups(folder: string): { path: string; at: number; size: number }[] {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => NIGHTLY.test(name))
    .map((name) => {
      const { mtimeMs, size } = statSync(join(folder, name));
      return { path: join(folder, name), at: mtimeMs, size };
    })
    .sort((a, b) => b.at - a.at);
}

/** The date of the latest 02:00. A server that was off at that hour catches up when it starts. */
function dueDay(now: number, timeZone: string): Day {
  const today = dayIn(now, timeZone);
  return now - startOf(today, timeZone) >= DUE_AFTER_MIDNIGHT_MS ? today : addDays(today, -1);
}

/** What a killed process left. A fresh one may be another process's work. */
function removeUnfinished(folder: string): void {
  for (const name of readdirSync(folder).filter((each) => /^nightly-.*\.partial$/.test(each))) {
    if (Date.now() - statSync(join(folder, name)).mtimeMs > DAY_MS / 24) rmSync(join(folder, name));
  }
}

/** The path of the backup that is due and not yet made, if any. */
export async function dueBackup(
  db: Database,
  { folder, keep }: BackupSettings,
  now: number,
): Promise<string | undefined> {
  const [top] = await allCompanies(db);
  const path =
    top && keep > 0 ? join(folder, `nightly-${dueDay(now, top.timeZone)}.nhip`) : undefined;
  return path && !existsSync(path) ? path : undefined;
}

/** Old backups go only once the new one is whole, so a damaged database never pushes them out. */
export async function saveNightly(
  location: string,
  path: string,
  { folder, keep }: BackupSettings,
  signal: AbortSignal,
): Promise<void> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeUnfinished(folder);
  const { bavail, bsize } = statfsSync(folder);
  // A backup that fills the disk would stop the server's writes.
  if (bavail * bsize < 2 * (nightlyBackups(folder)[0]?.size ?? 0))
    throw new Error(`There is too little room in ${folder}`);
  // A connection of its own, since with SQLite a transaction holds the server's only one.
  const db = await openDriver(location);
  await backUp(db, path, signal).finally(db.close);
  const older = nightlyBackups(folder).filter((backup) => backup.path !== path);
  for (const backup of older.slice(keep - 1)) rmSync(backup.path, { force: true });
}
