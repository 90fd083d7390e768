import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { Action } from "./Tap";

interface Props {
  /** Whose or what it is. */
  heading: ReactNode;
  countdown: string;
  caption: string;
  /** The countdown's colour, where it is not the accent. */
  color?: string;
  onPress: Action;
}

/** A small card for a `Strip`. */
export function CountdownCard({ heading, countdown, caption, color, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      {heading}
      <AppText variant="heading" style={styles.countdown(color)}>
        {countdown}
      </AppText>
      <AppText variant="small" tone="muted" numberOfLines={2}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { minWidth: 148, maxWidth: 220 * theme.scale, gap: 2 },
  countdown: (color: string | undefined) => ({ color: color ?? theme.colors.accent }),
}));
