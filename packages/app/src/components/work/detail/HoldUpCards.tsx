import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { postponedTo, unpostponed } from "@nhip/shared/work/postpone";
import { mayReview } from "@nhip/shared/work/review";
import type { ReactNode } from "react";
import { useViewer } from "../../../state/session";
import { changeTaskWithUndo } from "../../../state/work/actions";
import { useCompanyDay } from "../../../state/work/time";
import { t as pages } from "../../../strings/workPages";
import { t } from "../../../strings/workReview";
import { formatNearDay } from "../../../ui/format";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { StateCard } from "./StateCard";

export function BlockedCard({ task, mayEdit }: { task: Task; mayEdit: boolean }): ReactNode {
  const { id, blockedReason } = task;
  const unblock = (): Promise<void> =>
    changeTaskWithUndo(id, { blockedReason: null }, { blockedReason }, t("unblocked"));
  return (
    <StateCard icon="hand-left-outline" tone="warning" title={t("blockedBy")} text={blockedReason}>
      {mayEdit && <Chip icon="play-outline" label={t("unblock")} onPress={unblock} />}
    </StateCard>
  );
}

export function TimeRequestCard({ task, day }: { task: Task; day: Day }): ReactNode {
  const viewer = useViewer(task.companyId);
  const { today, timeZone } = useCompanyDay(task.companyId);
  const until = formatNearDay(day, today);
  const request = { requestedDue: day, reason: task.requestNote };

  const grant = (): Promise<void> =>
    changeTaskWithUndo(
      task.id,
      { ...postponedTo(task, day, timeZone), ...request, requestedDue: null },
      { ...unpostponed(task, timeZone), ...request },
      pages("postponed", { when: until }),
    );
  const refuse = (): Promise<void> =>
    changeTaskWithUndo(task.id, { requestedDue: null }, request, t("refused"));

  return (
    <StateCard
      icon="time-outline"
      tone="warning"
      title={t("askedUntil", { day: until })}
      text={task.requestNote}
    >
      {mayReview(viewer, task) && (
        <>
          <Button grow look="quiet" label={t("refuse")} onPress={refuse} />
          <Button grow look="soft" label={t("grant")} onPress={grant} />
        </>
      )}
    </StateCard>
  );
}
