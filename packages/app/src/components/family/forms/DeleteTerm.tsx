import { type OpenTerm, termRemoval } from "@nhip/shared/family/termEdits";
import { type ReactNode, useEffect, useState } from "react";
import { goBack } from "../../../services/navigation";
import { confirmDelete } from "../../../state/confirm";
import { saveClasses } from "../../../state/family/edits";
import { formText } from "../../../strings/familyForms";
import { Button } from "../../kit/Button";
import { formatTerm } from "../wording";

export function DeleteTerm({
  open,
  resetForm,
}: {
  open: OpenTerm;
  resetForm: () => void;
}): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  // Only once the reset form has let go of its guard against leaving.
  useEffect(() => {
    if (isDeleted) setTimeout(goBack);
  }, [isDeleted]);
  const edit = termRemoval(open);

  async function remove(): Promise<void> {
    const message = formText(
      edit.saved.length > 0 ? "deleteLaterTermMessage" : "deleteTermMessage",
    );
    if (!(await confirmDelete(formatTerm(open.term), message))) return;
    await saveClasses(edit);
    resetForm();
    setIsDeleted(true);
  }

  return (
    edit.removed.length > 0 && (
      <Button look="danger" icon="trash-outline" label={formText("deleteTerm")} onPress={remove} />
    )
  );
}
