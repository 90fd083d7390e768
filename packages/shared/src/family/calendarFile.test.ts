import fc from "fast-check";
import ICAL from "ical.js";
import { v4 } from "uuid";
import { expect, test } from "vitest";
import { addDays, eachDay } from "../days";
import { calendarFile } from "./calendarFile";
import { withLiveChanges } from "./classEdits";
import { lessonsOn } from "./lessons";
import { exam, member, MONDAY, session } from "./samples.fixture";

const ZONE = "Asia/Ho_Chi_Minh";
const LAST = addDays(MONDAY, 70);
const words = {
  name: "Nhà",
  classTitle: ({ subject }, { name }) => `${name}: ${subject}`,
  classNote: () => "",
  examTitle: ({ subject }) => subject,
};

function eventsOf(file) {
  return new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents("vevent")
    .map((each) => new ICAL.Event(each));
}

function readBack(file) {
  return eventsOf(file).flatMap((event) => {
    const found = [];
    const starts = event.iterator();
    for (let next; (next = starts.next()) && next.toString().slice(0, 10) <= LAST;) {
      const { startDate, endDate } = event.getOccurrenceDetails(next);
      found.push(`${startDate} ${endDate} ${event.summary}`);
    }
    return found;
  });
}

const day = fc.integer({ min: -14, max: 60 }).map((count) => addDays(MONDAY, count));
const maybeDay = fc.option(day, { freq: 2 });
const range = fc.tuple(day, day).map((days) => days.sort());
const pause = fc.record({ range, keepsExtra: fc.boolean() });
const pattern = fc.record({
  weekday: fc.integer({ min: 1, max: 7 }),
  kind: fc.constantFrom("regular", "extra"),
  term: fc.option(range, { freq: 2 }),
  alternateFrom: maybeDay,
  onlyOn: fc.oneof(fc.constant(null), maybeDay),
  changed: fc.uniqueArray(fc.tuple(day, maybeDay), {
    selector: ([date]) => date,
    minLength: 15,
    maxLength: 30,
  }),
});

test("an independent parser reads the same lessons from the file as the timetable shows", () => {
  let compared = 0;
  const property = fc.property(
    fc.array(pause, { maxLength: 2 }),
    fc.array(pattern, { maxLength: 5 }),
    (pauses, patterns) => {
      const breaks = pauses.map(({ range: [from, to], keepsExtra }) => ({
        id: v4(),
        name: "Tết",
        from,
        to,
        keepsExtra,
      }));
      const an = member("An", { breaks });
      const classes = patterns.map(({ term, changed, ...fields }, index) => {
        const changes = changed.map(([date, to]) => ({
          date,
          movedTo: to && { date: to, startTime: "20:00", endTime: "21:00" },
        }));
        const dates = { termStart: term?.[0], termEnd: term?.[1], changes };
        return withLiveChanges(session(an, `Môn ${index}`, "06:30 07:15", { ...fields, ...dates }));
      });
      const family = { members: [an], classes, exams: [] };
      const shown = eachDay(MONDAY, LAST)
        .flatMap((date) => lessonsOn(family, date))
        .map(
          (each) =>
            `${each.date}T${each.startTime}:00 ${each.date}T${each.endTime}:00 An: ${each.session.subject}`,
        );
      compared += shown.length;
      expect(readBack(calendarFile(family, MONDAY, ZONE, words)).sort()).toEqual(shown.sort());
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(compared).toBeGreaterThan(1000);
}, 60_000);

test("typed text stays text, and an exam is an all-day event", () => {
  const an = member("An");
  const subject = "Toán; Lý, Hóa\nEND:VEVENT";
  const classes = [session(an, subject, "07:00 07:45", { place: "Số 5, Lê Lợi" })];
  const family = { members: [an], classes, exams: [exam(an, "Văn", "2027-01-16")] };
  const [lesson, paper] = eventsOf(calendarFile(family, MONDAY, ZONE, words));
  expect([lesson.summary, lesson.location]).toEqual([`An: ${subject}`, "Số 5, Lê Lợi"]);
  expect([paper.summary, paper.startDate.toString()]).toEqual(["Văn", "2027-01-16"]);
});

test.each([
  [ZONE, "2027-01-04T10:30", "2027-07-05T10:30"],
  ["Europe/Berlin", "2027-01-04T16:30", "2027-07-05T15:30"],
  ["America/St_Johns", "2027-01-04T21:00", "2027-07-05T20:00"],
])("a lesson at 17:30 carries its zone, %s, through to its last day", (zone, first, last) => {
  const an = member("An");
  const classes = [session(an, "Bơi", "17:30 18:30", { termEnd: "2027-07-05" })];
  const file = calendarFile({ members: [an], classes, exams: [] }, MONDAY, zone, words);
  expect(file).toContain(`DTSTART;TZID=${zone}:20270104T173000`);
  expect(file).toMatch(/UNTIL=\d{8}T\d{6}Z/);
  const starts = eventsOf(file)[0].iterator();
  const instants = [];
  for (let next; (next = starts.next());) instants.push(next.toJSDate().toISOString().slice(0, 16));
  expect([instants[0], instants.at(-1)]).toEqual([first, last]);
});
