import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { showToast } from "../../../services/toast";
import { changeTask } from "../../../state/work/actions";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/workReview";
import { WordsSheet } from "./WordsSheet";

export function HandInSheet({
  task,
  open,
  onClose,
}: {
  task: Task;
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const name = useNames().memberName(task.assignedById);
  if (!open) return null;

  async function handIn(reason: string | null): Promise<void> {
    await changeTask(task.id, { status: "done", reason });
    showToast(t("handedIn"));
  }

  return (
    <WordsSheet
      task={task}
      title={t("handIn")}
      label={t("note")}
      hint={t("handInHint", { name })}
      optional
      onSubmit={handIn}
      onClose={onClose}
    ></WordsSheet>
  );
}
