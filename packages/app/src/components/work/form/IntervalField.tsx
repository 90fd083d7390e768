import { MAX_INTERVAL, type Repeat } from "@nhip/shared/records/repeat";
import type { ReactNode } from "react";
import { t } from "../../../strings/workTask";
import { Field } from "../../forms/Field";
import { AppText } from "../../kit/AppText";
import { IconButton } from "../../kit/IconButton";
import { Row } from "../../kit/Layout";
import { rhythmText } from "../detail/valueText";

interface Props {
  every: Repeat["every"];
  value: number;
  onChange: (interval: number) => void;
}

export function IntervalField({ every, value, onChange }: Props): ReactNode {
  const step = (by: number) => () => onChange(Math.min(Math.max(value + by, 1), MAX_INTERVAL));
  return (
    <Field label={t("interval")}>
      <Row role="group" aria-label={t("interval")}>
        <AppText grow aria-live="polite">
          {rhythmText({ every, interval: value })}
        </AppText>
        <IconButton
          repeatable
          icon="remove-circle-outline"
          label={t("moreOften")}
          onPress={step(-1)}
        />
        <IconButton repeatable icon="add-circle-outline" label={t("lessOften")} onPress={step(1)} />
      </Row>
    </Field>
  );
}
