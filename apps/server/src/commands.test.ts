import { expect, test } from "bun:test";
import { dirname, join } from "node:path";
import { readSettings } from "./settings";
import { runCli } from "./testing/process";
import { scratchSqlite } from "./testing/scratch";
import { startServer } from "./testing/world";

test("a wrong setting is named, with what it must be", () => {
  for (const [env, message] of [
    [{ PORT: "99999" }, "PORT: must be a whole number from 0 to 65535"],
    [{ NHIP_RATE_LIMIT: "many" }, "NHIP_RATE_LIMIT: must be a whole number of 0 or more"],
    [{ NHIP_AI_TIMEOUT: "120" }, "NHIP_AI_TIMEOUT: must be a whole number from 1 to 60"],
    [{ NHIP_DATA_DIR: import.meta.path }, "NHIP_DATA_DIR: must be a folder"],
  ]) {
    expect(() => readSettings(env)).toThrow(message);
  }
});

test("a wrong path or an empty database is refused in plain words", async () => {
  const database = scratchSqlite();
  await startServer({ database });
  const folder = dirname(database);
  const missing = join(folder, "missing", "backup.nhip");
  for (const [command, path, words] of [
    ["backup", folder, "is a folder"],
    ["backup", missing, "There is no folder"],
    ["backup", join(folder, "backup.nhip"), "no company yet"],
    ["restore", missing, "There is no file"],
  ]) {
    expect(await runCli(database, command, path)).toEqual({
      code: 1,
      output: expect.stringContaining(words),
    });
  }
}, 60_000);

test("a PostgreSQL that does not answer is named, without its password", async () => {
  const closed = Bun.listen({ hostname: "127.0.0.1", port: 0, socket: { data() {} } });
  const url = `postgres://nhip:secret@127.0.0.1:${closed.port}/nhip`;
  closed.stop(true);
  const { code, output } = await runCli(url);
  expect([code, output]).toEqual([1, expect.stringMatching(/127\.0\.0\.1.*Check DATABASE_URL/)]);
  expect(output).not.toContain("secret");
}, 60_000);
