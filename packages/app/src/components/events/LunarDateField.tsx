import type { TypedEvent } from "@nhip/shared/events/form";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { t } from "../../strings/events";
import { Field } from "../forms/Field";
import type { FieldProps } from "../forms/useRecordForm";
import { AppText } from "../kit/AppText";
import { Chip } from "../kit/Chip";
import { Input } from "../kit/Input";
import { Column, Row } from "../kit/Layout";

export function LunarDateField({ form }: Pick<FieldProps<TypedEvent>, "form">): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "lunarDate" });
  const { value, onChange } = field;
  return (
    <Field label={t("lunarDate")} hint={t("yearHint")} error={fieldState.error}>
      <Row>
        {(["day", "month", "year"] as const).map((part) => (
          <Column key={part} gap={2} grow>
            <AppText variant="caption" tone="muted">
              {t(part)}
            </AppText>
            <Input
              kind="number"
              label={t(part)}
              maxLength={part === "year" ? 4 : 2}
              value={value[part]}
              invalid={fieldState.invalid}
              onChange={(typed) => onChange({ ...value, [part]: typed })}
            />
          </Column>
        ))}
      </Row>
      <Row>
        <Chip
          label={t("leap")}
          selected={value.leap}
          onPress={() => onChange({ ...value, leap: !value.leap })}
        />
      </Row>
    </Field>
  );
}
