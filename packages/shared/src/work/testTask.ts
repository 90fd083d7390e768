import { newRecord } from "../records/edits";
import type { Task } from "../records/task";

export const ME = "00000000-0000-4000-8000-000000000001";
export const ZONE = "Asia/Ho_Chi_Minh";

/** For tests: a task of the user `ME`, whose id is its title. */
export function testTask(fields: Partial<Task> = {}): Task {
  const title = fields.title ?? "Task";
  const edit = { userId: ME, stamp: "2027-01-01T00:00:00.000Z" };
  return { ...newRecord("tasks", { id: title, companyId: "hanoi", title }, edit), ...fields };
}
