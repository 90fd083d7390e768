import type { HistoryEntry } from "@nhip/shared/api/history";
import type { Task } from "@nhip/shared/records/task";
import { common } from "../../../strings/common";
import { t } from "../../../strings/timeline";
import { isTaskField, valueText, type Wording } from "../detail/valueText";
import { fieldLabel } from "../fieldLabel";

type Change = HistoryEntry["changes"][number];

/** What one edit did, a line for each thing, and the words that came with it. */
export function changeText(
  entry: HistoryEntry,
  task: Task,
  wording: Wording,
): { text: string; quote?: string } {
  const { action, changes, reason } = entry;
  if (action === "created") return { text: t("created") };
  const after = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  const review = reviewText(changes, after);
  // A step of the review says more than the status that moves with it.
  const rest = review ? changes.filter(({ field }) => field !== "status") : changes;
  const lines = [review, ...rest.map((change) => lineOf(change, after, task, wording))];
  return {
    text: lines.filter(Boolean).join("\n") || t("edited"),
    quote: reason ?? (after.blockedReason as string | null) ?? undefined,
  };
}

function reviewText(changes: Change[], after: Record<string, unknown>): string | undefined {
  if (after.review === "waiting") return t("handedIn");
  if (after.review === "returned") return t("returned");
  const wasWaiting = changes.some(({ field, from }) => field === "review" && from === "waiting");
  if (!wasWaiting || "assigneeId" in after || after.status === "cancelled") return undefined;
  return t(after.status === "done" ? "accepted" : "withdrawn");
}

function lineOf(
  { field, from, to }: Change,
  after: Record<string, unknown>,
  task: Task,
  wording: Wording,
): string | undefined {
  if (field === "needsReview") return t(to ? "reviewOn" : "reviewOff");
  if (field === "blockedReason") return t(to ? "blocked" : "unblocked");
  if (field === "requestedDue") {
    if (to) return t("askedForTime", { when: valueText("due", to, wording)! });
    return "due" in after || "status" in after || "review" in after ? undefined : t("timeNotGiven");
  }
  if (!isTaskField(field)) return undefined;
  const text = (value: unknown): string => valueText(field, value, wording) || common("none");
  if (field === "repeat" && text(from) === text(to)) return undefined;
  const change = field === "description" ? t("edited") : `${text(from)} → ${text(to)}`;
  return `${fieldLabel(field, task)}: ${change}`;
}
