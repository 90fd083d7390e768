import { adultChoices } from "@nhip/shared/family/adults";
import { type Lesson, plannedOn } from "@nhip/shared/family/lessons";
import { isSameName } from "@nhip/shared/family/names";
import { pickupAfter, weeklyStay, withCollector, withLunch } from "@nhip/shared/family/pickups";
import type { ClassSession } from "@nhip/shared/family/records";
import { handoverAfter, isRunHeld } from "@nhip/shared/family/runs";
import { type ReactNode, useState } from "react";
import { handOver } from "../../state/family/edits";
import { saveClassForm } from "../../state/family/formEdits";
import { useFamily } from "../../state/family/useFamily";
import { currentLocale } from "../../state/preferences";
import { t } from "../../strings/family";
import { formatDay, formatWeekday } from "../../ui/format";
import { Chip } from "../kit/Chip";
import { Column } from "../kit/Layout";
import { RowGroup } from "../kit/RowGroup";
import { SectionLabel } from "../kit/SectionLabel";
import { Segmented } from "../kit/Segmented";
import { SwitchRow } from "../kit/SwitchRow";
import { ChipCloud } from "./forms/ChipCloud";

/** Who collects after the stay that a lesson is in: on its date, or on that weekday. */
export function PickupChoice({ lesson }: { lesson: Lesson }): ReactNode {
  const family = useFamily();
  const [isWeekly, setIsWeekly] = useState(false);
  const pickup = pickupAfter(plannedOn(family, lesson.date), lesson);
  const session = family.classes.find(({ id }) => id === lesson.session.id);
  if (!pickup || !session || !isRunHeld(pickup)) return null;
  const stay = weeklyStay(family.classes, session);
  const chosen = isWeekly ? stay.collector : pickup.collector;
  const weekday = t("everyWeekday", { weekday: formatWeekday(session.weekday) });
  const label = t("collectorAt", { time: pickup.endTime });

  const save = (saved: ClassSession[]): Promise<void> =>
    saveClassForm(family.classes, { saved, removed: [] });
  const choose = async (adult: string | null): Promise<void> => {
    if (isWeekly) await save(withCollector(stay, adult));
    // A hand-over of the day in view would hide the weekly choice that was just made.
    if (!isWeekly || handoverAfter(pickup)) await handOver(pickup, adult);
  };

  return (
    <Column gap={6}>
      <SectionLabel>{label}</SectionLabel>
      {!session.onlyOn && (
        <Segmented
          label={t("when")}
          options={[
            { value: false, label: t("onlyOn", { date: formatDay(lesson.date, "short") }) },
            { value: true, label: weekday },
          ]}
          value={isWeekly}
          onChange={setIsWeekly}
        />
      )}
      <ChipCloud label={label}>
        {[...adultChoices(family, currentLocale()), null].map((adult) => (
          <Chip
            key={adult}
            label={adult ?? t("nobody")}
            selected={isSameName(adult, chosen)}
            onPress={() => choose(adult)}
          />
        ))}
      </ChipCloud>
      {stay.lunch && (
        <RowGroup>
          <SwitchRow
            title={t("lunchAtSchool")}
            subtitle={weekday}
            value={stay.lunch.atSchool}
            onChange={(atSchool) => save(withLunch(stay, atSchool))}
          />
        </RowGroup>
      )}
    </Column>
  );
}
