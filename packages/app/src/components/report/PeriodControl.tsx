import { addDays, type Day } from "@nhip/shared/days";
import {
  type Period,
  PERIOD_UNITS,
  periodAround,
  previousPeriod,
} from "@nhip/shared/report/periods";
import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { t } from "../../strings/report";
import { AppText } from "../kit/AppText";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { Segmented } from "../kit/Segmented";
import { periodText } from "./wording";

interface Props {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
}

export function PeriodControl({ period, today, onChange }: Props): ReactNode {
  const unit = period?.unit ?? "all";
  return (
    <Column gap={0}>
      <Segmented<typeof unit>
        label={t("period")}
        options={[
          ...PERIOD_UNITS.map((value) => ({ value, label: t(value) })),
          { value: "all", label: common("all") },
        ]}
        value={unit}
        onChange={(next) =>
          onChange(next === "all" || next === "custom" ? null : periodAround(today, next))
        }
      />
      {period && unit !== "custom" && unit !== "all" && (
        <Row>
          <IconButton
            repeatable
            icon="chevron-back"
            label={t("earlier")}
            onPress={() => onChange(previousPeriod(period))}
          />
          <AppText variant="strong" center grow>
            {periodText(period)}
          </AppText>
          <IconButton
            repeatable
            icon="chevron-forward"
            label={t("later")}
            onPress={() => onChange(periodAround(addDays(period.to, 1), unit))}
          />
        </Row>
      )}
    </Column>
  );
}
