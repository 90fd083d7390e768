import type { ReactNode } from "react";
import { goBack } from "../../services/navigation";
import { confirmDelete } from "../../state/confirm";
import { common } from "../../strings/common";
import { Button } from "../kit/Button";

interface Props {
  name: string;
  message?: string;
  onDelete: () => Promise<unknown>;
}

/** Asks once, deletes, and leaves the screen. */
export function DeleteButton({ name, message, onDelete }: Props): ReactNode {
  async function askAndDelete(): Promise<void> {
    if (!(await confirmDelete(name, message))) return;
    await onDelete();
    goBack();
  }
  return (
    <Button look="danger" icon="trash-outline" label={common("delete")} onPress={askAndDelete} />
  );
}
