import type { Task } from "@nhip/shared/records/task";
import { countedStatus } from "@nhip/shared/work/held";
import type { ReactNode } from "react";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/work";
import { Badge } from "../kit/Badge";
import { STATUS_TONES } from "./taskLook";

/** The status, which a review stands in for, and what holds the task up. */
export function StatusBadges({ task, showsTodo }: { task: Task; showsTodo?: boolean }): ReactNode {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const state = task.review ?? countedStatus(task, today, timeZone);
  return (
    <>
      {(state !== "todo" || showsTodo) && <Badge tone={STATUS_TONES[state]} label={t(state)} />}
      {task.blockedReason ? <Badge tone="warning" label={t("blocked")} /> : null}
      {task.requestedDue ? <Badge tone="warning" label={t("timeRequested")} /> : null}
    </>
  );
}
