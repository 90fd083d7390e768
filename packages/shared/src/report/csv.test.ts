import Papa from "papaparse";
import { expect, test } from "vitest";
import { spreadsheetCsv } from "./csv";

test("Vietnamese text, commas, quotes and numbers come back as they were", () => {
  const rows = [['Dự án "Ven Sông", đợt 2', 67, "Thu - chi"]];
  const csv = spreadsheetCsv(rows);
  expect(Buffer.from(csv).toString("hex", 0, 3)).toBe("efbbbf");
  expect(Papa.parse(csv, { dynamicTyping: true, skipEmptyLines: true }).data).toEqual(rows);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t=1", "=1\n+2", "a;=1+1", 'a;"=1', "＝1"])(
  "%j starts no formula, whether cells are split at commas or at semicolons",
  (name) => {
    const csv = spreadsheetCsv([["Project", name]]);
    for (const delimiter of [",", ";"]) {
      for (const cell of Papa.parse(csv, { delimiter }).data.flat())
        expect(cell).not.toMatch(/^\s*[=+\-@＝]/);
    }
  },
);
