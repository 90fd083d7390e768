import { standIns } from "@nhip/shared/family/adults";
import type { Family } from "@nhip/shared/family/memberDay";
import type { Clash } from "@nhip/shared/family/myDay";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { showUndoable } from "../../../services/toast";
import { useToday } from "../../../state/clock";
import { handOver } from "../../../state/family/edits";
import { appointments } from "../../../state/family/records";
import { useMyRole } from "../../../state/family/useMyLife";
import { currentLocale } from "../../../state/preferences";
import { updateWithUndo } from "../../../state/undoable";
import { dayText } from "../../../strings/myDay";
import { itemMember, itemTitle } from "../../../ui/dayItems";
import { formatNearDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Chip } from "../../kit/Chip";
import { Icon } from "../../kit/Icon";
import { Column, Row } from "../../kit/Layout";
import { ChipCloud } from "../forms/ChipCloud";

const MAX_ADULTS = 2;

interface Props {
  family: Family;
  /** The appointment whose own form is open, where who goes is a field. */
  editedId?: string;
}

export function ClashCards({
  clashes,
  ...props
}: Props & { clashes: readonly Clash[] }): ReactNode {
  return clashes.map((clash) => (
    <ClashCard key={clash[0].key + clash[1].key} clash={clash} {...props} />
  ));
}

/** One tap hands the second of the two to another adult. */
function ClashCard({
  clash: [first, second],
  family,
  editedId,
}: Props & { clash: Clash }): ReactNode {
  const date = formatNearDay(second.date, useToday());
  const me = useMyRole().role?.adult ?? null;
  const [what = "", other = ""] = [first, second].map((item) =>
    `${itemTitle(item, family)} ${item.time ?? ""}`.trim(),
  );
  const isPickup = second.kind === "pickup";
  const child = { name: itemMember(second, family)?.name ?? "", time: second.time ?? "" };
  const text = dayText(isPickup ? "clashWithPickup" : "clash", { what, other, ...child });

  async function handTo(adult: string): Promise<void> {
    const said = dayText("handedOver", { adult, date, what: other });
    if (second.kind === "pickup") return showUndoable(said, await handOver(second.pickup, adult));
    const appointment = await appointments.find(second.key);
    if (appointment) await updateWithUndo(appointments, appointment, { adult }, said);
  }

  return (
    <Column gap={2} style={styles.card}>
      <Row role="status">
        <Icon name="warning-outline" size={20} tone="warning" />
        <AppText variant="small" tone="warning" grow>{`${date}: ${text}`}</AppText>
      </Row>
      {me && second.key !== editedId && (
        <ChipCloud label={`${date}: ${other}`}>
          {standIns(family, me, currentLocale())
            .slice(0, MAX_ADULTS)
            .map((adult) => (
              <Chip
                key={adult}
                label={dayText(isPickup ? "handTo" : "sendInstead", { adult })}
                onPress={() => handTo(adult)}
              />
            ))}
        </ChipCloud>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.warningSoft,
  },
}));
