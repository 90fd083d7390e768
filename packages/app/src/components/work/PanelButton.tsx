import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/workPages";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Tap } from "../kit/Tap";

export function PanelButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Tap aria-label={t("panel")} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="stats-chart" size={16} tone="accent" />
        <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.15} numberOfLines={1}>
          {t("manage")}
        </AppText>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: "center" },
  pill: {
    minHeight: 34,
    paddingHorizontal: 12,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentSoft,
  },
}));
