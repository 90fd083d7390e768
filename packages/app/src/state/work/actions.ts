import { observable } from "@legendapp/state";
import type { Day } from "@nhip/shared/days";
import type { CalendarKind, Task, TaskChanges } from "@nhip/shared/records/task";
import { mustHandIn } from "@nhip/shared/work/review";
import { router } from "expo-router";
import { showToast, showUndoable } from "../../services/toast";
import { t } from "../../strings/work";
import { confirm } from "../confirm";
import { companyRecords } from "../records";
import { api, currentMe, syncNow } from "../session";
import { adoptTask } from "../sync";

/** `day` chooses the occurrence of a repeating meeting or trip. The default is the next. */
export function openTask(id: string, day?: Day): void {
  router.push({ pathname: "/work/[id]", params: day ? { id, day } : { id } });
}

export function addTask(preset: { kind?: CalendarKind; day?: Day } = {}): void {
  router.push({ pathname: "/work/new", params: preset });
}

/** Also for a task that came from the server and is not on the phone. */
export async function changeTask(id: string, changes: TaskChanges): Promise<void> {
  await adoptTask(id);
  await companyRecords("tasks").update(id, changes);
}

/** A one-tap change. It says what it did, and Undo sends `back`. */
export async function changeTaskWithUndo(
  id: string,
  changes: TaskChanges,
  back: TaskChanges,
  said: string,
): Promise<void> {
  await changeTask(id, changes);
  showUndoable(said, () => changeTask(id, back));
}

/** The one way to complete a task, so that every way asks first. */
export async function askAndComplete(task: Task): Promise<void> {
  if (mustHandIn(task, currentMe().user.id)) {
    return router.push({ pathname: "/work/[id]", params: { id: task.id, handIn: "1" } });
  }
  const confirmed = await confirm({
    title: t("completeTitle"),
    message: task.repeat ? `${task.title}\n\n${t("completeRepeats")}` : task.title,
    confirmLabel: t("complete"),
  });
  if (!confirmed) return;
  await changeTask(task.id, { status: "done" });
  showToast(t("completed"));
}

/** Works only online, since a reminder that arrives hours later misleads. */
export async function nudge(id: string): Promise<void> {
  // The task, or its hand-in, may not have reached the server yet.
  await syncNow();
  await api().post(`/tasks/${id}/nudge`);
}

/** Lists that were fetched from the server before a deletion leave these out. */
export const deletedTaskIds$ = observable<string[]>([]);

export async function deleteTask(id: string): Promise<void> {
  await companyRecords("tasks").remove(id);
  deletedTaskIds$.set((ids) => [...ids, id]);
}
