import type { Transaction } from "@nhip/shared/money/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../state/clock";
import { formatNearDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { signedAmount } from "./signedAmount";

export function TransactionCard({ entry }: { entry: Transaction }): ReactNode {
  const today = useToday();
  return (
    <Card onPress={() => router.push(`/money/${entry.id}`)}>
      <Row wrap style={styles.head}>
        <AppText variant="strong">{entry.category}</AppText>
        <AppText
          variant="strong"
          tone={entry.kind === "income" ? "success" : "text"}
          style={styles.amount}
        >
          {signedAmount(entry)}
        </AppText>
      </Row>
      <AppText variant="small" tone="muted" numberOfLines={2}>
        {joinFacts(formatNearDay(entry.date, today), entry.note)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ head: { rowGap: 0 }, amount: { marginLeft: "auto" } });
