import { expect, it } from "vitest";
import { createLinkedSearch } from "./linkedSearch";
import { phoneSpellings, plateSpellings } from "./spellings";

it("finds a record by its own and its parent's words, as the parent is now", () => {
  let plate = "51A-123.45";
  const search = createLinkedSearch(
    ({ title }) => [title],
    () => plateSpellings(plate),
  );
  const records = [{ title: "Thay dầu" }];
  expect(search(records, "dau 12345")).toEqual(records);
  plate = "30K-678.90";
  expect(search(records, "12345")).toEqual([]);
  expect(search(records, "30k67890")).toEqual(records);
});

it("finds a phone number however it was spaced", () => {
  const search = createLinkedSearch(
    ({ phone }) => phoneSpellings(phone),
    () => [],
  );
  const records = ["0903.123.456", "+84 903 123 456", "(+84) 0903123456"].map((phone) => ({
    phone,
  }));
  expect(search([...records, { phone: null }], "0903123")).toEqual(records);
});
