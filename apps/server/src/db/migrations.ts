import { randomSecret } from "../accounts/secrets";
import type { Dialect, Session } from "./driver";
import { schemaV1 } from "./schemaV1";
import { schemaV2 } from "./schemaV2";
import { findOnce, runOnce } from "./statement";

const MIGRATIONS: ((dialect: Dialect) => string[])[] = [schemaV1, schemaV2];

/** The version of the database, and of a server backup. */
export const FORMAT_VERSION = MIGRATIONS.length;

export function refuseNewer(what: string, version: number): void {
  if (version <= FORMAT_VERSION) return;
  throw new Error(
    `This ${what} was made by a newer Nhịp (format ${version}; this one reads up to ${FORMAT_VERSION}). Upgrade Nhịp. Nothing was changed.`,
  );
}

export function execute(session: Session, text: string): Promise<unknown[]> {
  return session.run({ text, writes: true }, []);
}

/** Brings the tables forward to `target`, inside the caller's transaction. */
export async function migrate(tx: Session, target = FORMAT_VERSION): Promise<void> {
  // Two servers that start together must not both create the tables.
  if (tx.dialect === "postgres") {
    await execute(tx, "set local lock_timeout = 0");
    await execute(tx, "select pg_advisory_xact_lock(4680)");
  }
  await execute(tx, "create table if not exists format (version integer not null)");
  const { version = 0 } = (await findOnce(tx, (db) => db.selectFrom("format").selectAll())) ?? {};
  refuseNewer("database", version);
  if (version >= target) return;
  if (version > 0)
    console.error(`Upgrading from format ${version}. With years of data this takes a while.`);

  for (const migration of MIGRATIONS.slice(version, target)) {
    for (const text of migration(tx.dialect)) await execute(tx, text);
  }
  if (version === 0) {
    const [epoch, accountsVersion, setupCode] = [randomSecret(), randomSecret(), randomSecret()];
    await runOnce(tx, (db) =>
      db.insertInto("meta").values({ seq: 0, epoch, accountsVersion, setupCode }),
    );
  }
  await runOnce(tx, (db) => db.deleteFrom("format"));
  await runOnce(tx, (db) => db.insertInto("format").values({ version: target }));
}
