import { expect, setDefaultTimeout, test } from "bun:test";
import { $ } from "bun";
import { clientOf } from "../testing/client";
import { serveCli, until } from "../testing/process";
import { afterTest, POSTGRES_URL, scratchPostgres, scratchSqlite } from "../testing/scratch";
import { setUpGroup } from "../testing/world";
import { execute } from "./migrations";
import { openPostgres } from "./postgres";

setDefaultTimeout(120_000);

test.if(Bun.which("prlimit") !== null)(
  "health fails while the file cannot grow, and recovers",
  async () => {
    // Past the limit a write then fails, as on a full disk, instead of ending the process.
    const through = ["sh", "-c", `trap '' XFSZ; exec "$@"`, "sh"];
    const served = await serveCli({ database: scratchSqlite(), through });
    const { admin, companyId, addTask } = await setUpGroup(fetch, served.url);
    expect(await served.health()).toBe(200);
    await $`prlimit --pid ${served.child.pid} --fsize=1000:`;
    await until(async () => (await served.health()) === 503);
    await expect(addTask(admin)).rejects.toThrow("503");
    expect(await admin.all(`/tasks?companyId=${companyId}`)).toEqual([]);
    await $`prlimit --pid ${served.child.pid} --fsize=unlimited:`;
    await addTask(admin);
    expect(await served.health()).toBe(200);
  },
);

test.if(POSTGRES_URL !== undefined)(
  "a process that freezes in a write does not stop the other",
  async () => {
    const database = await scratchPostgres();
    const [frozen, other] = await Promise.all([serveCli(database), serveCli(database)]);
    const { admin, companyId, addTask } = await setUpGroup(fetch, frozen.url);
    const watcher = openPostgres(database);
    afterTest(watcher.close);

    // The test holds the lock until the write waits for it, so that it freezes just as it gets it.
    let interrupted;
    await watcher.transaction("write", async (tx) => {
      await execute(tx, "select * from meta for update");
      interrupted = admin.send("POST", "/tasks", { companyId, title: "Frozen" });
      const [{ pid }] = await execute(tx, "select pg_backend_pid() as pid");
      const waiters = `select 1 from pg_stat_activity where ${pid} = any(pg_blocking_pids(pid))`;
      await until(async () => (await execute(watcher, waiters)).length > 0);
      frozen.child.kill("SIGSTOP");
    });

    expect(await other.health()).toBe(503);
    const elsewhere = clientOf(fetch, admin.token, other.url);
    await addTask(elsewhere, { title: "Meanwhile" });
    expect(await other.health()).toBe(200);

    frozen.child.kill("SIGCONT");
    expect((await interrupted).status).toBe(503);
    await addTask(admin, { title: "Thawed" });
    const tasks = await elsewhere.all(`/tasks?companyId=${companyId}`);
    expect(tasks.map(({ title }) => title)).toEqual(["Thawed", "Meanwhile"]);
  },
);
