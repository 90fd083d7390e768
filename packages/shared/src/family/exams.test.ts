import { expect, test } from "vitest";
import { examNotices, nextExams } from "./exams";
import { exam, member } from "./samples.fixture";

const [an, huy] = [member("An"), member("Huy")];
const exams = [
  exam(an, "Văn", "2027-01-16"),
  exam(an, "Toán", "2027-01-16"),
  exam(an, "Sử", "2027-01-05"),
  exam(huy, "Hóa", "2027-01-08"),
];

test("each member has one next exam, and today's still counts", () => {
  expect(nextExams(exams, "2027-01-08").map(({ subject }) => subject)).toEqual(["Hóa", "Toán"]);
});

test("reminders come 7, 3 and 1 days before, once for a member's exams of one day", () => {
  const notices = examNotices(exams, "2027-01-06");
  expect(notices.map(({ on, daysLeft, exams: sat }) => [on, daysLeft, sat.length])).toEqual([
    ["2027-01-07", 1, 1],
    ["2027-01-09", 7, 2],
    ["2027-01-13", 3, 2],
    ["2027-01-15", 1, 2],
  ]);
});
