import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useState } from "react";
import type { ChosenFile } from "../../../services/chooseFiles";
import { showToast } from "../../../services/toast";
import { attachFiles } from "../../../state/files/attach";
import { useUser } from "../../../state/session";
import { changeTask } from "../../../state/work/actions";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/workReview";
import { FilesField } from "../../files/FilesField";
import { WordsSheet } from "./WordsSheet";

/** A photo from the camera is kept nowhere else, so it outlasts its sheet and its screen here. */
const chosen = new Map<string, ChosenFile[]>();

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
  const key = `${useUser().id}/${task.id}`;
  const [files, setFiles] = useState(() => chosen.get(key) ?? []);
  function onChange(next: ChosenFile[]): void {
    chosen.set(key, next);
    setFiles(next);
  }
  if (!open) return null;

  async function handIn(reason: string | null): Promise<void> {
    await changeTask(task.id, { status: "done", reason });
    await attachFiles(task, files);
    chosen.delete(key);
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
      <FilesField files={files} onChange={onChange} />
    </WordsSheet>
  );
}
