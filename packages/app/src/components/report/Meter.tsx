import { countOf, type Counts } from "@nhip/shared/api/report";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Palette } from "../../ui/palettes";

export type Part = [color: keyof Palette, count: number];

/** Parts of a whole, side by side in one bar. The figures beside it say the same in words. */
export function Meter({ parts, whole }: { parts: Part[]; whole: number }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {parts
        .filter(([, count]) => count > 0)
        .map(([color, count]) => (
          <View key={color} style={styles.part(color, Math.round((100 * count) / whole))} />
        ))}
    </View>
  );
}

/** Done, then overdue, out of all that counts. */
export function ProgressMeter({ counts }: { counts: Counts }): ReactNode {
  const parts: Part[] = [
    ["success", counts.done],
    ["danger", counts.overdue],
  ];
  return <Meter parts={parts} whole={countOf(counts, "counted")} />;
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 8,
    gap: 2,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: theme.colors.border,
  },
  part: (color: keyof Palette, percent: number) => ({
    width: `${percent}%` as const,
    minWidth: 4,
    flexShrink: 1,
    backgroundColor: theme.colors[color],
  }),
}));
