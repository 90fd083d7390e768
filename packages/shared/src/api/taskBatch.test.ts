import { expect, test } from "vitest";
import { check } from "../problems";
import { taskBatch } from "./taskBatch";

test("a batch may leave ids out, but not repeat one", () => {
  const id = crypto.randomUUID();
  const batch = (...ids) =>
    check(taskBatch, { items: ids.map((one) => ({ id: one, companyId: id, title: "T" })) }, "en");
  expect(batch(id, undefined, undefined).ok).toBe(true);
  expect(batch(id, id).problems).toEqual([
    { field: "items", message: "Two tasks have the same id" },
  ]);
});
