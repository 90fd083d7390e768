import { byCloseness, searchPeople } from "@nhip/shared/people/listing";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Card } from "../../components/kit/Card";
import { IconButton } from "../../components/kit/IconButton";
import { FindSomeoneButton } from "../../components/people/FindSomeoneButton";
import { PersonCard } from "../../components/people/PersonCard";
import { openPerson, PersonSummary } from "../../components/people/PersonSummary";
import { RecordList } from "../../components/records/RecordList";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { usePage } from "../../hooks/usePage";
import { useSearch } from "../../hooks/useSearch";
import { people, useDuePeople } from "../../state/people/records";
import { useRecords } from "../../state/records";
import { common } from "../../strings/common";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/people";

const openImport = (): void => router.push("/people/import");

export function Network(): ReactNode {
  const [page, setPage] = usePage(["people", "reminders"]);
  const [query, setQuery] = useState("");
  function addPerson(): void {
    // Someone new is not due yet.
    setPage("people");
    router.push("/people/form");
  }
  return (
    <ModuleScreen
      title={page === "people" ? moduleName("people") : common("reminders")}
      guide="people"
      pages={[
        { key: "people", label: t("people"), shortLabel: t("peopleTab"), icon: "people-outline" },
        {
          key: "reminders",
          label: common("reminders"),
          icon: "notifications-outline",
        },
      ]}
      page={page}
      onPage={setPage}
      onSearch={setQuery}
      round={{ label: common("askAi"), icon: "sparkles", onPress: () => router.push("/find") }}
      actions={
        <>
          <IconButton icon="download-outline" label={t("importContacts")} onPress={openImport} />
          <IconButton icon="add" label={t("addPerson")} onPress={addPerson} />
        </>
      }
    >
      {page === "people" || query ? <Everyone query={query} /> : <Due />}
    </ModuleScreen>
  );
}

function Everyone({ query }: { query: string }): ReactNode {
  const loaded = useRecords(people);
  const source = useSearch(loaded, byCloseness(loaded.records), searchPeople, query);
  return (
    <RecordList
      source={source}
      items={source.rows}
      filtered={query !== ""}
      recycles
      rowHeight={108}
      header={source.rows.length > 0 && !query ? <FindSomeoneButton /> : undefined}
      renderRow={(person) => (
        <Card onPress={() => openPerson(person.id)}>
          <PersonSummary person={person} />
        </Card>
      )}
      empty={{
        icon: "people-outline",
        title: t("emptyTitle"),
        hint: t("emptyHint"),
        action: { label: t("importAction"), onPress: openImport },
      }}
    />
  );
}

function Due(): ReactNode {
  const due = useDuePeople();
  return (
    <RecordList
      source={due}
      items={due.records}
      rowHeight={170}
      renderRow={({ id }) => <PersonCard id={id} />}
      empty={{ icon: "checkmark-done-outline", title: t("noneDue"), hint: t("noneDueHint") }}
    />
  );
}
