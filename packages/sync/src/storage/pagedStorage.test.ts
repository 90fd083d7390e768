import fc from "fast-check";
import { expect, test } from "vitest";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { PagedStorage } from "./pagedStorage";

const IDS = ["a", "b|c", "one 12345678", "two 12345678", ...Array.from("defghijklmnopqrstuvwxyz")];
const SHELVES = ["", "2027-01", "Đà|Nẵng"];
const batch = fc.array(
  fc.record({
    table: fc.constant("t"),
    id: fc.constantFrom(...IDS),
    shelf: fc.constantFrom(...SHELVES),
    value: fc.option(
      fc.tuple(fc.string(), fc.constantFrom(0, 0, 1500, 9000)).map(([text, n]) => text.padEnd(n)),
    ),
  }),
  { maxLength: 30, size: "max" },
);
const rowsOf = (count, text, shelfOf = () => "") =>
  Array.from({ length: count }, (_, n) => ({
    table: "t",
    id: `n${n}`,
    shelf: shelfOf(n),
    value: text,
  }));

async function contents(storage) {
  const shelves = [];
  for (const shelf of SHELVES)
    shelves.push((await storage.rows("t", shelf)).map((row) => row[1]).sort());
  const listed = await storage.shelves("t");
  expect(
    SHELVES.filter((shelf, index) => shelves[index].length > 0 && !listed.includes(shelf)),
  ).toEqual([]);
  expect(await storage.rows("t")).toHaveLength(shelves.flat().length);
  return { values: await storage.get("t", IDS), shelves };
}

function expected(writes) {
  const rows = IDS.map((id) => writes.findLast((write) => write.id === id));
  const shelves = SHELVES.map((shelf) =>
    rows.flatMap((row) => (row?.shelf === shelf && row.value !== null ? row.id : [])).sort(),
  );
  return { values: rows.map((row) => row?.value ?? null), shelves };
}

test("a write that is cut short at any key is there whole or not at all, and leaks no key", async () => {
  const attempt = fc.record({ batch, keysAllowed: fc.nat(16), isRelaunched: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(attempt), async (attempts) => {
      const keyValues = new MemoryKeyValues(new Map([["nhip.preferences.v1", "{}"]]));
      let storage = new PagedStorage(keyValues);
      const accepted = [];
      for (let { batch, keysAllowed, isRelaunched } of attempts) {
        keyValues.beforeWrite = () => {
          if (keysAllowed-- <= 0) throw new Error("stopped");
        };
        await storage.write(batch).then(
          () => accepted.push(...batch),
          () => {},
        );
        if (isRelaunched) storage = new PagedStorage(keyValues);
        expect(await contents(storage)).toEqual(expected(accepted));
      }
      keyValues.beforeWrite = () => {};
      await storage.purge("");
      expect([...keyValues.entries.keys()]).toEqual(["nhip.preferences.v1", "nhip/root"]);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test("a key that is written and yet reports a failure loses nothing, then or later", async () => {
  await fc.assert(
    fc.asyncProperty(batch, batch, batch, fc.nat(3), async (first, second, third, callsAllowed) => {
      const keyValues = new MemoryKeyValues();
      const storage = new PagedStorage(keyValues);
      await storage.write(first);
      keyValues.multiSet = async (entries) => {
        await MemoryKeyValues.prototype.multiSet.call(keyValues, entries);
        if (callsAllowed-- === 0) throw new Error("written, but failed");
      };
      const accepted = await storage.write(second).then(
        () => [...first, ...second],
        () => first,
      );
      callsAllowed = Infinity;
      expect([expected(accepted), expected([...first, ...second])]).toContainEqual(
        await contents(new PagedStorage(keyValues)),
      );
      await storage.write(third);
      expect(await contents(new PagedStorage(keyValues))).toEqual(
        expected([...accepted, ...third]),
      );
    }),
    { seed: 7, numRuns: 150 },
  );
});

test("tabs see each other's writes, through many turns of the log", async () => {
  const keyValues = new MemoryKeyValues();
  const tabs = [0, 1].map(
    () => new PagedStorage({ transact: (_mode, job) => job(Object.create(keyValues)) }),
  );
  const writes = fc.sample(batch, { seed: 7, numRuns: 40 }).flat().slice(0, 300);
  for (const [index, write] of writes.entries()) {
    await tabs[Number(index % 5 < 3)].write([write]);
    if (index > 150) await tabs[0].tidy();
    if (index % 7 === 0)
      expect(await contents(tabs[index % 2])).toEqual(expected(writes.slice(0, index + 1)));
  }
});

test("years of single edits leave few keys, none short enough for iOS's one shared file", async () => {
  const keyValues = new MemoryKeyValues();
  const storage = new PagedStorage(keyValues);
  for (const row of rowsOf(3000, "x".repeat(200), (n) => (n % 2 ? "big" : `task ${n}`))) {
    await storage.write([row]);
    await storage.tidy();
  }
  expect(keyValues.entries.size).toBeLessThan(90);
  expect([...keyValues.entries.values()].filter((value) => value.length <= 1024)).toEqual([]);
});

test("a row too long for Android is split, though never inside an emoji", async () => {
  const keyValues = new MemoryKeyValues();
  for (const value of ["😀".repeat(600_000), `a${"😀".repeat(600_000)}`]) {
    await new PagedStorage(keyValues).write(rowsOf(1, value));
    for (const [key, part] of keyValues.entries) {
      expect(Buffer.byteLength(part)).toBeLessThan(2_000_000);
      keyValues.entries.set(key, Buffer.from(part).toString());
    }
    expect((await new PagedStorage(keyValues).get("t", ["n0"]))[0] === value).toBe(true);
  }
});

test.each(["nhip/0", "nhip/root"])("a lost %s is an error, not an empty table", async (key) => {
  const keyValues = new MemoryKeyValues();
  const storage = new PagedStorage(keyValues);
  await storage.write(rowsOf(50, "x".repeat(100)));
  await storage.write(rowsOf(1, "y"));
  keyValues.entries.delete(key);
  await expect(new PagedStorage(keyValues).rows("t")).rejects.toThrow("is missing");
});
