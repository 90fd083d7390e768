import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface Props extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = 8, grow, style, ...rest }: Props): ReactNode {
  return <View style={[styles.column(gap), grow && styles.grow, style]} {...rest} />;
}

export function Row({
  gap = 8,
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View style={[styles.row(gap), grow && styles.grow, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  column: (gap: number) => ({ gap }),
  row: (gap: number) => ({ flexDirection: "row", alignItems: "center", gap }),
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
