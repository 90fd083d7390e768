import { z } from "zod";
import { type Day, weekdayOf } from "../days";
import { day } from "../fields";
import { problem } from "../problems";
import { fallsOn } from "./lessons";
import { classFields, type ClassSession, type MovedTo, termInOrder, timesInOrder } from "./records";

/** Classes to write, replacing those with their ids, and then the ids to remove. */
export interface ClassEdit {
  saved: ClassSession[];
  removed: string[];
}

export const REPEATS = ["weekly", "alternate", "once"] as const;

export const classFormSchema = classFields
  .omit({
    id: true,
    weekday: true,
    alternateFrom: true,
    onlyOn: true,
    groupId: true,
    homeForLunch: true,
    changes: true,
  })
  .extend({
    repeat: z.enum(REPEATS),
    weekdays: z.array(classFields.shape.weekday),
    /** The one-off's date, or a day in a week when an alternate class is held. */
    date: day.nullable(),
    /** The day on which other days or times begin. With none, they hold from the start. */
    changesFrom: day.nullish(),
  })
  .check(timesInOrder, termInOrder)
  .refine(
    ({ repeat, weekdays }) => repeat === "once" || weekdays.length > 0,
    problem({ en: "Choose at least one day", vi: "Hãy chọn ít nhất một buổi" }, "weekdays"),
  )
  .refine(
    ({ repeat, date }) => repeat === "weekly" || date !== null,
    problem({ en: "Choose a date", vi: "Hãy chọn ngày" }, "date"),
  );

export type ClassForm = z.output<typeof classFormSchema>;

/** The weekdays of one class, in order. */
export function groupOf(classes: readonly ClassSession[], session: ClassSession): ClassSession[] {
  return classes
    .filter(({ id, groupId }) => id === session.id || (groupId && groupId === session.groupId))
    .sort((a, b) => a.weekday - b.weekday);
}

export function formOf(session: ClassSession, group: readonly ClassSession[]): ClassForm {
  const { onlyOn, alternateFrom } = session;
  return {
    ...session,
    repeat: onlyOn ? "once" : alternateFrom ? "alternate" : "weekly",
    weekdays: group.map(({ weekday }) => weekday),
    date: onlyOn ?? alternateFrom,
  };
}

/** Drops the changes to lessons that the class no longer has. */
export function withLiveChanges(session: ClassSession): ClassSession {
  return { ...session, changes: session.changes.filter(({ date }) => fallsOn(session, date)) };
}

export function classEdit(
  { repeat, weekdays, date, ...fields }: ClassForm,
  group: readonly ClassSession[],
  newId: () => string,
): ClassEdit {
  const onlyOn = repeat === "once" ? date : null;
  const days = onlyOn ? [weekdayOf(onlyOn)] : weekdays;
  const spare = group.filter(({ weekday }) => !days.includes(weekday));
  const groupId = days.length > 1 ? (group[0]?.groupId ?? newId()) : null;
  const saved = days.map((weekday) => {
    const old = group.find((each) => each.weekday === weekday) ?? spare.shift();
    return withLiveChanges({
      ...fields,
      ...(onlyOn && { termStart: null, termEnd: null }),
      id: old?.id ?? newId(),
      weekday,
      groupId,
      onlyOn,
      alternateFrom: repeat === "alternate" ? date : null,
      homeForLunch: old?.homeForLunch ?? false,
      changes: old?.changes ?? [],
    });
  });
  return { saved, removed: spare.map(({ id }) => id) };
}

export function afterEdit(
  classes: readonly ClassSession[],
  { saved, removed }: ClassEdit,
): ClassSession[] {
  const replaced = new Set([...removed, ...saved.map(({ id }) => id)]);
  return [...classes.filter(({ id }) => !replaced.has(id)), ...saved];
}

/** The edit that turns one list of classes into another. */
export function editBetween(
  before: readonly ClassSession[],
  after: readonly ClassSession[],
): ClassEdit {
  const olds = new Map(before.map((session) => [session.id, session]));
  const kept = new Set(after.map(({ id }) => id));
  const differs = (session: ClassSession, old?: ClassSession): boolean =>
    session !== old &&
    classFields
      .keyof()
      .options.some((field) => JSON.stringify(session[field]) !== JSON.stringify(old?.[field]));
  return {
    saved: after.filter((session) => differs(session, olds.get(session.id))),
    removed: [...olds.keys()].filter((id) => !kept.has(id)),
  };
}

/** The class's changes with one lesson moved, cancelled, or as usual again. */
export function changeLesson(
  { changes }: ClassSession,
  date: Day,
  outcome: MovedTo | "cancelled" | "usual",
): ClassSession["changes"] {
  const others = changes.filter((change) => change.date !== date);
  if (outcome === "usual") return others;
  return [...others, { date, movedTo: outcome === "cancelled" ? null : outcome }];
}
