import { CALENDAR_KINDS } from "@nhip/shared/records/task";
import { blankTask, type TaskFormValues } from "@nhip/shared/work/form";
import { isEvent } from "@nhip/shared/work/rules";
import { boundedDay } from "@nhip/shared/work/when";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Chip } from "../../components/kit/Chip";
import { NewTaskFrame, type NewTaskProps } from "../../components/work/form/NewTaskFrame";
import { TaskForm } from "../../components/work/form/TaskForm";
import { showToast } from "../../services/toast";
import { companyRecords } from "../../state/records";
import { useCompany } from "../../state/session";
import { withReviewChoice } from "../../state/work/reviewChoice";
import { t as pages } from "../../strings/workPages";
import { t } from "../../strings/workTask";

const TITLES = {
  task: "newTask",
  work: "newTask",
  meeting: "newMeeting",
  trip: "newTrip",
} as const;

export function NewTask(): ReactNode {
  return <NewTaskFrame>{(props) => <NewTaskForm {...props} />}</NewTaskFrame>;
}

function NewTaskForm({ companyId, defaults }: NewTaskProps): ReactNode {
  const preset = useLocalSearchParams<{ kind?: string; day?: string }>();
  const company = useCompany();
  const calendarKind = CALENDAR_KINDS.find((kind) => kind === preset.kind) ?? "task";
  const day = boundedDay.safeParse(preset.day).data ?? null;
  const initial: TaskFormValues = {
    ...blankTask(defaults.assigneeId),
    ...defaults,
    ...(isEvent({ calendarKind }) ? { start: day } : { due: day }),
    calendarKind,
  };

  async function save(values: TaskFormValues): Promise<void> {
    await companyRecords("tasks").createMany(
      withReviewChoice([{ ...values, companyId }], values.needsReview),
    );
    // Its place in the list may be out of sight.
    showToast(t("added"));
  }

  return (
    <TaskForm
      title={t(TITLES[calendarKind])}
      subtitle={company?.name}
      companyId={companyId}
      initial={initial}
      onSave={save}
      actions={
        <Chip
          icon="flash-outline"
          label={pages("quickMode")}
          onPress={() =>
            router.replace({ pathname: "/work/quick", params: { kind: calendarKind } })
          }
        />
      }
    />
  );
}
