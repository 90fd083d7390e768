import ical, { type ICalEventData, ICalEventRepeatingFreq } from "ical-generator";
import { addDays, type Day, eachDay } from "../days";
import type { ClockTime, TimeSpan } from "./clock";
import { upcomingExams } from "./exams";
import { fallsOn, isPausedBy } from "./lessons";
import type { Family } from "./memberDay";
import type { ClassSession, Exam, FamilyMember } from "./records";

export interface CalendarWords {
  name: string;
  classTitle(session: ClassSession, member: FamilyMember): string;
  classNote(session: ClassSession): string;
  examTitle(exam: Exam, member: FamilyMember): string;
}

/** The library writes a floating time from the UTC fields of a date. */
function wallClock(date: Day, time: ClockTime): Date {
  return new Date(`${date}T${time}Z`);
}

function timed(date: Day, { startTime, endTime }: TimeSpan): ICalEventData {
  return { start: wallClock(date, startTime), end: wallClock(date, endTime), floating: true };
}

function seriesOf(session: ClassSession, member: FamilyMember, from: Day): ICalEventData[] {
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
    until: termEnd ? wallClock(termEnd, "23:59") : undefined,
    exclude: exclude.length > 0 ? exclude.map((date) => wallClock(date, startTime)) : undefined,
  };
  return [{ id, ...timed(first, session), repeating }];
}

function classEvents(session: ClassSession, member: FamilyMember, from: Day): ICalEventData[] {
  const moved = session.changes.flatMap(({ date, movedTo }) =>
    movedTo && movedTo.date >= from
      ? [{ id: `${session.id}-${date}`, ...timed(movedTo.date, movedTo) }]
      : [],
  );
  return [...seriesOf(session, member, from), ...moved];
}

/** An iCalendar file of the members' lessons and exams from a day on, in wall-clock time. */
export function calendarFile(family: Family, from: Day, words: CalendarWords): string {
  const events = family.members.flatMap((member) => [
    ...family.classes
      .filter(({ memberId }) => memberId === member.id)
      .flatMap((session) =>
        classEvents(session, member, from).map((event) => ({
          ...event,
          summary: words.classTitle(session, member),
          description: words.classNote(session) || null,
          location: session.place,
        })),
      ),
    ...upcomingExams(family.exams, from)
      .filter(({ memberId }) => memberId === member.id)
      .map((exam) => ({
        id: exam.id,
        allDay: true,
        start: wallClock(exam.date, "00:00"),
        summary: words.examTitle(exam, member),
        description: exam.note,
        location: exam.room,
      })),
  ]);
  return ical({ name: words.name, prodId: "//Nhip//Family calendar//EN", events }).toString();
}
