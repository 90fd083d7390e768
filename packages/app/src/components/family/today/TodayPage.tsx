import { addDays } from "@nhip/shared/days";
import {
  type Family,
  familyDay,
  type FamilyDay,
  type MemberDay,
  pupilsOf,
} from "@nhip/shared/family/memberDay";
import { isFree } from "@nhip/shared/family/weekGrid";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useToday } from "../../../state/clock";
import { useShownMembers } from "../../../state/family/view";
import { dayText } from "../../../strings/myDay";
import { Column } from "../../kit/Layout";
import { List } from "../../kit/List";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { ConflictBanners } from "../ConflictBanners";
import { DayHeading } from "../DayHeading";
import { NoClasses } from "../FamilyEmptyStates";
import { MemberDayCard } from "./MemberDayCard";
import { RightNow } from "./RightNow";

type Item = FamilyDay | MemberDay;

export function TodayPage({ family }: { family: Family }): ReactNode {
  const date = useToday();
  const shown = useShownMembers(family, date, addDays(date, 1));
  if (shown.length === 0) return <NoClasses />;
  const today = familyDay(family, shown, date);
  const tomorrow = familyDay(family, shown, addDays(date, 1));
  const pupils = pupilsOf(family);
  // An adult shows only on the day of their appointment.
  const isShown = (day: MemberDay): boolean =>
    shown.length === 1 || pupils.includes(day.member) || !isFree(day);
  return (
    <List<Item>
      header={
        <Column gap={16}>
          <RightNow columns={today.columns.filter(isShown)} />
          <RowGroup>
            <ListRow
              icon="person-outline"
              title={dayText("myDay")}
              subtitle={dayText("myDayHint")}
              onPress={() => router.push("/family/day")}
            />
          </RowGroup>
        </Column>
      }
      items={[
        today,
        ...today.columns.filter(isShown),
        tomorrow,
        ...tomorrow.columns.filter(isShown),
      ]}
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
