import type { Task } from "@nhip/shared/records/task";
import type { TaskFormValues } from "@nhip/shared/work/form";
import { isEvent } from "@nhip/shared/work/rules";
import { t } from "../../strings/workTask";

export type TaskField = Exclude<keyof TaskFormValues, "reason"> | "status";

/** A meeting or trip has an end and someone who leads it, not a deadline and an assignee. */
export function fieldLabel(field: TaskField, task: Pick<Task, "calendarKind">): string {
  if (field === "due" && isEvent(task)) return t("end");
  if (field === "assigneeId" && isEvent(task)) return t("host");
  return t(field);
}
