import { existsSync, mkdirSync, statSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { issueCode } from "./accounts/codes";
import { pendingSetupCode } from "./accounts/setupRoutes";
import { findByLogin, normalizeLogin } from "./accounts/users";
import { backUp } from "./backup/backup";
import { checkBackup, restore } from "./backup/restore";
import { type Database, isPostgresUrl, openDatabase } from "./db/database";
import { IN_MEMORY } from "./db/sqlite";
import { listen } from "./listen";
import { createServer } from "./server";
import { localUrl, readSettings, type Settings } from "./settings";
import { findWebRoot } from "./web/webApp";

async function withDatabase(
  location: string,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const db = await openDatabase(location);
  await work(db).finally(db.close);
}

/** A wrong `NHIP_DATA_DIR` must not give an empty backup that looks like a good one. */
function existingDatabase({ database }: Settings): string {
  if (isPostgresUrl(database) || existsSync(database)) return database;
  throw new Error(`There is no database at ${database}. Check NHIP_DATA_DIR or DATABASE_URL.`);
}

function refuseFolder(file: string): void {
  if (existsSync(file) && statSync(file).isDirectory())
    throw new Error(`${file} is a folder. Name a file, such as ${join(file, "backup.nhip")}.`);
}

export async function serve(): Promise<void> {
  const settings = readSettings();
  await listen(await createServer({ ...settings, webRoot: findWebRoot() }), settings);
}

export async function serveDemo(): Promise<void> {
  const { addDemoGroup, demoSignIns } = await import("./demo/demo");
  const settings = readSettings();
  const options = { database: IN_MEMORY, demo: true, fastPasswords: true, webRoot: findWebRoot() };
  const server = await createServer({ ...settings, ...options });
  await addDemoGroup(server);
  await listen(server, settings);
  console.log(demoSignIns());
}

export async function saveBackup(file: string): Promise<void> {
  const location = existingDatabase(readSettings());
  if (resolve(file).startsWith(`${location}-`) || resolve(file) === location) {
    throw new Error("That file is the database itself. Choose another name.");
  }
  refuseFolder(file);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await withDatabase(location, async (db) => {
    if (await pendingSetupCode(db, {}))
      throw new Error("The database has no company yet. Check NHIP_DATA_DIR or DATABASE_URL.");
    await backUp(db, file);
  });
  console.log(`Saved a backup to ${file}`);
}

export async function restoreBackup(file: string): Promise<void> {
  const { database, dataDir } = readSettings();
  refuseFolder(file);
  if (!existsSync(file)) throw new Error(`There is no file ${file}. Nothing was changed.`);
  const { createdAt } = await checkBackup(file);
  await withDatabase(database, async (db) => {
    const isEmpty = await pendingSetupCode(db, {});
    if (!isEmpty) {
      mkdirSync(dataDir, { recursive: true, mode: 0o700 });
      const kept = join(dataDir, `before-restore-${Date.now()}.nhip`);
      await backUp(db, kept);
      console.log(`The data being replaced is kept in ${kept}`);
    }
    await restore(db, file);
  });
  console.log(`Restored the backup of ${createdAt}`);
}

export async function printResetLink(login: string): Promise<void> {
  const settings = readSettings();
  const publicUrl = settings.publicUrl ?? localUrl(settings.host, settings.port);
  await withDatabase(existingDatabase(settings), async (db) => {
    const user = await findByLogin(db, normalizeLogin(login));
    if (!user) throw new Error(`Nobody signs in as ${login}`);
    const { url } = await db.write((tx) =>
      issueCode(tx, { userId: user.id }, publicUrl, Date.now()),
    );
    console.log(`This link sets a new password, once, within a day: ${url}`);
  });
}
