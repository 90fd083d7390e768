import { addDays } from "@nhip/shared/days";
import {
  type Family,
  familyDay,
  type FamilyDay,
  type MemberDay,
} from "@nhip/shared/family/memberDay";
import type { ReactNode } from "react";
import { useToday } from "../../../state/clock";
import { useShownMembers } from "../../../state/family/view";
import { Column } from "../../kit/Layout";
import { List } from "../../kit/List";
import { ConflictBanners } from "../ConflictBanners";
import { DayHeading } from "../DayHeading";
import { NoClasses } from "../FamilyEmptyStates";
import { MemberDayCard } from "./MemberDayCard";
import { RightNow } from "./RightNow";

type Item = FamilyDay | MemberDay;

export function TodayPage({ family }: { family: Family }): ReactNode {
  const date = useToday();
  const shown = useShownMembers(family);
  if (shown.length === 0) return <NoClasses />;
  const today = familyDay(family, shown, date);
  const tomorrow = familyDay(family, shown, addDays(date, 1));
  return (
    <List<Item>
      header={<RightNow columns={today.columns} />}
      items={[today, ...today.columns, tomorrow, ...tomorrow.columns]}
      keyOf={(item) => item.date + ("member" in item ? item.member.id : "")}
      kindOf={(item) => ("member" in item ? "member" : "day")}
      rowHeight={200}
      renderRow={(item) =>
        "member" in item ? (
          <MemberDayCard day={item} />
        ) : (
          <Column>
            <DayHeading date={item.date} />
            <ConflictBanners conflicts={item.conflicts} members={family.members} />
          </Column>
        )
      }
    />
  );
}
