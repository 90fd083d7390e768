import { without, withoutSkipped } from "@nhip/shared/records/repeat";
import type { Task } from "@nhip/shared/records/task";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { beginsBefore } from "@nhip/shared/work/series";
import type { ReactNode } from "react";
import { goBack } from "../../../services/navigation";
import { showToast } from "../../../services/toast";
import { changeTask } from "../../../state/work/actions";
import { askScope } from "../../../state/work/series";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workTask";
import { formatDay } from "../../../ui/format";
import { Chip } from "../../kit/Chip";
import { useShownOccurrence } from "./useShownOccurrence";

/** Calls off a repeating meeting or trip, from the shown day on or altogether. */
export function EndSeriesChip({
  task,
  onAll,
}: {
  task: Task;
  onAll: () => Promise<void>;
}): ReactNode {
  const { timeZone } = useCompanyDay(task.companyId);
  const day = useShownOccurrence(task)?.firstDay;
  const series = recurrenceOf(task);
  if (!series) return null;

  const end = async (): Promise<void> => {
    const hasEarlier = day && beginsBefore(task, day, timeZone);
    const message = hasEarlier ? t("cancelSeriesMessage", { day: formatDay(day) }) : task.title;
    const question = { title: t("cancelSeriesTitle"), message };
    const scope = await askScope(question, hasEarlier ? ["following", "all"] : ["all"]);
    if (scope === "all") await onAll();
    if (scope !== "following" || !day) return;
    await changeTask(task.id, { repeat: without(withoutSkipped(series), { day, scope }) });
    showToast(t("endedFrom", { day: formatDay(day) }));
    goBack();
  };
  return <Chip icon="close-circle-outline" label={t("cancelSeries")} onPress={end} />;
}
