import type { Driver } from "./driver";
import { migrate } from "./migrations";
import { createRevisionReader, type Revision } from "./revision";
import { openSqlite } from "./sqlite";
import { lookup } from "./statement";
import { createWriter, type Write } from "./writer";

export interface Database extends Driver {
  write: Write;
  revision(): Promise<Revision>;
}

export function isPostgresUrl(location: string): boolean {
  return /^postgres(ql)?:\/\//.test(location);
}

/** Opens a PostgreSQL URL, a SQLite file or `:memory:`, and brings its tables up to date. */
export async function openDatabase(location: string): Promise<Database> {
  const driver = isPostgresUrl(location)
    ? (await import("./postgres")).openPostgres(location)
    : openSqlite(location);
  try {
    await driver.transaction("write", migrate);
  } catch (error) {
    await driver.close();
    throw error;
  }
  const { write, idle } = createWriter(driver);
  return {
    ...driver,
    write,
    revision: createRevisionReader(driver),
    close: () => idle().then(driver.close),
  };
}

export const readMeta = lookup((db) => db.selectFrom("meta").selectAll());
