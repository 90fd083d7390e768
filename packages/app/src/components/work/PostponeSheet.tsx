import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { postponeDays, postponedTo } from "@nhip/shared/work/postpone";
import { type ReactNode, useState } from "react";
import { showToast } from "../../services/toast";
import { changeTask } from "../../state/work/actions";
import { useCompanyDay } from "../../state/work/time";
import { common } from "../../strings/common";
import { t } from "../../strings/workPages";
import { formatNearDay } from "../../ui/format";
import { DateInput } from "../forms/DateInput";
import { Field } from "../forms/Field";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";

export function PostponeSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const [otherDay, setOtherDay] = useState<Day | null>(null);

  async function postponeTo(day: Day): Promise<void> {
    await changeTask(task.id, postponedTo(task, day, timeZone));
    onClose();
    showToast(t("postponed", { when: formatNearDay(day, today) }));
  }

  return (
    <Sheet open title={t("postpone")} onClose={onClose}>
      <AppText tone="muted" numberOfLines={2}>
        {task.title}
      </AppText>
      <RowGroup footer={task.repeat ? t("postponeRepeats") : undefined}>
        {postponeDays(task, today, timeZone).map((day) => (
          <ListRow key={day} title={formatNearDay(day, today)} onPress={() => postponeTo(day)} />
        ))}
      </RowGroup>
      <Field label={t("otherDay")}>
        <DateInput mode="date" label={t("otherDay")} value={otherDay} onChange={setOtherDay} />
      </Field>
      {otherDay ? <Button label={common("save")} onPress={() => postponeTo(otherDay)} /> : null}
    </Sheet>
  );
}
