import { expect, test } from "vitest";
import { freeColor, MEMBER_COLORS } from "./colors";

test("each new member gets an unused colour, and a freed one is used again", () => {
  const members = [];
  for (const _ of MEMBER_COLORS) members.push({ color: freeColor(members) });
  expect(new Set(members.map(({ color }) => color)).size).toBe(MEMBER_COLORS.length);
  expect(freeColor(members.toSpliced(3, 1))).toBe(members[3].color);
});
