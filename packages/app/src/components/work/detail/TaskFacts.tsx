import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workTask";
import { type Fact, Facts } from "../../records/Facts";
import { fieldLabel, type TaskField } from "../fieldLabel";
import { whenText } from "../whenText";
import { useShownOccurrence } from "./useShownOccurrence";
import { valueText } from "./valueText";

const FIELDS: TaskField[] = [
  "description",
  "assigneeId",
  "start",
  "due",
  "repeat",
  "location",
  "participantIds",
  "projectId",
  "type",
];

export function TaskFacts({ task }: { task: Task }): ReactNode {
  const names = useNames();
  const { today, timeZone } = useCompanyDay(task.companyId);
  const wording = { ...names, today, timeZone };
  const shown = { ...task, ...useShownOccurrence(task) };
  const assigner = task.assignedById;
  return (
    <Facts
      facts={[
        ...FIELDS.map((field): Fact => [
          fieldLabel(field, task),
          valueText(field, shown[field], wording),
        ]),
        [t("completedAt"), task.completedAt && whenText(task.completedAt, today, timeZone)],
        [t("assignedBy"), assigner !== task.assigneeId && names.memberName(assigner)],
        [t("createdBy"), task.creatorId !== assigner && names.memberName(task.creatorId)],
      ]}
    />
  );
}
