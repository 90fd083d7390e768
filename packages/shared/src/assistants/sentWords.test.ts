import { expect, test } from "vitest";
import { SENT } from "./sentRecords";
import { FIELD_WORDS } from "./sentWords";

test("the consent sheet can name every field that is sent", () => {
  const fields = Object.values(SENT).flatMap(({ shape }) => Object.keys(shape));
  expect(fields.filter((field) => !FIELD_WORDS[field])).toEqual([]);
});
