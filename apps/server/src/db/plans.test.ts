import { expect, test } from "bun:test";
import { scratchSqlite } from "../testing/scratch";
import { walks } from "../testing/walks";
import { startWorld } from "../testing/world";
import { execute } from "./migrations";

const FILTERS = [
  "",
  "status=todo",
  "overdue=true",
  "from=2027-01-01&to=2027-01-31",
  "completedFrom=2027-01-01&completedTo=2027-01-02",
  "occursFrom=2027-01-01&occursTo=2027-01-31",
  "q=task",
];

test("lists, pulls, reports and edits never make SQLite walk all records", async () => {
  const { admin, companyId, join, addTask } = await startWorld({
    database: scratchSqlite(),
  });
  const staff = await join("staff");
  const project = await admin.post("/projects", { companyId, name: "P" });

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
  expect(walks).toEqual([]);
});

test("no route that reads, however new, walks all records", async () => {
  const { admin, companyId, join, addTask } = await startWorld({ database: scratchSqlite() });
  const staff = await join("staff");
  const { id } = await addTask(staff);
  const { paths } = await admin.get("/openapi.json");
  const readable = Object.keys(paths).filter((path) => paths[path].get);
  expect(readable.length).toBeGreaterThan(20);
  for (const path of readable.map((each) => each.replace(/^\/api/, "").replace(/{\w+}/g, id)))
    for (const who of [admin, staff])
      expect((await who.send("GET", `${path}?companyId=${companyId}`)).status).toBeLessThan(500);
  expect(walks).toEqual([]);
});

test("a request that does walk them is caught", async () => {
  const { server, anonymous } = await startWorld({ database: scratchSqlite() });
  const text = `select n from records as task where task."projectId" = 'p'`;
  await Promise.all([anonymous.get("/health"), execute(server.services.db, text)]);
  expect(walks.splice(0)).toEqual([text]);
});
