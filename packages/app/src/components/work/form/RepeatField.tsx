import { PERIODS } from "@nhip/shared/records/repeat";
import type { TaskFormValues, TypedTask } from "@nhip/shared/work/form";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../../strings/workTask";
import { formatDay, formatWeekday } from "../../../ui/format";
import { DateInput } from "../../forms/DateInput";
import { Field } from "../../forms/Field";
import { toggled } from "../../forms/toggled";
import type { Form } from "../../forms/useRecordForm";
import { Chip } from "../../kit/Chip";
import { Row } from "../../kit/Layout";
import { RemovableChip } from "../RemovableChip";
import { IntervalField } from "./IntervalField";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  form: Form<TypedTask, TaskFormValues>;
  isEvent: boolean;
}

export function RepeatField({ form, isEvent }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "repeat" });
  const repeat = field.value;
  const weekdays = repeat?.weekdays ?? [];
  const skipped = repeat?.skipped ?? [];
  const until = repeat?.until ?? null;
  return (
    <>
      <Field
        label={t("repeat")}
        hint={repeat ? t(isEvent ? "repeatEventHint" : "repeatTaskHint") : undefined}
      >
        <Row wrap role="group" aria-label={t("repeat")} style={styles.chips}>
          <Chip label={t("never")} selected={!repeat} onPress={() => field.onChange(null)} />
          {PERIODS.map((every) => (
            <Chip
              key={every}
              label={t(every)}
              selected={repeat?.every === every}
              onPress={() =>
                repeat?.every !== every &&
                field.onChange({ every, interval: 1, weekdays: [], until })
              }
            />
          ))}
        </Row>
      </Field>
      {repeat && (
        <IntervalField
          every={repeat.every}
          value={repeat.interval ?? 1}
          onChange={(interval) => field.onChange({ ...repeat, interval })}
        />
      )}
      {repeat?.every === "week" && (
        <Field label={t("weekdays")}>
          <Row wrap gap={6} role="group" aria-label={t("weekdays")} style={styles.chips}>
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                label={formatWeekday(weekday)}
                selected={weekdays.includes(weekday)}
                onPress={() =>
                  field.onChange({ ...repeat, weekdays: toggled(weekdays, weekday).sort() })
                }
              />
            ))}
          </Row>
        </Field>
      )}
      {repeat && (
        <Field label={t("until")} error={fieldState.error}>
          <DateInput
            optional
            mode="date"
            label={t("until")}
            value={until}
            invalid={fieldState.invalid}
            onChange={(day) => field.onChange({ ...repeat, until: day })}
          />
        </Field>
      )}
      {skipped.length > 0 && (
        <Field label={t("skipped")}>
          <Row wrap style={styles.chips}>
            {skipped.map((day) => (
              <RemovableChip
                key={day}
                icon="calendar-outline"
                text={formatDay(day)}
                label={t("unskip", { day: formatDay(day) })}
                onRemove={() => field.onChange({ ...repeat, skipped: toggled(skipped, day) })}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
