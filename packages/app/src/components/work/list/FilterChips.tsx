import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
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
  const { memberName, projectName } = useNames();
  if (!projectId && !assigneeId) return null;

  const chip = (field: "projectId" | "assigneeId", icon: IconName, name: string): ReactNode => (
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
      {assigneeId && chip("assigneeId", "person-outline", memberName(assigneeId))}
    </Strip>
  );
}
