import type { Task } from "@nhip/shared/records/task";
import {
  MAX_QUICK_LINES,
  QUICK_KINDS,
  quickFormSchema,
  type QuickValues,
} from "@nhip/shared/work/quick/form";
import { listLines } from "@nhip/shared/work/quick/lines";
import { newTaskFrom, problemWith } from "@nhip/shared/work/quick/newTask";
import { previewLines } from "@nhip/shared/work/quick/preview";
import type { Choices } from "@nhip/shared/work/quick/types";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useWatch } from "react-hook-form";
import { FormScreen } from "../../components/forms/FormScreen";
import { PickerField } from "../../components/forms/PickerField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { IconButton } from "../../components/kit/IconButton";
import { Column } from "../../components/kit/Layout";
import { SectionLabel } from "../../components/kit/SectionLabel";
import { NewTaskFrame, type NewTaskProps } from "../../components/work/form/NewTaskFrame";
import { WhenField } from "../../components/work/form/WhenField";
import { MissingTask } from "../../components/work/MissingTask";
import { PreviewCard } from "../../components/work/quick/PreviewCard";
import { useTask } from "../../hooks/useTask";
import { newId } from "../../services/ids";
import { openGuide } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { useFormPreset } from "../../state/formPreset";
import { currentLocale } from "../../state/preferences";
import { companyRecords, useLocalValue } from "../../state/records";
import { useCompany, useViewer } from "../../state/session";
import { useAssigneeOptions, useMembers, useProjectOptions } from "../../state/work/choices";
import { lastReviewChoice, withReviewChoice } from "../../state/work/reviewChoice";
import { useCompanyDay } from "../../state/work/time";
import { common } from "../../strings/common";
import { t } from "../../strings/quick";
import { t as pages } from "../../strings/workPages";
import { t as taskWords } from "../../strings/workTask";

const LABELS = {
  task: ["lines", "example"],
  meeting: ["meetingLines", "meetingExample"],
  trip: ["tripLines", "tripExample"],
} as const;

export function QuickTasks(): ReactNode {
  const { meeting } = useLocalSearchParams<{ meeting?: string }>();
  if (meeting) return <Minutes meetingId={meeting} />;
  return <NewTaskFrame>{(props) => <QuickForm {...props} />}</NewTaskFrame>;
}

/** The tasks go to the meeting's own company and project, whichever Work is showing. */
function Minutes({ meetingId }: { meetingId: string }): ReactNode {
  const found = useTask(meetingId);
  const { userId } = useViewer(found.task?.companyId ?? "");
  const review = useLocalValue(lastReviewChoice);
  if (!found.task) return <MissingTask {...found} />;
  if (review.status === "loading") return null;
  const { companyId, projectId } = found.task;
  return (
    <QuickForm
      companyId={companyId}
      defaults={{ projectId, assigneeId: userId, needsReview: review.value }}
      meeting={found.task}
    />
  );
}

function QuickForm({ companyId, defaults, meeting }: NewTaskProps & { meeting?: Task }): ReactNode {
  const preset = { ...useLocalSearchParams<{ kind?: string }>(), ...useFormPreset() } as Partial<
    Record<string, string>
  >;
  const kind = QUICK_KINDS.find((each) => each === preset.kind) ?? "task";
  const company = useCompany();
  const { today, timeZone } = useCompanyDay(companyId);
  const members = useMembers(companyId);
  const assignees = useAssigneeOptions(companyId);
  const projects = useProjectOptions(companyId, meeting?.projectId);
  const schema = quickFormSchema(projects.map(({ value }) => value));
  const form = useRecordForm(schema, { ...defaults, text: preset.text ?? "", due: null });
  const [text, projectId, due] = useWatch({
    control: form.control,
    name: ["text", "projectId", "due"],
  });
  const [choicesByLine, setChoicesByLine] = useState(new Map<string, Choices>());

  const choicesFor = (line: string): Choices => choicesByLine.get(line) ?? {};
  const context = { today, members, onlyAssignee: assignees.map(({ value }) => value) };
  const lines = listLines(useDeferredValue(text)).slice(0, MAX_QUICK_LINES);
  const previews = previewLines(lines, context, choicesFor);
  const count = previews.filter(({ role }) => role === "task").length;
  const doubtful = previews.filter(({ doubts }) => doubts.length > 0).length;

  async function save({ text: typed, ...shared }: QuickValues): Promise<void> {
    const tasks = previewLines(listLines(typed), context, choicesFor).flatMap(({ role, task }) =>
      role === "task" ? [task] : [],
    );
    if (tasks.length === 0) throw new Error(t("nothing"));
    tasks.forEach((task, index) => {
      const problem = problemWith(task, kind, shared.due, currentLocale());
      if (problem) throw new Error(t("lineProblem", { line: index + 1, problem }));
    });
    // Tasks made in the same moment are listed by id.
    const ids = tasks.map(() => newId()).sort();
    const bulkId = newId();
    const drafts = tasks.map((task, index) => ({
      ...shared,
      ...newTaskFrom(task, kind, shared.due, timeZone),
      meetingId: meeting?.id ?? null,
      companyId,
      id: ids[index],
      bulkId,
    }));
    await companyRecords("tasks").createMany(withReviewChoice(drafts, shared.needsReview));
    showToast(t(kind === "task" ? "added" : "addedEvents", { count: tasks.length }));
  }

  return (
    <FormScreen
      title={meeting ? t("addMinutes") : pages("quickMode")}
      subtitle={meeting?.title ?? company?.name}
      form={form}
      onSave={save}
      actions={
        <IconButton
          icon="help-circle-outline"
          label={common("guide")}
          onPress={() => openGuide("work-quick")}
        />
      }
    >
      {(projects.length > 1 || projectId !== null) && (
        <PickerField
          form={form}
          name="projectId"
          label={taskWords("projectId")}
          options={projects}
        />
      )}
      <TextField
        form={form}
        name="text"
        kind="lines"
        autoFocus
        label={t(meeting ? "minutes" : LABELS[kind][0])}
        placeholder={t(LABELS[kind][1])}
        hint={t("hint")}
      />
      {previews.length > 0 && (
        <Column>
          <SectionLabel>{t(kind, { count })}</SectionLabel>
          {doubtful > 0 && (
            <AppText variant="small" tone="warning">
              {t("toCheck", { count: doubtful })}
            </AppText>
          )}
          {previews.map((preview, index) => (
            <PreviewCard
              key={index}
              preview={preview}
              problem={problemWith(preview.task, kind, due ?? null, currentLocale())}
              today={today}
              choices={choicesFor(preview.line)}
              onChoices={(choices) =>
                setChoicesByLine(new Map(choicesByLine).set(preview.line, choices))
              }
            />
          ))}
        </Column>
      )}
      <SectionLabel>{t("forEveryLine")}</SectionLabel>
      {assignees.length > 1 && (
        <PickerField
          form={form}
          name="assigneeId"
          label={taskWords("assigneeId")}
          options={assignees}
        />
      )}
      <WhenField
        form={form}
        name="due"
        label={taskWords(kind === "task" ? "due" : "start")}
        companyId={companyId}
      />
      {kind === "task" && assignees.length > 1 && (
        <SwitchField
          form={form}
          name="needsReview"
          label={taskWords("needsReview")}
          hint={taskWords("needsReviewHint")}
        />
      )}
    </FormScreen>
  );
}
