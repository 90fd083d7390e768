import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { companyRecords, useRecord } from "../../../state/records";
import { workFilter$ } from "../../../state/work/filter";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/workPages";
import type { IconName } from "../../kit/Icon";
import { Strip } from "../../kit/Strip";
import { RemovableChip } from "../RemovableChip";

/** The management panel's choices, which hold on every page until removed. */
export function FilterChips(): ReactNode {
  const projectId = useValue(workFilter$.projectId);
  const assigneeId = useValue(workFilter$.assigneeId);
  const teamId = useValue(workFilter$.teamId);
  const team = useRecord(companyRecords("teams"), teamId);
  const { memberName, projectName } = useNames();
  if (!projectId && !teamId && !assigneeId) return null;

  const chip = (
    field: "projectId" | "teamId" | "assigneeId",
    icon: IconName,
    name: string,
  ): ReactNode => (
    <RemovableChip
      icon={icon}
      text={name}
      label={t("removeFilter", { name })}
      onRemove={() => workFilter$[field].set(null)}
    />
  );
  return (
    <Strip>
      {projectId && chip("projectId", "folder-outline", projectName(projectId) ?? t("noProject"))}
      {teamId && chip("teamId", "git-network-outline", team?.name ?? "")}
      {assigneeId && chip("assigneeId", "person-outline", memberName(assigneeId))}
    </Strip>
  );
}
