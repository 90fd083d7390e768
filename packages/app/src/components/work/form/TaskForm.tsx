import { type Day, daysBetween } from "@nhip/shared/days";
import { CALENDAR_KINDS } from "@nhip/shared/records/task";
import { isLeader } from "@nhip/shared/records/viewer";
import { taskFormSchema, type TaskFormValues } from "@nhip/shared/work/form";
import { isEvent } from "@nhip/shared/work/rules";
import { dayIn, shiftDays, when } from "@nhip/shared/work/when";
import { Fragment, type ReactNode, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useViewer } from "../../../state/session";
import {
  useAssigneeOptions,
  useMemberOptions,
  useProjectOptions,
  useTypeNames,
} from "../../../state/work/choices";
import { isReviewable } from "../../../state/work/reviewChoice";
import { useCompanyDay } from "../../../state/work/time";
import { common } from "../../../strings/common";
import { t as words } from "../../../strings/work";
import { t } from "../../../strings/workTask";
import { ChoiceField } from "../../forms/ChoiceField";
import { FormScreen } from "../../forms/FormScreen";
import { PickerField } from "../../forms/PickerField";
import { SwitchField } from "../../forms/SwitchField";
import { TextField } from "../../forms/TextField";
import { useRecordForm } from "../../forms/useRecordForm";
import { GroupHeader } from "../../kit/GroupHeader";
import { fieldLabel } from "../fieldLabel";
import { RepeatField } from "./RepeatField";
import { WhenField } from "./WhenField";

type FieldName = keyof TaskFormValues;

/** What shows at first. The other fields are under More. */
const TASK_FIRST: FieldName[] = ["title", "assigneeId", "due", "needsReview", "projectId"];
const EVENT_FIRST: FieldName[] = ["title", "start", "due", "location", "participantIds"];

interface Props {
  title: string;
  subtitle?: string;
  companyId: string;
  initial: TaskFormValues;
  onSave: (values: TaskFormValues) => Promise<unknown>;
  actions?: ReactNode;
}

export function TaskForm({ companyId, initial, ...screen }: Props): ReactNode {
  const { timeZone } = useCompanyDay(companyId);
  const viewer = useViewer(companyId);
  const mayAssign = isLeader(viewer);
  const assignees = useAssigneeOptions(companyId, initial.assigneeId);
  const members = useMemberOptions(companyId, [initial.assigneeId, ...initial.participantIds]);
  const projects = useProjectOptions(companyId, initial.projectId);
  const types = [...new Set([null, ...useTypeNames(companyId), initial.type])];
  const projectIds = projects.map(({ value }) => value);
  const form = useRecordForm(taskFormSchema(timeZone, projectIds), initial);
  const { control } = form;
  const [calendarKind, start, assigneeId] = useWatch({
    control,
    name: ["calendarKind", "start", "assigneeId"],
  });
  const { errors } = useFormState({ control });
  const [wantsMore, setWantsMore] = useState(false);

  /** A meeting or trip that is moved keeps its length. */
  function moveEndAlong(day: Day): void {
    const due = form.getValues("due");
    if (start && due && [start, due].every((one) => when.safeParse(one).success)) {
      const moved = shiftDays(due, daysBetween(dayIn(start, timeZone), day), timeZone);
      form.setValue("due", moved, { shouldDirty: true });
    }
  }

  const takesPlace = isEvent({ calendarKind });
  const at = (name: FieldName) => ({ form, name, label: fieldLabel(name, { calendarKind }) });
  const dated = { companyId, timed: calendarKind === "meeting" };
  const kinds = CALENDAR_KINDS.map((value) => ({ value, label: words(value) }));
  const typeOptions = types.map((value) => ({ value, label: value ?? common("none") }));
  const fields: Record<FieldName, ReactNode> = {
    title: <TextField {...at("title")} autoFocus={initial.title === ""} />,
    description: <TextField {...at("description")} kind="multiline" />,
    important: <SwitchField {...at("important")} />,
    calendarKind: <ChoiceField {...at("calendarKind")} options={kinds} />,
    assigneeId: mayAssign && <PickerField {...at("assigneeId")} options={assignees} />,
    needsReview: mayAssign && isReviewable({ assigneeId, calendarKind }, viewer.userId) && (
      <SwitchField {...at("needsReview")} hint={t("needsReviewHint")} />
    ),
    projectId: (projects.length > 1 || errors.projectId) && (
      <PickerField {...at("projectId")} options={projects} />
    ),
    type: types.length > 1 && <PickerField {...at("type")} options={typeOptions} />,
    start: <WhenField {...at("start")} {...dated} onDay={takesPlace ? moveEndAlong : undefined} />,
    due: (
      <WhenField {...at("due")} {...dated} usualDay={start ? dayIn(start, timeZone) : undefined} />
    ),
    location: <TextField {...at("location")} />,
    participantIds: members.length > 1 && (
      <PickerField {...at("participantIds")} options={members} multiple />
    ),
    repeat: <RepeatField form={form} isEvent={takesPlace} />,
  };

  const first = isEvent(initial) ? EVENT_FIRST : TASK_FIRST;
  const rest = (Object.keys(fields) as FieldName[]).filter((name) => !first.includes(name));
  if (!wantsMore && rest.some((name) => errors[name])) setWantsMore(true);
  const show = (name: FieldName): ReactNode => <Fragment key={name}>{fields[name]}</Fragment>;
  return (
    <FormScreen {...screen} form={form}>
      {first.map(show)}
      <GroupHeader title={t("more")} open={wantsMore} onToggle={() => setWantsMore(!wantsMore)} />
      {wantsMore && rest.map(show)}
    </FormScreen>
  );
}
