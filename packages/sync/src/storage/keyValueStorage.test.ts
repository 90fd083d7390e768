import fc from "fast-check";
import { expect, test } from "vitest";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { KeyValueStorage } from "./keyValueStorage";

const IDS = ["a", "b|c", "d"];
const SHELVES = ["", "2027-01", "Đà|Nẵng"];
const batch = fc.array(
  fc.record({
    table: fc.constant("t"),
    id: fc.constantFrom(...IDS),
    shelf: fc.constantFrom(...SHELVES),
    value: fc.option(fc.string()),
  }),
);

async function contents(storage) {
  const shelves = [];
  for (const shelf of SHELVES) shelves.push((await storage.values("t", shelf)).sort());
  return { rows: await storage.get("t", IDS), shelves };
}

function expected(writes) {
  const rows = IDS.map((id) => writes.findLast((write) => write.id === id));
  const shelves = SHELVES.map((shelf) =>
    rows.flatMap((row) => (row?.shelf === shelf ? (row.value ?? []) : [])).sort(),
  );
  return { rows: rows.map((row) => row?.value ?? undefined), shelves };
}

test("a write that is cut short at any key is there whole or not at all, as it reported", async () => {
  const attempt = fc.record({ batch, keysAllowed: fc.nat(12), isRelaunched: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(attempt), async (attempts) => {
      const keyValues = new MemoryKeyValues();
      let storage = new KeyValueStorage(keyValues);
      const accepted = [];
      for (let { batch, keysAllowed, isRelaunched } of attempts) {
        keyValues.beforeWrite = () => {
          if (keysAllowed-- <= 0) throw new Error("stopped");
        };
        await storage.write(batch).then(
          () => accepted.push(...batch),
          () => {},
        );
        if (isRelaunched) storage = new KeyValueStorage(keyValues);
        expect(await contents(storage)).toEqual(expected(accepted));
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});

test("leaves no journal behind, and other libraries' keys alone", async () => {
  const keyValues = new MemoryKeyValues(new Map([["nhip.preferences.v1", "{}"]]));
  const storage = new KeyValueStorage(keyValues);
  await storage.write(["x", "y"].map((id) => ({ table: "t", id, value: id })));
  await storage.drop("");
  expect([...keyValues.entries.keys()]).toEqual(["nhip.preferences.v1"]);
});

test("a key that is listed but gives no value is an error, not an empty row", async () => {
  const keyValues = new MemoryKeyValues();
  const storage = new KeyValueStorage(keyValues);
  await storage.write([{ table: "t", id: "x", value: "1" }]);
  keyValues.multiGet = async (keys) => keys.map((key) => [key, null]);
  await expect(storage.values("t")).rejects.toThrow("No value was read");
});
