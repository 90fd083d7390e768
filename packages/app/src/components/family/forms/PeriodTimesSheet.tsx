import { PARTS } from "@nhip/shared/family/periods";
import { type Periods, periodsSchema } from "@nhip/shared/family/records";
import { check } from "@nhip/shared/problems";
import type { ReactNode } from "react";
import { currentLocale } from "../../../state/preferences";
import { common } from "../../../strings/common";
import { formText } from "../../../strings/familyForms";
import { Button } from "../../kit/Button";
import { Sheet } from "../../kit/Sheet";
import { PeriodTimes } from "./PeriodTimes";

interface Props {
  periods: Periods;
  onChange: (periods: Periods) => void;
  onClose: () => void;
  children: ReactNode;
}

export function PeriodTimesSheet({ periods, onChange, onClose, children }: Props): ReactNode {
  const checked = check(periodsSchema, periods, currentLocale());
  const problems = checked.ok ? [] : checked.problems;
  return (
    <Sheet open title={formText("periodTimes")} onClose={onClose}>
      {children}
      {PARTS.map((part) => (
        <PeriodTimes
          key={part}
          part={part}
          spans={periods[part]}
          error={problems.find(({ field }) => field.startsWith(part))}
          onChange={(spans) => onChange({ ...periods, [part]: spans })}
        />
      ))}
      <Button label={common("done")} onPress={onClose} />
    </Sheet>
  );
}
