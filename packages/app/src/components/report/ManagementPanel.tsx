import { isLeader, isManager } from "@nhip/shared/records/viewer";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useCompany, useViewer } from "../../state/session";
import { workFilter$ } from "../../state/work/filter";
import { t } from "../../strings/reportPanel";
import { Button } from "../kit/Button";
import { Column } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { AssigneeFilter } from "./AssigneeFilter";
import { ProjectSwitch } from "./ProjectSwitch";
import { TeamFilter } from "./TeamFilter";

export function ManagementPanel({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const company = useCompany();
  const viewer = useViewer();
  if (!company || !isLeader(viewer)) return null;

  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  function openReport(): void {
    const projectId = workFilter$.projectId.peek();
    leaveFor(projectId ? `/report?companyId=${company?.id}&projectId=${projectId}` : "/report");
  }

  function startSelecting(): void {
    onClose();
    workFilter$.selecting.set(true);
  }

  return (
    <Sheet open={open} onClose={onClose} title={t("panel")}>
      <Column>
        <Button icon="stats-chart" label={t("report")} onPress={openReport} />
        <Button
          look="soft"
          icon="checkmark-done-outline"
          label={t("selectTasks")}
          onPress={startSelecting}
        />
      </Column>
      <ProjectSwitch companyId={company.id} onEdit={(id) => leaveFor(`/admin/projects/${id}`)} />
      {isManager(viewer) && <TeamFilter companyId={company.id} />}
      <AssigneeFilter company={company} onPicked={onClose} />
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title={t("taskTypes")}
          onPress={() => leaveFor("/admin/task-types")}
        />
      </RowGroup>
    </Sheet>
  );
}
