import { existsSync, statSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { issueCode } from "./accounts/codes";
import { pendingSetupCode } from "./accounts/setupRoutes";
import { findByLogin, normalizeLogin } from "./accounts/users";
import { backUp } from "./backup/backup";
import { recover } from "./backup/recover";
import { checkBackup } from "./backup/restore";
import { isPostgresUrl, withDatabase } from "./db/database";
import { IN_MEMORY } from "./db/sqlite";
import { lockFolder } from "./db/sqliteFile";
import { listen } from "./listen";
import { describeDatabase, existingDatabase, noteLive, requireServable } from "./liveDatabase";
import { createServer } from "./server";
import { localUrl, readSettings } from "./settings";
import { findWebRoot } from "./web/webApp";

function refuseFolder(file: string): void {
  if (existsSync(file) && statSync(file).isDirectory())
    throw new Error(`${file} is a folder. Name a file, such as ${join(file, "backup.nhip")}.`);
}

export async function serve(): Promise<void> {
  const settings = readSettings();
  const isSqlite = !isPostgresUrl(settings.database);
  using lock = isSqlite ? lockFolder(settings.dataDir, "shared") : undefined;
  if (isSqlite && !lock)
    throw new Error("A restore is under way. Start the server once it has ended.");
  requireServable(settings);
  const server = await createServer({ ...settings, webRoot: findWebRoot() });
  noteLive(settings, "served");
  await listen(server, settings);
}

export async function serveDemo(): Promise<void> {
  const { addDemoGroup, demoSignIns } = await import("./demo/demo");
  const settings = readSettings();
  const options = { database: IN_MEMORY, demo: true, fastPasswords: true, webRoot: findWebRoot() };
  const server = await createServer({ ...settings, ...options, backups: undefined });
  await addDemoGroup(server);
  await listen(server, settings, demoSignIns());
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
  console.log(`Saved a backup of ${describeDatabase(location)} to ${file}`);
}

export async function restoreBackup(
  file: string,
  options: { oldAccounts?: boolean },
): Promise<void> {
  const settings = readSettings();
  refuseFolder(file);
  if (!existsSync(file)) throw new Error(`There is no file ${file}. Nothing was changed.`);
  const { createdAt } = await checkBackup(file);
  const { keptIn, hasLaterAccounts } = await recover(file, { ...settings, ...options });
  noteLive(settings, "restored");
  if (keptIn) console.log(`The data being replaced is kept in ${keptIn}`);
  console.log(`Restored the backup of ${createdAt} to ${describeDatabase(settings.database)}`);
  console.log(
    hasLaterAccounts
      ? "Later removals, roles, passwords and sign-outs have been kept."
      : "Members and passwords are as in the backup. Remove anyone who has left since, and reset any password that has leaked.",
  );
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
