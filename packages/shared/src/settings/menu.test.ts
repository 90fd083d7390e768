import { expect, test } from "vitest";
import { arrangeMenu, moved } from "./menu";

const modules = ["work", "money", "new", "settings"].map((key) => ({ key }));

test("a saved menu orders and hides, but never Settings or a module that it does not know", () => {
  const saved = ["settings", "gone", "money", "work"].map((key, order) => ({
    key,
    order,
    visible: key === "work",
  }));
  expect(arrangeMenu(modules, saved).map(({ key, visible }) => [key, visible])).toEqual([
    ["settings", true],
    ["money", false],
    ["work", true],
    ["new", true],
  ]);
});

test("an item moves either way", () => {
  expect(moved([..."abcd"], 0, 2).join("")).toBe("bcad");
  expect(moved([..."abcd"], 3, 2).join("")).toBe("abdc");
});
