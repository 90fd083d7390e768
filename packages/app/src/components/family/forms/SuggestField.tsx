import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { TextField } from "../../forms/TextField";
import type { FieldProps } from "../../forms/useRecordForm";
import { Chip } from "../../kit/Chip";
import { Column } from "../../kit/Layout";
import { Strip } from "../../kit/Strip";

interface Props<Typed extends FieldValues> extends FieldProps<Typed> {
  suggestions: readonly string[];
}

/** A text field that one tap on a chip can fill. */
export function SuggestField<Typed extends FieldValues>({
  suggestions,
  ...props
}: Props<Typed>): ReactNode {
  const { field } = useController({ control: props.form.control, name: props.name });
  return (
    <Column gap={2}>
      <TextField {...props} />
      {suggestions.length > 0 && (
        <Strip>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => field.onChange(text)} />
          ))}
        </Strip>
      )}
    </Column>
  );
}
