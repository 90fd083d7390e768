import { text } from "@nhip/shared/fields";
import { definePersonal } from "@nhip/shared/personal/define";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";
import { PersonalStore } from "./personalStore";

const notes = definePersonal({
  name: "notes",
  schema: z.object({ id: z.string(), month: z.string(), text: text(2000) }),
  shelf: (note) => note.month,
});

async function launch(keyValues = new MemoryKeyValues(), userId = "lan") {
  const store = await PersonalStore.open(testDisk(keyValues), userId);
  return { keyValues, store, collection: store.collection(notes) };
}

function many(count, text = "x") {
  return Array.from({ length: count }, (_, n) => ({ id: `n${n}`, month: `m${n % 100}`, text }));
}

function fail() {
  throw new Error("I/O error");
}

test("3 MB of records are all readable; a failed read is shown and overwrites nothing", async () => {
  const { keyValues, collection } = await launch();
  const sizes = [];
  keyValues.beforeWrite = (_key, value) => sizes.push(Buffer.byteLength(value ?? ""));
  await collection.createMany(many(3000, "ệ".repeat(350)));
  expect(sizes.reduce((a, b) => Math.max(a, b))).toBeLessThan(2_000_000);

  const again = (await launch(keyValues)).collection;
  keyValues.beforeRead = fail;
  await expect(again.load()).rejects.toThrow("Could not read the data on this device");
  expect(again.isLoaded()).toBe(false);
  await expect(again.update("n1", { text: "lost" })).rejects.toThrow("Could not read");
  await again.create({ month: "m1", text: "added meanwhile" });

  keyValues.beforeRead = () => {};
  expect(await again.load()).toHaveLength(3001);
  expect(again.get("n1").text).toHaveLength(350);
});

test("a save that fails is reported and not shown", async () => {
  const { keyValues, collection } = await launch();
  keyValues.beforeWrite = fail;
  await expect(collection.create({ month: "m", text: "x" })).rejects.toThrow("Free some space");
  expect(await collection.load()).toEqual([]);
});

test("one bad record names its field and keeps the whole batch out", async () => {
  const { collection } = await launch();
  const drafts = [...many(2), { month: "m", text: " " }];
  await expect(collection.createMany(drafts)).rejects.toThrow("text: This is required");
  expect(await collection.load()).toEqual([]);
});

test("a shelf is read alone, and a record is found and moved from any shelf", async () => {
  const { keyValues, collection: first } = await launch();
  await first.createMany(many(500, "x".repeat(1000)));
  const { collection } = await launch(keyValues);
  const read = [];
  keyValues.beforeRead = (keys) => read.push(...keys);

  expect(await collection.load("m7")).toHaveLength(5);
  expect(read.length).toBeLessThanOrEqual(2);
  await collection.update("n8", { month: "m7" });
  expect(collection.all("m7")).toHaveLength(6);
  expect(await (await launch(keyValues)).collection.load("m8")).toHaveLength(4);
  expect(await collection.shelves()).toHaveLength(100);
});

test("an edit changes one record's identity, and only its own shelf's array", async () => {
  const { collection } = await launch();
  await collection.createMany(many(300));
  const [all, other] = [await collection.load(), collection.all("m2")];
  await collection.update("n1", { text: "new" });
  expect(collection.all().filter((note) => !all.includes(note))).toEqual([collection.get("n1")]);
  expect(collection.all("m2")).toBe(other);
});

test("a deleted record leaves no trace in storage", async () => {
  const { keyValues, collection } = await launch();
  await collection.createMany(many(300));
  await collection.update("n1", { text: "secret" });
  await collection.remove("n1");
  expect(await collection.load()).toHaveLength(299);
  expect([...keyValues.entries.values()].join()).not.toContain("secret");
});

test("two edits at once both count", async () => {
  const { collection } = await launch();
  await collection.createMany(many(1));
  await Promise.all([
    collection.update("n0", { text: "y" }),
    collection.update("n0", { month: "z" }),
  ]);
  expect(collection.get("n0")).toEqual({ id: "n0", month: "z", text: "y" });
});

test("another user sees none of it", async () => {
  const { keyValues, collection } = await launch();
  await collection.createMany(many(3));
  expect(await (await launch(keyValues, "hung")).collection.load()).toEqual([]);
});

test("a restore replaces everything with progress, and can be undone after a restart", async () => {
  const { keyValues, store, collection } = await launch();
  await collection.create({ id: "mine", month: "m", text: "before" });
  const onProgress = vi.fn();
  await store.replaceAll([notes], { notes: many(2000) }, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
  expect(await collection.load()).toHaveLength(2000);

  const again = await launch(keyValues);
  expect(again.store.canUndoReplace()).toBe(true);
  await again.store.undoReplace();
  expect(await again.store.readAll([notes])).toEqual({
    notes: [{ id: "mine", month: "m", text: "before" }],
  });
});

test("each of several restores can be undone, back to the records from before the first", async () => {
  const { keyValues, store, collection } = await launch();
  await collection.createMany(many(1, "mine"));
  const restore = (text) => store.replaceAll([notes], { notes: many(1, text) });
  for (const text of ["first", "second", "undone"]) await restore(text);
  await store.undoReplace();
  await restore("third");

  const again = await launch(keyValues);
  const seen = [];
  while (again.store.canUndoReplace()) {
    await again.store.undoReplace();
    seen.push(...(await again.collection.load()).map(({ text }) => text));
  }
  expect(seen).toEqual(["second", "first", "mine"]);
});

test("a restore that is killed at any key leaves the old records or the new, never a mix", async () => {
  const outcomes = new Set();
  for (let limit = 0; limit < 60; limit++) {
    const { keyValues, store, collection } = await launch();
    await collection.createMany(many(2, "old"));
    let keys = limit;
    keyValues.beforeWrite = () => keys-- <= 0 && fail();
    await store.replaceAll([notes], { notes: many(3, "new") }).catch(() => {});

    const again = await launch(new MemoryKeyValues(keyValues.entries));
    outcomes.add((await again.collection.load()).map((note) => note.text).join());
    await again.store.replaceAll([notes], { notes: many(1, "next") });
    expect(await again.collection.load()).toEqual(many(1, "next"));
  }
  expect([...outcomes]).toEqual(["old,old", "new,new,new"]);
});
