import { newRecord } from "@nhip/shared/records/edits";
import { expect, test } from "vitest";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";
import { CompanyStore } from "./companyStore";

const [ME, COLLEAGUE, companyId] = [1, 2, 3].map((n) => `00000000-0000-4000-9000-00000000000${n}`);

async function launch(keyValues) {
  const store = await CompanyStore.open(testDisk(keyValues), ME);
  return { store, tasks: store.records("tasks") };
}

/** Ten open tasks of mine, one that I have done, and the rest a colleague's. */
async function phoneWith(count) {
  const keyValues = new MemoryKeyValues();
  const { store, tasks } = await launch(keyValues);
  const records = Array.from({ length: count }, (_, n) =>
    newRecord(
      "tasks",
      { id: `t${n}`, companyId, title: "Task", status: n === 10 ? "done" : "todo" },
      { userId: n <= 10 ? ME : COLLEAGUE, stamp: "2027-01-06T03:00:00.000Z" },
    ),
  );
  await store.disk.write(records.map((task) => tasks.put(task)));
  return keyValues;
}

test("launch to Home reads, and an edit writes, as much with 10,000 tasks as with 20", async () => {
  const costs = [];
  for (const count of [20, 10_000]) {
    const keyValues = await phoneWith(count);
    const cost = { keysRead: 0, bytesWritten: 0 };
    keyValues.beforeRead = (keys) => (cost.keysRead += keys.length);
    keyValues.beforeWrite = (key, value) => (cost.bytesWritten += key.length + value.length);
    const { tasks } = await launch(keyValues);
    expect(await tasks.load("mine")).toHaveLength(10);
    await tasks.update("t1", { status: "done" });
    costs.push(cost);
  }
  expect(costs[1].bytesWritten).toBe(costs[0].bytesWritten);
  // A longer list of pages takes a key of its own.
  expect(costs[1].keysRead).toBeLessThanOrEqual(costs[0].keysRead + 1);
});

test("unsent edits move tasks between shelves, also after a restart", async () => {
  const keyValues = await phoneWith(12);
  const { tasks } = await launch(keyValues);
  await tasks.update("t10", { status: "todo" });
  await tasks.update("t0", { status: "done" });
  await tasks.remove("t1");

  const mine = await (await launch(keyValues)).tasks.load("mine");
  expect(mine.map(({ id }) => id).sort()).toEqual([10, 2, 3, 4, 5, 6, 7, 8, 9].map((n) => `t${n}`));
});

test("an edit carries its changed fields with their partners, stamped after all it saw", async () => {
  const { store, tasks } = await launch(await phoneWith(1));
  await tasks.update("t0", { due: "2027-01-08" });
  await tasks.update("t0", { title: undefined });
  expect(store.outbox.list()).toHaveLength(1);
  expect(store.outbox.list()[0].fields).toEqual({ start: null, due: "2027-01-08" });
  expect(store.outbox.list()[0].stamp).toBe("2027-01-06T03:00:00.001Z");
});

test.each([
  [{ title: " " }, "title: This is required"],
  [{ title: "x".repeat(201) }, "title: At most 200 characters"],
  [{ title: "x", due: "2027-02-30" }, "due: "],
  [{ title: "x", start: "2027-01-09", due: "2027-01-08" }, "due: The due date cannot be before"],
])("%j never enters the outbox", async (fields, message) => {
  const { store, tasks } = await launch(await phoneWith(1));
  await expect(tasks.create({ companyId, ...fields })).rejects.toThrow(message);
  await expect(tasks.update("t0", fields)).rejects.toThrow(message);
  expect(store.outbox.size).toBe(0);
});
