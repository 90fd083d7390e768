import type { Task } from "@nhip/shared/records/task";
import { countedStatus } from "@nhip/shared/work/held";
import type { ReactNode } from "react";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/work";
import { Badge, type StatusTone } from "../kit/Badge";
import { STATUS_TONES } from "./taskLook";

export interface StatusMark {
  word: keyof typeof STATUS_TONES | "blocked" | "timeRequested" | "overdue";
  tone: StatusTone;
}

/** The status, which a review stands in for, and what holds the task up. */
export function useStatusMarks(task: Task, showsTodo = false): StatusMark[] {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const state = task.review ?? countedStatus(task, today, timeZone);
  const marks: StatusMark[] = [];
  if (state !== "todo" || showsTodo) marks.push({ word: state, tone: STATUS_TONES[state] });
  if (task.blockedReason) marks.push({ word: "blocked", tone: "warning" });
  if (task.requestedDue) marks.push({ word: "timeRequested", tone: "warning" });
  return marks;
}

export function StatusBadges({ task, showsTodo }: { task: Task; showsTodo: boolean }): ReactNode {
  return useStatusMarks(task, showsTodo).map(({ word, tone }) => (
    <Badge key={word} tone={tone} label={t(word)} />
  ));
}
