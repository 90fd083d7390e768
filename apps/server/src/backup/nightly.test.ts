import { expect, test } from "bun:test";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { DAY_MS } from "@nhip/shared/days";
import { isPostgresUrl } from "../db/database";
import { clientOf, outcome } from "../testing/client";
import { runCli, serveCli, until } from "../testing/process";
import { scratchDatabase, scratchFolder } from "../testing/scratch";
import { setUpGroup, startWorld } from "../testing/world";
import { dueBackup, nightlyBackups, saveNightly } from "./nightly";

test("a server backs itself up unasked, tells its admins when, and the file restores", async () => {
  const database = await scratchDatabase();
  const dataDir = isPostgresUrl(database) ? scratchFolder() : dirname(database);
  const setup = { database, env: { NHIP_DATA_DIR: dataDir } };
  const served = await serveCli(setup);
  const group = await setUpGroup(fetch, served.url);
  const { admin, companyId, addTask } = group;
  await addTask(admin);
  await until(async () => (await admin.get("/backups")).lastAt);
  expect(await admin.get("/backups")).toMatchObject({ nightly: true, count: 1 });
  expect(await outcome((await group.join("manager")).send("GET", "/backups"))).toBe(
    "403 forbidden",
  );
  await served.stop();

  const [{ path }] = nightlyBackups(join(dataDir, "backups"));
  if (!isPostgresUrl(database)) {
    rmSync(database);
    expect(await runCli(setup)).toEqual({ code: 1, output: expect.stringContaining(path) });
  }
  expect((await runCli(setup, "restore", path)).code).toBe(0);
  const again = clientOf(fetch, admin.token, (await serveCli(setup)).url);
  expect(await again.all(`/tasks?companyId=${companyId}`)).toHaveLength(1);
}, 120_000);

test("one is due at 02:00 in the company's zone, a few are kept, and a failure costs none", async () => {
  const database = await scratchDatabase();
  const { db } = (await startWorld({ database })).server.services;
  const backups = { folder: scratchFolder(), keep: 2 };
  writeFileSync(join(backups.folder, "by-hand.nhip"), "");
  const two = Date.parse("2027-01-07T02:00:00+07:00");
  const save = async (now, signal = new AbortController().signal) =>
    saveNightly(database, await dueBackup(db, backups, now), backups, signal);

  await save(two - 1);
  expect(await dueBackup(db, backups, two - 1)).toBeUndefined();
  expect(basename(await dueBackup(db, backups, two))).toBe("nightly-2027-01-07.nhip");
  expect(await dueBackup(db, { ...backups, keep: 0 }, two)).toBeUndefined();
  await save(two);
  await save(two + DAY_MS);
  await expect(save(two + 2 * DAY_MS, AbortSignal.abort())).rejects.toThrow();
  expect(readdirSync(backups.folder).sort()).toEqual([
    "by-hand.nhip",
    "nightly-2027-01-07.nhip",
    "nightly-2027-01-08.nhip",
  ]);
});

test("admins are told when a backup cannot be made", async () => {
  const file = join(scratchFolder(), "a-file");
  writeFileSync(file, "");
  const env = { NHIP_BACKUP_DIR: join(file, "backups") };
  const { url } = await serveCli({ database: await scratchDatabase(), env });
  const { admin } = await setUpGroup(fetch, url);
  await until(async () => (await admin.get("/backups")).failed);
  expect(await admin.get("/backups")).toMatchObject({ lastAt: null, count: 0 });
}, 120_000);
