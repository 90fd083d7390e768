import { changedFields } from "@nhip/shared/records/edits";
import type { FieldValues, Path } from "react-hook-form";
import { useKeptDraft } from "../../state/keptDrafts";
import type { Form } from "./useRecordForm";

/** Nothing typed in these is ever stored. */
export const formsWithPasswords = new WeakSet<object>();

/** Only the changed fields are kept, since the record may have changed by the next sign-in. */
export function useKeptForm<Typed extends FieldValues, Valid>(form: Form<Typed, Valid>): void {
  useKeptDraft<Partial<Typed>>(
    "form",
    () => {
      if (formsWithPasswords.has(form.control)) return undefined;
      const changed = changedFields(form.formState.defaultValues as Typed, form.getValues());
      return Object.keys(changed).length > 0 ? changed : undefined;
    },
    (changed) => {
      for (const [name, value] of Object.entries(changed)) {
        form.setValue(name as Path<Typed>, value, { shouldDirty: true });
      }
    },
  );
}
