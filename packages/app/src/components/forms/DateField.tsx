import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { DateInput } from "./DateInput";
import { Field } from "./Field";
import { dayCheck } from "./typedChecks";
import type { FieldProps } from "./useRecordForm";

interface Props<Typed extends FieldValues> extends FieldProps<Typed> {
  mode?: "date" | "time";
  optional?: boolean;
}

export function DateField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode = "date",
  optional,
}: Props<Typed>): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: mode === "date" ? dayCheck : undefined },
  });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateInput
        mode={mode}
        label={label}
        value={field.value ?? null}
        onChange={field.onChange}
        optional={optional}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
