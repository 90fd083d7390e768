import type { Family } from "@nhip/shared/family/memberDay";
import { NO_ROLE } from "@nhip/shared/family/records";
import { type ReactNode, useState } from "react";
import { saveMyRole } from "../../../state/family/edits";
import { useMyRole } from "../../../state/family/useMyLife";
import { common } from "../../../strings/common";
import { dayText } from "../../../strings/myDay";
import { AppText } from "../../kit/AppText";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { Sheet } from "../../kit/Sheet";
import { ChipCloud } from "../forms/ChipCloud";
import { RoleChoice } from "./RoleChoice";

const REMINDER_MINUTES = [null, 15, 30, 60];

/** Opens the choice of which adult the user is, and of their reminder. */
export function MyRoleRow({ family }: { family: Family }): ReactNode {
  const { adult, remindMinutes } = useMyRole().role ?? NO_ROLE;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={dayText("iAm")}
          value={adult ?? dayText("notSaid")}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={dayText("myDay")}>
        <RoleChoice family={family} />
        <AppText variant="strong">{dayText("remindMe")}</AppText>
        <ChipCloud label={dayText("remindMe")}>
          {REMINDER_MINUTES.map((count) => (
            <Chip
              key={count}
              label={count === null ? dayText("noReminder") : dayText("minutesBefore", { count })}
              selected={count === remindMinutes}
              onPress={() => saveMyRole({ remindMinutes: count })}
            />
          ))}
        </ChipCloud>
        <Button label={common("done")} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
