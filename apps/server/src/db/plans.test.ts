import { Database } from "bun:sqlite";
import { expect, spyOn, test } from "bun:test";
import { markPastTasks } from "../records/past";
import { afterTest, scratchSqlite } from "../testing/scratch";
import { START, startWorld } from "../testing/world";

const FILTERS = [
  "",
  "status=todo",
  "overdue=true",
  "from=2027-01-01&to=2027-01-31",
  "completedFrom=2027-01-01&completedTo=2027-01-02",
  "occursFrom=2027-01-01&occursTo=2027-01-31",
  "q=task",
];

// A lost index changes no answer, only the time, so the plans themselves are checked.
test("lists, pulls, reports and edits never make SQLite walk all records", async () => {
  const { admin, companyId, join, addTask, server } = await startWorld({
    database: scratchSqlite(),
  });
  const staff = await join("staff");
  const project = await admin.post("/projects", { companyId, name: "P" });
  const prepare = spyOn(Database.prototype, "prepare");
  afterTest(() => prepare.mockRestore());

  const report = `/reports/progress?companyId=${companyId}`;
  await admin.get(report);
  for (const who of [admin, staff]) {
    const { cursor } = await who.get(`/sync?companyId=${companyId}`);
    const task = await addTask(admin, { projectId: project.id, assigneeId: staff.id });
    await who.patch(`/tasks/${task.id}`, { status: "done" });
    await who.get(`/sync?companyId=${companyId}&cursor=${cursor}`);
    for (const owner of ["", `projectId=${project.id}`, `assigneeId=${staff.id}`])
      for (const filter of FILTERS)
        for (const sort of ["", "sort=due"])
          await who.get(`/tasks?companyId=${companyId}&${owner}&${filter}&${sort}`);
    await admin.delete(`/tasks/${task.id}`);
  }
  await admin.get(report);
  await admin.delete(`/projects/${project.id}`);
  await markPastTasks(server.services.db, START);

  const statements = prepare.mock.calls.map(([text]) => text);
  expect(statements.length).toBeGreaterThan(80);
  for (const text of statements) {
    const values = Array(text.split("?").length - 1).fill(null);
    const steps = await server.services.db.run({ text: `explain query plan ${text}` }, values);
    const walks = steps
      .map(({ detail }) => detail)
      .filter((step) => /^SCAN (records|readers)/.test(step));
    expect({ text, walks }).toEqual({ text, walks: [] });
  }
});
