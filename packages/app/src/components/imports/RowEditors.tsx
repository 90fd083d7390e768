import {
  personEdit,
  type SheetPerson,
  type SheetRow,
  type SheetTask,
  taskEdit,
} from "@nhip/shared/api/imports";
import { TASK_STATUSES } from "@nhip/shared/records/task";
import { loginText } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import type { z } from "zod";
import { useAssigneeOptions } from "../../state/work/choices";
import { common } from "../../strings/common";
import { t } from "../../strings/imports";
import { t as work } from "../../strings/work";
import { ChoiceField } from "../forms/ChoiceField";
import { DateField } from "../forms/DateField";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { Button } from "../kit/Button";
import { Row } from "../kit/Layout";

interface Props<Saved, Edit> {
  row: Saved & SheetRow;
  onDone: (edit: Edit) => void;
  onLeaveOut: () => void;
}

function Verdict({
  isLeftOut,
  onDone,
  onLeaveOut,
}: {
  isLeftOut: boolean;
  onDone: () => unknown;
  onLeaveOut: () => void;
}): ReactNode {
  return (
    <Row wrap>
      {!isLeftOut && <Button grow look="soft" label={t("leaveOut")} onPress={onLeaveOut} />}
      <Button grow label={isLeftOut ? t("include") : common("done")} onPress={onDone} />
    </Row>
  );
}

export function PersonEditor({
  row,
  onDone,
  onLeaveOut,
}: Props<SheetPerson, SheetPerson>): ReactNode {
  const form = useRecordForm(personEdit, { ...row, phone: row.phone && loginText(row.phone) });
  return (
    <>
      <TextField form={form} name="name" label={t("name")} autoCapitalize="words" />
      <TextField form={form} name="phone" kind="phone" label={t("phone")} />
      <TextField form={form} name="email" kind="email" label={t("email")} />
      <TextField form={form} name="position" label={t("position")} />
      <TextField form={form} name="team" label={t("team")} />
      <Verdict
        isLeftOut={row.skip}
        onLeaveOut={onLeaveOut}
        onDone={() => form.handleSubmit(onDone)()}
      />
    </>
  );
}

export type TaskEdit = z.output<typeof taskEdit>;

export function TaskEditor({
  companyId,
  row,
  onDone,
  onLeaveOut,
}: Props<SheetTask, TaskEdit> & { companyId: string }): ReactNode {
  const form = useRecordForm(taskEdit, row);
  const assignees = useAssigneeOptions(companyId);
  return (
    <>
      <TextField form={form} name="title" label={t("title")} />
      <PickerField
        form={form}
        name="assigneeId"
        label={t("assignee")}
        hint={row.assigneeText ? t("forAllNamed", { name: row.assigneeText }) : undefined}
        options={assignees}
      />
      <DateField form={form} name="due" label={t("due")} optional />
      <TextField form={form} name="project" label={t("project")} />
      <ChoiceField
        form={form}
        name="status"
        label={t("status")}
        options={TASK_STATUSES.map((value) => ({ value, label: work(value) }))}
      />
      <Verdict
        isLeftOut={row.skip}
        onLeaveOut={onLeaveOut}
        onDone={() => form.handleSubmit(onDone)()}
      />
    </>
  );
}
