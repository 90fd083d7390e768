import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { Column } from "./Layout";
import { Tap } from "./Tap";

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that it is an easy target. */
export function SwitchRow({ title, subtitle, value, onChange }: Props): ReactNode {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      aria-label={title}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap={0} grow>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
  track: {
    width: 50,
    height: 30,
    padding: 5,
    borderRadius: 15,
    backgroundColor: theme.colors.border,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: theme.colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: theme.colors.muted },
  thumbOn: { backgroundColor: theme.colors.onAccent },
}));
