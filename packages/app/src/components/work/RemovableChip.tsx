import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Icon, type IconName } from "../kit/Icon";
import { Tap } from "../kit/Tap";

interface Props {
  icon: IconName;
  text: string;
  /** Says what pressing does. */
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ icon, text, label, onRemove }: Props): ReactNode {
  return (
    <Tap aria-label={label} onPress={onRemove} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={16} tone="accent" />
        <AppText variant="small" tone="accent" numberOfLines={1}>
          {text}
        </AppText>
        <Icon name="close" size={16} tone="accent" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 280, justifyContent: "center" },
  pill: {
    minHeight: 34,
    paddingHorizontal: 11,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentSoft,
  },
}));
