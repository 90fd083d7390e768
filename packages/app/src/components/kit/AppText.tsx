import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TextVariant } from "../../ui/theme";

export type Tone = "text" | "muted" | "accent" | "success" | "warning" | "danger" | "onAccent";

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  center,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={1.5}
      style={[styles.text(variant, tone), center && styles.center, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: Tone) => ({
    ...theme.type[variant],
    color: theme.colors[tone],
    flexShrink: 1,
  }),
  center: { textAlign: "center" },
  grow: { flex: 1 },
}));
