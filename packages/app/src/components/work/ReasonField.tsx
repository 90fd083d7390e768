import type { ReactNode } from "react";
import { Field } from "../forms/Field";
import { Input } from "../kit/Input";
import type { Reason } from "./useReason";

interface Props {
  reason: Reason;
  label: string;
  hint?: string;
}

export function ReasonField({ reason: { input, error }, label, hint }: Props): ReactNode {
  return (
    <Field label={label} hint={hint} error={error && { message: error }}>
      <Input label={label} {...input} />
    </Field>
  );
}
