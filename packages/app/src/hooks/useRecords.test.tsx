import { CompanyStore } from "@nhip/sync/company/companyStore";
import { MemoryKeyValues } from "@nhip/sync/testing/memoryKeyValues";
import { testDisk } from "@nhip/sync/testing/testDisk";
import { act, render, renderHook, waitFor } from "@testing-library/react-native";
import { useRecord, useRecords } from "./useRecords";

const [userId, companyId] = [1, 2].map((n) => `00000000-0000-4000-9000-00000000000${n}`);

async function tasksOn(keyValues) {
  return (await CompanyStore.open(testDisk(keyValues), userId)).records("tasks");
}

test("one edit re-renders one row", async () => {
  const tasks = await tasksOn();
  const made = await tasks.createMany(["A", "B", "C"].map((title) => ({ companyId, title })));
  const onRender = jest.fn();
  function Row({ id }) {
    onRender(useRecord(tasks, id).title);
    return null;
  }
  render(
    <>
      {made.map(({ id }) => (
        <Row key={id} id={id} />
      ))}
    </>,
  );
  onRender.mockClear();
  await act(() => tasks.update(made[1].id, { title: "B2" }));
  expect(onRender.mock.calls).toEqual([["B2"]]);
});

test("a failed read is reported, not shown as an empty list, and can be tried again", async () => {
  const keyValues = new MemoryKeyValues();
  const first = await tasksOn(keyValues);
  await testDisk(keyValues).write([
    first.put({ id: "t", status: "done", title: "x".repeat(2000) }),
  ]);
  const tasks = await tasksOn(keyValues);
  keyValues.beforeRead = jest.fn().mockImplementationOnce(() => {
    throw new Error("I/O error");
  });

  const { result } = renderHook(() => useRecords(tasks));
  await waitFor(() => expect(result.current.status).toBe("failed"));
  act(() => result.current.retry());
  await waitFor(() =>
    expect(result.current).toMatchObject({ status: "ready", records: [{ id: "t" }] }),
  );
});
