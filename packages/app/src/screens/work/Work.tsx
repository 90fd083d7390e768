import { useValue } from "@legendapp/state/react";
import type { Day } from "@nhip/shared/days";
import { CALENDARS } from "@nhip/shared/work/agenda";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { IconButton } from "../../components/kit/IconButton";
import { ManagementPanel } from "../../components/report/ManagementPanel";
import { askAi } from "../../components/shell/askAi";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { TaskCalendar } from "../../components/work/calendar/TaskCalendar";
import { InCompany } from "../../components/work/InCompany";
import { FilterChips } from "../../components/work/list/FilterChips";
import { SelectionBar } from "../../components/work/list/SelectionBar";
import { TaskList } from "../../components/work/list/TaskList";
import { PanelButton } from "../../components/work/PanelButton";
import { KIND_ICONS } from "../../components/work/taskLook";
import { useWorkCompanies } from "../../components/work/useWorkCompanies";
import { usePage } from "../../hooks/usePage";
import { addTask } from "../../state/work/actions";
import { inOneCompany, useManagedCompanies, useShowsAll } from "../../state/work/allCompanies";
import { useFilterReset, workFilter$ } from "../../state/work/filter";
import { useCompanyDay } from "../../state/work/time";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/workPages";

const ADD_LABELS = {
  list: "addTask",
  work: "addTask",
  meeting: "addMeeting",
  trip: "addTrip",
} as const;

export function Work(): ReactNode {
  useFilterReset();
  const isAll = useShowsAll();
  return <InCompany>{(id) => <WorkPages key={isAll ? "all" : id} companyId={id} />}</InCompany>;
}

function WorkPages({ companyId }: { companyId: string }): ReactNode {
  const [page, setPage] = usePage(["list", "work", "meeting", "trip"]);
  const { titleProps, sheet } = useWorkCompanies();
  const manages = useManagedCompanies().length > 0;
  const selecting = useValue(workFilter$.selecting);
  const { today } = useCompanyDay(companyId);
  const [chosenDay, setDay] = useState<Day>();
  const [query, setQuery] = useState("");
  const [panelOpen, setPanelOpen] = useState(false);
  const [listOffersAdd, setListOffersAdd] = useState(false);
  const day = chosenDay ?? today;
  const calendar = page === "list" ? undefined : page;

  const actions = (
    <>
      {manages && <PanelButton onPress={() => setPanelOpen(true)} />}
      <IconButton
        icon="flash-outline"
        label={t("quickMode")}
        onPress={() =>
          inOneCompany(() => router.push({ pathname: "/work/quick", params: { kind: page } }))
        }
      />
      {!listOffersAdd && (
        <IconButton
          icon="add-circle"
          tone="accent"
          label={t(ADD_LABELS[page])}
          onPress={() => inOneCompany(() => addTask(calendar && { kind: calendar, day }))}
        />
      )}
    </>
  );

  return (
    <ModuleScreen
      {...titleProps}
      title={calendar ? t(calendar) : moduleName("work")}
      compact={selecting}
      guide={calendar ? "work-calendar" : "work"}
      pages={[
        { key: "list", label: t("list"), icon: KIND_ICONS.task },
        { key: "work", label: t("work"), shortLabel: t("workShort"), icon: KIND_ICONS.work },
        { key: "meeting", label: t("meeting"), icon: KIND_ICONS.meeting },
        { key: "trip", label: t("trip"), icon: KIND_ICONS.trip },
      ]}
      page={page}
      onPage={setPage}
      round={askAi({ domain: "work" })}
      onSearch={setQuery}
      actions={selecting ? undefined : actions}
      header={
        <>
          <FilterChips />
          {selecting && <SelectionBar companyId={companyId} />}
        </>
      }
    >
      {calendar && !query ? (
        <TaskCalendar companyId={companyId} calendar={calendar} day={day} onDay={setDay} />
      ) : (
        <TaskList
          companyId={companyId}
          query={query}
          kinds={calendar && CALENDARS[calendar]}
          onOffersAdd={setListOffersAdd}
        />
      )}
      {manages && <ManagementPanel open={panelOpen} onClose={() => setPanelOpen(false)} />}
      {sheet}
    </ModuleScreen>
  );
}
