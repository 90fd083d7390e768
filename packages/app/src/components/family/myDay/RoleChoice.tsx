import { adultChoices } from "@nhip/shared/family/adults";
import type { Family } from "@nhip/shared/family/memberDay";
import { distinctNames, isSameName } from "@nhip/shared/family/names";
import type { ReactNode } from "react";
import { saveMyRole } from "../../../state/family/edits";
import { useMyRole } from "../../../state/family/useMyLife";
import { currentLocale } from "../../../state/preferences";
import { dayText } from "../../../strings/myDay";
import { AppText } from "../../kit/AppText";
import { Chip } from "../../kit/Chip";
import { Column } from "../../kit/Layout";
import { ChipCloud } from "../forms/ChipCloud";

export function RoleChoice({ family }: { family: Family }): ReactNode {
  const { role } = useMyRole();
  const adults = distinctNames([...adultChoices(family, currentLocale()), role?.adult ?? null]);
  return (
    <Column gap={4}>
      <AppText variant="strong">{dayText("whoAmI")}</AppText>
      <AppText variant="small" tone="muted">
        {dayText("whoAmIHint")}
      </AppText>
      <ChipCloud label={dayText("whoAmI")}>
        {[...adults, null].map((adult) => (
          <Chip
            key={adult}
            label={adult ?? dayText("noneOfThese")}
            selected={!!role && isSameName(adult, role.adult)}
            onPress={() => saveMyRole({ adult })}
          />
        ))}
      </ChipCloud>
    </Column>
  );
}
