import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedAmount } from "../../components/money/signedAmount";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { transactions } from "../../state/money/transactions";
import { useFoundRecord } from "../../state/records";
import { t } from "../../strings/money";
import { formatDay } from "../../ui/format";

export function TransactionDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: entry, ...loading } = useFoundRecord(transactions, id);
  if (!entry) return <MissingRecord {...loading} />;
  return (
    <DetailScreen
      title={signedAmount(entry)}
      guide="money"
      onEdit={() => router.push(`/money/form?id=${id}`)}
      onDelete={() => transactions.remove(id)}
    >
      <Facts
        facts={[
          [t("kind"), t(entry.kind)],
          [t("category"), entry.category],
          [t("date"), formatDay(entry.date, "long")],
          [t("note"), entry.note],
        ]}
      />
    </DetailScreen>
  );
}
