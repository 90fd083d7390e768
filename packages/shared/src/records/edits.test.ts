import fc from "fast-check";
import { expect, test } from "vitest";
import { applyChanges, checkChanges, newRecord, winningChanges } from "./edits";

const stampOf = (second) => new Date(second * 1000).toISOString();
const created = newRecord(
  "tasks",
  { id: "t", companyId: "c", title: "T" },
  { userId: "u", stamp: stampOf(0) },
);

test("a patch holds only the fields that it names", () => {
  expect(checkChanges("tasks", { title: " New ", companyId: "other" }, "en")).toEqual({
    ok: true,
    value: { title: "New" },
  });
});

test("edits give the same task in any order of arrival", () => {
  const day = fc.constantFrom(null, "2027-01-06", "2027-02-01");
  const changes = fc.oneof(
    fc.record({ title: fc.constantFrom("A", "B") }),
    fc.record({ status: fc.constantFrom("todo", "done", "cancelled"), important: fc.boolean() }),
    fc.record({ start: day, due: day }),
  );
  const orders = fc.array(changes, { minLength: 1, maxLength: 6 }).chain((list) => {
    const edits = list.map((each, index) => [each, stampOf(index + 1)]);
    return fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length }));
  });
  const merge = (edits) => {
    let [task, stamps] = [created, {}];
    for (const [each, stamp] of edits) {
      const won = winningChanges("tasks", task, stamps, each, stamp);
      [task, stamps] = [
        applyChanges("tasks", task, won.changes, { userId: "u", stamp }),
        won.stamps,
      ];
    }
    return task;
  };
  fc.assert(
    fc.property(orders, ([inOrder, shuffled]) => {
      expect(merge(shuffled)).toEqual(merge(inOrder));
    }),
    { seed: 1 },
  );
});
