import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { postponedTo } from "@nhip/shared/work/postpone";
import { mayReview } from "@nhip/shared/work/review";
import type { ReactNode } from "react";
import { showToast } from "../../../services/toast";
import { useViewer } from "../../../state/session";
import { changeTask } from "../../../state/work/actions";
import { useCompanyDay } from "../../../state/work/time";
import { t as pages } from "../../../strings/workPages";
import { t } from "../../../strings/workReview";
import { formatNearDay } from "../../../ui/format";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { StateCard } from "./StateCard";

export function BlockedCard({ task, mayEdit }: { task: Task; mayEdit: boolean }): ReactNode {
  const unblock = (): Promise<void> => changeTask(task.id, { blockedReason: null });
  return (
    <StateCard
      icon="hand-left-outline"
      tone="warning"
      title={t("blockedBy")}
      text={task.blockedReason}
    >
      {mayEdit && <Chip icon="play-outline" label={t("unblock")} onPress={unblock} />}
    </StateCard>
  );
}

export function TimeRequestCard({ task, day }: { task: Task; day: Day }): ReactNode {
  const viewer = useViewer(task.companyId);
  const { today, timeZone } = useCompanyDay(task.companyId);
  const until = formatNearDay(day, today);

  async function grant(): Promise<void> {
    const reason = task.requestNote;
    await changeTask(task.id, { ...postponedTo(task, day, timeZone), requestedDue: null, reason });
    showToast(pages("postponed", { when: until }));
  }

  async function refuse(): Promise<void> {
    await changeTask(task.id, { requestedDue: null });
    showToast(t("refused"));
  }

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
