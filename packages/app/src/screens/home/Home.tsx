import type { ReactNode } from "react";
import { InviteCard } from "../../components/admin/InviteCard";
import { Greeting } from "../../components/home/Greeting";
import { ModuleGrid } from "../../components/home/ModuleGrid";
import { InboxButton } from "../../components/inbox/InboxButton";
import { Page } from "../../components/kit/Page";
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
        </>
      }
    >
      <Page>
        <Greeting />
        <SyncBanner />
        <InviteCard />
        <TodayTasks />
        <ModuleGrid />
      </Page>
    </Screen>
  );
}
