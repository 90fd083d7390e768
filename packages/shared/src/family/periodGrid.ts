import { z } from "zod";
import type { Day } from "../days";
import { day, text } from "../fields";
import { afterEdit, type ClassEdit, withLiveChanges } from "./classEdits";
import type { TimeSpan } from "./clock";
import { isInTerm } from "./lessons";
import { type Part, PARTS, periodsOf } from "./periods";
import {
  classFields,
  type ClassSession,
  type FamilyMember,
  type Periods,
  PERIODS_PER_PART,
  periodsSchema,
  type Term,
  termInOrder,
  WEEKDAYS,
} from "./records";
import { classesOfTerm, continueFrom, isSameTerm, isSchoolClass, termsOf } from "./terms";

export const CELLS_PER_PART = WEEKDAYS.length * PERIODS_PER_PART;
export const CELL_COUNT = PARTS.length * CELLS_PER_PART;

/** Cells are numbered as a paper timetable is read: down each morning, then down each afternoon. */
export function cellAt(index: number): { part: Part; weekday: number; period: number } {
  return {
    part: index < CELLS_PER_PART ? "morning" : "afternoon",
    weekday: Math.floor((index % CELLS_PER_PART) / PERIODS_PER_PART) + 1,
    period: index % PERIODS_PER_PART,
  };
}

/** Whether some day has lessons both before and after lunch. */
export function hasFullDay(subjects: readonly (string | null)[]): boolean {
  const daysOf = (part: Part): number[] =>
    CELLS.flatMap((cell, index) => (subjects[index] && cell.part === part ? cell.weekday : []));
  return daysOf("morning").some((weekday) => daysOf("afternoon").includes(weekday));
}

export const periodGridSchema = classFields
  .pick({ place: true, collector: true, homeForLunch: true, termStart: true, termEnd: true })
  .extend({
    subjects: z.array(text(60).nullable()).length(CELL_COUNT),
    periods: periodsSchema,
    /** The day on which changed period times begin. With none, they hold for the whole term. */
    periodsFrom: day.nullish(),
  })
  .check(termInOrder);

export type PeriodGrid = z.output<typeof periodGridSchema>;

const CELLS = Array.from({ length: CELL_COUNT }, (_, index) => cellAt(index));

function timesOf(periods: Periods, index: number): TimeSpan | undefined {
  const { part, period } = cellAt(index);
  return periods[part][period];
}

/** -1 for a class that does not keep to the bells. */
function cellOf(session: ClassSession, periods: Periods): number {
  if (!isSchoolClass(session)) return -1;
  return CELLS.findIndex(({ part, weekday, period }) => {
    const times = periods[part][period];
    return (
      weekday === session.weekday &&
      times?.startTime === session.startTime &&
      times.endTime === session.endTime
    );
  });
}

/** A class's new times, if it keeps to the bells. */
function movedTimes(session: ClassSession, before: Periods, after: Periods): Partial<TimeSpan> {
  const index = cellOf(session, before);
  return index < 0 ? {} : { ...timesOf(after, index) };
}

function classesByCell(
  own: readonly ClassSession[],
  periods: Periods,
  term: Term,
): (ClassSession | undefined)[] {
  const cells = Array.from<ClassSession | undefined>({ length: CELL_COUNT });
  for (const session of own.filter((each) => isSameTerm(each, term))) {
    const index = cellOf(session, periods);
    if (index >= 0) cells[index] ??= session;
  }
  return cells;
}

/** Nobody, or nowhere, counts as a value: one day's collector is not the whole term's. */
function commonest(values: (string | null | undefined)[]): string | null {
  const given = values.filter((value) => value !== undefined);
  const uses = (value: unknown): number => given.filter((each) => each === value).length;
  return given.reduce((best, value) => (uses(value) > uses(best) ? value : best), null);
}

/** `own` holds the member's classes alone. */
export function readGrid(
  member: FamilyMember,
  own: readonly ClassSession[],
  term: Term,
): PeriodGrid {
  const periods = periodsOf(member, term);
  const cells = classesByCell(own, periods, term);
  const lessons = cells.filter((session) => session !== undefined);
  return {
    homeForLunch: lessons.length > 0 && lessons.every(({ homeForLunch }) => homeForLunch),
    ...term,
    periods,
    subjects: cells.map((session) => session?.subject ?? null),
    place: commonest(cells.map((session) => session?.place)),
    collector: commonest(cells.map((session) => session?.collector)),
  };
}

/** The day on which new period times divide the term in two, if they do. */
function dividingDay(
  member: FamilyMember,
  own: readonly ClassSession[],
  term: Term,
  { periods, periodsFrom, termStart }: PeriodGrid,
): Day | undefined {
  const hasLessons = classesOfTerm(own, term).length > 0;
  const areNew = JSON.stringify(periods) !== JSON.stringify(periodsOf(member, term));
  return hasLessons && areNew && periodsFrom && periodsFrom > (termStart ?? "")
    ? periodsFrom
    : undefined;
}

/** New period times from the middle of a term start a term of their own on that day. */
export function gridEdit(
  member: FamilyMember,
  own: readonly ClassSession[],
  term: Term,
  grid: PeriodGrid,
  newId: () => string,
): ClassEdit {
  const from = dividingDay(member, own, term, grid);
  if (!from) return wholeTermEdit(member, own, term, grid, newId);
  const periods = periodsOf(member, term);
  const edit = wholeTermEdit(member, own, term, { ...grid, periods }, newId);
  const running = afterEdit(own, edit).filter(
    (each) => isSchoolClass(each) && each.termStart === grid.termStart && isInTerm(each, from),
  );
  const saved = continueFrom(
    from,
    running,
    (each) => movedTimes(each, periods, grid.periods),
    newId,
  );
  return { ...edit, saved: afterEdit(edit.saved, { saved, removed: [] }) };
}

/** What the grid does not show is kept: teachers, changed lessons, one day's other collector. */
function wholeTermEdit(
  member: FamilyMember,
  own: readonly ClassSession[],
  term: Term,
  grid: PeriodGrid,
  newId: () => string,
): ClassEdit {
  const before = readGrid(member, own, term);
  const cells = classesByCell(own, before.periods, term);
  const { place, collector, homeForLunch, termStart, termEnd } = grid;

  const filled = grid.subjects.flatMap((subject, index) => {
    if (!subject) return [];
    const old = cells[index];
    // A new lesson joins its day's arrangements.
    const first = index - cellAt(index).period;
    const near =
      old ??
      cells.slice(first, first + PERIODS_PER_PART).find(Boolean) ??
      cells[first % CELLS_PER_PART];
    const session = classFields.parse({
      ...old,
      ...timesOf(grid.periods, index),
      id: old?.id ?? newId(),
      memberId: member.id,
      kind: "regular",
      weekday: cellAt(index).weekday,
      subject,
      termStart,
      termEnd,
      ...(old?.subject !== subject && { teacher: null, groupId: null, alternateFrom: null }),
      place: !old || old.place === before.place ? place : old.place,
      collector: !near || near.collector === before.collector ? collector : near.collector,
      homeForLunch: near && homeForLunch === before.homeForLunch ? near.homeForLunch : homeForLunch,
    });
    return [withLiveChanges(session)];
  });

  // The term's classes that the grid does not show follow its bells too.
  const others = own
    .filter((session) => isSchoolClass(session) && !cells.includes(session))
    .filter((session) => session.termStart === term.termStart)
    .map((session) =>
      withLiveChanges({
        ...session,
        ...movedTimes(session, before.periods, grid.periods),
        ...(isSameTerm(session, term) && { termStart, termEnd }),
      }),
    );

  const isChanged = (session: ClassSession): boolean =>
    JSON.stringify(session) !== JSON.stringify(own.find(({ id }) => id === session.id));
  return {
    saved: [...filled, ...others].filter(isChanged),
    removed: cells.flatMap((session, index) =>
      session && !grid.subjects[index] ? [session.id] : [],
    ),
  };
}

/** The member's bells once the grid is saved. Every other term keeps those that it has. */
export function bellsAfter(
  member: FamilyMember,
  own: readonly ClassSession[],
  term: Term,
  grid: PeriodGrid,
): FamilyMember["bells"] {
  const byStart = new Map(termsOf(own).map((each) => [each.termStart, periodsOf(member, each)]));
  const from = dividingDay(member, own, term, grid);
  const atStart = from ? periodsOf(member, term) : grid.periods;
  byStart.set(term.termStart, atStart).set(grid.termStart, atStart);
  if (from) byStart.set(from, grid.periods);
  return [...byStart]
    .map(([termStart, periods]) => ({ termStart, periods }))
    .sort((a, b) => (a.termStart ?? "").localeCompare(b.termStart ?? ""));
}
