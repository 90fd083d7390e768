import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { formChanges, formValuesOf } from "@nhip/shared/work/form";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { EmptyState } from "../../components/kit/EmptyState";
import { Screen } from "../../components/shell/Screen";
import { TaskForm } from "../../components/work/form/TaskForm";
import { MissingTask } from "../../components/work/MissingTask";
import { useTask } from "../../hooks/useTask";
import { companyRecords } from "../../state/records";
import { useViewer } from "../../state/session";
import { common } from "../../strings/common";
import { t } from "../../strings/workTask";

export function EditTask(): ReactNode {
  const found = useTask(useLocalSearchParams<{ id: string }>().id);
  // The form edits the task as it was opened, so that saving undoes nobody's later change.
  const [opened, setOpened] = useState<Task>();
  if (found.task && !opened) setOpened(found.task);
  return opened ? <EditForm task={opened} /> : <MissingTask {...found} />;
}

function EditForm({ task }: { task: Task }): ReactNode {
  if (!can(useViewer(task.companyId), "edit", "tasks", task))
    return (
      <Screen>
        <EmptyState icon="lock-closed-outline" title={t("mayNotEdit")} />
      </Screen>
    );
  const initial = formValuesOf(task);
  return (
    <TaskForm
      title={common("edit")}
      companyId={task.companyId}
      initial={initial}
      edited={task}
      onSave={(values) => companyRecords("tasks").update(task.id, formChanges(initial, values))}
    />
  );
}
