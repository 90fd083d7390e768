import { expect, test } from "bun:test";
import { runOnce } from "../db/statement";
import { clientOf } from "../testing/client";
import { scratchDatabase } from "../testing/scratch";
import { startServer, startWorld } from "../testing/world";

test("a record stored before a field existed has its default on every route", async () => {
  const database = await scratchDatabase();
  const { admin, companyId, addTask, server, clock } = await startWorld({ database });
  const task = await addTask(admin, { title: "Cũ" });
  const { important: _important, participantIds: _participantIds, ...old } = task;
  await server.services.db.write(async (tx) => {
    const json = JSON.stringify(old);
    await runOnce(tx, (db) => db.updateTable("records").set({ json }).where("id", "=", task.id));
    await runOnce(tx, (db) => db.updateTable("meta").set({ schemas: "older" }));
  });

  const upgraded = await startServer({ database, now: () => clock.now });
  const client = clientOf(upgraded.fetch, admin.token);
  expect(await client.get(`/tasks/${task.id}`)).toEqual(task);
  expect(await client.all(`/tasks?companyId=${companyId}&q=cu`)).toEqual([task]);
  const { changes } = await client.get(`/sync?companyId=${companyId}`);
  expect(changes).toContainEqual({ type: "tasks", id: task.id, record: task });
});
