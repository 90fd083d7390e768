import { withHandovers } from "@nhip/shared/family/lessons";
import { member, MONDAY, session } from "@nhip/shared/family/samples.fixture";
import { loadFamily, myRole } from "../family/records";
import { familyReminders } from "./familyReminders";

jest.mock("uuid", () => ({ v4: require("node:crypto").randomUUID }));
jest.mock("../family/records", () => ({ loadFamily: jest.fn(), myRole: { find: jest.fn() } }));

test("I am reminded of my own pick-ups, and not of one that I handed over", async () => {
  const an = member("An");
  const classes = [
    session(an, "Toán", "10:30 11:15", { collector: "Bố", place: "Trường", termEnd: "2027-01-11" }),
    session(an, "Bơi", "17:00 18:00", { collector: "Mẹ", kind: "extra" }),
  ];
  const handover = { memberId: an.id, date: MONDAY, stay: "morning", collector: "Bà" };
  loadFamily.mockResolvedValue({ members: withHandovers([an], [handover]), classes, exams: [] });
  const collect = (role) => {
    myRole.find.mockResolvedValue(role);
    return familyReminders.collect(new Date(`${MONDAY}T06:00`).getTime());
  };
  expect(await collect({ adult: "Bố", remindMinutes: 30 })).toMatchObject([
    { at: new Date("2027-01-11T10:45").getTime(), title: "Collect An", body: "11:15 · Trường" },
  ]);
  expect(await collect({ adult: "Bố", remindMinutes: null })).toEqual([]);
  expect(await collect(undefined)).toEqual([]);
});
