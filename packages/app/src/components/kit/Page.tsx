import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { GUTTER } from "../../ui/theme";
import { KeyboardAwareScrollView } from "./keyboardViews";

/** Scrolling content of bounded length, clear of the keyboard and the bottom bar. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const clearance = useBottomClearance();
  return (
    <KeyboardAwareScrollView tabIndex={0} bottomOffset={96} keyboardShouldPersistTaps="handled">
      <View style={styles.content(clearance)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: (paddingBottom: number) => ({
    gap: 16,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
    paddingBottom,
  }),
});
