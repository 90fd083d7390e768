import { type ReactNode, useEffect } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Input, type InputProps } from "../kit/Input";
import { Field } from "./Field";
import { phoneCheck } from "./typedChecks";
import { formsWithPasswords } from "./useKeptForm";
import type { FieldProps } from "./useRecordForm";

type Props<Typed extends FieldValues> = FieldProps<Typed> & Omit<InputProps, "value" | "onChange">;

export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...rest
}: Props<Typed>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { validate: rest.kind === "phone" ? phoneCheck : undefined },
  });
  const isPassword = rest.kind === "password";
  useEffect(() => {
    if (isPassword) formsWithPasswords.add(form.control);
  }, [form, isPassword]);
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Input
        {...rest}
        ref={ref}
        label={label}
        value={value ?? ""}
        onChange={onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
