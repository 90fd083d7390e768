import type { Day } from "@nhip/shared/days";
import { previousPeriod } from "@nhip/shared/report/periods";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/report";
import { formatCount } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Badge } from "../kit/Badge";
import { Card } from "../kit/Card";
import { Column } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { Tap } from "../kit/Tap";
import type { NamedReport } from "./namedReport";
import { openFigure } from "./openFigure";
import { changeText, percentText, periodText } from "./wording";

const COMPARED = [
  { count: "percent", label: "completion", measure: "counted", better: 1 },
  { count: "done", label: "done", measure: "done", better: 1 },
  { count: "overdue", label: "overdue", measure: "overdue", better: -1 },
] as const;

/** The change from the period before. Each line opens that period's tasks. */
export function Comparison({
  named: { scope, report },
  today,
}: {
  named: NamedReport;
  today: Day;
}): ReactNode {
  if (!scope.period || !report.previous || scope.period.from > today) return null;
  // A period that is still running has not fallen behind merely by being unfinished.
  const isRunning = scope.period.to >= today;
  const before = report.previous.total;
  const period = periodText(previousPeriod(scope.period));
  return (
    <Card>
      <SectionLabel>{t("comparedWith", { period })}</SectionLabel>
      {COMPARED.map(({ count, label, measure, better }) => {
        const [now, then] = [report.total[count], before[count]];
        const change = now === null || then === null ? null : now - then;
        const figure = count === "percent" ? percentText(before) : formatCount(before[count]);
        return (
          <Tap
            key={count}
            onPress={() => openFigure(scope, { measure, period: "previous" }, period)}
            style={styles.line}
          >
            <Column gap={0} grow>
              <AppText variant="small">{t(label)}</AppText>
              <AppText variant="caption" tone="muted">
                {t("was", { figure })}
              </AppText>
            </Column>
            {change !== null && (
              <View>
                <Badge
                  label={changeText(change, count === "percent")}
                  tone={
                    change * better > 0
                      ? "success"
                      : change === 0 || (isRunning && count !== "overdue")
                        ? "muted"
                        : "danger"
                  }
                />
              </View>
            )}
          </Tap>
        );
      })}
      {isRunning && (
        <AppText variant="caption" tone="muted">
          {t("stillRunning")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, gap: 8, flexDirection: "row", alignItems: "center" },
});
