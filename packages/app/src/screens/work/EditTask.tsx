import type { Day } from "@nhip/shared/days";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { formChanges, formValuesOf, type TaskFormValues } from "@nhip/shared/work/form";
import { firstOccurrence, recurrenceOf } from "@nhip/shared/work/repeats";
import { partId } from "@nhip/shared/work/series";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { NOT_SAVED } from "../../components/forms/FormScreen";
import { EmptyState } from "../../components/kit/EmptyState";
import { Screen } from "../../components/shell/Screen";
import { useShownOccurrence } from "../../components/work/detail/useShownOccurrence";
import { TaskForm } from "../../components/work/form/TaskForm";
import { MissingTask } from "../../components/work/MissingTask";
import { useTask } from "../../hooks/useTask";
import { goBack } from "../../services/navigation";
import { useViewer } from "../../state/session";
import { editSeries } from "../../state/work/series";
import { useCompanyDay } from "../../state/work/time";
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
  const { timeZone } = useCompanyDay(task.companyId);
  const [shown] = useState(useShownOccurrence(task));
  const edited = useRef<{ id: string; day?: Day }>(undefined);
  if (!can(useViewer(task.companyId), "edit", "tasks", task))
    return (
      <Screen>
        <EmptyState icon="lock-closed-outline" title={t("mayNotEdit")} />
      </Screen>
    );
  const initial = formValuesOf({ ...task, ...shown });

  async function save(values: TaskFormValues): Promise<unknown> {
    const changes = formChanges(initial, values);
    const scope = await editSeries({ task, shown, changes, timeZone });
    if (!scope) return NOT_SAVED;
    if (!shown || !recurrenceOf(task)) return undefined;
    const id = scope === "all" ? task.id : partId(task.id, { day: shown.firstDay, scope });
    edited.current = { id, day: firstOccurrence(values, timeZone)?.firstDay };
    return undefined;
  }

  /** The day that was edited may now be another day, or a record of its own. */
  function showEdited(): void {
    if (edited.current) router.dismissTo({ pathname: "/work/[id]", params: edited.current });
    else goBack();
  }

  return (
    <TaskForm
      title={common("edit")}
      companyId={task.companyId}
      initial={initial}
      edited={task}
      onSave={save}
      afterSave={showEdited}
    />
  );
}
