import { expect, test } from "vitest";
import { repeat } from "../records/repeat";
import { SENT } from "./sentRecords";
import { FIELD_WORDS, UNSHOWN_FIELDS } from "./sentWords";

test("the consent sheet can name every field that is sent", () => {
  const fields = [...Object.values(SENT), repeat].flatMap(({ shape }) => Object.keys(shape));
  expect(fields.filter((field) => !FIELD_WORDS[field] && !UNSHOWN_FIELDS.includes(field))).toEqual(
    [],
  );
});
