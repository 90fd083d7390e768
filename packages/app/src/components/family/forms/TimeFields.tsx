import { addMinutes, lengthOf, type TimeSpan } from "@nhip/shared/family/clock";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { formText } from "../../../strings/familyForms";
import { DateInput } from "../../forms/DateInput";
import { Field } from "../../forms/Field";
import type { FieldProps } from "../../forms/useRecordForm";
import { FieldPair } from "./FieldPair";

/** Moving the start takes the end along. */
export function TimeFields<Typed extends TimeSpan>({
  form,
}: Pick<FieldProps<Typed>, "form">): ReactNode {
  const control = form.control as unknown as Control<TimeSpan>;
  const start = useController({ control, name: "startTime" });
  const end = useController({ control, name: "endTime" });

  function moveStart(startTime: string | null): void {
    if (!startTime) return;
    const length = lengthOf({ startTime: start.field.value, endTime: end.field.value });
    start.field.onChange(startTime);
    if (length > 0) end.field.onChange(addMinutes(startTime, length));
  }

  const inputs = [
    { label: formText("starts"), ...start, onChange: moveStart },
    {
      label: formText("ends"),
      ...end,
      onChange: (time: string | null) => time && end.field.onChange(time),
    },
  ];
  return (
    <FieldPair>
      {inputs.map(({ label, field, fieldState, onChange }) => (
        <Field key={label} label={label} error={fieldState.error}>
          <DateInput
            mode="time"
            label={label}
            value={field.value}
            onChange={onChange}
            invalid={fieldState.invalid}
          />
        </Field>
      ))}
    </FieldPair>
  );
}
