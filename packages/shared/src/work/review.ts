import type { Edit, Objection } from "../records/define";
import { manages, type Viewer } from "../records/viewer";

/**
 * Accept or return. "Done" from an assignee who answers to a reviewer only hands the task in: it
 * stays `doing`, with `review: "waiting"`. "Done" from a reviewer then completes it as of that moment.
 */

export const REVIEW_STATES = ["waiting", "returned"] as const;

interface Assignment {
  assigneeId: string;
  assignedById: string;
  needsReview: boolean;
}

interface Reviewed extends Assignment {
  status: string;
  completedAt: string | null;
  review: (typeof REVIEW_STATES)[number] | null;
  handedInAt: string | null;
  reviewNote: string | null;
}

const NO_REVIEW = { review: null, handedInAt: null, reviewNote: null };

/** What would let an assignee get round the review. */
export const SET_BY_REVIEWER = ["due", "needsReview", "assigneeId", "calendarKind", "repeat"];

/** Someone else gave this work to the user. */
export function isGivenTo(task: Omit<Assignment, "needsReview">, userId: string): boolean {
  return task.assigneeId === userId && task.assignedById !== userId;
}

export function mustHandIn(task: Assignment, userId: string): boolean {
  return task.needsReview && isGivenTo(task, userId);
}

export function mayReview(viewer: Viewer, task: Assignment): boolean {
  if (isGivenTo(task, viewer.userId)) return false;
  return task.assignedById === viewer.userId || manages(viewer, task.assigneeId);
}

/** Whether "done" from someone who may edit the task would complete it or hand it in. */
export function mayComplete(viewer: Viewer, task: Assignment): boolean {
  return !task.needsReview || task.assigneeId === viewer.userId || mayReview(viewer, task);
}

/** The app asks why before the user postpones or cancels what someone else assigned. */
export function owesReason(task: Assignment, userId: string): boolean {
  return task.assignedById !== userId;
}

/** What an edit makes of the review. `reviewObjection` says whether it was allowed. */
export function withReview<T extends Reviewed>(task: T, before: T | undefined, edit: Edit): T {
  if (!before || task.assigneeId !== before.assigneeId) return { ...task, ...NO_REVIEW };
  const wasWaiting = before.review === "waiting";
  const isNow = (state: Reviewed["review"]): boolean =>
    task.review === state && before.review !== state;
  const note = edit.reason ?? null;

  if (mustHandIn(before, edit.userId) && (task.status === "done" || isNow("waiting"))) {
    // A second hand-in, from a double tap or another device, changes nothing.
    const { status, completedAt, review, handedInAt, reviewNote } = before;
    if (wasWaiting || status === "done") {
      return { ...task, status, completedAt, review, handedInAt, reviewNote };
    }
    const handedIn = { handedInAt: task.completedAt ?? edit.stamp, reviewNote: note };
    return { ...task, ...handedIn, status: "doing", review: "waiting" };
  }
  if (isNow("returned")) return { ...task, status: "doing", handedInAt: null, reviewNote: note };
  const isWaived = task.review === "waiting" && !task.needsReview;
  if (wasWaiting && (task.status === "done" || isWaived)) {
    return { ...task, ...NO_REVIEW, status: "done", completedAt: before.handedInAt };
  }
  if (task.needsReview && task.status === "done" && before.status === "done") {
    return { ...task, ...NO_REVIEW, completedAt: before.completedAt };
  }
  return task.review && task.status === "doing" ? task : { ...task, ...NO_REVIEW };
}

export function reviewObjection<T extends Reviewed>(
  viewer: Viewer,
  after: T,
  before: T,
): Objection | undefined {
  const differs = (field: string): boolean =>
    JSON.stringify(after[field as keyof T]) !== JSON.stringify(before[field as keyof T]);
  const becomes = (field: "status" | "review", value: string): boolean =>
    after[field] === value && before[field] !== value;

  if (mustHandIn(before, viewer.userId)) {
    const field = becomes("status", "cancelled") ? "status" : SET_BY_REVIEWER.find(differs);
    if (field) return { code: "forbidden", field, message: WORDS.askReviewer };
  }
  const isVerdict =
    becomes("review", "returned") || (before.needsReview && becomes("status", "done"));
  if (isVerdict && !mayReview(viewer, before)) {
    return { code: "forbidden", field: "review", message: WORDS.notReviewer };
  }
  if (becomes("review", "returned")) {
    if (!after.reviewNote) return { code: "invalid", field: "reason", message: WORDS.noReason };
    if (before.review !== "waiting" && before.status !== "done") {
      return { code: "invalid", field: "review", message: WORDS.notHandedIn };
    }
  }
  if (after.review === "waiting" && !after.handedInAt) {
    return { code: "invalid", field: "review", message: WORDS.notAssignee };
  }
  return undefined;
}

const WORDS = {
  askReviewer: {
    en: "This task is to be reviewed, so ask whoever assigned it to change this",
    vi: "Việc này cần duyệt, nên hãy nhờ người giao việc thay đổi",
  },
  notReviewer: {
    en: "Only whoever assigned the task, or another of its managers, can review it",
    vi: "Chỉ người giao việc hoặc quản lý khác mới được duyệt việc này",
  },
  noReason: { en: "Say what needs to be redone", vi: "Hãy ghi rõ cần làm lại phần nào" },
  notHandedIn: { en: "This task is not waiting for review", vi: "Việc này không còn chờ duyệt" },
  notAssignee: {
    en: "Only the assignee of a task that needs review can hand it in",
    vi: "Chỉ người thực hiện việc cần duyệt mới gửi duyệt được",
  },
};
