import type { Day } from "@nhip/shared/days";
import { lacksYear, withoutYear } from "@nhip/shared/events/dates";
import type { TypedEvent } from "@nhip/shared/events/form";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useToday } from "../../state/clock";
import { t } from "../../strings/events";
import { formatDay } from "../../ui/format";
import { DateInput } from "../forms/DateInput";
import { Field } from "../forms/Field";
import type { FieldProps } from "../forms/useRecordForm";
import { Chip } from "../kit/Chip";
import { Row } from "../kit/Layout";

/** In the latest leap year, so that a picker opens near today and has 29 February. */
function inRecentYear(date: Day, today: Day): Day {
  const year = Number(today.slice(0, 4));
  return `${year - (year % 4)}${date.slice(4)}`;
}

export function SolarDateField({ form }: Pick<FieldProps<TypedEvent>, "form">): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name: "date" });
  const isYearly = useWatch({ control: form.control, name: "repeatYearly" });
  const date = field.value ?? null;
  const isYearless = date !== null && lacksYear(date);
  const shown = isYearless ? inRecentYear(date, today) : date;
  return (
    <Field label={t("date")} error={fieldState.error}>
      <DateInput
        mode="date"
        label={t("date")}
        value={shown}
        text={shown && isYearless ? formatDay(shown, "short") : undefined}
        onChange={(day) => field.onChange(day && isYearless ? withoutYear(day) : day)}
        invalid={fieldState.invalid}
      />
      {shown && (isYearly || isYearless) ? (
        <Row>
          <Chip
            label={t("yearUnknown")}
            selected={isYearless}
            onPress={() => field.onChange(isYearless ? shown : withoutYear(shown))}
          />
        </Row>
      ) : null}
    </Field>
  );
}
