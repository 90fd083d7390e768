import { lengthOf, type TimeSpan } from "@nhip/shared/family/clock";
import { moveBell, type Part, resizePeriods } from "@nhip/shared/family/periods";
import type { ReactNode } from "react";
import { formText } from "../../../strings/familyForms";
import { DateInput } from "../../forms/DateInput";
import { Field } from "../../forms/Field";
import { AppText } from "../../kit/AppText";
import { Chip } from "../../kit/Chip";
import { Column, Row } from "../../kit/Layout";
import { ChipCloud } from "./ChipCloud";

const LENGTHS = [35, 40, 45];
const BELLS = { startTime: "periodStart", endTime: "periodEnd" } as const;

interface Props {
  part: Part;
  spans: TimeSpan[];
  error: unknown;
  onChange: (spans: TimeSpan[]) => void;
}

export function PeriodTimes({ part, spans, error, onChange }: Props): ReactNode {
  return (
    <Field label={formText(part)} hint={formText("periodTimesHint")} error={error}>
      <ChipCloud label={formText(part)}>
        {LENGTHS.map((count) => (
          <Chip
            key={count}
            label={formText("minutes", { count })}
            selected={spans.every((span) => lengthOf(span) === count)}
            onPress={() => onChange(resizePeriods(spans, count))}
          />
        ))}
      </ChipCloud>
      {spans.map((span, index) => (
        <Row key={index}>
          <AppText variant="strong" tone="muted">
            {index + 1}
          </AppText>
          {(["startTime", "endTime"] as const).map((bell) => (
            <Column key={bell} grow>
              <DateInput
                mode="time"
                label={formText(BELLS[bell], { part: formText(part), number: index + 1 })}
                value={span[bell]}
                onChange={(time) => time && onChange(moveBell(spans, index, bell, time))}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Field>
  );
}
