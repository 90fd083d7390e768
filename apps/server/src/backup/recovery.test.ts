import { expect, setDefaultTimeout, test } from "bun:test";
import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { clientOf, outcome } from "../testing/client";
import { runCli, serveCli, until } from "../testing/process";
import {
  POSTGRES_URL,
  scratchDatabase,
  scratchFolder,
  scratchPostgres,
  scratchSqlite,
} from "../testing/scratch";
import { PASSWORD, setUpGroup } from "../testing/world";

setDefaultTimeout(120_000);

const NEW_PASSWORD = "một mật khẩu khác";

/** A server process with a company, 200 tasks, two staff and a backup of all that. */
async function backedUp(database) {
  const served = await serveCli(database);
  const group = await setUpGroup(fetch, served.url);
  const { admin, companyId } = group;
  await admin.post("/tasks/batch", { items: Array(200).fill({ companyId, title: "Kept" }) });
  const [leaver, stayer] = [await group.join("staff"), await group.join("staff")];
  const file = join(scratchFolder(), "backup.nhip");
  expect((await runCli(database, "backup", file)).code).toBe(0);
  const tasksAt = ({ url }) =>
    clientOf(fetch, admin.token, url).all(`/tasks?companyId=${companyId}`);
  return { ...group, served, leaver, stayer, file, tasksAt };
}

function overwritePages(database, first, count) {
  const file = openSync(database, "r+");
  writeSync(file, Buffer.alloc(count * 2048, "damage"), { position: first * 2048 });
  closeSync(file);
}

async function signsIn({ url }, { email }, password) {
  const body = { login: email, password };
  return (await clientOf(fetch, undefined, url).send("POST", "/auth/sign-in", body)).status === 200;
}

test("damaged pages fail the health check, and a restore sets the files aside", async () => {
  const database = scratchSqlite();
  const { served, admin, memberId, leaver, companyId, file, tasksAt } = await backedUp(database);
  await admin.delete(`/members/${await memberId(leaver)}`);
  await served.stop();
  overwritePages(database, statSync(database).size / 2048 - 80, 40);

  const damaged = await serveCli(database);
  await until(async () => (await damaged.health()) === 503);
  await expect(tasksAt(damaged)).rejects.toThrow("503");
  expect(await runCli(database, "restore", file)).toEqual({
    code: 1,
    output: expect.stringContaining("Stop the server"),
  });
  await damaged.stop();

  const { code, output } = await runCli(database, "restore", file);
  expect(code).toBe(0);
  expect(readdirSync(/is kept in (.+)/.exec(output)[1])).toContain("nhip.sqlite");
  const restored = await serveCli(database);
  expect([await restored.health(), (await tasksAt(restored)).length]).toEqual([200, 200]);
  const pull = clientOf(fetch, leaver.token, restored.url).send(
    "GET",
    `/sync?companyId=${companyId}`,
  );
  expect(await outcome(pull)).toBe("403 forbidden");
});

test("a restore keeps who has joined, who was withdrawn and who is still invited", async () => {
  const database = await scratchDatabase();
  const { served, admin, anonymous, companyId, memberId, file } = await backedUp(database);
  const invite = (name) =>
    admin.post("/invitations", { companyId, name, email: `${name}@example.test`, role: "sales" });
  const [joins, withdrawn, waits] = [
    await invite("joins"),
    await invite("out"),
    await invite("waits"),
  ];
  const later = `${file}.later`;
  await runCli(database, "backup", later);
  await anonymous.post("/auth/accept", { code: joins.code, password: PASSWORD });
  await admin.delete(`/members/${await memberId({ id: withdrawn.userId })}`);
  await served.stop();

  expect((await runCli(database, "restore", later)).code).toBe(0);
  const restored = await serveCli(database);
  const client = clientOf(fetch, admin.token, restored.url);
  expect((await client.all(`/members?companyId=${companyId}`)).slice(3)).toMatchObject([
    { name: "joins", role: "sales", joined: true },
    { name: "waits", role: "sales", joined: false },
  ]);
  expect(await signsIn(restored, { email: "joins@example.test" }, PASSWORD)).toBe(true);
  const accept = async ({ code }) =>
    (await client.send("POST", "/auth/accept", { code, password: PASSWORD })).status;
  expect([await accept(joins), await accept(withdrawn), await accept(waits)]).toEqual([
    403, 403, 200,
  ]);
});

test("a file that is no database at all names the cure, which works", async () => {
  const database = scratchSqlite();
  const { served, file, tasksAt } = await backedUp(database);
  await served.stop();
  overwritePages(database, 0, 40);
  expect(await runCli(database)).toEqual({
    code: 1,
    output: expect.stringContaining("nhip restore"),
  });
  expect(await runCli(database, "restore", file)).toEqual({
    code: 0,
    output: expect.stringContaining("Remove anyone who has left"),
  });
  expect(await tasksAt(await serveCli(database))).toHaveLength(200);
});

test("a database moved from under a server takes no more writes, and is not replaced by an empty one", async () => {
  const database = scratchSqlite();
  const { served, admin, addTask, file, tasksAt } = await backedUp(database);
  await addTask(admin);
  renameSync(database, `${database}.away`);
  await expect(addTask(admin)).rejects.toThrow("503");
  expect(await served.health()).toBe(503);
  expect(await runCli(database, "restore", file)).toEqual({
    code: 1,
    output: expect.stringContaining("Stop the server"),
  });

  served.child.kill("SIGKILL");
  await served.child.exited;
  expect(await runCli(database)).toEqual({
    code: 1,
    output: expect.stringContaining("is missing"),
  });
  renameSync(`${database}.away`, database);
  const back = await serveCli(database);
  expect(await tasksAt(back)).toHaveLength(201);

  back.child.kill("SIGKILL");
  await back.child.exited;
  rmSync(database);
  expect((await runCli(database, "restore", file)).code).toBe(0);
  expect(await tasksAt(await serveCli(database))).toHaveLength(200);
});

test.each(["SIGTERM", "SIGINT", "SIGHUP"])(
  "after %s, however often it comes, the one file is whole",
  async (signal) => {
    const database = scratchSqlite();
    const { served, tasksAt } = await backedUp(database);
    await until(
      () => (served.child.kill(signal), Bun.peek.status(served.child.exited) !== "pending"),
    );
    expect([await served.child.exited, existsSync(`${database}-wal`)]).toEqual([0, false]);
    const copy = scratchSqlite();
    await Bun.write(copy, Bun.file(database));
    expect(await tasksAt(await serveCli(copy))).toHaveLength(200);
  },
);

test("each write acknowledged during a restore is in the database or in the safety copy", async () => {
  const database = await scratchDatabase();
  const { served, admin, companyId, file, tasksAt } = await backedUp(database);
  const restoring = runCli(database, "restore", file);
  const acknowledged = [];
  await Promise.all(
    Array.from({ length: 8 }, async () => {
      while (Bun.peek.status(restoring) === "pending") {
        const { status, body } = await admin.send("POST", "/tasks", { companyId, title: "During" });
        if (status === 201) acknowledged.push(body.id);
        else expect(status).toBe(503);
      }
    }),
  );
  const { code, output } = await restoring;
  expect({ code, output }).toMatchObject({ code: 0 });
  const copy = Buffer.from(
    Bun.gunzipSync(await Bun.file(/is kept in (.+)/.exec(output)[1]).bytes()),
  );
  const stored = new Set((await tasksAt(served)).map(({ id }) => id));
  expect(acknowledged).not.toBeEmpty();
  expect(acknowledged.filter((id) => !stored.has(id) && !copy.includes(id))).toEqual([]);
});

test("removals, roles, passwords, sign-outs and used links outlast a restore, unless told not to", async () => {
  const database = await scratchDatabase();
  const group = await backedUp(database);
  const { served, admin, anonymous, companyId, memberId, leaver, stayer, file } = group;
  const [demoted, deleted] = [await group.join("admin"), await group.join("staff")];
  const lostPhone = await group.signIn(admin.email);
  const leaked = await group.signIn(stayer.email);
  const invited = { companyId, name: "N", email: "new@example.test", role: "staff" };
  const { code } = await admin.post("/invitations", invited);
  await runCli(database, "backup", file);

  await admin.delete(`/members/${await memberId(leaver)}`);
  await admin.patch(`/members/${await memberId(demoted)}`, { role: "staff" });
  await deleted.delete("/me");
  await stayer.post("/auth/password", { current: PASSWORD, password: NEW_PASSWORD });
  await lostPhone.post("/auth/sign-out");
  await anonymous.post("/auth/accept", { code, password: PASSWORD });
  const newPhone = await group.signIn(admin.email);
  expect((await runCli(database, "restore", file)).output).toContain("have been kept");

  const pull = (who) => outcome(who.send("GET", `/sync?companyId=${companyId}`));
  expect(
    await Promise.all([leaver, deleted, leaked, lostPhone, stayer, newPhone].map(pull)),
  ).toEqual(["403 forbidden", ...Array(3).fill("401 unauthorized"), "200", "200"]);
  const roles = Object.fromEntries(
    (await admin.all(`/members?companyId=${companyId}`)).map(({ userId, role }) => [userId, role]),
  );
  expect([leaver, deleted, demoted].map(({ id }) => roles[id])).toEqual([
    undefined,
    undefined,
    "staff",
  ]);
  expect(await signsIn(served, stayer, PASSWORD)).toBe(false);
  expect(await signsIn(served, stayer, NEW_PASSWORD)).toBe(true);
  expect(await signsIn(served, deleted, PASSWORD)).toBe(false);
  expect(await outcome(anonymous.send("POST", "/auth/code", { code }))).toContain("invalid_code");

  await runCli(database, "restore", file, "--old-accounts");
  expect([await pull(leaver), await signsIn(served, stayer, PASSWORD)]).toEqual(["200", true]);
});

test("an admin who took over after the backup is still there after a restore", async () => {
  const database = await scratchDatabase();
  const { admin, companyId, memberId, file, join: addMember } = await backedUp(database);
  const successor = await addMember("admin");
  await successor.delete(`/members/${await memberId(admin)}`);
  expect((await runCli(database, "restore", file)).code).toBe(0);
  expect((await admin.get("/me")).memberships).toEqual([]);
  expect((await successor.get("/me")).memberships).toMatchObject([{ companyId, role: "admin" }]);
});

test("a restore over an older database takes no old password or member from it", async () => {
  const old = scratchSqlite();
  const { served, admin, leaver, stayer, companyId, memberId, signIn, file } = await backedUp(old);
  const leaverId = await memberId(leaver);
  const leaked = (await signIn(stayer.email)).token;
  await served.stop();
  const moved = await scratchDatabase();
  await runCli(moved, "restore", file);
  const { url } = await serveCli(moved);
  await clientOf(fetch, admin.token, url).delete(`/members/${leaverId}`);
  await clientOf(fetch, stayer.token, url).post("/auth/password", {
    current: PASSWORD,
    password: NEW_PASSWORD,
  });
  await runCli(moved, "backup", file);

  await runCli(old, "restore", file);
  const back = await serveCli(old);
  const pull = (token) =>
    outcome(clientOf(fetch, token, back.url).send("GET", `/sync?companyId=${companyId}`));
  expect([await pull(leaver.token), await pull(leaked)]).toEqual([
    "403 forbidden",
    "401 unauthorized",
  ]);
  expect(await signsIn(back, stayer, NEW_PASSWORD)).toBe(true);
});

test.if(POSTGRES_URL !== undefined)(
  "after a move, no command takes the database that was left behind",
  async () => {
    const sqlite = scratchSqlite();
    const { served, admin, file, tasksAt } = await backedUp(sqlite);
    const postgres = { database: await scratchPostgres(), env: { NHIP_DATA_DIR: dirname(sqlite) } };
    await runCli(postgres, "restore", file);
    expect((await runCli(sqlite, "backup", file)).code, "That was a rehearsal").toBe(0);
    await served.stop();
    expect((await runCli(postgres, "restore", file)).code).toBe(0);
    const refusal = (cure) => ({ code: 1, output: expect.stringContaining(cure) });
    for (const command of [["backup", file], ["reset-password", admin.email], []])
      expect(await runCli(sqlite, ...command)).toEqual(refusal("Set DATABASE_URL"));
    expect((await runCli(postgres, "backup", file)).output).toContain(
      "Saved a backup of PostgreSQL",
    );

    expect((await runCli(sqlite, "restore", file)).code).toBe(0);
    expect(await runCli(postgres, "backup", file)).toEqual(refusal("Unset DATABASE_URL"));
    expect((await runCli(sqlite, "backup", file)).output).toContain("Saved a backup of SQLite");
    expect(await tasksAt(await serveCli(sqlite))).toHaveLength(200);
  },
);
