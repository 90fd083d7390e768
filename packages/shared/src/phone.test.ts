import { expect, test } from "vitest";
import { normalizePhone } from "./phone";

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
