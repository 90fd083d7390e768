import { expect, test } from "vitest";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";

const row = (id, text = "x", table = "lan/notes") => ({ table, id, value: text && { id, text } });
const textsIn = async (keyValues) =>
  (await testDisk(keyValues).values("lan/notes")).map(({ id, text }) => id + text).sort();

test("a write that sets and removes is all or none, wherever the app is killed", async () => {
  const outcomes = new Set();
  for (let limit = 0; limit < 5; limit++) {
    const keyValues = new MemoryKeyValues();
    const disk = testDisk(keyValues);
    await disk.write([row("a"), row("b")]);
    let left = limit;
    keyValues.beforeWrite = () => {
      if (left-- <= 0) throw new Error("killed");
    };
    await disk.write([row("a", null), row("b", "y"), row("c")]).catch(() => {});
    const texts = await textsIn(new MemoryKeyValues(keyValues.entries));
    expect(keyValues.entries.size).toBe(texts.length);
    outcomes.add(texts.join());
  }
  expect([...outcomes]).toEqual(["ax,bx", "by,cx"]);
});

test("a lost key costs that one row, and brings back no older edit", async () => {
  const keyValues = new MemoryKeyValues();
  const disk = testDisk(keyValues);
  for (let n = 0; n < 10; n++) await disk.write([row(String(n % 5), n < 5 ? "old" : "new")]);
  keyValues.entries.delete("lan/notes:3");
  await testDisk(keyValues).write([row("4", "newest")]);
  expect(await textsIn(keyValues)).toEqual(["0new", "1new", "2new", "4newest"]);
});

test.each(['{"id":"b","te', "null", "7", "{}"])("the row %s is set aside", async (text) => {
  const keyValues = new MemoryKeyValues();
  await testDisk(keyValues).write([row("a"), row("b"), row("c", "x", "lan/notes2")]);
  keyValues.entries.set("lan/notes:b", text);
  expect(await textsIn(keyValues)).toEqual(["ax"]);
  expect(await testDisk(keyValues).values("lan/unreadable")).toEqual([{ id: "lan/notes:b", text }]);
  expect(keyValues.entries.has("lan/notes:b")).toBe(false);
});
