import { formatVnd } from "@nhip/shared/money/format";
import type { Totals } from "@nhip/shared/money/totals";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { currentLocale } from "../../state/preferences";
import { t } from "../../strings/money";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";

const LINES = ["income", "expense", "balance"] as const;

export function TotalsCard({ title, totals }: { title: string; totals: Totals }): ReactNode {
  return (
    <Card tinted>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {LINES.map((line) => (
        <Row key={line} wrap role="group" aria-label={`${title}: ${t(line)}`} style={styles.line}>
          <AppText variant="small" tone="muted">
            {t(line)}
          </AppText>
          <AppText
            variant={line === "balance" ? "strong" : "body"}
            tone={line === "balance" ? "accent" : "text"}
          >
            {formatVnd(totals[line], currentLocale())}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "space-between", rowGap: 0 } });
