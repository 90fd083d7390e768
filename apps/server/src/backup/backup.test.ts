import { expect, test } from "bun:test";
import { existsSync, statSync } from "node:fs";
import { join } from "node:path";
import { RESOURCE_NAMES } from "@nhip/shared/records/resources";
import { clientOf } from "../testing/client";
import { runCli } from "../testing/process";
import { scratchDatabase, scratchFolder, scratchSqlite } from "../testing/scratch";
import { PASSWORD, startServer, startWorld } from "../testing/world";
import { backUp } from "./backup";
import { restore } from "./restore";

const SLOW = 120_000;

test(
  "a backup taken under load restores, keeps what it replaces, and resets phones",
  async () => {
    const database = await scratchDatabase();
    const { admin, companyId, addTask } = await startWorld({ database });
    const file = join(scratchFolder(), "backup.nhip");
    await admin.post("/tasks/batch", { items: Array(300).fill({ companyId, title: "Kept" }) });
    const saving = runCli(database, "backup", file);
    while (Bun.peek.status(saving) === "pending") await addTask(admin, { title: "Meanwhile" });
    expect((await saving).code).toBe(0);
    expect(statSync(file).mode & 0o777).toBe(0o600);

    await addTask(admin, { title: "Later" });
    const report = `/reports/progress?companyId=${companyId}`;
    await admin.get(report);
    const { cursor } = await admin.get(`/sync?companyId=${companyId}`);
    const { code, output } = await runCli(database, "restore", file);
    expect(code).toBe(0);
    expect(existsSync(/is kept in (.+)/.exec(output)[1])).toBe(true);

    await addTask(admin);
    const found = async (q) => (await admin.all(`/tasks?companyId=${companyId}&q=${q}`)).length;
    expect([await found("kept"), await found("later")]).toEqual([300, 0]);
    expect((await admin.get(report)).total.todo).toBe(await found(""));
    expect((await admin.get(`/sync?companyId=${companyId}&cursor=${cursor}`)).reset).toBe(true);
  },
  SLOW,
);

test("a backup moves a company from SQLite to the suite's database and back", async () => {
  const world = await startWorld({ database: scratchSqlite() });
  const staff = await world.join("staff");
  const task = await world.addTask(staff, { title: "Hợp đồng", due: "2027-01-01" });
  await staff.patch(`/tasks/${task.id}`, { status: "done" });
  await world.addTask(world.admin);
  const view = async (server) => {
    const client = clientOf(server.fetch, staff.token);
    const mine = `companyId=${world.companyId}`;
    const paths = [`/tasks?${mine}&q=hop&doneLate=true`, `/tasks/${task.id}/history`];
    return [
      (await client.get(`/sync?${mine}`)).changes,
      { ...(await client.get("/me")), restore: undefined },
      ...(await Promise.all(paths.map(client.get))),
    ];
  };

  let { server } = world;
  for (const database of [await scratchDatabase(), scratchSqlite()]) {
    const file = join(scratchFolder(), "backup.nhip");
    await backUp(server.services.db, file);
    server = await startServer({ database, now: () => world.clock.now });
    await restore(server.services.db, file);
    expect(await view(server)).toEqual(await view(world.server));
  }
});

test("a cut, altered, foreign, newer or missing backup changes nothing", async () => {
  const { admin, server, addTask } = await startWorld();
  const file = join(scratchFolder(), "backup.nhip");
  await backUp(server.services.db, file);
  const task = await addTask(admin);
  const bytes = await Bun.file(file).bytes();
  const text = Buffer.from(Bun.gunzipSync(bytes)).toString();
  for (const [contents, message] of [
    [bytes.subarray(0, -20), "not a whole"],
    [bytes.with(200, bytes[200] ^ 1), "not a whole"],
    [Bun.gzipSync(text.replace('{"end":true}\n', "")), "not a whole"],
    ["", "not a whole"],
    ["name,phone", "not a whole"],
    [Bun.gzipSync(text.replace(/"version":\d+/, '"version":999')), "newer Nhịp"],
    [Bun.gzipSync(text.replace('"passwordHash"', '"unknown"')), "unknown"],
  ]) {
    await Bun.write(file, contents);
    await expect(restore(server.services.db, file)).rejects.toThrow(message);
  }
  await expect(restore(server.services.db, `${file}.missing`)).rejects.toThrow("no such file");
  await admin.get(`/tasks/${task.id}`);
});

const signIn = { login: "giamdoc@demo.test", password: "nhip-demo" };

// The fixtures hold the demo group. They are never made again: a new format gets new ones.
async function openFixture(kind, format) {
  const fixture = (ending) => join(import.meta.dir, "fixtures", `v${format}.${ending}`);
  const database = kind === "database" ? scratchSqlite() : undefined;
  if (database)
    await Bun.write(database, Bun.gunzipSync(await Bun.file(fixture("sqlite.gz")).bytes()));
  const server = await startServer({ database });
  if (!database) await restore(server.services.db, fixture("nhip"));

  const director = clientOf(
    server.fetch,
    (await clientOf(server.fetch).post("/auth/sign-in", signIn)).token,
  );
  return { server, director, companyId: (await director.get("/me")).companies[0].id };
}

test.each(["database", "backup"])("a %s of format 2 opens whole", async (kind) => {
  const { director, companyId } = await openFixture(kind, 2);
  const { total } = await director.get(`/reports/progress?companyId=${companyId}`);
  expect(total).toMatchObject({ todo: 15, doing: 9, done: 65, cancelled: 6 });
  expect((await director.get("/notices")).items).toHaveLength(2);
  const files = await director.all(`/attachments?companyId=${companyId}`);
  const contents = files.map(({ id }) => director.get(`/attachments/${id}/content`));
  expect((await Promise.all(contents)).map(({ length }) => length)).toEqual([28_775, 36_118]);
});

test.each(["database", "backup"])("a %s of format 1 opens whole", async (kind) => {
  const { server, director, companyId } = await openFixture(kind, 1);
  for (const type of RESOURCE_NAMES.filter((type) => !["notices", "attachments"].includes(type)))
    expect(await director.all(`/${type}?companyId=${companyId}`)).not.toBeEmpty();
  const { total } = await director.get(`/reports/progress?companyId=${companyId}`);
  expect(total).toMatchObject({ todo: 13, doing: 7, done: 65, cancelled: 6 });
  expect(await director.all(`/tasks?companyId=${companyId}&q=hoa sen`)).toHaveLength(1);
  await director.post("/tasks", { companyId, title: "After the upgrade" });

  // What was stored before departments follows a new head's team.
  const members = await director.all(`/members?companyId=${companyId}`);
  expect(members.map(({ scope }) => scope)).toEqual(members.map(() => "company"));
  const [manager, sales] = ["manager", "sales"].map((role) =>
    members.find((one) => one.role === role),
  );
  await director.patch(`/members/${manager.id}`, { scope: "team", teamId: sales.teamId });
  const login = { ...signIn, login: "truongphong@demo.test" };
  const head = clientOf(
    server.fetch,
    (await clientOf(server.fetch).post("/auth/sign-in", login)).token,
  );
  for (const list of [`/tasks?assigneeId=${sales.userId}&`, "/needs?"]) {
    const path = `${list}companyId=${companyId}`;
    expect(await head.all(path)).toEqual(await director.all(path));
  }
  expect((await head.all(`/tasks?companyId=${companyId}`))[0]).toMatchObject({
    needsReview: false,
    review: null,
  });
});

test(
  "the command line resets anyone, and refuses to back up a database that is not there",
  async () => {
    const database = await scratchDatabase();
    const { admin, anonymous, signIn } = await startWorld({ database, now: Date.now });
    const { output } = await runCli(database, "reset-password", admin.email.toUpperCase());
    await anonymous.post("/auth/accept", {
      code: /code=(\S+)/.exec(output)[1],
      password: `${PASSWORD}!`,
    });
    await signIn(admin.email, `${PASSWORD}!`);
    expect((await runCli(database, "reset-password", "nobody@example.test")).code).toBe(1);
    const missing = await runCli(scratchSqlite(), "backup", join(scratchFolder(), "backup.nhip"));
    expect(missing).toEqual({ code: 1, output: expect.stringContaining("There is no database") });
  },
  SLOW,
);
