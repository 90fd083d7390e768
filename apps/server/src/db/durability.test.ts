import { expect, test } from "bun:test";
import { readdirSync, statSync } from "node:fs";
import { connect, createServer } from "node:net";
import { dirname, join } from "node:path";
import { clientOf, outcome } from "../testing/client";
import { runCli, serveCli } from "../testing/process";
import {
  afterTest,
  POSTGRES_URL,
  scratchDatabase,
  scratchFolder,
  scratchPostgres,
} from "../testing/scratch";
import { setUpGroup, startWorld } from "../testing/world";
import { openDatabase } from "./database";
import { execute } from "./migrations";

const SLOW = 120_000;

test(
  "kill -9 under load loses no acknowledged write",
  async () => {
    const database = await scratchDatabase();
    const first = await serveCli(database);
    const { admin, companyId, addTask } = await setUpGroup(fetch, first.url);
    const acknowledged = [];
    await Promise.allSettled(
      Array.from({ length: 16 }, async () => {
        for (;;)
          if (acknowledged.push((await addTask(admin)).id) === 400) first.child.kill("SIGKILL");
      }),
    );
    expect(acknowledged.length).toBeGreaterThanOrEqual(400);

    const again = clientOf(fetch, admin.token, (await serveCli(database)).url);
    const stored = (await again.all(`/tasks?companyId=${companyId}&q=task`)).map(({ id }) => id);
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
  },
  SLOW,
);

test(
  "with two processes on one database, a pull skips nothing while both write",
  async () => {
    const database = await scratchDatabase();
    const [one, two] = await Promise.all([serveCli(database), serveCli(database)]);
    const { admin, companyId, addTask, join, memberId } = await setUpGroup(fetch, one.url);
    const clients = [admin, clientOf(fetch, admin.token, two.url)];
    const written = new Set();
    const writing = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        for (let count = 0; count < 30; count++)
          written.add((await addTask(clients[writer % 2])).id);
      }),
    );

    const pulled = new Set();
    let page = { cursor: "" };
    for (let turn = 0, isLast = false; !isLast; turn++) {
      isLast = Bun.peek.status(writing) !== "pending";
      page = await clients[turn % 2].get(`/sync?companyId=${companyId}&cursor=${page.cursor}`);
      for (const { type, id } of page.changes) if (type === "tasks") pulled.add(id);
      const { total } = await clients[turn % 2].get(`/reports/progress?companyId=${companyId}`);
      expect(total.todo).toBeGreaterThanOrEqual(pulled.size);
    }
    await writing;
    expect(pulled).toEqual(written);

    const staff = await join("staff");
    const list = () =>
      outcome(clientOf(fetch, staff.token, two.url).send("GET", `/tasks?companyId=${companyId}`));
    expect(await list()).toBe("200");
    await admin.delete(`/members/${await memberId(staff)}`);
    expect(await list()).toBe("403 forbidden");
    await staff.post("/auth/sign-out");
    expect(await list()).toBe("401 unauthorized");
  },
  SLOW,
);

test("a full disk gives 503, keeps reads going, and the retry lands once", async () => {
  const { admin, companyId, server } = await startWorld({
    database: join(scratchFolder(), "full"),
  });
  const limitPages = (count) => execute(server.services.db, `pragma max_page_count = ${count}`);
  const task = { companyId, title: "T", description: "x".repeat(9000) };
  const create = () => outcome(admin.send("POST", "/tasks", task, { "Idempotency-Key": "k" }));
  await limitPages(1);
  expect(await create()).toBe("503 unavailable");
  expect(await admin.all(`/tasks?companyId=${companyId}`)).toEqual([]);
  await limitPages(1_000_000);
  expect([await create(), await create()]).toEqual(["201", "201"]);
  expect(await admin.all(`/tasks?companyId=${companyId}`)).toHaveLength(1);
});

test.if(POSTGRES_URL !== undefined)("a lost PostgreSQL gives 503 until it is back", async () => {
  const url = new URL(await scratchPostgres());
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isDown = false;
  const relay = createServer((socket) => {
    if (isDown) return socket.destroy();
    const pair = [socket, connect(upstream)];
    sockets.push(...pair.map((end) => end.on("error", () => {})));
    socket.pipe(pair[1]).pipe(socket);
  });
  await new Promise((resolve) => relay.listen(0, "127.0.0.1", resolve));
  afterTest(() => relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  const { admin, anonymous, addTask } = await startWorld({ database: url.href });

  isDown = true;
  for (const socket of sockets) socket.destroy();
  await expect(addTask(admin)).rejects.toThrow("503");
  expect(await outcome(anonymous.send("GET", "/health"))).toBe("503 unavailable");
  isDown = false;
  await addTask(admin);
});

test("data files are readable by their owner alone", async () => {
  const database = join(scratchFolder(), "data/nhip.sqlite");
  await startWorld({ database });
  const modeOf = (name) => statSync(join(dirname(database), name)).mode & 0o777;
  expect(modeOf("")).toBe(0o700);
  expect(readdirSync(dirname(database)).map(modeOf)).toEqual([0o600, 0o600, 0o600]);
});

test(
  "a database from a newer release is refused and left as it is",
  async () => {
    const database = await scratchDatabase();
    const db = await openDatabase(database);
    afterTest(db.close);
    await execute(db, "update format set version = 999");
    const { code, output } = await runCli(database);
    expect([code, output]).toEqual([1, expect.stringContaining("made by a newer Nhịp")]);
    expect(await execute(db, "select version from format")).toEqual([{ version: 999 }]);
  },
  SLOW,
);
