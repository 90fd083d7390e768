import { addDays, eachDay } from "@nhip/shared/days";
import type { Family } from "@nhip/shared/family/memberDay";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { DayHeading } from "../../components/family/DayHeading";
import { ClashCards } from "../../components/family/myDay/ClashCards";
import { DayItemRow } from "../../components/family/myDay/DayItemRow";
import { MyRoleRow } from "../../components/family/myDay/MyRoleRow";
import { DAYS_SHOWN, useComingDays } from "../../components/family/myDay/useComingDays";
import { WithFamily } from "../../components/family/WithFamily";
import { AppText } from "../../components/kit/AppText";
import { IconButton } from "../../components/kit/IconButton";
import { Column } from "../../components/kit/Layout";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { useToday } from "../../state/clock";
import { t } from "../../strings/family";
import { dayText } from "../../strings/myDay";

export function MyDay(): ReactNode {
  return <WithFamily>{(family) => <Days family={family} />}</WithFamily>;
}

function Days({ family }: { family: Family }): ReactNode {
  const today = useToday();
  const { items, clashes } = useComingDays(family);
  return (
    <Screen
      title={dayText("myDay")}
      guide="family-today"
      actions={
        <IconButton
          icon="add"
          label={t("addAppointment")}
          onPress={() => router.push("/family/appointment/edit")}
        />
      }
    >
      <Page>
        <MyRoleRow family={family} />
        {eachDay(today, addDays(today, DAYS_SHOWN - 1)).map((date) => {
          const own = items.filter((item) => item.date === date);
          return (
            <Column key={date} gap={6}>
              <DayHeading date={date} />
              <ClashCards
                clashes={clashes.filter(([first]) => first.date === date)}
                family={family}
              />
              <RowGroup>
                {own.map((item) => (
                  <DayItemRow key={item.key} item={item} family={family} />
                ))}
              </RowGroup>
              {own.length === 0 && <AppText tone="muted">{dayText("nothing")}</AppText>}
            </Column>
          );
        })}
      </Page>
    </Screen>
  );
}
