import type { Family } from "@nhip/shared/family/memberDay";
import type { Clash } from "@nhip/shared/family/myDay";
import { isSameName } from "@nhip/shared/family/names";
import type { Run } from "@nhip/shared/family/runs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { showToast } from "../../../services/toast";
import { useToday } from "../../../state/clock";
import { handOver } from "../../../state/family/edits";
import { dayText } from "../../../strings/myDay";
import { itemMember, itemTitle } from "../../../ui/dayItems";
import { formatNearDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Chip } from "../../kit/Chip";
import { Icon } from "../../kit/Icon";
import { Column, Row } from "../../kit/Layout";
import { adultChoices } from "../adultChoices";
import { ChipCloud } from "../forms/ChipCloud";

const MAX_ADULTS = 3;

export function ClashCards({
  clashes,
  family,
}: {
  clashes: readonly Clash[];
  family: Family;
}): ReactNode {
  return clashes.map((clash) => (
    <ClashCard key={clash[0].key + clash[1].key} clash={clash} family={family} />
  ));
}

function ClashCard({
  clash: [first, second],
  family,
}: {
  clash: Clash;
  family: Family;
}): ReactNode {
  const date = formatNearDay(second.date, useToday());
  const [what = "", other = ""] = [first, second].map((item) =>
    `${itemTitle(item, family)} ${item.time ?? ""}`.trim(),
  );
  const child = { name: itemMember(second, family)?.name ?? "", time: second.time ?? "" };
  const text =
    second.kind === "pickup"
      ? dayText("clashWithPickup", { what, ...child })
      : dayText("clash", { what, other });

  async function handTo(pickup: Run, adult: string): Promise<void> {
    await handOver(pickup, adult);
    showToast(dayText("handedOver", { adult, date, ...child }));
  }

  return (
    <Column gap={2} style={styles.card}>
      <Row role="status">
        <Icon name="warning-outline" size={20} tone="warning" />
        <AppText variant="small" tone="warning" grow>{`${date}: ${text}`}</AppText>
      </Row>
      {second.kind === "pickup" && (
        <ChipCloud label={`${date}: ${itemTitle(second, family)}`}>
          {adultChoices(family)
            .filter((adult) => !isSameName(adult, second.pickup.collector))
            .slice(0, MAX_ADULTS)
            .map((adult) => (
              <Chip
                key={adult}
                label={dayText("handTo", { adult })}
                onPress={() => handTo(second.pickup, adult)}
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
