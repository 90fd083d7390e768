import type { Lesson } from "@nhip/shared/family/lessons";
import type { Term } from "@nhip/shared/family/records";
import { day } from "@nhip/shared/fields";
import { type Href, router } from "expo-router";

export function openLesson({ session, usualDate }: Lesson): void {
  router.push(`/family/class/${session.id}?date=${usualDate}`);
}

export function openExam({ id }: { id: string }): void {
  router.push(`/family/exam/${id}`);
}

export function openAppointment({ id }: { id: string }): void {
  router.push(`/family/appointment/${id}`);
}

/** A screen about one term of one member's timetable; with no term, the current one. */
export function termLink(screen: "periods" | "term", memberId: string, term?: Term): Href {
  const params = term && { term: `${term.termStart ?? ""}_${term.termEnd ?? ""}` };
  return { pathname: `/family/${screen}`, params: { memberId, ...params } };
}

export function linkedTerm(term: string): Term {
  const [termStart = null, termEnd = null] = term
    .split("_")
    .map((part) => day.safeParse(part).data);
  return { termStart, termEnd };
}
