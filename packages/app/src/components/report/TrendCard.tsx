import type { Day } from "@nhip/shared/days";
import { type TrendBar, trendBars, trendDays, type TrendStep } from "@nhip/shared/report/trend";
import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/report";
import { formatCount, formatDay, formatRange } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { SectionLabel } from "../kit/SectionLabel";
import { Tap } from "../kit/Tap";
import { HeatStrip } from "./HeatStrip";
import type { NamedReport } from "./namedReport";
import { openFigure } from "./openFigure";

const TALLEST = 72;
const FILL = { flexGrow: 1 };

function axisLabel(step: TrendStep, day: Day, barCount: number): string {
  if (step === "day" && barCount <= 7) return formatDay(day, "weekdayNarrow");
  const month = Number(day.slice(5, 7));
  if (step !== "month") return `${Number(day.slice(8))}/${month}`;
  return t("monthShort", { number: month, short: formatDay(day, "month").slice(0, 3) });
}

export function TrendCard({
  named: { scope, report },
  today,
}: {
  named: NamedReport;
  today: Day;
}): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { step, bars } = trendBars(report, today);
  const most = Math.max(1, ...bars.map(({ done }) => done));
  const open = ({ from, to }: TrendBar): void =>
    openFigure(scope, { measure: "completed", from, to }, formatRange({ from, to }));

  return (
    <Card>
      <SectionLabel>{t(`${step}Trend`)}</SectionLabel>
      <View style={styles.chart}>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={FILL}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          {bars.map((bar) => {
            const isCurrent = bar.from <= today && today <= bar.to;
            return (
              <Tap
                key={bar.from}
                aria-label={`${t("completed")}, ${formatRange(bar)}: ${bar.done}`}
                onPress={() => open(bar)}
                style={styles.column}
              >
                <AppText variant="label">{bar.done > 0 ? formatCount(bar.done) : " "}</AppText>
                <View style={styles.bar(Math.ceil((TALLEST * bar.done) / most))} />
                <AppText
                  variant={isCurrent ? "label" : "caption"}
                  tone={isCurrent ? "accent" : "muted"}
                >
                  {axisLabel(step, bar.from, bars.length)}
                </AppText>
              </Tap>
            );
          })}
        </ScrollView>
      </View>
      {step !== "day" && <HeatStrip days={trendDays(report, today)} onOpen={open} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Seven columns of a thumb's width need a little more than the card's padding leaves.
  chart: { marginHorizontal: -10 },
  column: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 2,
    gap: 3,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  bar: (height: number) => ({
    width: 26,
    height: Math.max(4, height),
    borderRadius: 6,
    backgroundColor: height > 0 ? theme.colors.accent : theme.colors.border,
  }),
}));
