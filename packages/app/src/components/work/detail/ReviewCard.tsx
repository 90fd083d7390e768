import type { Task } from "@nhip/shared/records/task";
import { mayReview, mustHandIn } from "@nhip/shared/work/review";
import { type ReactNode, useState } from "react";
import { showToast } from "../../../services/toast";
import { confirm } from "../../../state/confirm";
import { useKeptDraft } from "../../../state/keptDrafts";
import { useViewer } from "../../../state/session";
import { changeTask, changeTaskWithUndo, nudge } from "../../../state/work/actions";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workReview";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { whenText } from "../whenText";
import { HandedInPhotos } from "./HandedInPhotos";
import { StateCard } from "./StateCard";
import { WordsSheet } from "./WordsSheet";

export function ReviewCard({ task }: { task: Task }): ReactNode {
  const viewer = useViewer(task.companyId);
  const { memberName } = useNames();
  const { today, timeZone } = useCompanyDay(task.companyId);
  if (task.review === "returned") {
    return (
      <StateCard
        icon="arrow-undo-outline"
        tone="danger"
        title={t("toRedo")}
        text={task.reviewNote}
      />
    );
  }
  if (task.review !== "waiting") return null;

  const isMine = mustHandIn(task, viewer.userId);
  const remind = async (): Promise<void> => {
    await nudge(task.id);
    showToast(t("reminded", { name: memberName(task.assignedById) }));
  };
  const handIn = { status: "done", completedAt: task.handedInAt, reason: task.reviewNote } as const;
  const withdraw = (): Promise<void> =>
    changeTaskWithUndo(task.id, { status: "doing" }, handIn, t("withdrawn"));
  return (
    <StateCard
      icon="hourglass-outline"
      tone="warning"
      title={isMine ? t("handedIn") : t("handedInBy", { name: memberName(task.assigneeId) })}
      caption={task.handedInAt && whenText(task.handedInAt, today, timeZone)}
      text={task.reviewNote}
      evidence={task.handedInAt && <HandedInPhotos task={task} since={task.handedInAt} />}
    >
      {isMine ? (
        <>
          <Chip icon="notifications-outline" label={t("remind")} onPress={remind} />
          <Chip icon="arrow-undo-outline" label={t("withdraw")} onPress={withdraw} />
        </>
      ) : (
        mayReview(viewer, task) && <Verdict task={task} />
      )}
    </StateCard>
  );
}

function Verdict({ task }: { task: Task }): ReactNode {
  const [isReturning, setReturning] = useState(false);
  useKeptDraft("returning", () => isReturning || undefined, setReturning);

  async function accept(): Promise<void> {
    const question = { title: t("acceptTitle"), message: t("acceptMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("accept") }))) return;
    await changeTask(task.id, { status: "done" });
    showToast(t("accepted"));
  }

  async function sendBack(reason: string | null): Promise<void> {
    await changeTask(task.id, { review: "returned", reason });
    showToast(t("sentBack"));
  }

  return (
    <>
      <Button grow look="quiet" label={t("sendBack")} onPress={() => setReturning(true)} />
      <Button grow icon="checkmark" label={t("accept")} onPress={accept} />
      {isReturning && (
        <WordsSheet
          task={task}
          title={t("sendBackTitle")}
          label={t("sendBackLabel")}
          confirmLabel={t("sendBackConfirm")}
          onSubmit={sendBack}
          onClose={() => setReturning(false)}
        />
      )}
    </>
  );
}
