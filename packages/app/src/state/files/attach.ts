import type { Task } from "@nhip/shared/records/task";
import type { ChosenFile } from "@nhip/sync/files/taskFiles";
import { taskFiles } from "./taskFiles";

/** Works offline: the files are kept on the device, and sent after their task and comment. */
export async function attachFiles(
  task: Pick<Task, "id" | "companyId">,
  files: readonly ChosenFile[],
  commentId?: string,
): Promise<void> {
  if (files.length > 0) await taskFiles().attach(task, files, commentId);
}
