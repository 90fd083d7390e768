import type { Task } from "@nhip/shared/records/task";
import { isSkipped, recurrenceOf } from "@nhip/shared/tasks/repeats";
import { currentOccurrence } from "@nhip/shared/work/placement";
import { skipping } from "@nhip/shared/work/postpone";
import type { ReactNode } from "react";
import { showToast } from "../../../services/toast";
import { confirm } from "../../../state/confirm";
import { changeTask } from "../../../state/work/actions";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workTask";
import { formatDay } from "../../../ui/format";
import { Chip } from "../../kit/Chip";
import { useShownOccurrence } from "./useShownOccurrence";

/** Calls off one occurrence of a repeating meeting or trip, unless it is the only one. */
export function SkipChip({ task }: { task: Task }): ReactNode {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const day = useShownOccurrence(task)?.firstDay;
  const series = recurrenceOf(task);
  if (!series || !day) return null;
  const repeat = skipping(series, day);
  const left = currentOccurrence({ ...task, repeat }, today, timeZone);
  if (!left || (left.lastDay >= today && isSkipped(repeat, left.firstDay))) return null;

  const skip = async (): Promise<void> => {
    const title = t("skipTitle", { day: formatDay(day) });
    if (!(await confirm({ title, message: t("skipMessage"), confirmLabel: t("skip") }))) return;
    await changeTask(task.id, { repeat });
    showToast(t("skippedDay", { day: formatDay(day) }));
  };
  return <Chip icon="play-skip-forward-outline" label={t("skip")} onPress={skip} />;
}
