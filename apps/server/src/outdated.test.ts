import { expect, test } from "bun:test";
import { readMeta } from "./db/database";
import { execute } from "./db/migrations";
import { runOnce } from "./db/statement";
import { renewOutdated, renewSome } from "./outdated";
import { clientOf } from "./testing/client";
import { scratchDatabase } from "./testing/scratch";
import { startServer, startWorld } from "./testing/world";

const ADDED = ["important", "participantIds", "handedInAt", "archived", "joined"];

/** A company whose records were stored before some of their fields existed. */
async function upgrade() {
  const database = await scratchDatabase();
  const { admin, companyId, addTask, server, clock } = await startWorld({ database });
  const project = await admin.post("/projects", { companyId, name: "Nhà xưởng" });
  const task = await addTask(admin, { title: "Cũ", projectId: project.id });
  await admin.delete(`/tasks/${(await addTask(admin)).id}`);
  await admin.post("/tasks/batch", { items: Array(120).fill({ companyId, title: "Sau đó" }) });
  const view = async (client) => [
    await client.get(`/tasks/${task.id}`),
    ...(await Promise.all(
      ["tasks", "projects", "members"].map((type) => client.all(`/${type}?companyId=${companyId}`)),
    )),
    await client.all(`/tasks?companyId=${companyId}&q=cu`),
    (await client.get(`/sync?companyId=${companyId}`)).changes,
  ];
  const before = await view(admin);

  await server.services.db.write(async (tx) => {
    for (const row of await runOnce(tx, (db) => db.selectFrom("records").select(["n", "json"]))) {
      if (!row.json) continue;
      const kept = Object.entries(JSON.parse(row.json)).filter(([name]) => !ADDED.includes(name));
      const json = JSON.stringify(Object.fromEntries(kept));
      await runOnce(tx, (db) => db.updateTable("records").set({ json }).where("n", "=", row.n));
    }
    await runOnce(tx, (db) => db.updateTable("meta").set({ schemas: "older" }));
  });
  const start = async () => {
    const { fetch, services } = await startServer({ database, now: () => clock.now });
    return { db: services.db, client: clientOf(fetch, admin.token) };
  };
  return { companyId, task, view, before, start };
}

test("records have their new defaults on every route, before, while and after they are renewed", async () => {
  const { view, before, start } = await upgrade();
  const first = await start();
  const { seq } = await readMeta(first.db);
  expect(await view(first.client)).toEqual(before);
  await first.db.write(renewSome);
  const { outdatedBelow } = await readMeta(first.db);
  expect(outdatedBelow).toBeWithin(1, seq);

  const { db, client } = await start();
  expect(await readMeta(db)).toMatchObject({ outdatedBelow });
  expect(await view(client)).toEqual(before);
  await renewOutdated(db);
  expect(await readMeta(db)).toMatchObject({ outdatedBelow: null, seq });
  expect(await view(client)).toEqual(before);
});

test("an edit of an outdated task is whole, and its history has only what was changed", async () => {
  const { task, start } = await upgrade();
  const { client } = await start();
  const edited = await client.patch(`/tasks/${task.id}`, { title: "Mới" });
  expect(edited).toMatchObject({ title: "Mới", important: false, participantIds: [] });
  const { items } = await client.get(`/tasks/${task.id}/history`);
  expect(items.at(-1).changes).toEqual([{ field: "title", from: "Cũ", to: "Mới" }]);
});

test("renewing indexes the tasks again, and a search does not wait for it", async () => {
  const { companyId, task, start } = await upgrade();
  const { db, client } = await start();
  await execute(db, "delete from search");
  const search = () => client.all(`/tasks?companyId=${companyId}&q=nha xuong`);
  expect(await search()).toEqual([]);
  await renewOutdated(db);
  expect(await search()).toEqual([task]);

  await execute(db, `update meta set "outdatedBelow" = seq + 1`);
  await execute(db, `update records set json = replace(json, 'Sau đó', 'Về sau')`);
  await renewOutdated(db);
  const count = async (q) => (await client.all(`/tasks?companyId=${companyId}&q=${q}`)).length;
  expect([await count("do"), await count("ve"), await count("cu")]).toEqual([0, 120, 1]);
});
