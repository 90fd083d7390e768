import { addDays, type Day } from "@nhip/shared/days";
import type { TimeSpan } from "@nhip/shared/family/clock";
import type { Lesson } from "@nhip/shared/family/lessons";
import type { MemberDay } from "@nhip/shared/family/memberDay";
import type { Appointment, ClassSession, Exam, Term } from "@nhip/shared/family/records";
import type { Run } from "@nhip/shared/family/runs";
import { t } from "../../strings/family";
import { formatDay, formatWeekday } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

export function formatSpan({ startTime, endTime }: TimeSpan): string {
  return `${startTime}–${endTime}`;
}

export function formatWeek(monday: Day, end: "short" | "full" = "short"): string {
  return `${formatDay(monday, "short")} – ${formatDay(addDays(monday, 6), end)}`;
}

export function formatTerm({ termStart, termEnd }: Term): string {
  if (termStart && termEnd) return `${formatDay(termStart)} – ${formatDay(termEnd)}`;
  if (termStart) return t("termFrom", { date: formatDay(termStart) });
  return termEnd ? t("termUntil", { date: formatDay(termEnd) }) : t("noTermDates");
}

/** When a class is held, given all its weekdays. */
export function formatSchedule(session: ClassSession, group: readonly ClassSession[]): string {
  const days = session.onlyOn
    ? formatDay(session.onlyOn, "withWeekday")
    : group.map(({ weekday }) => formatWeekday(weekday)).join(", ");
  return joinFacts(days, formatSpan(session), session.alternateFrom && t("alternate"));
}

/** What sets a lesson apart from a usual school period. */
export function lessonTag({ state, session }: Lesson): string | undefined {
  if (state !== "usual") return t(state);
  if (session.onlyOn) return t("oneOff");
  return session.kind === "extra" ? t("extra") : undefined;
}

/** A run that is cancelled whole says so once, at its end. */
export function tagInRun(lesson: Lesson, { lessons }: Run): string | undefined {
  const isOff = lessons.every(({ state }) => state === "cancelled");
  return isOff && lesson !== lessons.at(-1) ? undefined : lessonTag(lesson);
}

export function examFacts({ examKind, date, time }: Exam): string {
  return joinFacts(t(examKind), formatDay(date, "withWeekday"), time);
}

export function appointmentFacts(appointment: Appointment): string {
  return joinFacts(formatDay(appointment.date, "withWeekday"), formatSpan(appointment));
}

export function whyFree({ breaks }: MemberDay): string {
  return breaks[0]?.name ?? t("free");
}

export function formatChange({ movedTo }: ClassSession["changes"][number]): string {
  if (!movedTo) return t("cancelled");
  return t("movedTo", { when: `${formatDay(movedTo.date, "withWeekday")} ${formatSpan(movedTo)}` });
}
