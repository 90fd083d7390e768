import { onTestFinished } from "bun:test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execute } from "../db/migrations";
import { openPostgres } from "../db/postgres";

/** Set it to run the suite on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

let cleanUps: (() => unknown)[] = [];

/** Runs when the current test ends, latest first. */
export function afterTest(cleanUp: () => unknown): void {
  if (cleanUps.push(cleanUp) > 1) return;
  onTestFinished(async () => {
    const due = cleanUps.reverse();
    cleanUps = [];
    for (const each of due) await each();
  });
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "nhip-test-"));
  afterTest(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function scratchSqlite(): string {
  return join(scratchFolder(), "nhip.sqlite");
}

/** The URL of an empty PostgreSQL schema, if the suite runs on PostgreSQL. */
export async function scratchPostgres(): Promise<string | undefined> {
  if (!POSTGRES_URL) return undefined;
  const schema = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  const admin = openPostgres(POSTGRES_URL);
  await execute(admin, `create schema ${schema}`);
  afterTest(() => execute(admin, `drop schema ${schema} cascade`).finally(admin.close));
  const url = new URL(POSTGRES_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  url.searchParams.set("application_name", schema);
  return url.href;
}

/** An empty database that outlives a server. */
export async function scratchDatabase(): Promise<string> {
  return (await scratchPostgres()) ?? scratchSqlite();
}
