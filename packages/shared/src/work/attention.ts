import type { Task } from "../records/task";
import { type Affiliations, manages, viewerOf, workCompanies } from "../records/viewer";
import { inListOrder, momentsIn } from "./placement";
import { mayReview } from "./review";
import { isOpen, isOverdue } from "./rules";

export const ATTENTION_LISTS = ["toReview", "blocked", "late"] as const;
export type AttentionList = (typeof ATTENTION_LISTS)[number];

interface Manager extends Affiliations {
  companies: readonly { id: string; parentGroupId: string | null; timeZone: string }[];
}

/** What needs a manager, in all their companies. A request for more time waits for review too. */
export function needingAttention(
  tasks: readonly Task[],
  me: Manager,
  now: number,
): Record<AttentionList, Task[]> {
  const viewers = new Map(workCompanies(me).map(({ id }) => [id, viewerOf(me, id)]));
  const momentOf = momentsIn(now, me.companies);
  const lists: Record<AttentionList, Task[]> = { toReview: [], blocked: [], late: [] };
  for (const task of tasks) {
    const viewer = isOpen(task) && viewers.get(task.companyId);
    if (!viewer) continue;
    const answers = mayReview(viewer, task);
    if (answers && (task.review === "waiting" || task.requestedDue)) lists.toReview.push(task);
    if (!answers && !manages(viewer, task.assigneeId)) continue;
    if (task.blockedReason) lists.blocked.push(task);
    if (isOverdue(task, now, momentOf(task).timeZone)) lists.late.push(task);
  }
  for (const list of ATTENTION_LISTS) lists[list] = inListOrder(lists[list], momentOf);
  return lists;
}
