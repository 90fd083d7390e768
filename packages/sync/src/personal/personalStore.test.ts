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

test("a field that was added with a default is there on reading, and in a backup", async () => {
  const { keyValues, collection } = await launch();
  await collection.createMany(many(1));
  const grown = {
    ...notes,
    schema: notes.schema.extend({ tags: z.array(z.string()).default([]) }),
  };
  const { store } = await launch(keyValues);
  const expected = [{ ...many(1)[0], tags: [] }];
  expect(await store.readAll([grown])).toEqual({ notes: expected });
  expect(
    await (await PersonalStore.open(testDisk(keyValues), "lan")).collection(grown).load(),
  ).toEqual(expected);
});

test("one unreadable record blocks neither the others, nor saving, nor a backup", async () => {
  const { keyValues, collection: first } = await launch();
  await first.createMany(many(3));
  keyValues.entries.set("lan/personal/0/notes:n1", "{");
  const { store, collection } = await launch(keyValues);
  expect((await store.readAll([notes])).notes).toHaveLength(2);
  await collection.create({ month: "m", text: "new" });
  expect(await collection.load()).toHaveLength(3);
});

test("an edit changes one record's identity", async () => {
  const { collection } = await launch();
  await collection.createMany(many(300));
  const all = await collection.load();
  await collection.update("n1", { text: "new" });
  expect(collection.all().filter((note) => !all.includes(note))).toEqual([collection.get("n1")]);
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

test("what was undone, and what restores replaced once it is erased, leaves the device", async () => {
  const { keyValues, store, collection } = await launch();
  await collection.createMany(many(1, "mine"));
  for (const text of ["first", "kept", "undone"]) {
    await store.replaceAll([notes], { notes: many(1, text) });
  }
  const stored = () => JSON.stringify([...keyValues.entries.values()]);
  await store.undoReplace();
  expect(stored()).toMatch(/mine/);
  expect(stored()).not.toMatch(/undone/);
  await store.eraseReplaced();
  expect(stored()).not.toMatch(/mine|first/);

  const again = await launch(keyValues);
  expect(again.store.canUndoReplace()).toBe(false);
  expect(await again.collection.load()).toMatchObject([{ text: "kept" }]);
});

test("looking a record up, found or not, is not reported as a change", async () => {
  const { keyValues, collection } = await launch();
  await collection.createMany(many(1));

  const again = (await launch(keyValues)).collection;
  const causes = [];
  again.subscribe((cause) => causes.push(cause ?? "change"));
  expect(await again.find("n0")).toMatchObject({ text: "x" });
  expect(await again.find("missing")).toBeUndefined();
  await again.update("n0", { text: "y" });
  expect(causes).toEqual(["load", "load", "change"]);
});

test("several records are updated together, or not at all", async () => {
  const { keyValues, collection } = await launch();
  await collection.createMany(many(2));
  const updates = ["n0", "n1"].map((id) => [id, { text: "y" }]);
  const texts = async () =>
    (await (await launch(keyValues)).collection.load()).map(({ text }) => text);

  keyValues.beforeWrite = (key) => key.endsWith("n1") && fail();
  await expect(collection.updateMany(updates)).rejects.toThrow();
  expect(await texts()).toEqual(["x", "x"]);

  keyValues.beforeWrite = () => {};
  await collection.updateMany(updates);
  expect(await texts()).toEqual(["y", "y"]);
});
