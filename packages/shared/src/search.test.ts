import fc from "fast-check";
import { expect, test } from "vitest";
import { createSearch } from "./search";
import { codeWords, foldedWords } from "./text";

const search = createSearch((record) => [record.name]);
const find = (names, query) =>
  search(
    names.map((name) => ({ name })),
    query,
  ).map((r) => r.name);

test("ignores case and accents, đ included", () => {
  expect(find(["Đặng Thu", "Lan"], "dang")).toEqual(["Đặng Thu"]);
});

test("ranks the typed accents first", () => {
  expect(find(["Dương", "Đường"], "đường")).toEqual(["Đường", "Dương"]);
});

test("reads either place of the tone mark as the same word", () => {
  expect(find(["hoa", "hòa"], "hoà")).toEqual(["hòa", "hoa"]);
});

test("ranks by a tone that is typed before its word is finished", () => {
  expect(find(["Duyên", "Duyệt"], "duyệ")).toEqual(["Duyệt", "Duyên"]);
});

test("needs every word, in any order, as the start of a word", () => {
  expect(find(["Gửi báo giá", "Báo cáo", "Thông báo"], "gi bao")).toEqual(["Gửi báo giá"]);
  expect(find(["Thông báo"], "ong")).toEqual([]);
});

test("finds the same in one list whatever was typed before", () => {
  const records = ["Báo cáo", "Báo giá", "Bàn giao", "Gia hạn"].map((name) => ({ name }));
  for (const query of ["b", "ba", "bao", "bao g", "bao", "ban", "g", "gia h", "giao"]) {
    expect(search(records, query)).toEqual(search([...records], query));
  }
});

test("finds what comparing folded words finds, as the server's search does", () => {
  const unit = fc.constantFrom(..."aAdĐđệỆơ1 -.(\n\u0301\ufe0f李𠮷😀İ");
  const [text, typed] = [12, 3].map((maxLength) => fc.string({ unit, maxLength }));
  fc.assert(
    fc.property(fc.array(text), typed, (names, query) => {
      const matches = (name) => {
        const words = [...foldedWords(name), ...codeWords(name)];
        const has = (start) => words.some((word) => word.startsWith(start));
        return query
          .split(/\s/)
          .map(foldedWords)
          .every((parts) => parts.every(has) || has(parts.join("")));
      };
      expect(find(names, query).sort()).toEqual(names.filter(matches).sort());
    }),
    { seed: 3, numRuns: 2000 },
  );
});
