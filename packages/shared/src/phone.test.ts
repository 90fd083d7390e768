import { expect, test } from "vitest";
import { normalizePhone, phoneLink } from "./phone";

test("a number is the same however it is written", () => {
  for (const typed of [
    "0912345678",
    "+84 912 345 678",
    "84912345678",
    "(091) 234-5678",
    "+84 0912345678",
  ]) {
    expect(normalizePhone(typed)).toBe("+84912345678");
  }
  expect(normalizePhone("call 0912345678")).toBeUndefined();
});

test("only digits become a link", () => {
  expect(phoneLink("+84 912.345.678")).toBe("tel:+84912345678");
  expect(phoneLink("javascript:alert(1)")).toBeUndefined();
});
