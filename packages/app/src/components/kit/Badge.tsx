import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";

export const SOFT_GROUNDS = {
  muted: "sunken",
  accent: "accentSoft",
  success: "successSoft",
  warning: "warningSoft",
  danger: "dangerSoft",
} as const;

export type StatusTone = keyof typeof SOFT_GROUNDS;

export function Badge({ label, tone = "muted" }: { label: string; tone?: StatusTone }): ReactNode {
  return (
    <View style={styles.badge(tone)}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: StatusTone) => ({
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: theme.colors[SOFT_GROUNDS[tone]],
  }),
}));
