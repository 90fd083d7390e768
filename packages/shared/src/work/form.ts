import { z } from "zod";
import { problem } from "../problems";
import { tasks, type Task } from "../records/task";
import { firstOccurrence } from "../tasks/repeats";
import { isEvent } from "../tasks/rules";

const fields = z.object(tasks.fields).omit({ status: true, completedAt: true });
export type TaskFormValues = z.output<typeof fields>;
export type TypedTask = z.input<typeof fields>;

export function formValuesOf(task: Task): TaskFormValues {
  return fields.parse(task);
}

export function blankTask(userId: string): TaskFormValues {
  return fields
    .extend({ title: z.string().default("") })
    .parse(tasks.defaults?.({ userId, stamp: "" }));
}

/** A project may be deleted by someone else while a form is open. */
export function knownProject(projectIds: readonly unknown[]): typeof tasks.fields.projectId {
  return tasks.fields.projectId.refine(
    (id) => id === null || projectIds.includes(id),
    problem({ en: "This project no longer exists", vi: "Dự án này không còn nữa" }),
  );
}

export function taskFormSchema(
  timeZone: string,
  projectIds: readonly unknown[],
): z.ZodType<TaskFormValues, TypedTask> {
  return fields
    .extend({ projectId: knownProject(projectIds) })
    .refine(
      (task) => !(isEvent(task) && task.repeat) || (task.start ?? task.due) !== null,
      problem({ en: "Choose the day that it repeats from", vi: "Hãy chọn ngày đầu tiên" }, "start"),
    )
    .superRefine((task, context) => {
      // Zod runs this even after a date has failed its own check.
      if (context.issues.some(({ path }) => path?.[0] === "start" || path?.[0] === "due")) return;
      const broken = tasks.rule?.(task as Task, timeZone) ?? endsTooSoon(task, timeZone);
      if (broken)
        context.addIssue({ code: "custom", params: broken.message, path: [broken.field] });
    });
}

function endsTooSoon(
  task: TaskFormValues,
  timeZone: string,
): ReturnType<NonNullable<typeof tasks.rule>> {
  const until = task.repeat?.until;
  if (!until || until >= (firstOccurrence(task, timeZone)?.firstDay ?? until)) return undefined;
  const message = {
    en: "The last day cannot be before the first",
    vi: "Ngày kết thúc không được trước ngày đầu tiên",
  };
  return { field: "repeat", message };
}
