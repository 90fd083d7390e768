import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { common } from "../../strings/common";
import { type PickerOption, PickerSheet } from "../kit/PickerSheet";
import { Tap } from "../kit/Tap";
import { Field } from "./Field";
import { SelectBox } from "./SelectBox";
import { toggled } from "./toggled";
import type { FieldProps } from "./useRecordForm";

interface Props<Typed extends FieldValues> extends FieldProps<Typed> {
  /** To allow none, give an option whose value is `null`. */
  options: readonly PickerOption<unknown>[];
  /** The field holds a list. */
  multiple?: boolean;
}

/** Many choices, in a sheet with search. */
export function PickerField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  multiple,
}: Props<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const chosen: unknown[] = multiple ? field.value : [field.value];
  const text = options
    .filter(({ value }) => chosen.includes(value))
    .map((option) => option.label)
    .join(", ");
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Tap aria-label={`${label}: ${text || common("choose")}`} onPress={() => setOpen(true)}>
        <SelectBox text={text} icon="chevron-down" invalid={fieldState.invalid} />
      </Tap>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        options={options}
        chosen={chosen}
        multiple={multiple}
        onPick={(value) => field.onChange(multiple ? toggled(chosen, value) : value)}
      />
    </Field>
  );
}
