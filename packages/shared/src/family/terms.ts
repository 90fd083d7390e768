import { z } from "zod";
import { addDays, type Day } from "../days";
import { day } from "../fields";
import { problem } from "../problems";
import { type ClassEdit, withLiveChanges } from "./classEdits";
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

/** Copies one member's timetable. An original that would run into the new term ends before it. */
export function copyToTerm(
  own: readonly ClassSession[],
  from: Term,
  { withExtra, termStart, termEnd }: z.output<typeof newTerm>,
  newId: () => string,
): ClassEdit {
  const eve = addDays(termStart, -1);
  const oldEnd = from.termEnd && from.termEnd < eve ? from.termEnd : eve;
  const originals = own.filter((session) =>
    isSchoolClass(session)
      ? isSameTerm(session, from)
      : withExtra && !session.onlyOn && isInTerm(session, oldEnd),
  );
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
