import { withSkips } from "@nhip/shared/records/repeat";
import type { Task } from "@nhip/shared/records/task";
import { currentOccurrence } from "@nhip/shared/work/placement";
import { isLeftOut, recurrenceOf } from "@nhip/shared/work/repeats";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { showToast } from "../../../services/toast";
import { confirm } from "../../../state/confirm";
import { changeTask } from "../../../state/work/actions";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workTask";
import { formatDay } from "../../../ui/format";
import { Chip } from "../../kit/Chip";
import { useShownOccurrence } from "./useShownOccurrence";

/** Calls off one occurrence of a repeating meeting or trip, unless it is the only one, or brings it back. */
export function SkipChip({ task }: { task: Task }): ReactNode {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const day = useShownOccurrence(task)?.firstDay;
  const series = recurrenceOf(task);
  if (!series || !day) return null;
  if (series.skipped?.includes(day)) {
    const bringBack = (): Promise<void> => changeTask(task.id, { skips: { [day]: false } });
    return (
      <Chip
        icon="arrow-undo-outline"
        label={t("unskip", { day: formatDay(day) })}
        onPress={bringBack}
      />
    );
  }
  const skips = { [day]: true };
  const repeat = withSkips(series, skips);
  const left = currentOccurrence({ ...task, repeat }, today, timeZone);
  if (!left || (left.lastDay >= today && isLeftOut(repeat, left.firstDay))) return null;

  const skip = async (): Promise<void> => {
    const title = t("skipTitle", { day: formatDay(day) });
    if (!(await confirm({ title, message: t("skipMessage"), confirmLabel: t("skip") }))) return;
    router.setParams({ day });
    await changeTask(task.id, { skips });
    showToast(t("skippedDay", { day: formatDay(day) }));
  };
  return <Chip icon="play-skip-forward-outline" label={t("skip")} onPress={skip} />;
}
