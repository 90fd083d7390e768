import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GRID_GAP } from "./blockStyles";

/** One row of the grid: `width` equal columns, with a child in each of the first. */
export function Cells({ width, children }: { width: number; children: ReactNode[] }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: width }, (_, index) => (
        <View key={index} style={styles.cell}>
          {children[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GRID_GAP },
  cell: { flex: 1, gap: GRID_GAP },
});
