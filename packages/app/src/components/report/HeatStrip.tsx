import type { TrendBar } from "@nhip/shared/report/trend";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/work";
import { formatRange } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";

const SHADES = 4;

/** A cell for each day, darker where more was completed. */
export function HeatStrip({
  days,
  onOpen,
}: {
  days: TrendBar[];
  onOpen: (bar: TrendBar) => void;
}): ReactNode {
  const most = Math.max(1, ...days.map(({ done }) => done));
  const whole = days.reduce((sum, day) => ({
    from: sum.from,
    to: day.to,
    done: sum.done + day.done,
  }));
  return (
    <Tap onPress={() => onOpen(whole)} style={styles.strip}>
      <Row aria-hidden gap={2}>
        {days.map(({ from, done }) => (
          <View key={from} style={styles.cell(Math.ceil((SHADES * done) / most))} />
        ))}
      </Row>
      <Row>
        <AppText variant="caption" tone="muted" grow>
          {formatRange(whole)}
        </AppText>
        <AppText variant="label">{t("taskCount", { count: whole.done })}</AppText>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { minHeight: TOUCH_TARGET, paddingTop: 10, gap: 6 },
  cell: (shade: number) => ({
    flex: 1,
    height: 14,
    borderRadius: 3,
    opacity: shade === 0 ? 1 : shade / SHADES,
    backgroundColor: shade === 0 ? theme.colors.border : theme.colors.accent,
  }),
}));
