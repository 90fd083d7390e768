import { expect, test } from "vitest";
import { normalizePhone } from "./phone";

test("a number is the same however it is written", () => {
  for (const typed of [
    "0912345678",
    "+84 912 345 678",
    "84912345678",
    "(091) 234-5678",
    "+84 0912345678",
    "(+84) 912-345-678",
    "+84 (0) 912.345.678",
    "\u202a+84\u00a0912\u202f345 678\u202c",
  ]) {
    expect(normalizePhone(typed)).toBe("+84912345678");
  }
  expect(normalizePhone("call 0912345678")).toBeUndefined();
});
