import { expect, test } from "bun:test";
import { UnavailableError } from "../db/driver";
import { startWorld } from "../testing/world";
import { recomputeStale } from "./recompute";

const COUNT = 230;

async function start(fields) {
  const world = await startWorld();
  const { admin, companyId, join, server } = world;
  const staff = await join("staff");
  const task = { companyId, title: "Việc", assigneeId: staff.id, ...fields };
  await admin.post("/tasks/batch", { items: Array(COUNT).fill(task) });
  const { db } = server.services;
  return {
    ...world,
    staff,
    db,
    count: async (query) => (await admin.all(`/tasks?companyId=${companyId}&${query}`)).length,
    /** Lets two writes of a request through, and fails the rest. */
    async interrupted(request) {
      const { write } = db;
      let left = 2;
      db.write = (work) =>
        left-- > 0 ? write(work) : Promise.reject(new UnavailableError(new Error("Gone")));
      await expect(request()).rejects.toThrow();
      db.write = write;
    },
  };
}

test("a handover that is cut short leaves the member, and removing them again finishes it", async () => {
  const { admin, staff, memberId, count, interrupted } = await start();
  const path = `/members/${await memberId(staff)}?reassignTo=${admin.id}`;
  await interrupted(() => admin.delete(path));
  expect(await count(`assigneeId=${staff.id}`)).toBeWithin(1, COUNT);
  await admin.delete(path);
  expect(await count(`assigneeId=${admin.id}`)).toBe(COUNT);
});

test("a change of time zone that is cut short is finished, in lists and reports", async () => {
  const { admin, companyId, db, count, interrupted } = await start({ due: "2027-01-05T20:00:00Z" });
  const range = "from=2027-01-05&to=2027-01-05";
  const reported = async () =>
    (await admin.get(`/reports/progress?companyId=${companyId}&${range}`)).total.todo;
  await interrupted(() => admin.patch(`/companies/${companyId}`, { timeZone: "Europe/London" }));
  expect(await reported()).toBeWithin(1, COUNT);
  await recomputeStale(db);
  expect([await count(range), await reported()]).toEqual([COUNT, COUNT]);
});
