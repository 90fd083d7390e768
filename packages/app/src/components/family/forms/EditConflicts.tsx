import { afterEdit, type ClassEdit } from "@nhip/shared/family/classEdits";
import { comingConflicts } from "@nhip/shared/family/conflicts";
import type { Family } from "@nhip/shared/family/memberDay";
import { type ReactNode, useDeferredValue } from "react";
import { useToday } from "../../../state/clock";
import { ConflictBanners } from "../ConflictBanners";

const MAX_SHOWN = 3;

/** Ids for classes that are only tried out. */
export function trialIds(): () => string {
  let count = 0;
  return () => `00000000-0000-0000-0000-${String(++count).padStart(12, "0")}`;
}

/** Warns of what an edit would run into, without standing in its way. */
export function EditConflicts({ family, edit }: { family: Family; edit: ClassEdit }): ReactNode {
  const today = useToday();
  // Four weeks are searched, which must not hold up the tap that changed the form.
  const settled = useDeferredValue(edit);
  const timetable = { members: family.members, classes: afterEdit(family.classes, settled) };
  const conflicts = comingConflicts(timetable, settled.saved, today).slice(0, MAX_SHOWN);
  return <ConflictBanners dated conflicts={conflicts} members={family.members} />;
}
