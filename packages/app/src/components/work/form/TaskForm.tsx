import { CALENDAR_KINDS, type Task } from "@nhip/shared/records/task";
import { isLeader } from "@nhip/shared/records/viewer";
import { movedEnd, taskFormSchema, type TaskFormValues } from "@nhip/shared/work/form";
import { isPostponed } from "@nhip/shared/work/postpone";
import { mustHandIn, owesReason, SET_BY_REVIEWER } from "@nhip/shared/work/review";
import { isEvent } from "@nhip/shared/work/rules";
import { dayIn, type When, when } from "@nhip/shared/work/when";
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
import { t as review } from "../../../strings/workReview";
import { t } from "../../../strings/workTask";
import { TaskClashes } from "../../family/myDay/TaskClashes";
import { ChoiceField } from "../../forms/ChoiceField";
import { FormScreen } from "../../forms/FormScreen";
import { PickerField } from "../../forms/PickerField";
import { SwitchField } from "../../forms/SwitchField";
import { TextField } from "../../forms/TextField";
import { useRecordForm } from "../../forms/useRecordForm";
import { AppText } from "../../kit/AppText";
import { GroupHeader } from "../../kit/GroupHeader";
import { fieldLabel } from "../fieldLabel";
import { PeopleClashes } from "./PeopleClashes";
import { RepeatField } from "./RepeatField";
import { WhenField } from "./WhenField";

type FieldName = Exclude<keyof TaskFormValues, "reason">;

/** What shows at first. The other fields are under More. */
const TASK_FIRST: FieldName[] = ["title", "assigneeId", "due", "needsReview", "projectId"];
const EVENT_FIRST: FieldName[] = ["title", "start", "due", "location", "participantIds"];

interface Props {
  title: string;
  subtitle?: string;
  companyId: string;
  initial: TaskFormValues;
  /** The task, unless it is a new one. */
  edited?: Task;
  onSave: (values: TaskFormValues) => Promise<unknown>;
  afterSave?: () => void;
  actions?: ReactNode;
}

export function TaskForm({ companyId, initial, edited, ...screen }: Props): ReactNode {
  const { timeZone } = useCompanyDay(companyId);
  const viewer = useViewer(companyId);
  const mayAssign = isLeader(viewer);
  const assignees = useAssigneeOptions(companyId, initial.assigneeId);
  const members = useMemberOptions(companyId, [initial.assigneeId, ...initial.participantIds]);
  const projects = useProjectOptions(companyId, initial.projectId);
  const types = [...new Set([null, ...useTypeNames(companyId), initial.type])];
  const projectIds = projects.map(({ value }) => value);
  const isLocked = edited !== undefined && mustHandIn(edited, viewer.userId);
  const asksWhy = edited !== undefined && !isEvent(edited) && owesReason(edited, viewer.userId);
  const needsReason = (due: Task["due"]): boolean =>
    asksWhy && when.nullable().safeParse(due).success && isPostponed(initial.due, due, timeZone);
  const form = useRecordForm(
    taskFormSchema(timeZone, projectIds, needsReason, edited?.repeat?.until),
    initial,
  );
  const { control } = form;
  const [calendarKind, start, due, assigneeId] = useWatch({
    control,
    name: ["calendarKind", "start", "due", "assigneeId"],
  });
  const { errors } = useFormState({ control });
  const [wantsMore, setWantsMore] = useState(false);

  /** A meeting or trip that is moved keeps its length. */
  function moveEndAlong(from: When, to: When): void {
    const end = when.safeParse(due).data;
    if (end) form.setValue("due", movedEnd(end, from, to, timeZone), { shouldDirty: true });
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
    projectId: (
      <PickerField
        {...at("projectId")}
        options={projects}
        hint={projects.length > 1 ? undefined : t("noProjects")}
      />
    ),
    type: types.length > 1 && <PickerField {...at("type")} options={typeOptions} />,
    start: <WhenField {...at("start")} {...dated} onMove={takesPlace ? moveEndAlong : undefined} />,
    due: (
      <>
        <WhenField
          {...at("due")}
          {...dated}
          usualDay={start ? dayIn(start, timeZone) : undefined}
        />
        {needsReason(due) && <TextField form={form} name="reason" label={review("reason")} />}
      </>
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
  const show = (name: FieldName): ReactNode => (
    <Fragment key={name}>{!(isLocked && SET_BY_REVIEWER.includes(name)) && fields[name]}</Fragment>
  );
  return (
    <FormScreen {...screen} form={form}>
      {first.map(show)}
      <PeopleClashes form={form} companyId={companyId} editedId={edited?.id} />
      <TaskClashes form={form} timeZone={timeZone} creatorId={edited?.creatorId} />
      {isLocked && (
        <AppText variant="caption" tone="muted">
          {review("lockedFields")}
        </AppText>
      )}
      <GroupHeader title={t("more")} open={wantsMore} onToggle={() => setWantsMore(!wantsMore)} />
      {wantsMore && rest.map(show)}
    </FormScreen>
  );
}
