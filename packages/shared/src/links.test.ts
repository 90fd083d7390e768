import { expect, test } from "vitest";
import { findLinks } from "./links";

test.each([
  ["Xem https://vi.example/a?b=1&c=2.", ["https://vi.example/a?b=1&c=2"]],
  ["(bản vẽ: www.example.vn/bv), HTTP://A.VN!", ["https://www.example.vn/bv", "HTTP://A.VN"]],
  ["https://example.org/wiki/Nhịp_(âm_nhạc)", ["https://example.org/wiki/Nhịp_(âm_nhạc)"]],
  ["javascript:alert(1) lan@www.example.vn bao.cao 1.500.000 https://", []],
])("the links in %s", (text, urls) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual(urls);
});
