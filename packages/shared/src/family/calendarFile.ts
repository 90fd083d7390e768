import ical, { type ICalEventData, ICalEventRepeatingFreq } from "ical-generator";
import { addDays, type Day, eachDay } from "../days";
import { instantAt } from "../work/when";
import { zoneDefinition } from "./calendarZone";
import type { ClockTime, TimeSpan } from "./clock";
import { upcomingExams } from "./exams";
import { fallsOn, isPausedBy } from "./lessons";
import { appointmentsIn, type Family } from "./memberDay";
import type { ClassSession, Exam, FamilyMember } from "./records";

export interface CalendarWords {
  name: string;
  classTitle(session: ClassSession, member: FamilyMember): string;
  classNote(session: ClassSession): string;
  examTitle(exam: Exam, member: FamilyMember): string;
}

/** Beside a zone's name, the library writes the fields that a date has on the device. */
function wallClock(date: Day, time: ClockTime): Date {
  return new Date(`${date}T${time}`);
}

function timed(date: Day, { startTime, endTime }: TimeSpan): ICalEventData {
  return { start: wallClock(date, startTime), end: wallClock(date, endTime) };
}

function seriesOf(
  session: ClassSession,
  member: FamilyMember,
  from: Day,
  timeZone: string,
): ICalEventData[] {
  const { id, onlyOn, termStart, termEnd, changes, startTime } = session;
  const skipped = new Set([
    ...changes.map(({ date }) => date),
    ...member.breaks
      .filter((pause) => pause.to >= from && isPausedBy(session, pause))
      .flatMap((pause) => eachDay(pause.from, pause.to))
      .filter((date) => fallsOn(session, date)),
  ]);
  if (onlyOn)
    return onlyOn >= from && !skipped.has(onlyOn) ? [{ id, ...timed(onlyOn, session) }] : [];

  // Calendars disagree about a series whose first lesson is excluded, so it starts on a real one.
  let first = termStart && termStart > from ? termStart : from;
  for (; !fallsOn(session, first) || skipped.has(first); first = addDays(first, 1)) {
    if (termEnd && first >= termEnd) return [];
  }
  const exclude = [...skipped].filter((date) => date > first).sort();
  const repeating = {
    freq: ICalEventRepeatingFreq.WEEKLY,
    interval: session.alternateFrom ? 2 : 1,
    until: termEnd ? new Date(instantAt(Date.parse(`${termEnd}T23:59Z`), timeZone)) : undefined,
    exclude: exclude.length > 0 ? exclude.map((date) => wallClock(date, startTime)) : undefined,
  };
  return [{ id, ...timed(first, session), repeating }];
}

function classEvents(
  session: ClassSession,
  member: FamilyMember,
  from: Day,
  timeZone: string,
): ICalEventData[] {
  const moved = session.changes.flatMap(({ date, movedTo }) =>
    movedTo && movedTo.date >= from
      ? [{ id: `${session.id}-${date}`, ...timed(movedTo.date, movedTo) }]
      : [],
  );
  return [...seriesOf(session, member, from, timeZone), ...moved];
}

/** An iCalendar file of the members' lessons, appointments and exams from a day on. */
export function calendarFile(
  family: Family,
  from: Day,
  timeZone: string,
  words: CalendarWords,
): string {
  const events = family.members.flatMap((member) => [
    ...family.classes
      .filter(({ memberId }) => memberId === member.id)
      .flatMap((session) =>
        classEvents(session, member, from, timeZone).map((event) => ({
          ...event,
          timezone: timeZone,
          summary: words.classTitle(session, member),
          description: words.classNote(session) || null,
          location: session.place,
        })),
      ),
    ...appointmentsIn(family, from, "9999-12-31")
      .filter(({ memberId }) => memberId === member.id)
      .map((appointment) => ({
        id: appointment.id,
        ...timed(appointment.date, appointment),
        timezone: timeZone,
        summary: `${member.name}: ${appointment.title}`,
        description: appointment.note,
        location: appointment.place,
      })),
    ...upcomingExams(family.exams, from)
      .filter(({ memberId }) => memberId === member.id)
      .map((exam) => ({
        id: exam.id,
        allDay: true,
        start: new Date(exam.date),
        summary: words.examTitle(exam, member),
        description: exam.note,
        location: exam.room,
      })),
  ]);
  // With a zone of its own, the calendar would write the ends of series in it, and not in UTC.
  const timezone = { name: null, generator: (zone: string) => zoneDefinition(zone, from) };
  return ical({
    name: words.name,
    prodId: "//Nhip//Family calendar//EN",
    timezone,
    events,
  }).toString();
}
