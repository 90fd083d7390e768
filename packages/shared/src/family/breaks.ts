import { z } from "zod";
import type { Day } from "../days";
import { problem } from "../problems";
import { type Family, pupilsOf } from "./memberDay";
import {
  breakChecks,
  breakFields,
  type FamilyMember,
  NO_MEMBER,
  type SchoolBreak,
} from "./records";

export const breakFormSchema = breakFields
  .omit({ id: true })
  .extend({ memberIds: z.array(z.string()).refine((ids) => ids.length > 0, problem(NO_MEMBER)) })
  .check(...breakChecks);

export interface SharedBreak extends SchoolBreak {
  memberIds: string[];
}

/** Each break once, with who has it, latest first. */
export function sharedBreaks(members: readonly FamilyMember[]): SharedBreak[] {
  const found = new Map<string, SharedBreak>();
  for (const member of members) {
    for (const pause of member.breaks) {
      const memberIds = [...(found.get(pause.id)?.memberIds ?? []), member.id];
      found.set(pause.id, { ...pause, memberIds });
    }
  }
  return [...found.values()].sort((a, b) => b.from.localeCompare(a.from));
}

/** The members whom saving this break changes. One with no `memberIds` is thereby deleted. */
export function withBreak(
  members: readonly FamilyMember[],
  { memberIds, ...pause }: SharedBreak,
): FamilyMember[] {
  return members.flatMap((member) => {
    const breaks = member.breaks.filter(({ id }) => id !== pause.id);
    if (memberIds.includes(member.id)) return [{ ...member, breaks: [...breaks, pause] }];
    return breaks.length < member.breaks.length ? [{ ...member, breaks }] : [];
  });
}

/** The breaks, not yet over, that every child has. A new member is offered them. */
export function commonBreaks(family: Family, today: Day): SchoolBreak[] {
  const pupils = pupilsOf(family);
  const [first, ...others] = pupils.length > 0 ? pupils : family.members;
  return (first?.breaks ?? []).filter(
    ({ id, to }) =>
      to >= today && others.every(({ breaks }) => breaks.some((pause) => pause.id === id)),
  );
}
