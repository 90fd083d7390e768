import { type ReactNode, useState } from "react";
import type { IconName } from "../kit/Icon";
import { ListRow } from "../kit/ListRow";
import { type PickerOption, PickerSheet } from "../kit/PickerSheet";

interface Props<Value> {
  title: string;
  icon: IconName;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function ChoiceRow<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={options}
        chosen={[value]}
        onPick={onChange}
      />
    </>
  );
}
