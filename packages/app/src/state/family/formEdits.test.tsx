import { withCollector, weeklyStay } from "@nhip/shared/family/pickups";
import { member, session } from "@nhip/shared/family/samples.fixture";
import { saveBreak, saveClassForm } from "./formEdits";
import { classes, familyMembers } from "./records";

jest.mock("uuid", () => ({ v4: require("node:crypto").randomUUID }));
jest.mock("./edits", () => ({ saveClasses: jest.fn() }));
jest.mock("./records", () => ({
  classes: { get: jest.fn() },
  familyMembers: { load: jest.fn() },
}));
const mockUpdateMany = jest.fn();
jest.mock("../records", () => ({
  personalStore: () => ({ collection: () => ({ updateMany: mockUpdateMany }) }),
}));
beforeEach(() => mockUpdateMany.mockClear());

const an = member("An");

test("a weekly collector is saved alone, over a class that a partner has changed", async () => {
  const swimming = session(an, "Bơi", "17:00 18:00", { kind: "extra" });
  classes.get.mockReturnValue({ ...swimming, teacher: "Thầy Long" });
  const saved = withCollector(weeklyStay([swimming], swimming), "Bà");
  await saveClassForm([swimming], { saved, removed: [] });
  expect(mockUpdateMany.mock.calls).toEqual([[[[swimming.id, { collector: "Bà" }]]]]);
});

test("a break is saved beside a partner's, and touches nothing else of the member", async () => {
  const theirs = { id: "tet", name: "Tết", from: "2027-02-01", to: "2027-02-14" };
  const mine = { id: "he", name: "Hè", from: "2027-06-01", to: "2027-08-31" };
  familyMembers.load.mockResolvedValue([{ ...an, breaks: [theirs] }]);
  await saveBreak({ ...mine, memberIds: [an.id] });
  expect(mockUpdateMany.mock.calls).toEqual([[[[an.id, { breaks: [theirs, mine] }]]]]);
});
