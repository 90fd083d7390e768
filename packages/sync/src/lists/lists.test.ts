import { addDays } from "@nhip/shared/days";
import { ledgerOf, searchTransactions } from "@nhip/shared/money/ledger";
import { transactionDefinition } from "@nhip/shared/money/records";
import { byCloseness, searchPeople } from "@nhip/shared/people/listing";
import { persons } from "@nhip/shared/people/records";
import { expect, test } from "vitest";
import { PersonalStore } from "../personal/personalStore";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";
import { readRuns } from "./listing";
import { listEntries, listMonths } from "./money";
import { listPeople } from "./people";

const WORDS = ["Dương", "Đường", "Ánh", "An", "Vy", "3M", "Hòa"];

/** The records, and their collection after a new launch. */
async function stored(definition, count, make) {
  const keyValues = new MemoryKeyValues();
  const launch = async () =>
    (await PersonalStore.open(testDisk(keyValues), "lan")).collection(definition);
  const records = await (
    await launch()
  ).createMany(Array.from({ length: count }, (_, n) => make(n)));
  return [records, await launch()];
}

async function read(runs, request) {
  const given = [];
  await readRuns(runs, request, (listed) => listed.extent === "partial" || given.push(listed));
  return given;
}

test.each(["", "d", "đường", "duong 1", "nobody"])(
  "people are listed for %j as if all had been sorted and searched",
  async (query) => {
    const [records, people] = await stored(persons, 600, (n) => ({
      name: `${WORDS[n % 7]} ${n}`,
      closeness: 1 + (n % 5),
      reminderDays: n % 3 ? 0 : 30,
      createdAt: addDays("2027-01-06", -n),
    }));
    const all = searchPeople(byCloseness(records), query);
    const [first] = await read(listPeople(people, query), { rows: 20 });
    expect(first.rows).toEqual(all.slice(0, Math.max(20, first.rows.length)));
    expect(people.all().length < 600).toBe(all.length > 0);
    expect(await read(listPeople(people, query), { rows: Infinity })).toEqual([
      { rows: all, extent: "whole" },
    ]);
  },
);

test("the ledger reads its newest month alone, and a search goes on to the oldest", async () => {
  const [records, ledger] = await stored(transactionDefinition, 365, (n) => ({
    kind: n % 10 ? "expense" : "income",
    amountMinor: 1000,
    category: WORDS[n % 7],
    date: addDays("2026-12-31", -n),
  }));
  const [{ rows }] = await read(listMonths(ledger, "", "expense"), { rows: 20 });
  expect(rows[0]).toEqual({
    id: "2026-12",
    totals: { income: 4000, expense: 27_000, balance: -23_000 },
  });
  expect([rows.length, ledger.all().length]).toEqual([28, 31]);

  const [first, last] = await read(listEntries(ledger, "ánh", "all"), { rows: 20, toEnd: true });
  expect(last.rows).toEqual(searchTransactions(ledgerOf(records), "ánh"));
  expect(first.rows).toEqual(last.rows.slice(0, first.rows.length));
});
