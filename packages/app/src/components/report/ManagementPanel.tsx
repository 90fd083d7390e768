import { isManager, viewerOf } from "@nhip/shared/records/viewer";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useMe } from "../../state/session";
import { useManagedCompanies, useShowsAll } from "../../state/work/allCompanies";
import { workFilter$ } from "../../state/work/filter";
import { t as moveIn } from "../../strings/moveIn";
import { t } from "../../strings/reportPanel";
import { AppText } from "../kit/AppText";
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
  const me = useMe();
  const companies = useManagedCompanies();
  // Projects, departments and task types are each one company's.
  const company = useShowsAll() ? undefined : companies[0];

  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  function openReport(): void {
    const { projectId, teamId } = workFilter$.peek();
    const narrowed = { ...(projectId && { projectId }), ...(teamId && { teamId }) };
    leaveFor({
      pathname: "/report",
      params: (projectId ?? teamId) ? { companyId: company?.id, ...narrowed } : {},
    });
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
          icon="people-outline"
          label={t("whoIsFree")}
          onPress={() => leaveFor("/work/week")}
        />
      </Column>
      {company && (
        <ProjectSwitch companyId={company.id} onEdit={(id) => leaveFor(`/admin/projects/${id}`)} />
      )}
      {company && isManager(viewerOf(me, company.id)) && <TeamFilter companyId={company.id} />}
      <AssigneeFilter companies={companies} onPicked={onClose} />
      {company ? (
        <RowGroup>
          <ListRow
            icon="checkmark-done-outline"
            title={t("selectTasks")}
            onPress={startSelecting}
          />
          <ListRow
            icon="pricetags-outline"
            title={t("taskTypes")}
            onPress={() => leaveFor("/admin/task-types")}
          />
          <ListRow
            icon="grid-outline"
            title={moveIn("importTasks")}
            onPress={() => leaveFor("/admin/import-tasks")}
          />
        </RowGroup>
      ) : (
        <AppText variant="caption" tone="muted">
          {t("oneCompanyOnly")}
        </AppText>
      )}
    </Sheet>
  );
}
