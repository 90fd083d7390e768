import { newRecord } from "@nhip/shared/records/edits";
import { expect, test } from "vitest";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";
import { CompanyStore } from "./companyStore";

const [ME, companyId] = [1, 2].map((n) => `00000000-0000-4000-9000-00000000000${n}`);

async function launch(keyValues) {
  const store = await CompanyStore.open(testDisk(keyValues), ME);
  return { store, tasks: store.records("tasks") };
}

async function phoneWith(count) {
  const keyValues = new MemoryKeyValues();
  const { store, tasks } = await launch(keyValues);
  const records = Array.from({ length: count }, (_, n) =>
    newRecord(
      "tasks",
      { id: `t${n}`, companyId, title: "Task" },
      { userId: ME, stamp: "2027-01-06T03:00:00.000Z" },
    ),
  );
  await store.disk.write(records.map((task) => tasks.put(task)));
  return keyValues;
}

test("unsent edits are laid over the stored tasks, also after a restart", async () => {
  const keyValues = await phoneWith(3);
  const { tasks } = await launch(keyValues);
  await tasks.update("t0", { status: "done" });
  await tasks.remove("t1");

  const shown = await (await launch(keyValues)).tasks.load();
  expect(shown.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(["t0 done", "t2 todo"]);
});

test("an edit carries only the fields that it changes, stamped after all it saw", async () => {
  const { store, tasks } = await launch(await phoneWith(1));
  await tasks.update("t0", { due: "2027-01-08", title: "Task" });
  await tasks.update("t0", { title: undefined, important: false, status: "todo" });
  expect(store.outbox.list()).toHaveLength(1);
  expect(store.outbox.list()[0].fields).toEqual({ due: "2027-01-08", alongside: { start: null } });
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
