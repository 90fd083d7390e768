import { can } from "@nhip/shared/records/rights";
import { createSearch } from "@nhip/shared/search";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Restricted } from "../../components/admin/Restricted";
import { IconButton } from "../../components/kit/IconButton";
import { SearchBox } from "../../components/kit/SearchBox";
import { RecordCard } from "../../components/records/RecordCard";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { useNamedRecords } from "../../state/admin/namedRecords";
import { useCompany, useViewer } from "../../state/session";
import { t } from "../../strings/admin";

const ICONS = { teams: "git-network-outline", "task-types": "pricetags-outline" } as const;
const search = createSearch((record: { id: string; name: string }) => [record.name]);

function NameList({ kind }: { kind: keyof typeof ICONS }): ReactNode {
  const company = useCompany();
  const viewer = useViewer();
  const source = useNamedRecords(kind, company?.id);
  const [query, setQuery] = useState("");
  if (!can(viewer, "create", kind))
    return <Restricted to={kind === "teams" ? "admins" : "managers"} />;

  const add = { label: t(`${kind}Add`), onPress: () => router.push(`/admin/${kind}/new`) };
  return (
    <Screen
      compact
      guide="admin"
      title={t(kind)}
      subtitle={company?.name}
      actions={<IconButton icon="add" tone="accent" {...add} />}
      header={<SearchBox onSearch={setQuery} />}
    >
      <RecordList
        source={source}
        items={search(source.records, query)}
        filtered={query !== ""}
        rowHeight={60}
        renderRow={({ id, name }) => (
          <RecordCard title={name} onPress={() => router.push(`/admin/${kind}/${id}`)} />
        )}
        empty={{ icon: ICONS[kind], title: t(`${kind}Empty`), hint: t(`${kind}Hint`), action: add }}
      />
    </Screen>
  );
}

export function Teams(): ReactNode {
  return <NameList kind="teams" />;
}

export function TaskTypes(): ReactNode {
  return <NameList kind="task-types" />;
}
