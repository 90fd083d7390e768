import { upcomingEvents } from "@nhip/shared/events/dates";
import type { LifeEvent } from "@nhip/shared/events/records";
import { createSearch } from "@nhip/shared/search";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { EventCard } from "../../components/events/EventCard";
import { IconButton } from "../../components/kit/IconButton";
import { SearchBox } from "../../components/kit/SearchBox";
import { RecordList } from "../../components/records/RecordList";
import { askAi } from "../../components/shell/askAi";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { usePage } from "../../hooks/usePage";
import { useToday } from "../../state/clock";
import { lifeEvents } from "../../state/events/records";
import { useRecords } from "../../state/records";
import { common } from "../../strings/common";
import { t } from "../../strings/events";
import { moduleName } from "../../strings/modules";

export function Events(): ReactNode {
  const [page, setPage] = usePage(["upcoming", "search"]);
  const [query, setQuery] = useState("");
  // Made per screen, since it remembers the kinds' names in the current language.
  const [search] = useState(() =>
    createSearch((event: LifeEvent) => [event.personName, t(event.kind), event.note]),
  );
  const source = useRecords(lifeEvents);
  const upcoming = upcomingEvents(source.records, useToday()).map(({ event }) => event);
  const withPast = [...new Set([...upcoming, ...source.records])];
  const add = (): void => router.push("/events/edit");

  return (
    <ModuleScreen
      title={moduleName("events")}
      guide="events"
      pages={[
        { key: "upcoming", label: t("upcoming"), icon: "calendar-outline" },
        { key: "search", label: common("search"), icon: "search-outline" },
      ]}
      page={page}
      onPage={(key: typeof page) => {
        if (key !== page) setQuery("");
        setPage(key);
      }}
      round={askAi({ domain: "family" })}
      header={page === "search" && <SearchBox onSearch={setQuery} />}
      actions={<IconButton icon="add" label={t("addEvent")} onPress={add} />}
    >
      <RecordList
        source={source}
        items={page === "search" ? search(withPast, query) : upcoming}
        filtered={query !== ""}
        rowHeight={104}
        renderRow={(event) => <EventCard event={event} />}
        empty={{
          icon: "gift-outline",
          title: t("noEvents"),
          hint: t("noEventsHint"),
          action: { label: t("addEvent"), onPress: add },
        }}
      />
    </ModuleScreen>
  );
}
