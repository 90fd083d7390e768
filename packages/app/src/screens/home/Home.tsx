import type { ReactNode } from "react";
import { FirstSteps } from "../../components/admin/FirstSteps";
import { MyDayOnHome } from "../../components/family/myDay/MyDayOnHome";
import { Countdowns } from "../../components/home/Countdowns";
import { Greeting } from "../../components/home/Greeting";
import { ManagerFigures } from "../../components/home/ManagerFigures";
import { ModuleGrid } from "../../components/home/ModuleGrid";
import { NoCompanyBanner } from "../../components/home/NoCompanyBanner";
import { PersonalDataBanner } from "../../components/home/PersonalDataBanner";
import { UpdateBanner } from "../../components/home/UpdateBanner";
import { HouseholdBanners } from "../../components/household/HouseholdBanners";
import { InboxButton } from "../../components/inbox/InboxButton";
import { Page } from "../../components/kit/Page";
import { FindSomeoneButton } from "../../components/people/FindSomeoneButton";
import { KeepInTouchBell } from "../../components/people/KeepInTouchBell";
import { Screen } from "../../components/shell/Screen";
import { SyncBanner } from "../../components/sync/SyncBanner";
import { TodayTasks } from "../../components/work/TodayTasks";

export function Home(): ReactNode {
  return (
    <Screen
      leading="none"
      guide="home"
      actions={
        <>
          <InboxButton />
          <KeepInTouchBell />
        </>
      }
    >
      <Page>
        <Greeting />
        <SyncBanner />
        <HouseholdBanners />
        <NoCompanyBanner />
        <PersonalDataBanner />
        <UpdateBanner />
        <FirstSteps />
        <Countdowns />
        <MyDayOnHome />
        <ManagerFigures />
        <TodayTasks />
        <FindSomeoneButton />
        <ModuleGrid />
      </Page>
    </Screen>
  );
}
