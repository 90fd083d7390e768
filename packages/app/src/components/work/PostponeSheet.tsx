import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { postponeDays, postponedTo, unpostponed } from "@nhip/shared/work/postpone";
import { mustHandIn, owesReason } from "@nhip/shared/work/review";
import { dayIn } from "@nhip/shared/work/when";
import { type ReactNode, useState } from "react";
import { useUser } from "../../state/session";
import { changeTaskWithUndo } from "../../state/work/actions";
import { useCompanyDay } from "../../state/work/time";
import { common } from "../../strings/common";
import { t } from "../../strings/workPages";
import { t as review } from "../../strings/workReview";
import { formatNearDay } from "../../ui/format";
import { DateInput } from "../forms/DateInput";
import { Field } from "../forms/Field";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { ReasonField } from "./ReasonField";
import { useReason } from "./useReason";

function problemWith(
  day: Day,
  { start, due }: Task,
  today: Day,
  timeZone: string,
): string | undefined {
  if (day < today) return review("pastDay");
  if (due && day <= dayIn(due, timeZone)) return review("notLater");
  return start && day < dayIn(start, timeZone) ? review("beforeStart") : undefined;
}

/** Moves the due date or, for work that is to be reviewed, asks for that. */
export function PostponeSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const userId = useUser().id;
  const asks = mustHandIn(task, userId);
  const asksWhy = owesReason(task, userId);
  const why = useReason(`${task.id}/postpone`, asksWhy);
  const [otherDay, setOtherDay] = useState<Day | null>(null);
  const problem = otherDay && problemWith(otherDay, task, today, timeZone);

  function postponeTo(day: Day): Promise<void> {
    return why.submit(async (reason) => {
      const changes = asks ? { requestedDue: day } : postponedTo(task, day, timeZone);
      await changeTaskWithUndo(
        task.id,
        { ...changes, ...(reason && { reason }) },
        asks
          ? { requestedDue: task.requestedDue, reason: task.requestNote }
          : unpostponed(task, timeZone),
        asks ? review("asked") : t("postponed", { when: formatNearDay(day, today) }),
      );
      onClose();
    });
  }

  return (
    <Sheet open title={asks ? review("askTime") : t("postpone")} onClose={onClose}>
      <AppText tone="muted" numberOfLines={2}>
        {task.title}
      </AppText>
      {asksWhy && <ReasonField reason={why} label={review("reason")} />}
      <RowGroup footer={task.repeat ? t("postponeRepeats") : undefined}>
        {postponeDays(task, today, timeZone).map((day) => (
          <ListRow key={day} title={formatNearDay(day, today)} onPress={() => postponeTo(day)} />
        ))}
      </RowGroup>
      <Field label={t("otherDay")} error={problem && { message: problem }}>
        <DateInput
          mode="date"
          label={t("otherDay")}
          value={otherDay}
          onChange={setOtherDay}
          invalid={Boolean(problem)}
        />
      </Field>
      {otherDay && !problem ? (
        <Button label={common("save")} onPress={() => postponeTo(otherDay)} />
      ) : null}
    </Sheet>
  );
}
