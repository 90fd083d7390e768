import { expect, test } from "vitest";
import { z } from "zod";
import { filledIn } from "./defaults";
import { newRecord } from "./records/edits";
import { withDefaults } from "./records/withDefaults";

const stop = z.object({ name: z.string(), minutes: z.int().default(5) });
const schema = z
  .object({
    note: z.string().max(2).nullable().default(null),
    colour: z.string().optional(),
    first: stop.nullable(),
    stops: z.array(stop).default([]),
  })
  .transform((value) => value);

test("defaults are filled in at any depth, and what is stored stays as it is", () => {
  expect(filledIn(schema, { first: null })).toStrictEqual({ first: null, note: null, stops: [] });
  const stored = { note: "too long", first: { name: "A" }, stops: [{ name: "B" }], other: 1 };
  expect(filledIn(schema, stored)).toStrictEqual({
    ...stored,
    first: { name: "A", minutes: 5 },
    stops: [{ name: "B", minutes: 5 }],
  });
});

test("a value that lacks nothing keeps its identity", () => {
  const whole = { note: null, first: null, stops: [{ name: "B", minutes: 1 }] };
  expect(filledIn(schema, whole)).toBe(whole);
});

test("a company record gets the fields that were added after it was stored", () => {
  const edit = { userId: "u", stamp: "2027-01-06T02:00:00Z" };
  const task = newRecord("tasks", { id: "t", companyId: "c", title: "T" }, edit);
  const { important: _, assigneeId: __, ...older } = { ...task, repeat: { every: "day" } };
  expect(withDefaults("tasks", older)).toMatchObject({
    important: false,
    assigneeId: "u",
    repeat: { every: "day", weekdays: [], until: null },
  });
});
