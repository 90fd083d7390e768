import { addDays, type Day, weekdayOf } from "../days";
import {
  afterEdit,
  classEdit,
  type ClassEdit,
  type ClassForm,
  editBetween,
  withLiveChanges,
} from "./classEdits";
import { fallsOn, isInTerm } from "./lessons";
import { weeklyStay, withCollector } from "./pickups";
import type { ClassSession } from "./records";

/** A class, open in its form. */
export interface OpenClass {
  /** The whole family's. */
  classes: readonly ClassSession[];
  /** Its weekdays; none for a new class. */
  group: readonly ClassSession[];
  opened: ClassForm;
}

function scheduleOf({ repeat, weekdays, date, startTime, endTime }: ClassForm): string {
  return [repeat, [...weekdays].sort(), repeat === "alternate" && date, startTime, endTime].join();
}

/** Whether the form gives a running extra class other days or times. */
export function reschedules({ group, opened }: OpenClass, form: ClassForm): boolean {
  return (
    group.length > 0 &&
    [opened, form].every(({ kind, repeat }) => kind === "extra" && repeat !== "once") &&
    scheduleOf(opened) !== scheduleOf(form)
  );
}

/** A moved lesson whose usual day the class no longer has is held all the same, as a one-off. */
function strandedLessons(
  old: ClassSession,
  after: ClassSession[],
  newId: () => string,
): ClassSession[] {
  const [first] = after;
  if (!first || first.onlyOn) return [];
  return old.changes.flatMap(({ date, movedTo }) => {
    if (!movedTo || !isInTerm(first, date) || after.some((each) => fallsOn(each, date))) return [];
    const { date: onlyOn, ...times } = movedTo;
    const alone = { groupId: null, alternateFrom: null, termStart: null, termEnd: null };
    return {
      ...first,
      ...alone,
      ...times,
      id: newId(),
      onlyOn,
      weekday: weekdayOf(onlyOn),
      changes: [],
    };
  });
}

/** The class as it was, up to the day before. Its ids stay with the weeks to come. */
function earlierWeeks(
  { group }: OpenClass,
  { termStart }: ClassForm,
  from: Day,
  newId: () => string,
): ClassSession[] {
  const groupId = group.length > 1 ? newId() : null;
  const termEnd = addDays(from, -1);
  return group.map((old) => withLiveChanges({ ...old, id: newId(), groupId, termStart, termEnd }));
}

/** All that saving a class's form changes, in the class and around it. */
export function classFormEdit(open: OpenClass, form: ClassForm, newId: () => string): ClassEdit {
  const { classes, group, opened } = open;
  const from = form.changesFrom;
  const divides =
    !!from && reschedules(open, form) && isInTerm(form, from) && from !== form.termStart;
  const edit = classEdit(divides ? { ...form, termStart: from } : form, group, newId);

  // Each weekday keeps its own collector until the form names another for all of them.
  const saved = edit.saved.map((each) => {
    const old = group.find(({ id }) => id === each.id);
    return old ? { ...each, collector: old.collector } : each;
  });
  const added = [
    ...(divides ? earlierWeeks(open, form, from, newId) : []),
    ...group.flatMap((old) => strandedLessons(old, saved, newId)),
  ];
  const after = afterEdit(classes, { ...edit, saved: [...saved, ...added] });
  const stays =
    form.collector === opened.collector ? [] : saved.map((each) => weeklyStay(after, each));
  const collected = stays.flatMap((stay) => withCollector(stay, form.collector));
  return editBetween(classes, afterEdit(after, { saved: collected, removed: [] }));
}
