/**
 * A form works out its edit from the records as they were when it opened. These save that edit over
 * the records as they are now, so that what a partner changed meanwhile stays.
 */
import { type SharedBreak, withBreak } from "@nhip/shared/family/breaks";
import type { ClassEdit } from "@nhip/shared/family/classEdits";
import {
  classDefinition,
  type ClassSession,
  type FamilyMember,
  familyMemberDefinition,
} from "@nhip/shared/family/records";
import { changedFields } from "@nhip/shared/records/edits";
import { reapplied } from "@nhip/sync/household/entries";
import { personalStore } from "../records";
import { saveClasses } from "./edits";
import { classes, familyMembers } from "./records";

export async function saveClassForm(
  opened: readonly ClassSession[],
  edit: ClassEdit,
): Promise<void> {
  const olds = new Map(opened.map((session) => [session.id, session]));
  const updates = edit.saved.flatMap((after) => {
    const [before, current] = [olds.get(after.id), classes.get(after.id)];
    if (!before || !current) return [];
    const changes = changedFields(current, reapplied(classDefinition, [before, after], current));
    // Not the whole record: a partner's edit may be on its way to the disk.
    return [[after.id, changes] as const];
  });
  const added = edit.saved.filter(({ id }) => !olds.has(id));
  await Promise.all([
    personalStore().collection(classDefinition).updateMany(updates),
    saveClasses({ ...edit, saved: added }),
  ]);
}

export async function saveBells(opened: FamilyMember, bells: FamilyMember["bells"]): Promise<void> {
  const current = familyMembers.get(opened.id) ?? opened;
  const member = reapplied(familyMemberDefinition, [opened, { ...opened, bells }], current);
  await familyMembers.update(member.id, { bells: member.bells });
}

export async function saveBreak(pause: SharedBreak): Promise<void> {
  const changed = withBreak(await familyMembers.load(), pause);
  await personalStore()
    .collection(familyMemberDefinition)
    .updateMany(changed.map(({ id, breaks }) => [id, { breaks }]));
}
