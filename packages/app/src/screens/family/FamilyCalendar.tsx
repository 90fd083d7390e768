import { type Day, startOfWeek } from "@nhip/shared/days";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { AddSheet } from "../../components/family/AddSheet";
import { ExamsPage } from "../../components/family/ExamsPage";
import { NoMembers } from "../../components/family/FamilyEmptyStates";
import { MemberFilter } from "../../components/family/MemberFilter";
import { MembersPage } from "../../components/family/MembersPage";
import { TimetablePage } from "../../components/family/timetable/TimetablePage";
import { TodayPage } from "../../components/family/today/TodayPage";
import { IconButton } from "../../components/kit/IconButton";
import { Page } from "../../components/kit/Page";
import { Skeleton } from "../../components/kit/Skeleton";
import { LoadFailure } from "../../components/records/LoadFailure";
import { askAi } from "../../components/shell/askAi";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { useHeldWhileCovered } from "../../hooks/useHeldWhileCovered";
import { usePage } from "../../hooks/usePage";
import { useToday } from "../../state/clock";
import { useFamily } from "../../state/family/useFamily";
import { common } from "../../strings/common";
import { t } from "../../strings/family";
import { moduleName } from "../../strings/modules";

export function FamilyCalendar(): ReactNode {
  const [page, setPage] = usePage(["today", "timetable", "exams", "members"]);
  const family = useHeldWhileCovered(useFamily());
  const thisMonday = startOfWeek(useToday());
  const [otherMonday, setOtherMonday] = useState<Day>();
  const [isAdding, setIsAdding] = useState(false);
  const monday = otherMonday ?? thisMonday;

  function content(): ReactNode {
    if (family.status !== "ready") {
      return (
        <Page>
          {family.status === "failed" ? <LoadFailure retry={family.retry} /> : <Skeleton />}
        </Page>
      );
    }
    if (family.members.length === 0) return <NoMembers />;
    if (page === "today") return <TodayPage family={family} />;
    if (page === "exams") return <ExamsPage family={family} />;
    if (page === "members") return <MembersPage family={family} />;
    const showWeek = (day: Day): void => setOtherMonday(day === thisMonday ? undefined : day);
    return <TimetablePage family={family} monday={monday} onWeek={showWeek} />;
  }

  return (
    <ModuleScreen
      title={page === "today" ? moduleName("family") : t(page)}
      // The grid needs the height more than the title does.
      compact={page === "timetable"}
      guide={`family-${page}`}
      pages={[
        { key: "today", label: common("today"), icon: "sunny-outline" },
        { key: "timetable", label: t("timetable"), icon: "grid-outline" },
        { key: "exams", label: t("exams"), icon: "timer-outline" },
        {
          key: "members",
          label: t("members"),
          shortLabel: t("membersShort"),
          icon: "people-outline",
        },
      ]}
      page={page}
      onPage={setPage}
      round={askAi({ domain: "family" })}
      header={page !== "members" && <MemberFilter family={family} />}
      actions={
        <>
          {page === "timetable" && family.classes.length > 0 && (
            <IconButton
              icon="share-outline"
              label={t("shareWeek")}
              onPress={() => router.push(`/family/share?week=${monday}`)}
            />
          )}
          <IconButton icon="add" label={common("add")} onPress={() => setIsAdding(true)} />
        </>
      }
    >
      {content()}
      <AddSheet open={isAdding} onClose={() => setIsAdding(false)} />
    </ModuleScreen>
  );
}
