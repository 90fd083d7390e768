import { CLOSENESS_LEVELS } from "@nhip/shared/people/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/people";

export function ClosenessDots({ closeness }: { closeness: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${t("closeness")} ${closeness}/5`} style={styles.dots}>
      {CLOSENESS_LEVELS.map((level, index) => (
        <View key={level} style={[styles.dot, index < closeness && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: theme.colors.border },
  filled: { backgroundColor: theme.colors.accent },
}));
