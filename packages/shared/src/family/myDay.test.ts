import { v4 } from "uuid";
import { expect, test } from "vitest";
import { clashesIn, isAhead, myDays } from "./myDay";
import { member, MONDAY, session } from "./samples.fixture";

const ZONE = "Asia/Ho_Chi_Minh";
const [an, huy, mum] = [member("An"), member("Huy"), member("Lan", { relation: "Mẹ" })];
const classes = [
  session(an, "Toán", "10:30 11:15", { collector: "Bố" }),
  session(huy, "Bơi", "17:00 18:00", { kind: "extra", collector: "Mẹ" }),
];
const at = (time, date = MONDAY) => time && `${date}T${time}:00+07:00`;
const task = (calendarKind, start, due, fields) => ({
  task: {
    id: v4(),
    title: calendarKind,
    status: "todo",
    repeat: null,
    calendarKind,
    start,
    due,
    ...fields,
  },
  timeZone: ZONE,
});
const booking = (who, times, adult = null) => {
  const [startTime, endTime] = times.split(" ");
  return { id: v4(), memberId: who.id, title: "Khám", date: MONDAY, startTime, endTime, adult };
};
function day({ appointments, ...life }, date = MONDAY) {
  const family = { members: [an, huy, mum], classes, exams: [], appointments };
  return myDays({ family, me: "bố", work: [], events: [], timeZone: ZONE, ...life }, date, date);
}
const clashes = (...life) =>
  clashesIn(day(...life)).map((pair) => pair.map(({ kind }) => kind).join());

test("my day has my work, pick-ups, appointments and events in order, and nobody else's", () => {
  const items = day({
    work: [
      task("meeting", at("09:00"), null),
      task("task", null, at("16:00")),
      task("task", null, MONDAY),
    ],
    appointments: [
      booking(an, "14:00 15:00"),
      booking(huy, "13:00 14:00", "Mẹ"),
      booking(mum, "08:00 09:00"),
    ],
    events: [{ id: "e", date: "1990-01-04", lunar: false, repeatYearly: true }],
  });
  expect(items.map(({ kind, time }) => `${kind} ${time}`)).toEqual([
    "event null",
    "work 09:00",
    "pickup 11:15",
    "appointment 14:00",
    "work 16:00",
  ]);
  expect(items.filter((item) => isAhead(item, MONDAY, "11:31"))).toHaveLength(3);
  expect(day({ me: null })).toEqual([]);
});

test.each([
  ["meeting", at("11:00"), at("12:00"), 1],
  ["meeting", at("10:30"), null, 1],
  ["meeting", at("10:00"), at("11:00"), 0],
  ["meeting", at("11:30"), at("12:00"), 0],
  ["meeting", MONDAY, null, 0],
  ["trip", "2027-01-03", "2027-01-05", 1],
  ["trip", at("13:00"), "2027-01-05", 0],
  ["trip", "2027-01-02", at("09:00"), 0],
  ["task", null, at("11:15"), 0],
  ["work", at("10:00"), at("12:00"), 1],
])("a %s from %s to %s has %i clashes with collecting at 11:15", (kind, start, due, count) => {
  expect(clashes({ work: [task(kind, start, due)] })).toHaveLength(count);
});

test("a weekly meeting clashes in later weeks, on the device's clock, unless it is cancelled", () => {
  const weekly = (fields) =>
    task("meeting", at("11:00"), null, { repeat: { every: "week", weekdays: [] }, ...fields });
  expect(clashes({ work: [weekly()] }, "2027-01-18")).toEqual(["work,pickup"]);
  expect(clashes({ work: [weekly()], timeZone: "Asia/Tokyo" })).toEqual([]);
  expect(clashes({ work: [weekly({ status: "cancelled" })] })).toEqual([]);
});

test("an appointment clashes with work and with collecting another child", () => {
  expect(clashes({ appointments: [booking(an, "11:20 12:00")] })).toEqual([]);
  expect(clashes({ appointments: [booking(huy, "11:00 12:00")] })).toEqual(["appointment,pickup"]);
  const work = [task("meeting", at("14:30"), null)];
  expect(clashes({ work, appointments: [booking(an, "14:00 15:00")] })).toEqual([
    "work,appointment",
  ]);
});
