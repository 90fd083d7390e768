import { expect, test } from "bun:test";
import { execute } from "../db/migrations";
import { startWorld } from "../testing/world";
import { refreshFacts } from "./facts";
import { PART_TASKS } from "./savedFacts";

test("saved facts spare a start the old tasks, and give the same report", async () => {
  const { admin, companyId, addTask, server } = await startWorld();
  const { db, facts } = server.services;
  const first = await addTask(admin, { type: "Họp" });
  const copies = PART_TASKS + 700;
  const columns = `type, "companyId", feed, "assigneeId", kind, status, "reportDay", "doneLate"`;
  await execute(
    db,
    `with recursive copy(i) as (select 1 union all select i + 1 from copy where i < ${copies})
     insert into records (n, seq, id, ${columns})
     select 100 + i, 100 + i, 'copy' || i, ${columns} from copy, records where id = '${first.id}'`,
  );
  await execute(db, `update meta set seq = ${100 + copies}`);
  await refreshFacts(db, facts);

  // More changes than one step of catching up reads, to old tasks and new ones.
  const later = await addTask(admin);
  await admin.post("/tasks/batch", { items: Array(300).fill({ companyId, title: "New" }) });
  await admin.delete(`/tasks/${(await addTask(admin)).id}`);
  await admin.post("/tasks/batch", { items: Array(300).fill({ companyId, title: "New" }) });
  for (const { id } of [first, later]) await admin.patch(`/tasks/${id}`, { status: "done" });
  const afterStart = () => (facts.clear(), admin.get(`/reports/progress?companyId=${companyId}`));
  const fromSaved = await afterStart();
  expect(fromSaved.total).toMatchObject({ todo: copies + 600, done: 2 });

  // Only the saved copy can still count a task that has gone without a change.
  await execute(db, "update records set type = 'gone' where id = 'copy1'");
  expect(await afterStart()).toEqual(fromSaved);
  await execute(db, "update records set type = 'tasks' where id = 'copy1'");
  await execute(db, "delete from facts where part > 1");
  expect(await afterStart()).toEqual(fromSaved);
});
