import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { AppText } from "../../kit/AppText";
import { Button, type ButtonLook } from "../../kit/Button";
import { PendingWork, usePendingWork } from "../../kit/pendingWork";
import { Sheet } from "../../kit/Sheet";
import { ReasonField } from "../ReasonField";
import { useReason } from "../useReason";

interface Props {
  task: Task;
  title: string;
  label: string;
  hint?: string;
  confirmLabel?: string;
  look?: ButtonLook;
  optional?: boolean;
  onSubmit: (words: string | null) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the note or reason that goes with a change to a task. */
export function WordsSheet({
  task,
  title,
  label,
  hint,
  confirmLabel = title,
  look,
  optional,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const reason = useReason(`${task.id}/${title}`, !optional);
  const { hold, submit } = usePendingWork(() =>
    reason.submit((words) => onSubmit(words).then(onClose)),
  );
  return (
    <Sheet open title={title} onClose={onClose}>
      <AppText tone="muted" numberOfLines={2}>
        {task.title}
      </AppText>
      <ReasonField reason={reason} label={label} hint={hint} />
      <PendingWork value={hold}>{children}</PendingWork>
      <Button look={look} label={confirmLabel} onPress={submit} />
    </Sheet>
  );
}
