import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Action, Tap } from "./Tap";

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: Action;
  onLongPress?: () => void;
  label?: string;
  tinted?: boolean;
  style?: ViewProps["style"];
}

export function Card({ children, onPress, onLongPress, label, tinted, style }: Props): ReactNode {
  if (!onPress)
    return <View style={[styles.card, tinted && styles.tinted, style]}>{children}</View>;
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, tinted && styles.tinted, style]}
    >
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: 14,
    gap: 4,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tinted: { borderColor: theme.colors.accentLine, backgroundColor: theme.colors.accentSoft },
}));
