import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText, type Tone } from "./AppText";

export function SectionLabel({
  children,
  tone = "muted",
}: {
  children: ReactNode;
  tone?: Tone;
}): ReactNode {
  return (
    <AppText variant="label" tone={tone} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: "uppercase", letterSpacing: 0.5 },
});
