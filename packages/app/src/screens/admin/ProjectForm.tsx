import type { Page } from "@nhip/shared/api/sync";
import type { ReactNode } from "react";
import { type Named, NameForm } from "../../components/admin/NameForm";
import { RowGroup } from "../../components/kit/RowGroup";
import { SwitchRow } from "../../components/kit/SwitchRow";
import { DeleteButton } from "../../components/records/DeleteButton";
import { useServerData } from "../../hooks/useServerData";
import { companyRecords, useRecord, useRecords } from "../../state/records";
import { workFilter$ } from "../../state/work/filter";
import { t } from "../../strings/admin";

const projects = companyRecords("projects");

function ProjectActions({ id, name }: Named): ReactNode {
  const project = useRecord(projects, id);
  const tasks = useRecords(companyRecords("tasks"));
  // The phone does not keep long-closed tasks.
  const stored = useServerData<Page<unknown>>(
    `/tasks?companyId=${project?.companyId ?? ""}&projectId=${id}&limit=1`,
  );
  const isEmpty =
    stored.data?.items.length === 0 &&
    tasks.status === "ready" &&
    tasks.records.every((task) => task.projectId !== id);

  function stopShowing(): void {
    if (workFilter$.projectId.peek() === id) workFilter$.projectId.set(null);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t("archived")}
          subtitle={t("archivedHint")}
          value={project?.archived ?? false}
          onChange={(archived) => projects.update(id, { archived }).then(stopShowing)}
        />
      </RowGroup>
      {isEmpty && (
        <DeleteButton name={name} onDelete={() => projects.remove(id).then(stopShowing)} />
      )}
    </>
  );
}

export function ProjectForm(): ReactNode {
  return (
    <NameForm
      kind="projects"
      onCreated={(id) => workFilter$.projectId.set(id)}
      renderActions={(project) => <ProjectActions {...project} />}
    />
  );
}
