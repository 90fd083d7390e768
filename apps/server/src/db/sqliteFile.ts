import { Database } from "bun:sqlite";
import { chmodSync, existsSync, mkdirSync, renameSync, statSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";

/** What SQLite says of a file whose contents are wrong. */
export const DAMAGE = /^SQLITE_(CORRUPT|NOTADB)/;

/**
 * SQLite gives its log files the mode of the database, so that is set before it opens. A file that
 * exists is not opened here, since closing it would drop the locks of the whole process.
 */
export function makePrivateFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  if (!existsSync(path)) writeFileSync(path, "", { flag: "a", mode: 0o600 });
  chmodSync(path, 0o600);
}

/** An empty file counts as missing: SQLite would make a new database of it, and delete its log. */
export function isMissing(path: string): boolean {
  return !statSync(path, { throwIfNoEntry: false })?.size;
}

/** The database and its logs, as far as they exist. */
export function filesOf(path: string): string[] {
  return ["-wal", "-shm", ""].map((ending) => path + ending).filter((file) => existsSync(file));
}

export function moveFiles(path: string, folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const file of filesOf(path)) renameSync(file, join(folder, basename(file)));
}

/**
 * Servers share a lock on the database's folder, and whoever replaces its files takes it alone.
 * It is SQLite's lock on an empty file, so it ends with its process and outlasts a moved database.
 * Gives nothing if the lock is taken.
 */
export function lockFolder(folder: string, mode: "shared" | "alone"): Disposable | undefined {
  const file = join(folder, "nhip.lock");
  makePrivateFile(file);
  const lock = new Database(file);
  try {
    lock.run("pragma journal_mode = memory");
    lock.run(mode === "alone" ? "begin exclusive" : "begin; select * from sqlite_master");
    return lock;
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== "SQLITE_BUSY") throw error;
  }
}

const CHECK = `
  import { Database } from "bun:sqlite";
  try {
    const db = new Database(process.env.NHIP_CHECKED, { readonly: true });
    db.run("pragma busy_timeout = 5000");
    if (db.query("pragma quick_check(1)").values()[0][0] !== "ok") console.log("SQLITE_CORRUPT");
  } catch (error) {
    console.log(error.code);
  }`;

/** Reads every page. SQLite cannot do that in slices, so it runs in a process of its own. */
export async function isDamaged(path: string, signal?: AbortSignal): Promise<boolean> {
  const env = { ...process.env, NHIP_CHECKED: path };
  const check = Bun.spawn([process.execPath, "-e", CHECK], { env, signal });
  const [verdict] = await Promise.all([new Response(check.stdout).text(), check.exited]);
  return DAMAGE.test(verdict);
}
