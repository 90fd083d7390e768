import { addDays, type Day, eachDay } from "../../../days";
import { type Lesson, plannedOn } from "../../../family/lessons";
import type { Run } from "../../../family/runs";
import type { Period } from "../../../reading/periods";
import type { Sent } from "../../sentRecords";
import { matching } from "../matching";
import type { Query } from "../query";
import { clock, unique } from "../wording";
import { type FamilyIndex, theirs } from "./familyIndex";

export type Session = Sent<"classes">;

/** Lessons are listed by date for this many days; a longer period gets the weekly pattern. */
export const MOST_DAYS = 31;

export function sessionsOf(query: Query, index: FamilyIndex): Session[] {
  const { about, only } = query;
  const ofKind = theirs(index.classes, query, index).filter(({ item }) =>
    only === "extra" || only === "regular" ? item.kind === only : true,
  );
  return matching(about, ofKind);
}

/** Each day's lessons of the members concerned, those cancelled too. */
export function daysOf({ from, to }: Period, query: Query, index: FamilyIndex): Lesson[][] {
  const classes = theirs(index.classes, query, index).map(({ item }) => item);
  const last = addDays(from, MOST_DAYS - 1);
  return eachDay(from, to < last ? to : last).map((day) =>
    plannedOn({ members: index.members, classes }, day),
  );
}

export const hours = ({ startTime, endTime }: Pick<Run, "startTime" | "endTime">): string =>
  `${clock(startTime)}–${clock(endTime)}`;
export const subjectsOf = ({ lessons }: Run): string =>
  unique(lessons.map(({ session }) => session.subject)).join(", ");
export const dayOf = ({ lessons }: Run): Day => lessons[0].date;
