import type { Task } from "@nhip/shared/records/task";
import { isEvent } from "@nhip/shared/work/rules";
import { showError } from "../../services/toast";
import { localValue } from "../records";
import { currentMe } from "../session";

/** Where the user last left the review switch of a new task. */
export const lastReviewChoice = localValue("needsReview", false);

type Draft = Pick<Task, "assigneeId"> & Partial<Pick<Task, "calendarKind">>;

/** Meetings, trips and one's own work are not reviewed. */
export function isReviewable(
  { assigneeId, calendarKind = "task" }: Draft,
  userId: string,
): boolean {
  return assigneeId !== userId && !isEvent({ calendarKind });
}

/** The drafts, with the switch applied to those that it is for. It is remembered if there are any. */
export function withReviewChoice<T extends Draft>(
  drafts: T[],
  choice: boolean,
): (T & Pick<Task, "needsReview">)[] {
  const applies = (draft: T): boolean => isReviewable(draft, currentMe().user.id);
  if (drafts.some(applies)) lastReviewChoice.set(choice).catch(showError);
  return drafts.map((draft) => ({ ...draft, needsReview: choice && applies(draft) }));
}
