import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useState } from "react";
import type { ChosenFile } from "../../../services/chooseFiles";
import { showToast } from "../../../services/toast";
import { attachFiles } from "../../../state/files/attach";
import { changeTask } from "../../../state/work/actions";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/workReview";
import { FilesField } from "../../files/FilesField";
import { WordsSheet } from "./WordsSheet";

/** It stays mounted while closed, so that the chosen photos outlast a stray swipe. */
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
  const [files, setFiles] = useState<ChosenFile[]>([]);
  if (!open) return null;

  async function handIn(reason: string | null): Promise<void> {
    await changeTask(task.id, { status: "done", reason });
    await attachFiles(task, files);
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
    >
      <FilesField files={files} onChange={setFiles} />
    </WordsSheet>
  );
}
