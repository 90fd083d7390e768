import { expect, test } from "vitest";
import { z } from "zod";
import { day, optionalEmail, optionalText, text } from "./fields";
import { check } from "./problems";

const schema = z.object({
  title: text(200),
  note: optionalText(10),
  due: day,
  email: optionalEmail,
});
const good = { title: " Hòa ".normalize("NFD"), note: " ", due: "2027-01-06", email: null };

test("trims, composes accents, and turns blank optional text into null", () => {
  expect(check(schema, good, "en").value).toEqual({ ...good, title: "Hòa", note: null });
});

test("an email pasted from a chat loses its invisible marks", () => {
  const pasted = { ...good, email: "\u202alan@congty.vn\u202c " };
  expect(check(schema, pasted, "en").value.email).toBe("lan@congty.vn");
});

test.each([
  [{ title: "  " }, "title", "This is required", "Không được để trống"],
  [{ title: "\u200b \u200e" }, "title", "This is required", "Không được để trống"],
  [{ title: "a".repeat(201) }, "title", "At most 200 characters", "Tối đa 200 ký tự"],
  [{ due: "2027-02-30" }, "due", "Enter a real date", "Ngày không hợp lệ"],
  [
    { email: "lan" },
    "email",
    "Enter an address like name@example.com",
    "Hãy nhập dạng ten@congty.vn",
  ],
])("names the field and the cause in both languages (%#)", (change, field, en, vi) => {
  expect(check(schema, { ...good, ...change }, "en").problems).toEqual([{ field, message: en }]);
  expect(check(schema, { ...good, ...change }, "vi").problems).toEqual([{ field, message: vi }]);
});
