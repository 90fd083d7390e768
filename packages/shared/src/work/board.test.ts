import fc from "fast-check";
import { expect, test } from "vitest";
import { createBoard } from "./board";
import { momentIn } from "./placement";
import { ME, testTask, ZONE } from "./testTask";

const START = Date.parse("2027-01-06T12:00+07:00");
const fields = fc.record({
  due: fc.constantFrom(null, "2027-01-05", "2027-01-06", "2027-01-06T14:00:00+07:00", "2027-02-01"),
  status: fc.constantFrom("todo", "todo", "done"),
  assigneeId: fc.constantFrom(ME, "lan"),
  important: fc.boolean(),
});
const edit = fc.record({ id: fc.nat(30), shelf: fc.nat(1), fields: fc.option(fields) });
const step = fc.record({
  edits: fc.array(edit),
  hours: fc.constantFrom(0, 0, 0, 1, 3, 13),
  assigneeId: fc.constantFrom(undefined, undefined, undefined, undefined, "lan"),
});

test("a board that follows edits, filters and the clock equals one made afresh", () => {
  fc.assert(
    fc.property(fc.array(step, { size: "medium" }), (steps) => {
      const kept = createBoard();
      const shelves = [new Map(), new Map()];
      for (const { edits, hours, assigneeId } of steps) {
        for (const { id, shelf, fields } of edits) {
          shelves[1 - shelf].delete(id);
          if (fields) shelves[shelf].set(id, testTask({ id: `t${id}`, ...fields }));
          else shelves[shelf].delete(id);
        }
        const lists = shelves.map((shelf) => [...shelf.values()]);
        const scope = { companyId: [testTask({}).companyId], assigneeId };
        const setting = { scope, userId: ME, moment: momentIn(START + hours * 3_600_000, ZONE) };
        expect(kept(lists, setting)).toEqual(createBoard()(lists, setting));
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
