import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "../kit/Chip";
import { Row } from "../kit/Layout";
import type { PickerOption } from "../kit/PickerSheet";
import { Field } from "./Field";
import { toggled } from "./toggled";
import type { FieldProps } from "./useRecordForm";

interface Props<Typed extends FieldValues> extends FieldProps<Typed> {
  options: readonly PickerOption<unknown>[];
  /** The field holds a list. */
  multiple?: boolean;
  onChange?: () => void;
}

/** A few choices, all in view as chips. */
export function ChoiceField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  multiple,
  onChange,
}: Props<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name, rules: { onChange } });
  const chosen: unknown[] = multiple ? field.value : [field.value];
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        {options.map(({ value, label: text, leading }) => (
          <Chip
            key={String(value)}
            label={text}
            leading={leading}
            selected={chosen.includes(value)}
            onPress={() => field.onChange(multiple ? toggled(chosen, value) : value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
