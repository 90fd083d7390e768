/** Saving and deleting a term's grid so that terms meet: no week is left empty, and none doubled. */
import { addDays, type Day, daysBetween } from "../days";
import { problem } from "../problems";
import { afterEdit, type ClassEdit, editBetween, withLiveChanges } from "./classEdits";
import { bellsAfter, gridEdit, type PeriodGrid, periodGridSchema, readGrid } from "./periodGrid";
import type { ClassSession, FamilyMember, Term } from "./records";
import { classesOfTerm, continueFrom, termsOf } from "./terms";

/** One term of one member, open in the grid. */
export interface OpenTerm {
  member: FamilyMember;
  /** The member's classes alone. */
  own: readonly ClassSession[];
  term: Term;
  today: Day;
  /** It was picked from the member's terms, not reached by asking to fill in a timetable. */
  isPicked: boolean;
}

/** For so long, another start date on a picked term is taken to correct a slip. */
const FRESH_DAYS = 14;

function neighbours({ own, term }: Pick<OpenTerm, "own" | "term">): {
  previous?: Term;
  next?: Term;
} {
  const terms = termsOf(own);
  const precedes = (a: Term, b: Term): boolean =>
    !!a.termEnd && !!b.termStart && a.termEnd < b.termStart;
  return {
    previous: terms.find((each) => precedes(each, term)),
    next: terms.filter((each) => precedes(term, each)).at(-1),
  };
}

export function gridSchemaOf(open: OpenTerm): typeof periodGridSchema {
  const { previous, next } = neighbours(open);
  return periodGridSchema.refine(
    ({ termStart }) =>
      (!previous || (termStart ?? "") > (previous.termStart ?? "")) &&
      (!next?.termStart || (termStart ?? "") < next.termStart),
    problem(
      {
        en: "Choose a day after the previous term starts, and before the next one does",
        vi: "Hãy chọn ngày sau khi kỳ trước bắt đầu và trước khi kỳ sau bắt đầu",
      },
      "termStart",
    ),
  );
}

export function hasBegun({ own, term, today }: OpenTerm): boolean {
  return classesOfTerm(own, term).length > 0 && (term.termStart ?? "") <= today;
}

export function isFresh({ term, today, isPicked }: OpenTerm): boolean {
  return isPicked && !!term.termStart && daysBetween(term.termStart, today) <= FRESH_DAYS;
}

/** Whether a later start leaves the term's earlier weeks as they are, and begins a second term. */
export function startsNewTerm(open: OpenTerm, { termStart, subjects }: PeriodGrid): boolean {
  const { member, own, term, today } = open;
  if (!hasBegun(open) || isFresh(open) || !termStart || termStart <= (term.termStart ?? ""))
    return false;
  const before = readGrid(member, own, term).subjects;
  return termStart > today || subjects.some((subject, index) => subject !== before[index]);
}

/** Both terms' records of one lesson know its cancellations and moves, wherever the terms meet. */
function withChangesIn(classes: readonly ClassSession[], session: ClassSession): ClassSession {
  const slot = (each: ClassSession): string => `${each.weekday} ${each.startTime} ${each.subject}`;
  const twins = classes.filter((each) => slot(each) === slot(session));
  const changes = [session, ...twins].flatMap((each) => each.changes);
  const byDate = new Map(changes.map((change) => [change.date, change]));
  return withLiveChanges({ ...session, changes: [...byDate.values()] });
}

/** The term before ends on `termEnd` if it led straight into this one, or would now run past it. */
function followed(
  { own, term }: Pick<OpenTerm, "own" | "term">,
  termEnd: Day | null,
): ClassSession[] {
  const { previous } = neighbours({ own, term });
  if (!previous?.termEnd || previous.termEnd === termEnd) return [];
  const current = classesOfTerm(own, term);
  const ledIn = current.length > 0 && addDays(previous.termEnd, 1) === term.termStart;
  if (!ledIn && !(termEnd && termEnd < previous.termEnd)) return [];
  return classesOfTerm(own, previous).map((each) => withChangesIn(current, { ...each, termEnd }));
}

export function termEdit(
  open: OpenTerm,
  typed: PeriodGrid,
  newId: () => string,
): ClassEdit & Pick<FamilyMember, "bells"> {
  const { member, own, term } = open;
  const { next } = neighbours(open);
  const latest = next?.termStart && addDays(next.termStart, -1);
  const grid = latest && (typed.termEnd ?? "9") > latest ? { ...typed, termEnd: latest } : typed;
  const { termStart, termEnd } = grid;

  if (termStart && startsNewTerm(open, grid)) {
    const saved = continueFrom(termStart, classesOfTerm(own, term), () => ({ termEnd }), newId);
    const divided = afterEdit(own, { saved, removed: [] });
    const bells = bellsAfter(member, own, term, readGrid(member, own, term));
    const second = [
      { ...member, bells },
      divided,
      { termStart, termEnd },
      { ...grid, periodsFrom: null },
    ] as const;
    const after = afterEdit(divided, gridEdit(...second, newId));
    return { ...editBetween(own, after), bells: bellsAfter(...second) };
  }

  const edit = gridEdit(member, own, term, grid, newId);
  const earlier =
    termStart && termStart !== term.termStart ? followed(open, addDays(termStart, -1)) : [];
  const olds = own.filter(({ id }) => earlier.some((each) => each.id === id));
  return {
    saved: [...edit.saved.map((each) => withChangesIn(olds, each)), ...earlier],
    removed: edit.removed,
    bells: bellsAfter(member, own, term, grid),
  };
}

/** A term that led straight into the deleted one carries on in its place. */
export function termRemoval(open: Pick<OpenTerm, "own" | "term">): ClassEdit {
  return {
    saved: followed(open, open.term.termEnd),
    removed: classesOfTerm(open.own, open.term).map(({ id }) => id),
  };
}
