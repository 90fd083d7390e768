import type { Family } from "@nhip/shared/family/memberDay";
import type { DayItem } from "@nhip/shared/family/myDay";
import { type Href, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { dayText } from "../../../strings/myDay";
import { itemHref, itemMember, itemPlace, itemTitle } from "../../../ui/dayItems";
import { formatDay } from "../../../ui/format";
import { joinFacts } from "../../../ui/joinFacts";
import { EVENT_ICONS } from "../../events/eventIcons";
import type { IconName } from "../../kit/Icon";
import { ListRow } from "../../kit/ListRow";
import { Sheet } from "../../kit/Sheet";
import { MemberAvatar } from "../MemberAvatar";
import { PickupChoice } from "../PickupChoice";

function iconOf(item: DayItem): IconName | undefined {
  if (item.kind === "event") return EVENT_ICONS[item.event.kind];
  if (item.kind !== "work") return undefined;
  const { calendarKind } = item.task;
  return calendarKind === "meeting"
    ? "people-outline"
    : calendarKind === "trip"
      ? "airplane-outline"
      : "checkbox-outline";
}

export function DayItemRow({ item, family }: { item: DayItem; family: Family }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const member = itemMember(item, family);
  const title = itemTitle(item, family);
  return (
    <>
      <ListRow
        leading={member && <MemberAvatar member={member} size={24} />}
        icon={iconOf(item)}
        title={title}
        subtitle={joinFacts(item.time ?? dayText("allDay"), itemPlace(item))}
        onPress={() =>
          item.kind === "pickup" ? setIsOpen(true) : router.push(itemHref(item) as Href)
        }
      />
      {isOpen && item.kind === "pickup" && (
        <Sheet
          open
          onClose={() => setIsOpen(false)}
          title={joinFacts(title, formatDay(item.date, "withWeekday"))}
        >
          <PickupChoice lesson={item.pickup.lessons[0]} />
        </Sheet>
      )}
    </>
  );
}
