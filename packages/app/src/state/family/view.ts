import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { Day } from "@nhip/shared/days";
import { busyMembers, type Family } from "@nhip/shared/family/memberDay";
import type { FamilyMember } from "@nhip/shared/family/records";

/** One filter serves Today, Timetable and Exams. */
export const chosenMemberId$ = observable<string | null>(null);

export function useChosenMember({ members }: Family): FamilyMember | undefined {
  const id = useValue(chosenMemberId$);
  return members.find((member) => member.id === id);
}

export function useShownMembers(family: Family, from: Day, to: Day): FamilyMember[] {
  const chosen = useChosenMember(family);
  return chosen ? [chosen] : busyMembers(family, from, to);
}

/** Whom a new record is for, where that is plain. */
export function likelyMemberId({ members }: Family): string {
  const id = chosenMemberId$.peek();
  return members.find((member) => member.id === id || members.length === 1)?.id ?? "";
}
