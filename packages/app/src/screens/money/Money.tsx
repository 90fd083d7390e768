import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { EmptyStateProps } from "../../components/kit/EmptyState";
import { FoundList } from "../../components/money/FoundList";
import { MonthList } from "../../components/money/MonthList";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { usePage } from "../../hooks/usePage";
import { useSaved } from "../../hooks/useSaved";
import { transactions } from "../../state/money/transactions";
import { common } from "../../strings/common";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/money";

export function Money(): ReactNode {
  const [page, setPage] = usePage(["all", "expense", "income"]);
  const [query, setQuery] = useState("");
  useSaved(transactions, ({ kind }) => page === "all" || setPage(kind));
  const add = {
    label: t("add"),
    onPress: () => router.push({ pathname: "/money/form", params: { kind: page } }),
  };
  const empty: EmptyStateProps = {
    icon: "wallet-outline",
    title: t("empty"),
    hint: t("emptyHint"),
    action: add,
  };
  return (
    <ModuleScreen
      title={moduleName("money")}
      guide="money"
      pages={[
        { key: "all", label: common("all"), icon: "list-outline" },
        { key: "expense", label: t("expense"), icon: "arrow-up-circle-outline" },
        { key: "income", label: t("income"), icon: "arrow-down-circle-outline" },
      ]}
      page={page}
      onPage={setPage}
      onSearch={setQuery}
      round={{ ...add, icon: "add" }}
    >
      {query ? (
        <FoundList query={query} empty={empty} />
      ) : (
        <MonthList key={page} kind={page} empty={empty} />
      )}
    </ModuleScreen>
  );
}
