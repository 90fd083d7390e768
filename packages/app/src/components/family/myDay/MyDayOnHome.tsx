import { adultsOf } from "@nhip/shared/family/adults";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useToday } from "../../../state/clock";
import { familyMembers } from "../../../state/family/records";
import { useFamily } from "../../../state/family/useFamily";
import { useMyRole } from "../../../state/family/useMyLife";
import { useRecords } from "../../../state/records";
import { dayText } from "../../../strings/myDay";
import { Card } from "../../kit/Card";
import { Column } from "../../kit/Layout";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { SectionLabel } from "../../kit/SectionLabel";
import { ClashCards } from "./ClashCards";
import { DayItemRow } from "./DayItemRow";
import { RoleChoice } from "./RoleChoice";
import { useComingDays } from "./useComingDays";

const MAX_ITEMS = 2;

export function MyDayOnHome(): ReactNode {
  return useRecords(familyMembers).records.length > 0 && <NextItems />;
}

/** Only where the family has a part in the day, since Home shows work and events already. */
function NextItems(): ReactNode {
  const family = useFamily();
  const today = useToday();
  const { ahead, clashes } = useComingDays(family);
  if (useMyRole().isUnasked && adultsOf(family).length > 0) {
    return (
      <Card>
        <RoleChoice family={family} />
      </Card>
    );
  }
  const timed = ahead.filter(({ date, time }) => date === today && time);
  const own = timed.find(({ kind }) => kind !== "work");
  if (!own && clashes.length === 0) return null;
  const next = own
    ? [...new Set([...timed.slice(0, MAX_ITEMS - 1), own, ...timed])].slice(0, MAX_ITEMS)
    : [];
  return (
    <Column gap={6}>
      <SectionLabel>{dayText("myDay")}</SectionLabel>
      <ClashCards clashes={clashes.slice(0, 1)} family={family} />
      <RowGroup>
        {next.map((item) => (
          <DayItemRow key={item.key} item={item} family={family} />
        ))}
        <ListRow
          tone="accent"
          title={dayText("seeDay")}
          subtitle={
            clashes.length > 1 ? dayText("moreClashes", { count: clashes.length - 1 }) : null
          }
          onPress={() => router.push("/family/day")}
        />
      </RowGroup>
    </Column>
  );
}
