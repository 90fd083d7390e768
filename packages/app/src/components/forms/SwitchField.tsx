import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { RowGroup } from "../kit/RowGroup";
import { SwitchRow } from "../kit/SwitchRow";
import type { FieldProps } from "./useRecordForm";

export function SwitchField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Typed>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
