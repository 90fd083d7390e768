import { addDays, type Day } from "../days";
import type { Exam } from "./records";

function sortKey({ date, time }: Exam): string {
  return `${date} ${time ?? "24:00"}`;
}

function byDate(a: Exam, b: Exam): number {
  const [first, second] = [sortKey(a), sortKey(b)];
  return first === second ? a.subject.localeCompare(b.subject) : first < second ? -1 : 1;
}

/** Soonest first; today counts. */
export function upcomingExams(exams: readonly Exam[], today: Day): Exam[] {
  return exams.filter(({ date }) => date >= today).sort(byDate);
}

/** Latest first. */
export function pastExams(exams: readonly Exam[], today: Day): Exam[] {
  return exams.filter(({ date }) => date < today).sort((a, b) => byDate(b, a));
}

export function examsOn(exams: readonly Exam[], date: Day): Exam[] {
  return exams.filter((exam) => exam.date === date).sort(byDate);
}

/** Each member's next exam, soonest first. */
export function nextExams(exams: readonly Exam[], today: Day): Exam[] {
  const next = new Map<string, Exam>();
  for (const exam of upcomingExams(exams, today)) {
    if (!next.has(exam.memberId)) next.set(exam.memberId, exam);
  }
  return [...next.values()];
}

const REMINDER_DAYS = [7, 3, 1];

export interface ExamNotice {
  on: Day;
  daysLeft: number;
  /** One member's exams of one day, so that an exam week does not flood the phone. */
  exams: [Exam, ...Exam[]];
}

export function examNotices(exams: readonly Exam[], today: Day): ExamNotice[] {
  const sittings = new Map<string, ExamNotice["exams"]>();
  for (const exam of upcomingExams(exams, today)) {
    const key = exam.memberId + exam.date;
    const earlier = sittings.get(key);
    sittings.set(key, earlier ? [...earlier, exam] : [exam]);
  }
  return [...sittings.values()]
    .flatMap((sitting) =>
      REMINDER_DAYS.map((daysLeft) => ({
        on: addDays(sitting[0].date, -daysLeft),
        daysLeft,
        exams: sitting,
      })),
    )
    .filter(({ on }) => on >= today);
}
