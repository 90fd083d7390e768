import { addDays } from "@nhip/shared/days";
import { transactionDefinition } from "@nhip/shared/money/records";
import { listEntries } from "@nhip/sync/lists/money";
import { PersonalStore } from "@nhip/sync/personal/personalStore";
import { MemoryKeyValues } from "@nhip/sync/testing/memoryKeyValues";
import { testDisk } from "@nhip/sync/testing/testDisk";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useListing } from "./useListing";

const entry = (date, category) => ({ kind: "expense", amountMinor: 1000, category, date });

/** An entry on each day of 2026, on a phone that has just launched. */
async function ledgerOn(keyValues) {
  const launch = async () =>
    (await PersonalStore.open(testDisk(keyValues), "lan")).collection(transactionDefinition);
  const days = Array.from({ length: 365 }, (_, n) => addDays("2026-01-01", n));
  await (await launch()).createMany(days.map((day, n) => entry(day, n ? "Cà phê" : "Học phí")));
  return launch();
}

function listing(ledger) {
  return renderHook((query) => useListing(listEntries, ledger, { query, option: "all" }), {
    initialProps: "",
  });
}

test("reads further when asked, follows edits, and searches what it has not shown", async () => {
  const ledger = await ledgerOn(new MemoryKeyValues());
  const { result, rerender } = listing(ledger);
  await waitFor(() => expect(result.current.rows).toHaveLength(31));
  act(() => result.current.showMore());
  await waitFor(() => expect(result.current.rows).toHaveLength(92));
  await act(() => ledger.create(entry("2026-12-05", "Học thêm")));
  await waitFor(() => expect(result.current.rows).toHaveLength(93));

  rerender("hoc");
  expect(result.current.status).toBe("loading");
  await waitFor(() => expect(result.current.isWhole).toBe(true));
  expect(result.current.rows.map(({ category }) => category)).toEqual(["Học thêm", "Học phí"]);
});

test("a failed read is reported, and can be tried again", async () => {
  const keyValues = new MemoryKeyValues();
  const ledger = await ledgerOn(keyValues);
  keyValues.beforeRead = jest.fn().mockImplementationOnce(() => {
    throw new Error("I/O error");
  });
  const { result } = listing(ledger);
  await waitFor(() => expect(result.current.status).toBe("failed"));
  act(() => result.current.retry());
  await waitFor(() => expect(result.current.rows).toHaveLength(31));
});
