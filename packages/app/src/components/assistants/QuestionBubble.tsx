import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../kit/AppText";

export function QuestionBubble({
  text,
  onLayout,
}: { text: string } & Pick<ViewProps, "onLayout">): ReactNode {
  return (
    <View onLayout={onLayout} style={styles.bubble}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "88%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: theme.colors.accentSoft,
  },
}));
