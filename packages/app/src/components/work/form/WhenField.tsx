import { addDays, type Day } from "@nhip/shared/days";
import { timeIn, whenAt } from "@nhip/shared/work/clock";
import { boundedDay, dayIn, type When, when } from "@nhip/shared/work/when";
import { type ReactNode, useRef, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { useCompanyDay } from "../../../state/work/time";
import { common } from "../../../strings/common";
import { t } from "../../../strings/workTask";
import { formatTime } from "../../../ui/format";
import { DateInput } from "../../forms/DateInput";
import { Field } from "../../forms/Field";
import type { FieldProps } from "../../forms/useRecordForm";
import { Chip } from "../../kit/Chip";
import { Column, Row } from "../../kit/Layout";

interface Props<Typed extends FieldValues> extends FieldProps<Typed> {
  companyId: string;
  /** Shows the time from the start, as a meeting needs. */
  timed?: boolean;
  /** The day that a time belongs to when none has been chosen. The default is today. */
  usualDay?: Day;
  /** Told of each step from one real date or time to another. */
  onMove?: (from: When, to: When) => void;
}

/** A day, and if wanted a time on the company's clocks. */
export function WhenField<Typed extends FieldValues>({
  form,
  name,
  label,
  companyId,
  timed,
  usualDay,
  onMove,
}: Props<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { today, timeZone } = useCompanyDay(companyId);
  const value: When | null = field.value;
  const day = value && (value.includes("T") ? dayIn(value, timeZone) : value);
  // A browser reports a half-typed year, which must not cost the time.
  const [keptTime, setKeptTime] = useState(value && timeIn(value, timeZone));
  const time = value?.includes("T") ? timeIn(value, timeZone) : keptTime;
  const lastReal = useRef(value);
  const [wantsTime, setWantsTime] = useState(time !== null);
  const showsTime = timed || wantsTime;
  const isElsewhere = value?.includes("T") && formatTime(value) !== time;

  function change(newDay: Day | null, newTime: string | null): void {
    setKeptTime(newDay && newTime);
    const isReal = newDay !== null && boundedDay.safeParse(newDay).success;
    if (!isReal) return field.onChange(newDay);
    const moved = whenAt(newDay, newTime, timeZone);
    field.onChange(moved);
    const from = when.safeParse(value).data ?? lastReal.current;
    if (from) onMove?.(from, moved);
    lastReal.current = moved;
  }

  return (
    <Field
      label={label}
      hint={isElsewhere ? t("companyTime", { zone: timeZone }) : undefined}
      error={fieldState.error}
    >
      <Row wrap gap={4}>
        <Column style={styles.day}>
          <DateInput
            optional
            mode="date"
            label={label}
            value={day}
            invalid={fieldState.invalid}
            onChange={(next) => change(next, time)}
          />
        </Column>
        {showsTime ? (
          <Column style={styles.time}>
            <DateInput
              optional
              mode="time"
              label={t("timeOf", { field: label })}
              value={time}
              onChange={(next) => change(day ?? usualDay ?? today, next)}
            />
          </Column>
        ) : (
          <Row style={!day && styles.ownLine}>
            {day ? (
              <Chip icon="time-outline" label={t("addTime")} onPress={() => setWantsTime(true)} />
            ) : (
              <>
                <Chip label={common("today")} onPress={() => change(today, null)} />
                <Chip label={common("tomorrow")} onPress={() => change(addDays(today, 1), null)} />
              </>
            )}
          </Row>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  day: { flexGrow: 3, flexBasis: 86 + 104 * theme.scale },
  time: { flexGrow: 2, flexBasis: 86 + 50 * theme.scale },
  ownLine: { width: "100%" },
}));
