import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { formatDay } from "../../ui/format";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { DatePicker } from "./DatePicker";
import type { DatePickerProps } from "./datePickerTypes";
import { SelectBox } from "./SelectBox";

interface Props extends Omit<DatePickerProps, "children"> {
  optional?: boolean;
  invalid?: boolean;
  /** Shown in place of the whole date. */
  text?: string;
}

export function DateInput({ optional, invalid, text, ...picker }: Props): ReactNode {
  const { mode, label, value, onChange } = picker;
  return (
    <Row gap={0}>
      <Column grow>
        <DatePicker {...picker}>
          <SelectBox
            text={text ?? (value && mode === "date" ? formatDay(value) : value)}
            placeholder={common(mode === "date" ? "chooseDate" : "chooseTime")}
            icon={mode === "date" ? "calendar-outline" : "time-outline"}
            invalid={invalid}
          />
        </DatePicker>
      </Column>
      {optional && value ? (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={common("clearField", { field: label })}
          onPress={() => onChange(null)}
        />
      ) : null}
    </Row>
  );
}
