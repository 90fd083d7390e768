/**
 * A form works out its edit from the records as they were when it opened. These save that edit over
 * the records as they are now, so that what a partner changed meanwhile stays.
 */
import type { ClassEdit } from "@nhip/shared/family/classEdits";
import {
  classDefinition,
  type ClassSession,
  type FamilyMember,
  familyMemberDefinition,
} from "@nhip/shared/family/records";
import { reapplied } from "@nhip/sync/household/entries";
import { saveClasses } from "./edits";
import { classes, familyMembers } from "./records";

export function saveClassForm(opened: readonly ClassSession[], edit: ClassEdit): Promise<void> {
  const saved = edit.saved.flatMap((after) => {
    const [before, current] = [opened.find(({ id }) => id === after.id), classes.get(after.id)];
    if (!before) return [after];
    return current ? [reapplied(classDefinition, [before, after], current)] : [];
  });
  return saveClasses({ ...edit, saved });
}

export async function saveBells(opened: FamilyMember, bells: FamilyMember["bells"]): Promise<void> {
  const current = familyMembers.get(opened.id) ?? opened;
  const member = reapplied(familyMemberDefinition, [opened, { ...opened, bells }], current);
  await familyMembers.update(member.id, { bells: member.bells });
}
