import fc from "fast-check";
import { expect, test } from "vitest";
import { applyChanges, checkChanges, checkDraft, newRecord, winningChanges } from "./edits";

const stampOf = (second) => new Date(second * 1000).toISOString();
const created = newRecord(
  "tasks",
  { id: "t", companyId: "c", title: "T", repeat: { every: "day", skipped: [] } },
  { userId: "u", stamp: stampOf(0) },
);

test("a patch holds only the fields that it names", () => {
  expect(checkChanges("tasks", { title: " New ", companyId: "other" }, "en")).toEqual({
    ok: true,
    value: { title: "New" },
  });
});

test("in a draft, null asks for a field's default", () => {
  const draft = { companyId: crypto.randomUUID(), title: "T" };
  const nulls = { id: null, assigneeId: null, status: null, calendarKind: null, updatedAt: null };
  const { value } = checkDraft("tasks", { ...draft, ...nulls }, "en");
  expect(value).toEqual(draft);
  expect(newRecord("tasks", value, { userId: "u", stamp: stampOf(0) })).toMatchObject({
    assigneeId: "u",
    status: "todo",
    calendarKind: "task",
  });
  expect(checkChanges("tasks", { assigneeId: null }, "en").ok).toBe(false);
});

test.each(["15/01/2027", "2027-01-15T10:00:00", "2027-01-15 10:00"])(
  "the due date %s is refused with the form to use",
  (due) => {
    expect(checkChanges("tasks", { due }, "en").problems).toEqual([
      { field: "due", message: expect.stringContaining("2027-01-15T09:00:00+07:00") },
    ]);
  },
);

test("edits give the same task in any order of arrival", () => {
  const day = fc.constantFrom(null, "2027-01-06", "2027-02-01");
  const changes = fc.oneof(
    fc.record({ title: fc.constantFrom("A", "B") }),
    fc.record({ status: fc.constantFrom("todo", "done", "cancelled"), important: fc.boolean() }),
    fc.record({ start: day, due: day }),
    fc.record({ repeat: fc.record({ every: fc.constantFrom("day", "week"), until: day }) }),
    fc.record({ skips: fc.dictionary(fc.constantFrom("2027-01-11", "2027-01-18"), fc.boolean()) }),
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
