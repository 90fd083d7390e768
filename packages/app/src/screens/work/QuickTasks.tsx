import { isManager } from "@nhip/shared/records/viewer";
import { whenAt } from "@nhip/shared/work/clock";
import { MAX_QUICK_LINES, quickFormSchema, type QuickValues } from "@nhip/shared/work/quick/form";
import { listLines } from "@nhip/shared/work/quick/lines";
import { previewLines } from "@nhip/shared/work/quick/preview";
import type { Reading } from "@nhip/shared/work/quick/readQuickLines";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { FormScreen } from "../../components/forms/FormScreen";
import { PickerField } from "../../components/forms/PickerField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { IconButton } from "../../components/kit/IconButton";
import { Column } from "../../components/kit/Layout";
import { SectionLabel } from "../../components/kit/SectionLabel";
import { NewTaskFrame, type NewTaskProps } from "../../components/work/form/NewTaskFrame";
import { WhenField } from "../../components/work/form/WhenField";
import { PreviewCard, titleProblem } from "../../components/work/quick/PreviewCard";
import { newId } from "../../services/ids";
import { openGuide } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { companyRecords } from "../../state/records";
import { useCompany, useViewer } from "../../state/session";
import { useMemberOptions, useMembers, useProjectOptions } from "../../state/work/choices";
import { useCompanyDay } from "../../state/work/time";
import { common } from "../../strings/common";
import { t as pages } from "../../strings/workPages";
import { t } from "../../strings/workTask";

export function QuickTasks(): ReactNode {
  return <NewTaskFrame>{(props) => <QuickForm {...props} />}</NewTaskFrame>;
}

function QuickForm({ companyId, defaults }: NewTaskProps): ReactNode {
  const company = useCompany();
  const viewer = useViewer(companyId);
  const { today, timeZone } = useCompanyDay(companyId);
  const members = useMembers(companyId);
  const assignees = useMemberOptions(companyId);
  const projects = useProjectOptions(companyId);
  const schema = quickFormSchema(projects.map(({ value }) => value));
  const form = useRecordForm(schema, { ...defaults, text: "", due: null });
  const [text, projectId] = useWatch({ control: form.control, name: ["text", "projectId"] });
  const [undoneByLine, setUndoneByLine] = useState(new Map<string, Reading[]>());

  const mayAssign = isManager(viewer);
  const context = { today, members, onlyAssignee: mayAssign ? undefined : viewer.userId };
  const lines = listLines(text);
  const previews = previewLines(
    lines.slice(0, MAX_QUICK_LINES),
    context,
    (line) => undoneByLine.get(line) ?? [],
  );
  const tasks = previews.filter(({ isHeading }) => !isHeading).map(({ task }) => task);

  async function save({ text: _text, ...shared }: QuickValues): Promise<void> {
    tasks.forEach((task, index) => {
      const problem = titleProblem(task);
      if (problem) throw new Error(t("lineProblem", { line: index + 1, problem }));
    });
    // Tasks made in the same moment are listed by id.
    const ids = tasks.map(() => newId()).sort();
    await companyRecords("tasks").createMany(
      tasks.map(({ due, time = null, ...task }, index) => ({
        ...shared,
        ...task,
        due: due ? whenAt(due, time, timeZone) : shared.due,
        companyId,
        id: ids[index],
      })),
    );
    showToast(t("addedMany", { count: tasks.length }));
  }

  return (
    <FormScreen
      title={pages("quickMode")}
      subtitle={company?.name}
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
        <PickerField form={form} name="projectId" label={t("projectId")} options={projects} />
      )}
      <TextField
        form={form}
        name="text"
        kind="lines"
        autoFocus
        label={t("lines")}
        placeholder={t("linesExample")}
        hint={t(mayAssign ? "linesManagerHint" : "linesHint")}
      />
      {previews.length > 0 && (
        <Column>
          <SectionLabel>
            {t("preview", { count: lines.length - (previews.length - tasks.length) })}
          </SectionLabel>
          {previews.map(({ line, ...preview }, index) => (
            <PreviewCard
              key={index}
              {...preview}
              today={today}
              onUndone={(undone) => setUndoneByLine(new Map(undoneByLine).set(line, undone))}
            />
          ))}
        </Column>
      )}
      <SectionLabel>{t("forEveryLine")}</SectionLabel>
      {mayAssign && (
        <PickerField form={form} name="assigneeId" label={t("assigneeId")} options={assignees} />
      )}
      <WhenField form={form} name="due" label={t("due")} companyId={companyId} />
    </FormScreen>
  );
}
