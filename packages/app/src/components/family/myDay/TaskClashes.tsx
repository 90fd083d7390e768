import { addDays } from "@nhip/shared/days";
import type { DayTask } from "@nhip/shared/family/myDay";
import type { TypedTask } from "@nhip/shared/work/form";
import { isEvent } from "@nhip/shared/work/rules";
import { dayIn, when } from "@nhip/shared/work/when";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useToday } from "../../../state/clock";
import { familyMembers } from "../../../state/family/records";
import { useFamily } from "../../../state/family/useFamily";
import { useMyLife } from "../../../state/family/useMyLife";
import { useRecords } from "../../../state/records";
import { useUser } from "../../../state/session";
import { t } from "../../../strings/work";
import type { FieldProps } from "../../forms/useRecordForm";
import { FormClashes } from "./FormClashes";

interface Props extends Pick<FieldProps<TypedTask>, "form"> {
  /** The company's. */
  timeZone: string;
  /** Unless the task is a new one. */
  creatorId?: string;
}

const DAYS_SEARCHED = 28;

/** What a task's form would run into at home. The task itself learns nothing of it. */
export function TaskClashes(props: Props): ReactNode {
  return useRecords(familyMembers).records.length > 0 && <Clashes {...props} />;
}

function Clashes({ form: { control }, timeZone, creatorId }: Props): ReactNode {
  const life = useMyLife(useFamily());
  const today = useToday();
  const userId = useUser().id;
  const [calendarKind = "task", start = null, due = null, repeat, assigneeId, participantIds] =
    useWatch({
      control,
      name: ["calendarKind", "start", "due", "repeat", "assigneeId", "participantIds"],
    });
  const attends =
    isEvent({ calendarKind }) && [creatorId ?? userId, ...(participantIds ?? [])].includes(userId);
  const first = start ?? due;
  const isDated = first && [start, due].every((each) => !each || when.safeParse(each).success);
  if (!isDated || !(attends || assigneeId === userId)) return null;

  const task = {
    id: "",
    title: t(calendarKind),
    status: "todo",
    location: null,
    calendarKind,
    start,
    due,
    repeat,
  } as DayTask;
  const firstDay = dayIn(first, life.timeZone);
  const from = firstDay > today ? firstDay : today;
  return (
    <FormClashes
      life={{ ...life, work: [{ task, timeZone }] }}
      days={[from, addDays(from, repeat || (start && due) ? DAYS_SEARCHED : 0)]}
      isOwn={([cause]) => cause.kind === "work"}
    />
  );
}
