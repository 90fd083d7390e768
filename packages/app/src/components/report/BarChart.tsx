import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { Tap } from "../kit/Tap";
import { Meter, type Part } from "./Meter";

export interface Bar {
  label: string;
  count: number;
  color: Part[0];
  /** How much of the count is drawn as late. */
  overdue?: number;
  onPress: () => void;
}

/** Labelled bars on one scale, each of which opens its tasks. */
export function BarChart({ title, bars }: { title: string; bars: Bar[] }): ReactNode {
  const longest = Math.max(...bars.map(({ count }) => count));
  return (
    <Card style={styles.card}>
      <SectionLabel>{title}</SectionLabel>
      {bars.map(({ label, count, color, overdue = 0, onPress }, index) => (
        <Tap key={index} aria-label={`${label}: ${count}`} onPress={onPress} style={styles.bar}>
          <Row>
            <AppText variant="small" grow>
              {label}
            </AppText>
            <AppText variant="strong">{formatCount(count)}</AppText>
          </Row>
          <Meter
            parts={[
              [color, count - overdue],
              ["danger", overdue],
            ]}
            whole={longest}
          />
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  bar: { minHeight: TOUCH_TARGET, paddingTop: 8, gap: 2, justifyContent: "flex-end" },
});
