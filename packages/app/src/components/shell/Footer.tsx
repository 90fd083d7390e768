import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { GUTTER } from "../../ui/theme";
import { KeyboardStickyView } from "../kit/keyboardViews";

/** Holds a screen's main action at its foot, above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { rt } = useUnistyles();
  return (
    <KeyboardStickyView offset={{ opened: rt.insets.bottom }}>
      <View style={styles.footer}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  footer: {
    gap: 8,
    paddingTop: 10,
    paddingHorizontal: GUTTER,
    paddingBottom: rt.insets.bottom + 12,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.canvas,
  },
}));
