import { changeLesson, type ClassEdit } from "@nhip/shared/family/classEdits";
import type { Lesson } from "@nhip/shared/family/lessons";
import { handoverOf } from "@nhip/shared/family/pickups";
import { type ClassSession, MY_ROLE_ID, type MyRole } from "@nhip/shared/family/records";
import type { Run } from "@nhip/shared/family/runs";
import { showUndoable } from "../../services/toast";
import { t } from "../../strings/family";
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

/** A one-tap change to lessons, with Undo. */
export async function changeLessons(
  lessons: readonly Pick<Lesson, "session" | "usualDate">[],
  change: "cancelled" | "usual",
): Promise<void> {
  // One at a time, since a moved lesson can share its class with another of the same day.
  for (const { session, usualDate } of lessons) {
    await saveLessonChange(classes.get(session.id) ?? session, usualDate, change);
  }
  showUndoable(t(change === "usual" ? "heldAgain" : "calledOff"), async () => {
    for (const { session } of lessons)
      await classes.update(session.id, { changes: session.changes });
  });
}

/** Names the collector of this one pick-up. Gives the way to take that back. */
export async function handOver(
  pickup: Run,
  collector: string | null,
): Promise<() => Promise<unknown>> {
  const handover = handoverOf(pickup, collector);
  const before = await handovers.find(handover.id);
  await handovers.create(handover);
  return () => (before ? handovers.create(before) : handovers.remove(handover.id));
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
