import { z } from "zod";
import { addDays, type Day } from "../days";
import { day } from "../fields";
import { problem } from "../problems";
import { type ClassEdit, groupOf, withLiveChanges } from "./classEdits";
import { isInTerm } from "./lessons";
import { type ClassSession, type Term, termInOrder } from "./records";

const newTerm = z
  .object({ termStart: day, termEnd: day.nullable(), withExtra: z.boolean() })
  .check(termInOrder);

export function termAfter(old: Term): typeof newTerm {
  return newTerm.refine(
    ({ termStart }) => termStart > (old.termStart ?? ""),
    problem(
      { en: "The new term must start after the old one", vi: "Kỳ mới phải bắt đầu sau kỳ cũ" },
      "termStart",
    ),
  );
}

export function isSameTerm(a: Term, b: Term): boolean {
  return a.termStart === b.termStart && a.termEnd === b.termEnd;
}

export function isSchoolClass({ kind, onlyOn }: ClassSession): boolean {
  return kind === "regular" && !onlyOn;
}

export function classesOfTerm(own: readonly ClassSession[], term: Term): ClassSession[] {
  return own.filter((session) => isSchoolClass(session) && isSameTerm(session, term));
}

/** Extra and one-off classes that are not over. One that goes on into a new term is listed once. */
export function otherClasses(own: readonly ClassSession[], today: Day): ClassSession[] {
  const schedule = ({ subject, weekday, startTime, onlyOn }: ClassSession): string =>
    [subject, weekday, startTime, onlyOn].join();
  return own
    .filter((session) => !isSchoolClass(session) && groupOf(own, session)[0] === session)
    .filter(({ onlyOn, termEnd }) => (onlyOn ?? termEnd ?? today) >= today)
    .sort((a, b) => a.weekday - b.weekday || (a.termStart ?? "").localeCompare(b.termStart ?? ""))
    .filter(
      (session, index, all) =>
        !all
          .slice(0, index)
          .some(
            (each) =>
              schedule(each) === schedule(session) &&
              each.termEnd &&
              each.termEnd < (session.termStart ?? ""),
          ),
    );
}

/** The terms of one member's school timetables, latest first. */
export function termsOf(own: readonly ClassSession[]): Term[] {
  const terms: Term[] = [];
  for (const { termStart, termEnd } of own.filter(isSchoolClass)) {
    const term = { termStart, termEnd };
    if (!terms.some((other) => isSameTerm(other, term))) terms.push(term);
  }
  return terms.sort((a, b) => (b.termStart ?? "").localeCompare(a.termStart ?? ""));
}

/** The term that holds today, else the next to come, else a new one after those that are over. */
export function termToFill(own: readonly ClassSession[], today: Day): Term {
  const terms = termsOf(own);
  const open = terms.filter(({ termEnd }) => !termEnd || termEnd >= today);
  const fresh = { termStart: terms.length > 0 ? today : null, termEnd: null };
  return open.find((term) => isInTerm(term, today)) ?? open.at(-1) ?? fresh;
}

/** The extra classes that stop on a term's last day, before the next term starts. */
export function extrasEndingWith(
  own: readonly ClassSession[],
  { termEnd }: Term,
  nextStart: Day,
): ClassSession[] {
  if (!termEnd || termEnd >= nextStart) return [];
  return own.filter((each) => each.kind === "extra" && !each.onlyOn && each.termEnd === termEnd);
}

/** Copies one member's timetable, which ends before its copy. Extra classes keep their own ends. */
export function copyToTerm(
  own: readonly ClassSession[],
  from: Term,
  { withExtra, termStart, termEnd }: z.output<typeof newTerm>,
  newId: () => string,
): ClassEdit {
  const extras = withExtra ? extrasEndingWith(own, from, termStart) : [];
  const originals = [...classesOfTerm(own, from), ...extras];
  return { saved: continueFrom(termStart, originals, () => ({ termEnd }), newId), removed: [] };
}

/** Each class, ended before `termStart`, and its copy from that day on. */
export function continueFrom(
  termStart: Day,
  originals: readonly ClassSession[],
  changesOf: (original: ClassSession) => Partial<ClassSession>,
  newId: () => string,
): ClassSession[] {
  const eve = addDays(termStart, -1);
  const groupIds = new Map(originals.map(({ groupId }) => [groupId, groupId && newId()]));
  return originals.flatMap((session) => [
    withLiveChanges(isInTerm(session, termStart) ? { ...session, termEnd: eve } : session),
    withLiveChanges({
      ...session,
      id: newId(),
      groupId: groupIds.get(session.groupId) ?? null,
      termStart,
      ...changesOf(session),
    }),
  ]);
}
