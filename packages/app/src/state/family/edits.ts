import { changeLesson, type ClassEdit } from "@nhip/shared/family/classEdits";
import type { Lesson } from "@nhip/shared/family/lessons";
import type { ClassSession } from "@nhip/shared/family/records";
import { classes, exams, familyMembers } from "./records";

export async function saveClasses({ saved, removed }: ClassEdit): Promise<void> {
  if (saved.length > 0) await classes.createMany(saved);
  if (removed.length > 0) await classes.removeMany(removed);
}

export function saveLessonChange(
  ...change: Parameters<typeof changeLesson>
): Promise<ClassSession> {
  return classes.update(change[0].id, { changes: changeLesson(...change) });
}

/** One at a time, since a moved lesson can share its class with another of the same day. */
export async function changeLessons(
  lessons: readonly Lesson[],
  change: "cancelled" | "usual",
): Promise<void> {
  for (const { session, usualDate } of lessons) {
    await saveLessonChange(classes.get(session.id) ?? session, usualDate, change);
  }
}

/** The member goes last, so that an interruption leaves no class without its owner. */
export async function removeMember(id: string): Promise<void> {
  for (const collection of [classes, exams]) {
    const records: readonly { id: string; memberId: string }[] = await collection.load();
    await collection.removeMany(
      records.filter(({ memberId }) => memberId === id).map((record) => record.id),
    );
  }
  await familyMembers.remove(id);
}
