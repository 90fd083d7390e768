import { familyMemberDefinition } from "@nhip/shared/family/records";
import { expect, test } from "vitest";
import { reapplied } from "./entries";

test("a form's edit leaves the fields and list items that changed while it was open", () => {
  const opened = { id: "an", name: "An", color: "#112233", relation: "", breaks: [], bells: [] };
  const term = (termStart) => ({ termStart, periods: { morning: [], afternoon: [] } });
  const saved = { ...opened, color: "#445566", bells: [term("2027-01-18")] };
  const current = { ...opened, name: "Bảo An", bells: [term(null), term("2027-09-05")] };
  expect(reapplied(familyMemberDefinition, [opened, saved], current)).toEqual({
    ...current,
    color: "#445566",
    bells: [term(null), term("2027-01-18"), term("2027-09-05")],
  });
});
