import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { t } from "../../strings/work";
import { Badge } from "../kit/Badge";
import { STATUS_TONES } from "./taskLook";

/** The status, which a review stands in for, and what holds the task up. */
export function StatusBadges({ task, showsTodo }: { task: Task; showsTodo?: boolean }): ReactNode {
  const state = task.review ?? task.status;
  return (
    <>
      {(state !== "todo" || showsTodo) && <Badge tone={STATUS_TONES[state]} label={t(state)} />}
      {task.blockedReason ? <Badge tone="warning" label={t("blocked")} /> : null}
      {task.requestedDue ? <Badge tone="warning" label={t("timeRequested")} /> : null}
    </>
  );
}
