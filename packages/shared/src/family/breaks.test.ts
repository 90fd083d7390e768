import { v4 } from "uuid";
import { expect, test } from "vitest";
import { commonBreaks } from "./breaks";
import { member, session } from "./samples.fixture";

test("a newcomer is offered the breaks to come that every child has, whatever the parents have", () => {
  const [over, tet, trip] = ["2027-01-01", "2027-02-14", "2027-03-01"].map((day) => ({
    id: v4(),
    name: "Nghỉ",
    from: day,
    to: day,
  }));
  const children = [
    member("An", { breaks: [over, tet, trip] }),
    member("Huy", { breaks: [over, tet] }),
  ];
  const classes = children.map((child) => session(child, "Toán", "07:00 07:45"));
  const family = { members: [member("Mẹ"), ...children], classes, exams: [] };
  expect(commonBreaks(family, "2027-01-06")).toMatchObject([tet]);
});
