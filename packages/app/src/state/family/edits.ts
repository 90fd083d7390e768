import { changeLesson, type ClassEdit } from "@nhip/shared/family/classEdits";
import type { Lesson } from "@nhip/shared/family/lessons";
import { handoverOf } from "@nhip/shared/family/pickups";
import { type ClassSession, MY_ROLE_ID, type MyRole } from "@nhip/shared/family/records";
import type { Run } from "@nhip/shared/family/runs";
import { classes, familyMembers, handovers, MEMBERS_RECORDS, myRole } from "./records";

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

/** Names the collector of this one pick-up. */
export async function handOver(pickup: Run, collector: string | null): Promise<void> {
  await handovers.create(handoverOf(pickup, collector));
}

export async function saveMyRole(changes: Partial<MyRole>): Promise<void> {
  await myRole.create({ ...(await myRole.find(MY_ROLE_ID)), ...changes, id: MY_ROLE_ID });
}

/** The member goes last, so that an interruption leaves no class without its owner. */
export async function removeMember(id: string): Promise<void> {
  for (const collection of MEMBERS_RECORDS) {
    const records: readonly { id: string; memberId: string }[] = await collection.load();
    await collection.removeMany(
      records.filter(({ memberId }) => memberId === id).map((record) => record.id),
    );
  }
  await familyMembers.remove(id);
}
