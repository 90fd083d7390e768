import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { common } from "../../strings/common";
import { AppText } from "../kit/AppText";
import { Icon, type IconName } from "../kit/Icon";

interface Props {
  text: string | null;
  placeholder?: string;
  icon: IconName;
  invalid?: boolean;
}

/** The look of a field whose value is picked rather than typed. */
export function SelectBox({ text, placeholder, icon, invalid }: Props): ReactNode {
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <AppText grow tone={text ? "text" : "muted"}>
        {text || (placeholder ?? common("choose"))}
      </AppText>
      <Icon name={icon} size={18} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.colors.danger },
}));
