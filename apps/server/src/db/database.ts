import type { Driver } from "./driver";
import { type Watched, watchHealth } from "./health";
import { execute, migrate } from "./migrations";
import { createRevisionReader, type Revision } from "./revision";
import { openSqlite } from "./sqlite";
import { lookup } from "./statement";
import { createWriter } from "./writer";

export interface Database extends Driver, Watched {
  revision(): Promise<Revision>;
}

export function isPostgresUrl(location: string): boolean {
  return /^postgres(ql)?:\/\//.test(location);
}

/** Opens a PostgreSQL URL, a SQLite file or `:memory:` as it is. */
export async function openDriver(location: string): Promise<Driver> {
  return isPostgresUrl(location)
    ? (await import("./postgres")).openPostgres(location)
    : openSqlite(location);
}

/** Opens a database and brings its tables up to date. */
export async function openDatabase(location: string): Promise<Database> {
  const driver = await openDriver(location);
  try {
    // 32 MB holds the pages that a day's lists and searches read again and again.
    if (driver.dialect === "sqlite") await execute(driver, "pragma cache_size = -32000");
    await driver.transaction("write", migrate);
  } catch (error) {
    await driver.close();
    throw error;
  }
  const { write, idle } = createWriter(driver);
  return {
    ...driver,
    ...watchHealth(driver, write),
    revision: createRevisionReader(driver),
    close: () => idle().then(driver.close),
  };
}

export const readMeta = lookup((db) => db.selectFrom("meta").selectAll());

export async function withDatabase<T>(
  location: string,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db = await openDatabase(location);
  return work(db).finally(db.close);
}
